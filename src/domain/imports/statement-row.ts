import type { Day } from '../calendar';
import type { EntryType } from '../records';

/** One payment, as read from a file. */
export type StatementRow = {
	/** Where it starts in the file, from 1. Several rows may share a line. */
	line: number;
	date: Day;
	/** Hundredths, below zero for money out. */
	amountMinor: number;
	description: string;
	/** The file's own name for its category. */
	category?: string;
	/** From "Count my money", in Kelumo's own export. */
	isAdjustment?: boolean;
};

export function typeOf(row: Pick<StatementRow, 'amountMinor'>): EntryType {
	return row.amountMinor > 0 ? 'income' : 'spend';
}
