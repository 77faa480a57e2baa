import { and, eq, isNull } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';

import type { Context } from '../context';
import { families, invitations, joinCodes, members } from '../db/schema';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';
import type { Caller } from '../sessions/sessions';
import { writeFamily } from './family-lock';
import { rosterOf } from './roster';

/** Deletes a member with all that the server holds of theirs. The last parent takes the family along. */
export async function deleteMember(
	{ db, live, now, settleGrants }: Context,
	caller: Caller,
	memberId: Id
): Promise<void> {
	const { familyId } = caller;
	const leaving = memberId === caller.id;

	const familyEnded = await writeFamily(db, caller, async (tx) => {
		const roster = await rosterOf(tx, familyId);
		const member = roster.find(({ id }) => id === memberId);
		if (!member) throw new Refusal('notFound', 'No such member.');
		if (member.owner && !leaving)
			throw new Refusal('forbidden', 'The owner cannot be removed.');

		if (!roster.some(({ id, role }) => role === 'parent' && id !== memberId)) {
			await tx.delete(families).where(eq(families.id, familyId));
			return true;
		}
		await tx.delete(members).where(eq(members.id, memberId));

		// Nobody gets back in with a code or a link that they saw as a member.
		if (member.role === 'parent') {
			await tx.delete(joinCodes).where(eq(joinCodes.familyId, familyId));
			await tx
				.update(invitations)
				.set({ expiresAt: now() })
				.where(eq(invitations.familyId, familyId));
		} else if (member.role === 'child' && !leaving) {
			await tx
				.delete(joinCodes)
				.where(and(eq(joinCodes.familyId, familyId), isNull(joinCodes.childId)));
		}
		return false;
	});

	live.disconnect(familyEnded ? room.family(familyId) : room.member(memberId));
	live.changed(room.family(familyId));
	settleGrants();
}

export const removeMember: Handler<'removeMember'> = (context, { memberId }, caller) =>
	deleteMember(context, caller, memberId);

export const deleteFamily: Handler<'deleteFamily'> = async (
	{ db, live, settleGrants },
	_input,
	caller
) => {
	await writeFamily(db, caller, (tx) =>
		tx.delete(families).where(eq(families.id, caller.familyId))
	);
	live.disconnect(room.family(caller.familyId));
	settleGrants();
};

export const rename: Handler<'rename'> = async ({ db, live }, { displayName }, caller) => {
	await writeFamily(db, caller, (tx) =>
		tx.update(members).set({ displayName }).where(eq(members.id, caller.id))
	);
	live.changed(room.family(caller.familyId));
};
