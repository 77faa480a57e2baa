import type { Columns } from '@/src/domain/imports/records';
import { stretch, type Work } from '@/src/domain/imports/work';

import { STATEMENT_LIMITS } from '../limits';
import type { Refusal } from '../statement';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { findTable, type Table } from './find-table';
import { guessColumns } from './guess-columns';
import { isOwnExport, OWN_COLUMNS } from './own-export';
import { splitRows } from './split-rows';
import { surveyColumns } from './survey';

export type CsvFile = Table & {
	/** The guessed mapping. */
	columns: Columns;
	/** False if a person should check the guess. */
	sure: boolean;
	/** A cell from each column, to show what it holds. */
	examples: string[];
	dateColumns: number[];
	isOwnExport: boolean;
};

/** With room for titles and footers. */
const MOST_LINES = STATEMENT_LIMITS.rows + 1000;

export function* scanCsv(text: string): Work<CsvFile | Refusal> {
	if (text.split('\n', MOST_LINES + 1).length > MOST_LINES) return 'tooBig';
	const rows = yield* stretch(0, 0.8, splitRows(text));
	const table = yield* stretch(0.8, 1, findTable(rows));
	if (!table) return 'notAStatement';
	if (table.rows.length === 0) return 'noPayments';
	const surveys = surveyColumns(table);
	const used = surveys.filter(({ holds }) => holds !== 'nothing').map(({ name }) => name);
	const { security, quantity, transfer } = TEXT_HEADER;
	const hasTrades = used.some(security.starts) && used.some(quantity.foundIn);
	if (hasTrades && !table.header.some(transfer.foundIn)) return 'investment';
	const isOwn = isOwnExport(table);
	return {
		...table,
		...(isOwn ? { columns: OWN_COLUMNS, sure: true } : guessColumns(surveys)),
		isOwnExport: isOwn,
		examples: surveys.map(({ values }) => values[0]?.slice(0, 80) ?? ''),
		dateColumns: surveys
			.filter(({ holds, name }) => holds === 'dates' && HEADER.date.foundIn(name))
			.map(({ index }) => index),
	};
}
