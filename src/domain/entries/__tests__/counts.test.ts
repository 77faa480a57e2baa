import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { deleteEntry } from '../actions';
import { countMoney } from '../counts';

test('a starting amount is not income, and does not swallow a spend later that day', () => {
	const teen = new TestNotebook();
	expect(teen.run(countMoney(randomUUID(), 80_00)).absorbedByCount).toBe(false);
	teen.spend(4_50);
	expect(teen.overview).toMatchObject({
		balanceMinor: 75_50,
		monthIncomeMinor: 0,
		monthSpendMinor: 4_50,
	});
});

test('a count stays true when earlier entries are added, changed or deleted, and says so', () => {
	const teen = new TestNotebook();
	teen.run(countMoney(randomUUID(), 500_00));
	const old = teen.earn(900_00, { date: '2026-10-15' });
	expect(teen.overview.balanceMinor).toBe(500_00);
	expect(teen.edit(old, { amountMinor: 20_00 }).absorbedByCount).toBe(true);
	expect(teen.run(deleteEntry(old)).absorbedByCount).toBe(true);
	expect(teen.overview.balanceMinor).toBe(500_00);
});

test('an entry moved from before a count to after it reaches the balance', () => {
	const teen = new TestNotebook();
	const id = teen.spend(5_00, { date: '2027-01-01' });
	teen.run(countMoney(randomUUID(), 50_00));
	teen.edit(id, { date: '2027-01-09' });
	expect(teen.overview.balanceMinor).toBe(45_00);
});

test('correcting or deleting an earlier count does not undo a later one', () => {
	const teen = new TestNotebook('2026-11-01');
	const first = randomUUID();
	teen.run(countMoney(first, 80_00));
	teen.today = '2027-01-08';
	teen.run(countMoney(randomUUID(), 60_00));
	teen.run(countMoney(first, 10_00));
	expect(teen.notebook.entries.get(first)?.date).toBe('2026-11-01');
	expect(teen.overview.balanceMinor).toBe(60_00);
	teen.run(deleteEntry(first));
	expect(teen.overview.balanceMinor).toBe(60_00);
});
