import type { Day } from '../calendar';
import { presetCategory } from '../categories';
import { correctCounts, countsCovering } from '../entries/counts';
import { applyCuts, overdrawn } from '../goals/floor';
import { carryToGoals } from '../goals/links';
import type { Id } from '../ids';
import type { Action, Moment } from './action';
import { applyChange, isEmptyChange, mergeChanges, type Change } from './change';
import type { Notebook } from './notebook';

export type Settled = {
	change: Change;
	/** Earlier withdrawals that had to shrink, so that no goal goes below zero. */
	shrunkWithdrawals: number;
	/** Whether an earlier count absorbed the change, which leaves the balance as it was. */
	absorbedByCount: boolean;
};

/** A form or an Undo can outlive the category or goal that it names. */
function mendReferences(before: Notebook, { put = {}, remove = {} }: Change): Change {
	const categories = before.categories.with(put.categories, remove.categories);
	const goals = before.goals.with(put.goals, remove.goals);
	const lostGoal = ({ goalId }: { goalId?: Id }): boolean =>
		goalId !== undefined && !goals.has(goalId);
	const mend = <Row extends { categoryId: Id; goalId?: Id }>(rows: readonly Row[] = []): Row[] =>
		rows
			.filter((row) => !categories.has(row.categoryId) || lostGoal(row))
			.map((row) => ({
				...row,
				categoryId: (
					categories.get(row.categoryId) ?? presetCategory({ categories }, 'other')
				).id,
				goalId: lostGoal(row) ? undefined : row.goalId,
			}));
	return {
		put: { entries: mend(put.entries), repeats: mend(put.repeats) },
		remove: { contributions: put.contributions?.filter(lostGoal).map(({ id }) => id) },
	};
}

/** The rows that a change writes, and the stored rows that it overwrites or removes. */
function touched<Row extends { id: Id }>(
	stored: { get(id: Id): Row | undefined },
	put: readonly Row[] = [],
	remove: readonly Id[] = []
): Row[] {
	const ids = [...put.map(({ id }) => id), ...remove];
	return [...put, ...ids.map((id) => stored.get(id)).filter((row) => row !== undefined)];
}

/** Adds to a change all that must go with it, so that no action has to remember the rules. */
export function settle(before: Notebook, requested: Change, moment: Moment): Settled {
	let change = requested;
	const include = (more: Change): void => {
		if (!isEmptyChange(more)) change = mergeChanges(change, more);
	};
	include(mendReferences(before, change));
	include(carryToGoals(before, change, moment));

	const moved = touched(
		before.contributions,
		change.put?.contributions,
		change.remove?.contributions
	);
	const contributions = before.contributions.with(
		change.put?.contributions,
		change.remove?.contributions
	);
	const cut = [...new Set(moved.map(({ goalId }) => goalId))].flatMap((goalId) =>
		overdrawn(contributions, goalId)
	);
	if (cut.length > 0) include(applyCuts(applyChange(before, change), cut));

	const { entries: put } = change.put ?? {};
	const { entries: remove } = change.remove ?? {};
	const edited = touched(before.entries, put, remove);
	const isCounted = countsCovering([...before.entries.counts, ...edited], edited).length > 0;
	const counts = isCounted ? correctCounts(before.entries.with(put, remove), edited) : [];
	include({ put: { entries: counts } });

	const intended = new Set([...moved, ...edited].map(({ id }) => id));
	return {
		change,
		shrunkWithdrawals: cut.filter(({ id }) => !intended.has(id)).length,
		absorbedByCount: counts.some(({ id }) => !intended.has(id)),
	};
}

/** The notebook as an action would leave it, for a form that shows what saving would do. */
export function imagine(notebook: Notebook, action: Action, today: Day): Notebook {
	let serial = 0;
	const moment = { today, stamp: notebook.stamp + 1, newId: () => `imagined-${serial++}` };
	return applyChange(notebook, settle(notebook, action(notebook, moment), moment).change);
}
