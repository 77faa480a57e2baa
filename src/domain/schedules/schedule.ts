import { addDays, addMonths, daysBetween, monthOf, monthsBetween, type Day } from '../calendar';
import { LIMITS } from '../limits';

export type Schedule = {
	period: 'once' | 'weekly' | 'monthly' | 'yearly';
	startDate: Day;
	/** No date up to and including this one is due again. */
	lastPaid?: Day;
};

/** Every date counts from the start, so a short month doesn't drag the later ones. */
function nthDate({ period, startDate }: Schedule, index: number): Day {
	if (period === 'weekly') return addDays(startDate, 7 * index);
	return addMonths(startDate, period === 'yearly' ? 12 * index : index);
}

/** How many of the schedule's dates fall on or before a day. */
function countThrough(schedule: Schedule, day: Day | undefined): number {
	const { period, startDate } = schedule;
	if (day === undefined || day < startDate) return 0;
	if (period === 'once') return 1;
	if (period === 'weekly') return Math.floor(daysBetween(startDate, day) / 7) + 1;
	const months = monthsBetween(monthOf(startDate), monthOf(day));
	const index = period === 'yearly' ? Math.floor(months / 12) : months;
	return nthDate(schedule, index) <= day ? index + 1 : index;
}

function datesFrom(schedule: Schedule, first: number, count: number): Day[] {
	return Array.from({ length: count }, (_, offset) => nthDate(schedule, first + offset));
}

export function unpaidCount(schedule: Schedule, through: Day): number {
	return Math.max(0, countThrough(schedule, through) - countThrough(schedule, schedule.lastPaid));
}

/** Oldest first, however many there are. */
export function unpaidDates(schedule: Schedule, through: Day): Day[] {
	const paid = countThrough(schedule, schedule.lastPaid);
	return datesFrom(schedule, paid, unpaidCount(schedule, through));
}

/** The latest unpaid dates up to today, oldest first, and how many older ones are passed over. */
export function dueDates(schedule: Schedule, today: Day): { dates: Day[]; skipped: number } {
	const unpaid = unpaidCount(schedule, today);
	const count = Math.min(unpaid, LIMITS.catchUps);
	const dates = datesFrom(schedule, countThrough(schedule, today) - count, count);
	return { dates, skipped: unpaid - count };
}

/** The next unpaid dates after today. */
export function upcomingDates(schedule: Schedule, today: Day, count: number): Day[] {
	const first = Math.max(
		countThrough(schedule, today),
		countThrough(schedule, schedule.lastPaid)
	);
	return datesFrom(schedule, first, schedule.period === 'once' ? 1 - first : count);
}

export function nextDue(schedule: Schedule, today: Day): Day | undefined {
	return upcomingDates(schedule, today, 1)[0];
}
