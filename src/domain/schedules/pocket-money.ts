import type { Day } from '../calendar';
import { derivedId, type Id } from '../ids';
import { created, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { PocketMoneyPlan, PocketMoneyRule } from '../records';
import { nextDue, type Schedule } from './schedule';

type Rules = Notebook['pocketMoneyRules'];

/** Undefined when the plan pays nothing. */
export function scheduleOf(plan: PocketMoneyPlan & { lastPaid?: Day }): Schedule | undefined {
	const { mode, period, startDate, lastPaid } = plan;
	if (mode === 'disabled' || (mode === 'oneOff' && lastPaid)) return undefined;
	return { period: mode === 'oneOff' ? 'once' : period, startDate, lastPaid };
}

/** The one rule in force, extras aside. */
export function currentRule(rules: Rules): PocketMoneyRule | undefined {
	return rules.all().find(({ mode, origin }) => mode !== 'disabled' && origin !== 'extra');
}

/** The teen's own goes by their profile's id, and a parent's by the child's id in the family. */
export function regularRuleId(ownerId: Id): Id {
	return derivedId(ownerId, 'pocket-money');
}

/** The teen's own regular rule, running or stopped. */
export function ownRegularRule({
	pocketMoneyRules,
	profile,
}: Notebook): PocketMoneyRule | undefined {
	return pocketMoneyRules.get(regularRuleId(profile.id));
}

export function nextPocketMoney(rules: Rules, today: Day): Day | undefined {
	const rule = currentRule(rules);
	const schedule = rule && scheduleOf(rule);
	return schedule && nextDue(schedule, today);
}

// A stopped rule is kept, because its `lastPaid` is what stops a date from paying twice.
function stopped(rules: readonly PocketMoneyRule[]): PocketMoneyRule[] {
	return rules
		.filter(({ mode }) => mode !== 'disabled')
		.map((rule) => ({ ...rule, mode: 'disabled' }));
}

/** The teen's own rule. It does nothing while a parent's rule is in force. */
export function setOwnPocketMoney(plan: PocketMoneyPlan): Action {
	return ({ pocketMoneyRules, profile }, moment) => {
		const current = currentRule(pocketMoneyRules);
		if (current?.origin === 'parent') return {};
		const id = plan.mode === 'oneOff' ? moment.newId() : regularRuleId(profile.id);
		const rule: PocketMoneyRule = {
			...created(moment, id),
			origin: 'own',
			...pocketMoneyRules.get(id),
			...planOf(plan),
		};
		const replaced = current && current.id !== id ? stopped([current]) : [];
		return { put: { pocketMoneyRules: [...replaced, rule] } };
	};
}

export function planOf({ mode, amountMinor, period, startDate }: PocketMoneyPlan): PocketMoneyPlan {
	return { mode, amountMinor, period, startDate };
}

export type ParentRule = PocketMoneyPlan &
	Pick<PocketMoneyRule, 'id' | 'note' | 'lastPaid'> & { origin: 'parent' | 'extra' };

/**
 * Makes the notebook follow what the parents have set: at most one enabled `parent` rule, which
 * takes the place of the teen's own, and any extras. Those no longer listed stop, so an empty list
 * is what leaving the family does.
 */
export function adoptParentRules(fromParents: readonly ParentRule[]): Action {
	return ({ pocketMoneyRules }, moment) => {
		const listed = new Set(fromParents.map(({ id }) => id));
		const adopted = fromParents.map(({ id, origin, note, ...rule }): PocketMoneyRule => {
			const stored = pocketMoneyRules.get(id);
			const lastPaid = later(stored?.lastPaid, rule.lastPaid);
			const mode = rule.mode === 'oneOff' && lastPaid ? 'disabled' : rule.mode;
			return {
				...created(moment, id),
				...stored,
				...planOf(rule),
				origin,
				note,
				mode,
				lastPaid,
			};
		});
		const parentPays = adopted.some(
			({ origin, mode }) => origin === 'parent' && mode !== 'disabled'
		);
		const ended = pocketMoneyRules
			.all()
			.filter(({ id, origin }) => (origin === 'own' ? parentPays : !listed.has(id)));
		const changed = adopted.filter(
			(rule) => JSON.stringify(rule) !== JSON.stringify(pocketMoneyRules.get(rule.id))
		);
		return { put: { pocketMoneyRules: [...stopped(ended), ...changed] } };
	};
}

export function later(a: Day | undefined, b: Day | undefined): Day | undefined {
	return a === undefined || (b !== undefined && b > a) ? b : a;
}
