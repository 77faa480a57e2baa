import type { Columns } from '@/src/domain/imports/records';
import { remembering } from '@/src/work/remembering';

import type { Draft } from '../assemble';
import type { SkipReason } from '../statement';
import { CELL } from '../words/cell-words';
import { HEADER } from '../words/header-words';
import { statusesUnder, statusNamed, type Status } from '../words/statuses';
import type { Table } from './find-table';
import type { Row } from './row-kinds';

const unbooked = (status: Status | undefined): SkipReason | undefined =>
	status === 'booked' ? undefined : status;

/** What a row without a date is. Banks put a word such as "Pending" in the date's place. */
function undatedKind({ cells, amountMinor }: Draft, dateCell: string): SkipReason | undefined {
	const status = unbooked(statusNamed(dateCell));
	if (status || (/\d/.test(dateCell) && amountMinor !== undefined)) return status;
	const text = cells.join(' ').slice(0, 200);
	const isSum =
		HEADER.balance.foundIn(text) || CELL.balance.foundIn(text) || CELL.total.starts(text);
	if (isSum) return 'balance';
	return amountMinor === undefined ? 'notAPayment' : undefined;
}

/** Whether a cell such as "initial_balance" or "Total" marks its row as a sum of others. */
function namesSum(cell: string): boolean {
	return /^\D+$/.test(cell) && (HEADER.balance.foundIn(cell) || CELL.total.is(cell));
}

/** An unquoted separator pushes cells out of their columns, and a cut-off file loses digits. */
function damageTest({ header, width, rows }: Table, columns: Columns): (draft: Draft) => boolean {
	const money = Math.max(columns.amount ?? -1, columns.debit ?? -1, columns.credit ?? -1);
	const named = header.length || width;
	const endsInText = Math.max(columns.description ?? -1, columns.details ?? -1) === named - 1;
	const lastLine = rows.at(-1)?.line;

	return ({ cells, line }) => {
		if (cells.length < width) {
			const endsInAmount = line === lastLine && cells.length === money + 1;
			return endsInAmount && !/[.,]\d\d$/.test(cells[money] ?? '');
		}
		if (cells.length <= named) return false;
		const amountIsSplit = /^[^.,]*\d,\d[\d.]*$/.test(cells.slice(money, money + 2).join());
		const mayHaveSpilt = columns.amount === undefined && cells[(columns.description ?? 0) + 1];
		const mayHaveMoved = Boolean(mayHaveSpilt) || cells.slice(width).some(Boolean);
		return amountIsSplit || (cells.length > width && mayHaveMoved && !endsInText);
	};
}

/** A second date that is missing just where the balance is: the day of booking, yet to come. */
function bookingColumn(
	rows: Row[],
	dateColumns: number[],
	{ date = -1, balance }: Columns
): number | undefined {
	if (balance === undefined || !rows.some(({ cells }) => cells[balance])) return;
	return dateColumns.find(
		(index) =>
			index !== date &&
			rows.every(({ cells }) => !cells[date] || !cells[index] === !cells[balance])
	);
}

/** Gives the test for rows that only a CSV file can have wrong. */
export function rowFaults(
	table: Table & { dateColumns: number[] },
	columns: Columns
): (draft: Draft) => SkipReason | undefined {
	const statusOf = remembering(statusesUnder(table.header[columns.status ?? -1]));
	const isSum = remembering(namesSum);
	const isDamaged = damageTest(table, columns);
	const otherDates = table.dateColumns.filter((index) => index !== columns.date);
	const booking = bookingColumn(table.rows, table.dateColumns, columns);

	return (draft) => {
		const cell = (index: number | undefined): string =>
			index === undefined ? '' : (draft.cells[index] ?? '');
		const undated = otherDates.find((index) => /^\D+$/.test(cell(index)));
		const status = unbooked(statusOf(cell(columns.status)) ?? statusOf(cell(undated)));
		if (status) return status;
		if (draft.date === undefined) return undatedKind(draft, cell(columns.date));
		if (!draft.description && draft.cells.some(isSum)) return 'balance';
		// A memo posting is a hold, which hasn't moved any money.
		if (cell(columns.direction) === 'Memo' || (booking !== undefined && !cell(booking)))
			return 'pending';
		return isDamaged(draft) ? 'damaged' : undefined;
	};
}
