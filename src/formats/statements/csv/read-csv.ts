import type { Columns } from '@/src/domain/imports/records';
import { LIMITS } from '@/src/domain/limits';
import { remembering } from '@/src/work/remembering';
import { inSteps, stretch, type Work } from '@/src/work/steps';

import { readAmountColumns, signed } from '../amount-column';
import { assemble, joinDescription, markUnusable, type Draft } from '../assemble';
import { settleSign } from '../sign';
import type { ReadOptions, Statement } from '../statement';
import { currencyInHeader, currencyNamed, isCurrencyCode } from '../words/currencies';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { countedRows, stillRows } from './balance';
import { settleFees, type Charge } from './fees';
import { cellsAt } from './find-table';
import { markSums, settleDirections, settleStatuses, settleSuspects } from './open-words';
import { readOwnExport } from './own-export';
import { oddlyDated, readDates } from './read-dates';
import { readMoney } from './read-money';
import { rowFaults } from './row-faults';
import type { CsvFile } from './scan-csv';
import { isBlank } from './survey';

/** An East Asian or Vietnamese header says as much about `1,234` as naming the yen. */
const NO_THOUSANDTHS = /[\u1ea0-\u1ef9\u3040-\ud7af]/;

/** A cell's words, without the single quotes or the dash for nothing that some banks write. */
function bare(cell: string): string {
	if (cell[0] === "'" && cell.endsWith("'")) return cell.slice(1, -1);
	return cell.length < 5 && isBlank(cell) ? '' : cell;
}

/** Gives each row's description, which depends on the way its money went. */
function describer(file: CsvFile, columns: Columns): (row: number, amountMinor?: number) => string {
	const wordsAt = (index: number | undefined): string[] => cellsAt(file, index).map(bare);
	const [names, details] = [wordsAt(columns.description), wordsAt(columns.details)];
	const payers =
		columns.description === file.columns.description ? wordsAt(file.payerColumn) : [];
	const types = wordsAt(file.header.findIndex(TEXT_HEADER.type.is));
	return (row, amountMinor = 0) => {
		const name = (amountMinor > 0 && payers[row]) || names[row];
		return joinDescription(name, details[row]) || (types[row] ?? '');
	};
}

export function* readCsv(file: CsvFile, options: ReadOptions): Work<Statement> {
	if (file.isOwnExport && !options.columns) return yield* readOwnExport(file, options);
	const { header, rows } = file;
	const columns = options.columns ?? file.columns;
	const texts = (role: keyof Columns): string[] => cellsAt(file, columns[role]);
	const dates = yield* stretch(0, 0.2, readDates(file, columns.date, options));

	const moneyName = header[columns.amount ?? columns.debit ?? -1] ?? '';
	const ownCurrency = currencyInHeader(moneyName);
	const currencies = texts('currency').map(
		remembering(
			(cell) => currencyNamed(cell) ?? (bare(cell).slice(0, LIMITS.noteLength) || undefined)
		)
	);
	const markedLike =
		ownCurrency ??
		currencies.find(Boolean) ??
		(NO_THOUSANDTHS.test(header.join()) ? 'JPY' : undefined);
	const moneyTexts = (['amount', 'debit', 'credit', 'balance', 'fee'] as const).map(texts);
	const written = yield* stretch(
		0.2,
		0.5,
		readAmountColumns(
			moneyTexts,
			{ currency: markedLike, cents: HEADER.cents.foundIn(moneyName) ? 'named' : 'possible' },
			options
		)
	);
	const [amount = [], debit = [], credit = [], balance = [], fee = []] = written.columns;
	const balances = balance.map((each) => each && signed(each));
	const table = { header, moneyName, columns, texts, amount, debit, credit, balances };
	const money = readMoney(table);

	// A sign that currencies share, such as $, gives way to the header's.
	const currencyOf = (row: number): string | undefined => {
		const named = currencies[row] ?? (amount[row] ?? debit[row] ?? credit[row])?.currency;
		return named && isCurrencyCode(named) ? named : (ownCurrency ?? named);
	};
	const describe = describer(file, columns);
	const categories = texts('category');
	const faultOf = rowFaults(file, columns);
	const drafts: Draft[] = [];
	const byRow: Draft[] = [];
	let counted: Set<number> | undefined;
	const charges: Charge[] = [];
	yield* stretch(
		0.5,
		0.7,
		inSteps(rows, ({ line, cells, skip }, row) => {
			const charged = fee[row]?.size;
			const isFeeAlone = charged && !cells[columns.amount ?? -1];
			const amountMinor = money.values[row] ?? (isFeeAlone ? 0 : undefined);
			const above = drafts[drafts.length - 1];
			const isUndated = !cells[columns.date ?? -1];
			// Some banks date only each day's first row. The balance tells the others from totals.
			const isSameDay =
				isUndated &&
				amountMinor &&
				(counted ??= countedRows(balances, money.values)).has(row);
			const draft: Draft = {
				line,
				cells,
				date: isSameDay ? above?.date : dates.days[row],
				amountMinor,
				description: describe(row, amountMinor),
				category: categories[row] || undefined,
				currency: currencyOf(row),
			};
			draft.skip = skip ?? faultOf(draft);
			const isRunOn =
				draft.skip === 'notAPayment' &&
				draft.description &&
				isUndated &&
				rows[row - 1]?.line === line - 1;
			if (isRunOn && above?.date) above.description += ` ${draft.description}`;
			else drafts.push(draft);
			byRow.push(draft);
			if (charged) charges.push({ draft, fee: charged, balance: balances[row] });
		})
	);
	yield* stretch(0.7, 1, markUnusable(drafts, options.today));
	const draftsAt = (some: Iterable<number> = []): Draft[] =>
		[...some].flatMap((row) => byRow[row] ?? []);
	const suspects = [
		...markSums(drafts),
		...draftsAt([
			// Each currency has a balance of its own.
			...(new Set(currencies.filter(Boolean)).size > 1
				? []
				: stillRows(balances, money.values)),
			...(header.length === 0 ? oddlyDated(texts('date'), dates.days) : []),
		]),
	];
	// Each of these works on what the one before has left.
	const questions = [
		...settleStatuses(drafts, columns.status, header, options),
		...settleSuspects(suspects, options),
		settleSign(money.doubted ? draftsAt(money.doubted) : drafts, money.form, options),
		...settleDirections(draftsAt(money.undirected), columns.direction, money, options),
		settleFees(charges, drafts, table, options),
	];
	return assemble(drafts, [...dates.questions, written.question, ...questions], options);
}
