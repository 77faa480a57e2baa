import * as z from 'zod';

import { familyCollections, familySingles } from '../family/records';
import { field } from '../fields';
import { importCollections } from '../imports/records';
import {
	backupInfoSchema,
	categorySchema,
	contributionSchema,
	entrySchema,
	goalSchema,
	pocketMoneyRuleSchema,
	preferencesSchema,
	profileSchema,
	repeatSchema,
} from '../records';

const collections = {
	entries: entrySchema,
	categories: categorySchema,
	goals: goalSchema,
	contributions: contributionSchema,
	pocketMoneyRules: pocketMoneyRuleSchema,
	repeats: repeatSchema,
	...importCollections,
	...familyCollections,
};

const singles = {
	profile: profileSchema,
	preferences: preferencesSchema,
	backupInfo: backupInfoSchema,
	/** Missed payments that were too old to post, until the teen has been told. */
	skippedPayments: z.int().nonnegative(),
	...familySingles,
};

export type CollectionName = keyof typeof collections;
/** The record type of each collection. */
export type Rows = { [Name in CollectionName]: z.infer<(typeof collections)[Name]> };
/** The parts of a notebook that exist once. */
export type Singles = { [Name in keyof typeof singles]: z.infer<(typeof singles)[Name]> };

const lists = Object.fromEntries(
	Object.entries(collections).map(([name, row]) => [name, z.array(row)])
) as { [Name in CollectionName]: z.ZodArray<(typeof collections)[Name]> };

export const notebookDataSchema = z.object({ stamp: field.stamp, ...singles, ...lists });

/** A whole notebook as plain JSON, for snapshots and backups. */
export type NotebookData = z.infer<typeof notebookDataSchema>;
