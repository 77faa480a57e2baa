import type { Day } from '../calendar';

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
};
