import type { Id } from '../ids';
import type { Action } from '../notebook/action';
import type { Ledger } from '../notebook/ledger';
import type { Entry } from '../records';
import { keywordReader, shopOf } from './keywords';

/** The other entries imported from an imported entry's shop into its category. */
export function importedAlike(ledger: Ledger, entry: Entry): Entry[] {
	if (entry.source !== 'import') return [];
	const imported = ledger.all().filter(({ source }) => source === 'import');
	const keywordsOf = keywordReader(imported.map(({ note = '' }) => note));
	const shopIn = ({ note = '' }: Entry): string => shopOf(keywordsOf(note));
	const shop = shopIn(entry);
	if (!shop) return [];
	return imported.filter(
		(other) =>
			other.id !== entry.id &&
			other.type === entry.type &&
			other.categoryId === entry.categoryId &&
			shopIn(other) === shop
	);
}

export function moveAlike(entry: Entry, categoryId: Id): Action {
	return ({ entries }) => ({
		put: { entries: importedAlike(entries, entry).map((other) => ({ ...other, categoryId })) },
	});
}
