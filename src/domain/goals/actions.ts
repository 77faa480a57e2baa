import { saveEntry, type EntryDraft } from '../entries/actions';
import type { Id } from '../ids';
import { LIMITS } from '../limits';
import { created, sequence, type Action } from '../notebook/action';
import type { Contribution, Goal } from '../records';
import { optionalText } from '../text';
import { recordedAt } from './floor';
import { contributionsTo, savedIn } from './savings';

export type GoalDraft = Omit<Goal, 'createdAt' | 'updatedAt' | 'archived'>;

export function saveGoal(draft: GoalDraft): Action {
	return ({ goals }, moment) => {
		const { createdAt = moment.stamp, archived } = goals.get(draft.id) ?? {};
		const goal = {
			...created(moment, draft.id),
			...draft,
			name: draft.name.trim(),
			createdAt,
			archived,
		};
		return { put: { goals: [goal] } };
	};
}

export function updateGoal(
	id: Id,
	fields: Partial<Pick<Goal, 'archived' | 'visibleToFamily'>>
): Action {
	return ({ goals }) => {
		const goal = goals.get(id);
		return goal ? { put: { goals: [{ ...goal, ...fields }] } } : {};
	};
}

export function archiveGoal(id: Id, { achieved = false } = {}): Action {
	return (notebook, moment) =>
		updateGoal(id, { archived: { on: moment.today, achieved } })(notebook, moment);
}

export function restoreGoal(id: Id): Action {
	return updateGoal(id, { archived: undefined });
}

/** Its entries stay, and what was saved becomes free to spend. */
export function deleteGoal(id: Id): Action {
	return ({ entries, repeats, contributions, preferences }) => {
		const release = <Row extends { goalId?: Id }>(rows: readonly Row[]): Row[] =>
			rows.filter((row) => row.goalId === id).map((row) => ({ ...row, goalId: undefined }));
		const savesFirst = preferences.saveFirst?.goalId === id;
		return {
			put: { entries: release(entries.all()), repeats: release(repeats.all()) },
			remove: {
				goals: [id],
				contributions: contributionsTo(contributions, id).map((row) => row.id),
			},
			set: savesFirst ? { preferences: { ...preferences, saveFirst: undefined } } : {},
		};
	};
}

export type ContributionDraft = Pick<
	Contribution,
	'id' | 'goalId' | 'kind' | 'amountMinor' | 'date' | 'note'
>;

export function saveContribution(draft: ContributionDraft): Action {
	return ({ contributions }, moment) => {
		const stored = contributions.get(draft.id);
		const contribution: Contribution = {
			...created(moment, draft.id),
			...stored,
			...draft,
			note: optionalText(draft.note),
			createdAt: stored ? recordedAt(stored, draft.amountMinor, moment) : moment.stamp,
		};
		return { put: { contributions: [contribution] } };
	};
}

/** For one made by hand. A linked one goes with its entry. */
export function deleteContribution(id: Id): Action {
	return () => ({ remove: { contributions: [id] } });
}

export type Purchase = Pick<EntryDraft, 'id' | 'amountMinor' | 'categoryId' | 'shared'>;

/** A goal can hold more than one record can. Nothing, or less, has no parts. */
function inRecordableParts(totalMinor: number): number[] {
	const most = LIMITS.amountMinor;
	return Array.from({ length: Math.ceil(totalMinor / most) }, (_, index) =>
		Math.min(most, totalMinor - index * most)
	);
}

/** "I bought it": one spend paid from the goal, the rest released, and the goal archived. */
export function buyGoal(goalId: Id, purchase: Purchase): Action {
	return (notebook, moment) => {
		const goal = notebook.goals.get(goalId);
		if (!goal || goal.archived) return {};
		const date = moment.today;
		const restMinor = savedIn(notebook.contributions, goalId) - purchase.amountMinor;
		const releases = inRecordableParts(restMinor).map((amountMinor) =>
			saveContribution({ id: moment.newId(), goalId, kind: 'withdraw', amountMinor, date })
		);
		return sequence(
			// No note: lists show the goal's name through the link, which a hidden goal never shares.
			saveEntry({ ...purchase, type: 'spend', date, goalId }),
			...releases,
			archiveGoal(goalId, { achieved: true })
		)(notebook, moment);
	};
}
