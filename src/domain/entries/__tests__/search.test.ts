import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { findEntries, groupByDay } from '../search';

const teen = new TestNotebook();
teen.spend(4_50, { note: 'Café Zoë', date: '2025-03-01' });
teen.spend(4_99, { note: 'Bus 12' });
teen.spend(12_00, { note: 'İSTANBUL straße Łódź' });
teen.earn(45_00, { note: 'Καφές (50%)' });

test.each([
	['zoe CAFE', [4_50]],
	['istanbul strasse lodz', [12_00]],
	['ΚΑΦΕΣ', [45_00]],
	['(50%', [45_00]],
	['4,50', [4_50]],
	['−€4.50', [4_50]],
	['4', [4_99, 4_50]],
	['12', [12_00, 4_99]],
	['bus 12', [4_99]],
	['.*', []],
])('searching for %j misses nothing and adds nothing', (query, amounts) => {
	expect(findEntries(teen.notebook.entries, { query }).map((entry) => entry.amountMinor)).toEqual(
		amounts
	);
});

test('day totals follow the filter', () => {
	const { rows, spendMinor, incomeMinor } = groupByDay(
		findEntries(teen.notebook.entries, { type: 'spend', month: '2027-01' })
	);
	expect(rows[0]).toEqual({ day: '2027-01-08', netMinor: -16_99 });
	expect([rows.length, spendMinor, incomeMinor]).toEqual([3, 16_99, 0]);
});
