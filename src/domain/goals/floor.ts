import type { Id } from '../ids';
import type { Moment } from '../notebook/action';
import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Entry } from '../records';
import { contributionsTo } from './savings';

/** A withdrawal that grows counts as recorded now, so it is measured against what is saved now. */
export function recordedAt(stored: Contribution, amountMinor: number, moment: Moment): number {
	return stored.kind === 'withdraw' && amountMinor > stored.amountMinor
		? moment.stamp
		: stored.createdAt;
}

/** The withdrawals that take more than the goal held when they were recorded, cut to size. */
export function overdrawn(table: Notebook['contributions'], goalId: Id): Contribution[] {
	const inOrder = [...contributionsTo(table, goalId)].sort(
		(a, b) =>
			a.createdAt - b.createdAt ||
			a.kind.localeCompare(b.kind) ||
			a.date.localeCompare(b.date)
	);
	const cut: Contribution[] = [];
	let savedMinor = 0;
	for (const contribution of inOrder) {
		if (contribution.kind === 'deposit') {
			savedMinor += contribution.amountMinor;
		} else {
			if (contribution.amountMinor > savedMinor)
				cut.push({ ...contribution, amountMinor: savedMinor });
			savedMinor = Math.max(0, savedMinor - contribution.amountMinor);
		}
	}
	return cut;
}

/** A withdrawal cut to nothing goes, and its entry is no longer paid from the goal. */
export function applyCuts({ entries }: Notebook, cut: readonly Contribution[]): Change {
	const emptied = cut.filter(({ amountMinor }) => amountMinor === 0);
	const unlinked = emptied.flatMap(({ entryId }): Entry[] => {
		const entry = entryId && entries.get(entryId);
		return entry ? [{ ...entry, goalId: undefined }] : [];
	});
	return {
		put: { contributions: cut.filter(({ amountMinor }) => amountMinor > 0), entries: unlinked },
		remove: { contributions: emptied.map(({ id }) => id) },
	};
}
