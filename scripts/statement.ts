// Prints what the app's reader makes of each file, as one line of JSON: npm run statement -- FILE...
import { readFileSync } from 'node:fs';

import { localDay } from '@/src/domain/calendar';
import { openStatement, readStatement } from '@/src/formats/statements/open-statement';
import { finish } from '@/src/work/steps';

function report(path: string): object {
	const file = finish(openStatement(readFileSync(path)));
	if (typeof file === 'string') return { error: file };
	const statement = finish(readStatement(file, { today: localDay(new Date()) }));
	const { rows, skipped, questions } = statement;
	const asksForColumns = file.format === 'csv' && !file.sure;
	return {
		rows: rows.map(({ date, amountMinor, description }) => ({
			date,
			amountMinor,
			description,
		})),
		skipped: skipped.map(({ line, reason }) => ({ line, reason })),
		questions: [...(asksForColumns ? ['columns'] : []), ...questions.map(({ kind }) => kind)],
	};
}

for (const path of process.argv.slice(2)) console.log(JSON.stringify(report(path)));
