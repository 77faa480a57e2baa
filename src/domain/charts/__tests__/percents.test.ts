import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shareNames } from '@/src/i18n/chart-words';
import { createFormats } from '@/src/i18n/formats';

import { sumOf } from '../../money/amount';
import { wholePercents } from '../percents';

const amounts = fc.array(fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1 })), {
	minLength: 1,
	maxLength: 40,
	size: 'max',
});

test('percentages add up to 100, each within one of the truth and none out of order', () => {
	fc.assert(
		fc.property(amounts, (given) => {
			const rising = [...given].sort((a, b) => a - b);
			const total = sumOf(rising, Number);
			const percents = wholePercents(rising);

			expect(sumOf(percents, Number)).toBe(100);
			for (const [place, amount] of rising.entries()) {
				expect(Math.abs(percents[place]! - (amount * 100) / total)).toBeLessThan(1);
				expect(percents[place]).toBeGreaterThanOrEqual(
					Math.max(...percents.slice(0, rising.indexOf(amount)))
				);
			}
		}),
		{ examples: [[[106, 106, 103, 685]]] }
	);
});

test('percentages give away nothing but proportions', () => {
	fc.assert(
		fc.property(amounts, fc.integer({ min: 2, max: 999 }), (given, times) => {
			expect(wholePercents(given.map((amount) => amount * times))).toEqual(
				wholePercents(given)
			);
		})
	);
});

test('the spare points go to the largest remainders, not to the largest amounts', () => {
	expect(wholePercents([5030, 1445, 3525])).toEqual([50, 15, 35]);
});

test('equal amounts read as unequal only when nothing else adds up', () => {
	expect(wholePercents([508, 246, 246])).toEqual([50, 25, 25]);
	expect(wholePercents([512, 244, 244])).toEqual([52, 24, 24]);
	expect(wholePercents([1, 1, 1])).toEqual([34, 33, 33]);
});

test('a sliver does not read as none of the spending, nor its neighbour as all of it', () => {
	const formats = createFormats('en-IE', 'EUR', '2027-01-08');
	const namesOf = (...given: number[]) =>
		shareNames(
			formats,
			given.map((amountMinor) => ({ amountMinor }))
		);

	expect(namesOf(100_000, 1)).toEqual(['>99%', '<1%']);
	expect(namesOf(1)).toEqual(['100%']);
	expect(namesOf()).toEqual([]);
});
