import { addDays, localDay, type Day } from '../calendar';
import { linkId } from '../goals/links';
import { sequence, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { Entry } from '../records';
import { adoptParentRules, later, ownRegularRule, scheduleOf } from '../schedules/pocket-money';
import { paymentId, payOn, staysOwed } from '../schedules/post-due';
import { dueDates, unpaidDates } from '../schedules/schedule';
import { isShared } from './copies';
import { daySet, rulesBefore, switchTo, type ServerRule } from './parent-rules';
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
function payUnknown(rule: ServerRule, dates: Day[], held: Held, lastPaid: Day = ''): Action {
	return (notebook, moment) => {
		const { createdAt } = notebook.profile;
		// A notebook started afresh lacks what the money was spent on too.
		const began = createdAt > rule.updatedAt ? localDay(new Date(createdAt)) : '';
		// Another notebook in this seat gave its payments other ids.
		const shared = held.shared.entries.all().filter(({ source }) => source === 'pocketMoney');
		const isKnown = (date: Day): boolean =>
			held.ids.has(paymentId(notebook, rule.id, date)) ||
			(date <= lastPaid && (date <= began || coversWholeDay(held.scope, date))) ||
			shared.some((entry) => entry.date === date && entry.amountMinor === rule.amountMinor);
		const unknown = dates.filter((date) => !isKnown(date));
		return payOn(unknown, rule)(notebook, moment);
	};
}

/** On the day that "Nothing past" was chosen, a payment may have come before the choice. */
function coversWholeDay({ from = '', since }: Scope, date: Day): boolean {
	return since === undefined ? date >= from : date > from;
}

/** A backup from before the parent's rule has gone on paying the teen's own, which had ended. */
function endOwnRule(next: ServerRule, held: Held): Action {
	return (notebook, moment) => {
		const own = ownRegularRule(notebook);
		if (own?.mode !== 'regular' || own.createdAt > next.updatedAt || next.mode === 'disabled')
			return {};
		const cameAfter = (date: Day): boolean =>
			date > daySet(next) ||
			(next.mode === 'regular' && held.ids.has(paymentId(notebook, next.id, date)));
		const mistaken = notebook.entries
			.all()
			.filter(
				(entry) => entry.source === 'pocketMoney' && entry.updatedAt === entry.createdAt
			)
			.filter(({ id, date }) => id === paymentId(notebook, own.id, date) && cameAfter(date))
			.filter(({ id }) => !held.ids.has(id));
		return sequence(
			() => ({ remove: { entries: mistaken.map(({ id }) => id) } }),
			switchTo({ ...next, lastPaid: undefined })
		)(notebook, moment);
	};
}

/** Supplies what one rule paid or owed up to a day, and notes that it has. */
function makeUp(rule: ServerRule, through: Day | undefined, held: Held, lastPaid?: Day): Action {
	return (notebook, moment) => {
		const known = notebook.pocketMoneyRules.get(rule.id);
		// A phone that was offline may have paid after the stop.
		const mode = rule.mode === 'disabled' ? 'regular' : rule.mode;
		const schedule = scheduleOf({ ...rule, mode, lastPaid: known?.lastPaid });
		if (!schedule || !through) return {};
		const { skipped } = dueDates(schedule, through < daySet(rule) ? through : daySet(rule));
		const dates = unpaidDates(schedule, through).slice(skipped);
		if (dates.length === 0) return {};
		return sequence(
			...(rule.origin === 'parent' ? [endOwnRule(rule, held)] : []),
			payUnknown(rule, dates, held, lastPaid),
			adoptParentRules([{ ...rule, mode: 'disabled', lastPaid: dates.at(-1) }])
		)(notebook, moment);
	};
}

/**
 * Works the payments out from each rule in its turn, and leaves them all stopped. It must come just
 * before the notebook takes the current ones on.
 */
export function makeUpPayments(rules: readonly ServerRule[], held: Held): Action {
	const steps = rules.flatMap((current) => {
		const turns = [...rulesBefore(current), current];
		const lastPaid = turns.map((rule) => rule.lastPaid).reduce(later);
		return turns.map((rule, place) => {
			const next = turns[place + 1];
			const owed = next && staysOwed(rule, next) ? addDays(daySet(next), -1) : undefined;
			return makeUp(rule, later(rule.lastPaid, owed), held, lastPaid);
		});
	});
	return sequence(adoptParentRules([]), ...steps);
}
