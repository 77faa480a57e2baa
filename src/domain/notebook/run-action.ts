import { queueForSharing } from '../family/queue';
import type { Action, Moment } from './action';
import { applyChange, isEmptyChange, mergeChanges, type Change } from './change';
import { COLLECTION_NAMES, type Notebook } from './notebook';
import type { Singles } from './schema';
import { settle, type Settled } from './settle';

/** `notebook` is `before` itself when the action had nothing to do. */
export type Outcome = Settled & { before: Notebook; notebook: Notebook };

function stamped(change: Change, stamp: number): Change {
	const put = Object.entries(change.put ?? {}).map(([name, rows]) => [
		name,
		rows?.map((row) =>
			'updatedAt' in row && row.updatedAt !== stamp ? { ...row, updatedAt: stamp } : row
		),
	]);
	return {
		...change,
		put: Object.fromEntries(put) as Change['put'],
		set: { ...change.set, stamp },
	};
}

/** The pure half of the one write path: what an action does, with all that follows from it. */
export function runAction(before: Notebook, action: Action, moment: Moment): Outcome {
	const settled = settle(before, action(before, moment), moment);
	if (isEmptyChange(settled.change)) return { ...settled, before, notebook: before };
	const change = stamped(settled.change, moment.stamp);
	const notebook = applyChange(before, change);

	const queued = queueForSharing(change, before, notebook, moment);
	if (queued.length === 0) return { ...settled, change, before, notebook };
	const queueing = { put: { shareQueue: queued } };
	return {
		...settled,
		change: mergeChanges(change, queueing),
		before,
		notebook: applyChange(notebook, queueing),
	};
}

/** Puts back the records that an outcome changed, and leaves later changes to others alone. */
export function undo({ before, change }: Outcome): Action {
	const put: Record<string, unknown[]> = {};
	const remove: Change['remove'] = {};
	for (const name of COLLECTION_NAMES) {
		// The family may have heard already, so undoing queues a change of its own.
		if (name === 'shareQueue') continue;
		const ids = [
			...(change.put?.[name] ?? []).map(({ id }) => id),
			...(change.remove?.[name] ?? []),
		];
		put[name] = ids.map((id) => before[name].get(id)).filter((row) => row !== undefined);
		remove[name] = ids.filter((id) => !before[name].has(id));
	}
	const singles = Object.keys(change.set ?? {}) as (keyof Singles)[];
	const set = Object.fromEntries(singles.map((name) => [name, before[name]]));
	return () => ({ put, remove, set });
}
