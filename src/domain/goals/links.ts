import { derivedId, type Id } from '../ids';
import { created, type Moment } from '../notebook/action';
import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Entry } from '../records';
import { recordedAt } from './floor';

export function linkId(entryId: Id): Id {
	return derivedId(entryId, 'goal');
}

/** The deposit or withdrawal that an entry allocated to a goal carries. */
export function linkedContribution(entry: Entry, goalId: Id, moment: Moment): Contribution {
	return {
		...created(moment, linkId(entry.id)),
		goalId,
		kind: entry.type === 'income' ? 'deposit' : 'withdraw',
		amountMinor: entry.amountMinor,
		date: entry.date,
		entryId: entry.id,
	};
}

function followEdit(link: Contribution, before: Entry, after: Entry, moment: Moment): Contribution {
	const partOfIncome = link.kind === 'deposit' && link.amountMinor < before.amountMinor;
	const keepsAmount = partOfIncome || after.amountMinor === before.amountMinor;
	const amountMinor = keepsAmount
		? Math.min(link.amountMinor, after.amountMinor)
		: after.amountMinor;
	return {
		...link,
		amountMinor,
		date: after.date,
		createdAt: recordedAt(link, amountMinor, moment),
	};
}

/** What a change to entries means for their linked contributions, unless it sets those itself. */
export function carryToGoals(before: Notebook, change: Change, moment: Moment): Change {
	const setByChange = new Set(change.put?.contributions?.map(({ entryId }) => entryId));
	const unlinked = (change.remove?.entries ?? []).filter((id) => before.entries.get(id)?.goalId);
	const contributions: Contribution[] = [];

	for (const entry of change.put?.entries ?? []) {
		const stored = before.entries.get(entry.id);
		if (!entry.goalId) {
			if (stored?.goalId) unlinked.push(entry.id);
		} else if (!setByChange.has(entry.id)) {
			const link = before.contributions.get(linkId(entry.id));
			const sameLink = link && stored?.goalId === entry.goalId && stored.type === entry.type;
			contributions.push(
				sameLink
					? followEdit(link, stored, entry, moment)
					: linkedContribution(entry, entry.goalId, moment)
			);
		}
	}
	return { put: { contributions }, remove: { contributions: unlinked.map(linkId) } };
}
