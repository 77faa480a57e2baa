import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import type { Copy } from '@/src/domain/family/copy-schemas';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import type { Pledge } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { children, members, pledges } from '../db/schema';
import { writeFamily } from '../families/family-lock';
import { requireChild } from '../families/roster';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';
import type { Caller } from '../sessions/sessions';
import { goalsKnownTo, type VisibleGoal } from '../sharing/goals';

/** Enough for every open pledge, which are listed before answered ones are. */
const LISTED = API_LIMITS.openPledges * LIMITS.familyMembers;

/** A child's are the ones made to them. A grown-up, parent or not, sees only their own. */
export async function pledgesKnownTo(
	db: Database,
	caller: Caller,
	goals: VisibleGoal[]
): Promise<Pledge[]> {
	const party = caller.role === 'child' ? pledges.childId : pledges.senderId;
	const rows = await db
		.select({ row: pledges, displayName: members.displayName, currency: children.currency })
		.from(pledges)
		.innerJoin(members, eq(members.id, pledges.senderId))
		.innerJoin(children, eq(children.id, pledges.childId))
		.where(and(eq(party, caller.id), ne(pledges.state, 'cancelled')))
		.orderBy(ne(pledges.state, 'promised'), desc(pledges.createdAt), pledges.id)
		.limit(LISTED);
	return rows.map(({ row: { senderId, note, createdAt, ...row }, displayName, currency }) => ({
		...row,
		goalName: goals.find(({ id, childId }) => id === row.goalId && childId === row.childId)
			?.name,
		from: { profileId: senderId, displayName },
		currency,
		note: note ?? undefined,
		createdAt: createdAt.toISOString(),
	}));
}

async function checkNewPledge(
	tx: Database,
	caller: Caller,
	{ childId, goalId }: { childId: Id; goalId: Id }
): Promise<void> {
	const goals = await goalsKnownTo(tx, caller.role, [await requireChild(tx, caller, childId)]);
	if (!goals.some(({ id, archived }) => id === goalId && !archived)) {
		throw new Refusal('notFound', 'No such goal.');
	}
	const open = and(eq(pledges.senderId, caller.id), eq(pledges.state, 'promised'));
	if ((await tx.$count(pledges, open)) >= API_LIMITS.openPledges) {
		throw new Refusal('limitReached', `At most ${API_LIMITS.openPledges} pledges can wait.`);
	}
}

/** Makes, changes or cancels a pledge. The sender chooses its id, so a repeat makes no second one. */
export const pledge: Handler<'pledge'> = async ({ db, now, live }, input, caller) => {
	const { id, childId, goalId, amountMinor, state, updatedAt, note = null } = input;
	await writeFamily(db, caller, async (tx) => {
		const [held] = await tx.select().from(pledges).where(eq(pledges.id, id));
		if (!held) {
			await checkNewPledge(tx, caller, input);
			await tx.insert(pledges).values({ ...input, senderId: caller.id, createdAt: now() });
			return;
		}
		if (held.senderId !== caller.id || held.childId !== childId || held.goalId !== goalId) {
			throw new Refusal('notFound', 'No such pledge.');
		}
		if (updatedAt <= held.updatedAt) return;
		if (held.state !== 'promised') {
			throw new Refusal('alreadyAnswered', `The pledge is already ${held.state}.`);
		}
		await tx
			.update(pledges)
			.set({ amountMinor, note, state, updatedAt })
			.where(eq(pledges.id, id));
	});
	live.changed(room.member(childId), room.member(caller.id));
};

/** A confirmation that crosses a change or a cancellation wins, at the amount that the teen saw. */
export async function recordAnswer(
	tx: Database,
	{ id, childId, state, amountMinor }: Copy<'answer'> & { id: Id; childId: Id }
): Promise<void> {
	const received = state === 'received';
	await tx
		.update(pledges)
		.set(received ? { state, amountMinor } : { state })
		.where(
			and(
				eq(pledges.id, id),
				eq(pledges.childId, childId),
				inArray(pledges.state, received ? ['promised', 'cancelled'] : ['promised'])
			)
		);
}
