import { inSteps, type Work } from '@/src/work/steps';

import { readWrittenAmount } from '../amount-text';
import { CELL } from '../words/cell-words';
import { HEADER } from '../words/header-words';
import { isHeader, isLabels, isPayment, type Row } from './row-kinds';

export type Table = {
	/** The rows above the header. */
	titles: Row[];
	/** Empty if the file has no header. */
	header: string[];
	/** The rows after the header, footers included, and other tables' rows, to be listed as skipped. */
	rows: Row[];
	/** How many cells most rows have. */
	width: number;
};

/** A column from top to bottom, or nothing for no column. */
export function cellsAt({ rows }: Table, index = -1): string[] {
	return index < 0 ? [] : rows.map((row) => (row.skip ? '' : (row.cells[index] ?? '')));
}

type Section = { header: string[]; key: string; rows: Row[] };

/** How far down a table with no known header may start. */
const LONGEST_PREAMBLE = 200;

const filled = (cells: string[]): number => cells.filter(Boolean).length;

export function commonest<Value>(counted: [Value, number][]): Value | undefined {
	const totals = new Map<Value, number>();
	for (const [value, count] of counted) totals.set(value, (totals.get(value) ?? 0) + count);
	return [...totals].sort((a, b) => b[1] - a[1])[0]?.[0];
}

function usualWidth(payments: Row[]): number {
	return commonest(payments.map(({ cells }) => [cells.length, 1])) ?? 0;
}

/** A sheet's merged cells can leave each name beside its column, which shows in the dates' name. */
function realigned(header: string[], payments: Row[]): string[] {
	const isUsed = (index: number): boolean => payments.some(({ cells }) => cells[index]);
	if (isUsed(header.findIndex(HEADER.date.foundIn))) return header;
	const names = [...header];
	header.forEach((name, index) => {
		const home = [index - 1, index + 1].find((beside) => !names[beside] && isUsed(beside));
		if (home !== undefined && !isUsed(index)) [names[home], names[index]] = [name, ''];
	});
	return names;
}

/** The rows outside any table that may be payments. A lone one is a title with the balance. */
function strays(titles: Row[]): Row[] {
	const rows = titles.filter(({ cells }) => filled(cells) > 2 && cells.some(readWrittenAmount));
	const skip =
		rows.filter(({ cells }) => isPayment(cells)).length > 1 ? 'otherTable' : 'notAPayment';
	return rows.map((row) => ({ ...row, skip }));
}

/** For a file with no header, or one in words that we don't know. */
function unnamedTable(rows: Row[]): Table | undefined {
	const start = rows.slice(0, LONGEST_PREAMBLE);
	const payments = start.filter(({ cells }) => isPayment(cells));
	const width = usualWidth(payments);
	const first = payments.find(({ cells }) => cells.length >= width - 1);
	if (!first) return;
	const at = rows.indexOf(first);
	const above = rows[at - 1]?.cells ?? [];
	const header = isLabels(above) && filled(above) > Math.max(1, width / 2) ? above : [];
	const titles = rows.slice(0, at);
	return { titles, header, rows: [...strays(titles), ...rows.slice(at)], width };
}

/** Whether the row is a title such as "Pending payments", rather than a sentence about them. */
function titlesPending(row: Row | undefined): boolean {
	const [title = '', ...more] = row?.cells.filter(Boolean) ?? [];
	return more.length === 0 && !/[.。]$/.test(title) && CELL.pending.starts(title);
}

/** Finds the table of payments among a file's titles, summaries and other tables. */
export function* findTable(rows: Row[]): Work<Table | undefined> {
	const titles: Row[] = [];
	const sections: Section[] = [];
	let isPending = false;
	yield* inSteps(rows, (row, index) => {
		if (!isHeader(row.cells)) {
			const title = row.cells[0];
			if (title && !row.cells[1] && sections.length > 0 && filled(row.cells) === 1) {
				// Further down, a line such as "Authorisation 1234" carries on a description.
				const mayOpen = sections.at(-1)?.rows.length === 0 || /^pending/i.test(title);
				isPending = mayOpen && (isPending || titlesPending(row));
			}
			(sections.at(-1)?.rows ?? titles).push(isPending ? { ...row, skip: 'pending' } : row);
			return;
		}
		isPending = titlesPending(rows[index - 1]);
		sections.push({ header: row.cells, key: row.cells.join(' ').trim(), rows: [] });
	});

	const paymentsIn = (section: Section): Row[] =>
		section.rows.slice(0, 12).filter(({ cells }) => isPayment(cells));
	const used = sections.filter((section) => paymentsIn(section).length > 0);
	const unnamed = used.length === 0 ? unnamedTable(rows) : undefined;
	// Without a header above it, a lone dated figure is the balance in a title.
	if (unnamed && !unnamed.rows.slice(0, 12).some(({ cells }) => isHeader(cells))) return unnamed;

	const tables = used.length > 0 ? used : sections;
	const key = commonest(tables.map((each) => [each.key, each.rows.length * each.header.length]));
	const main = tables.find((section) => section.key === key);
	if (!main) return;
	const payments = paymentsIn(main);
	return {
		titles,
		header: realigned(main.header, payments),
		width: usualWidth(payments) || main.header.length,
		rows: strays(titles).concat(
			sections.flatMap((section) => {
				if (section.key === key) return section.rows;
				if (paymentsIn(section).length === 0) return strays(section.rows);
				return section.rows.map((row): Row => ({ ...row, skip: row.skip ?? 'otherTable' }));
			})
		),
	};
}
