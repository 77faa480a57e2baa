import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay } from '@/test/arbitraries';
import { TestNotebook } from '@/test/test-notebook';

import { isDay } from '../../calendar';
import { LIMITS } from '../../limits';
import { estimateFor } from '../progress';

function saver(deposits: Record<string, number>, deadline?: string) {
	const teen = new TestNotebook('2027-01-08');
	const goal = teen.goal(100_00, { deadline });
	for (const [date, amount] of Object.entries(deposits)) teen.deposit(goal, amount, date);
	return { teen, goal, progress: teen.progress(goal) };
}

const STEADY = { '2026-11-01': 20_00, '2026-12-31': 20_00, '2027-01-04': 20_00 };

test('a goal with no deposits has no estimate', () => {
	expect(saver({}).progress).toMatchObject({ percent: 0, estimate: undefined, behind: false });
});

test('20 in each of three calendar months, with 40 to go, is two months away', () => {
	expect(saver(STEADY).progress).toMatchObject({ percent: 60, estimate: '2027-03-08' });
});

test('quiet and older months do not change the average, and part of a month counts', () => {
	expect(saver({ '2026-10-31': 50_00, '2026-12-01': 20_00 }).progress.estimate).toBe(
		'2027-02-22'
	);
});

test('taking out more than went in lately gives no estimate', () => {
	const { teen, goal } = saver({ '2026-06-01': 50_00, '2027-01-01': 5_00 });
	teen.withdraw(goal, 10_00);
	expect(teen.progress(goal).estimate).toBeUndefined();
});

test('a goal is behind only when the estimate is after the deadline', () => {
	expect(saver(STEADY, '2027-03-08').progress.behind).toBe(false);
	expect(saver(STEADY, '2027-01-30').progress).toMatchObject({
		behind: true,
		weeklyNeededMinor: 13_34,
	});
});

test('a goal is reached at its target, not at 99.99%, and a withdrawal takes it back', () => {
	const { teen, goal, progress } = saver({ '2027-01-01': 100_00 });
	expect(progress.state).toBe('reached');
	teen.withdraw(goal, 1);
	expect(teen.progress(goal)).toMatchObject({ state: 'active', percent: 99 });
});

test('at any pace the estimate is a real day, and saving more never delays it', () => {
	assert(
		property(
			anyDay,
			integer({ min: 1, max: 10 ** 9 }),
			integer({ min: 1, max: 10 ** 7 }),
			(today, saved, extra) => {
				const teen = new TestNotebook(today);
				const id = teen.goal(LIMITS.amountMinor);
				teen.deposit(id, saved);
				const { estimate = '' } = teen.progress(id);
				const sooner = estimateFor(
					teen.notebook.contributions,
					teen.notebook.goals.get(id)!,
					today,
					extra
				)!;
				expect(isDay(estimate)).toBe(true);
				expect([estimate, today, sooner].sort()).toEqual([today, sooner, estimate]);
			}
		)
	);
});
