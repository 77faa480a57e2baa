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
		Number(HEADER.sideDate.foundIn(name)) * 2.5 -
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
				column.values.some((value) => /^(...|[cd]r|\+|[^ -~]{2})/i.test(value)))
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
			!HEADER.foreign.foundIn(column.name) &&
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
			/^[\w-]*\d[\w-]*$|^[A-Z]{2}\d\d [A-Z\d ]+$/.test(value.slice(0, 40))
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
	const date = guessDate(surveys);
	const money = guessMoney(surveys);
	const words = surveys.filter(
		(column) =>
			column.holds === 'words' ||
			(column.holds === 'directions' &&
				(directionsIn(column) < 2 || TEXT_HEADER.status.is(column.name)))
	);
	const status = guessStatus(words);
	const category = words.find(({ name }) => TEXT_HEADER.category.foundIn(name));
	const taken = [status, category, guessPayer(surveys)];
	const [description, details] = guessDescriptions(
		words.filter((column) => !taken.includes(column)),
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
