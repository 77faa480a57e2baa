import * as z from 'zod';

import { field } from '../fields';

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
		/** Whether `1.234`, or a bare `1234`, is all whole units or ends in decimals. */
		units: z.enum(['whole', 'decimal']),
		sign: z.enum(['asWritten', 'flipped']),
		fees: z.enum(['included', 'extra']),
		/** Its code, or else the file's name for it. */
		currency: field.note,
		/** Which way the money went, by the bank's word for a kind of row. */
		direction: z.record(field.note, z.enum(['out', 'in', 'skip'])),
		/** Whether rows count, by the word that sets them apart. */
		keep: z.record(field.note, z.enum(['keep', 'skip'])),
	})
	.partial();

/** How files with one header were last read. Its id derives from that header. */
const importLayoutSchema = z.object({
	id: field.id,
	/** Absent unless a person changed the guess. */
	columns: columnsSchema.optional(),
	answers: answersSchema,
});

/** A category chosen in a preview. It outlives the import, and its id derives from the shop. */
const shopCategorySchema = z.object({
	id: field.id,
	type: z.enum(['spend', 'income']),
	note: field.note,
	categoryId: field.id,
	updatedAt: field.stamp,
});

/** What importing keeps in the notebook. */
export const importCollections = {
	importBatches: importBatchSchema,
	importLayouts: importLayoutSchema,
	shopCategories: shopCategorySchema,
};

export type ImportBatch = z.infer<typeof importBatchSchema>;
export type ImportLayout = z.infer<typeof importLayoutSchema>;
export type ShopCategory = z.infer<typeof shopCategorySchema>;
export type Columns = z.infer<typeof columnsSchema>;
export type Answers = z.infer<typeof answersSchema>;
