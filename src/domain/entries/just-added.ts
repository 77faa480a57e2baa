import type { Notebook } from '../notebook/notebook';
import type { Entry } from '../records';

/** False for the entries that post themselves. */
export function isOwnEntry({ source }: Entry): boolean {
	return source !== 'pocketMoney' && source !== 'repeat';
}

/** The entries that the teen made in between, newest first. One that Undo brings back isn't new. */
export function justAdded(before: Notebook, after: Notebook): Entry[] {
	return after.entries.pages
		.filter((page) => page !== before.entries.page(page.month))
		.flatMap((page) => page.entries)
		.filter((entry) => entry.createdAt > before.stamp && isOwnEntry(entry));
}
