import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { deleteEntry } from '../../entries/actions';
import { LIMITS } from '../../limits';
import { notebookToData } from '../../notebook/notebook';
import { notebookDataSchema } from '../../notebook/schema';
import { buyGoal, deleteContribution, deleteGoal, saveContribution } from '../actions';

let teen: TestNotebook;
let goalId: string;
const saved = () => teen.progress(goalId).savedMinor;

beforeEach(() => {
	teen = new TestNotebook();
	goalId = teen.goal(100_00);
});

test('editing, moving or deleting an income carries through to its goal', () => {
	const id = teen.earn(15_00, { goalId });
	teen.edit(id, { amountMinor: 10_00 });
	expect(saved()).toBe(10_00);
	const other = teen.goal(50_00);
	teen.edit(id, { goalId: other });
	expect([saved(), teen.progress(other).savedMinor]).toEqual([0, 10_00]);
	teen.run(deleteEntry(id));
	expect(teen.notebook.contributions.size).toBe(0);
});

test('a spend takes no more than is saved, and editing its note does not take later savings', () => {
	teen.deposit(goalId, 30_00);
	const id = teen.spend(45_00, { goalId });
	expect(saved()).toBe(0);
	teen.deposit(goalId, 20_00);
	teen.edit(id, { note: 'Cable' });
	expect(saved()).toBe(20_00);
});

test('deleting the income that a spend was paid from does not leave the goal below zero', () => {
	const income = teen.earn(50_00, { goalId });
	const spend = teen.spend(40_00, { goalId });
	expect(teen.run(deleteEntry(income)).shrunkWithdrawals).toBe(1);
	expect(saved()).toBe(0);
	expect(teen.notebook.entries.get(spend)).toMatchObject({
		amountMinor: 40_00,
		goalId: undefined,
	});
});

test('a later deposit is not used up by a withdrawal that lost its cover', () => {
	const first = teen.deposit(goalId, 50_00);
	teen.withdraw(goalId, 40_00);
	teen.deposit(goalId, 30_00);
	teen.run(deleteContribution(first));
	expect(saved()).toBe(30_00);
});

test('a withdrawal can be corrected upwards to what is saved now', () => {
	teen.deposit(goalId, 10_00);
	const id = teen.withdraw(goalId, 10_00);
	teen.deposit(goalId, 50_00);
	teen.run(
		saveContribution({ id, goalId, kind: 'withdraw', amountMinor: 30_00, date: teen.today })
	);
	expect(saved()).toBe(30_00);
});

test.each([
	[95_00, 25_00],
	[110_00, 10_00],
])(
	'buying it for %i records one spend and holds nothing back, even when pressed twice',
	(amountMinor, left) => {
		teen.earn(120_00);
		teen.deposit(goalId, 100_00);
		for (const id of [randomUUID(), randomUUID()])
			teen.run(
				buyGoal(goalId, {
					id,
					amountMinor,
					categoryId: teen.category('games'),
					shared: true,
				})
			);

		expect(teen.overview).toMatchObject({
			balanceMinor: left,
			freeMinor: left,
			monthSpendMinor: amountMinor,
		});
		expect(teen.progress(goalId)).toMatchObject({
			state: 'archived',
			savedMinor: 0,
			archived: { achieved: true },
		});
	}
);

test('deleting a goal keeps its entries and frees the money', () => {
	teen.earn(15_00, { goalId });
	teen.deposit(goalId, 5_00);
	teen.run(deleteGoal(goalId));
	expect(teen.overview).toMatchObject({ balanceMinor: 15_00, freeMinor: 15_00 });
	expect(teen.notebook.contributions.size).toBe(0);
});

test('buying with more left over than one withdrawal can hold still leaves a notebook to back up', () => {
	teen.deposit(goalId, LIMITS.amountMinor);
	teen.deposit(goalId, LIMITS.amountMinor);
	const categoryId = teen.category('games');
	teen.run(buyGoal(goalId, { id: randomUUID(), amountMinor: 95_00, categoryId, shared: true }));

	expect(saved()).toBe(0);
	expect(notebookDataSchema.safeParse(notebookToData(teen.notebook)).error).toBeUndefined();
});
