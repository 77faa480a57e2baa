import { inSteps, type Work } from '@/src/domain/imports/work';

import { readWrittenAmount, type WrittenAmount } from './amount-text';
import { choose, type Question, type ReadOptions } from './statement';
import { hasThreeDecimals } from './words/currencies';

export type AmountColumn = (WrittenAmount | undefined)[];

export function signed(amount: WrittenAmount): number {
	return amount.size * (amount.direction ?? amount.sign ?? 1);
}

/** What the rest of the file makes of the mark in `1.234`, if it settles that. */
function provenUse(
	mark: string,
	amounts: WrittenAmount[],
	currency: string | undefined
): 'thousands' | 'decimal' | undefined {
	const proven = new Set(amounts.map((amount) => amount.decimalMark).filter(Boolean));
	if (proven.size > 1) return;
	if (proven.size === 1) return [...proven][0] === mark ? 'decimal' : 'thousands';
	const named = currency ?? amounts.find((amount) => amount.currency)?.currency;
	if (named) return hasThreeDecimals(named) ? 'decimal' : 'thousands';
	// A bank that wrote three decimals would write them on 500 too.
	return amounts.some(({ size, doubt }) => size > 0 && !doubt) ? 'thousands' : undefined;
}

/** Reads a file's columns of amounts with the one decimal mark that all of them support. */
export function* readAmountColumns(
	texts: readonly (readonly string[])[],
	currency: string | undefined,
	options: ReadOptions
): Work<{ columns: AmountColumn[]; question?: Question }> {
	const columns = texts.map((): AmountColumn => []);
	const doubtful: [text: string, amount: WrittenAmount][] = [];
	const longest = texts.reduce((a, b) => (b.length > a.length ? b : a), []);
	yield* inSteps(longest, (_, row) => {
		for (let index = 0; index < texts.length; index++) {
			const text = texts[index]?.[row];
			if (text === undefined) continue;
			const amount = readWrittenAmount(text);
			columns[index]?.push(amount);
			if (amount?.doubt) doubtful.push([text, amount]);
		}
	});

	const [example = '', first] = doubtful[0] ?? [];
	if (!first?.doubt) return { columns };
	const { mark } = first.doubt;
	const amounts = columns.flat().filter((amount) => amount !== undefined);
	const proven = provenUse(mark, amounts, currency);
	const uses: ('thousands' | 'decimal')[] = ['thousands', 'decimal'];
	if (hasThreeDecimals(options.currency)) uses.reverse();
	const sizes = { thousands: first.size, decimal: first.doubt.size };
	const chosen = proven ?? choose(uses, options.answers?.mark);
	for (const [, amount] of doubtful) {
		if (amount.doubt && (amount.doubt.mark === mark) === (chosen === 'decimal')) {
			amount.size = amount.doubt.size;
		}
	}
	if (proven) return { columns };
	const outcomes = uses.map((use) => sizes[use]);
	return { columns, question: { kind: 'mark', options: uses, chosen, example, outcomes } };
}
