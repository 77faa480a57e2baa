import type { AmountColumn } from '../amount-column';
import { skipNamed } from '../assemble';
import { roleNamed } from '../words/roles';
import { balanceLean, shownMoves } from './balance';
import { isMostlyIn, rowsWhere, type Money, type MoneyTable } from './money';
import { best, isBlank } from './survey';

const hasMinus = (column: AmountColumn): boolean => column.some((amount) => amount?.sign === -1);

/**
 * Some banks put a minus on a whole column, and the rarer sign marks a reversal. Gives the ways of
 * reading the column, likeliest first. An unreadable cell is NaN.
 */
function readingsOf(column: AmountColumn, cells: string[], minusIsHabit: boolean): number[][] {
	const written = column.map((amount, row) => {
		if (!amount) return isBlank(cells[row] ?? '') ? 0 : NaN;
		return amount.size * (amount.sign ?? 1);
	});
	if (!hasMinus(column)) return [written];
	const turned = written.map((value) => -value);
	return minusIsHabit ? [turned, written] : [written, turned];
}

/** The share of a column's payments that have a minus. Balances and totals may stand there too. */
function minusShare(column: AmountColumn, texts: MoneyTable['texts']): number {
	if (!hasMinus(column)) return 0;
	const [dates, names] = [texts('date'), texts('description')];
	const minus = rowsWhere(column, (row) => dates[row] && column[row]?.sign === -1);
	const plain = rowsWhere(
		column,
		(row) => dates[row] && !minus.has(row) && !skipNamed(names[row])
	);
	return minus.size / (minus.size + plain.size || 1);
}

/** Reads money that has a column for each way. */
export function readSides({ header, columns, texts, debit, credit, balances }: MoneyTable): Money {
	const [outMinus, inMinus] = [minusShare(debit, texts), minusShare(credit, texts)];
	const ways = readingsOf(debit, texts('debit'), outMinus > 0.5).flatMap((out) =>
		// Only cards put a minus on all money in, and they keep no running balance.
		readingsOf(credit, texts('credit'), inMinus > 0.5 && balances.length === 0).map((into) =>
			(debit.length > 0 ? debit : credit).map((_, row) => {
				const value = (into[row] ?? 0) - (out[row] ?? 0);
				return Number.isNaN(value) || !(debit[row] ?? credit[row]) ? undefined : value;
			})
		)
	);
	const values = best(ways, (way) => balanceLean(balances, way)) ?? [];
	const isNamed = (['debit', 'credit'] as const).some(
		(role) => roleNamed(header[columns[role] ?? -1] ?? '') === role
	);
	// A card's balance rises with spending, so a balance proves little unless money mostly goes out.
	if (!isNamed && (isMostlyIn(values) || balanceLean(balances, values) <= 0))
		return { values, form: 'doubtful' };

	// A rare minus among debits is a refund. Any other odd sign may be a reversal or only a habit.
	const isRefund = (row: number): boolean => Boolean(debit[row]?.sign) && outMinus < 0.5;
	const isOdd = (row: number, value = values[row] ?? 0): boolean =>
		value < 0 ? !debit[row]?.size : value > 0 && !credit[row]?.size && !isRefund(row);
	const odd = [...values.keys()].filter((row) => isOdd(row));
	const moves = odd.length > 0 ? shownMoves(balances, values) : [];
	const doubted = new Set(odd.filter((row) => !moves[row]));
	return doubted.size > 0 ? { values, form: 'doubtful', doubted } : { values, form: 'proven' };
}
