import { eq } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import type { Invitation } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { families, invitations } from '../db/schema';
import { lockFamily } from '../families/family-lock';
import { addParent, claimAccount, signInAt } from '../families/parents';
import { addMember, rosterOf } from '../families/roster';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';
import { openSession } from '../sessions/sessions';
import { expiryAfter } from '../sessions/tokens';
import { verifyIdentity } from '../sign-in/identity';
import { enterFamily, previewFamily } from './entrance';
import { findInvitation, type InvitationRow } from './invitations';

function finderFor(
	role: Invitation['role'],
	token: string,
	now: Date
): (db: Database) => Promise<InvitationRow | undefined> {
	return async (db) => {
		const invitation = await findInvitation(db, token, now);
		return invitation?.role === role ? invitation : undefined;
	};
}

export const previewInvitation: Handler<'previewInvitation'> = async (context, input, visitor) => {
	const { db, rates, now } = context;
	const { familyId, memberId, role } = await rates.guess(visitor.network, () =>
		findInvitation(db, input.token, now())
	);
	return { role, ...(await previewFamily(db, familyId, memberId)) };
};

export const joinAsRelative: Handler<'joinAsRelative'> = async (context, input, { network }) => {
	const now = context.now();
	const { token, displayName } = input;
	const find = finderFor('relative', token, now);
	const { familyId } = await context.rates.guess(network, () => find(context.db));

	return enterFamily(context, familyId, find, async (tx, invitation) => {
		const memberId =
			invitation.memberId ??
			(await addMember(tx, { familyId, role: 'relative', displayName, joinedAt: now }));
		const lifeLeftMs = invitation.expiresAt.getTime() - now.getTime();
		const expiresAt = expiryAfter(now, Math.min(lifeLeftMs, API_LIMITS.usedLinkLifeMs));
		await tx
			.update(invitations)
			.set({ memberId, expiresAt })
			.where(eq(invitations.id, invitation.id));
		return openSession(tx, { familyId, memberId }, now);
	});
};

/** Two parents often each create a family before one of them invites the other. */
async function giveUpEmptyFamily(tx: Database, familyId: Id): Promise<void> {
	await lockFamily(tx, familyId);
	if ((await rosterOf(tx, familyId)).length > 1) {
		throw new Refusal('inAnotherFamily', 'This account is a parent in another family.');
	}
	await tx.delete(families).where(eq(families.id, familyId));
}

export const joinAsParent: Handler<'joinAsParent'> = async (context, input, { network }) => {
	const now = context.now();
	const find = finderFor('parent', input.token, now);
	const { familyId } = await context.rates.guess(network, () => find(context.db));
	const account = await verifyIdentity(context, input);
	let givenUp: Id | undefined;

	const seat = await enterFamily(context, familyId, find, async (tx, invitation) => {
		const known = await claimAccount(tx, account);
		if (known?.familyId === familyId) return signInAt(tx, known, account, now);
		givenUp = known?.familyId;
		if (givenUp) await giveUpEmptyFamily(tx, givenUp);

		await tx.delete(invitations).where(eq(invitations.id, invitation.id));
		return signInAt(tx, await addParent(tx, familyId, account, now), account, now);
	});
	if (givenUp) context.live.disconnect(room.family(givenUp));
	context.settleGrants();
	return seat;
};
