import { defaultCategories, isPermanent } from '../categories';
import { correctCounts } from '../entries/counts';
import { overdrawn } from '../goals/floor';
import type { Id } from '../ids';
import type { Action } from './action';

/**
 * For a notebook that came from a file or lost some of its steps. It puts the records that break a
 * rule through the write path again, which settles them. The rest keep their stamps.
 */
export const mend: Action = ({ categories, entries, goals, contributions, repeats }, moment) => {
	const other = categories.all().find(isPermanent);
	const others = other ? [other] : defaultCategories(moment).filter(isPermanent);
	const dangles = ({ categoryId, goalId }: { categoryId: Id; goalId?: Id }): boolean =>
		!categories.has(categoryId) || (goalId !== undefined && !goals.has(goalId));

	const orphans = new Set(
		contributions
			.all()
			.filter(
				({ goalId, entryId }) =>
					!goals.has(goalId) || (entryId && entries.get(entryId)?.goalId !== goalId)
			)
	);
	const remaining = contributions.all().filter((row) => !orphans.has(row));
	const linked = new Set(remaining.map(({ entryId }) => entryId));
	const tooLarge = new Set(
		goals.all().flatMap((goal) => overdrawn(contributions, goal.id).map(({ id }) => id))
	);

	const unsettled = entries
		.all()
		.filter((entry) => dangles(entry) || (entry.goalId && !linked.has(entry.id)));
	const redone = [...unsettled, ...correctCounts(entries, entries.counts)];

	return {
		put: {
			categories: others
				.filter(({ kind, archived }) => !other || kind !== 'both' || archived)
				.map((category) => ({ ...category, kind: 'both', archived: false })),
			entries: [...new Map(redone.map((entry) => [entry.id, entry])).values()],
			contributions: remaining.filter(({ id }) => tooLarge.has(id)),
			repeats: repeats.all().filter(dangles),
		},
		remove: { contributions: [...orphans].map(({ id }) => id) },
	};
};
