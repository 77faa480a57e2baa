import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Scope } from '@/src/domain/family/records';
import type { Id } from '@/src/domain/ids';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { children } from '../db/schema';
import { lockFamily } from '../families/family-lock';
import { Refusal } from '../http/refusal';
import { grownUpRooms } from '../live/rooms';
import { signedOut, type Caller } from '../sessions/sessions';

type Batch = {
	batchId: Id;
	after: Id;
	revisions: number;
	/** What else the batch changes on the child's row. */
	set: PgUpdateSetSource<typeof children>;
};

type Turn = { scope: Scope; recordsAtMost: number; firstRevision: number };

/**
 * Applies a batch only if it follows the child's last accepted one. A request that is repeated,
 * overtaken or sent by a restored phone therefore changes nothing.
 */
export function applyInTurn<Result>(
	{ db, now, live }: Context,
	caller: Caller,
	{ batchId, after, revisions, set }: Batch,
	apply: (tx: Database, turn: Turn) => Promise<Result>
): Promise<Result> {
	return db.transaction(async (tx) => {
		const firstRevision = await lockFamily(tx, caller.familyId, revisions);
		if (firstRevision === undefined) throw signedOut();
		const [turn] = await tx
			.update(children)
			.set({ ...set, lastBatchId: batchId, lastHeardAt: now() })
			.where(and(eq(children.id, caller.id), eq(children.lastBatchId, after)))
			.returning({ scope: children.scope, recordsAtMost: children.recordsAtMost });
		if (turn) return apply(tx, { ...turn, firstRevision });

		const [child] = await tx
			.select({ lastBatchId: children.lastBatchId })
			.from(children)
			.where(eq(children.id, caller.id));
		if (!child) throw signedOut();
		// The phone missed a reply. If a process died after that commit, the readers missed it too.
		live.changed(...grownUpRooms(caller.familyId));
		throw new Refusal('outOfStep', 'The batch does not follow the last one accepted.', child);
	});
}
