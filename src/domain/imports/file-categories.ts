import { remembering } from '@/src/work/remembering';

import { CATEGORY_COLOURS } from '../category-colours';
import { derivedId } from '../ids';
import { LIMITS } from '../limits';
import type { Notebook } from '../notebook/notebook';
import type { Category } from '../records';
import { fold } from '../text';
import type { StatementRow } from './statement-row';

/** What to make of a file's own category column. */
export type FileCategories = {
	named: (name: string) => Category | undefined;
	/** True for Kelumo's own export. A bank's categories only fill in where nothing was learned. */
	trusted: boolean;
	/** Categories of a trusted file that the notebook doesn't have yet. */
	added: Category[];
};

const COLOURS = Object.values(CATEGORY_COLOURS);

export function fileCategories(
	notebook: Notebook,
	rows: readonly StatementRow[],
	nameOf: (category: Category) => string,
	trusted: boolean
): FileCategories {
	const known = notebook.categories
		.all()
		.map((category) => [nameOf(category), category] as const);
	const byName = new Map([...known.map(([name, each]) => [fold(name), each] as const), ...known]);
	const added: Category[] = [];

	const named = remembering((name): Category | undefined => {
		const found = byName.get(name) ?? byName.get(fold(name));
		if (found || !trusted) return found;
		const id = derivedId(notebook.profile.id, 'category', name);
		const renamed = notebook.categories.get(id);
		if (renamed) return renamed;
		added.push({
			id,
			name: name.slice(0, LIMITS.categoryNameLength),
			icon: 'tag',
			colour: (COLOURS[added.length % COLOURS.length] ?? CATEGORY_COLOURS.stone).light,
			kind: 'both',
			archived: false,
			createdAt: notebook.stamp,
			updatedAt: notebook.stamp,
		});
		return added.at(-1);
	});
	if (trusted) for (const { category } of rows) if (category) named(category);
	return { named, trusted, added };
}
