import { addDays, addMonths, daysBetween, type Day, type DayRange } from '../calendar';
import type { EntryDraft } from '../entries/actions';
import { derivedId, type Id } from '../ids';
import { LIMITS } from '../limits';
import { sumOf } from '../money/amount';
import { created, type Action } from '../notebook/action';
import type { EntryType, Repeat } from '../records';
import { optionalText } from '../text';
import { nextDue } from './schedule';

export const REPEAT_PERIODS = ['weekly', 'monthly', 'yearly'] as const;

const TIMES_A_YEAR = { weekly: 52, monthly: 12, yearly: 1 } as const;

export function yearlyAmount({
	amountMinor,
	period,
}: Pick<Repeat, 'amountMinor' | 'period'>): number {
	return amountMinor * TIMES_A_YEAR[period];
}

/** Paused ones cost nothing. */
export function yearlyTotal(repeats: readonly Repeat[], type: EntryType): number {
	return sumOf(
		repeats.filter((repeat) => repeat.type === type && !repeat.paused),
		yearlyAmount
	);
}

export function soonestFirst(repeats: readonly Repeat[], today: Day): Repeat[] {
	const wait = (repeat: Repeat): number => daysBetween(today, nextDue(repeat, today) ?? today);
	return [...repeats].sort((a, b) => wait(a) - wait(b) || a.createdAt - b.createdAt);
}

export type RepeatDraft = Omit<Repeat, 'createdAt' | 'updatedAt' | 'paused'>;

export function saveRepeat(draft: RepeatDraft): Action {
	return ({ repeats }, moment) => {
		const stored = repeats.get(draft.id);
		const repeat: Repeat = {
			...created(moment, draft.id),
			paused: false,
			...stored,
			...draft,
			note: optionalText(draft.note),
			goalId: draft.goalId,
			lastPaid: stored?.lastPaid ?? draft.lastPaid,
		};
		return { put: { repeats: [repeat] } };
	};
}

/** A yearly series that begins as far ahead as an entry can is next due a year after that. */
export function allowedNextDays({ lastPaid = '' }: Repeat, today: Day): DayRange {
	return {
		from: lastPaid < today ? today : addDays(lastPaid, 1),
		to: addMonths(today, LIMITS.monthsAhead + 12),
	};
}

/** The start moves only if the dates do, so that a series on the 31st still returns to the 31st. */
export function rescheduled(
	repeat: Repeat,
	{ period, next }: Pick<Repeat, 'period'> & { next: Day },
	today: Day
): Repeat {
	const same = period === repeat.period && next === nextDue(repeat, today);
	return same ? repeat : { ...repeat, period, startDate: next };
}

/** Makes an entry the first of a series. */
export function repeatEntry({ id, date, ...entry }: EntryDraft, period: Repeat['period']): Action {
	return saveRepeat({
		...entry,
		id: derivedId(id, 'repeat'),
		period,
		startDate: date,
		lastPaid: date,
	});
}

/** Dates that pass during a pause are not made up afterwards. */
export function setRepeatPaused(id: Id, paused: boolean): Action {
	return ({ repeats }, { today }) => {
		const repeat = repeats.get(id);
		if (!repeat || repeat.paused === paused) return {};
		const skipsAhead = !paused && (repeat.lastPaid ?? '') < today;
		const lastPaid = skipsAhead ? addDays(today, -1) : repeat.lastPaid;
		return { put: { repeats: [{ ...repeat, paused, lastPaid }] } };
	};
}

/** The entries that it has made stay. */
export function stopRepeat(id: Id): Action {
	return () => ({ remove: { repeats: [id] } });
}
