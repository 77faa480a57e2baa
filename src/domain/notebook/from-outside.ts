import { inSteps, stretch, type Work } from '@/src/work/steps';

import type { Id } from '../ids';
import { COLLECTION_NAMES, notebookFromData, type Notebook } from './notebook';
import type { NotebookData } from './schema';

type Row = { id: Id; updatedAt?: number };

/** Each step copies the ledger's index, so there are few of them. */
const ENTRIES_PER_STEP = 5000;

/** Of two records with one id the later stays, and no record's stamp is ahead of the notebook's. */
export function* notebookFromOutside(outside: NotebookData): Work<Notebook> {
	const data = { ...outside };
	for (const name of COLLECTION_NAMES) {
		const latest = new Map<Id, Row>();
		const sifting = inSteps<Row>(outside[name], (row) => {
			const { id, updatedAt = 0 } = row;
			if (updatedAt >= (latest.get(id)?.updatedAt ?? 0)) latest.set(id, row);
			if (updatedAt > data.stamp) data.stamp = updatedAt;
		});
		yield* stretch(0, 0, sifting);
		Object.assign(data, { [name]: [...latest.values()] });
	}

	const notebook = notebookFromData({ ...data, entries: [] });
	let { entries } = notebook;
	while (entries.size < data.entries.length) {
		entries = entries.with(data.entries.slice(entries.size, entries.size + ENTRIES_PER_STEP));
		yield entries.size / data.entries.length;
	}
	return { ...notebook, entries };
}
