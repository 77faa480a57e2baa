import { buildPage, type MonthPage } from '@/src/domain/notebook/ledger';
import type { Entry } from '@/src/domain/records';
import { remembering } from '@/src/work/remembering';

/** What a file says of a month ahead of its line, so that a start needn't parse the line. */
export type MonthHeading = Omit<MonthPage, 'entries' | 'counts'> & { characters: number };

function escaped(text: string): string {
	return text.replace(
		/[\s\S]/g,
		(unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
	);
}

/** One other character would make the whole file slow to decode, and twice the size in memory. */
function asciiJson(value: unknown): string {
	return JSON.stringify(value).replace(/[\u0080-\uFFFF]+/g, remembering(escaped));
}

/** One JSON object: `head` and the months' headings on its first line, then a line for each month. */
export function writeMonths(head: object, pages: readonly MonthPage[]): string {
	const lines: string[] = [];
	const months = pages.map((page): MonthHeading => {
		const { month, size, incomeMinor, spendMinor, netMinor } = page;
		const line = asciiJson(page.entries);
		lines.push(line);
		return { month, size, incomeMinor, spendMinor, netMinor, characters: line.length };
	});
	return `${asciiJson({ ...head, months }).slice(0, -1)},"entries":[\n${lines.join(',\n')}\n]}`;
}

/** Takes the months' lines out of a file's JSON, if it has any. */
export function splitMonths(text: string): { rest: string; lines: string[] } {
	const [start, end] = [text.indexOf('\n'), text.lastIndexOf('\n')];
	return {
		rest: text.slice(0, start) + text.slice(end),
		lines: start < end ? text.slice(start + 1, end).split(',\n') : [],
	};
}

/** Pages that parse their line when first read. What a power cut leaves, short or zeroed, throws at once. */
export function readMonths(months: readonly MonthHeading[], lines: readonly string[]): MonthPage[] {
	return months.map(({ characters, ...totals }, index) => {
		const line = lines[index];
		if (line?.length !== characters || line.includes('\0')) throw new Error('A month is torn');
		return unreadPage(totals, line);
	});
}

function unreadPage(totals: Omit<MonthHeading, 'characters'>, line: string): MonthPage {
	// The page takes the line's place, which lets the file's text go.
	let content: string | MonthPage = line;
	const read = (): MonthPage => {
		if (typeof content === 'string')
			content = buildPage(totals.month, JSON.parse(content) as Entry[]);
		return content;
	};
	const lists = {
		get entries() {
			return read().entries;
		},
		get counts() {
			return read().counts;
		},
	};
	// Babel turns a spread into a copy, which would call the getters.
	return Object.assign(lists, totals);
}
