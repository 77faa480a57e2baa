import * as z from 'zod';

import { field } from '../fields';
import { categorySchema, contributionSchema, entrySchema, goalSchema } from '../records';

/** A name that others will read, in lists and in e-mail subjects. */
export const memberName = z
	.string()
	.trim()
	.pipe(field.displayName.min(1).regex(/^\P{Cc}*$/u));

// These are allow-lists: a field added to a record stays on the phone until it is named here.
const entryCopy = entrySchema
	.pick({ createdAt: true, type: true, categoryId: true, date: true, note: true, goalId: true })
	.extend({
		amountMinor: field.amount,
		source: entrySchema.shape.source.exclude(['adjustment']),
	});

const categoryCopy = categorySchema.pick({
	preset: true,
	name: true,
	icon: true,
	colour: true,
	kind: true,
});

export const goalCopy = goalSchema
	.pick({
		createdAt: true,
		name: true,
		targetMinor: true,
		deadline: true,
		icon: true,
		photoId: true,
		archived: true,
	})
	.extend({ savedMinor: z.int().nonnegative(), estimate: field.day.optional() });

const contributionCopy = contributionSchema.pick({
	createdAt: true,
	goalId: true,
	kind: true,
	amountMinor: true,
	date: true,
	note: true,
	entryId: true,
	from: true,
});

type ChangeShape<Kind extends string, Copy extends z.ZodType> = z.ZodObject<{
	kind: z.ZodLiteral<Kind>;
	id: typeof field.id;
	updatedAt: typeof field.stamp;
	copy: Copy;
}>;

function change<Kind extends string, Copy extends z.ZodType>(
	kind: Kind,
	copy: Copy
): ChangeShape<Kind, Copy> {
	return z.object({ kind: z.literal(kind), id: field.id, updatedAt: field.stamp, copy });
}

/** What parents read. A null copy is a removal. */
export const sharedRecordSchema = z.discriminatedUnion('kind', [
	change('entry', entryCopy.nullable()),
	change('category', categoryCopy.nullable()),
	change('goal', goalCopy.nullable()),
	change('contribution', contributionCopy.nullable()),
]);

/** What a child's phone sends: records, and its word on a rule, a pledge and its own profile. */
export const sharedChangeSchema = z.discriminatedUnion('kind', [
	...sharedRecordSchema.options,
	change('payment', z.object({ lastPaid: field.day })),
	change(
		'answer',
		z.object({ state: z.enum(['received', 'declined']), amountMinor: field.amount })
	),
	// A name that was cleared leaves the family the old one, and doesn't hold up the currency.
	change(
		'profile',
		z.object({ displayName: memberName.optional().catch(undefined), currency: field.currency })
	),
]);

export type SharedRecord = z.infer<typeof sharedRecordSchema>;
export type SharedChange = z.infer<typeof sharedChangeSchema>;
export type Copy<Kind extends SharedChange['kind']> = NonNullable<
	Extract<SharedChange, { kind: Kind }>['copy']
>;
