import { addMonths, isDay, type Day } from '@/src/domain/calendar';
import { remembering } from '@/src/work/remembering';
import { stretch, type Work } from '@/src/work/steps';

import { readDateColumn, type DateColumn } from '../date-column';
import { choose, type ReadOptions } from '../statement';
import { cellsAt } from './find-table';
import type { Row } from './row-kinds';
import type { CsvFile } from './scan-csv';

const LEAP_YEAR = 2024;
/** The scripts of Chinese, Japanese and Korean. */
const YEAR_FIRST = /[\u3040-\ud7af]/;
const DATE_IN_TEXT = /\b\d\d?([./-])\d\d?\1[12]\d{3}\b/g;

/** `4月30日`, `30.04.` or `30 Apr` with a year, for now. */
function withYear(text: string, isYearFirst: boolean): string {
	if (isYearFirst || YEAR_FIRST.test(text)) return `${LEAP_YEAR}年${text}`;
	return /^\d\d?\.\d\d?\.?$/.test(text)
		? text.replace(/\.?$/, `.${LEAP_YEAR}`)
		: `${text}/${LEAP_YEAR}`;
}

function* readYearless(
	texts: string[],
	isYearFirst: boolean,
	options: ReadOptions
): Work<DateColumn> {
	const full = texts.map((text) => withYear(text, isYearFirst));
	const { days, questions } = yield* readDateColumn(full, options);
	const row = days.findIndex(Boolean);
	if (row < 0) return { days, questions };

	const ends = { latest: options.today, earlier: addMonths(options.today, -12) };
	const lastTime = (day: Day, end: Day): Day | undefined => {
		const year = Number(end.slice(0, 4)) - Number(day.slice(4) > end.slice(4));
		return [`${year}${day.slice(4)}`].find(isDay);
	};
	const years: (keyof typeof ends)[] = ['latest', 'earlier'];
	const chosen = choose(years, options.answers?.year);
	const outcomes = years.map((year) => lastTime(days[row] ?? '', ends[year]) ?? '');
	return {
		days: days.map((day) => day ?? '').map(remembering((day) => lastTime(day, ends[chosen]))),
		questions: [
			...questions,
			{ kind: 'year', options: years, chosen, example: texts[row] ?? '', outcomes },
		],
	};
}

/** The dates in titles such as "Balance on 31/10/2026". */
function datesIn(titles: Row[]): string[] {
	return titles.flatMap(({ cells }) => cells.join(' ').match(DATE_IN_TEXT) ?? []);
}

export function* readDates(
	file: CsvFile,
	index: number | undefined,
	given: ReadOptions
): Work<DateColumn> {
	const isYearFirst = YEAR_FIRST.test(file.header.join());
	const options: ReadOptions = isYearFirst ? { ...given, dateOrder: 'ymd' } : given;
	const texts = cellsAt(file, index);
	const dates = yield* stretch(0, 0.5, readDateColumn(texts, options));
	if (!dates.days.some(Boolean))
		return yield* stretch(0.5, 1, readYearless(texts, isYearFirst, options));
	if (dates.questions.length === 0) return dates;
	// The file's other dates are written the same way, and may settle the order.
	const others = file.dateColumns.flatMap((other) => cellsAt(file, other));
	return yield* stretch(
		0.5,
		1,
		readDateColumn(texts.concat(others, datesIn(file.titles)), options)
	);
}

/** With no header, a first or last row that alone starts its date with the year may be a summary. */
export function oddlyDated(texts: string[], days: DateColumn['days']): number[] {
	const dated = [...texts.keys()].filter((row) => days[row]);
	const odd = dated.filter((row) => /^\d{4}/.test(texts[row] ?? ''));
	const isAlone = odd.length === 1 && dated.length > 2;
	return isAlone && [dated[0], dated.at(-1)].includes(odd[0]) ? odd : [];
}
