import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Days compare as strings and belong to no time zone. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const DAY_MS = 86_400_000;

// Arithmetic runs in UTC, where every day exists and has 24 hours.
const read = (day: Day): Dayjs => dayjs.utc(day);
const write = (date: Dayjs): Day => date.toISOString().slice(0, 10);

/** The day that the device's clock shows at this instant. */
export function localDay(instant: Date): Day {
	return dayjs(instant).format('YYYY-MM-DD');
}

/** An hour of the day on the device's clock, for pickers and reminders. */
export function localTime(day: Day, hour = 12): Date {
	return dayjs(day).hour(hour).toDate();
}

export function isDay(text: string): boolean {
	return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;
}

export function addDays(day: Day, days: number): Day {
	return write(read(day).add(days, 'day'));
}

/** Clamps to the end of a shorter month. */
export function addMonths(day: Day, months: number): Day {
	return write(read(day).add(months, 'month'));
}

/** Days since 1 January 1970. */
export function dayNumber(day: Day): number {
	return Date.parse(day) / DAY_MS;
}

export function daysBetween(from: Day, to: Day): number {
	return dayNumber(to) - dayNumber(from);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
	return read(day).day();
}

export function monthOf(day: Day): Month {
	return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
	return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
	return write(read(firstDayOf(month)).endOf('month'));
}

export function wholeMonth(month: Month): DayRange {
	return { from: firstDayOf(month), to: lastDayOf(month) };
}

export function shiftMonth(month: Month, months: number): Month {
	return monthOf(addMonths(firstDayOf(month), months));
}

export function monthsBetween(from: Month, to: Month): number {
	return read(firstDayOf(to)).diff(read(firstDayOf(from)), 'month');
}
