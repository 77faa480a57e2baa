import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import type { EntryDraft } from '../../entries/actions';
import { archiveGoal, deleteGoal } from '../../goals/actions';
import type { Repeat } from '../../records';
import { postDue } from '../post-due';
import { repeatEntry, setRepeatPaused } from '../repeats';

function repeat(teen: TestNotebook, period: Repeat['period'], fields: Partial<EntryDraft> = {}) {
	teen.run(repeatEntry(teen.entry(teen.spend(5_00, fields)), period));
	return teen.notebook.repeats.all()[0]!.id;
}

function datesBy(teen: TestNotebook, today: string) {
	teen.today = today;
	teen.run(postDue);
	return teen.notebook.entries
		.all()
		.map(({ date }) => date)
		.reverse();
}

test('the entry that starts a series is not posted a second time, and month ends hold', () => {
	const teen = new TestNotebook('2027-01-31');
	repeat(teen, 'monthly');
	expect(datesBy(teen, '2027-04-01')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('a yearly repeat from a leap day finds its way back to one', () => {
	const teen = new TestNotebook('2024-02-29');
	repeat(teen, 'yearly');
	expect(datesBy(teen, '2028-02-29').slice(-2)).toEqual(['2027-02-28', '2028-02-29']);
});

test('resuming does not make up the paused weeks', () => {
	const teen = new TestNotebook('2027-01-01');
	const id = repeat(teen, 'weekly');
	teen.run(setRepeatPaused(id, true));
	expect(datesBy(teen, '2027-01-29')).toHaveLength(1);
	teen.run(setRepeatPaused(id, false));
	expect(datesBy(teen, '2027-01-29')).toEqual(['2027-01-01', '2027-01-29']);
});

test('repeats of a private entry are private', () => {
	const teen = new TestNotebook();
	repeat(teen, 'weekly', { shared: false });
	datesBy(teen, '2027-01-15');
	expect(teen.notebook.entries.all().map(({ shared }) => shared)).toEqual([false, false]);
});

test.each([deleteGoal, archiveGoal])(
	'a repeat carries on without a goal that is gone (%#)',
	(remove) => {
		const teen = new TestNotebook();
		const goalId = teen.goal(100_00);
		repeat(teen, 'weekly', { type: 'income', goalId });
		teen.run(remove(goalId));
		datesBy(teen, '2027-01-15');
		expect(teen.notebook.entries.all()[0]).toMatchObject({
			date: '2027-01-15',
			goalId: undefined,
		});
	}
);
