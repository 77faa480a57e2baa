import { readWrittenAmount } from '../amount-text';
import { mayBeDate } from '../date-text';
import type { Table } from './find-table';
import type { Row } from './row-kinds';
import { isBlank, type Survey } from './survey';

const isWords = (cell: string): boolean =>
	!isBlank(cell) && !readWrittenAmount(cell) && !mayBeDate(cell);

/** Joins up words that an unquoted separator has split, where they spill into a column of figures. */
export function mendRows({ rows, width }: Table, surveys: Survey[]): Row[] {
	const figures = surveys.filter(({ holds }) => holds === 'numbers' || holds === 'dates');
	const spillIn = (cells: string[]): number =>
		figures.find(({ index }) => isWords(cells[index] ?? ''))?.index ?? -1;

	return rows.map((row) => {
		const surplus = row.cells.length - width;
		const at = surplus > 0 && !row.skip ? spillIn(row.cells) - 1 : -1;
		if (surveys[at]?.holds !== 'words') return row;
		const cells = [...row.cells];
		cells[at] = [cells[at], ...cells.splice(at + 1, surplus)].join(', ');
		// The last of the joined cells must be words too, or an amount might be among them.
		return spillIn(cells) < 0 && isWords(row.cells[at + surplus] ?? '')
			? { ...row, cells }
			: row;
	});
}
