import { latinDigits } from '../text';

export type AmountProblem =
	| 'missing'
	| 'unreadable'
	| 'ambiguous'
	| 'tooPrecise'
	| 'notPositive'
	| 'tooLarge'
	| 'dividedByZero';

/** An amount in hundredths, or why there is none. */
export type AmountReading =
	| { minor: number; problem?: undefined }
	| { minor?: undefined; problem: AmountProblem };

const NUMBER_WITH_UNIT = /^((?:[^\d.,]*[a-z]\.)?[^\d.,]*)([.,]?\d[\d.,]*)([^\d.,]\D*)?$/i;
/** Western `1,234,567` or Indian `12,34,567`, with either mark. */
const GROUPED = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/**
 * Reads a typed or pasted amount. `1,234` could be a thousand or a slip of the finger, so it is
 * refused, unless the currency has no decimals.
 */
export function readAmount(text: string, { wholeUnits = false } = {}): AmountReading {
	const spaced = latinDigits(text.normalize('NFKC')).replace(/٫/g, '.');
	const plain = spaced.replace(/(\d)[\s'’٬](?=\d{3}(?!\d))/g, '$1');
	if (plain.trim() === '') return { problem: 'missing' };

	const [, before = '', number, after = ''] = NUMBER_WITH_UNIT.exec(plain) ?? [];
	if (number === undefined || /^[km]\s*$/i.test(after)) return { problem: 'unreadable' };
	if (/[-−]/.test(before)) return { problem: 'notPositive' };

	const marks = number.replace(/\d/g, '');
	if (GROUPED.test(number)) {
		return marks.length > 1 || wholeUnits ? fromDigits(number, '') : { problem: 'ambiguous' };
	}
	const mark = marks.at(-1);
	if (mark === undefined) return fromDigits(number, '');

	const whole = number.slice(0, number.lastIndexOf(mark));
	const fraction = number.slice(whole.length + 1);
	if (marks.length > 1 && (whole.includes(mark) || !GROUPED.test(whole))) {
		return { problem: 'unreadable' };
	}
	return fraction.length > 2 ? { problem: 'tooPrecise' } : fromDigits(whole, fraction);
}

function fromDigits(whole: string, fraction: string): AmountReading {
	const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
	return Number.isSafeInteger(minor) ? { minor } : { problem: 'tooLarge' };
}

export type AmountBounds = { maxMinor: number; allowZero?: boolean };

export function withinBounds(reading: AmountReading, bounds: AmountBounds): AmountReading {
	if (reading.problem) return reading;
	if (reading.minor < (bounds.allowZero ? 0 : 1)) return { problem: 'notPositive' };
	return reading.minor > bounds.maxMinor ? { problem: 'tooLarge' } : reading;
}

/** `450` as `4.50`, with no grouping and no float on the way. */
export function decimalText(minor: number, mark = '.'): string {
	const size = Math.abs(minor);
	const cents = size % 100;
	return `${minor < 0 ? '-' : ''}${(size - cents) / 100}${mark}${cents < 10 ? '0' : ''}${cents}`;
}

/** As a person would type it: `4.50`, but `4` for `4.00`. */
export function typedText(minor: number, mark = '.'): string {
	return minor % 100 === 0 ? String(minor / 100) : decimalText(minor, mark);
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
	return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Rounded down to two leading digits, for a figure that is only a guide. */
export function roughly(minor: number): number {
	return minor - (minor % 10 ** Math.max(0, String(minor).length - 2));
}
