import { eq, sql } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';

import type { Database } from '../db/database';
import { families, sessions } from '../db/schema';
import { signedOut, type Caller } from '../sessions/sessions';

/**
 * Makes every other writer to the family wait for this transaction. Reserves `count` revisions
 * and returns the first, or undefined if the family is gone. Revisions therefore commit in order,
 * and a reader's cursor never skips one.
 */
export async function lockFamily(
	tx: Database,
	familyId: Id,
	count = 1
): Promise<number | undefined> {
	const [family] = await tx
		.update(families)
		.set({ revision: sql`${families.revision} + ${count}` })
		.where(eq(families.id, familyId))
		.returning({ revision: families.revision });
	return family && family.revision - count + 1;
}

/** One write under the family's lock, refused if the caller lost their seat while waiting for it. */
export function writeFamily<Result>(
	db: Database,
	caller: Caller,
	write: (tx: Database) => Promise<Result>
): Promise<Result> {
	return db.transaction(async (tx) => {
		await lockFamily(tx, caller.familyId);
		if (!(await tx.$count(sessions, eq(sessions.tokenHash, caller.tokenHash))))
			throw signedOut();
		return write(tx);
	});
}
