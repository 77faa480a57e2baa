import { monthOf, shiftMonth, wholeMonth, type Day, type DayRange } from '@/src/domain/calendar';
import type { Ledger } from '@/src/domain/notebook/ledger';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const wholeYear = (year: number): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function rangeOf(period: Period, { pages }: Ledger, today: Day): DayRange {
	const year = Number(today.slice(0, 4));
	switch (period) {
		case 'thisMonth':
			return wholeMonth(monthOf(today));
		case 'lastMonth':
			return wholeMonth(shiftMonth(monthOf(today), -1));
		case 'thisYear':
			return wholeYear(year);
		case 'lastYear':
			return wholeYear(year - 1);
		case 'all':
			return {
				from: pages.at(-1)?.entries.at(-1)?.date ?? today,
				to: pages[0]?.entries[0]?.date ?? today,
			};
	}
}
