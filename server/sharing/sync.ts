import { eq, sql } from 'drizzle-orm';

import {
	sharedChangeSchema,
	type SharedChange,
	type SharedRecord,
} from '@/src/domain/family/copy-schemas';
import { inScope } from '@/src/domain/family/scope';
import type { Id } from '@/src/domain/ids';
import type { Reply } from '@/src/protocol/calls';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { children, members } from '../db/schema';
import type { Handler } from '../http/calls';
import { room } from '../live/rooms';
import { dropUnusedPictures } from '../pictures/pictures';
import { recordAnswer } from '../pledges/pledges';
import { recordPayment } from '../pocket-money/rules';
import { applyInTurn } from './chain';
import { recordsOverLimit, storeRecords } from './records';

type Report = Exclude<SharedChange, SharedRecord>;

function isReport(change: SharedChange): change is Report {
	return change.kind === 'payment' || change.kind === 'answer' || change.kind === 'profile';
}

/** Leaves a gap for each change that is malformed, or is the batch's second for one record. */
function readChanges(sent: unknown[]): (SharedChange | undefined)[] {
	const seen = new Set<string>();
	return sent.map((item) => {
		const { data: change } = sharedChangeSchema.safeParse(item);
		const key = change && change.kind + change.id.toLowerCase();
		if (!key || seen.has(key)) return undefined;
		seen.add(key);
		return change;
	});
}

async function applyReport(tx: Database, childId: Id, { kind, id, copy }: Report): Promise<void> {
	if (kind === 'payment') return recordPayment(tx, { childId, id, ...copy });
	if (kind === 'answer') return recordAnswer(tx, { childId, id, ...copy });
	const { displayName, currency } = copy;
	if (displayName) await tx.update(members).set({ displayName }).where(eq(members.id, childId));
	await tx.update(children).set({ currency }).where(eq(children.id, childId));
}

export const sync: Handler<'sync'> = async (context, { changes: sent, ...link }, caller) => {
	const changes = readChanges(sent);
	const kinds = new Set(changes.map((change) => change?.kind));
	const rejected: Reply<'sync'>['rejected'] = [];
	const set = { recordsAtMost: sql`${children.recordsAtMost} + ${changes.length}` };

	await applyInTurn(
		context,
		caller,
		{ ...link, revisions: changes.length, set },
		async (tx, turn) => {
			const indexes = new Map<SharedRecord, number>();
			for (const [index, change] of changes.entries()) {
				if (!change) rejected.push({ index, reason: 'invalid' });
				else if (isReport(change)) await applyReport(tx, caller.id, change);
				else if (
					change.copy &&
					'date' in change.copy &&
					!inScope(change.copy, turn.scope)
				) {
					rejected.push({ index, reason: 'outOfScope' });
					// It may have been in scope before this edit.
					indexes.set({ ...change, copy: null }, index);
				} else indexes.set(change, index);
			}

			if (turn.recordsAtMost > API_LIMITS.recordsPerChild) {
				const over = new Set(await recordsOverLimit(tx, caller.id, [...indexes.keys()]));
				for (const [record, index] of indexes) {
					if (!over.has(record)) continue;
					rejected.push({ index, reason: 'full' });
					indexes.delete(record);
				}
			}
			await storeRecords(tx, caller.id, [...indexes.keys()], turn.firstRevision);
			if (kinds.has('goal')) await dropUnusedPictures(tx, caller.id);
		}
	);

	// Relatives aren't even told when an entry is made.
	const { familyId } = caller;
	context.live.changed(
		room.role(familyId, 'parent'),
		...(kinds.has('goal') || kinds.has('answer') ? [room.role(familyId, 'relative')] : []),
		...(kinds.has('profile') ? [room.family(familyId)] : [])
	);
	return { rejected };
};
