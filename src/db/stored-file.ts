import type { Month } from '@/src/domain/calendar';
import type { Change } from '@/src/domain/notebook/change';
import { Ledger } from '@/src/domain/notebook/ledger';
import { COLLECTION_NAMES, notebookFromData, type Notebook } from '@/src/domain/notebook/notebook';
import type { NotebookData } from '@/src/domain/notebook/schema';

import { readMonths, splitMonths, writeMonths, type MonthHeading } from './month-lines';

const FORMAT_VERSION = 1;

export const NOTEBOOK_FOLDER = 'notebook';

/** A step is one action, or a whole notebook that replaces all before it. A snapshot repeats the state after its step. */
export type FileKind = 'step' | 'snapshot';
export type Step = {
	change: Change;
	/** The months of the entries that the change overwrote or removed. Without it, any month may be. */
	heldIn?: Month[];
};
export type StoredContent = Step | { notebook: Notebook };

/** Written by a later release of Kelumo. */
export class NewerFormatError extends Error {}

export function pathOf(kind: FileKind, number: number): string {
	return `${NOTEBOOK_FOLDER}/${number}.${kind}.json`;
}

/** The numbers of one kind of file, lowest first. */
export function numbersIn(names: readonly string[], kind: FileKind): number[] {
	const pattern = new RegExp(`^\\d+\\.${kind}\\.json$`);
	return names
		.filter((name) => pattern.test(name))
		.map((name) => Number.parseInt(name, 10))
		.sort((a, b) => a - b);
}

export function encode(content: Step | { notebook: NotebookData }): string {
	const version = FORMAT_VERSION;
	if ('change' in content) return JSON.stringify({ version, ...content });
	const { pages } = Ledger.of(content.notebook.entries);
	return writeMonths({ version, notebook: { ...content.notebook, entries: [] } }, pages);
}

type Head = Partial<Step> & {
	version: number;
	notebook?: NotebookData;
	months?: MonthHeading[];
};

/** Checks structure alone: checking every field of a large notebook would hold up each start. */
export function decode(text: string): StoredContent {
	const { rest, lines } = splitMonths(text);
	const { version, change, heldIn, notebook, months = [] } = JSON.parse(rest) as Head;
	if (version > FORMAT_VERSION) throw new NewerFormatError();
	if (version === FORMAT_VERSION) {
		if (typeof change?.set?.stamp === 'number') return { change, heldIn };
		if (notebook?.profile && COLLECTION_NAMES.every((name) => Array.isArray(notebook[name]))) {
			const entries = Ledger.ofPages(readMonths(months, lines)).with(notebook.entries);
			return { notebook: { ...notebookFromData({ ...notebook, entries: [] }), entries } };
		}
	}
	throw new Error('Not a notebook file');
}
