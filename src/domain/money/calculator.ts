import { latinDigits } from '../text';
import { readAmount, type AmountReading } from './amount';

export type Operator = '+' | '−' | '×' | '÷';
type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Key = Digit | '000' | '.' | Operator | 'erase' | 'clear';

/** What the keypad has typed so far, such as `24.5÷3`. */
export type Expression = string;

const OPERATOR = /([+−×÷])/;
const TERM = /^\d{1,10}(\.\d{0,2})?$/;
const MAX_LENGTH = 80;

const KEYBOARD: [characters: RegExp, Key][] = [
	[/^[.,٫]$/, '.'],
	[/^\+$/, '+'],
	[/^[-−]$/, '−'],
	[/^[*x×]$/, '×'],
	[/^[/:÷]$/, '÷'],
	[/^Backspace$/, 'erase'],
];

/** The key that a hardware keyboard's character stands for. */
export function keyFor(character: string): Key | undefined {
	const plain = latinDigits(character);
	return /^\d$/.test(plain)
		? (plain as Digit)
		: KEYBOARD.find(([characters]) => characters.test(plain))?.[1];
}

export function isCalculation(expression: Expression): boolean {
	return OPERATOR.test(expression);
}

/** The expression after a key. A key that makes no sense there changes nothing. */
export function pressKey(expression: Expression, key: Key): Expression {
	if (key === 'clear') return '';
	if (key === 'erase') return expression.slice(0, -1);
	if (expression.length >= MAX_LENGTH) return expression;
	if (OPERATOR.test(key)) return expression && expression.replace(/[.+−×÷]$/, '') + key;

	const term = expression.split(OPERATOR).at(-1) ?? '';
	const longer = `0${term}${key}`.replace(/^0+(?=\d)/, '');
	return TERM.test(longer)
		? expression.slice(0, expression.length - term.length) + longer
		: expression;
}

type Fraction = { top: bigint; bottom: bigint };

function add(a: Fraction, b: Fraction): Fraction {
	return { top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom };
}

/** Works in exact fractions, × and ÷ first, and rounds half up once at the end. */
export function calculate(expression: Expression): AmountReading {
	const parts = ['+', ...expression.replace(/[+−×÷]$/, '').split(OPERATOR)];
	let sum: Fraction = { top: 0n, bottom: 1n };
	let product: Fraction = sum;
	for (let index = 0; index < parts.length; index += 2) {
		const operator = parts[index];
		const term = readAmount(parts[index + 1] ?? '');
		if (term.problem) return term;
		const minor = BigInt(term.minor);
		if (operator === '×') {
			product = { top: product.top * minor, bottom: product.bottom * 100n };
		} else if (operator === '÷') {
			if (minor === 0n) return { problem: 'dividedByZero' };
			product = { top: product.top * 100n, bottom: product.bottom * minor };
		} else {
			sum = add(sum, product);
			product = { top: operator === '+' ? minor : -minor, bottom: 1n };
		}
	}
	const { top, bottom } = add(sum, product);
	if (top < 0n) return { problem: 'notPositive' };
	const minor = Number((2n * top + bottom) / (2n * bottom));
	return Number.isSafeInteger(minor) ? { minor } : { problem: 'tooLarge' };
}
