import { eq, sql } from 'drizzle-orm';

import { DAY_MS } from '@/src/domain/calendar';
import type { Role } from '@/src/domain/family/records';
import type { Id } from '@/src/domain/ids';
import type { Seat } from '@/src/protocol/calls';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { members, sessions } from '../db/schema';
import { Refusal } from '../http/refusal';
import { expiryAfter, hashToken, newToken } from './tokens';

/** A member, on one of their devices. */
export type Caller = { id: Id; familyId: Id; role: Role; tokenHash: string };

export type Authenticate = (token: unknown) => Promise<Caller>;

export function signedOut(): Refusal {
	return new Refusal('signedOut', 'The session is missing, has expired or was ended.');
}

export async function openSession(
	db: Database,
	seat: Omit<Seat, 'token'>,
	now: Date
): Promise<Seat> {
	const token = newToken();
	await db.insert(sessions).values({
		tokenHash: hashToken(token),
		memberId: seat.memberId,
		expiresAt: expiryAfter(now, API_LIMITS.sessionLifeMs),
	});
	return { token, familyId: seat.familyId, memberId: seat.memberId };
}

export function createAuthenticator(db: Database, now: () => Date): Authenticate {
	const findSession = db
		.select({
			id: members.id,
			familyId: members.familyId,
			role: members.role,
			tokenHash: sessions.tokenHash,
			expiresAt: sessions.expiresAt,
		})
		.from(sessions)
		.innerJoin(members, eq(members.id, sessions.memberId))
		.where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
		.prepare('find_session');

	return async (token) => {
		if (typeof token !== 'string') throw signedOut();
		const tokenHash = hashToken(token);
		const [session] = await findSession.execute({ tokenHash });
		if (!session || session.expiresAt <= now()) throw signedOut();

		const expiresAt = expiryAfter(now(), API_LIMITS.sessionLifeMs);
		if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
			await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
		}
		return session;
	};
}
