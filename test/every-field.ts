import { linkId } from '@/src/domain/goals/links';
import { derivedId } from '@/src/domain/ids';
import type { NotebookData } from '@/src/domain/notebook/schema';

const id = (name: string) => derivedId('every field', name);
const stamped = (name: string, at = 1) => ({ id: id(name), createdAt: at, updatedAt: at + 1 });
const seat = { familyId: id('family'), memberId: id('Zoë'), role: 'child' } as const;
const look = { icon: 'shapes', colour: '#675A49' };

/** A sound notebook that uses every stored field. A test fails when a new field is missing here. */
export const EVERY_FIELD: NotebookData = {
	stamp: 100,
	profile: {
		id: id('profile'),
		displayName: 'Zoë',
		currency: 'EUR',
		language: 'en',
		createdAt: 1,
	},
	preferences: {
		appearance: 'dark',
		remindersOn: true,
		eveningNudge: true,
		saveFirst: { goalId: id('bike'), percent: 20 },
	},
	backupInfo: { lastAutoAt: '2027-01-07T08:00:00.000Z', lastFileAt: '2027-01-01T08:00:00.000Z' },
	skippedPayments: 2,
	membership: seat,
	lostSeat: { ...seat, familyId: id('earlier family') },
	sharing: {
		scope: { history: 'none', from: '2027-01-01', since: 5 },
		phase: 'live',
		accepted: id('batch 1'),
		unanswered: [id('batch 2')],
		knownAdults: [id('Grandma')],
		ruleHeard: 7,
		full: true,
	},
	categories: [
		{ ...stamped('other'), ...look, preset: 'other', kind: 'both', archived: false },
		{
			...stamped('manga'),
			...look,
			name: '漫画',
			kind: 'spend',
			archived: true,
			limitMinor: 15_00,
		},
	],
	entries: [
		{
			...stamped('gift', 10),
			type: 'income',
			amountMinor: 20_00,
			categoryId: id('other'),
			date: '2027-01-02',
			goalId: id('bike'),
			source: 'contribution',
			shared: true,
		},
		{
			...stamped('book', 20),
			type: 'spend',
			amountMinor: 7_50,
			categoryId: id('manga'),
			date: '2027-01-03',
			note: 'Café "Книга" 📚\nsecond line\u2028\\',
			source: 'import',
			importHash: '0123456789abcdef',
			importBatchId: id('statement'),
			shared: false,
		},
		{
			...stamped('count', 30),
			type: 'income',
			amountMinor: 37_50,
			categoryId: id('other'),
			date: '2027-01-04',
			source: 'adjustment',
			countedMinor: 50_00,
			shared: false,
		},
	],
	goals: [
		{
			...stamped('bike'),
			name: 'Bike',
			targetMinor: 350_00,
			deadline: '2027-08-01',
			icon: 'bike',
			photoId: id('photo'),
			visibleToFamily: true,
			archived: { on: '2027-01-06', achieved: false },
		},
	],
	contributions: [
		{
			...stamped('gift', 10),
			id: linkId(id('gift')),
			goalId: id('bike'),
			kind: 'deposit',
			amountMinor: 20_00,
			date: '2027-01-02',
			note: 'Happy birthday',
			entryId: id('gift'),
			from: { profileId: id('Grandma'), displayName: 'Grandma' },
		},
	],
	pocketMoneyRules: [
		{
			...stamped('pocket money'),
			mode: 'regular',
			amountMinor: 10_00,
			period: 'weekly',
			startDate: '2026-12-28',
			origin: 'own',
			note: 'Mondays',
			lastPaid: '2027-01-04',
		},
	],
	repeats: [
		{
			...stamped('paper round'),
			type: 'income',
			amountMinor: 12_00,
			categoryId: id('other'),
			note: 'Paper round',
			goalId: id('bike'),
			shared: true,
			period: 'monthly',
			startDate: '2026-12-01',
			lastPaid: '2027-01-01',
			paused: true,
		},
	],
	importBatches: [
		{
			id: id('statement'),
			format: 'csv',
			fileName: 'statement.csv',
			rowCount: 2,
			importedCount: 1,
			date: '2027-01-03',
			createdAt: 20,
		},
	],
	importLayouts: [
		{
			id: id('layout'),
			columns: { date: 0, description: 1, amount: 2 },
			answers: {
				dateOrder: 'dmy',
				year: 'latest',
				units: 'decimal',
				sign: 'flipped',
				fees: 'extra',
				currency: 'EUR',
				direction: { Load: 'in' },
				keep: { Held: 'skip' },
			},
		},
	],
	shopCategories: [
		{
			id: id('shop'),
			type: 'spend',
			note: 'Book shop',
			categoryId: id('manga'),
			updatedAt: 20,
		},
	],
	shareQueue: [{ id: id('gift'), kind: 'entry', queuedAt: 10 }],
	pledgeAnswers: [{ id: id('pledge'), state: 'received', amountMinor: 20_00, on: '2027-01-02' }],
};

/** Not a picture, but every byte there is. */
export const EVERY_PHOTO = new Map([
	[id('photo'), Uint8Array.from({ length: 256 }, (_, byte) => byte)],
]);
