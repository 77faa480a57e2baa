import { CATEGORY_COLOURS, type CategoryColourName } from './category-colours';
import type { Id } from './ids';
import { created, type Action, type Moment } from './notebook/action';
import type { Notebook } from './notebook/notebook';
import type { Category, CategoryPreset, Entry, EntryType, Repeat } from './records';

type Categories = Pick<Notebook, 'categories'>;

const PRESETS: Record<CategoryPreset, [icon: string, CategoryColourName, Category['kind']]> = {
	food: ['utensils', 'orange', 'spend'],
	transport: ['bus', 'blue', 'spend'],
	games: ['gamepad-2', 'purple', 'spend'],
	clothes: ['shirt', 'pink', 'spend'],
	goingOut: ['ticket', 'teal', 'spend'],
	snacks: ['cup-soda', 'amber', 'spend'],
	subscriptions: ['smartphone', 'indigo', 'spend'],
	care: ['sparkles', 'plum', 'spend'],
	school: ['graduation-cap', 'olive', 'spend'],
	pocketMoney: ['wallet', 'green', 'income'],
	work: ['briefcase', 'green', 'income'],
	gifts: ['gift', 'red', 'both'],
	selling: ['tag', 'slate', 'income'],
	other: ['shapes', 'stone', 'both'],
};
const PRESET_ORDER = Object.keys(PRESETS) as CategoryPreset[];

export function defaultCategories(moment: Moment): Category[] {
	return PRESET_ORDER.map((preset) => {
		const [icon, colourName, kind] = PRESETS[preset];
		const colour = CATEGORY_COLOURS[colourName].light;
		return { ...created(moment), preset, icon, colour, kind, archived: false };
	});
}

/** A default category, or "Other" once that one has been deleted. */
export function presetCategory(notebook: Categories, preset: CategoryPreset): Category {
	const found = notebook.categories.all().find((category) => category.preset === preset);
	if (found) return found;
	if (preset === 'other') throw new Error('The notebook has no "Other" category');
	return presetCategory(notebook, 'other');
}

/** Whether new entries of this type are offered the category. */
export function isOffered(category: Category, type: EntryType): boolean {
	return !category.archived && (category.kind === 'both' || category.kind === type);
}

/** The defaults, then the teen's own by age, with "Other" last. */
export function inListOrder(categories: readonly Category[]): Category[] {
	const rank = ({ preset }: Category): number =>
		preset === undefined ? PRESET_ORDER.length - 1.5 : PRESET_ORDER.indexOf(preset);
	return [...categories].sort((a, b) => rank(a) - rank(b) || a.createdAt - b.createdAt);
}

/** "Other" takes whatever has nowhere else to go, so it is always there, for both types. */
export function isPermanent(category: Pick<Category, 'preset'>): boolean {
	return category.preset === 'other';
}

export type CategoryDraft = Pick<
	Category,
	'id' | 'name' | 'icon' | 'colour' | 'kind' | 'limitMinor'
>;

export function saveCategory(draft: CategoryDraft): Action {
	return ({ categories }, moment) => {
		const stored = categories.get(draft.id);
		const category: Category = {
			...created(moment, draft.id),
			archived: false,
			...stored,
			...draft,
		};
		if (isPermanent(category)) category.kind = 'both';
		if (category.kind === 'income') category.limitMinor = undefined;
		return { put: { categories: [category] } };
	};
}

export function setCategoryArchived(id: Id, archived: boolean): Action {
	return ({ categories }) => {
		const category = categories.get(id);
		if (!category || isPermanent(category)) return {};
		return { put: { categories: [{ ...category, archived }] } };
	};
}

/** The entries and repeating entries that would need another category. */
export function categoryUses({ entries, repeats }: Notebook, id: Id): (Entry | Repeat)[] {
	return [...entries.all(), ...repeats.all()].filter((row) => row.categoryId === id);
}

export function deleteCategory(id: Id, replacementId?: Id): Action {
	return (notebook) => {
		const category = notebook.categories.get(id);
		if (!category || isPermanent(category)) return {};
		const categoryId = replacementId ?? presetCategory(notebook, 'other').id;
		const move = <Row extends { categoryId: Id }>(rows: readonly Row[]): Row[] =>
			rows.filter((row) => row.categoryId === id).map((row) => ({ ...row, categoryId }));
		return {
			put: { entries: move(notebook.entries.all()), repeats: move(notebook.repeats.all()) },
			remove: { categories: [id] },
		};
	};
}
