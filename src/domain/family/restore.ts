import type { Day } from '../calendar';
import type { Id } from '../ids';
import { sequence, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Entry, Goal } from '../records';
import { adoptParentRules } from '../schedules/pocket-money';
import { giveUpSeat, takeSeat } from './membership';
import { keepPaymentsOf } from './missed-payments';
import type { Membership, Sharing } from './records';
import { narrowest } from './scope';
import { whatParentsSee, type Held } from './shared-notebook';

/**
 * Prepares a restored notebook to replace `current`. The seat belongs to the phone and not to the
 * backup, so the phone keeps the one it has, and sends nothing until the restore is reviewed.
 */
export function keepSeatOf(current: Notebook | undefined): Action {
	if (!current?.membership) return giveUpSeat('lost');
	const { membership, sharing, profile } = current;
	const parentRules = current.pocketMoneyRules
		.all()
		.flatMap(({ origin, ...rule }) => (origin === 'own' ? [] : { ...rule, origin }));
	return (restored, moment) =>
		sequence(
			// What was paid into another notebook says nothing of what this one has had.
			restored.profile.id === profile.id
				? sequence(keepPaymentsOf(current), adoptParentRules(parentRules))
				: giveUpSeat('lost'),
			takeSeat(membership, sharing && { ...sharing, phase: 'restored' })
		)(restored, moment);
}

/** The same, when the token is all that the phone has left. The server supplies the rest. */
export function retakeSeat({ familyId, memberId, role }: Membership): Action {
	return (restored, moment) => {
		const earlier = restored.membership?.memberId === memberId ? restored.sharing : null;
		const sharing: Sharing = {
			scope: earlier?.scope ?? { history: 'all' },
			knownAdults: earlier?.knownAdults ?? [],
			phase: 'restored',
			accepted: moment.newId(),
			unanswered: [],
		};
		return sequence(
			giveUpSeat('lost'),
			takeSeat({ familyId, memberId, role }, role === 'child' ? sharing : null)
		)(restored, moment);
	};
}

/** A restore never widens the history that the server was last told of. */
export function narrowTo(held: Held): Action {
	return (notebook) => {
		const sharing = underNarrowerScope(notebook, held);
		const same = JSON.stringify(sharing) === JSON.stringify(notebook.sharing);
		return same ? {} : { set: { sharing } };
	};
}

type Rows = { entries: Entry[]; goals: Goal[]; contributions: Contribution[] };

/** The fields that people write, which are what tells two versions of a record apart. */
const WRITTEN = [
	'type',
	'kind',
	'amountMinor',
	'categoryId',
	'date',
	'note',
	'name',
	'targetMinor',
	'deadline',
	'icon',
	'photoId',
	'archived',
];

function sameContent(a: object, b: object | undefined): boolean {
	return JSON.stringify(a, WRITTEN) === JSON.stringify(b, WRITTEN);
}

/** What the server holds that the notebook lacks, or has an older version of. */
function newerOnServer(notebook: Notebook, { shared }: Held): Rows {
	const isNewer =
		(name: keyof Rows) =>
		(row: { id: Id; updatedAt: number }): boolean => {
			const own = notebook[name].get(row.id);
			return !own || (own.updatedAt < row.updatedAt && !sameContent(row, own));
		};
	return {
		entries: shared.entries.all().filter(isNewer('entries')),
		contributions: shared.contributions.all().filter(isNewer('contributions')),
		goals: shared.goals
			.all()
			.filter(isNewer('goals'))
			.map(({ savedMinor: _saved, estimate: _estimate, ...goal }) => goal),
	};
}

function underNarrowerScope(notebook: Notebook, held: Held): Notebook['sharing'] {
	const { sharing } = notebook;
	return sharing && { ...sharing, scope: narrowest(sharing.scope, held.scope) };
}

/** The entries and goals that would tell the family something that the server doesn't hold. */
function beyondServer(notebook: Notebook, held: Held, today: Day): { entries: Id[]; goals: Id[] } {
	const would = whatParentsSee(
		{ ...notebook, sharing: underNarrowerScope(notebook, held) },
		today
	);
	const isNews =
		(name: keyof Rows) =>
		(row: { id: Id }): boolean =>
			!sameContent(row, held.shared[name].get(row.id));
	// A contribution made by hand has no privacy of its own: it is hidden with its goal.
	const byHand = would.contributions.all().filter(({ entryId }) => !entryId);
	const goals = new Set([
		...would.goals
			.all()
			.filter(isNews('goals'))
			.map(({ id }) => id),
		...byHand.filter(isNews('contributions')).map(({ goalId }) => goalId),
	]);
	return {
		entries: would.entries
			.all()
			.filter(isNews('entries'))
			.map(({ id }) => id),
		goals: [...goals],
	};
}

