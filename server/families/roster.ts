import { randomUUID } from 'node:crypto';

import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import type { Member } from '@/src/protocol/family-view';

import type { Database } from '../db/database';
import { children, members } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { Caller } from '../sessions/sessions';

export type Child = typeof children.$inferSelect & { displayName: string };

/** In order of joining. */
export async function rosterOf(db: Database, familyId: Id): Promise<Member[]> {
	const rows = await db
		.select()
		.from(members)
		.where(eq(members.familyId, familyId))
		.orderBy(members.ordinal);
	const owner = rows.find(({ role }) => role === 'parent');
	return rows.map(({ id, role, displayName, joinedAt }) => ({
		id,
		role,
		displayName,
		owner: id === owner?.id,
		joinedAt: joinedAt.toISOString(),
	}));
}

export function requireRoom(roster: Member[]): void {
	if (roster.length >= LIMITS.familyMembers) {
		throw new Refusal('familyFull', `A family has at most ${LIMITS.familyMembers} members.`);
	}
}

/** Call it under the family's lock. */
export async function addMember(
	tx: Database,
	member: Omit<typeof members.$inferInsert, 'id'>
): Promise<Id> {
	requireRoom(await rosterOf(tx, member.familyId));
	const id = randomUUID();
	await tx.insert(members).values({ ...member, id });
	return id;
}

/** The family's children, or for a child only themselves. */
export function childrenKnownTo(db: Database, caller: Caller): Promise<Child[]> {
	return db
		.select({ ...getTableColumns(children), displayName: members.displayName })
		.from(children)
		.innerJoin(members, eq(members.id, children.id))
		.where(
			and(
				eq(members.familyId, caller.familyId),
				caller.role === 'child' ? eq(members.id, caller.id) : undefined
			)
		)
		.orderBy(members.ordinal);
}

export async function requireChild(db: Database, caller: Caller, childId: Id): Promise<Child> {
	const child = (await childrenKnownTo(db, caller)).find(({ id }) => id === childId);
	if (!child) throw new Refusal('notFound', 'No such child.');
	return child;
}
