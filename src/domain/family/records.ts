import * as z from 'zod';

import { field } from '../fields';

const membershipSchema = z.object({
	familyId: field.id,
	memberId: field.id,
	role: z.enum(['parent', 'child', 'relative']),
});

/** What being in a family keeps in the notebook. */
export const familyCollections = {};
export const familySingles = { membership: membershipSchema.nullable() };
