import * as z from 'zod';

import { memberName, sharedRecordSchema } from '@/src/domain/family/copy-schemas';
import { roleSchema, scopeSchema, type Role, type Scope } from '@/src/domain/family/records';
import { field } from '@/src/domain/fields';
import { LIMITS } from '@/src/domain/limits';

import {
	codeSchema,
	familyViewSchema,
	invitationSchema,
	parentRuleSchema,
	pledgeSchema,
} from './family-view';
import { API_LIMITS } from './limits';

export type Call = {
	method: 'get' | 'post' | 'put' | 'delete';
	/** Each `:name` is a field of the input. The rest go in the body, or without one in the query. */
	path: string;
	/** Who may call it. Absent when it needs no session. */
	roles?: readonly Role[];
	input: z.ZodType<object>;
	reply: z.ZodType<object>;
};

export const hasBody = ({ method }: Call): boolean => method === 'post' || method === 'put';

const nothing = z.object({});
const secret = z.string().min(1).max(128);
const numberInQuery = z.coerce.number().pipe(field.stamp);
const provider = z.enum(['apple', 'google']);
const joinCode = z.object({ joinCode: z.string().max(40), familyId: field.id.optional() });
const seat = z.object({ token: secret, familyId: field.id, memberId: field.id });

const identity = z.object({
	provider,
	idToken: z.string().max(8_192),
	/** Apple's authorization code, with which the server can later revoke the sign-in. */
	code: z.string().max(1_024).optional(),
	/** The secret behind the token's nonce, so that a token caught on its way back is of no use. */
	proof: secret,
	/** Apple tells the app a person's name once, and never puts it in a token. */
	displayName: memberName.optional(),
	language: field.language,
});

function checkBounds({ history, from, since }: Scope, check: z.RefinementCtx): void {
	if (
		(history !== 'all') !== (from !== undefined) ||
		(history === 'none') !== (since !== undefined)
	) {
		const message =
			'"none" takes from and since, "fromJoin" takes from, and "all" takes neither';
		check.addIssue({ code: 'custom', path: ['history'], message });
	}
}

/** A batch applies only if it follows the member's last accepted one. */
const batch = z.object({ batchId: field.id, after: field.id });

const recipient = z.object({
	email: z.email().max(254).optional(),
	language: field.language,
});
const issuedLink = invitationSchema.extend({ link: z.string(), mailed: z.boolean() });

