import { defaultCategories } from '../categories';
import type { Profile } from '../records';
import type { Moment } from './action';
import { notebookFromData, type Notebook } from './notebook';

export function newNotebook(
	{ currency, language }: Pick<Profile, 'currency' | 'language'>,
	moment: Moment
): Notebook {
	return notebookFromData({
		stamp: moment.stamp,
		profile: {
			id: moment.newId(),
			displayName: '',
			currency,
			language,
			createdAt: moment.stamp,
		},
		preferences: { appearance: 'system', remindersOn: false, eveningNudge: false },
		backupInfo: {},
		skippedPayments: 0,
		membership: null,
		sharing: null,
		lostSeat: null,
		categories: defaultCategories(moment),
		entries: [],
		goals: [],
		contributions: [],
		pocketMoneyRules: [],
		repeats: [],
		importBatches: [],
		importLayouts: [],
		shopCategories: [],
		shareQueue: [],
		pledgeAnswers: [],
	});
}

/** Whether the notebook holds nothing that its owner would miss. */
export function isUnused({
	entries,
	goals,
	pocketMoneyRules,
	repeats,
	categories,
}: Notebook): boolean {
	return (
		entries.size + goals.size + pocketMoneyRules.size + repeats.size === 0 &&
		categories.all().every(({ name, limitMinor }) => !name && !limitMinor)
	);
}
