import { CELL } from '../words/cell-words';
import { currencyInHeader } from '../words/currencies';
import { HEADER } from '../words/header-words';
import type { Role } from '../words/roles';
import { balanceLean, confirmedBy, type Amounts } from './balance';
import { amountsIn, hasMinus, hasMoneyMarks, sizeAt, usedRows, valuesOf } from './money-columns';
import type { MoneyColumns } from './money-columns';
import { best, type Survey } from './survey';

/** Each pair of them is tried. */
const MOST_CANDIDATES = 8;

/** How many rows use just one of two columns, as with money out and money in. */
function turnsTaken(a: Survey | undefined, b: Survey | undefined): number {
	const both = a?.amounts.filter((amount, row) => amount?.size && sizeAt(b, row)) ?? [];
	return usedRows(a) + usedRows(b) - 2 * both.length;
}

const hasOneSign = ({ amounts }: Survey): boolean =>
	new Set(amounts.flatMap((each) => (each?.size ? each.sign === -1 : []))).size < 2;

function takeTurns(a: Survey, b: Survey): boolean {
	const [first, second, turns] = [usedRows(a), usedRows(b), turnsTaken(a, b)];
	return first > 0 && second > 0 && turns === first + second && turns >= a.amounts.length * 0.8;
}

/** How strongly a header says that its amounts are the ones that the account felt. */
export function standing({ name }: Survey): number {
	return (
		Number(HEADER.settled.foundIn(name)) +
		Number(Boolean(currencyInHeader(name))) / 2 -
		Number(HEADER.foreign.foundIn(name) || HEADER.part.foundIn(name)) * 2 -
		Number(CELL.pending.foundIn(name)) * 20
	);
}

/** Adds the balance and the fee, which are known by their names or by how they add up. */
function withBalance(money: MoneyColumns, columns: Survey[]): MoneyColumns {
	const values = amountsIn(money);
	const rest = columns.filter((column) => !Object.values(money).includes(column));
	const confirmed = (column: Survey | undefined, amounts: Amounts = values): number =>
		confirmedBy(valuesOf(column), amounts);
	const balance = best(
		rest.filter(
			(column) =>
				column.role === 'balance' ||
				(column.role !== 'figure' &&
					confirmed(column) * 2 >= Math.max(1, column.values.length - 1))
		),
		(column) => confirmed(column) + usedRows(column) + column.index / 1000
	);
	const actsAsFee = (column: Survey): boolean => {
		const charged = values.map((value = 0, row) => value - sizeAt(column, row));
		const isSmall = values.every((value = 0, row) => sizeAt(column, row) <= Math.abs(value));
		return isSmall && confirmed(balance, charged) > confirmed(balance);
	};
	const fee =
		best(
			rest.filter(({ role }) => role === 'fee'),
			(column) => usedRows(column) + standing(column) / 10
		) ?? rest.find((column) => column.role === 'unknown' && actsAsFee(column));
	return { ...money, balance, fee };
}

function byName(columns: Survey[]): MoneyColumns | undefined {
	const named = (role: Role): Survey[] => columns.filter((column) => column.role === role);
	const rank = (column: Survey): number => {
		const { balance } = withBalance({ amount: column }, columns);
		const confirmed = confirmedBy(valuesOf(balance), valuesOf(column));
		return (
			(8 * confirmed + 4 * usedRows(column)) / (column.cells.length || 1) +
			standing(column) +
			Number(hasMinus(column)) / 10
		);
	};
	const pick = (role: Role): Survey | undefined =>
		best(named(role).slice(0, MOST_CANDIDATES), rank);
	const partnerOf = (column: Survey | undefined): Survey | undefined =>
		column &&
		[...named('unknown'), ...named('amount')].find((other) => takeTurns(column, other));

	const amount = pick('amount');
	const debit = pick('debit') ?? partnerOf(pick('credit'));
	const credit = pick('credit') ?? partnerOf(debit);
	const paired = turnsTaken(debit, credit);
	// A price abroad is the amount only if nothing else can be.
	const differs = (other: Survey): boolean =>
		other.amounts.some((each, row) => each?.size && each.size !== sizeAt(amount, row));
	const isAside =
		amount &&
		standing(amount) < 0 &&
		(paired > 0 || named('unknown').filter(hasMoneyMarks).some(differs));
	if (amount && !isAside && usedRows(amount) >= (debit && credit ? paired + 1 : paired)) {
		const other = partnerOf(amount);
		const isSide = other?.role === 'unknown' && hasOneSign(amount);
		return isSide ? { debit: amount, credit: other } : { amount };
	}
	return debit ? { debit, credit } : credit && { amount: credit };
}

function byContent(numbers: Survey[]): MoneyColumns {
	const open = numbers.filter((column) => column.role !== 'figure' && usedRows(column));
	const movers = open
		// A few banks give the amount the same name as the balance after it.
		.filter(({ role, name }, at) => role !== 'balance' || open[at + 1]?.name === name)
		.sort((a, b) => Number(hasMoneyMarks(b)) - Number(hasMoneyMarks(a)))
		.slice(0, MOST_CANDIDATES);
	const ways = movers.flatMap((debit): MoneyColumns[] => [
		...movers
			.filter((other) => [debit, other].every(hasOneSign) && takeTurns(debit, other))
			.map((credit) => ({ debit, credit })),
		{ amount: debit },
	]);
	const score = (way: MoneyColumns): number => {
		const [values, balances] = [amountsIn(way), valuesOf(withBalance(way, open).balance)];
		const worth = Object.values(way).some(hasMoneyMarks) ? 2 : 0.2;
		return (
			4 * confirmedBy(balances, values) +
			balanceLean(balances, values) +
			(way.amount ? standing(way.amount) * values.length : 0) +
			worth * values.filter(Boolean).length +
			values.filter((value = 0) => value < 0).length / 2
		);
	};
	return best(ways, score) ?? {};
}

/** Finds the money by the header's words or, failing that, by how the numbers behave. */
export function guessMoney(surveys: Survey[]): MoneyColumns {
	const numbers = surveys.filter(({ holds }) => holds === 'numbers');
	const unused = surveys.filter(
		({ holds, name }) => holds === 'nothing' && !HEADER.date.foundIn(name)
	);
	const columns = [...numbers, ...unused];
	const named = byName(columns);
	const isUsed = Object.values(named ?? {}).some(usedRows);
	const hasRival = numbers.some((column) => usedRows(column) && column.role === 'unknown');
	return withBalance(named && (isUsed || !hasRival) ? named : byContent(numbers), columns);
}
