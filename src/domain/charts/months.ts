import { monthOf, shiftMonth, type Day, type Month } from '../calendar';
import type { Ledger } from '../notebook/ledger';

const MONTHS_CHARTED = 12;

export type MonthFlow = { month: Month; incomeMinor: number; spendMinor: number };

/** Oldest first, ending with this one. */
export function chartedMonths(today: Day): Month[] {
	return Array.from({ length: MONTHS_CHARTED }, (_, index) =>
		shiftMonth(monthOf(today), index + 1 - MONTHS_CHARTED)
	);
}

export function monthlyFlow(entries: Ledger, today: Day): MonthFlow[] {
	return chartedMonths(today).map((month) => {
		const { incomeMinor = 0, spendMinor = 0 } = entries.page(month) ?? {};
		return { month, incomeMinor, spendMinor };
	});
}

export function hasFlow({ incomeMinor, spendMinor }: Omit<MonthFlow, 'month'>): boolean {
	return incomeMinor + spendMinor > 0;
}

/** The months that can be chosen: this one, and as far either way as there is income or spending. */
export function monthSpan(entries: Ledger, today: Day): { first: Month; last: Month } {
	const now = monthOf(today);
	const months = [now, ...entries.pages.filter(hasFlow).map(({ month }) => month)].sort();
	return { first: months[0] ?? now, last: months.at(-1) ?? now };
}
