import { assert, integer, property } from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { anyDay, AWKWARD_TIME_ZONES } from '@/test/arbitraries';

import {
	addDays,
	addMonths,
	daysBetween,
	isDay,
	lastDayOf,
	localDay,
	localTime,
	monthOf,
	monthsBetween,
} from '../calendar';

afterEach(() => vi.unstubAllEnvs());

test.each(AWKWARD_TIME_ZONES)('days do not slip in %s', (zone) => {
	vi.stubEnv('TZ', zone);
	assert(
		property(anyDay, integer({ min: -400, max: 400 }), (day, count) => {
			expect(localDay(localTime(day))).toBe(day);
			expect(localDay(localTime(day, 0))).toBe(day);
			expect(daysBetween(day, addDays(day, count))).toBe(count);
			expect(monthsBetween(monthOf(day), monthOf(addMonths(day, count)))).toBe(count);
		})
	);
});

test('today goes by the clock on the device, not by UTC', () => {
	const instant = new Date('2027-03-01T02:00:00Z');
	vi.stubEnv('TZ', 'America/Santiago');
	expect(localDay(instant)).toBe('2027-02-28');
	vi.stubEnv('TZ', 'Pacific/Kiritimati');
	expect(localDay(instant)).toBe('2027-03-01');
});

test('a day that does not exist is not rolled into the next month', () => {
	expect(['2027-02-29', '2027-13-01', '2027-1-1', '', '0000-00-00'].filter(isDay)).toEqual([]);
	expect(isDay(lastDayOf('2028-02'))).toBe(true);
});
