import { and, isNull, lt } from 'drizzle-orm';

import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from './database';
import { invitations, joinCodes, rateLimits, sessions, signInAttempts } from './schema';

/** Deletes what has expired. Every reader checks expiry itself, so this only frees the space. */
export async function sweepExpired(db: Database, now: Date): Promise<void> {
	for (const table of [sessions, signInAttempts, joinCodes]) {
		await db.delete(table).where(lt(table.expiresAt, now));
	}
	await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
	// A parent can still see and renew a link for a while after it has lapsed.
	const forgotten = new Date(now.getTime() - API_LIMITS.linkLifeMs);
	await db
		.delete(invitations)
		.where(and(isNull(invitations.memberId), lt(invitations.expiresAt, forgotten)));
}
