import type { Work } from '@/src/work/steps';

import { monthOf, type DayRange, type Month } from '../calendar';
import type { Id } from '../ids';
import { sumOf } from '../money/amount';
import type { Entry } from '../records';
import { Table } from './table';

/** One month's entries. A page keeps its identity until one of them changes, so it can key a cache. */
export type MonthPage = {
	readonly month: Month;
	readonly size: number;
	/** Newest first. A stored page parses them when first asked; its figures cost nothing. */
	readonly entries: readonly Entry[];
	/** The adjustments among them. */
	readonly counts: readonly Entry[];
	/** Income and spending leave adjustments out. */
	readonly incomeMinor: number;
	readonly spendMinor: number;
	/** What the month did to the balance, adjustments included. */
	readonly netMinor: number;
};

export function signedAmount(entry: Pick<Entry, 'type' | 'amountMinor'>): number {
	return entry.type === 'income' ? entry.amountMinor : 0 - entry.amountMinor;
}

type Dated = Pick<Entry, 'id' | 'date' | 'createdAt'>;

/** By day, then by the order of recording. */
export function newestFirst(a: Dated, b: Dated): number {
	if (a.date !== b.date) return a.date < b.date ? 1 : -1;
	return b.createdAt - a.createdAt || (a.id === b.id ? 0 : a.id < b.id ? 1 : -1);
}

export function buildPage(month: Month, entries: Entry[]): MonthPage {
	let incomeMinor = 0;
	let spendMinor = 0;
	const counts: Entry[] = [];
	for (const entry of entries.sort(newestFirst)) {
		if (entry.source === 'adjustment') counts.push(entry);
		else if (entry.type === 'income') incomeMinor += entry.amountMinor;
		else spendMinor += entry.amountMinor;
	}
	const netMinor = incomeMinor - spendMinor + sumOf(counts, signedAmount);
	return { month, size: entries.length, entries, counts, incomeMinor, spendMinor, netMinor };
}

/** All entries, by id and by month. A change rebuilds only the months that it touches. */
export class Ledger {
	/** Newest first. Months without entries have no page. */
	readonly pages: readonly MonthPage[];
	/** All income minus all spending, whatever its date. */
	readonly balanceMinor: number;
	readonly size: number;
	private list: readonly Entry[] | undefined;

	private constructor(
		private readonly byMonth: ReadonlyMap<Month, MonthPage>,
		/** Built when first needed, since it reads every page. */
		private byId?: Table<Entry>
	) {
		this.pages = [...byMonth.values()].sort((a, b) => (a.month < b.month ? 1 : -1));
		this.balanceMinor = sumOf(this.pages, (page) => page.netMinor);
		this.size = sumOf(this.pages, (page) => page.size);
	}

	static of(entries: readonly Entry[] = []): Ledger {
		return new Ledger(new Map()).with(entries);
	}

	static ofPages(pages: readonly MonthPage[]): Ledger {
		return new Ledger(new Map(pages.map((page) => [page.month, page])));
	}

	/** The adjustments that "Count my money" made, newest first. */
	get counts(): readonly Entry[] {
		return joinLists(this.pages.map((page) => page.counts));
	}

	/** Does in steps what the first look-up by id would do at once. */
	*load(): Work<void> {
		let read = 0;
		for (const page of this.pages) yield (read += page.entries.length) / this.size;
		this.index();
	}

	get(id: Id): Entry | undefined {
		return this.index().get(id);
	}

	has(id: Id): boolean {
		return this.index().has(id);
	}

	page(month: Month): MonthPage | undefined {
		return this.byMonth.get(month);
	}

	/** Newest first, and the same array on every call. */
	all(): readonly Entry[] {
		this.list ??= joinLists(this.pages.map((page) => page.entries));
		return this.list;
	}

	/** Newest first. */
	within({ from, to }: DayRange): Entry[] {
		const [first, last] = [monthOf(from), monthOf(to)];
		return joinLists(
			this.pages
				.filter(({ month }) => month >= first && month <= last)
				.map(({ month, entries }) =>
					month === first || month === last
						? entries.filter(({ date }) => date >= from && date <= to)
						: entries
				)
		);
	}

	/**
	 * `put` holds each id at most once. `heldIn` names every month that may hold one of the ids
	 * already, and leaves the other months unread.
	 */
	with(
		put: readonly Entry[] = [],
		remove: readonly Id[] = [],
		heldIn?: ReadonlySet<Month>
	): Ledger {
		if (put.length + remove.length === 0) return this;
		const outdated = new Set<Entry>();
		if (this.size > 0) {
			const held = heldIn
				? Table.of(joinLists([...heldIn].map((month) => this.page(month)?.entries ?? [])))
				: this;
			for (const id of [...remove, ...put.map((entry) => entry.id)]) {
				const entry = held.get(id);
				if (entry) outdated.add(entry);
			}
		}
		const current = (entry: Entry): boolean => !outdated.has(entry);

		const touched = new Map<Month, Entry[]>();
		const touch = (month: Month): Entry[] => {
			let entries = touched.get(month);
			if (!entries)
				touched.set(month, (entries = this.page(month)?.entries.filter(current) ?? []));
			return entries;
		};
		for (const entry of outdated) touch(monthOf(entry.date));
		for (const entry of put) touch(monthOf(entry.date)).push(entry);

		const byMonth = new Map(this.byMonth);
		for (const [month, entries] of touched) {
			if (entries.length === 0) byMonth.delete(month);
			else byMonth.set(month, buildPage(month, entries));
		}
		return new Ledger(byMonth, this.byId?.with(put, remove));
	}

	private index(): Table<Entry> {
		this.byId ??= Table.of(this.all());
		return this.byId;
	}
}

// `concat` copies in native code, where `flat` visits every element.
function joinLists(lists: (readonly Entry[])[]): Entry[] {
	return ([] as Entry[]).concat(...lists);
}
