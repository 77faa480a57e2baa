import { integer, oneof } from 'fast-check';

import { addDays, lastDayOf, monthOf } from '@/src/domain/calendar';

/** Furthest east, furthest west, a clock change at midnight, and one of half an hour. */
export const AWKWARD_TIME_ZONES = [
	'Pacific/Kiritimati',
	'Pacific/Pago_Pago',
	'America/Santiago',
	'Australia/Lord_Howe',
];

const plainDay = integer({ min: 0, max: 1500 }).map((days) => addDays('2025-01-01', days));

/** Half of them are the last of their month. */
export const anyDay = oneof(
	plainDay,
	plainDay.map((day) => lastDayOf(monthOf(day)))
);
