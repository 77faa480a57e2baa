import { COLLECTION_NAMES, type Notebook } from './notebook';
import type { CollectionName, Rows, Singles } from './schema';
import type { Table } from './table';

/** One atomic edit, as plain JSON. An id appears at most once in each collection. */
export type Change = {
	put?: { [Name in CollectionName]?: readonly Rows[Name][] };
	remove?: { [Name in CollectionName]?: readonly string[] };
	set?: Partial<Singles & { stamp: number }>;
};

type Row = { id: string };
type Puts = Partial<Record<CollectionName, readonly Row[]>>;

export function isEmptyChange({ put = {}, remove = {}, set = {} }: Change): boolean {
	return (
		Object.keys(set).length === 0 &&
		COLLECTION_NAMES.every((name) => !put[name]?.length && !remove[name]?.length)
	);
}

export function applyChange(notebook: Notebook, { put, remove, set }: Change): Notebook {
	const next: Record<string, unknown> = { ...notebook, ...set };
	for (const name of COLLECTION_NAMES) {
		if (put?.[name]?.length || remove?.[name]?.length) {
			next[name] = (notebook[name] as Table<Row>).with(put?.[name], remove?.[name]);
		}
	}
	return next as Notebook;
}

/** One change with the effect of all of them in turn. */
export function mergeChanges(...changes: Change[]): Change {
	const put: Puts = {};
	const remove: Change['remove'] = {};
	for (const name of COLLECTION_NAMES) {
		const rows = new Map<string, Row>();
		const removed = new Set<string>();
		for (const change of changes) {
			if (!change.put?.[name] && !change.remove?.[name]) continue;
			for (const id of change.remove?.[name] ?? []) {
				rows.delete(id);
				removed.add(id);
			}
			for (const row of change.put?.[name] ?? []) {
				removed.delete(row.id);
				rows.set(row.id, row);
			}
		}
		if (rows.size > 0) put[name] = [...rows.values()];
		if (removed.size > 0) remove[name] = [...removed];
	}
	const set = changes.reduce<Change['set']>((all, change) => ({ ...all, ...change.set }), {});
	return { put: put as Change['put'], remove, set };
}
