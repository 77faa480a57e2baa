import { addDays, addMonths, weekdayOf, type Day } from '@/src/domain/calendar';
import { presetCategory } from '@/src/domain/categories';
import { saveEntry } from '@/src/domain/entries/actions';
import { countMoney } from '@/src/domain/entries/counts';
import { buyGoal, saveContribution, saveGoal } from '@/src/domain/goals/actions';
import type { Id } from '@/src/domain/ids';
import type { Action } from '@/src/domain/notebook/action';
import { newNotebook } from '@/src/domain/notebook/new-notebook';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { runAction } from '@/src/domain/notebook/run-action';
import { freeToSpend } from '@/src/domain/overview';
import { updateProfile } from '@/src/domain/profile';
import type { CategoryPreset, EntryType } from '@/src/domain/records';
import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';

import { seededRandom } from './random';

/** What the sample teen does, and the chance of it on any day. */
export const HABITS: [
	EntryType,
	CategoryPreset,
	note: string,
	amountMinor: number,
	chance: number,
][] = [
	['spend', 'transport', 'Bus', 180, 0.3],
	['spend', 'food', 'Lunch', 450, 0.2],
	['spend', 'snacks', 'Boba', 520, 0.09],
	['spend', 'snacks', 'Café with friends', 340, 0.05],
	['spend', 'food', 'Pizza', 740, 0.05],
	['spend', 'goingOut', 'Cinema', 950, 0.04],
	['spend', 'games', 'Season pass', 999, 0.03],
	['spend', 'subscriptions', 'Phone credit', 1000, 0.03],
	['spend', 'clothes', 'Second-hand hoodie', 1600, 0.015],
	['spend', 'care', 'Shampoo', 395, 0.02],
	['spend', 'school', 'Notebooks', 560, 0.015],
	['spend', 'gifts', 'Birthday present', 800, 0.02],
	['income', 'work', 'Babysitting', 3500, 0.085],
	['income', 'selling', 'Old games', 1800, 0.01],
];

/** Each goal, and how many months ago its deposits were made. */
const GOALS = [
	{
		name: 'Skateboard',
		icon: 'star',
		targetMinor: 80_00,
		depositMinor: 20_00,
		monthsAgo: [11, 10, 9, 8],
		bought: 7,
	},
	{
		name: 'Bike',
		icon: 'bike',
		targetMinor: 350_00,
		depositMinor: 31_50,
		monthsAgo: [3, 2, 1, 0],
		dueInMonths: 5,
	},
	{
		name: 'Headphones',
		icon: 'headphones',
		targetMinor: 100_00,
		depositMinor: 20_00,
		monthsAgo: [2, 1, 0],
	},
	{ name: 'Summer camp', icon: 'tent', targetMinor: 180_00, depositMinor: 0, monthsAgo: [] },
];

/** A year of a teen's money up to `today`, lived day by day through the app's own actions. */
export function sampleTeen(today: Day, language = 'en'): Notebook {
	const { next, newId } = seededRandom(14);
	let date = addMonths(today, -12);
	let notebook = newNotebook(
		{ currency: 'EUR', language },
		{ today: date, stamp: Date.parse(date), newId }
	);
	const run = (action: Action): void => {
		({ notebook } = runAction(notebook, action, {
			today: date,
			stamp: notebook.stamp + 1,
			newId,
		}));
	};
	const category = (preset: CategoryPreset): Id => presetCategory(notebook, preset).id;

	const firstMonday = addDays(date, 8 - weekdayOf(date));
	run(updateProfile({ displayName: 'Mia' }));
	run(countMoney(newId(), 45_00));
	run(
		setOwnPocketMoney({
			mode: 'regular',
			period: 'weekly',
			amountMinor: 10_00,
			startDate: firstMonday,
		})
	);
	const goals = GOALS.map((goal) => ({ ...goal, id: newId() }));
	for (const { id, name, icon, targetMinor, dueInMonths } of goals) {
		const deadline = dueInMonths ? addMonths(today, dueInMonths) : undefined;
		run(saveGoal({ id, name, icon, targetMinor, deadline, visibleToFamily: false }));
	}

	for (; date <= today; date = addDays(date, 1)) {
		run(postDue);
		// The last week is a busy one, so that this month has something to show on any date.
		const zest = date > addDays(today, -7) ? 2.5 : 1;
		for (const [type, preset, note, amountMinor, chance] of HABITS) {
			const wanted =
				type === 'spend'
					? freeToSpend(notebook) > amountMinor + 60_00
					: freeToSpend(notebook) < 130_00;
			if (next() < chance * zest && wanted) {
				run(
					saveEntry({
						id: newId(),
						type,
						categoryId: category(preset),
						note,
						amountMinor,
						date,
						shared: true,
					})
				);
			}
		}
		for (const { id: goalId, depositMinor, monthsAgo, bought } of goals) {
			if (monthsAgo.some((months) => addMonths(today, -months) === date)) {
				run(
					saveContribution({
						id: newId(),
						goalId,
						kind: 'deposit',
						amountMinor: depositMinor,
						date,
					})
				);
			}
			if (bought && addMonths(today, -bought) === date) {
				run(
					buyGoal(goalId, {
						id: newId(),
						amountMinor: 75_00,
						categoryId: category('other'),
						shared: true,
					})
				);
			}
		}
	}
	return notebook;
}
