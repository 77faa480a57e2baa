import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import type { IssuedLink } from '@/src/protocol/calls';
import type { Invitation } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';
import { invitationLink } from '@/src/protocol/links';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { invitations } from '../db/schema';
import { writeFamily } from '../families/family-lock';
import { requireRoom, rosterOf } from '../families/roster';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';
import { invitationLetter, post } from '../mail/letters';
import type { Caller } from '../sessions/sessions';
import { expiryAfter, hashToken, newToken } from '../sessions/tokens';

export type InvitationRow = typeof invitations.$inferSelect;
type FreshLink = Pick<InvitationRow, 'tokenHash' | 'expiresAt'>;

const UNUSED_INVITATIONS = 2 * LIMITS.familyMembers;

function describe({ id, role, label, memberId, expiresAt }: InvitationRow): Invitation {
	return { id, role, label, memberId, expiresAt: expiresAt.toISOString() };
}

function ownedBy({ familyId }: Caller, id: Id): SQL | undefined {
	return and(eq(invitations.familyId, familyId), eq(invitations.id, id));
}

function requireFound([row]: InvitationRow[]): InvitationRow {
	if (!row) throw new Refusal('notFound', 'No such invitation.');
	return row;
}

export async function invitationsOf(db: Database, familyId: Id): Promise<Invitation[]> {
	const rows = await db
		.select()
		.from(invitations)
		.where(eq(invitations.familyId, familyId))
		.orderBy(invitations.expiresAt, invitations.id);
	return rows.map(describe);
}

export async function findInvitation(
	db: Database,
	token: string,
	now: Date
): Promise<InvitationRow | undefined> {
	const [row] = await db
		.select()
		.from(invitations)
		.where(and(eq(invitations.tokenHash, hashToken(token)), gt(invitations.expiresAt, now)));
	return row;
}

/** Only a link's hash is kept, so this reply and the mail are the one chance to see it. */
async function issueLink(
	context: Context,
	caller: Caller,
	{ email, language }: { email?: string; language: string },
	store: (tx: Database, link: FreshLink) => Promise<InvitationRow[]>
): Promise<IssuedLink> {
	const token = newToken();
	const expiresAt = expiryAfter(context.now(), API_LIMITS.linkLifeMs);
	const row = await writeFamily(context.db, caller, async (tx) =>
		requireFound(await store(tx, { tokenHash: hashToken(token), expiresAt }))
	);
	context.live.changed(room.role(caller.familyId, 'parent'));

	const link = invitationLink(context.publicUrl, row.role, token);
	const envelope = { parentId: caller.id, language, to: email };
	const mailed = !!email && (await post(context, envelope, invitationLetter(row.role, link)));
	return { ...describe(row), link, mailed };
}

export const invite: Handler<'invite'> = (context, { role, label, ...recipient }, caller) =>
	issueLink(context, caller, recipient, async (tx, link) => {
		const { familyId } = caller;
		requireRoom(await rosterOf(tx, familyId));
		const unused = and(eq(invitations.familyId, familyId), isNull(invitations.memberId));
		if ((await tx.$count(invitations, unused)) >= UNUSED_INVITATIONS) {
			throw new Refusal(
				'limitReached',
				`At most ${UNUSED_INVITATIONS} invitations can wait.`
			);
		}
		return tx
			.insert(invitations)
			.values({ familyId, role, label, ...link })
			.returning();
	});

export const renewInvitation: Handler<'renewInvitation'> = (context, input, caller) =>
	issueLink(context, caller, input, (tx, link) =>
		tx.update(invitations).set(link).where(ownedBy(caller, input.invitationId)).returning()
	);

/** A relative who has joined stays in, and keeps their invitation so that it can be renewed. */
export const revokeInvitation: Handler<'revokeInvitation'> = async (context, input, caller) => {
	const invitation = ownedBy(caller, input.invitationId);
	await writeFamily(context.db, caller, async (tx) => {
		const { memberId } = requireFound(
			await tx
				.update(invitations)
				.set({ expiresAt: context.now() })
				.where(invitation)
				.returning()
		);
		if (!memberId) await tx.delete(invitations).where(invitation);
	});
	context.live.changed(room.role(caller.familyId, 'parent'));
};
