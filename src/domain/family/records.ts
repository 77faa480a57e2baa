import * as z from 'zod';

import { field } from '../fields';

export const roleSchema = z.enum(['parent', 'child', 'relative']);

/** How much history a child shares. A bound that is absent lets everything through. */
export const scopeSchema = z.object({
	/** "Nothing past", "From today" or "All history". */
	history: z.enum(['none', 'fromJoin', 'all']),
	/** The earliest date that is shared. */
	from: field.day.optional(),
	/** Only what was created at or after this stamp is shared. */
	since: field.stamp.optional(),
});

/** A relative's seat is not here: it needs no notebook, and one person may hold several. */
const membershipSchema = z.object({
	familyId: field.id,
	memberId: field.id,
	role: roleSchema.exclude(['relative']),
});

const sharingSchema = z.object({
	scope: scopeSchema,
	/**
	 * `resetting`: the server has yet to take the scope and wipe its copies.
	 * `restored`: the notebook went back in time, so nothing is sent until the teen has been asked.
	 */
	phase: z.enum(['live', 'resetting', 'restored']),
	/** The last batch that the server is known to have accepted. */
	accepted: field.id,
	/** The batches sent since, any one of which may have arrived. */
	unanswered: z.array(field.id),
	/** The grown-ups whose joining the child has been told of. */
	knownAdults: z.array(field.id),
	/** The `updatedAt` of the last pocket-money rule that was heard from the parents. */
	ruleHeard: field.stamp.optional(),
	/** The server has turned records away for want of room, which only a reset makes. */
	full: z.boolean().optional(),
});

/** Something that the server has yet to hear about. What it hears is decided when it is sent. */
const queuedSchema = z.object({
	id: field.id,
	kind: z.enum(['entry', 'category', 'goal', 'contribution', 'payment', 'answer', 'profile']),
	queuedAt: field.stamp,
});

/** The id is the pledge's. Postponing is the teen's own business, and is never sent. */
const pledgeAnswerSchema = z.object({
	id: field.id,
	state: z.enum(['received', 'declined', 'postponed']),
	amountMinor: field.amount,
	on: field.day,
});

/** What being in a family keeps in the notebook. */
export const familyCollections = { shareQueue: queuedSchema, pledgeAnswers: pledgeAnswerSchema };
export const familySingles = {
	membership: membershipSchema.nullable(),
	/** Set for a child, and for nobody else. */
	sharing: sharingSchema.nullable(),
	/** The seat that this notebook lost without leaving it, until its owner has been told. */
	lostSeat: membershipSchema.nullable(),
};

export type Role = z.infer<typeof roleSchema>;
export type Scope = z.infer<typeof scopeSchema>;
export type History = Scope['history'];
export type Membership = z.infer<typeof membershipSchema>;
export type Sharing = z.infer<typeof sharingSchema>;
export type Queued = z.infer<typeof queuedSchema>;
