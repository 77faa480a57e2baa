import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { archiveGoal } from '../goals/actions';
import { setOwnPocketMoney } from '../schedules/pocket-money';
import { repeatEntry } from '../schedules/repeats';

test('a deposit is neither income nor spending', () => {
	const teen = new TestNotebook();
	teen.earn(50_00);
	teen.deposit(teen.goal(100_00), 20_00);
	expect(teen.overview).toMatchObject({
		balanceMinor: 50_00,
		freeMinor: 30_00,
		monthIncomeMinor: 50_00,
		monthSpendMinor: 0,
	});
});

test('an archived goal no longer holds money back', () => {
	const teen = new TestNotebook();
	const goal = teen.goal(100_00);
	teen.deposit(goal, 20_00);
	expect(teen.overview.freeMinor).toBe(-20_00);
	teen.run(archiveGoal(goal));
	expect(teen.overview.freeMinor).toBe(0);
});

test('entries dated after today are in the balance, and are told apart', () => {
	const teen = new TestNotebook();
	teen.spend(1_00);
	teen.spend(2_00, { date: '2027-01-09' });
	teen.earn(10_00, { date: '2027-06-01' });
	expect(teen.overview).toMatchObject({
		balanceMinor: 7_00,
		futureMinor: 8_00,
		monthIncomeMinor: 0,
	});
});

test('the daily amount keeps back repeats due before pocket money, and not those on the day', () => {
	const teen = new TestNotebook('2027-01-08');
	teen.earn(40_00);
	teen.run(
		setOwnPocketMoney({
			mode: 'regular',
			period: 'weekly',
			amountMinor: 10_00,
			startDate: '2027-01-12',
		})
	);
	for (const date of ['2026-12-11', '2026-12-12']) {
		teen.run(repeatEntry(teen.entry(teen.spend(8_00, { date })), 'monthly'));
	}
	expect(teen.overview).toMatchObject({ freeMinor: 24_00, dailyMinor: 4_00 });
});
