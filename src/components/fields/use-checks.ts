import { useTranslation } from 'react-i18next';

import type { Day, DayRange } from '@/src/domain/calendar';
import {
	readAmount,
	withinBounds,
	type AmountBounds,
	type AmountReading,
} from '@/src/domain/money/amount';
import { usesWholeUnits } from '@/src/domain/money/currencies';
import { useFormats } from '@/src/i18n/formats-context';

type CheckedAmount = { minor: number; error?: undefined } | { minor?: undefined; error: string };

/** `text` and `day` give the message for a bad value, and undefined for a good one. */
type Checks = {
	amount: (input: string | AmountReading, bounds: AmountBounds) => CheckedAmount;
	text: (text: string, rules: { maxLength: number; required?: boolean }) => string | undefined;
	day: (day: Day | undefined, allowed: DayRange) => string | undefined;
};

/** The rules and messages of every form's fields. */
export function useChecks(): Checks {
	const { t } = useTranslation();
	const formats = useFormats();
	const fullDay = (day: Day): string => formats.day(day, 'long', { year: 'always' });
	return {
		amount(input, bounds) {
			const wholeUnits = usesWholeUnits(formats.currency);
			const reading = typeof input === 'string' ? readAmount(input, { wholeUnits }) : input;
			const { minor, problem } = withinBounds(reading, bounds);
			if (!problem) return { minor };
			return {
				error: t(`common.amountProblem.${problem}`, {
					max: formats.money(bounds.maxMinor, { short: true }),
				}),
			};
		},
		text(text, { maxLength, required }) {
			const { length } = text.trim();
			if (required && length === 0) return t('common.required');
			return length > maxLength
				? t('common.tooLong', {
						max: formats.number(maxLength),
						length: formats.number(length),
					})
				: undefined;
		},
		day(day, { from, to }) {
			if (day === undefined) return t('common.dateProblem.missing');
			if (day < from) return t('common.dateProblem.tooEarly', { date: fullDay(from) });
			return day > to ? t('common.dateProblem.tooLate', { date: fullDay(to) }) : undefined;
		},
	};
}
