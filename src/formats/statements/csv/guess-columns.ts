import type { Columns } from '@/src/domain/imports/records';

import { CELL } from '../words/cell-words';
import { currencyInHeader } from '../words/currencies';
import { directionNamed, headsDirections } from '../words/directions';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { guessMoney, roleNamed } from './guess-money';
import { best, type Survey } from './survey';

const variety = ({ values }: Survey): number => new Set(values).size;

const directionsIn = ({ values }: Survey): number =>
	new Set([...new Set(values)].map(directionNamed).filter(Boolean)).size;

function guessDate(surveys: Survey[]): Survey | undefined {
	const dates = surveys.filter(({ holds }) => holds === 'dates');
	const fullest = Math.max(...dates.map(({ values }) => values.length));
	const score = ({ name, values }: Survey): number =>
		Number(HEADER.date.foundIn(name)) * 2 -
		Number(HEADER.sideDate.foundIn(name)) -
		Number(!HEADER.date.foundIn(name) && values.every((value) => /^\d+$/.test(value))) -
		Number(values.length < fullest * 0.6) * 4;
	return best(dates, score) ?? surveys.find(({ name }) => HEADER.date.foundIn(name));
}

function guessStatus(words: Survey[]): Survey | undefined {
	const isStatus = (value: string): boolean =>
		value.length < 25 &&
		[CELL.booked, CELL.pending, CELL.declined].some((kind) => kind.foundIn(value));
	const named = words.filter(({ name }) => TEXT_HEADER.status.foundIn(name));
	const unnamed = words.filter(
		({ name }) => !TEXT_HEADER.description.foundIn(name) && !TEXT_HEADER.party.foundIn(name)
	);
	return (
		named.find(({ values }) => values.some(isStatus)) ??
		unnamed.find(({ values }) => words.length > 1 && values.every(isStatus)) ??
		named[0]
	);
}

function guessDirection(surveys: Survey[]): Survey | undefined {
	// A column of nothing but "No", "IN" or "C" more likely means something else.
	const likely = surveys.filter(
		(column) =>
			column.holds === 'directions' &&
			(directionsIn(column) > 1 ||
				headsDirections(column.name) ||
				column.values.some((value) => /^(...|[cd]r|\+)/i.test(value)))
	);
	return best(
		likely,
		(column) => 2 * directionsIn(column) + Number(headsDirections(column.name))
	);
}

/** The currency column that belongs to the amount rather than to a price abroad. */
function guessCurrency(surveys: Survey[], money: Survey | undefined): Survey | undefined {
	if (!money || currencyInHeader(money.name)) return;
	const isOtherAmount = (column: Survey | undefined): boolean =>
		column?.holds === 'numbers' &&
		roleNamed(column.name) === 'amount' &&
		!/gross|brut/i.test(column.name) &&
		column.amounts.some((amount, row) => amount && amount.size !== money.amounts[row]?.size);
	const distance = ({ index }: Survey): number => Math.abs(index - money.index - 0.1);
	const own = surveys.filter(
		(column) =>
			column.holds === 'currencies' &&
			!HEADER.foreign.foundIn(column.name) &&
			column.values.length >= money.values.length &&
			(column.index === money.index + 1 ||
				![surveys[column.index - 1], surveys[column.index + 1]].some(isOtherAmount))
	);
	return best(own, (column) => -distance(column));
}

/** The columns that best say what each payment was: who first, then what for. */
function guessDescriptions(words: Survey[], rows: number): Survey[] {
	const weight = ({ name }: Survey): number => {
		if (TEXT_HEADER.aside.foundIn(name)) return -1;
		if (TEXT_HEADER.party.foundIn(name)) return 3;
		return TEXT_HEADER.description.foundIn(name)
			? 2.5
			: TEXT_HEADER.note.foundIn(name)
				? 1.5
				: 0;
	};
	const ranked = words
		.map((column) => {
			const text = column.values.join('');
			const letters = text.replace(/[\d\s!-@]/g, '').length;
			const isReference =
				letters < text.length * 0.3 ||
				column.values.every((value) => /^\w*\d\w*$/.test(value.slice(0, 40)));
			const score = (2 * variety(column) + Math.min(letters / 40, rows / 2)) / rows;

			return { column, weight: isReference ? weight(column) - 3 : weight(column), score };
		})
		.sort((a, b) => b.weight + b.score - a.weight - a.score);
	// The same words on every row, such as the account's name, add nothing to a description.
	const named = ranked
		.filter((each) => each.weight > 0)
		.filter(
			({ column }, rank) =>
				rank === 0 || variety(column) > 1 || column.values.length < Math.max(rows, 3)
		);
	const chosen = named.length > 0 ? named.slice(0, 2) : ranked.slice(0, 1);
	return chosen
		.sort((a, b) => b.weight - a.weight || a.column.index - b.column.index)
		.map(({ column }) => column);
}

/** Content narrows down what each column can be, and the header's words choose among what is left. */
export function guessColumns(surveys: Survey[]): { columns: Columns; sure: boolean } {
	const date = guessDate(surveys);
	const money = guessMoney(surveys);
	const words = surveys.filter(
		(column) =>
			column.holds === 'words' || (column.holds === 'directions' && directionsIn(column) < 2)
	);
	const status = guessStatus(words);
	const category = words.find(({ name }) => TEXT_HEADER.category.foundIn(name));
	const [description, details] = guessDescriptions(
		words.filter((column) => column !== status && column !== category),
		date?.values.length || 1
	);
	const { amount, debit } = money.columns;

	const columns: Columns = {
		...money.columns,
		date: date?.index,
		description: description?.index,
		details: details?.index,
		direction: amount === undefined ? undefined : guessDirection(surveys)?.index,
		category: category?.index,
		currency: guessCurrency(surveys, surveys[amount ?? debit ?? -1])?.index,
		status: status?.index,
	};
	const found = Object.entries(columns).filter(([, index]) => index !== undefined);
	return { columns: Object.fromEntries(found), sure: money.sure && date !== undefined };
}
