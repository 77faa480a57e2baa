import type { Day } from '@/src/domain/calendar';
import type { Id } from '@/src/domain/ids';
import type { PocketMoneyPlan } from '@/src/domain/records';
import { planOf, regularRuleId } from '@/src/domain/schedules/pocket-money';
import { optionalText } from '@/src/domain/text';
import type { ParentRule } from '@/src/protocol/family-view';

import { ParentConnection } from '../parent-connection';
import { stampAfter, type Parts } from './parts';

/** These show in the seat's view at once, and wait for a network if they must. */
export type PocketMoneyCommands = {
	setPocketMoney(childId: Id, plan: PocketMoneyPlan): Promise<void>;
	/** A form picks the id when it opens, so saving twice gives one extra. */
	giveExtra(
		childId: Id,
		extra: { id: Id; amountMinor: number; date: Day; note?: string }
	): Promise<void>;
	/** It has no effect on one that the child's phone has already paid. */
	cancelExtra(extra: ParentRule): Promise<void>;
};

export function pocketMoneyCommands({ ownSeat, state, now, newId }: Parts): PocketMoneyCommands {
	async function send(rule: Omit<ParentRule, 'updatedAt' | 'lastPaid'>): Promise<void> {
		const connection = await ownSeat.as(ParentConnection);
		const replaced = state
			.getState()
			.seat.view?.rules.find(({ id, childId, origin }) =>
				rule.origin === 'extra'
					? id === rule.id
					: childId === rule.childId && origin === 'parent'
			);
		const input = { ...rule, updatedAt: stampAfter(now(), replaced) };
		await connection.send({ call: 'setPocketMoney', input });
	}

	return {
		setPocketMoney(childId, plan) {
			// A date pays once for each id, so the regular rule keeps its id and a one-off gets a new one.
			const id = plan.mode === 'oneOff' ? newId() : regularRuleId(childId);
			return send({ ...planOf(plan), id, childId, origin: 'parent' });
		},
		giveExtra(childId, { id, amountMinor, date, note }) {
			const plan = {
				mode: 'oneOff',
				period: 'weekly',
				amountMinor,
				startDate: date,
			} as const;
			return send({ ...plan, id, childId, origin: 'extra', note: optionalText(note) });
		},
		cancelExtra: (extra) => send({ ...extra, mode: 'disabled' }),
	};
}
