import * as z from 'zod';

import { LIMITS } from './limits';

/** The kinds of value that stored records and API messages have in common. */
export const field = {
	id: z.uuid(),
	day: z.iso.date(),
	/** Orders changes. Close to the time in milliseconds, but it never runs backwards. */
	stamp: z.int().nonnegative(),
	amount: z.int().positive().max(LIMITS.amountMinor),
	note: z.string().min(1).max(LIMITS.noteLength),
	displayName: z.string().max(LIMITS.displayNameLength),
	currency: z.string().regex(/^[A-Z]{3}$/),
	language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z]{2,4})?$/),
	/** A Lucide name such as `piggy-bank`. */
	icon: z.string().regex(/^[a-z0-9-]{1,40}$/),
	colour: z.string().regex(/^#[0-9A-F]{6}$/),
};
