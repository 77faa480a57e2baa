import { randomInt } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { pictures, sharedRecords } from '../db/schema';
import { deleteMember } from '../families/members';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { grownUpRooms } from '../live/rooms';
import { applyInTurn } from './chain';

/** Leaves the family, or starts sharing afresh under a new scope. Either wipes every copy. */
export const deleteShared: Handler<'deleteShared'> = async (context, input, caller) => {
	if (input.intent === 'leave') return deleteMember(context, caller, caller.id);
	if (caller.role !== 'child') throw new Refusal('forbidden', 'Only a child shares a notebook.');

	const { batchId, after, history, from, since } = input;
	const set = {
		scope: { history, from, since },
		// Not a count, which would repeat itself after the database is restored from a backup.
		epoch: randomInt(2, 2 ** 31),
		recordsAtMost: 0,
	};
	await applyInTurn(context, caller, { batchId, after, revisions: 1, set }, async (tx) => {
		await tx.delete(sharedRecords).where(eq(sharedRecords.childId, caller.id));
		await tx.delete(pictures).where(eq(pictures.childId, caller.id));
	});
	context.live.changed(...grownUpRooms(caller.familyId));
};
