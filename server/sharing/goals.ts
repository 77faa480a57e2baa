import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Copy } from '@/src/domain/family/copy-schemas';
import type { Role } from '@/src/domain/family/records';
import type { Id } from '@/src/domain/ids';
import type { OpenGoal } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { sharedRecords } from '../db/schema';
import type { Child } from '../families/roster';

export type VisibleGoal = Copy<'goal'> & { id: Id; childId: Id };

/** These children's visible goals, oldest first. A relative doesn't see archived ones. */
export async function goalsKnownTo(
	db: Database,
	role: Role,
	children: { id: Id }[]
): Promise<VisibleGoal[]> {
	const childIds = children.map(({ id }) => id);
	const rows = await db
		.select()
		.from(sharedRecords)
		.where(
			and(
				inArray(sharedRecords.childId, childIds),
				eq(sharedRecords.kind, 'goal'),
				isNotNull(sharedRecords.copy)
			)
		)
		.orderBy(sharedRecords.id)
		.limit(API_LIMITS.goalsListed);
	return rows
		.map(({ id, childId, copy }) => ({ ...(copy as Copy<'goal'>), id, childId }))
		.filter(({ archived }) => role !== 'relative' || !archived)
		.sort((a, b) => a.createdAt - b.createdAt);
}

export function openGoals(goals: VisibleGoal[], children: Child[]): OpenGoal[] {
	return children.flatMap((child) =>
		goals
			.filter(({ childId, archived }) => childId === child.id && !archived)
			.map(({ id, name, icon, photoId, targetMinor, savedMinor, estimate }) => ({
				id,
				name,
				icon,
				photoId,
				targetMinor,
				savedMinor,
				estimate,
				childId: child.id,
				childName: child.displayName,
				currency: child.currency,
			}))
	);
}
