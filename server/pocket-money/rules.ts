import { and, eq, inArray, isNull, lt, or, type SQL } from 'drizzle-orm';

import type { Day } from '@/src/domain/calendar';
import type { Id } from '@/src/domain/ids';
import { planOf } from '@/src/domain/schedules/pocket-money';
import type { ParentRule } from '@/src/protocol/family-view';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Database } from '../db/database';
import { pocketMoneyRules as rules } from '../db/schema';
import { writeFamily } from '../families/family-lock';
import { requireChild } from '../families/roster';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { room } from '../live/rooms';

/** Paid and cancelled extras are kept for a while, so that a late repeat can't revive one. */
const SETTLED_EXTRAS_KEPT = 50;

function withIds(childId: Id, ids: Id[]): SQL | undefined {
	return and(eq(rules.childId, childId), inArray(rules.id, ids));
}

/** Oldest first. */
export async function rulesOf(db: Database, children: { id: Id }[]): Promise<ParentRule[]> {
	const childIds = children.map(({ id }) => id);
	const rows = await db
		.select()
		.from(rules)
		.where(inArray(rules.childId, childIds))
		.orderBy(rules.updatedAt, rules.id);
	return rows.map(({ note, lastPaid, earlier, ...rule }) => ({
		...rule,
		note: note ?? undefined,
		lastPaid: lastPaid ?? undefined,
		earlier: earlier ?? undefined,
	}));
}

/** The extras to forget so that one more fits. */
function extrasToForget(extras: ParentRule[]): ParentRule[] {
	const settled = extras.filter(({ mode, lastPaid }) => mode === 'disabled' || lastPaid);
	if (extras.length - settled.length >= API_LIMITS.openExtras) {
		throw new Refusal('limitReached', `At most ${API_LIMITS.openExtras} extras can wait.`);
	}
	return settled.slice(0, -SETTLED_EXTRAS_KEPT);
}

function historyThrough(rule: ParentRule): NonNullable<ParentRule['earlier']> {
	const { id, lastPaid, updatedAt, earlier = [] } = rule;
	return [...earlier, { ...planOf(rule), id, lastPaid, updatedAt }].slice(
		-API_LIMITS.earlierRules
	);
}

/** A child has one rule, which a later one replaces, and extras beside it. */
export const setPocketMoney: Handler<'setPocketMoney'> = async ({ db, live }, input, caller) => {
	const rule = { ...input, note: input.note ?? null };
	const isExtra = rule.origin === 'extra';
	await writeFamily(db, caller, async (tx) => {
		const held = await rulesOf(tx, [await requireChild(tx, caller, rule.childId)]);
		const same = held.filter(({ id }) => id === rule.id);
		const others = held.filter(({ id, origin }) => id !== rule.id && origin === rule.origin);
		const rivals = isExtra ? same : [...same, ...others];
		if (rivals.some(({ updatedAt }) => updatedAt >= rule.updatedAt)) return;

		const outdated = (isExtra ? extrasToForget(others) : others).map(({ id }) => id);
		const row = { ...rule, earlier: isExtra ? null : rivals.flatMap(historyThrough) };
		await tx.delete(rules).where(withIds(rule.childId, outdated));
		await tx
			.insert(rules)
			.values(row)
			.onConflictDoUpdate({ target: [rules.childId, rules.id], set: row });
	});
	live.changed(room.member(rule.childId), room.role(caller.familyId, 'parent'));
};

/** `lastPaid` never goes back, so a restored phone learns what it has already paid. */
export async function recordPayment(
	tx: Database,
	{ childId, id, lastPaid }: { childId: Id; id: Id; lastPaid: Day }
): Promise<void> {
	await tx
		.update(rules)
		.set({ lastPaid })
		.where(
			and(withIds(childId, [id]), or(isNull(rules.lastPaid), lt(rules.lastPaid, lastPaid)))
		);
}
