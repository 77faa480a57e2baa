import { randomUUID } from 'node:crypto';

import { array, assert, boolean, constantFrom, integer, nat, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay } from '@/test/arbitraries';
import { TestNotebook } from '@/test/test-notebook';

import { deleteEntry, saveEntry } from '../../entries/actions';
import { countMoney } from '../../entries/counts';
import { buyGoal, deleteContribution, deleteGoal, saveContribution } from '../../goals/actions';
import { savedIn } from '../../goals/savings';
import { derivedId } from '../../ids';
import { sumOf } from '../../money/amount';
import { signedAmount } from '../ledger';
import { notebookToData, type Notebook } from '../notebook';
import { undo } from '../run-action';
import { notebookDataSchema } from '../schema';

const step = record({
	kind: constantFrom(
		'entry',
		'entry',
		'entry',
		'deleteEntry',
		'contribution',
		'contribution',
		'deleteContribution',
		'count',
		'buy',
		'deleteGoal'
	),
	slot: nat(4),
	goal: nat(3),
	amountMinor: integer({ min: 1, max: 5000 }),
	date: anyDay,
	inward: boolean(),
});
type Step = ReturnType<typeof step.generate>['value'];
const history = array(step, { maxLength: 40, size: 'max' });

function actionFor(
	{ kind, slot, goal, amountMinor, date, inward }: Step,
	teen: TestNotebook,
	goals: string[]
) {
	const entry = {
		id: derivedId('entry', `${slot}`),
		amountMinor,
		categoryId: teen.category('other'),
		shared: true,
	};
	const id = derivedId('contribution', `${slot}`);
	const goalId = goals[goal % goals.length]!;
	return {
		entry: saveEntry({
			...entry,
			type: inward ? 'income' : 'spend',
			date,
			goalId: goals[goal],
		}),
		deleteEntry: deleteEntry(entry.id),
		contribution: saveContribution({
			id,
			goalId,
			kind: inward ? 'deposit' : 'withdraw',
			amountMinor,
			date,
		}),
		deleteContribution: deleteContribution(id),
		count: countMoney(derivedId('count', `${slot}`), amountMinor),
		buy: buyGoal(goalId, { ...entry, id: randomUUID() }),
		deleteGoal: deleteGoal(goals[2]!),
	}[kind];
}

function live(
	steps: Step[],
	after: (teen: TestNotebook, outcome: ReturnType<TestNotebook['run']>) => void
) {
	const teen = new TestNotebook();
	const goals = [teen.goal(5000), teen.goal(9000), teen.goal(100)];
	for (const next of steps) {
		teen.today = next.date;
		after(teen, teen.run(actionFor(next, teen, goals)));
	}
}

test('no history breaks a count, overdraws a goal, loses a link or stores an invalid record', () => {
	assert(
		property(history, (steps) =>
			live(steps, ({ notebook }) => {
				const entries = notebook.entries.all();
				expect(notebook.entries.balanceMinor).toBe(sumOf(entries, signedAmount));
				for (const count of notebook.entries.counts) {
					expect(sumOf(entries.slice(entries.indexOf(count)), signedAmount)).toBe(
						count.countedMinor
					);
				}
				for (const { id } of notebook.goals.all())
					expect(savedIn(notebook.contributions, id)).toBeGreaterThanOrEqual(0);

				const links = notebook.contributions.all().filter(({ entryId }) => entryId);
				expect(
					new Set(
						links.map(({ entryId, goalId, date }) => `${entryId} ${goalId} ${date}`)
					)
				).toEqual(
					new Set(
						entries
							.filter(({ goalId }) => goalId)
							.map(({ id, goalId, date }) => `${id} ${goalId} ${date}`)
					)
				);
				expect(
					notebookDataSchema.safeParse(notebookToData(notebook)).error
				).toBeUndefined();
			})
		)
	);
});

test('Undo puts back everything that an action set off', () => {
	const contents = ({ entries, goals, contributions }: Notebook) =>
		Object.fromEntries(
			[...entries.all(), ...goals.all(), ...contributions.all()].map((row) => [
				row.id,
				{ ...row, updatedAt: 0 },
			])
		);
	assert(
		property(history, (steps) =>
			live(steps, (teen, outcome) => {
				expect(contents(teen.run(undo(outcome)).notebook)).toEqual(
					contents(outcome.before)
				);
				teen.notebook = outcome.notebook;
			})
		)
	);
});
