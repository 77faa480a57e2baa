import { addMonths, type Day, type DayRange } from '../calendar';
import type { Id } from '../ids';
import { LIMITS } from '../limits';
import { created, type Action } from '../notebook/action';
import type { Entry } from '../records';
import { optionalText } from '../text';

/** A form picks the id when it opens, so saving twice writes one entry. */
export type EntryDraft = Pick<
	Entry,
	'id' | 'type' | 'amountMinor' | 'categoryId' | 'date' | 'note' | 'goalId' | 'shared'
>;

export function allowedEntryDays(today: Day): DayRange {
	return { from: LIMITS.earliestDay, to: addMonths(today, LIMITS.monthsAhead) };
}

export function saveEntry(draft: EntryDraft): Action {
	return ({ entries }, moment) => {
		const entry: Entry = {
			...created(moment, draft.id),
			source: 'manual',
			...entries.get(draft.id),
			...draft,
			note: optionalText(draft.note),
			goalId: draft.goalId,
		};
		return { put: { entries: [entry] } };
	};
}

export function deleteEntry(id: Id): Action {
	return ({ entries }) => (entries.has(id) ? { remove: { entries: [id] } } : {});
}
