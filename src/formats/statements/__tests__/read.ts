import { finish } from '@/src/work/steps';

import { openStatement, readStatement } from '../open-statement';
import type { ReadOptions } from '../statement';

/** What most of the small files hold, each in its own way. */
export const CLEAN = {
	dates: ['2026-03-04', '2026-03-25'],
	amounts: [-450, 2000],
	descriptions: ['Kiosk', 'Shop refund'],
	asks: [],
};

/** A CSV file whose rows are all on one day. */
export function dated(header: string, ...rows: string[]): string {
	return [`Date,${header}`, ...rows.map((row) => `2026-03-04,${row}`)].join('\n');
}

/** Text may be indented with tabs, as in a template string. */
export function open(file: string | Uint8Array) {
	const bytes =
		typeof file === 'string'
			? Buffer.from(file.replace(/^\n|^\t+/g, '').replace(/^\t+/gm, ''))
			: file;
	return finish(openStatement(bytes));
}

export function read(file: string | Uint8Array, options: Partial<ReadOptions> = {}) {
	const opened = open(file);
	if (typeof opened === 'string') throw new Error(`Refused: ${opened}`);
	const statement = finish(readStatement(opened, { today: '2027-01-08', ...options }));
	const doubtsColumns = opened.format === 'csv' && !opened.sure;
	return {
		...statement,
		dates: statement.rows.map((row) => row.date),
		amounts: statement.rows.map((row) => row.amountMinor),
		descriptions: statement.rows.map((row) => row.description),
		skips: statement.skipped.map(({ line, reason }) => `${line} ${reason}`),
		asks: [
			...(doubtsColumns ? ['columns'] : []),
			...statement.questions.map(({ kind }) => kind),
		],
	};
}
