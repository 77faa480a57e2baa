import type { AmountColumn } from '../amount-column';
import { choose, type Question, type ReadOptions } from '../statement';
import { confirmedBy } from './balance';
import type { Amounts, MoneyColumns } from './read-money';

type Use = 'included' | 'extra';

const INCLUSIVE = /\b(net|nett?o|total|líquido|incl|including)\b/i;

function provenUse(
	values: Amounts,
	charged: Amounts,
	fees: AmountColumn,
	table: MoneyColumns
): Use | undefined {
	const lean = confirmedBy(table.balances, charged) - confirmedBy(table.balances, values);
	if (lean !== 0) return lean > 0 ? 'extra' : 'included';
	if (INCLUSIVE.test(table.header[table.columns.amount ?? -1] ?? '')) return 'included';
	// A fee with no amount beside it can't be inside one, and one with a row of its own is counted there.
	if (fees.every((fee, row) => !fee?.size || !values[row])) return 'extra';
	const amounts = new Set(values);
	return fees.every((fee) => !fee?.size || amounts.has(-fee.size)) ? 'included' : undefined;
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
	const results = { included: values, extra: charged };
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
