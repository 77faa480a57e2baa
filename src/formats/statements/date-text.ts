import type { Day } from '@/src/domain/calendar';

import { plainFigures } from './figures';
import type { DateOrder } from './statement';
import { monthNamed } from './words/months';

/** The day that a text means in each order that makes a real day of it. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

const LONGEST = 70;
// A time of day with its zone, which never moves the day that the bank wrote.
const TIME =
	/(?:^|[T\s,:_-])\s*\d{1,2}:\d\d(?::\d\d(?:[.,:]\d+)?)?(?:\s*[ap]\.?m\.?)?(?:\s*(?:Z|UTC|GMT))?(?:\s*[+-]\d\d?(?::?\d\d)?(?![\d./-]))?/i;
const ABOVE_A_REFERENCE = /^(\d+[./-]\d+[./-]\d+)\s*\n.*/;
const NUMERIC =
	/^(?:'|[^\d ;|]{1,15} )?(\d{1,4}) ?[./\- 年년] ?(\d{1,2}) ?([./\-' 月월]) ?(\d{1,4})(?:[ T-]\d\d?[.h]\d\d[.\d]*)?[^\d;|\t]{0,24}$/;
const COMPACT = /^(\d{8})(?:[T ]?\d{4}(?:\d\d(?:[.:]\d+)?)?)?Z? ?(?:\[.*)?$|^(\d{6})$/;
const WORDED = /^(\D{0,24})(\d{1,4})(\D{1,20})(\d{1,4})[^\d;|\t]{0,24}$/;
const VIETNAMESE = /(\d{1,2}) (?:thg|tháng) (\d{1,2}),? (?:năm )?(\d{4})/i;
// Japan's eras: Reiwa began in 2019, and Heisei in 1989.
const ERA = /^(?:(R|令和)|H|平成) ?(\d{1,2})(?=[./年])/;

function fullYear(digits: string): number {
	const year = Number(digits);
	// Thai banks count from 543 BC, so that 2027 is 2570, or 70.
	if (digits.length === 4) return year > 2400 ? year - 543 : year;
	// Taiwan's count from 1912.
	if (digits.length === 3) return year > 90 && year < 200 ? year + 1911 : NaN;
	if (digits.length !== 2) return NaN;
	return year + (year < 60 ? 2000 : year < 80 ? 1957 : 1900);
}

function dayOf(yearDigits: string, month: number, dayDigits: string): Day | undefined {
	const [year, day] = [fullYear(yearDigits), Number(dayDigits)];
	if (!(year >= 1900 && year < 2200) || month < 1 || month > 12 || dayDigits.length > 2) return;
	const date = new Date(Date.UTC(year, month - 1, day));
	return date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

const certain = (day: Day | undefined): DateReadings => ({ dmy: day, mdy: day, ymd: day });

function readNumeric([, a = '', b = '', mark, c = '']: string[]): DateReadings {
	if (a.length > 2) return certain(dayOf(a, Number(b), c));
	// Quicken writes the years from 2000 on after an apostrophe: 1/ 2' 5.
	const year = mark === "'" && c.length < 3 ? `20${c.padStart(2, '0')}` : c;
	return {
		dmy: dayOf(year, Number(b), a),
		mdy: dayOf(year, Number(a), b),
		ymd: dayOf(a, Number(b), year),
	};
}

function readCompact(digits: string): DateReadings {
	const yearFirst = dayOf(digits.slice(0, 4), Number(digits.slice(4, 6)), digits.slice(6));
	if (yearFirst) return certain(yearFirst);
	return readNumeric(['', digits.slice(0, 2), digits.slice(2, 4), '', digits.slice(4)]);
}

function readWorded([, before = '', a = '', between = '', b = '']: string[]): DateReadings {
	// Between the numbers comes first, since a weekday before them may look like a month: mar. 5 janv.
	const month = monthNamed(between) || monthNamed(before);
	return certain(a.length === 4 ? dayOf(a, month, b) : dayOf(b, month, a));
}

/** The part of a text that decides its day. */
export function withoutTime(text: string): string {
	if (text.length > LONGEST) return '';
	const plain = plainFigures(text.replace(ABOVE_A_REFERENCE, '$1'));
	if (!plain.includes(':')) return plain;
	return plain
		.replace(/^(\d{4}):(\d\d):/, '$1-$2-')
		.replace(TIME, ' ')
		.trim();
}

export function dateReadings(text: string): DateReadings {
	const date = withoutTime(text)
		.replace(/ +/g, ' ')
		.replace(ERA, (_, reiwa?: string, year?: string) =>
			String((reiwa ? 2018 : 1988) + Number(year))
		)
		.replace(VIETNAMESE, '$3-$2-$1');
	const numeric = NUMERIC.exec(date);
	if (numeric) return readNumeric(numeric);
	const compact = COMPACT.exec(date);
	if (compact) return readCompact(compact[1] ?? date);
	const worded = WORDED.exec(date);
	if (worded) return readWorded(worded);
	// A spreadsheet that lost a cell's format leaves the days since 30 December 1899.
	if (/^[345]\d{4}$/.test(date)) {
		return certain(new Date(Date.UTC(1899, 11, 30 + Number(date))).toISOString().slice(0, 10));
	}
	return {};
}

export function mayBeDate(text: string): boolean {
	const { dmy, mdy, ymd } = dateReadings(text);
	return Boolean(dmy ?? mdy ?? ymd);
}

/** Leaves out short runs of digits, which are dates only under a header that says so. */
export function isClearlyDate(text: string): boolean {
	return !/^\d{0,7}$/.test(text) && mayBeDate(text);
}
