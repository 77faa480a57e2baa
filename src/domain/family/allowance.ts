import { addDays, type Day } from '../calendar';
import type { Id } from '../ids';
import { scheduleOf, type ParentRule } from '../schedules/pocket-money';
import { dueDates, nextDue } from '../schedules/schedule';

/** One child's pocket money as a parent sees it. */
export type Allowance<Rule> = {
	/** The one rule, whether or not it still pays. */
	rule?: Rule;
	paying: boolean;
	next?: Day;
	/** The rule's payments that the child's phone has yet to post. */
	dueCount: number;
	/** The extras that it has yet to post, earliest first. */
	extras: Rule[];
};

export function allowanceOf<Rule extends ParentRule & { childId: Id }>(
	rules: readonly Rule[],
	childId: Id,
	today: Day
): Allowance<Rule> {
	const own = rules.filter((rule) => rule.childId === childId);
	const rule = own.find(({ origin }) => origin === 'parent');
	const schedule = rule && scheduleOf(rule);
	return {
		rule,
		paying: schedule !== undefined,
		next: schedule && nextDue(schedule, today),
		dueCount: schedule ? dueDates(schedule, today).dates.length : 0,
		extras: own
			.filter((extra) => extra.origin === 'extra' && scheduleOf(extra))
			.sort((a, b) => a.startDate.localeCompare(b.startDate)),
	};
}

/** The last payday that a change to the rule leaves as it is, whether or not it has been posted. */
export function lastSettled(rule: ParentRule | undefined, today: Day): Day | undefined {
	if (rule?.mode !== 'regular') return undefined;
	return dueDates(rule, addDays(today, -1)).dates.at(-1) ?? rule.lastPaid;
}
