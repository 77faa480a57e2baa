import { Ledger } from './ledger';
import type { CollectionName, NotebookData, Rows, Singles } from './schema';
import { Table } from './table';

type Collections = {
	readonly [Name in CollectionName]: Name extends 'entries' ? Ledger : Table<Rows[Name]>;
};

/** Everything one person keeps, as an immutable value. Parts that a change leaves alone keep their identity. */
export type Notebook = Readonly<Singles> &
	Collections & {
		/** The stamp of the latest change. */
		readonly stamp: number;
	};

export const COLLECTION_NAMES = Object.keys({
	entries: true,
	categories: true,
	goals: true,
	contributions: true,
	pocketMoneyRules: true,
	repeats: true,
	importBatches: true,
	importLayouts: true,
	shopCategories: true,
	shareQueue: true,
	pledgeAnswers: true,
} satisfies Record<CollectionName, true>) as CollectionName[];

export function notebookFromData(data: NotebookData): Notebook {
	const collections = COLLECTION_NAMES.map((name) => [
		name,
		name === 'entries' ? Ledger.of(data.entries) : Table.of<{ id: string }>(data[name]),
	]);
	return { ...data, ...(Object.fromEntries(collections) as Collections) };
}

export function notebookToData(notebook: Notebook): NotebookData {
	const lists = COLLECTION_NAMES.map((name) => [name, notebook[name].all()]);
	return { ...notebook, ...(Object.fromEntries(lists) as Pick<NotebookData, CollectionName>) };
}
