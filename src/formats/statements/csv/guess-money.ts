import type { Columns } from '@/src/domain/imports/records';

import { signed } from '../amount-column';
import { CELL } from '../words/cell-words';
import { currencyInHeader } from '../words/currencies';
import { HEADER } from '../words/header-words';
import { confirmedBy } from './balance';
import { best, type Survey } from './survey';

export type MoneyGuess = {
	columns: Pick<Columns, 'amount' | 'debit' | 'credit' | 'balance' | 'fee'>;
	/** False if another column could as well be the amount. */
	sure: boolean;
};

type Role = 'amount' | 'debit' | 'credit' | 'balance' | 'fee' | 'figure' | 'unknown';

export function roleNamed(name: string): Role {
	const isAmount = HEADER.amount.foundIn(name);
	const isOut = HEADER.debit.foundIn(name);
	const isIn = HEADER.credit.foundIn(name) || /^in\b(?! \w)/i.test(name);
	if (HEADER.balance.foundIn(name)) return 'balance';
	// "Amount incl. fees" and "Billed (of which fees)" are no fees.
	if (HEADER.fee.foundIn(name.replace(/(incl|after|[(（]).*/i, ''))) return 'fee';
	if (!isAmount && HEADER.figure.foundIn(name)) return 'figure';
	if ((isOut && isIn) || HEADER.bothWays.foundIn(name)) return 'amount';
	if (isOut || isIn) return isOut ? 'debit' : 'credit';
	return isAmount || currencyInHeader(name) ? 'amount' : 'unknown';
}

const valuesOf = ({ amounts }: Survey): (number | undefined)[] =>
	amounts.map((amount) => amount && signed(amount));

const usedRows = (column: Survey | undefined): number =>
	column?.amounts.filter((amount) => amount?.size).length ?? 0;

const hasMoneyMarks = ({ amounts }: Survey): boolean =>
	amounts.some((each) => each && (each.decimalMark ?? each.doubt ?? each.sign ?? each.currency));

const hasMinus = ({ amounts }: Survey): boolean => amounts.some((each) => each?.sign === -1);

/** How many rows use just one of two columns, as with money out and money in. */
function turnsTaken(a: Survey | undefined, b: Survey | undefined): number {
	const both = a?.amounts.filter((amount, row) => amount?.size && b?.amounts[row]?.size) ?? [];
	return usedRows(a) + usedRows(b) - 2 * both.length;
}

function takeTurns(a: Survey, b: Survey): boolean {
	const [first, second, turns] = [usedRows(a), usedRows(b), turnsTaken(a, b)];
	return first > 0 && second > 0 && turns === first + second && turns >= a.amounts.length * 0.8;
}

/** The columns that would give other amounts. Copies and small counts would not. */
function rivalsOf(chosen: Survey[], columns: Survey[]): Survey[] {
	return columns.filter(
		(column) =>
			column.values.some((value) => !/^(\d|[0.,]+)$/.test(value)) &&
			!chosen.some(({ values }) => values.join() === column.values.join())
	);
}

/** Whether a balance adds up better once a column is taken off the amount, as a fee is. */
function actsAsFee(column: Survey, amount?: Survey, balance?: Survey): boolean {
	if (!amount || !balance) return false;
	const [balances, values] = [valuesOf(balance), valuesOf(amount)];
	const charged = values.map((value = 0, row) => value - (column.amounts[row]?.size ?? 0));
	return confirmedBy(balances, charged) > confirmedBy(balances, values);
}

function byName(candidates: Survey[]): MoneyGuess | undefined {
	const roles = new Map(candidates.map((column) => [column, roleNamed(column.name)]));
	const named = (role: Role): Survey[] => candidates.filter((each) => roles.get(each) === role);
	const balance = best(named('balance'), (column) => usedRows(column) + column.index / 1000);
	const rank = (column: Survey): number => {
		const rows = column.amounts.length || 1;
		const confirmed = balance ? confirmedBy(valuesOf(balance), valuesOf(column)) : 0;
		return (
			(8 * confirmed + 4 * usedRows(column)) / rows +
			Number(HEADER.settled.foundIn(column.name)) +
			Number(Boolean(currencyInHeader(column.name))) / 2 -
			Number(HEADER.foreign.foundIn(column.name)) * 2 -
			Number(CELL.pending.foundIn(column.name)) * 20
		);
	};
	const pick = (role: Role): Survey | undefined => best(named(role), rank);
	const partnerOf = (column: Survey | undefined): Survey | undefined =>
		column &&
		[...named('unknown'), ...named('amount')].find((other) => takeTurns(column, other));

	const amount = pick('amount');
	const debit = pick('debit') ?? partnerOf(pick('credit'));
	const credit = pick('credit') ?? partnerOf(debit);
	const fee = pick('fee') ?? named('unknown').find((each) => actsAsFee(each, amount, balance));
	const beside = { balance: balance?.index, fee: fee?.index };
	const paired = turnsTaken(debit, credit);
	if (amount && usedRows(amount) >= (debit && credit ? paired + 1 : paired)) {
		// A header that names only a currency may be an unknown word for the balance.
		const sure =
			HEADER.amount.foundIn(amount.name) || rivalsOf([amount], named('amount')).length === 0;
		return { columns: { amount: amount.index, ...beside }, sure };
	}
	if (debit)
		return { columns: { debit: debit.index, credit: credit?.index, ...beside }, sure: true };
	return credit && { columns: { amount: credit.index, ...beside }, sure: true };
}

function byContent(numbers: Survey[]): MoneyGuess {
	const open = numbers.filter(({ name }) => roleNamed(name) !== 'figure');
	const marked = open.filter(hasMoneyMarks);
	const candidates = (marked.length > 0 ? marked : open).filter(usedRows).slice(0, 8);
	// A few banks give the amount the same name as the balance after it.
	const movers = candidates.filter(
		({ name }, at) => roleNamed(name) !== 'balance' || candidates[at + 1]?.name === name
	);

	const ways = movers.flatMap((a) => [
		...movers
			.filter((b) => takeTurns(a, b))
			.map((b) => ({
				columns: { debit: a.index, credit: b.index } as MoneyGuess['columns'],
				used: [a, b],
				values: a.amounts.map((out, row) => (b.amounts[row]?.size ?? 0) - (out?.size ?? 0)),
			})),
		{ columns: { amount: a.index }, used: [a], values: valuesOf(a) },
	]);
	const guesses = ways.map(({ columns, used, values }) => {
		const rest = candidates.filter((column) => !used.includes(column));
		const balance = best(rest, (column) => confirmedBy(valuesOf(column), values));
		const confirmed = balance ? confirmedBy(valuesOf(balance), values) : 0;
		const isConfirmed = confirmed > 0 && confirmed * 2 >= values.length - 1;
		const outs = values.filter((value = 0) => value < 0).length;
		const rivals = rivalsOf(used, movers);
		// Beside a signed column, one that never goes below zero is a balance with gaps.
		const isBesideBalance =
			rivals.length === 1 && used.some(hasMinus) && !rivals.some(hasMinus);
		return {
			columns: { ...columns, balance: isConfirmed ? balance?.index : undefined },
			sure: isConfirmed || rivals.length === 0 || isBesideBalance,
			score: (isConfirmed ? 4 * confirmed : 0) + 2 * values.filter(Boolean).length + outs / 2,
		};
	});
	return best(guesses, ({ score }) => score) ?? { columns: {}, sure: false };
}

/** Finds the money by the header's words or, failing that, by how the numbers behave. */
export function guessMoney(surveys: Survey[]): MoneyGuess {
	const numbers = surveys.filter(({ holds }) => holds === 'numbers');
	const unused = surveys.filter(
		({ holds, name }) => holds === 'nothing' && !HEADER.date.foundIn(name)
	);
	const named = byName([...numbers, ...unused]);
	const { amount, debit, credit } = named?.columns ?? {};
	const isUsed = [amount, debit, credit].some((index = -1) => usedRows(surveys[index]));
	const hasRival = numbers.some((each) => usedRows(each) && roleNamed(each.name) === 'unknown');
	if (named && (isUsed || !hasRival)) return named;
	const guess = byContent(numbers);
	// If the header puts the amount somewhere else, these numbers may be anything.
	return surveys.some(({ name }) => HEADER.amount.is(name)) ? { ...guess, sure: false } : guess;
}
