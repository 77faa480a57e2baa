import * as z from 'zod';

import { goalCopy } from '@/src/domain/family/copy-schemas';
import { roleSchema, scopeSchema } from '@/src/domain/family/records';
import { field } from '@/src/domain/fields';
import { pocketMoneyPlanSchema } from '@/src/domain/records';

const instant = z.iso.datetime();

export const codeSchema = z.object({ code: z.string(), link: z.string(), expiresAt: instant });

export const invitationSchema = z.object({
	id: field.id,
	role: roleSchema.exclude(['child']),
	/** Who the parent said it was for. */
	label: z.string().nullable(),
	/** The relative who took it. */
	memberId: field.id.nullable(),
	expiresAt: instant,
});

const memberSchema = z.object({
	id: field.id,
	role: roleSchema,
	displayName: z.string(),
	/** The parent who has been in the family longest, whom nobody else can remove. */
	owner: z.boolean(),
	joinedAt: instant,
});

const childSchema = z.object({
	id: field.id,
	currency: field.currency,
	scope: scopeSchema,
	lastHeardAt: instant,
});

export const parentRuleSchema = pocketMoneyPlanSchema.extend({
	id: field.id,
	childId: field.id,
	origin: z.enum(['parent', 'extra']),
	note: field.note.optional(),
	lastPaid: field.day.optional(),
	updatedAt: field.stamp,
	/** The rules before this one, oldest first, for a phone that was off while they changed. */
	earlier: z
		.array(
			pocketMoneyPlanSchema.extend({
				id: field.id,
				lastPaid: field.day.optional(),
				updatedAt: field.stamp,
			})
		)
		.optional(),
});

export const pledgeSchema = z.object({
	id: field.id,
	childId: field.id,
	goalId: field.id,
	/** Absent once the goal is hidden or deleted. */
	goalName: z.string().optional(),
	from: z.object({ profileId: field.id, displayName: z.string() }),
	amountMinor: field.amount,
	currency: field.currency,
	note: field.note.optional(),
	state: z.enum(['promised', 'cancelled', 'received', 'declined']),
	createdAt: instant,
	updatedAt: field.stamp,
});

/** All that a relative learns of a goal. */
const openGoalSchema = goalCopy
	.pick({
		name: true,
		icon: true,
		photoId: true,
		targetMinor: true,
		savedMinor: true,
		estimate: true,
	})
	.extend({ id: field.id, childId: field.id, childName: z.string(), currency: field.currency });

/** A family as one member may see it. What their role may not see is empty. */
export const familyViewSchema = z.object({
	me: memberSchema,
	/** For parents and children, in order of joining. */
	members: z.array(memberSchema),
	/** Every child for a parent, and only themselves for a child. So too `rules`. */
	children: z.array(childSchema),
	rules: z.array(parentRuleSchema),
	/** The ones that a grown-up made or a child was made: open ones first, then newest first. */
	pledges: z.array(pledgeSchema),
	/** For grown-ups: the visible goals that aren't archived. */
	goals: z.array(openGoalSchema),
	pictures: z.array(z.object({ childId: field.id, photoId: field.id })),
	/** For parents, like `invitations`. Null once it has expired. */
	joinCode: codeSchema.nullable(),
	invitations: z.array(invitationSchema),
	/** For a child. */
	lastBatchId: field.id.nullable(),
});

export type FamilyView = z.infer<typeof familyViewSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Code = z.infer<typeof codeSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type ParentRule = z.infer<typeof parentRuleSchema>;
export type Pledge = z.infer<typeof pledgeSchema>;
export type OpenGoal = z.infer<typeof openGoalSchema>;
