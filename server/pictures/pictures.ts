import { and, eq, notInArray, or, type SQL } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import type { FamilyView } from '@/src/protocol/family-view';

import type { Database } from '../db/database';
import { pictures } from '../db/schema';
import { goalsKnownTo, type VisibleGoal } from '../sharing/goals';

export type PictureKey = FamilyView['pictures'][number];

export function isPicture({ childId, photoId }: PictureKey): SQL | undefined {
	return and(eq(pictures.childId, childId), eq(pictures.photoId, photoId));
}

/** The pictures of these goals that have been uploaded. */
export async function picturesOf(db: Database, goals: VisibleGoal[]): Promise<PictureKey[]> {
	const wanted = goals.flatMap(({ childId, photoId }) =>
		photoId ? isPicture({ childId, photoId }) : []
	);
	if (wanted.length === 0) return [];
	return db
		.select({ childId: pictures.childId, photoId: pictures.photoId })
		.from(pictures)
		.where(or(...wanted))
		.orderBy(pictures.photoId);
}

/** A picture lasts as long as a visible goal shows it. */
export async function dropUnusedPictures(tx: Database, childId: Id): Promise<void> {
	const goals = await goalsKnownTo(tx, 'child', [{ id: childId }]);
	const shown = goals.flatMap(({ photoId }) => photoId ?? []);
	await tx
		.delete(pictures)
		.where(and(eq(pictures.childId, childId), notInArray(pictures.photoId, shown)));
}
