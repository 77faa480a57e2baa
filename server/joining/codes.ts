import { randomInt } from 'node:crypto';

import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import type { Code } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';
import {
	CODE_ALPHABET,
	CODE_LENGTH,
	joinLink,
	normaliseCode,
	type JoinCode,
} from '@/src/protocol/links';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { joinCodes } from '../db/schema';
import { writeFamily } from '../families/family-lock';
import { requireChild } from '../families/roster';
import type { Handler } from '../http/calls';
import { room } from '../live/rooms';
import { codeLetter, post } from '../mail/letters';
import { expiryAfter } from '../sessions/tokens';

type CodeRow = typeof joinCodes.$inferSelect;
/** What a code opens: a new seat in the family, or one child's old seat. */
type Door = Pick<CodeRow, 'familyId' | 'childId'>;

function opens({ familyId, childId }: Door): SQL | undefined {
	return and(
		eq(joinCodes.familyId, familyId),
		childId ? eq(joinCodes.childId, childId) : isNull(joinCodes.childId)
	);
}

function describe(publicUrl: string, { code, familyId, expiresAt }: CodeRow): Code {
	return { code, link: joinLink(publicUrl, familyId, code), expiresAt: expiresAt.toISOString() };
}

function randomCode(): string {
	const character = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
	return Array.from({ length: CODE_LENGTH }, character).join('');
}

/** Replaces the door's code with one that no other family has. */
export async function issueCode(context: Context, tx: Database, door: Door): Promise<Code> {
	await tx.delete(joinCodes).where(opens(door));
	const expiresAt = expiryAfter(context.now(), API_LIMITS.codeLifeMs);
	const [row] = await tx
		.insert(joinCodes)
		.values({ ...door, code: randomCode(), expiresAt })
		.onConflictDoNothing()
		.returning();
	return row ? describe(context.publicUrl, row) : issueCode(context, tx, door);
}

export async function currentCode(
	{ db, now, publicUrl }: Context,
	familyId: Id
): Promise<Code | null> {
	const [row] = await db
		.select()
		.from(joinCodes)
		.where(and(opens({ familyId, childId: null }), gt(joinCodes.expiresAt, now())));
	return row ? describe(publicUrl, row) : null;
}

export async function findCode(
	db: Database,
	{ joinCode, familyId }: JoinCode,
	now: Date
): Promise<CodeRow | undefined> {
	const [row] = await db
		.select()
		.from(joinCodes)
		.where(
			and(
				eq(joinCodes.code, normaliseCode(joinCode)),
				gt(joinCodes.expiresAt, now),
				familyId ? eq(joinCodes.familyId, familyId) : undefined
			)
		);
	return row;
}

export const renewCode: Handler<'renewCode'> = async (context, { language }, caller) => {
	const { familyId } = caller;
	const code = await writeFamily(context.db, caller, (tx) =>
		issueCode(context, tx, { familyId, childId: null })
	);
	context.live.changed(room.role(familyId, 'parent'));
	void post(context, { parentId: caller.id, language }, codeLetter(code));
	return code;
};

export const issueSeatCode: Handler<'issueSeatCode'> = async (context, input, caller) => {
	const { childId, language } = input;
	const { child, code } = await writeFamily(context.db, caller, async (tx) => ({
		child: await requireChild(tx, caller, childId),
		code: await issueCode(context, tx, { familyId: caller.familyId, childId }),
	}));
	void post(context, { parentId: caller.id, language }, codeLetter(code, child.displayName));
	return code;
};
