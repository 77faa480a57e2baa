import type { Day } from '@/src/domain/calendar';
import { allowedEntryDays } from '@/src/domain/entries/actions';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import { smallAmountMinor } from '@/src/domain/money/currencies';
import type { PocketMoneyPlan } from '@/src/domain/records';
import { planOf, scheduleOf } from '@/src/domain/schedules/pocket-money';
import { nextDue, type Schedule } from '@/src/domain/schedules/schedule';
import { useFormats } from '@/src/i18n/formats-context';

import { useChecks } from '../fields/use-checks';
import { useEdits } from '../fields/use-edits';

type Rule = PocketMoneyPlan & { lastPaid?: Day };
type Choice = Pick<PocketMoneyPlan, 'mode' | 'period'>;
type Fields = Choice & { amount: string; date: Day | undefined };

export type PocketMoneyFormState = {
	fields: Fields;
	errors: { amount?: string; date?: string };
	onChange: (fields: Partial<Fields>) => void;
	edited: boolean;
	refusals: number;
	/** What the fields would pay, once they are complete. */
	payments?: { schedule: Schedule; amountMinor: number };
	/** The plan to save. Without one, `errors` now say why. */
	require: () => PocketMoneyPlan | undefined;
};

/**
 * No date that we suggest pays for the past: a stopped rule starts again today, and another
 * period takes over on the next payday.
 */
function suggestedDate(rule: Rule | undefined, { mode, period }: Choice, today: Day): Day {
	const running = rule?.mode === mode && scheduleOf(rule);
	if (!running) return today;
	return rule.period === period ? rule.startDate : (nextDue(running, today) ?? today);
}

/**
 * The state of `PocketMoneyForm`. `rule` is the one in force or else the last one there was, and
 * `regularLastPaid` the last date that a regular rule paid, where `rule` doesn't say.
 */
export function usePocketMoneyForm(
	rule: Rule | undefined,
	regularLastPaid?: Day
): PocketMoneyFormState {
	const { today, currency, decimalMark } = useFormats();
	const checks = useChecks();
	const stored: Choice = {
		mode: rule ? (scheduleOf(rule) ? rule.mode : 'disabled') : 'regular',
		period: rule?.period ?? 'weekly',
	};
	const { fields, onChange, edited, refusals, submit } = useEdits<Fields>((edits) => ({
		...stored,
		amount: rule ? typedText(rule.amountMinor, decimalMark) : '',
		date: suggestedDate(rule, { ...stored, ...edits }, today),
	}));
	const { mode, period, date } = fields;
	const amount = checks.amount(fields.amount, { maxMinor: LIMITS.amountMinor });
	const dateError = checks.day(date, allowedEntryDays(today));

	const readPlan = (): PocketMoneyPlan | undefined => {
		if (mode === 'disabled') {
			const amountMinor = amount.minor ?? smallAmountMinor(currency);
			return rule
				? { ...planOf(rule), mode }
				: { mode, period, amountMinor, startDate: today };
		}
		if (amount.minor === undefined || date === undefined || dateError) return undefined;
		return { mode, period, amountMinor: amount.minor, startDate: date };
	};
	const plan = readPlan();
	const paidBefore = regularLastPaid ?? (rule?.mode === 'oneOff' ? undefined : rule?.lastPaid);
	const schedule =
		plan && scheduleOf({ ...plan, lastPaid: mode === 'regular' ? paidBefore : undefined });

	return {
		fields,
		errors: refusals > 0 ? { amount: amount.error, date: dateError } : {},
		onChange,
		edited,
		refusals,
		payments: schedule && { schedule, amountMinor: plan.amountMinor },
		require: () => submit(plan),
	};
}
