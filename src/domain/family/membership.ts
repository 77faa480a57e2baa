import type { Day } from '../calendar';
import type { Id } from '../ids';
import { sequence, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import { adoptParentRules } from '../schedules/pocket-money';
import { emptyQueue } from './batches';
import { isShared } from './copies';
import type { History, Membership, Role, Sharing } from './records';
import { scopeFor } from './scope';

/** A parent has no `sharing`. */
export function takeSeat(membership: Membership, sharing: Sharing | null): Action {
	return (notebook) => ({
		set: { membership, sharing, lostSeat: null },
		remove: emptyQueue(notebook),
	});
}

/** The notebook stays and the parents' rules stop. A seat that was `lost` is remembered, to say so. */
export function giveUpSeat(how: 'left' | 'lost'): Action {
	const forget: Action = (notebook) => ({
		set: {
			membership: null,
			sharing: null,
			lostSeat: how === 'lost' ? (notebook.membership ?? notebook.lostSeat) : null,
		},
		remove: emptyQueue(notebook),
	});
	return sequence(forget, adoptParentRules([]));
}

export const dismissLostSeat: Action = () => ({ set: { lostSeat: null } });

/** Narrows or widens. The server then wipes its copies and gets the ones that the choice allows. */
export function chooseHistory(history: History): Action {
	return (notebook, moment) => {
		const { sharing } = notebook;
		if (!sharing) return {};
		const phase = sharing.phase === 'restored' ? 'restored' : 'resetting';
		return {
			set: { sharing: { ...sharing, phase, scope: scopeFor(history, moment) } },
			remove: emptyQueue(notebook),
		};
	};
}

/** Counts of entries: how many parents would see, and how many of their copies would come and go. */
export type HistoryEffect = { shared: number; added: number; deleted: number };

export function effectOfChoosing(notebook: Notebook, history: History, today: Day): HistoryEffect {
	const current = notebook.sharing?.scope;
	const chosen = scopeFor(history, { today, stamp: notebook.stamp + 1 });
	const effect = { shared: 0, added: 0, deleted: 0 };
	for (const entry of notebook.entries.all()) {
		const was = current !== undefined && isShared(entry, current);
		const will = isShared(entry, chosen);
		if (will) effect.shared++;
		if (will !== was) effect[will ? 'added' : 'deleted']++;
	}
	return effect;
}

/** Shows these goals to the family, and hides every other. */
export function showOnlyGoals(ids: readonly Id[]): Action {
	return ({ goals }) => ({
		put: {
			goals: goals
				.all()
				.filter(({ id, visibleToFamily }) => visibleToFamily !== ids.includes(id))
				.map((goal) => ({ ...goal, visibleToFamily: !goal.visibleToFamily })),
		},
	});
}

/** Of the members, in order of joining, the grown-ups whose arrival the child hasn't been told of. */
export function newAdults<Member extends { id: Id; role: Role }>(
	{ membership, sharing }: Notebook,
	members: readonly Member[]
): Member[] {
	if (!sharing) return [];
	return members
		.slice(members.findIndex(({ id }) => id === membership?.memberId) + 1)
		.filter(({ id, role }) => role !== 'child' && !sharing.knownAdults.includes(id));
}

export function acknowledgeAdults(ids: readonly Id[]): Action {
	return ({ sharing }) =>
		sharing
			? { set: { sharing: { ...sharing, knownAdults: [...sharing.knownAdults, ...ids] } } }
			: {};
}
