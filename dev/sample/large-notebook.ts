import { addDays, type Day } from '@/src/domain/calendar';
import { presetCategory } from '@/src/domain/categories';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { runAction } from '@/src/domain/notebook/run-action';
import type { Entry } from '@/src/domain/records';

import { seededRandom } from './random';
import { HABITS, sampleTeen } from './sample-teen';

const PLACES = [
	'',
	'in town',
	'near school',
	'at the station',
	'with Zoë',
	'online',
	'after training',
];
const LONGEST_HISTORY_DAYS = 3650;

/** The sample teen's goals and settings with exactly `size` entries, over up to ten years. */
export function largeNotebook(size: number, today: Day, seed = 1): Notebook {
	const { next, pick, newId } = seededRandom(seed * 7919);
	const teen = sampleTeen(today);
	const days = Array.from({ length: Math.min(size / 2, LONGEST_HISTORY_DAYS) }, (_, ago) =>
		addDays(today, -ago)
	);
	const stamp = teen.stamp + 1;

	const entries = Array.from({ length: size - teen.entries.size }, (): Entry => {
		const [type, preset, note, typicalMinor] = pick(HABITS);
		return {
			id: newId(),
			createdAt: stamp,
			updatedAt: stamp,
			type,
			amountMinor: Math.round(
				typicalMinor * (type === 'income' ? 1.2 + next() : 0.5 + next())
			),
			categoryId: presetCategory(teen, preset).id,
			date: pick(days),
			note: next() < 0.8 ? `${note} ${pick(PLACES)}`.trim() : undefined,
			source: 'manual',
			shared: true,
		};
	});
	return runAction(teen, () => ({ put: { entries } }), { today, stamp, newId }).notebook;
}
