import { readWrittenAmount } from '../amount-text';
import { isClearlyDate } from '../date-text';
import type { SkipReason } from '../statement';
import { HEADER, TEXT_HEADER } from '../words/header-words';

export type Row = { line: number; cells: string[]; skip?: SkipReason };

export const MOST_COLUMNS = 200;
const FIGURE = /^[-+]?\d+$|\d\D{1,5}\d/;
const LONGEST_HEADER = 80;

/** Whether the row holds only words. */
export function isLabels(cells: string[]): boolean {
	return (
		cells.length > 1 && cells.length <= MOST_COLUMNS && !cells.some((cell) => FIGURE.test(cell))
	);
}

function namesMoney(name: string): boolean {
	return HEADER.amount.foundIn(name) || HEADER.debit.foundIn(name) || HEADER.credit.foundIn(name);
}

/** Whether the row names a column of money, and another of dates or descriptions. */
export function isHeader(cells: string[]): boolean {
	if (!isLabels(cells)) return false;
	const names = cells.filter((cell) => cell && cell.length <= LONGEST_HEADER);
	const other = names.find(HEADER.date.foundIn) ?? names.find(TEXT_HEADER.description.is);
	return other !== undefined && names.some((name) => name !== other && namesMoney(name));
}

export function isPayment(cells: string[]): boolean {
	const date = cells.slice(0, MOST_COLUMNS).findIndex(isClearlyDate);
	return date >= 0 && cells.some((cell, index) => index !== date && readWrittenAmount(cell));
}
