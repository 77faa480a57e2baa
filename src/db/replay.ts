import { recentEntries } from '@/src/domain/entries/habits';
import { applyChange, mergeChanges } from '@/src/domain/notebook/change';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { FileStore } from '@/src/services/files';

import {
	decode,
	NewerFormatError,
	NOTEBOOK_FOLDER,
	numbersIn,
	pathOf,
	type Step,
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

/** The months that must parse for a file to count as readable. The recent ones are all that Home reads. */
export type Depth = 'recent' | 'all';

export async function readStored(
	files: FileStore,
	path: string,
	depth: Depth = 'recent'
): Promise<StoredContent | undefined> {
	try {
		const content = decode(await files.readText(path));
		if ('change' in content) return content;
		if (depth === 'all') content.notebook.entries.all();
		else recentEntries(content.notebook.entries);
		return content;
	} catch (error) {
		if (error instanceof NewerFormatError) throw error;
		return undefined;
	}
}

async function newestSnapshot(
	files: FileStore,
	numbers: number[],
	depth: Depth
): Promise<[number, StoredContent] | undefined> {
	for (const number of [...numbers].reverse()) {
		const content = await readStored(files, pathOf('snapshot', number), depth);
		if (content) return [number, content];
	}
	return undefined;
}

function withSteps(base: Notebook, steps: readonly Step[], lostSteps: number): Notebook {
	const { put, remove, set } = mergeChanges(...steps.map(({ change }) => change));
	// A lost step may have been the one that knew where an entry began.
	const known = lostSteps === 0 && steps.every(({ heldIn }) => heldIn);
	const months = known ? new Set(steps.flatMap(({ heldIn = [] }) => heldIn)) : undefined;
	return applyChange(
		{ ...base, entries: base.entries.with(put?.entries, remove?.entries, months) },
		{ put: { ...put, entries: [] }, remove: { ...remove, entries: [] }, set }
	);
}

/** Reads the newest whole notebook and every later step that can still be read. */
export async function replay(files: FileStore, depth: Depth): Promise<Replay> {
	const names = await files.list(NOTEBOOK_FOLDER);
	const steps = numbersIn(names, 'step');
	const snapshots = numbersIn(names, 'snapshot');
	if (steps.length + snapshots.length === 0) return { lostSteps: 0 };
	const head = Math.max(steps.at(-1) ?? 0, snapshots.at(-1) ?? 0);

	const snapshot = await newestSnapshot(files, snapshots, depth);
	const later = await Promise.all(
		steps
			.filter((number) => !snapshot || number > snapshot[0])
			.map(
				async (number) =>
					[number, await readStored(files, pathOf('step', number), depth)] as const
			)
	);

	const readable: Step[] = [];
	for (const [base, content] of [...(snapshot ? [snapshot] : []), ...later].reverse()) {
		if (!content) continue;
		if ('change' in content) {
			readable.unshift(content);
			continue;
		}
		const lostSteps = head - base - readable.length;
		return {
			notebook: withSteps(content.notebook, readable, lostSteps),
			head,
			base,
			lostSteps,
		};
	}
	return { head, lostSteps: steps.length };
}
