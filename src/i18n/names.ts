import type { TFunction } from 'i18next';

import { daysBetween, monthOf, type Day } from '@/src/domain/calendar';
import type { Category } from '@/src/domain/records';

import type { Formats } from './formats';

/** A default category follows the language until it is renamed. */
export function categoryName(
	t: TFunction,
	category: Pick<Category, 'name' | 'preset'> | undefined
): string {
	// The name is also exported, typed over and compared, where a soft hyphen would do harm.
	return (
		category?.name ??
		t(`common.categories.${category?.preset ?? 'other'}`).replaceAll('\u00ad', '')
	);
}

/** "Today", "Yesterday" and "Tomorrow", and a date for the rest. */
export function dayName(
	t: TFunction,
	formats: Formats,
	day: Day,
	style?: Parameters<Formats['day']>[1]
): string {
	const offset = daysBetween(formats.today, day);
	if (offset === 0) return t('common.today');
	if (Math.abs(offset) === 1) return t(offset < 0 ? 'common.yesterday' : 'common.tomorrow');
	return formats.day(day, style);
}

const DAYS_WORTH_NAMING = 92;

/** An estimate is a day while it is near or in its deadline's month. Otherwise a day would be false precision. */
export function estimateName(
	formats: Formats,
	estimate: Day,
	deadline?: Day,
	style?: 'short' | 'long'
): string {
	const close = deadline !== undefined && monthOf(deadline) === monthOf(estimate);
	return close || daysBetween(formats.today, estimate) <= DAYS_WORTH_NAMING
		? formats.day(estimate, style)
		: formats.month(monthOf(estimate), style);
}

/** "€60 of €100". */
export function savedOfTarget(
	t: TFunction,
	formats: Formats,
	{ savedMinor, targetMinor }: { savedMinor: number; targetMinor: number }
): string {
	return t('common.goalProgress.savedOf', {
		saved: formats.money(savedMinor, { short: true }),
		target: formats.money(targetMinor, { short: true }),
	});
}
