import { monthOf } from '../calendar';
import { presetCategory } from '../categories';
import type { Id } from '../ids';
import { sumOf } from '../money/amount';
import { created, type Action } from '../notebook/action';
import { newestFirst, signedAmount, type Ledger } from '../notebook/ledger';
import type { Entry } from '../records';

/** "Count my money". The write path works out the adjustment's amount, now and ever after. */
export function countMoney(id: Id, countedMinor: number): Action {
	return (notebook, moment) => {
		const adjustment: Entry = {
			...created(moment, id),
			type: 'income',
			amountMinor: 0,
			categoryId: presetCategory(notebook, 'other').id,
			date: moment.today,
			source: 'adjustment',
			// It moves with private entries, so sharing it would give them away.
			shared: false,
			...notebook.entries.get(id),
			countedMinor,
		};
		return { put: { entries: [adjustment] } };
	};
}

function balanceBefore(ledger: Ledger, count: Entry): number {
	const month = monthOf(count.date);
	const sameMonth = ledger.page(month)?.entries ?? [];
	return (
		sumOf(ledger.pages, (page) => (page.month < month ? page.netMinor : 0)) +
		sumOf(sameMonth.slice(sameMonth.indexOf(count) + 1), signedAmount)
	);
}

/** The counts among `entries` that a change to `touched` could make untrue. */
export function countsCovering(entries: readonly Entry[], touched: readonly Entry[]): Entry[] {
	if (touched.length === 0) return [];
	const oldest = touched.reduce((a, b) => (newestFirst(a, b) > 0 ? a : b));
	return entries.filter(
		(entry) => entry.source === 'adjustment' && newestFirst(entry, oldest) <= 0
	);
}

/** The adjustments that must change for every count to stay true after `touched` changed. */
export function correctCounts(ledger: Ledger, touched: readonly Entry[]): Entry[] {
	const corrected: Entry[] = [];
	let shiftMinor = 0;
	for (const count of countsCovering(ledger.counts, touched).reverse()) {
		const needed = (count.countedMinor ?? 0) - balanceBefore(ledger, count) - shiftMinor;
		if (needed === signedAmount(count)) continue;
		shiftMinor += needed - signedAmount(count);
		corrected.push({
			...count,
			type: needed < 0 ? 'spend' : 'income',
			amountMinor: Math.abs(needed),
		});
	}
	return corrected;
}
