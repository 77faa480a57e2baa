import { defaultCategories, isPermanent } from '../categories';
import { correctCounts } from '../entries/counts';
import { overdrawn } from '../goals/floor';
import type { Id } from '../ids';
import type { Action } from './action';
import { COLLECTION_NAMES, notebookFromData, type Notebook } from './notebook';
import type { NotebookData } from './schema';

type Row = { id: Id; updatedAt?: number };

/** For data from outside: of two records with one id the later stays, and no stamp is ahead of the notebook's. */
export function notebookFromOutside(data: NotebookData): Notebook {
	let { stamp } = data;
	const lists = COLLECTION_NAMES.map((name) => {
		const latest = new Map<Id, Row>();
		for (const row of data[name] as Row[]) {
			const { id, updatedAt = 0 } = row;
			if (updatedAt >= (latest.get(id)?.updatedAt ?? 0)) latest.set(id, row);
			if (updatedAt > stamp) stamp = updatedAt;
		}
		return [name, [...latest.values()]];
	});
	return notebookFromData({
		...data,
		...(Object.fromEntries(lists) as Partial<NotebookData>),
		stamp,
	});
}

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
