import { stretch, type Work } from '@/src/work/steps';

import { signed } from '../amount-column';
import { readWrittenAmount } from '../amount-text';
import { assemble, markUnusable, type Draft } from '../assemble';
import { readDateColumn } from '../date-column';
import type { ReadOptions, Statement } from '../statement';
import { directionNamed } from '../words/directions';
import { TEXT_HEADER } from '../words/header-words';
import type { Table } from './find-table';

/** Kelumo writes Date, Type, Amount, Currency, Category, Note and Goal, in any language. */
export const OWN_COLUMNS = { date: 0, amount: 2, currency: 3, category: 4, description: 5 };
const OWN_ROW = /^\d{4}-\d\d-\d\d;[^;]+;-?\d+[.,]\d\d;[A-Z]{3};/;

export function isOwnExport({ header, rows }: Table): boolean {
	if (header.length !== 7 || !TEXT_HEADER.category.foundIn(header[4] ?? '')) return false;
	if (TEXT_HEADER.status.foundIn(header.join(' '))) return false;
	const unsigned = rows.filter(({ cells }) => !cells[2]?.startsWith('-'));
	const types = new Set(unsigned.map(({ cells }) => cells[1] ?? ''));
	return (
		rows.every(({ cells }) => OWN_ROW.test(cells.join(';'))) &&
		[...types].every((type) => directionNamed(type) !== -1)
	);
}

/** Nothing in our own export is in doubt, and its notes are a person's own words. */
export function* readOwnExport({ rows }: Table, options: ReadOptions): Work<Statement> {
	const dates = rows.map(({ cells }) => cells[0] ?? '');
	const { days } = yield* stretch(0, 0.5, readDateColumn(dates, options));
	const drafts = rows.map(({ line, cells }, row): Draft => {
		const [, , written = '', currency, category, description = ''] = cells;
		const amount = readWrittenAmount(written);
		const amountMinor = amount && signed(amount);
		return {
			line,
			cells,
			date: days[row],
			amountMinor,
			currency,
			category,
			description,
			isOwn: true,
		};
	});
	yield* stretch(0.5, 1, markUnusable(drafts, options.today));
	const statement = assemble(drafts, [], options);
	for (const row of statement.rows) if (!row.category) row.isAdjustment = true;
	return { ...statement, isOwnExport: true };
}
