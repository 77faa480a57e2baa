import type { Columns } from '@/src/domain/imports/records';
import { remembering } from '@/src/domain/imports/remembering';
import { inSteps, stretch, type Work } from '@/src/domain/imports/work';

import { readAmountColumns, signed } from '../amount-column';
import { assemble, joinDescription, markUnusable, type Draft } from '../assemble';
import { settleSign } from '../sign';
import type { ReadOptions, Statement } from '../statement';
import { currencyInHeader, currencyNamed } from '../words/currencies';
import { TEXT_HEADER } from '../words/header-words';
import { applyFees } from './fees';
import { readOwnExport } from './own-export';
import { readDates } from './read-dates';
import { readMoney } from './read-money';
import { rowFaults } from './row-faults';
import type { CsvFile } from './scan-csv';

export function* readCsv(file: CsvFile, options: ReadOptions): Work<Statement> {
	if (file.isOwnExport && !options.columns) return yield* readOwnExport(file, options);
	const { header, rows } = file;
	const columns = options.columns ?? file.columns;
	const cellsAt = (index = -1): string[] =>
		index < 0 ? [] : rows.map((row) => (row.skip ? '' : (row.cells[index] ?? '')));
	const texts = (role: keyof Columns): string[] => cellsAt(columns[role]);

	const otherDates = (): string[] => file.dateColumns.flatMap(cellsAt);
	const dates = yield* stretch(0, 0.2, readDates(texts('date'), otherDates, options));

	const ownCurrency = currencyInHeader(header[columns.amount ?? columns.debit ?? -1] ?? '');
	const currencies = texts('currency').map(remembering(currencyNamed));
	// No currency of East Asia has three decimals, so its script says as much as naming the yen.
	const markedLike =
		ownCurrency ??
		currencies.find(Boolean) ??
		(/[\u3040-\ud7af]/.test(header.join()) ? 'JPY' : undefined);
	const moneyTexts = (['amount', 'debit', 'credit', 'balance', 'fee'] as const).map(texts);
	const written = yield* stretch(0.2, 0.5, readAmountColumns(moneyTexts, markedLike, options));
	const [amount = [], debit = [], credit = [], balance = [], fee = []] = written.columns;
	const balances = balance.map((each) => each && signed(each));
	const table = { header, columns, texts, amount, debit, credit, balances };
	const money = readMoney(table);
	const fees = applyFees(money.values, fee, table, options);

	const [names, details] = [texts('description'), texts('details')];
	const types = cellsAt(header.findIndex(TEXT_HEADER.type.is));
	const categories = texts('category');
	const faultOf = rowFaults(file, columns);
	const drafts: Draft[] = [];
	const doubted: Draft[] = [];
	yield* stretch(
		0.5,
		0.7,
		inSteps(rows, ({ line, cells, skip }, row) => {
			const draft: Draft = {
				line,
				cells,
				date: dates.days[row],
				amountMinor: fees.values[row],
				description: joinDescription(names[row], details[row]) || (types[row] ?? ''),
				category: categories[row] || undefined,
				currency:
					currencies[row] ??
					(amount[row] ?? debit[row] ?? credit[row])?.currency ??
					ownCurrency,
			};
			draft.skip = skip ?? faultOf(draft);
			if (draft.date && money.undirected?.has(row)) draft.skip ??= 'noDirection';
			const above = drafts[drafts.length - 1];
			const isRunOn =
				draft.skip === 'notAPayment' &&
				draft.description &&
				!cells[columns.date ?? -1] &&
				rows[row - 1]?.line === line - 1;
			if (isRunOn && above?.date) above.description += ` ${draft.description}`;
			else drafts.push(draft);
			if (money.doubted?.has(row)) doubted.push(draft);
		})
	);
	yield* stretch(0.7, 1, markUnusable(drafts, options.today));
	const sign = settleSign(money.doubted ? doubted : drafts, money.form, options);
	return assemble(drafts, [...dates.questions, written.question, sign, fees.question], options);
}
