import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { children, joinCodes, members, sessions } from '../db/schema';
import { addMember } from '../families/roster';
import type { Handler } from '../http/calls';
import { room } from '../live/rooms';
import { openSession } from '../sessions/sessions';
import { hashToken } from '../sessions/tokens';
import { findCode } from './codes';
import { enterFamily, previewFamily } from './entrance';

export const previewJoin: Handler<'previewJoin'> = async ({ db, rates, now }, input, visitor) => {
	const { familyId, childId } = await rates.guess(visitor.network, () =>
		findCode(db, input, now())
	);
	return previewFamily(db, familyId, childId);
};

export const join: Handler<'join'> = async (context, input, { network }) => {
	const now = context.now();
	const { displayName, currency, scope } = input;
	const find = (db: Database): ReturnType<typeof findCode> => findCode(db, input, now);
	const { familyId } = await context.rates.guess(network, () => find(context.db));

	// A chain that no earlier phone knows, so that none of its late requests can apply.
	const lastBatchId = randomUUID();
	const deviceHash = hashToken(input.deviceId);
	const phone = { deviceHash, lastBatchId, lastHeardAt: now };
	let ended: { tokenHash: string }[] = [];

	const reply = await enterFamily(context, familyId, find, async (tx, { code, childId }) => {
		const [old] = await tx
			.select({ id: children.id, scope: children.scope })
			.from(children)
			.innerJoin(members, and(eq(members.id, children.id), eq(members.familyId, familyId)))
			.where(childId ? eq(children.id, childId) : eq(children.deviceHash, deviceHash));

		const memberId =
			old?.id ??
			(await addMember(tx, { familyId, role: 'child', displayName, joinedAt: now }));
		await tx
			.insert(children)
			.values({ id: memberId, currency, scope, ...phone })
			.onConflictDoUpdate({ target: children.id, set: phone });
		ended = await tx.delete(sessions).where(eq(sessions.memberId, memberId)).returning();
		if (childId) await tx.delete(joinCodes).where(eq(joinCodes.code, code));

		const seat = await openSession(tx, { familyId, memberId }, now);
		return { ...seat, oldSeat: childId !== null, scope: old?.scope ?? scope, lastBatchId };
	});

	for (const { tokenHash } of ended) context.live.disconnect(room.session(tokenHash));
	return reply;
};
