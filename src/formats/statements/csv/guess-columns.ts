import type { Columns } from '@/src/domain/imports/records';

import { currencyInHeader } from '../words/currencies';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { areFarApart, isMoneySettled } from './doubts';
import { guessMoney } from './guess-money';
import { actsAsStatus, directionsIn, guessDirections, guessStatus } from './guess-words';
import { amountsIn, type MoneyColumns } from './money-columns';
import { best, leaders, variety, type Survey } from './survey';

/** The likeliest column of dates, then any with as good a claim that would give quite other days. */
function guessDates(surveys: Survey[]): Survey[] {
	const dates = surveys.filter(({ holds }) => holds === 'dates');
	const fullest = Math.max(...dates.map(({ values }) => values.length));
	const claim = ({ name, values }: Survey): number =>
		Number(HEADER.date.foundIn(name)) * 2 -
		Number(HEADER.sideDate.foundIn(name)) * 2.5 -
		Number(!HEADER.date.foundIn(name) && values.every((value) => /^\d+$/.test(value))) -
		Number(values.length < fullest * 0.6) * 4;
	// One day on every row, beside several, is the statement's own.
	const isVaried = dates.some((column) => variety(column) > 2);
	const score = (column: Survey): number =>
		claim(column) - Number(isVaried && variety(column) < 2) / 4;
	const [date = surveys.find(({ name }) => HEADER.date.foundIn(name)), ...peers] = leaders(
		dates,
		score
	);
	if (!date) return [];
	const rivals = peers.filter((other) => areFarApart(date, other));
	return [date, ...rivals].sort((a, b) => variety(b) - variety(a));
}

/** The currency column that belongs to the amount rather than to a price abroad. */
function guessCurrency(surveys: Survey[], columns: MoneyColumns): Survey | undefined {
	const [chosen, values] = [Object.values(columns), amountsIn(columns)];
	const money = columns.amount ?? columns.debit;
	if (!money || currencyInHeader(money.name)) return;
	const isOtherAmount = (column: Survey | undefined): boolean => {
		if (!column || chosen.includes(column) || /gross|brut/i.test(column.name)) return false;
		const same = column.amounts.flatMap((each, row) =>
			each ? each.size === Math.abs(values[row] ?? 0) : []
		);
		// Under any name, a price abroad is the same as the amount on the rows at home.
		const isAmount =
			column.role === 'amount' || (column.role === 'unknown' && same.includes(true));
		return isAmount && same.includes(false);
	};
	// Another amount claims the currency beside it, unless it has one on its far side.
	const isClaimed = ({ index }: Survey): boolean =>
		[-1, 1].some(
			(side) =>
				isOtherAmount(surveys[index + side]) &&
				surveys[index + 2 * side]?.holds !== 'currencies'
		);
	const distance = ({ index }: Survey): number => Math.abs(index - money.index - 0.1);
	const own = surveys.filter(
		(column) =>
			column.holds === 'currencies' &&
			(!HEADER.foreign.foundIn(column.name) || HEADER.foreign.foundIn(money.name)) &&
			column.values.length >= money.values.length &&
			(column.index === money.index + 1 || !isClaimed(column))
	);
	return best(own, (column) => -distance(column));
}

const lettersIn = ({ values }: Survey): number => values.join('').replace(/[\d\s!-@]/g, '').length;

/** Whether the column holds codes, such as account numbers, in place of words. */
function isReference(column: Survey): boolean {
	return (
		lettersIn(column) < column.values.join('').length * 0.3 ||
		column.values.every((value) =>
			/^[\w-]*\d[\w-]*\d[\w-]*$|^[A-Z]{2}\d\d [A-Z\d ]+$/.test(value.slice(0, 40))
		)
	);
}

/** Where payer and payee have a column each, the payer's names the other party for money in. */
export function guessPayer(surveys: Survey[]): Survey | undefined {
	const { aside, party, payer } = TEXT_HEADER;
	const names = surveys.filter(({ name }) => !aside.foundIn(name));
	const found = names.find(({ name }) => payer.foundIn(name) && !name.includes('/'));
	const hasPayee = names.some((column) => column !== found && party.foundIn(column.name));
	return found && hasPayee && !isReference(found) ? found : undefined;
}

