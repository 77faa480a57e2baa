import type { Day } from '../calendar';
import { withProgress } from '../goals/progress';
import type { Id } from '../ids';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Entry } from '../records';
import type { Copy, SharedChange } from './copy-schemas';
import type { Queued, Scope } from './records';
import { inScope } from './scope';

/** A notebook as the family may see it on one day. */
export type Source = { notebook: Notebook; scope: Scope; today: Day };

/** An adjustment absorbs hidden changes, so its amount would give them away. */
export function isShared(entry: Entry | undefined, scope: Scope): boolean {
	return !!entry?.shared && entry.source !== 'adjustment' && inScope(entry, scope);
}

function isVisible({ goals }: Notebook, goalId: Id | undefined): boolean {
	return goalId !== undefined && !!goals.get(goalId)?.visibleToFamily;
}

function isSharedContribution(row: Contribution, { notebook, scope }: Source): boolean {
	return (
		isVisible(notebook, row.goalId) &&
		inScope(row, scope) &&
		(row.entryId === undefined || isShared(notebook.entries.get(row.entryId), scope))
	);
}

const COPIERS: { [Kind in Queued['kind']]: (id: Id, source: Source) => Copy<Kind> | null } = {
	entry(id, { notebook, scope }) {
		const entry = notebook.entries.get(id);
		if (!entry || !isShared(entry, scope)) return null;
		const { createdAt, type, categoryId, date, note, amountMinor } = entry;
		const goalId = isVisible(notebook, entry.goalId) ? entry.goalId : undefined;
		const source = entry.source as Copy<'entry'>['source'];
		return { createdAt, type, categoryId, date, note, goalId, amountMinor, source };
	},
	category(id, { notebook, scope }) {
		const category = notebook.categories.get(id);
		const used = notebook.entries.pages.some(({ entries }) =>
			entries.some((entry) => entry.categoryId === id && isShared(entry, scope))
		);
		if (!category || !used) return null;
		const { preset, name, icon, colour, kind } = category;
		return { preset, name, icon, colour, kind };
	},
	goal(id, { notebook, today }) {
		const goal = notebook.goals.get(id);
		if (!goal?.visibleToFamily) return null;
		const { createdAt, name, targetMinor, deadline, icon, photoId, archived } = goal;
		const { savedMinor, estimate } = withProgress(notebook.contributions, goal, today);
		const chosen = { createdAt, name, targetMinor, deadline, icon, photoId, archived };
		return { ...chosen, savedMinor, estimate };
	},
	contribution(id, source) {
		const contribution = source.notebook.contributions.get(id);
		if (!contribution || !isSharedContribution(contribution, source)) return null;
		const { createdAt, goalId, kind, amountMinor, date, note, entryId, from } = contribution;
		return { createdAt, goalId, kind, amountMinor, date, note, entryId, from };
	},
	payment(id, { notebook }) {
		const rule = notebook.pocketMoneyRules.get(id);
		return rule?.lastPaid && rule.origin !== 'own' ? { lastPaid: rule.lastPaid } : null;
	},
	answer(id, { notebook }) {
		const answer = notebook.pledgeAnswers.get(id);
		if (!answer || answer.state === 'postponed') return null;
		return { state: answer.state, amountMinor: answer.amountMinor };
	},
	profile(_id, { notebook }) {
		const { displayName, currency } = notebook.profile;
		return { displayName, currency };
	},
};

/** The one way out of the phone: a record's allow-listed copy, or its removal if it may not be seen. */
export function changeFor({ kind, id, queuedAt }: Queued, source: Source): SharedChange {
	return { kind, id, updatedAt: queuedAt, copy: COPIERS[kind](id, source) } as SharedChange;
}

/** Where each kind is kept, but for the profile, which exists once. */
export const COLLECTION_OF = [
	['category', 'categories'],
	['goal', 'goals'],
	['entry', 'entries'],
	['contribution', 'contributions'],
	['payment', 'pocketMoneyRules'],
	['answer', 'pledgeAnswers'],
] as const;

/** All that the server should hold. */
export function allCopies(source: Source): SharedChange[] {
	const { notebook } = source;
	const queuedAt = notebook.stamp;
	const changes = [changeFor({ kind: 'profile', id: notebook.profile.id, queuedAt }, source)];
	for (const [kind, name] of COLLECTION_OF) {
		for (const { id } of notebook[name].all()) {
			const change = changeFor({ kind, id, queuedAt }, source);
			if (change.copy) changes.push(change);
		}
	}
	return changes;
}
