import { applyChange, mergeChanges, type Change } from '@/src/domain/notebook/change';
import { notebookFromData, type Notebook } from '@/src/domain/notebook/notebook';
import type { FileStore } from '@/src/services/files';

import {
	decode,
	NewerFormatError,
	NOTEBOOK_FOLDER,
	numbersIn,
	pathOf,
	type StoredContent,
} from './stored-file';

/** What the files hold. */
export type Replay = {
	/** Absent when there are no files, or none that holds a whole notebook can be read. */
	notebook?: Notebook;
	/** The highest number in use. */
	head?: number;
	/** The number of the whole notebook that the replay began from. */
	base?: number;
	/** Steps after the base that are missing or unreadable. */
	lostSteps: number;
};

export async function readStored(
	files: FileStore,
	path: string
): Promise<StoredContent | undefined> {
	try {
		return decode(await files.readText(path));
	} catch (error) {
		if (error instanceof NewerFormatError) throw error;
		return undefined;
	}
}

async function newestSnapshot(
	files: FileStore,
	numbers: number[]
): Promise<[number, StoredContent] | undefined> {
	for (const number of [...numbers].reverse()) {
		const content = await readStored(files, pathOf('snapshot', number));
		if (content) return [number, content];
	}
	return undefined;
}

/** Reads the newest whole notebook and every later step that can still be read. */
export async function replay(files: FileStore): Promise<Replay> {
	const names = await files.list(NOTEBOOK_FOLDER);
	const steps = numbersIn(names, 'step');
	const snapshots = numbersIn(names, 'snapshot');
	if (steps.length + snapshots.length === 0) return { lostSteps: 0 };
	const head = Math.max(steps.at(-1) ?? 0, snapshots.at(-1) ?? 0);

	const snapshot = await newestSnapshot(files, snapshots);
	const later = await Promise.all(
		steps
			.filter((number) => !snapshot || number > snapshot[0])
			.map(
				async (number) => [number, await readStored(files, pathOf('step', number))] as const
			)
	);

	const changes: Change[] = [];
	for (const [base, content] of [...(snapshot ? [snapshot] : []), ...later].reverse()) {
		if (!content) continue;
		if ('change' in content) {
			changes.unshift(content.change);
			continue;
		}
		const notebook = applyChange(notebookFromData(content.notebook), mergeChanges(...changes));
		return { notebook, head, base, lostSteps: head - base - changes.length };
	}
	return { head, lostSteps: steps.length };
}
