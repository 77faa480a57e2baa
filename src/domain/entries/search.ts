import { remembering } from '@/src/work/remembering';

import type { Day, Month } from '../calendar';
import type { Id } from '../ids';
import { readAmount } from '../money/amount';
import { signedAmount, type Ledger, type MonthPage } from '../notebook/ledger';
import type { Entry, EntryType } from '../records';
import { fold } from '../text';

export type EntryFilter = { month?: Month; categoryId?: Id; type?: EntryType; query?: string };

const foldedPages = new WeakMap<MonthPage, string[]>();

/** Each entry's note, folded once for as long as its month stays the same. */
export function foldedNotes(page: MonthPage, foldNote = fold): readonly string[] {
	let notes = foldedPages.get(page);
	if (!notes) {
		notes = page.entries.map(({ note }) => (note ? foldNote(note) : ''));
		foldedPages.set(page, notes);
	}
	return notes;
}

/** `4.50` finds that amount, and `4` finds 4.00 to 4.99. A query with words finds no amount. */
function amountsMeantBy(query: string): [lowest: number, highest: number] {
	const { minor } = readAmount(query.replace(/^[-−+]/, ''), { wholeUnits: true });
	if (minor === undefined || /\p{L}/u.test(query)) return [0, -1];
	return [minor, /[.,٫]./.test(query) ? minor : minor + 99];
}

/** The goal or category that an entry without a note goes by. Only a part of pocket money is for its goal. */
export function namesakeOf({ source, goalId, categoryId }: Entry): Id {
	return goalId === undefined || source === 'pocketMoney' ? categoryId : goalId;
}

export function isFiltered({ month, categoryId, type, query }: EntryFilter): boolean {
	return Boolean(month ?? categoryId ?? type ?? query?.trim());
}

/**
 * Newest first. Every word of the query must be in the note, unless the query is the amount.
 * An entry without a note is found by its namesake among `names`.
 */
export function findEntries(
	ledger: Ledger,
	filter: EntryFilter,
	names: readonly { id: Id; name: string }[] = []
): readonly Entry[] {
	if (!isFiltered(filter)) return ledger.all();
	const { month, categoryId, type } = filter;
	const query = filter.query?.trim() ?? '';
	const [firstWord = '', ...otherWords] = fold(query).split(/\s+/);
	const [lowest, highest] = amountsMeantBy(query);
	const foldedNames = new Map(names.map(({ id, name }) => [id, fold(name)]));
	const foldNote = remembering(fold);

	const found: Entry[] = [];
	for (const page of ledger.pages) {
		if (month && page.month !== month) continue;
		const notes = query ? foldedNotes(page, foldNote) : undefined;
		let index = -1;
		for (const entry of page.entries) {
			index++;
			if (notes && (entry.amountMinor < lowest || entry.amountMinor > highest)) {
				const note = notes[index] || (foldedNames.get(namesakeOf(entry)) ?? '');
				if (!note.includes(firstWord) || !hasAll(note, otherWords)) continue;
			}
			if (categoryId && entry.categoryId !== categoryId) continue;
			if (type && entry.type !== type) continue;
			if ((categoryId || type) && entry.source === 'adjustment') continue;
			found.push(entry);
		}
	}
	return found;
}

function hasAll(note: string, words: string[]): boolean {
	return words.every((word) => note.includes(word));
}

export type DayHeading = { day: Day; netMinor: number };

export type DayList = {
	/** Each day's heading, followed by its entries. */
	rows: (DayHeading | Entry)[];
	incomeMinor: number;
	spendMinor: number;
};

/** Totals leave adjustments out, as the month's totals do. */
export function groupByDay(entries: readonly Entry[]): DayList {
	const list: DayList = { rows: [], incomeMinor: 0, spendMinor: 0 };
	let heading: DayHeading | undefined;
	for (const entry of entries) {
		if (heading?.day !== entry.date)
			list.rows.push((heading = { day: entry.date, netMinor: 0 }));
		list.rows.push(entry);
		if (entry.source === 'adjustment') continue;
		heading.netMinor += signedAmount(entry);
		if (entry.type === 'income') list.incomeMinor += entry.amountMinor;
		else list.spendMinor += entry.amountMinor;
	}
	return list;
}
