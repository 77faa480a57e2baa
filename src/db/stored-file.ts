import type { Change } from '@/src/domain/notebook/change';
import { COLLECTION_NAMES } from '@/src/domain/notebook/notebook';
import type { NotebookData } from '@/src/domain/notebook/schema';

const FORMAT_VERSION = 1;

export const NOTEBOOK_FOLDER = 'notebook';

/** A step is one action, or a whole notebook that replaces all before it. A snapshot repeats the state after its step. */
export type FileKind = 'step' | 'snapshot';
export type StoredContent = { change: Change } | { notebook: NotebookData };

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

export function encode(content: StoredContent): string {
	return JSON.stringify({ version: FORMAT_VERSION, ...content });
}

/** Checks structure alone: checking every field of a large notebook would hold up each start. */
export function decode(text: string): StoredContent {
	const { version, change, notebook } = JSON.parse(text) as {
		version: number;
		change?: Change;
		notebook?: NotebookData;
	};
	if (version > FORMAT_VERSION) throw new NewerFormatError();
	if (version === FORMAT_VERSION) {
		if (typeof change?.set?.stamp === 'number') return { change };
		if (notebook?.profile && COLLECTION_NAMES.every((name) => Array.isArray(notebook[name]))) {
			return { notebook };
		}
	}
	throw new Error('Not a notebook file');
}
