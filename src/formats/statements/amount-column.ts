import { smallAmountMinor } from '@/src/domain/money/currencies';
import { inSteps, type Work } from '@/src/work/steps';

import { readWrittenAmount, type WrittenAmount } from './amount-text';
import { choose, type Question, type ReadOptions } from './statement';
import { hasThreeDecimals } from './words/currencies';

type Units = 'whole' | 'decimal';

export type AmountColumn = (WrittenAmount | undefined)[];

export function signed(amount: WrittenAmount): number {
	return amount.size * (amount.direction ?? amount.sign ?? 1);
}

/** What the rest of the file makes of the mark in `1.234`, if it settles that. */
function provenUse(
	mark: string,
	amounts: WrittenAmount[],
	currency: string | undefined
): Units | undefined {
	const proven = new Set(amounts.map((amount) => amount.decimalMark).filter(Boolean));
	if (proven.size > 1) return;
	if (proven.size === 1) return [...proven][0] === mark ? 'decimal' : 'whole';
	const named = currency ?? amounts.find((amount) => amount.currency)?.currency;
	if (hasThreeDecimals(named)) return 'decimal';
	if (named) return named === '¥' || smallAmountMinor(named) > 100 ? 'whole' : undefined;
	// A bank that wrote three decimals would write them on 500 too.
	return amounts.some(({ size, doubt }) => size > 0 && !doubt) ? 'whole' : undefined;
}

/** Where prices are small, payment after payment isn't a whole number above a thousand. */
function areLikelyThousandths(amounts: WrittenAmount[], currency: string | undefined): boolean {
	if (hasThreeDecimals(currency)) return true;
	if (!currency || smallAmountMinor(currency) > 100) return false;
	return amounts.length > 2 && amounts.every(({ size, doubt }) => size === 0 || doubt);
}

/** A few banks count in cents. It shows as bare numbers, nearly all large, where prices are small. */
function areMaybeCents(amounts: WrittenAmount[], currency: string | undefined): boolean {
	if (!currency || smallAmountMinor(currency) > 100) return false;
	return amounts.filter(({ size }) => size > 0 && size < 50_00).length * 10 < amounts.length;
}

/** Reads a file's columns of amounts with the one decimal mark that all of them support. */
export function* readAmountColumns(
	texts: readonly (readonly string[])[],
	{ currency, cents }: { currency: string | undefined; cents?: 'named' | 'possible' },
	options: ReadOptions
): Work<{ columns: AmountColumn[]; question?: Question }> {
	const columns = texts.map((): AmountColumn => []);

	const longest = texts.reduce((a, b) => (b.length > a.length ? b : a), []);
	yield* inSteps(longest, (_, row) => {
		for (let index = 0; index < texts.length; index++) {
			const text = texts[index]?.[row];
			if (text !== undefined) columns[index]?.push(readWrittenAmount(text));
		}
	});

	const amounts = columns.flat().filter((amount) => amount !== undefined);
	const areBare =
		cents && !amounts.some((each) => each.decimalMark ?? each.doubt ?? each.currency);
	if (areBare && cents === 'named') {
		for (const amount of amounts) amount.size /= 100;
		return { columns };
	}
	const mayBeCents = areBare && areMaybeCents(amounts, currency ?? options.currency);
	if (mayBeCents)
		for (const amount of amounts) amount.doubt = { mark: '', size: amount.size / 100 };
	const first = amounts.find((amount) => amount.doubt && amount.size > 0);
	if (!first?.doubt) return { columns };

	const { mark } = first.doubt;
	const proven = mayBeCents ? undefined : provenUse(mark, amounts, currency);
	const uses: Units[] =
		!mayBeCents && areLikelyThousandths(amounts, currency ?? options.currency)
			? ['decimal', 'whole']
			: ['whole', 'decimal'];
	const sizes = { whole: first.size, decimal: first.doubt.size };
	const chosen = proven ?? choose(uses, options.answers?.units);
	for (const amount of amounts) {
		if (amount.doubt && (amount.doubt.mark === mark) === (chosen === 'decimal')) {
			amount.size = amount.doubt.size;
		}
	}
	if (proven) return { columns };
	const example = texts.flat()[columns.flat().indexOf(first)] ?? '';
	const outcomes = uses.map((use) => sizes[use]);
	return { columns, question: { kind: 'units', options: uses, chosen, example, outcomes } };
}
