import { inListOrder, isOffered } from '../categories';
import type { Id } from '../ids';
import type { Action } from '../notebook/action';
import type { Ledger } from '../notebook/ledger';
import type { Notebook } from '../notebook/notebook';
import type { Category, Entry, EntryType } from '../records';
import { fold } from '../text';
import { saveEntry } from './actions';
import { foldedNotes } from './search';

type Habits = Pick<Notebook, 'entries' | 'categories'>;

/** Habits come from the latest entries alone, so they follow the teen and cost the same for ever. */
const RECENT_ENTRIES = 300;
const NOTES_SEARCHED = 5000;

export function recentEntries(ledger: Ledger): Entry[] {
	const recent: Entry[] = [];
	for (const page of ledger.pages) {
		if (recent.length >= RECENT_ENTRIES) break;
		recent.push(...page.entries.slice(0, RECENT_ENTRIES - recent.length));
	}
	return recent.filter((entry) => entry.source === 'manual');
}

/** The categories on offer for a type, most used first. */
export function categoriesByUse({ entries, categories }: Habits, type: EntryType): Category[] {
	const uses = new Map<Id, number>();
	for (const entry of recentEntries(entries)) {
		if (entry.type === type) uses.set(entry.categoryId, (uses.get(entry.categoryId) ?? 0) + 1);
	}
	return inListOrder(categories.all().filter((category) => isOffered(category, type))).sort(
		(a, b) => (uses.get(b.id) ?? 0) - (uses.get(a.id) ?? 0)
	);
}

export type Favourite = Pick<Entry, 'type' | 'amountMinor' | 'categoryId' | 'note' | 'shared'>;

export function favouriteKey({ type, categoryId, amountMinor, note = '' }: Favourite): string {
	return `${type}/${categoryId}/${amountMinor}/${note.toLowerCase()}`;
}

/** What the teen has typed at least twice lately, most often first, for the "Again" chips. */
export function favourites({ entries, categories }: Habits, most = 6): Favourite[] {
	const seen = new Map<string, { latest: Entry; shared: boolean; times: number }>();
	// Oldest first, so that a chip doesn't jump ahead of its equals when it is tapped.
	for (const entry of recentEntries(entries).reverse()) {
		if (entry.goalId) continue;
		const key = favouriteKey(entry);
		let habit = seen.get(key);
		if (!habit) seen.set(key, (habit = { latest: entry, shared: true, times: 0 }));
		habit.latest = entry;
		// One tap never shares what the teen has kept private before.
		habit.shared &&= entry.shared;
		habit.times++;
	}
	return [...seen.values()]
		.filter(({ latest, times }) => times > 1 && !categories.get(latest.categoryId)?.archived)
		.sort((a, b) => b.times - a.times)
		.slice(0, most)
		.map(({ latest, shared }) => {
			const { type, amountMinor, categoryId, note } = latest;
			return { type, amountMinor, categoryId, note, shared };
		});
}

export function addAgain(favourite: Favourite): Action {
	return (notebook, moment) =>
		saveEntry({ ...favourite, id: moment.newId(), date: moment.today })(notebook, moment);
}

/** Earlier notes that have a word starting with what was typed, latest first. */
export function completeNote(ledger: Ledger, type: EntryType, typed: string, most = 4): string[] {
	const start = fold(typed.trim());
	if (start === '') return [];
	const matches = new Map<string, string>();
	let searched = 0;
	for (const page of ledger.pages) {
		if (matches.size >= most || searched >= NOTES_SEARCHED) break;
		searched += page.entries.length;
		foldedNotes(page).forEach((note, index) => {
			const entry = page.entries[index];
			if (entry?.type !== type || note === start || matches.has(note)) return;
			if (note.startsWith(start) || note.includes(` ${start}`))
				matches.set(note, entry.note ?? '');
		});
	}
	return [...matches.values()].slice(0, most);
}
