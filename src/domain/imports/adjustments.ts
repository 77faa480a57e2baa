import { LIMITS } from '../limits';
import { signedAmount, type Ledger } from '../notebook/ledger';
import type { Entry } from '../records';

/**
 * An export holds each adjustment, but not the count behind it. Each gets the count that keeps its
 * amount as it is, or becomes an ordinary entry where no count could.
 */
export function withCounts(ledger: Ledger, imported: Entry[]): Entry[] {
	if (!imported.some((entry) => entry.source === 'adjustment')) return imported;
	const counted = new Map<Entry, Entry>();
	let balance = 0;
	for (const entry of [...ledger.with(imported).all()].reverse()) {
		balance = entry.countedMinor ?? balance + signedAmount(entry);
		if (entry.source !== 'adjustment') continue;
		const isCountable = balance >= 0 && balance <= LIMITS.amountMinor;
		counted.set(entry, {
			...entry,
			shared: false,
			...(isCountable ? { countedMinor: balance } : { source: 'import' }),
		});
	}
	return imported.map((entry) => counted.get(entry) ?? entry);
}
