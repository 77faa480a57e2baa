import { sql } from 'drizzle-orm';
import {
	bigint,
	bigserial,
	customType,
	date,
	index,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	timestamp,
	unique,
	uuid,
	varchar,
} from 'drizzle-orm/pg-core';

import type { SharedRecord } from '@/src/domain/family/copy-schemas';
import type { Role, Scope } from '@/src/domain/family/records';
import type { Provider } from '@/src/protocol/calls';
import type { Invitation, ParentRule, Pledge } from '@/src/protocol/family-view';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const NUMBER = { mode: 'number' } as const;
const INSTANT = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const families = pgTable('families', {
	id: uuid().primaryKey().defaultRandom(),
	/** Every write to a family starts by raising this, which puts the writers in a line. */
	revision: bigint(NUMBER).notNull().default(0),
	createdAt: timestamp(INSTANT).notNull(),
});

export const members = pgTable(
	'members',
	{
		id: uuid().primaryKey().defaultRandom(),
		familyId: uuid()
			.notNull()
			.references(() => families.id, CASCADE),
		role: text().$type<Role>().notNull(),
		displayName: text().notNull(),
		joinedAt: timestamp(INSTANT).notNull(),
		/** The order of joining, whatever the clocks said. */
		ordinal: bigint(NUMBER).generatedAlwaysAsIdentity(),
	},
	(table) => [index().on(table.familyId)]
);

export const parents = pgTable(
	'parents',
	{
		id: uuid()
			.primaryKey()
			.references(() => members.id, CASCADE),
		provider: text().$type<Provider>().notNull(),
		subject: text().notNull(),
		/** Only an address that the provider has verified. */
		email: text(),
	},
	(table) => [unique().on(table.provider, table.subject)]
);

/** What it takes to revoke an account's Sign in with Apple, for one of the app's client ids. */
export const appleGrants = pgTable(
	'apple_grants',
	{
		id: uuid().primaryKey().defaultRandom(),
		accountHash: text().notNull(),
		clientId: text().notNull(),
		/** Null from the parent's deletion until Apple has revoked the token. */
		parentId: uuid().references(() => parents.id, { onDelete: 'set null' }),
		/** Null once it has been exchanged. Encrypted, as the token is. */
		code: text(),
		refreshToken: text(),
		dueAt: timestamp(INSTANT).notNull(),
	},
	(table) => [
		unique('apple_grants_account_client_unique').on(table.accountHash, table.clientId),
		index().on(table.parentId),
		index()
			.on(table.dueAt)
			.where(sql`code is not null or parent_id is null`),
	]
);

export const children = pgTable('children', {
	id: uuid()
		.primaryKey()
		.references(() => members.id, CASCADE),
	deviceHash: text().notNull(),
	currency: text().notNull(),
	scope: json().$type<Scope>().notNull(),
	/** Changes whenever the shared copies are wiped, which tells readers to drop theirs. */
	epoch: integer().notNull().default(1),
	lastBatchId: uuid().notNull(),
	/** At least as many as the child's shared records, so that they rarely need counting. */
	recordsAtMost: integer().notNull().default(0),
	lastHeardAt: timestamp(INSTANT).notNull(),
});

export const sessions = pgTable(
	'sessions',
	{
		tokenHash: text().primaryKey(),
		memberId: uuid()
			.notNull()
			.references(() => members.id, CASCADE),
		expiresAt: timestamp(INSTANT).notNull(),
	},
	(table) => [index().on(table.memberId), index().on(table.expiresAt)]
);

export const signInAttempts = pgTable('sign_in_attempts', {
	nonce: text().primaryKey(),
	expiresAt: timestamp(INSTANT).notNull(),
});

export const joinCodes = pgTable(
	'join_codes',
	{
		code: text().primaryKey(),
		familyId: uuid()
			.notNull()
			.references(() => families.id, CASCADE),
		/** Set on a code that gives a child's new phone the old seat. */
		childId: uuid().references(() => children.id, CASCADE),
		expiresAt: timestamp(INSTANT).notNull(),
	},
	(table) => [index().on(table.familyId), index().on(table.childId)]
);

export const invitations = pgTable(
	'invitations',
	{
		id: uuid().primaryKey().defaultRandom(),
		familyId: uuid()
			.notNull()
			.references(() => families.id, CASCADE),
		role: text().$type<Invitation['role']>().notNull(),
		label: text(),
		tokenHash: text().notNull().unique('invitations_token_hash_unique'),
		memberId: uuid().references(() => members.id, CASCADE),
		expiresAt: timestamp(INSTANT).notNull(),
	},
	(table) => [index().on(table.familyId), index().on(table.memberId)]
);

export const sharedRecords = pgTable(
	'shared_records',
	{
		childId: uuid()
			.notNull()
			.references(() => children.id, CASCADE),
		kind: text().$type<SharedRecord['kind']>().notNull(),
		id: uuid().notNull(),
		revision: bigint(NUMBER).notNull(),
		updatedAt: bigint(NUMBER).notNull(),
		/** Null once removed. */
		copy: json().$type<SharedRecord['copy']>(),
	},
	(table) => [
		primaryKey({ columns: [table.childId, table.kind, table.id] }),
		index().on(table.childId, table.revision),
	]
);

export const pictures = pgTable(
	'pictures',
	{
		childId: uuid()
			.notNull()
			.references(() => children.id, CASCADE),
		photoId: uuid().notNull(),
		jpeg: bytea().notNull(),
	},
	(table) => [primaryKey({ columns: [table.childId, table.photoId] })]
);

export const pocketMoneyRules = pgTable(
	'pocket_money_rules',
	{
		childId: uuid()
			.notNull()
			.references(() => children.id, CASCADE),
		id: uuid().notNull(),
		origin: text().$type<ParentRule['origin']>().notNull(),
		mode: text().$type<ParentRule['mode']>().notNull(),
		amountMinor: bigint(NUMBER).notNull(),
		period: text().$type<ParentRule['period']>().notNull(),
		startDate: date().notNull(),
		note: text(),
		lastPaid: date(),
		earlier: json().$type<ParentRule['earlier']>(),
		updatedAt: bigint(NUMBER).notNull(),
	},
	(table) => [primaryKey({ columns: [table.childId, table.id] })]
);

export const pledges = pgTable(
	'pledges',
	{
		id: uuid().primaryKey(),
		childId: uuid()
			.notNull()
			.references(() => children.id, CASCADE),
		goalId: uuid().notNull(),
		senderId: uuid()
			.notNull()
			.references(() => members.id, CASCADE),
		amountMinor: bigint(NUMBER).notNull(),
		note: text(),
		state: text().$type<Pledge['state']>().notNull(),
		createdAt: timestamp(INSTANT).notNull(),
		updatedAt: bigint(NUMBER).notNull(),
	},
	(table) => [index().on(table.childId), index().on(table.senderId)]
);

/** rate-limiter-flexible's table, with the columns in the order in which it inserts them. */
export const rateLimits = pgTable('rate_limits', {
	key: varchar({ length: 255 }).primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint(NUMBER),
});

/** The table that socket.io's PostgreSQL adapter expects. */
export const socketAttachments = pgTable('socket_io_attachments', {
	id: bigserial(NUMBER).unique(),
	createdAt: timestamp(INSTANT).defaultNow(),
	payload: bytea(),
});
