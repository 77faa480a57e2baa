import type { AmountColumn } from '../amount-column';
import { choose, type Question, type ReadOptions } from '../statement';
import { vocabulary } from '../words/vocabulary';
import type { Amounts, MoneyColumns } from './read-money';

type Use = 'included' | 'extra';

const INCLUSIVE = vocabulary('net, neto, netto, total, líquido, incl, including, 正味');

function provenUse(
	values: Amounts,
	charged: Amounts,
	fees: AmountColumn,
	table: MoneyColumns
): Use | undefined {
	// The balance before a payment may be anywhere, where rows of several currencies are mixed.
	const known = new Set(table.balances);
	const addingUp = (amounts: Amounts): number =>
		table.balances.filter(
			(after, row) =>
				fees[row]?.size && after !== undefined && known.has(after - (amounts[row] || NaN))
		).length;
	const lean = addingUp(charged) - addingUp(values);
	if (lean !== 0) return lean > 0 ? 'extra' : 'included';
	if (INCLUSIVE.foundIn(table.header[table.columns.amount ?? table.columns.debit ?? -1] ?? ''))
		return 'included';
	// A fee with a row of its own is counted there.
	const amounts = new Set(values);
	const haveOwnRows = fees.every(
		(fee, row) => !fee?.size || !values[row] || amounts.has(-fee.size)
	);
	return haveOwnRows ? 'included' : undefined;
}

/** Takes a fee column off the amounts, if the bank hasn't already. */
export function applyFees(
	values: Amounts,
	fees: AmountColumn,
	table: MoneyColumns,
	options: ReadOptions
): { values: Amounts; question?: Question } {
	if (!fees.some((fee) => fee?.size)) return { values };
	const charged = values.map((value, row) => {
		const fee = fees[row]?.size;
		return fee ? (value ?? 0) - fee : value;
	});
	// A fee with no amount beside it can't be inside one.
	const results = { included: values.map((value, row) => value || charged[row]), extra: charged };
	const proven = provenUse(values, charged, fees, table);
	if (proven) return { values: results[proven] };

	const uses: Use[] = ['extra', 'included'];
	const chosen = choose(uses, options.answers?.fees);
	const row = fees.findIndex((fee, index) => fee?.size && values[index]);
	const example = table.texts('description')[row] ?? '';
	const outcomes = uses.map((use) => results[use][row] ?? 0);
	return {
		values: results[chosen],
		question: { kind: 'fees', options: uses, chosen, example, outcomes },
	};
}
