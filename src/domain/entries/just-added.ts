import type { Notebook } from '../notebook/notebook';
import type { Entry } from '../records';

/** The entries that the teen made in between. Those that post themselves, and those that Undo brings back, don't count. */
export function justAdded(before: Notebook, after: Notebook): Entry[] {
	return after.entries.pages
		.filter((page) => page !== before.entries.page(page.month))
		.flatMap((page) => page.entries)
		.filter(
			({ createdAt, source }) =>
				createdAt > before.stamp && source !== 'pocketMoney' && source !== 'repeat'
		);
}
