import { categoryUses, inListOrder, isOffered } from './categories';
import { CATEGORY_COLOURS } from './category-colours';
import type { Id } from './ids';
import type { Notebook } from './notebook/notebook';
import type { Category } from './records';

export const CATEGORY_KINDS = ['spend', 'income', 'both'] as const;

/** A category's name in the language on show. */
type NameOf = (category: Pick<Category, 'name' | 'preset'>) => string;

/** A default stores no name, and so follows the language, unless it is given a different one. */
export function nameToStore(
	typed: string,
	stored: Category | undefined,
	nameOf: NameOf
): string | undefined {
	const name = typed.trim();
	if (stored && name === nameOf(stored)) return stored.name;
	return stored?.preset && name === nameOf({ preset: stored.preset }) ? undefined : name;
}

/** Another category that would stand beside this one under the same name. */
export function twinOf(
	categories: readonly Category[],
	{ id, name, kind }: { id: Id; name: string; kind: Category['kind'] },
	nameOf: NameOf
): Category | undefined {
	const wanted = name.trim().toLowerCase();
	const alike = categories.filter((other) => nameOf(other).toLowerCase() === wanted);
	// A change of language can make twins, and that mustn't stop either from being edited.
	if (alike.some((other) => other.id === id && other.kind === kind)) return undefined;
	return alike.find(
		(other) =>
			other.id !== id && (other.kind === kind || other.kind === 'both' || kind === 'both')
	);
}

/** The categories that could take everything in this one. "Other" always can. */
export function replacementsFor(notebook: Notebook, id: Id): Category[] {
	const types = [...new Set(categoryUses(notebook, id).map(({ type }) => type))];
	return inListOrder(notebook.categories.all()).filter(
		(category) => category.id !== id && types.every((type) => isOffered(category, type))
	);
}

/** What a new category starts with, so that it stands apart in charts. */
export function leastUsedColour(categories: readonly Category[]): string {
	const uses = (colour: string): number =>
		categories.filter((category) => category.colour === colour).length;
	return Object.values(CATEGORY_COLOURS)
		.map(({ light }) => light)
		.reduce((least, colour) => (uses(colour) < uses(least) ? colour : least));
}