type Counts = { entries: number; goals: number };

export type RestoreReview = {
	/** Shared after the backup was made, and on offer to bring back. */
	newer: Counts;
	/** In the backup, and not with the family: deleted, hidden or changed since, or never sent. */
	unshared: Counts;
};

/** Undefined when there is nothing to ask. */
export function reviewRestore(
	notebook: Notebook,
	held: Held,
	today: Day
): RestoreReview | undefined {
	const newer = newerOnServer(notebook, held);
	const newerGoals = new Set([
		...newer.goals.map(({ id }) => id),
		...newer.contributions.map(({ goalId }) => goalId),
	]);
	const { entries, goals } = beyondServer(notebook, held, today);
	if (newer.entries.length + newerGoals.size + entries.length + goals.length === 0)
		return undefined;
	return {
		newer: { entries: newer.entries.length, goals: newerGoals.size },
		unshared: { entries: entries.length, goals: goals.length },
	};
}

/** A notebook started afresh has default categories of its own, which give way to their twins. */
function adoptCategories({ shared }: Held): Action {
	return ({ categories, entries, repeats }) => {
		const missing = shared.categories.all().filter(({ id }) => !categories.has(id));
		const twins = new Map<Id, Id>();
		const limits = new Map<Id, number | undefined>();
		for (const { id, preset, limitMinor } of categories.all()) {
			const twin = preset && missing.find((category) => category.preset === preset);
			if (!twin) continue;
			twins.set(id, twin.id);
			limits.set(twin.id, limitMinor);
		}
		const moved = <Row extends { categoryId: Id }>(rows: readonly Row[]): Row[] =>
			rows.flatMap((row) => {
				const categoryId = twins.get(row.categoryId);
				return categoryId ? { ...row, categoryId } : [];
			});
		return {
			put: {
				categories: missing.map((twin) => ({ ...twin, limitMinor: limits.get(twin.id) })),
				entries: moved(entries.all()),
				repeats: moved(repeats.all()),
			},
			remove: { categories: [...twins.keys()] },
		};
	};
}

function bringBack(held: Held): Action {
	return (notebook) => {
		const { entries, goals, contributions } = newerOnServer(notebook, held);
		// What never left the phone, such as an import's hash or a link to a hidden goal, is kept.
		const merged = entries.map((entry) => {
			const own = notebook.entries.get(entry.id);
			const hiddenGoalId =
				own?.goalId && held.shared.goals.has(own.goalId) ? undefined : own?.goalId;
			return { ...own, ...entry, note: entry.note, goalId: entry.goalId ?? hiddenGoalId };
		});
		return { put: { entries: merged, goals, contributions } };
	};
}

function hideWhatIsBeyond(held: Held): Action {
	return (notebook, { today }) => {
		const beyond = beyondServer(notebook, held, today);
		const entries = beyond.entries.flatMap((id) => notebook.entries.get(id) ?? []);
		const goals = beyond.goals.flatMap((id) => notebook.goals.get(id) ?? []);
		return {
			put: {
				entries: entries.map((entry) => ({ ...entry, shared: false })),
				goals: goals.map((goal) => ({ ...goal, visibleToFamily: false })),
			},
		};
	};
}

export type RestoreChoice = { bringBackNewer: boolean; shareUnshared: boolean };

/** Ends the review, after which the server's copies are reset from this notebook. */
export function finishRestore(held: Held, choice: RestoreChoice): Action {
	return (notebook, moment) => {
		const sharing = underNarrowerScope(notebook, held);
		if (sharing?.phase !== 'restored') return {};
		return sequence(
			...(choice.bringBackNewer ? [adoptCategories(held), bringBack(held)] : []),
			...(choice.shareUnshared ? [] : [hideWhatIsBeyond(held)]),
			() => ({ set: { sharing: { ...sharing, phase: 'resetting' } } })
		)(notebook, moment);
	};
}
