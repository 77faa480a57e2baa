import {
	addMonths,
	monthOf,
	shiftMonth,
	wholeMonth,
	type Day,
	type DayRange,
	type Month,
} from '../calendar';
import { inListOrder } from '../categories';
import type { Id } from '../ids';
import { sumOf } from '../money/amount';
import { buildPage, type Ledger, type MonthPage } from '../notebook/ledger';
import { spendingByCategory } from '../overview';
import type { Category } from '../records';
import type { Books } from './books';

export type Slice = {
	categoryId: Id;
	/** Missing while a child's category is still on its way to the parent. */
	category?: Category;
	amountMinor: number;
	/** Of all spending, from 0 to 1. */
	share: number;
};

/** The range's months that have entries, oldest first. Those at its ends hold only its own days. */
export function pagesWithin(entries: Ledger, { from, to }: DayRange): MonthPage[] {
	const [first, last] = [monthOf(from), monthOf(to)];
	const trim = (page: MonthPage): MonthPage => {
		const kept = page.entries.filter(({ date }) => date >= from && date <= to);
		return kept.length === page.entries.length ? page : buildPage(page.month, kept);
	};
	return entries.pages
		.filter(({ month }) => month >= first && month <= last)
		.map((page) => (page.month === first || page.month === last ? trim(page) : page))
		.filter((page) => page.entries.length > 0)
		.reverse();
}

export type Totals = Pick<MonthPage, 'incomeMinor' | 'spendMinor'> & { adjustedMinor: number };

export function totalsOf(pages: readonly MonthPage[]): Totals {
	const incomeMinor = sumOf(pages, (page) => page.incomeMinor);
	const spendMinor = sumOf(pages, (page) => page.spendMinor);
	const adjustedMinor = sumOf(pages, (page) => page.netMinor) - incomeMinor + spendMinor;
	return { incomeMinor, spendMinor, adjustedMinor };
}

function spentWithin(entries: Ledger, range: DayRange): Map<Id, number> {
	const spent = new Map<Id, number>();
	for (const page of pagesWithin(entries, range))
		spendingByCategory(page).forEach((minor, id) =>
			spent.set(id, (spent.get(id) ?? 0) + minor)
		);
	return spent;
}

/** Largest first. Equal ones go by the category list, so a picture doesn't depend on ids. */
export function spendingSlices({ entries, categories }: Books, range: DayRange): Slice[] {
	const spent = [...spentWithin(entries, range)];
	const totalMinor = sumOf(spent, ([, minor]) => minor);
	const places = new Map(inListOrder(categories.all()).map(({ id }, place) => [id, place]));
	const placeOf = ({ categoryId }: Slice): number => places.get(categoryId) ?? places.size;
	return spent
		.map(([categoryId, amountMinor]) => ({
			categoryId,
			category: categories.get(categoryId),
			amountMinor,
			share: amountMinor / totalMinor,
		}))
		.sort((a, b) => b.amountMinor - a.amountMinor || placeOf(a) - placeOf(b));
}

/** The id of the slice that `foldSlices` makes of the smallest ones. */
export const THE_REST = 'rest';

export function foldSlices(slices: readonly Slice[], most: number): readonly Slice[] {
	if (slices.length <= most) return slices;
	const amountMinor = totalOf(slices.slice(most - 1));
	const rest = { categoryId: THE_REST, amountMinor, share: amountMinor / totalOf(slices) };
	return [...slices.slice(0, most - 1), rest];
}

export function totalOf(slices: readonly Slice[]): number {
	return sumOf(slices, (slice) => slice.amountMinor);
}

export type SpendingChange = {
	/** This month is compared up to today, and an earlier one whole. */
	span: 'soFar' | 'whole';
	differenceMinor: number;
	/** The category that moved most in the same direction. */
	categoryId?: Id;
};

/** Against the month before. Undefined if that had no entry by the same day, or neither has a spend. */
export function spendingChange(
	entries: Ledger,
	month: Month,
	today: Day
): SpendingChange | undefined {
	if (month > monthOf(today)) return undefined;
	const span = month === monthOf(today) ? 'soFar' : 'whole';
	const [now, before] = [wholeMonth(month), wholeMonth(shiftMonth(month, -1))];
	if (span === 'soFar') [now.to, before.to] = [today, addMonths(today, -1)];
	if (entries.within(before).every(({ source }) => source === 'adjustment')) return undefined;

	const moves = spentWithin(entries, now);
	spentWithin(entries, before).forEach((minor, id) =>
		moves.set(id, (moves.get(id) ?? 0) - minor)
	);
	if (moves.size === 0) return undefined;
	const differenceMinor = sumOf([...moves], ([, minor]) => minor);
	const [largest] = [...moves].sort(([, a], [, b]) => (b - a) * Math.sign(differenceMinor));
	return { span, differenceMinor, categoryId: largest?.[0] };
}

export type LimitUse = { category: Category; limitMinor: number; spentMinor: number };

/** Each limit against the month's spending, the most used first. */
export function limitUses({ entries, categories }: Books, month: Month): LimitUse[] {
	const spent = spendingByCategory(entries.page(month));
	return inListOrder(categories.all())
		.flatMap((category) => {
			const { id, limitMinor, archived } = category;
			return limitMinor && !archived
				? [{ category, limitMinor, spentMinor: spent.get(id) ?? 0 }]
				: [];
		})
		.sort((a, b) => b.spentMinor / b.limitMinor - a.spentMinor / a.limitMinor);
}
