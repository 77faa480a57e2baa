import { and, eq, inArray, sql } from 'drizzle-orm';

import type { SharedRecord } from '@/src/domain/family/copy-schemas';
import type { Id } from '@/src/domain/ids';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { children, sharedRecords } from '../db/schema';

/**
 * Keeps each record unless a later one is held. An unchanged copy keeps its revision, and removing
 * what was never held leaves no trace, so readers learn nothing from either.
 */
export async function storeRecords(
	tx: Database,
	childId: Id,
	records: SharedRecord[],
	firstRevision: number
): Promise<void> {
	if (records.length === 0) return;
	const column = (read: (record: SharedRecord) => unknown): unknown =>
		sql.param(records.map(read));
	await tx.execute(sql`
		insert into shared_records as held (child_id, kind, id, revision, updated_at, copy)
		select ${childId}, kind, id, ${firstRevision} + position - 1, updated_at, copy
		from unnest(
			${column(({ kind }) => kind)}::text[],
			${column(({ id }) => id)}::uuid[],
			${column(({ updatedAt }) => updatedAt)}::bigint[],
			${column(({ copy }) => copy && JSON.stringify(copy))}::json[]
		) with ordinality as sent (kind, id, updated_at, copy, position)
		where copy is not null or (
			select true from shared_records
			where child_id = ${childId} and kind = sent.kind and id = sent.id
		)
		on conflict (child_id, kind, id) do update set
			updated_at = excluded.updated_at,
			copy = excluded.copy,
			revision = case
				when held.copy::text is distinct from excluded.copy::text then excluded.revision
				else held.revision
			end
		where excluded.updated_at >= held.updated_at
	`);
}

/** The new records that don't fit under the child's limit. Edits and removals always fit. */
export async function recordsOverLimit(
	tx: Database,
	childId: Id,
	records: SharedRecord[]
): Promise<SharedRecord[]> {
	const ofChild = eq(sharedRecords.childId, childId);
	const count = await tx.$count(sharedRecords, ofChild);
	await tx
		.update(children)
		.set({ recordsAtMost: count + records.length })
		.where(eq(children.id, childId));

	const ids = records.map(({ id }) => id);
	const rows = await tx
		.select({ kind: sharedRecords.kind, id: sharedRecords.id })
		.from(sharedRecords)
		.where(and(ofChild, inArray(sharedRecords.id, ids)));
	const held = new Set(rows.map(({ kind, id }) => kind + id));
	return records
		.filter(({ kind, id, copy }) => copy && !held.has(kind + id))
		.slice(Math.max(0, API_LIMITS.recordsPerChild - count));
}
