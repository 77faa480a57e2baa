import type { Columns } from '@/src/domain/imports/records';
import { stretch, type Work } from '@/src/work/steps';

import { STATEMENT_LIMITS } from '../limits';
import type { Refusal } from '../statement';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { findTable, type Table } from './find-table';
import { guessColumns, guessPayer } from './guess-columns';
import { mendRows } from './mend-rows';
import { isOwnExport, OWN_COLUMNS } from './own-export';
import { isLabels } from './row-kinds';
import { splitRows } from './split-rows';
import { surveyColumns, type Survey } from './survey';

export type CsvFile = Table & {
	/** The guessed mapping. */
	columns: Columns;
	/** False if a person should check the guess. */
	sure: boolean;
	/** A cell from each column, to show what it holds. */
	examples: string[];
	dateColumns: number[];
	/** Stands in for the guessed description where money came in. */
	payerColumn?: number;
	isOwnExport: boolean;
};

/** With room for titles and footers. */
const MOST_LINES = STATEMENT_LIMITS.rows + 1000;

function namesTrades(names: string[]): boolean {
	const { security, quantity, type } = TEXT_HEADER;
	return (
		names.some(quantity.foundIn) &&
		names.some((name) => security.foundIn(name) && !type.foundIn(name))
	);
}

/** A bank account that can also hold shares is still a bank account. */
function isInvestment({ titles, header }: Table, surveys: Survey[]): boolean {
	const codes = surveys.find(
		({ name, holds }) =>
			/^(isin|cusip)$/i.test(name) || (holds === 'words' && /^(symbol|ticker)$/i.test(name))
	);
	if (codes && codes.values.length * 2 > codes.cells.length) return true;
	const used = surveys.filter(({ holds }) => holds !== 'nothing').map(({ name }) => name);
	const above = titles
		.map(({ cells }) => cells)
		.filter((cells) => cells.length > 4 && isLabels(cells));
	return [used, ...above].some(namesTrades) && !header.some(TEXT_HEADER.transfer.foundIn);
}

export function* scanCsv(text: string): Work<CsvFile | Refusal> {
	if (text.split('\n', MOST_LINES + 1).length > MOST_LINES) return 'tooBig';
	const rows = yield* stretch(0, 0.8, splitRows(text));
	const table = yield* stretch(0.8, 1, findTable(rows));
	if (!table) return 'notAStatement';
	if (table.rows.length === 0) return 'noPayments';
	const surveys = surveyColumns(table);
	if (isInvestment(table, surveys)) return 'investment';
	const isOwn = isOwnExport(table);
	return {
		...table,
		rows: mendRows(table, surveys),
		...(isOwn ? { columns: OWN_COLUMNS, sure: true } : guessColumns(surveys)),
		isOwnExport: isOwn,
		examples: surveys.map(({ values }) => values[0]?.slice(0, 80) ?? ''),
		payerColumn: guessPayer(surveys)?.index,
		dateColumns: surveys
			.filter(
				({ holds, name }) =>
					holds === 'dates' &&
					(HEADER.date.foundIn(name) || HEADER.sideDate.foundIn(name))
			)
			.map(({ index }) => index),
	};
}
