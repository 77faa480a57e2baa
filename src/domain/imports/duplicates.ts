import { remembering } from '@/src/work/remembering';
import { inSteps, type Work } from '@/src/work/steps';

import { dayNumber } from '../calendar';
import { signedAmount, type Ledger } from '../notebook/ledger';
import type { Entry } from '../records';
import type { StatementRow } from './statement-row';

export type Duplicate = { kind: 'imported' } | { kind: 'possible'; entry: Entry };

/** Within two days, the nearest first. */
const DAYS_APART = [0, -1, 1, -2, 2];

/**
 * Indexes the notebook once, and gives a test that costs the same in any size of notebook. Only the
 * notebook is searched, so rows of one file never flag each other.
 */
export function* duplicateFinder(
	ledger: Ledger,
	rows: readonly StatementRow[]
): Work<(row: StatementRow, hash: string) => Duplicate | undefined> {
	const numberOf = remembering(dayNumber);
	const hashes = new Set<string>();
	const amounts = new Set(rows.map((row) => row.amountMinor));
	const byDay = new Map<number, Map<number, Entry>>();
	yield* inSteps(ledger.all(), (entry) => {
		if (entry.importHash) hashes.add(entry.importHash);
		const amount = signedAmount(entry);
		if (!amounts.has(amount)) return;
		const day = numberOf(entry.date);
		byDay.set(day, (byDay.get(day) ?? new Map<number, Entry>()).set(amount, entry));
	});

	return ({ date, amountMinor }, hash) => {
		if (hashes.has(hash)) return { kind: 'imported' };
		const day = numberOf(date);
		for (const apart of DAYS_APART) {
			const entry = byDay.get(day + apart)?.get(amountMinor);
			if (entry) return { kind: 'possible', entry };
		}
		return undefined;
	};
}
