import type { Id } from '../ids';
import type { Action } from '../notebook/action';
import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import { allCopies, changeFor, type Source } from './copies';
import type { SharedChange } from './copy-schemas';
import type { Queued, Scope, Sharing } from './records';

/** Categories and goals go before the records that name them, and are removed after those are. */
export function nextBatch(source: Source, size: number): SharedChange[] {
	const queue = source.notebook.shareQueue.all();
	const isNamed = ({ kind }: Queued): boolean => kind !== 'entry' && kind !== 'contribution';
	const named = queue.filter(isNamed).map((queued) => changeFor(queued, source));
	const rows = queue.filter((queued) => !isNamed(queued)).slice(0, size);
	return [
		...named.filter(({ copy }) => copy),
		...rows.map((queued) => changeFor(queued, source)),
		...named.filter(({ copy }) => !copy),
	].slice(0, size);
}

/** A step that is void if the chain has moved on from `after`, as another tab can make it. */
function onChain(
	after: Id,
	step: (sharing: Sharing, ...rest: Parameters<Action>) => Change
): Action {
	return (notebook, moment) =>
		notebook.sharing?.accepted === after ? step(notebook.sharing, notebook, moment) : {};
}

function advanced(sharing: Sharing, accepted: Id): Sharing {
	return { ...sharing, accepted, unanswered: [] };
}

export type Link = { after: Id; batchId: Id };

/** Should an even older batch still arrive, it is taken for a restore, which asks and loses nothing. */
const UNANSWERED_KEPT = 100;

/** Saved before the request leaves, so that the batch is known again if its reply is lost. */
export function noteSent({ after, batchId }: Link): Action {
	return onChain(after, (sharing) => ({
		set: {
			sharing: {
				...sharing,
				unanswered: [...sharing.unanswered, batchId].slice(-UNANSWERED_KEPT),
			},
		},
	}));
}

/** A record that was edited while its batch travelled stays in the queue. */
export function noteUploaded(
	{ after, batchId }: Link,
	sent: readonly SharedChange[],
	full: boolean
): Action {
	return onChain(after, (sharing, { shareQueue }) => {
		const done = sent.filter(({ id, updatedAt }) => shareQueue.get(id)?.queuedAt === updatedAt);
		return {
			set: { sharing: advanced(full ? { ...sharing, full } : sharing, batchId) },
			remove: { shareQueue: done.map(({ id }) => id) },
		};
	});
}

export function emptyQueue({ shareQueue }: Notebook): Change['remove'] {
	return { shareQueue: shareQueue.all().map(({ id }) => id) };
}

/** The server now holds nothing, so everything is queued, unless the teen has chosen again since. */
export function noteReset({ after, batchId }: Link, scope: Scope): Action {
	return onChain(after, ({ full: _full, ...sharing }, notebook, { today, stamp }) => {
		const next = advanced(sharing, batchId);
		if (
			sharing.phase !== 'resetting' ||
			JSON.stringify(sharing.scope) !== JSON.stringify(scope)
		) {
			return { set: { sharing: next } };
		}
		const copies = allCopies({ notebook, scope, today });
		return {
			set: { sharing: { ...next, phase: 'live' } },
			put: { shareQueue: copies.map(({ id, kind }) => ({ id, kind, queuedAt: stamp })) },
		};
	});
}

/** The server names its last batch. One that this notebook never sent means it was restored. */
export function learnLastBatch(after: Id, lastBatchId: Id): Action {
	return onChain(after, (sharing, notebook) => {
		if (lastBatchId === after) return {};
		const next = advanced(sharing, lastBatchId);
		if (sharing.unanswered.includes(lastBatchId)) return { set: { sharing: next } };
		return { set: { sharing: { ...next, phase: 'restored' } }, remove: emptyQueue(notebook) };
	});
}

/** Queues records that no action has changed, such as a goal whose estimate moves with the days. */
export function sendAgain(kind: Queued['kind'], ids: readonly Id[]): Action {
	return ({ sharing }, { stamp }) =>
		sharing?.phase === 'live'
			? { put: { shareQueue: ids.map((id) => ({ id, kind, queuedAt: stamp })) } }
			: {};
}
