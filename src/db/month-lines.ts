import type { Month } from '@/src/domain/calendar';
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
	// A search for the comma and the line end together would stop at every comma.
	const [first = '', ...lines] = text.split('\n');
	const last = lines.pop() ?? '';
	return {
		rest: first + last,
		lines: lines.map((line) => (line.endsWith(',') ? line.slice(0, -1) : line)),
	};
}

/** Pages that parse their line when first read. What a power cut leaves, short or zeroed, throws at once. */
export function readMonths(months: readonly MonthHeading[], lines: readonly string[]): MonthPage[] {
	return months.map((heading, index) => {
		const line = lines[index];
		if (line?.length !== heading.characters || line.includes('\0'))
			throw new Error('A month is torn');
		return new StoredPage(heading, line);
	});
}

class StoredPage implements MonthPage {
	readonly month: Month;
	readonly size: number;
	readonly incomeMinor: number;
	readonly spendMinor: number;
	readonly netMinor: number;

	constructor(
		heading: MonthHeading,
		/** The page takes the line's place, which lets the file's text go. */
		private content: string | MonthPage
	) {
		this.month = heading.month;
		this.size = heading.size;
		this.incomeMinor = heading.incomeMinor;
		this.spendMinor = heading.spendMinor;
		this.netMinor = heading.netMinor;
	}

	get entries(): readonly Entry[] {
		return this.read().entries;
	}

	get counts(): readonly Entry[] {
		return this.read().counts;
	}

	private read(): MonthPage {
		if (typeof this.content === 'string')
			this.content = buildPage(this.month, JSON.parse(this.content) as Entry[]);
		return this.content;
	}
}
