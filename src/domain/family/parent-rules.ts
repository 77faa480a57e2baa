import { localDay, type Day } from '../calendar';
import { sequence, type Action } from '../notebook/action';
import { adoptParentRules, type ParentRule } from '../schedules/pocket-money';
import { payOffReplacedRule, postDue } from '../schedules/post-due';
import { sendAgain } from './batches';

type Stamped<Rule> = Rule & { updatedAt: number };
export type ServerRule = Stamped<ParentRule> & { earlier?: Stamped<Omit<ParentRule, 'origin'>>[] };

export const daySet = ({ updatedAt }: Stamped<object>): Day => localDay(new Date(updatedAt));

/** Oldest first. One that was replaced on the day it was set, with nothing paid, was a slip. */
export function rulesBefore(rule: ServerRule): ServerRule[] {
	const { earlier = [], origin } = rule;
	return earlier
		.filter((old, place) => {
			const before = earlier[place - 1];
			const inherited = before?.id === old.id ? before.lastPaid : undefined;
			return old.lastPaid !== inherited || daySet(old) < daySet(earlier[place + 1] ?? rule);
		})
		.map((old) => ({ ...old, origin }));
}

/** Pays off the rule in force, and puts this one in its place. */
export function switchTo(rule: ServerRule): Action {
	return sequence(payOffReplacedRule(rule, daySet(rule)), adoptParentRules([rule]));
}

/** Pays what was owed before a parent set this rule, by each rule that was in force meanwhile. */
function catchUpTo(rule: ServerRule): Action {
	return (notebook, moment) => {
		const { sharing } = notebook;
		if (!sharing) return {};
		const { ruleHeard = 0, phase } = sharing;
		// What a restored notebook has missed, `makeUpPayments` supplies.
		const earlier = phase === 'restored' ? [] : rulesBefore(rule);
		return sequence(
			...earlier.filter(({ updatedAt }) => updatedAt > ruleHeard).map(switchTo),
			payOffReplacedRule(rule, daySet(rule)),
			() =>
				ruleHeard === rule.updatedAt
					? {}
					: { set: { sharing: { ...sharing, ruleHeard: rule.updatedAt } } }
		)(notebook, moment);
	};
}

/** Takes on the parents' rules, pays what is due, and reports any payment that they don't know of. */
export function followParentRules(rules: readonly ServerRule[]): Action {
	return (notebook, moment) => {
		if (!notebook.sharing) return {};
		const unreported = rules
			.filter(
				({ id, lastPaid = '' }) =>
					(notebook.pocketMoneyRules.get(id)?.lastPaid ?? '') > lastPaid
			)
			.map(({ id }) => id);
		const payOffs = rules.filter(({ origin }) => origin === 'parent').map(catchUpTo);
		const steps = [adoptParentRules(rules), postDue, sendAgain('payment', unreported)];
		return sequence(...payOffs, ...steps)(notebook, moment);
	};
}
