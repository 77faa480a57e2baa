import { monthOf, type DayRange, type Month } from '../calendar';
import type { Id } from '../ids';
import type { Entry } from '../records';
import { Table } from './table';

/** One month's entries. A page keeps its identity until one of them changes, so it can key a cache. */
export type MonthPage = {
	readonly month: Month;
	/** Newest first. */
	readonly entries: readonly Entry[];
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
	let adjustedMinor = 0;
	for (const entry of entries) {
		if (entry.source === 'adjustment') adjustedMinor += signedAmount(entry);
		else if (entry.type === 'income') incomeMinor += entry.amountMinor;
		else spendMinor += entry.amountMinor;
	}
	const netMinor = incomeMinor - spendMinor + adjustedMinor;
	return { month, entries: entries.sort(newestFirst), incomeMinor, spendMinor, netMinor };
}

/** All entries, by id and by month. A change rebuilds only the months that it touches. */
export class Ledger {
	/** Newest first. Months without entries have no page. */
	readonly pages: readonly MonthPage[];
	/** All income minus all spending, whatever its date. */
	readonly balanceMinor: number;
	private list: readonly Entry[] | undefined;

	private constructor(
		private readonly byId: Table<Entry>,
		private readonly byMonth: ReadonlyMap<Month, MonthPage>,
		/** The adjustments that "Count my money" made, newest first. */
		readonly counts: readonly Entry[]
	) {
		this.pages = [...byMonth.values()].sort((a, b) => (a.month < b.month ? 1 : -1));
		this.balanceMinor = this.pages.reduce((sum, page) => sum + page.netMinor, 0);
	}

	static of(entries: readonly Entry[] = []): Ledger {
		return new Ledger(Table.of(), new Map(), []).with(entries);
	}

	get size(): number {
		return this.byId.size;
	}

	get(id: Id): Entry | undefined {
		return this.byId.get(id);
	}

	has(id: Id): boolean {
		return this.byId.has(id);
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

	/** `put` holds each id at most once. */
	with(put: readonly Entry[] = [], remove: readonly Id[] = []): Ledger {
		const outdated = new Set<Entry>();
		if (this.size > 0) {
			for (const id of [...remove, ...put.map((entry) => entry.id)]) {
				const entry = this.get(id);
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
		const counts = this.counts.filter(current);
		for (const entry of outdated) touch(monthOf(entry.date));
		for (const entry of put) {
			touch(monthOf(entry.date)).push(entry);
			if (entry.source === 'adjustment') counts.push(entry);
		}

		const byMonth = new Map(this.byMonth);
		for (const [month, entries] of touched) {
			if (entries.length === 0) byMonth.delete(month);
			else byMonth.set(month, buildPage(month, entries));
		}
		return new Ledger(this.byId.with(put, remove), byMonth, counts.sort(newestFirst));
	}
}

// `concat` copies in native code, where `flat` visits every element.
function joinLists(lists: (readonly Entry[])[]): Entry[] {
	return ([] as Entry[]).concat(...lists);
}
