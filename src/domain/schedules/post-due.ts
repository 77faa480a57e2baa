import { addDays, type Day } from '../calendar';
import { presetCategory } from '../categories';
import { linkedContribution } from '../goals/links';
import { savedIn } from '../goals/savings';
import { derivedId, type Id } from '../ids';
import { sumOf } from '../money/amount';
import { created, sequence, type Action, type Moment } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type {
	Contribution,
	Entry,
	PocketMoneyPlan,
	PocketMoneyRule,
	Repeat,
	SaveFirst,
} from '../records';
import { currentRule, ownRegularRule, planOf, scheduleOf, type ParentRule } from './pocket-money';
import { dueDates, type Schedule } from './schedule';

type Template = Omit<Entry, 'id' | 'date' | 'createdAt' | 'updatedAt'>;
type Terms = Omit<PocketMoneyRule, 'createdAt' | 'updatedAt'>;

/** An id from the profile, the rule and the date is what makes a date pay once, on any device. */
export function paymentId({ profile }: Notebook, ruleId: Id, date: Day): Id {
	return derivedId(profile.id, ruleId, date);
}

function entriesOn(
	dates: Day[],
	ruleId: Id,
	template: Template,
	notebook: Notebook,
	moment: Moment
): Entry[] {
	return dates
		.map((date) => ({
			...created(moment, paymentId(notebook, ruleId, date)),
			...template,
			date,
		}))
		.filter(({ id }) => !notebook.entries.has(id));
}

/** The part of one payment that "Save first" asks for. */
export function savedFirst(rule: SaveFirst, paymentMinor: number): number {
	return 'percent' in rule
		? Math.floor((paymentMinor * rule.percent) / 100)
		: Math.min(rule.amountMinor, paymentMinor);
}

function saveFirstFrom(
	payments: Entry[],
	{ preferences: { saveFirst }, goals, contributions: saved }: Notebook,
	moment: Moment
): { entries: Entry[]; contributions: Contribution[] } {
	const goal = saveFirst && goals.get(saveFirst.goalId);
	if (!goal || goal.archived) return { entries: payments, contributions: [] };

	let missingMinor = goal.targetMinor - savedIn(saved, goal.id);
	const contributions: Contribution[] = [];
	const entries = payments.map((payment) => {
		const amountMinor = Math.min(savedFirst(saveFirst, payment.amountMinor), missingMinor);
		if (amountMinor <= 0) return payment;
		missingMinor -= amountMinor;
		contributions.push({ ...linkedContribution(payment, goal.id, moment), amountMinor });
		return { ...payment, goalId: goal.id };
	});
	return { entries, contributions };
}

/** A parent's rule takes the place of the teen's own, so a payday that both have pays once. */
function notPaidByOwnRule(dates: Day[], rule: Terms, notebook: Notebook): Day[] {
	const own = ownRegularRule(notebook);
	if (!own || rule.origin !== 'parent' || rule.mode !== 'regular') return dates;
	return dates.filter((date) => !notebook.entries.has(paymentId(notebook, own.id, date)));
}

/** Posts a rule's payments for these dates, and leaves the rule as it is. */
export function payOn(dates: Day[], rule: Terms): Action {
	return (notebook, moment) => {
		if (dates.length === 0) return {};
		const template: Template = {
			type: 'income',
			amountMinor: rule.amountMinor,
			categoryId: presetCategory(notebook, 'pocketMoney').id,
			note: rule.note,
			source: 'pocketMoney',
			shared: true,
		};
		const unpaid = notPaidByOwnRule(dates, rule, notebook);
		const payments = entriesOn(unpaid, rule.id, template, notebook, moment);
		return { put: saveFirstFrom(payments, notebook, moment) };
	};
}

function payRule(rule: PocketMoneyRule): Action {
	return (notebook, moment) => {
		const schedule = scheduleOf(rule);
		const dates = schedule ? dueDates(schedule, moment.today).dates : [];
		if (dates.length === 0) return {};
		const mode = rule.mode === 'oneOff' ? 'disabled' : rule.mode;
		const { put } = payOn(dates, rule)(notebook, moment);
		return { put: { ...put, pocketMoneyRules: [{ ...rule, mode, lastPaid: dates.at(-1) }] } };
	};
}

function postRepeat(repeat: Repeat): Action {
	return (notebook, moment) => {
		const { dates } = dueDates(repeat, moment.today);
		if (dates.length === 0) return {};
		const { id, type, amountMinor, categoryId, note, shared } = repeat;
		const goal = repeat.goalId === undefined ? undefined : notebook.goals.get(repeat.goalId);
		const goalId = goal?.archived ? undefined : goal?.id;
		const template: Template = {
			type,
			amountMinor,
			categoryId,
			note,
			goalId,
			source: 'repeat',
			shared,
		};
		return {
			put: {
				entries: entriesOn(dates, id, template, notebook, moment),
				repeats: [{ ...repeat, lastPaid: dates.at(-1) }],
			},
		};
	};
}

function running(repeats: Notebook['repeats']): Repeat[] {
	return repeats.all().filter(({ paused }) => !paused);
}

function noteSkipped(schedules: (Schedule | undefined)[]): Action {
	return ({ skippedPayments }, { today }) => {
		const skipped = sumOf(schedules, (schedule) =>
			schedule ? dueDates(schedule, today).skipped : 0
		);
		return skipped > 0 ? { set: { skippedPayments: skippedPayments + skipped } } : {};
	};
}

export const dismissSkipped: Action = () => ({ set: { skippedPayments: 0 } });

/** Posts the pocket money and repeating entries that have come due. */
export const postDue: Action = (notebook, moment) =>
	sequence(
		noteSkipped([
			...notebook.pocketMoneyRules.all().map(scheduleOf),
			...running(notebook.repeats),
		]),
		...notebook.pocketMoneyRules.all().map(payRule),
		...running(notebook.repeats).map(postRepeat)
	)(notebook, moment);

export function isPocketMoneyDue({ pocketMoneyRules }: Notebook, today: Day): boolean {
	return pocketMoneyRules
		.all()
		.map(scheduleOf)
		.some((schedule) => schedule && dueDates(schedule, today).dates.length > 0);
}

/** Changing a one-off corrects or cancels it, unless a regular rule follows it. */
export function staysOwed(old: PocketMoneyPlan, next: PocketMoneyPlan): boolean {
	return old.mode === 'regular' || (old.mode === 'oneOff' && next.mode === 'regular');
}

/** Pays, on its own terms, what the rule in force owed before the day that a parent replaced it. */
export function payOffReplacedRule(next: ParentRule, setOn: Day): Action {
	return (notebook, moment) => {
		const old = currentRule(notebook.pocketMoneyRules);
		if (!old || !staysOwed(old, next)) return {};
		const stays =
			old.origin === 'own'
				? !scheduleOf(next)
				: JSON.stringify(planOf(old)) === JSON.stringify(planOf(next));
		if (stays) return {};
		const eve = addDays(setOn < moment.today ? setOn : moment.today, -1);
		const payOff = sequence(noteSkipped([scheduleOf(old)]), payRule(old));
		return payOff(notebook, { ...moment, today: eve });
	};
}
