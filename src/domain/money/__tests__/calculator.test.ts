import { array, assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';

import { calculate, keyFor, pressKey, type Key } from '../calculator';

const typed = (characters: string) =>
	characters
		.split('')
		.map((character) => keyFor(character)!)
		.reduce(pressKey, '');

test.each([
	['0.10+0.20', 30],
	['10/3', 333],
	['10/3*3', 1000],
	['0.05/2', 3],
	['2+3*4', 1400],
	['20-4.5*2', 1100],
	['4+', 400],
	['4+*2', 800],
	['4,5', 450],
	['٤٫٥', 450],
])('%s comes out exactly', (keys, minor) => {
	expect(calculate(typed(keys))).toEqual({ minor });
});

test('dividing by zero or going below it gives no amount', () => {
	expect(calculate(typed('4/0'))).toEqual({ problem: 'dividedByZero' });
	expect(calculate(typed('4-5'))).toEqual({ problem: 'notPositive' });
});

test('a second mark, a third decimal and leading zeros are ignored', () => {
	expect(['4..5.0', '4.509', '007', '.5', '+5'].map(typed)).toEqual([
		'4.50',
		'4.50',
		'7',
		'0.5',
		'5',
	]);
	expect(pressKey('0', '000')).toBe('0');
});

test('no run of keys makes something that the keypad cannot read back', () => {
	const keys = constantFrom<Key>('0', '1', '9', '000', '.', '+', '−', '×', '÷', 'erase');
	assert(
		property(array(keys, { maxLength: 120, size: 'max' }), (pressed) => {
			expect(['unreadable', 'ambiguous', 'tooPrecise']).not.toContain(
				calculate(pressed.reduce(pressKey, '')).problem
			);
		})
	);
});
