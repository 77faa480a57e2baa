import type { TFunction } from 'i18next';

import { monthOf, wholeMonth, type DayRange } from '@/src/domain/calendar';
import { wholePercents } from '@/src/domain/charts/percents';
import { THE_REST, type Slice } from '@/src/domain/charts/spending';

import type { Formats } from './formats';
import { categoryName } from './names';

export function sliceName(t: TFunction, { categoryId, category }: Slice): string {
	return categoryId === THE_REST ? t('charts.rest') : categoryName(t, category);
}

/** A legend's percentages. No slice that is there reads as none of the spending, or as all of it. */
export function shareNames(
	formats: Formats,
	slices: readonly Pick<Slice, 'amountMinor'>[]
): string[] {
	return wholePercents(slices.map(({ amountMinor }) => amountMinor)).map((percent) => {
		if (percent === 0) return `<${formats.percent(1)}`;
		return percent === 100 && slices.length > 1
			? `>${formats.percent(99)}`
			: formats.percent(percent);
	});
}

export function rangeName(t: TFunction, formats: Formats, { from, to }: DayRange): string {
	const withYear = { year: 'always' } as const;
	const month = wholeMonth(monthOf(from));
	if (from === month.from && to === month.to)
		return formats.month(monthOf(from), 'long', withYear);
	if (from === to) return formats.day(from, 'long', withYear);
	return t('export.range', {
		from: formats.day(from, 'short', withYear),
		to: formats.day(to, 'short', withYear),
	});
}
