import { plainFigures } from './figures';
import { currencyNamed } from './words/currencies';
import { statusNamed } from './words/statuses';

type DecimalMark = '.' | ',';

/** 1 is money in, -1 money out. */
export type Direction = 1 | -1;

export type WrittenAmount = {
	/** Hundredths, without the sign. */
	size: number;
	/** For `1.234`, which `size` takes for thousands: its mark, and its size if that is decimal. */
	doubt?: { mark: string; size: number };
	/** The decimal mark that the text proves. */
	decimalMark?: DecimalMark;
	/** A plus, or a minus or brackets. */
	sign?: Direction;
	/** CR or DR. */
	direction?: Direction;
	currency?: string;
};

const LONGEST = 40;
const PLAIN = /^(-?)(\d{1,12})([.,])(\d\d)$/;
const PARTS = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;
/** Words in brackets after an amount, as in `44.28 (refunded)`. */
const NOTE = /^([^(]*\d[^(]*)\(([^()]{3,})\)$/;
const GROUPED = /^\d+$|^\d{1,3}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function hundredths(whole: string, fraction: string): number {
	const digits = whole.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2);
	return Number(digits) + (fraction.charAt(2) >= '5' ? 1 : 0);
}

function readNumber(number: string): WrittenAmount | undefined {
	const [, whole = number, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
	if (!mark || whole.includes(mark)) {
		if (!GROUPED.test(number)) return;
		return { size: hundredths(number, ''), decimalMark: mark ? otherMark(mark) : undefined };
	}
	if (!GROUPED.test(whole)) return;
	const size = hundredths(whole, fraction);
	return fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)
		? { size: hundredths(number, ''), doubt: { mark, size } }
		: { size, decimalMark: mark as DecimalMark };
}

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');

/** Reads an amount with whatever banks put around one. Any other word makes it no amount. */
export function readWrittenAmount(text: string): WrittenAmount | undefined {
	if (!text || text.length > LONGEST) return;
	const plain = PLAIN.exec(text);
	if (plain) {
		const size = Number(plain[2]) * 100 + Number(plain[4]);
		return { size, decimalMark: plain[3] as DecimalMark, sign: plain[1] ? -1 : undefined };
	}

	const spelt = plainFigures(text)
		.replace(NOTE, (all, figure: string, note: string) =>
			currencyNamed(note) || (statusNamed(note) ?? 'booked') !== 'booked' ? all : figure
		)
		.replace(/\d(\.\d+)?e[-+]0?\d$/i, (scientific) => Number(scientific).toFixed(4))
		.replace(/(^|[-+($€£ ])([.,]\d+\D*)$/, '$10$2')
		// Careless grouping leaves a mark before the first three digits.
		.replace(/^([-+]?),(?=\d{3}[.,]\d)/, '$1')
		// In `12,-` the dash stands for no cents.
		.replace(/(\d[.,])-+/, '$100');
	const [, before = '', number = '', after = ''] = PARTS.exec(spelt) ?? [];
	const amount = readNumber(number);
	if (!amount) return;

	const around = `${before} ${after}`;
	if (around.includes('-') || (before.includes('(') && after.includes(')'))) amount.sign = -1;
	else if (around.includes('+')) amount.sign = 1;
	for (const word of around.split(/[-+()'* ]+/)) {
		if (!word || word === '.') continue;
		if (/^(cr?|h)\.?$/i.test(word)) amount.direction = 1;
		else if (/^(d[rb]?|s)\.?$/i.test(word)) amount.direction = -1;
		else if (!(amount.currency = currencyNamed(word))) return;
	}
	return amount;
}
