import type { Day } from '../calendar';
import { linkId } from '../goals/links';
import type { Id } from '../ids';
import { sequence, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { Entry } from '../records';
import {
	ownRegularRule,
	regularRuleId,
	scheduleOf,
	type ParentRule,
} from '../schedules/pocket-money';
import { paymentId, payOn } from '../schedules/post-due';
import { dueDates, unpaidDates } from '../schedules/schedule';
import { isShared } from './copies';
import { daySet, type ServerRule } from './membership';
import type { Scope } from './records';
import type { Held } from './shared-notebook';

// A parent's rule remembers only the last date that it paid, and that never goes back. A restored
// notebook would therefore skip what was paid after its backup, unless the family can bring it back.

/** On the same phone, the notebook that is replaced knows what became of each payment. */
export function keepPaymentsOf(current: Notebook): Action {
	return ({ entries, goals, stamp }) => {
		const { sharing, shareQueue } = current;
		if (!sharing) return {};
		const isOnServer = (entry: Entry): boolean =>
			sharing.phase === 'live' && isShared(entry, sharing.scope) && !shareQueue.has(entry.id);
		const kept = current.entries
			.all()
			.filter(({ source, createdAt }) => source === 'pocketMoney' && createdAt > stamp)
			.filter((entry) => !entries.has(entry.id) && !isOnServer(entry));
		const contributions = kept
			.flatMap(({ id }) => current.contributions.get(linkId(id)) ?? [])
			.filter(({ goalId }) => goals.has(goalId));
		return { put: { entries: kept, contributions } };
	};
}

/**
 * Pays the dates that the server knows nothing of. A payment that it holds is the review's to bring
 * back, and one that it held or would hold was deleted, moved or hidden by the teen.
 */
function payUnknown(rule: ParentRule, dates: Day[], held: Held, lastPaid: Day = ''): Action {
	return (notebook, moment) => {
		// Another notebook in this seat gave its payments other ids.
		const shared = held.shared.entries.all().filter(({ source }) => source === 'pocketMoney');
		const isKnown = (date: Day): boolean =>
			held.ids.has(paymentId(notebook, rule.id, date)) ||
			(date <= lastPaid && coversWholeDay(held.scope, date)) ||
			shared.some((entry) => entry.date === date && entry.amountMinor === rule.amountMinor);
		const unknown = dates.filter((date) => !isKnown(date));
		return payOn(unknown, rule)(notebook, moment);
	};
}

/** On the day that "Nothing past" was chosen, a payment may have come before the choice. */
function coversWholeDay({ from = '', since }: Scope, date: Day): boolean {
	return since === undefined ? date >= from : date > from;
}

/** The regular rule that the backup was following pays until the day that a parent last set one. */
function payOnOldTerms(ruleId: Id, next: ServerRule, held: Held): Action {
	return (notebook, moment) => {
		const old = notebook.pocketMoneyRules.get(ruleId);
		if (!old || (old.mode !== 'regular' && !old.interrupted)) return {};
		const dates = unpaidDates(old, moment.today).filter((date) => date < daySet(next));
		const lastPaid = dates.at(-1) ?? old.lastPaid;
		const paidOff = { ...old, mode: 'disabled', interrupted: undefined, lastPaid } as const;
		return sequence(
			payUnknown({ ...old, origin: 'parent' }, dates, held, next.lastPaid),
			() => ({ put: { pocketMoneyRules: [paidOff] } })
		)(notebook, moment);
	};
}

/** A backup from before the parent's rule has gone on paying the teen's own, which had ended. */
function takeBackOwnPayments(next: ServerRule, held: Held): Action {
	return (notebook) => {
		const own = ownRegularRule(notebook);
		if (own?.mode !== 'regular' || own.createdAt > next.updatedAt) return {};
		if (!next.lastPaid || next.mode !== 'regular') return {};
		const cameAfter = (date: Day): boolean =>
			date > daySet(next) || held.ids.has(paymentId(notebook, next.id, date));
		const mistaken = notebook.entries
			.all()
			.filter(
				(entry) => entry.source === 'pocketMoney' && entry.updatedAt === entry.createdAt
			)
			.filter(({ id, date }) => id === paymentId(notebook, own.id, date) && cameAfter(date))
			.filter(({ id }) => !held.ids.has(id));
		return { remove: { entries: mistaken.map(({ id }) => id) } };
	};
}

function payOnCurrentTerms(rule: ServerRule, held: Held): Action {
	return (notebook, moment) => {
		const known = notebook.pocketMoneyRules.get(rule.id);
		const isNewNotebook = !known && notebook.profile.createdAt > rule.updatedAt;
		const mode = rule.mode === 'disabled' ? 'regular' : rule.mode;
		const schedule = scheduleOf({ ...rule, mode, lastPaid: known?.lastPaid });
		// A notebook started afresh lacks what the money was spent on too.
		if (isNewNotebook || !schedule || !rule.lastPaid) return {};
		const { skipped } = dueDates(
			schedule,
			rule.lastPaid < daySet(rule) ? rule.lastPaid : daySet(rule)
		);
		const dates = unpaidDates(schedule, rule.lastPaid).slice(skipped);
		return payUnknown(rule, dates, held, rule.lastPaid)(notebook, moment);
	};
}

/** Works the payments out from the rules. It must come just before the notebook takes those on. */
export function makeUpPayments(childId: Id, rules: readonly ServerRule[], held: Held): Action {
	return sequence(
		...rules
			.filter(({ origin }) => origin === 'parent')
			.flatMap((next) => [
				takeBackOwnPayments(next, held),
				payOnOldTerms(regularRuleId(childId), next, held),
			]),
		...rules.map((rule) => payOnCurrentTerms(rule, held))
	);
}
