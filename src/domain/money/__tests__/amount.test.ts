import { assert, constantFrom, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS } from '../../limits';
import { decimalText, readAmount, roughly, typedText, withinBounds } from '../amount';

test.each([
	['4,50', 450],
	['4.5', 450],
	['٤٫٥٠', 450],
	['४.५०', 450],
	['４．５０', 450],
	['.5', 50],
	['4.', 400],
	['€ 4,50', 450],
	['4,50 kr.', 450],
	['Rs. 450', 450_00],
	['8 995,50 Kč', 8995_50],
	["1'234.50", 1234_50],
	['1.234,50', 1234_50],
	['1,234,567', 1_234_567_00],
	['₹10,00,000.00', 1_000_000_00],
	['19.99', 1999],
])('%s is not misread', (text, minor) => {
	expect(readAmount(text)).toEqual({ minor });
});

test.each([
	['4.5.0', 'unreadable'],
	['4 5', 'unreadable'],
	['1e3', 'unreadable'],
	['5k', 'unreadable'],
	['12,34.5', 'unreadable'],
	['lunch', 'unreadable'],
	['1,234', 'ambiguous'],
	['0.125', 'tooPrecise'],
	['-4', 'notPositive'],
	['  ', 'missing'],
	['9'.repeat(30), 'tooLarge'],
])('%j is refused instead of guessed', (text, problem) => {
	expect(readAmount(text)).toEqual({ problem });
});

test('a thousands mark is not ambiguous in a currency without decimals', () => {
	expect(readAmount('20.000 ₫', { wholeUnits: true })).toEqual({ minor: 20_000_00 });
});

test('the typed cap is not off by one, and does not hold back goals', () => {
	const typed = { maxMinor: LIMITS.typedAmountMinor };
	expect(withinBounds(readAmount('1,000,000.00'), typed)).toEqual({ minor: 1_000_000_00 });
	expect(withinBounds(readAmount('1,000,000.01'), typed)).toEqual({ problem: 'tooLarge' });
	expect(withinBounds(readAmount('0'), typed)).toEqual({ problem: 'notPositive' });
	expect(withinBounds(readAmount('5,000,000'), { maxMinor: LIMITS.amountMinor }).minor).toBe(
		5_000_000_00
	);
});

test('no amount loses a hundredth between text and storage', () => {
	assert(
		property(
			integer({ min: 0, max: LIMITS.amountMinor }),
			constantFrom('.', ','),
			(minor, mark) => {
				expect(readAmount(decimalText(minor, mark))).toEqual({ minor });
				expect(readAmount(typedText(minor, mark))).toEqual({ minor });
			}
		)
	);
});

test('no text gives a fraction of a hundredth or throws', () => {
	assert(
		property(
			string({ unit: constantFrom('0', '1', '9', '.', ',', ' ', '-', '€', '٥', 'e') }),
			(text) => {
				const { minor, problem } = readAmount(text);
				expect(problem !== undefined || Number.isSafeInteger(minor)).toBe(true);
			}
		),
		{ numRuns: 2000 }
	);
});

test('a rough figure never promises more than there is', () => {
	expect([7, 99, 437, 2873, 123_456].map(roughly)).toEqual([7, 99, 430, 2800, 120_000]);
});
