import { CELL } from './cell-words';
import { TEXT_HEADER } from './header-words';

export type Status = 'booked' | 'pending' | 'declined';

export function statusNamed(text: string): Status | undefined {
	if (CELL.declined.foundIn(text)) return 'declined';
	if (CELL.pending.foundIn(text)) return 'pending';
	// One that is "not refunded" or "not reconciled" may well have been made, and is asked about.
	if (CELL.booked.foundIn(text) && CELL.not.starts(text)) return 'pending';
	const isBooked = CELL.booked.foundIn(text) || CELL.paid.foundIn(text);
	return isBooked && !CELL.not.foundIn(text) ? 'booked' : undefined;
}

/** Gives the reader of a column's statuses. Under a header such as "Pending" they are yes and no. */
export function statusesUnder(name = ''): (cell: string) => Status | undefined {
	const flagged = isUnbookedWord(name) ? statusNamed(name) : undefined;
	return (cell) => {
		if (flagged && /^(true|yes|y|1|x)$/i.test(cell)) return flagged;
		return flagged && /^(false|no|n|0)$/i.test(cell) ? 'booked' : statusNamed(cell);
	};
}

export function isUnbookedWord(text: string): boolean {
	return CELL.pending.is(text) || CELL.declined.is(text);
}

/** Whether a header is like "Status", "Pending" or "Declined reason". */
export function headsStatus(name: string): boolean {
	return TEXT_HEADER.status.foundIn(name) || isUnbookedWord(name) || CELL.declined.starts(name);
}
