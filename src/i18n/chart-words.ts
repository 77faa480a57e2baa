import type { TFunction } from 'i18next';

import { monthOf, wholeMonth, type DayRange } from '@/src/domain/calendar';
import { THE_REST, type Slice } from '@/src/domain/charts/spending';

import type { Formats } from './formats';
import { categoryName } from './names';

export function sliceName(t: TFunction, { categoryId, category }: Slice): string {
	return categoryId === THE_REST ? t('charts.rest') : categoryName(t, category);
}

/** Rounding never makes a slice that is there read as none of the spending, or as all of it. */
export function shareName(formats: Formats, { share }: Slice): string {
	if (share < 0.005) return `<${formats.percent(1)}`;
	return share >= 0.995 && share < 1 ? `>${formats.percent(99)}` : formats.percent(share * 100);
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
