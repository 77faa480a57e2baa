import * as z from 'zod';

import { field } from '../fields';
import { LIMITS } from '../limits';

const importBatchSchema = z.object({
	id: field.id,
	format: z.enum(['csv', 'ofx', 'qif']),
	fileName: z.string().max(255),
	rowCount: z.int().nonnegative(),
	importedCount: z.int().nonnegative(),
	date: field.day,
	createdAt: field.stamp,
});

/** Which column of a CSV file, counted from 0, holds what. */
const columnsSchema = z.partialRecord(
	z.enum([
		'date',
		'description',
		'details',
		'amount',
		'debit',
		'credit',
		'direction',
		'category',
		'currency',
		'balance',
		'fee',
		'status',
	]),
	z.int().nonnegative()
);

/** What a person may be asked about a file that doesn't settle it. */
const answersSchema = z
	.object({
		dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
		/** Which year dates without one are in. */
		year: z.enum(['latest', 'earlier']),
		/** What the mark in `1.234` is. */
		mark: z.enum(['thousands', 'decimal']),
		sign: z.enum(['asWritten', 'flipped']),
		fees: z.enum(['included', 'extra']),
		currency: z.string().max(LIMITS.categoryNameLength),
	})
	.partial();

/** What importing keeps in the notebook. */
export const importCollections = { importBatches: importBatchSchema };

export type ImportBatch = z.infer<typeof importBatchSchema>;
export type Columns = z.infer<typeof columnsSchema>;
export type Answers = z.infer<typeof answersSchema>;
