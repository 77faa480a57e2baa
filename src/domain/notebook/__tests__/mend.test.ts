import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sampleTeen } from '@/dev/sample/sample-teen';
import { finish } from '@/src/work/steps';
import { EVERY_FIELD } from '@/test/every-field';
import { TestNotebook } from '@/test/test-notebook';

import { savedIn } from '../../goals/savings';
import { postDue } from '../../schedules/post-due';
import { notebookFromOutside } from '../from-outside';
import { mend } from '../mend';
import { notebookToData } from '../notebook';
import { notebookDataSchema, type NotebookData } from '../schema';

const sample = notebookToData(sampleTeen('2027-01-08'));

function opened(data: NotebookData) {
	return Object.assign(new TestNotebook(), { notebook: finish(notebookFromOutside(data)) });
}

it.each([sample, EVERY_FIELD])('restamps nothing in a sound notebook (%#)', (data) => {
	const { before, notebook } = opened(data).run(mend);
	expect(notebook).toBe(before);
});

it('counts an entry that is listed twice once, as last edited', () => {
	const teen = new TestNotebook();
	teen.spend(4_50);
	const entry = teen.notebook.entries.all()[0]!;
	const entries = [{ ...entry, amountMinor: 3_00, updatedAt: 99 }, entry];
	const { notebook } = opened({ ...notebookToData(teen.notebook), entries });
	expect([notebook.entries.balanceMinor, notebook.stamp]).toEqual([-3_00, 99]);
});

function busyNotebook() {
	const teen = opened(EVERY_FIELD);
	const goalId = teen.goal(100_00);
	teen.earn(30_00, { goalId });
	teen.deposit(goalId, 10_00);
	teen.spend(25_00, { goalId });
	teen.withdraw(goalId, 15_00);
	return notebookToData(teen.notebook);
}

it('leaves no rule broken, whichever records are missing', () => {
	const busy = busyNotebook();
	const remains = fc.record({
		categories: fc.subarray(busy.categories),
		entries: fc.subarray(busy.entries),
		goals: fc.subarray(busy.goals),
		contributions: fc.subarray(busy.contributions),
	});
	fc.assert(
		fc.property(remains, (lists) => {
			const teen = opened({ ...busy, ...lists });
			teen.run(mend);
			const { categories, entries, goals, contributions, repeats } = teen.notebook;

			expect(entries.size).toBe(lists.entries.length);
			for (const { categoryId, goalId } of [...entries.all(), ...repeats.all()]) {
				expect(categories.has(categoryId) && (!goalId || goals.has(goalId))).toBe(true);
			}
			for (const { goalId, entryId } of contributions.all()) {
				expect(goals.has(goalId) && (!entryId || entries.has(entryId))).toBe(true);
				expect(savedIn(contributions, goalId)).toBeGreaterThanOrEqual(0);
			}
			const again = teen.run(mend);
			expect(again.notebook).toBe(again.before);

			teen.today = '2027-03-01';
			teen.run(postDue);
			teen.spend(1_00);
			expect(
				notebookDataSchema.safeParse(notebookToData(teen.notebook)).error
			).toBeUndefined();
		}),
		{ numRuns: 400 }
	);
});
