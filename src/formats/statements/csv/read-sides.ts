import type { AmountColumn } from '../amount-column';
import { roleNamed } from '../words/roles';
import { balanceLean, shownMoves } from './balance';
import { isMostlyIn, type Money, type MoneyTable } from './money';
import { best, isBlank } from './survey';

/**
 * Some banks put a minus on a whole column, and the rarer sign marks a reversal. Gives the ways of
 * reading the column, likeliest first. An unreadable cell is NaN.
 */
function readingsOf(column: AmountColumn, cells: string[], minusIsReversal = false): number[][] {
	let [plain, minus] = [0, 0];
	const written = column.map((amount, row) => {
		if (!amount) return isBlank(cells[row] ?? '') ? 0 : NaN;
		if (amount.sign === -1) minus++;
		else if (amount.size > 0) plain++;
		return amount.size * (amount.sign ?? 1);
	});
	if (minus === 0) return [written];
	const turned = written.map((value) => -value);
	return minus > plain && !minusIsReversal ? [turned, written] : [written, turned];
}

/** Reads money that has a column for each way. */
export function readSides({ header, columns, texts, debit, credit, balances }: MoneyTable): Money {
	const ways = readingsOf(debit, texts('debit')).flatMap((out) =>
		// Only cards put a minus on all money in, and they keep no running balance.
		readingsOf(credit, texts('credit'), balances.length > 0).map((into) =>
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

	// A minus among debits is a refund. Any other odd sign may be a reversal or only a habit.
	const isOdd = (row: number, value = values[row] ?? 0): boolean =>
		value < 0 ? !debit[row]?.size : value > 0 && !credit[row]?.size && !debit[row]?.sign;
	const odd = [...values.keys()].filter((row) => isOdd(row));
	const moves = odd.length > 0 ? shownMoves(balances, values) : [];
	const doubted = new Set(odd.filter((row) => !moves[row]));
	return doubted.size > 0 ? { values, form: 'doubtful', doubted } : { values, form: 'proven' };
}
