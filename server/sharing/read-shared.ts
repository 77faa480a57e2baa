import { and, eq, gt } from 'drizzle-orm';

import type { SharedRecord } from '@/src/domain/family/copy-schemas';
import { API_LIMITS } from '@/src/protocol/limits';

import { sharedRecords } from '../db/schema';
import { requireChild } from '../families/roster';
import type { Handler } from '../http/calls';

export const readShared: Handler<'readShared'> = async ({ db }, input, caller) => {
	const { epoch } = await requireChild(db, caller, input.childId);
	const cursor = input.epoch === epoch ? input.cursor : 0;
	const { childId, revision, kind, id, updatedAt, copy } = sharedRecords;
	const rows = await db
		.select({ revision, kind, id, updatedAt, copy })
		.from(sharedRecords)
		.where(and(eq(childId, input.childId), gt(revision, cursor)))
		.orderBy(revision)
		.limit(API_LIMITS.recordsPerPage);
	return {
		epoch,
		cursor: rows.at(-1)?.revision ?? cursor,
		more: rows.length === API_LIMITS.recordsPerPage,
		records: rows.map(({ revision: _revision, ...record }) => record as SharedRecord),
	};
};
