import { useChecks } from '@/src/components/fields/use-checks';
import { useEdits } from '@/src/components/fields/use-edits';
import type { Day, DayRange } from '@/src/domain/calendar';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import type { Repeat } from '@/src/domain/records';
import { allowedNextDays, rescheduled, type RepeatDraft } from '@/src/domain/schedules/repeats';
import { nextDue } from '@/src/domain/schedules/schedule';
import { useFormats } from '@/src/i18n/formats-context';

type Fields = Pick<Repeat, 'categoryId' | 'goalId' | 'period' | 'shared'> & {
	amount: string;
	note: string;
	next: Day | undefined;
};

type RepeatForm = {
	fields: Fields;
	onChange: (fields: Partial<Fields>) => void;
	errors: Partial<Record<'amount' | 'note' | 'next', string>>;
	dates: DayRange;
	/** Undefined while a field is wrong. */
	draft: RepeatDraft | undefined;
	edited: boolean;
	refusals: number;
	/** The draft to save. Without one, `errors` now say why. */
	require: () => RepeatDraft | undefined;
};

export function useRepeatFields(stored: Repeat): RepeatForm {
	const { today, decimalMark } = useFormats();
	const checks = useChecks();
	const { fields, onChange, edited, refusals, submit } = useEdits<Fields>(() => ({
		amount: typedText(stored.amountMinor, decimalMark),
		note: stored.note ?? '',
		next: nextDue(stored, today),
		categoryId: stored.categoryId,
		goalId: stored.goalId,
		period: stored.period,
		shared: stored.shared,
	}));

	const { amount: typedAmount, next, ...chosen } = fields;
	const dates = allowedNextDays(stored, today);
	const amount = checks.amount(typedAmount, { maxMinor: LIMITS.typedAmountMinor });
	const errors = {
		amount: amount.error,
		note: checks.text(fields.note, { maxLength: LIMITS.noteLength }),
		next: checks.day(next, dates),
	};
	const draft =
		amount.minor === undefined || next === undefined || errors.note || errors.next
			? undefined
			: {
					...rescheduled(stored, { period: fields.period, next }, today),
					...chosen,
					amountMinor: amount.minor,
				};

	return {
		fields,
		onChange,
		errors: refusals > 0 ? errors : {},
		dates,
		draft,
		edited,
		refusals,
		require: () => submit(draft),
	};
}
