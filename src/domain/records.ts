// The first screen imports only types from here, which keeps zod out of its bundle.
import * as z from 'zod';

import { field } from './fields';
import { LIMITS } from './limits';

const stamped = { id: field.id, createdAt: field.stamp, updatedAt: field.stamp };
const entryType = z.enum(['spend', 'income']);

export const profileSchema = z.object({
	id: field.id,
	displayName: field.displayName,
	currency: field.currency,
	language: field.language,
	createdAt: field.stamp,
});

export const categorySchema = z.object({
	...stamped,
	/** Which default category this began as. */
	preset: z
		.enum([
			'food',
			'transport',
			'games',
			'clothes',
			'goingOut',
			'snacks',
			'subscriptions',
			'care',
			'school',
			'gifts',
			'pocketMoney',
			'work',
			'selling',
			'other',
		])
		.optional(),
	/** Absent on a default category until it is renamed, so that it follows the language. */
	name: z.string().min(1).max(LIMITS.categoryNameLength).optional(),
	icon: field.icon,
	/** The light half of a light and dark pair. */
	colour: field.colour,
	kind: z.enum(['spend', 'income', 'both']),
	archived: z.boolean(),
	/** A monthly spending limit. It never leaves the phone. */
	limitMinor: field.amount.optional(),
});

/** A transaction. */
export const entrySchema = z.object({
	...stamped,
	type: entryType,
	/** Within `field.amount`, but for an adjustment, which is whatever keeps its count true. */
	amountMinor: z.int().nonnegative(),
	categoryId: field.id,
	date: field.day,
	note: field.note.optional(),
	goalId: field.id.optional(),
	source: z.enum(['manual', 'import', 'pocketMoney', 'contribution', 'repeat', 'adjustment']),
	importHash: z.string().max(64).optional(),
	importBatchId: field.id.optional(),
	/** On an adjustment: the money that was counted. */
	countedMinor: z.int().nonnegative().max(LIMITS.amountMinor).optional(),
	/** False keeps the entry from the family, whatever history is shared. */
	shared: z.boolean(),
});

export const goalSchema = z.object({
	...stamped,
	name: z.string().min(1).max(LIMITS.goalNameLength),
	targetMinor: field.amount,
	deadline: field.day.optional(),
	icon: field.icon,
	/** Names a stored picture. A new picture gets a new id. */
	photoId: field.id.optional(),
	visibleToFamily: z.boolean(),
	archived: z.object({ on: field.day, achieved: z.boolean() }).optional(),
});

export const contributionSchema = z.object({
	...stamped,
	goalId: field.id,
	kind: z.enum(['deposit', 'withdraw']),
	amountMinor: field.amount,
	date: field.day,
	note: field.note.optional(),
	/** The entry that it came with, and whose edits, deletion and privacy it follows. */
	entryId: field.id.optional(),
	/** Who promised it, when it began as a pledge. */
	from: z.object({ profileId: field.id, displayName: field.displayName }).optional(),
});

/** What a teen or a parent chooses on Pocket Money Setup. A one-off pays on `startDate`. */
export const pocketMoneyPlanSchema = z.object({
	mode: z.enum(['disabled', 'regular', 'oneOff']),
	amountMinor: field.amount,
	period: z.enum(['weekly', 'monthly']),
	startDate: field.day,
});

export const pocketMoneyRuleSchema = pocketMoneyPlanSchema.extend({
	...stamped,
	/** An extra is a parent's one-off that runs beside the child's rule instead of replacing it. */
	origin: z.enum(['own', 'parent', 'extra']),
	note: field.note.optional(),
	lastPaid: field.day.optional(),
});

export const repeatSchema = z.object({
	...stamped,
	type: entryType,
	amountMinor: field.amount,
	categoryId: field.id,
	note: field.note.optional(),
	goalId: field.id.optional(),
	shared: z.boolean(),
	period: z.enum(['weekly', 'monthly', 'yearly']),
	startDate: field.day,
	lastPaid: field.day.optional(),
	paused: z.boolean(),
});

const saveFirstSchema = z.union([
	z.object({ goalId: field.id, percent: z.int().min(1).max(100) }),
	z.object({ goalId: field.id, amountMinor: field.amount }),
]);

export const preferencesSchema = z.object({
	appearance: z.enum(['system', 'light', 'dark']),
	remindersOn: z.boolean(),
	eveningNudge: z.boolean(),
	saveFirst: saveFirstSchema.optional(),
});

export const backupInfoSchema = z.object({
	lastAutoAt: z.iso.datetime().optional(),
	lastFileAt: z.iso.datetime().optional(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Category = z.infer<typeof categorySchema>;
export type CategoryPreset = NonNullable<Category['preset']>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryType = Entry['type'];
export type Goal = z.infer<typeof goalSchema>;
export type Contribution = z.infer<typeof contributionSchema>;
export type PocketMoneyPlan = z.infer<typeof pocketMoneyPlanSchema>;
export type PocketMoneyRule = z.infer<typeof pocketMoneyRuleSchema>;
export type Repeat = z.infer<typeof repeatSchema>;
export type SaveFirst = z.infer<typeof saveFirstSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