/** How strongly a column's header and look promise a description. */
function promise(column: Survey): number {
	const { aside, party, payer, description, note } = TEXT_HEADER;
	const weights = [
		[aside, -1],
		[party, 3],
		[payer, 3],
		[description, 2.5],
		[note, 1.5],
	] as const;
	const named = weights.find(([words]) => words.foundIn(column.name))?.[1] ?? 0;
	return isReference(column) ? named - 3 : named;
}

/** The columns that best say what each payment was: who first, then what for. */
function guessDescriptions(words: Survey[], rows: number): Survey[] {
	const ranked = words
		.map((column) => {
			const weight = promise(column);
			const richness =
				(2 * variety(column) + Math.min(lettersIn(column) / 40, rows / 2)) / rows;
			// "Description 2" only carries on from "Description 1".
			return {
				column,
				weight,
				score: weight + richness - Number(/[2-9]$/.test(column.name)),
			};
		})
		.sort((a, b) => b.score - a.score);
	const first = ranked.find(({ weight }) => weight > 0) ?? ranked[0];
	if (!first) return [];

	const rest = ranked.filter((each) => each !== first);
	// The same words on every row, such as the account's name, add nothing to a description.
	const varies = (column: Survey): boolean =>
		variety(column) > 1 || column.values.length < Math.max(rows, 3);
	const saysMore = (column: Survey): boolean =>
		variety(column) > Math.max(2, variety(first.column));
	const second =
		rest.find(({ column, weight }) => weight > 0 && varies(column)) ??
		rest.find(({ column, weight }) => weight === 0 && saysMore(column));
	return (second ? [first, second] : [first])
		.sort((a, b) => b.weight - a.weight || a.column.index - b.column.index)
		.map(({ column }) => column);
}

/** Content narrows down what each column can be, and the header's words choose among what is left. */
export function guessColumns(surveys: Survey[]): { columns: Columns; sure: boolean } {
	const [date, ...otherDates] = guessDates(surveys);
	const money = guessMoney(surveys);
	const main = money.amount ?? money.debit;
	const words = surveys.filter(
		(column) =>
			column.holds === 'words' ||
			(column.holds === 'directions' &&
				(directionsIn(column) < 2 || TEXT_HEADER.status.is(column.name)))
	);
	const codes = surveys.filter(
		({ holds, name }) => holds === 'numbers' && TEXT_HEADER.status.is(name)
	);
	const status = guessStatus([...words, ...codes.filter((column) => column !== money.balance)]);
	const category = words.find(({ name }) => TEXT_HEADER.category.foundIn(name));
	const taken = [status, category, guessPayer(surveys), ...Object.values(money)];
	const free = (column: Survey): boolean => !taken.includes(column);
	const [description, details] = guessDescriptions(words.filter(free), date?.values.length || 1);
	const kinds = surveys.filter(
		(column) => column === category || (free(column) && (column !== description || details))
	);
	// A wallet's one column of money spent holds its top-ups too.
	const [direction, ...otherDirections] =
		main && !money.credit ? guessDirections(surveys, kinds, main) : [];

	const found: Partial<Record<keyof Columns, Survey>> = {
		...money,
		...(direction && { amount: main, debit: undefined }),
		date,
		description,
		details,
		direction,
		category,
		currency: guessCurrency(surveys, money),
		status:
			status ??
			words.find(
				(column) =>
					column !== direction &&
					words.length > 1 &&
					actsAsStatus(column, main, money.balance)
			),
	};
	const columns = Object.entries(found).flatMap(([role, column]) =>
		column ? [[role, column.index]] : []
	);
	return {
		columns: Object.fromEntries(columns),
		sure:
			date !== undefined &&
			otherDates.length + otherDirections.length === 0 &&
			isMoneySettled(money, surveys),
	};
}
