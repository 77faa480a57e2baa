import type { Id } from '@/src/domain/ids';
import type { Reply, Seat } from '@/src/protocol/calls';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { lockFamily } from '../families/family-lock';
import { requireRoom, rosterOf } from '../families/roster';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';

/** What someone holding a code or a link is told before they use it. */
export async function previewFamily(
	db: Database,
	familyId: Id,
	seatId: Id | null
): Promise<Reply<'previewJoin'>> {
	const roster = await rosterOf(db, familyId);
	if (!seatId) requireRoom(roster);
	return {
		parents: roster
			.filter(({ role }) => role === 'parent')
			.map(({ displayName }) => displayName),
		seatOf: roster.find(({ id }) => id === seatId)?.displayName ?? null,
	};
}

/** Seats someone under the family's lock, if their code or link is still good once it is held. */
export async function enterFamily<Pass, Result extends Seat>(
	{ db, live }: Context,
	familyId: Id,
	findPass: (tx: Database) => Promise<Pass | undefined>,
	seat: (tx: Database, pass: Pass) => Promise<Result>
): Promise<Result> {
	const result = await db.transaction(async (tx) => {
		await lockFamily(tx, familyId);
		const pass = await findPass(tx);
		if (!pass) throw new Refusal('expired', 'It was used or withdrawn a moment ago.');
		return seat(tx, pass);
	});
	live.changed(room.role(familyId, 'parent'), room.role(familyId, 'child'));
	return result;
}
