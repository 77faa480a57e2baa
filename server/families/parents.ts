import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import type { Seat } from '@/src/protocol/calls';

import type { Database } from '../db/database';
import { families, members, parents } from '../db/schema';
import type { Handler } from '../http/calls';
import { issueCode } from '../joining/codes';
import { codeLetter, post } from '../mail/letters';
import { openSession } from '../sessions/sessions';
import { keepGrant } from '../sign-in/apple-grants';
import { verifyIdentity, type Account } from '../sign-in/identity';
import { addMember } from './roster';

type ParentSeat = { familyId: Id; memberId: Id };

/** The seat that an account already has. Its other sign-ins wait for this transaction. */
export async function claimAccount(
	tx: Database,
	{ provider, subject, email }: Account
): Promise<ParentSeat | undefined> {
	await tx.execute(
		sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`
	);
	const [seat] = await tx
		.update(parents)
		.set({ email: email ?? parents.email })
		.from(members)
		.where(
			and(
				eq(members.id, parents.id),
				eq(parents.provider, provider),
				eq(parents.subject, subject)
			)
		)
		.returning({ familyId: members.familyId, memberId: members.id });
	return seat;
}

export async function addParent(
	tx: Database,
	familyId: Id,
	{ displayName, provider, subject, email }: Account,
	joinedAt: Date
): Promise<ParentSeat> {
	const memberId = await addMember(tx, { familyId, role: 'parent', displayName, joinedAt });
	await tx.insert(parents).values({ id: memberId, provider, subject, email });
	return { familyId, memberId };
}

export async function signInAt(
	tx: Database,
	seat: ParentSeat,
	account: Account,
	now: Date
): Promise<Seat> {
	await keepGrant(tx, seat.memberId, account, now);
	return openSession(tx, seat, now);
}

/** Signs a parent in to their family, which is created if they have none. */
export const createFamily: Handler<'createFamily'> = async (context, identity) => {
	const account = await verifyIdentity(context, identity);
	const now = context.now();

	const { seat, code } = await context.db.transaction(async (tx) => {
		const known = await claimAccount(tx, account);
		if (known) return { seat: await signInAt(tx, known, account, now) };

		const familyId = randomUUID();
		await tx.insert(families).values({ id: familyId, createdAt: now });
		return {
			seat: await signInAt(tx, await addParent(tx, familyId, account, now), account, now),
			code: await issueCode(context, tx, { familyId, childId: null }),
		};
	});

	context.settleGrants();
	const { language } = identity;
	if (code) void post(context, { parentId: seat.memberId, language }, codeLetter(code));
	return seat;
};
