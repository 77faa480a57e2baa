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

/** What importing keeps in the notebook. */
export const importCollections = { importBatches: importBatchSchema };
