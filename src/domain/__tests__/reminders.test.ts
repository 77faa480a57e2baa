import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { addDays, localDay, localTime } from '../calendar';
import { updatePreferences } from '../profile';
import type { PocketMoneyPlan } from '../records';
import { plannedReminders, REMINDER_IDS } from '../reminders';
import { setOwnPocketMoney } from '../schedules/pocket-money';
import { postDue } from '../schedules/post-due';

function reminded({ eveningNudge = false } = {}) {
	const teen = new TestNotebook('2027-01-08');
	teen.run(updatePreferences({ remindersOn: true, eveningNudge }));
	return teen;
}

function pay(teen: TestNotebook, plan: Partial<PocketMoneyPlan> = {}) {
	teen.run(
		setOwnPocketMoney({
			mode: 'regular',
			amountMinor: 1000,
			period: 'weekly',
			startDate: teen.today,
			...plan,
		})
	);
	teen.run(postDue);
}

const daysOf = (teen: TestNotebook, kind: string, hour = 1) =>
	plannedReminders(teen.notebook, localTime(teen.today, hour))
		.filter((reminder) => reminder.kind.startsWith(kind))
		.map(({ date }) => localDay(date));

test('a new notebook reminds of nothing', () => {
	const teen = new TestNotebook();
	pay(teen);
	expect(daysOf(teen, '')).toEqual([]);
});

test.each(['regular', 'oneOff'] as const)(
	'%s pocket money posted in the night keeps its morning reminder, until that has passed',
	(mode) => {
		const teen = reminded();
		pay(teen, { mode });
		expect(daysOf(teen, 'pocketMoney')[0]).toBe(teen.today);
		expect(daysOf(teen, 'pocketMoney', 9)).not.toContain(teen.today);
	}
);

test('monthly reminders keep to month ends, and to their hour across a clock change', () => {
	const teen = reminded();
	pay(teen, { period: 'monthly', startDate: '2027-01-31' });
	expect(daysOf(teen, 'pocketMoney').slice(0, 3)).toEqual([
		'2027-01-31',
		'2027-02-28',
		'2027-03-31',
	]);
	const hours = plannedReminders(teen.notebook, localTime(teen.today)).map(({ date }) =>
		date.getHours()
	);
	expect(new Set(hours)).toEqual(new Set([9]));
});

test('a deadline is not brought up twice on one day, nor once the goal is reached', () => {
	const teen = reminded();
	const goals = [1, 2].map(() => teen.goal(5000, { deadline: '2027-02-01' }));
	expect(daysOf(teen, 'deadline')).toEqual(['2027-01-25', '2027-01-31']);
	for (const goal of goals) teen.deposit(goal, 5000);
	expect(daysOf(teen, 'deadline')).toEqual([]);
});

test('the nudge skips a day with an entry, but pocket money is no entry of the teen’s', () => {
	const teen = reminded({ eveningNudge: true });
	pay(teen);
	expect(daysOf(teen, 'nudge')[0]).toBe('2027-01-08');
	teen.spend(100);
	expect(daysOf(teen, 'nudge')[0]).toBe('2027-01-09');
});

test('a crowded notebook stays within iOS’s 64 and keeps the soonest', () => {
	const teen = reminded({ eveningNudge: true });
	pay(teen);
	for (let days = 100; days > 1; days--) teen.goal(5000, { deadline: addDays(teen.today, days) });

	const ids = plannedReminders(teen.notebook, localTime(teen.today)).map(({ id }) => id);
	expect(ids).toEqual(REMINDER_IDS);
	expect(ids.length).toBeLessThanOrEqual(64);
	expect(daysOf(teen, 'deadlineTomorrow')[0]).toBe('2027-01-09');
});
