import type { Columns } from '@/src/domain/imports/records';
import { remembering } from '@/src/domain/imports/remembering';

import type { Draft } from '../assemble';
import type { SkipReason } from '../statement';
import { CELL } from '../words/cell-words';
import { HEADER } from '../words/header-words';
import type { Table } from './find-table';

function statusNamed(text: string): SkipReason | undefined {
	if (CELL.declined.foundIn(text)) return 'declined';
	return CELL.pending.foundIn(text) ? 'pending' : undefined;
}

/** What a row without a date is. Banks put a word such as "Pending" in the date's place. */
function undatedKind({ cells, amountMinor }: Draft, dateCell: string): SkipReason | undefined {
	const status = statusNamed(dateCell);
	if (status || (/\d/.test(dateCell) && amountMinor !== undefined)) return status;
	const text = cells.join(' ').slice(0, 200);
	if (HEADER.balance.foundIn(text) || CELL.total.starts(text)) return 'balance';
	return amountMinor === undefined ? 'notAPayment' : undefined;
}

/** Gives the test for rows that only a CSV file can have wrong. */
export function rowFaults(
	{ header, width, rows }: Table,
	columns: Columns
): (draft: Draft) => SkipReason | undefined {
	const statusOf = remembering(statusNamed);
	const lastMoney = Math.max(columns.amount ?? -1, columns.debit ?? -1, columns.credit ?? -1);
	const named = header.length || width;
	const endsInText = Math.max(columns.description ?? -1, columns.details ?? -1) === named - 1;
	const lastLine = rows.at(-1)?.line;

	/** An unquoted separator pushes cells out of their columns, and a cut-off file loses digits. */
	function isDamaged({ cells, line }: Draft): boolean {
		if (cells.length < width)
			return (
				line === lastLine &&
				cells.length === lastMoney + 1 &&
				!/[.,]\d\d$/.test(cells[lastMoney] ?? '')
			);
		if (cells.length <= named) return false;
		const amountIsSplit = /^[^.,]*\d,\d[\d.]*$/.test(
			cells.slice(lastMoney, lastMoney + 2).join()
		);
		return (
			amountIsSplit ||
			(!endsInText &&
				cells.length > width &&
				(columns.amount === undefined || cells.slice(width).some(Boolean)))
		);
	}

	return (draft) => {
		const { cells } = draft;
		const status =
			columns.status === undefined ? undefined : statusOf(cells[columns.status] ?? '');
		if (status) return status;
		// A memo posting is a hold, which hasn't moved any money.
		if (columns.direction !== undefined && cells[columns.direction] === 'Memo')
			return 'pending';
		if (draft.date === undefined) return undatedKind(draft, cells[columns.date ?? -1] ?? '');
		return isDamaged(draft) ? 'damaged' : undefined;
	};
}
