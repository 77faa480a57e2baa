import { inSteps, stretch, type Work } from '@/src/work/steps';

import { isOffered, presetCategory } from '../categories';
import type { Id } from '../ids';
import type { Notebook } from '../notebook/notebook';
import { categoryGuesser } from './auto-category';
import { duplicateFinder, type Duplicate } from './duplicates';
import type { FileCategories } from './file-categories';
import { keywordReader, shopOf } from './keywords';
import { typeOf, type StatementRow } from './statement-row';

/** A row of the preview. */
export type ReviewRow = {
	/** Its place in the preview. */
	index: number;
	payment: StatementRow;
	hash: string;
	/** Empty if the description names none. */
	shop: string;
	duplicate: Duplicate | undefined;
	ticked: boolean;
	categoryId: Id;
	/** Whether a person chose the category. */
	chosen: boolean;
};

/** Gives each row its category and flags the duplicates, which start unticked. */
export function* reviewRows(
	notebook: Notebook,
	payments: readonly StatementRow[],
	hashes: readonly string[],
	fileCategories: FileCategories
): Work<ReviewRow[]> {
	const findDuplicate = yield* stretch(0, 0.3, duplicateFinder(notebook.entries, payments));
	const keywordsOf = keywordReader(payments.map(({ description }) => description));
	const guess = yield* stretch(0.3, 0.5, categoryGuesser(notebook, keywordsOf));
	const other = presetCategory(notebook, 'other');

	function categoryOf(payment: StatementRow, keywords: string[]): Id {
		const named = payment.category ? fileCategories.named(payment.category) : undefined;
		if (named && fileCategories.trusted) return named.id;
		const type = typeOf(payment);
		return guess(type, keywords) ?? (named && isOffered(named, type) ? named : other).id;
	}

	const rows: ReviewRow[] = [];
	const review = inSteps(payments, (payment, index) => {
		const hash = hashes[index] ?? '';
		const keywords = keywordsOf(payment.description);
		const duplicate = findDuplicate(payment, hash);
		const categoryId = categoryOf(payment, keywords);
		const shop = shopOf(keywords);
		rows.push({
			index,
			payment,
			hash,
			shop,
			duplicate,
			ticked: !duplicate,
			categoryId,
			chosen: false,
		});
	});
	yield* stretch(0.5, 1, review);
	return rows;
}

export function changeRows(
	rows: readonly ReviewRow[],
	changed: readonly ReviewRow[],
	change: { ticked: boolean } | { categoryId: Id; chosen: true }
): ReviewRow[] {
	const next = rows.slice();
	for (const { index } of changed) next[index] = { ...(rows[index] as ReviewRow), ...change };
	return next;
}

/** Carries ticks and chosen categories over to the same file read another way, where they still fit. */
export function keepChoices(before: readonly ReviewRow[], after: ReviewRow[]): ReviewRow[] {
	const keyOf = ({ payment }: ReviewRow): string =>
		`${payment.line}/${payment.amountMinor}/${payment.description}`;
	const isReticked = (row: ReviewRow): boolean => row.ticked === Boolean(row.duplicate);
	const edited = new Map(
		before.filter((row) => row.chosen || isReticked(row)).map((row) => [keyOf(row), row])
	);
	if (edited.size === 0) return after;
	return after.map((row) => {
		const old = edited.get(keyOf(row));
		if (!old) return row;
		const { categoryId, chosen } = old.chosen ? old : row;
		return { ...row, categoryId, chosen, ticked: (isReticked(old) ? old : row).ticked };
	});
}

/** The shop's other rows that a category chosen for `row` could also go to. */
export function sameShop(rows: readonly ReviewRow[], row: ReviewRow, categoryId: Id): ReviewRow[] {
	if (!row.shop) return [];
	return rows.filter(
		(other) =>
			other.shop === row.shop &&
			other.index !== row.index &&
			other.categoryId !== categoryId &&
			typeOf(other.payment) === typeOf(row.payment)
	);
}

export type TickedTotals = { count: number; inMinor: number; outMinor: number };

export function tickedTotals(rows: readonly ReviewRow[]): TickedTotals {
	const totals = { count: 0, inMinor: 0, outMinor: 0 };
	for (const { ticked, payment } of rows) {
		if (!ticked) continue;
		totals.count++;
		if (payment.amountMinor > 0) totals.inMinor += payment.amountMinor;
		else totals.outMinor -= payment.amountMinor;
	}
	return totals;
}
