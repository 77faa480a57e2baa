import { linkId } from '../goals/links';
import { contributionsTo } from '../goals/savings';
import type { Id } from '../ids';
import type { Moment } from '../notebook/action';
import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import { changeFor, COLLECTION_OF } from './copies';
import type { Queued } from './records';

/** Every record whose copy a change could have altered: those it touched, and their relations. */
function affectedBy(change: Change, before: Notebook, after: Notebook): Map<Id, Queued['kind']> {
	const affected = new Map<Id, Queued['kind']>();
	if (change.set?.profile) affected.set(after.profile.id, 'profile');
	for (const [kind, name] of COLLECTION_OF) {
		for (const { id } of change.put?.[name] ?? []) affected.set(id, kind);
		for (const id of change.remove?.[name] ?? []) affected.set(id, kind);
	}

	// A map's iterator also visits what is added on the way.
	for (const [id, kind] of affected) {
		for (const notebook of [before, after]) {
			const entry = kind === 'entry' ? notebook.entries.get(id) : undefined;
			if (entry) affected.set(entry.categoryId, 'category');
			if (entry?.goalId) affected.set(linkId(id), 'contribution');
			const contribution =
				kind === 'contribution' ? notebook.contributions.get(id) : undefined;
			if (contribution) affected.set(contribution.goalId, 'goal');
		}
		if (kind !== 'goal') continue;
		if (before.goals.get(id)?.visibleToFamily === after.goals.get(id)?.visibleToFamily)
			continue;
		for (const row of contributionsTo(after.contributions, id))
			affected.set(row.id, 'contribution');
		for (const row of after.entries.all()) if (row.goalId === id) affected.set(row.id, 'entry');
	}
	return affected;
}

/**
 * What to queue along with a change: the records whose copies it altered. A change that the
 * family can't see queues nothing, so not even the timing of a request gives it away.
 */
export function queueForSharing(
	change: Change,
	before: Notebook,
	after: Notebook,
	{ today, stamp }: Moment
): Queued[] {
	if (after.sharing?.phase !== 'live') return [];
	const { scope } = after.sharing;
	const copyIn = (notebook: Notebook, queued: Queued): string =>
		JSON.stringify(changeFor(queued, { notebook, scope, today }).copy);
	return [...affectedBy(change, before, after)]
		.map(([id, kind]) => ({ id, kind, queuedAt: stamp }))
		.filter((queued) => copyIn(before, queued) !== copyIn(after, queued));
}

/** How many of the teen's actions the family has yet to hear of. */
export function changesWaiting({ sharing, shareQueue }: Notebook): number {
	if (sharing?.phase === 'resetting') return 1;
	return new Set(shareQueue.all().map(({ queuedAt }) => queuedAt)).size;
}
