import { addDays } from '../calendar';
import type { EntryDraft } from '../entries/actions';
import { derivedId, type Id } from '../ids';
import { created, type Action } from '../notebook/action';
import type { Repeat } from '../records';
import { optionalText } from '../text';

export const REPEAT_PERIODS = ['weekly', 'monthly', 'yearly'] as const;

const TIMES_A_YEAR = { weekly: 52, monthly: 12, yearly: 1 } as const;

export function yearlyAmount({
	amountMinor,
	period,
}: Pick<Repeat, 'amountMinor' | 'period'>): number {
	return amountMinor * TIMES_A_YEAR[period];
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