/** The JSON API. The server's routes and the app's client are both made from this table. */
export const CALLS = {
	beginSignIn: {
		method: 'post',
		path: '/auth/attempts',
		input: z.object({ provider, returnTo: z.enum(['app', 'web']) }),
		reply: z.object({ proof: secret, nonce: z.string(), authorizeUrl: z.string() }),
	},
	signOut: {
		method: 'delete',
		path: '/auth/session',
		roles: ['parent'],
		input: nothing,
		reply: nothing,
	},
	createFamily: { method: 'post', path: '/families', input: identity, reply: seat },
	readFamily: {
		method: 'get',
		path: '/families/:familyId',
		roles: roleSchema.options,
		input: z.object({ familyId: field.id }),
		reply: familyViewSchema,
	},
	deleteFamily: {
		method: 'delete',
		path: '/families/:familyId',
		roles: ['parent'],
		input: z.object({ familyId: field.id }),
		reply: nothing,
	},
	rename: {
		method: 'put',
		path: '/members/me',
		roles: ['parent', 'relative'],
		input: z.object({ displayName: memberName }),
		reply: nothing,
	},
	removeMember: {
		method: 'delete',
		path: '/members/:memberId',
		roles: ['parent'],
		input: z.object({ memberId: field.id }),
		reply: nothing,
	},
	renewCode: {
		method: 'post',
		path: '/families/:familyId/code',
		roles: ['parent'],
		input: z.object({ familyId: field.id, language: field.language }),
		reply: codeSchema,
	},
	issueSeatCode: {
		method: 'post',
		path: '/children/:childId/code',
		roles: ['parent'],
		input: z.object({ childId: field.id, language: field.language }),
		reply: codeSchema,
	},
	previewJoin: {
		method: 'post',
		path: '/join/preview',
		input: joinCode,
		/** `seatOf` names the child whose old seat the code gives back. */
		reply: z.object({ parents: z.array(z.string()), seatOf: z.string().nullable() }),
	},
	join: {
		method: 'post',
		path: '/join',
		input: joinCode.extend({
			/** Known to this device alone. With it, a repeated request takes no second seat. */
			deviceId: field.id,
			displayName: memberName,
			currency: field.currency,
			scope: scopeSchema.superRefine(checkBounds),
		}),
		reply: seat.extend({ oldSeat: z.boolean(), scope: scopeSchema, lastBatchId: field.id }),
	},
	invite: {
		method: 'post',
		path: '/families/:familyId/invitations',
		roles: ['parent'],
		input: recipient.extend({
			familyId: field.id,
			role: invitationSchema.shape.role,
			label: memberName.optional(),
		}),
		reply: issuedLink,
	},
	renewInvitation: {
		method: 'post',
		path: '/invitations/:invitationId/link',
		roles: ['parent'],
		input: recipient.extend({ invitationId: field.id }),
		reply: issuedLink,
	},
	revokeInvitation: {
		method: 'delete',
		path: '/invitations/:invitationId',
		roles: ['parent'],
		input: z.object({ invitationId: field.id }),
		reply: nothing,
	},
	previewInvitation: {
		method: 'post',
		path: '/invitations/preview',
		input: z.object({ token: secret }),
		reply: z.object({
			role: invitationSchema.shape.role,
			parents: z.array(z.string()),
			/** The name of the relative who has already taken it. */
			seatOf: z.string().nullable(),
		}),
	},
	joinAsRelative: {
		method: 'post',
		path: '/relative-join',
		input: z.object({ token: secret, displayName: memberName }),
		reply: seat,
	},
	joinAsParent: {
		method: 'post',
		path: '/parent-join',
		input: identity.extend({ token: secret }),
		reply: seat,
	},
	sync: {
		method: 'put',
		path: '/sync',
		roles: ['child'],
		// Changes are checked one by one, so that a bad one can't block the queue behind it.
		input: batch.extend({ changes: z.array(z.unknown()).max(API_LIMITS.changesPerBatch) }),
		reply: z.object({
			rejected: z.array(
				z.object({ index: z.int(), reason: z.enum(['invalid', 'outOfScope', 'full']) })
			),
		}),
	},
	readShared: {
		method: 'get',
		path: '/children/:childId/shared',
		roles: ['parent', 'child'],
		input: z.object({
			childId: field.id,
			epoch: numberInQuery.default(0),
			cursor: numberInQuery.default(0),
		}),
		/** With another epoch than the reader's, the records start over. */
		reply: z.object({
			epoch: field.stamp,
			cursor: field.stamp,
			more: z.boolean(),
			records: z.array(sharedRecordSchema),
		}),
	},
	deleteShared: {
		method: 'delete',
		path: '/shared',
		roles: roleSchema.options,
		input: z.discriminatedUnion('intent', [
			z.object({ intent: z.literal('leave') }),
			batch
				.extend({
					intent: z.literal('reset'),
					...scopeSchema.shape,
					since: numberInQuery.optional(),
				})
				.superRefine(checkBounds),
		]),
		reply: nothing,
	},
	setPocketMoney: {
		method: 'put',
		path: '/children/:childId/pocket-money/:id',
		roles: ['parent'],
		input: parentRuleSchema
			.omit({ lastPaid: true, earlier: true })
			.extend({
				startDate: field.day.refine((day) => day >= LIMITS.earliestDay, 'Too early'),
			})
			.refine(({ origin, mode }) => origin === 'parent' || mode !== 'regular', {
				path: ['mode'],
				error: 'An extra is paid once',
			}),
		reply: nothing,
	},
	pledge: {
		method: 'post',
		path: '/pledges',
		roles: ['parent', 'relative'],
		input: pledgeSchema
			.pick({
				id: true,
				childId: true,
				goalId: true,
				amountMinor: true,
				note: true,
				updatedAt: true,
			})
			.extend({ state: z.enum(['promised', 'cancelled']) }),
		reply: nothing,
	},
} as const satisfies Record<string, Call>;

export type CallName = keyof typeof CALLS;
export type Input<Name extends CallName> = z.output<(typeof CALLS)[Name]['input']>;
export type Reply<Name extends CallName> = z.output<(typeof CALLS)[Name]['reply']>;
export type Provider = z.infer<typeof provider>;
export type Identity = z.infer<typeof identity>;
export type Seat = z.infer<typeof seat>;
export type IssuedLink = z.infer<typeof issuedLink>;

/** The socket's only event. It carries nothing: whoever hears it reads what they may. */
export type LiveEvents = { changed: () => void };
