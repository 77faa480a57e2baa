import { readWrittenAmount, type WrittenAmount } from '../amount-text';
import { isClearlyDate, mayBeDate } from '../date-text';
import { currencyNamed } from '../words/currencies';
import { directionNamed, headsDirections } from '../words/directions';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { roleNamed, type Role } from '../words/roles';
import type { Table } from './find-table';
import { isPayment, MOST_COLUMNS } from './row-kinds';

/** What a sample of rows shows of one column. */
export type Survey = {
	index: number;
	name: string;
	/** What the name would mean above numbers. */
	role: Role;
	/** One for each sampled row. */
	cells: string[];
	/** The cells that aren't blank. */
	values: string[];
	/** One for each sampled row. */
	amounts: (WrittenAmount | undefined)[];
	holds: 'nothing' | 'dates' | 'numbers' | 'currencies' | 'directions' | 'words';
};

/** Rows from each end of the table. */
const SAMPLE = 20;

export function isBlank(cell: string): boolean {
	return cell === '' || /^(-+|[–—/]|n\/a|null)$/i.test(cell);
}

function contentOf(name: string, cells: string[], values: string[]): Survey['holds'] {
	if (cells.includes('+') && cells.every((cell) => /^[-+]?$/.test(cell))) return 'directions';
	if (values.length === 0) return 'nothing';
	const few = values.filter((_, index) => index % Math.ceil(values.length / 12) === 0);
	const mostly = (test: (value: string) => unknown): boolean =>
		few.filter(test).length * 2 > few.length;
	// A description such as "Interest to 3 Apr 2026" reads as a date too.
	const isDates = HEADER.date.foundIn(name)
		? mostly(mayBeDate)
		: mostly(isClearlyDate) && !TEXT_HEADER.description.foundIn(name);
	if (isDates) return 'dates';
	if (TEXT_HEADER.currency.is(name) && mostly((value) => /^(\d{3}|\D+)$/.test(value)))
		return 'currencies';
	if (mostly(readWrittenAmount)) return 'numbers';
	if (mostly(currencyNamed)) return 'currencies';
	// A column of types may hold the odd direction word among many others.
	const isNamed = headsDirections(name) && !TEXT_HEADER.type.is(name);
	return (isNamed ? values.some(directionNamed) : mostly(directionNamed))
		? 'directions'
		: 'words';
}

export function surveyColumns({ header, rows, width }: Table): Survey[] {
	const own = rows.filter((row) => !row.skip).map((row) => row.cells);
	const ends = own.length > 2 * SAMPLE ? [...own.slice(0, SAMPLE), ...own.slice(-SAMPLE)] : own;
	const payments = ends.filter(isPayment);
	const sample = payments.length > 0 ? payments : ends;
	const length = Math.min(MOST_COLUMNS, Math.max(width, header.length));
	const columns = Array.from({ length }, (_, index) => index);

	// A rare status, a price abroad or money in may be only in the middle of a long table.
	for (const index of own === ends ? [] : columns) {
		const [first = []] = sample;
		const twin = columns.find((other) => sample.every((row) => row[other] === row[index]));
		const surprises = [
			(row: string[]) => /[^0.,]/.test(row[index] ?? ''),
			(row: string[]) => row[index] !== first[index],
			(row: string[]) => row[index] !== row[twin ?? index],
		].slice(0, twin === index ? 2 : 3);
		const unseen = surprises.find((isSurprise) => !sample.some(isSurprise));
		const found = unseen && own.find(unseen);
		if (found && isPayment(found)) sample.push(found);
	}

	return columns.map((index) => {
		const name = header[index] ?? '';
		const cells = sample.map((row) => row[index] ?? '');
		const values = cells.filter((cell) => !isBlank(cell));
		const holds = contentOf(name, cells, values);
		const amounts = holds === 'numbers' ? cells.map(readWrittenAmount) : [];
		return { index, name, role: roleNamed(name), cells, values, holds, amounts };
	});
}

/** The first of the columns that score highest. */
export function best<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
	const scores = items.map(score);
	return items[scores.indexOf(Math.max(...scores))];
}

export const variety = ({ values }: Survey): number => new Set(values).size;

/** All the columns that score highest. */
export function leaders(columns: Survey[], score: (column: Survey) => number): Survey[] {
	const scores = columns.map(score);
	return columns.filter((_, at) => scores[at] === Math.max(...scores));
}
