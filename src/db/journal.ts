import { monthOf } from '@/src/domain/calendar';
import { applyChange, type Change } from '@/src/domain/notebook/change';
import { notebookToData, type Notebook } from '@/src/domain/notebook/notebook';
import type { FileStore } from '@/src/services/files';

import { readStored, replay, type Depth } from './replay';
import { encode, NewerFormatError, NOTEBOOK_FOLDER, pathOf } from './stored-file';

const DAMAGED_FOLDER = 'damaged';

/** Each step is a file to read at every start, and a snapshot costs by the entry. */
const STEPS_PER_SNAPSHOT = { least: 50, most: 200, perEntry: 0.01 };
const CHARACTERS_PER_SNAPSHOT = 1_000_000;

export type Opened =
	| { status: 'empty' }
	| { status: 'ready'; notebook: Notebook }
	/** `lastGood` is all that could still be read. */
	| { status: 'damaged'; lastGood?: Notebook; lostSteps: number }
	| { status: 'newer' };

/**
 * The notebook's numbered files. None is ever overwritten, because a phone can't do that
 * atomically. Calls must not overlap; the store queues them.
 */
export class Journal {
	private head: number | undefined;
	/** The latest whole notebook that is known to be readable. */
	private base = 0;
	private charactersSinceBase = 0;

	constructor(private readonly files: FileStore) {}

	async open(depth: Depth = 'all'): Promise<Opened> {
		try {
			const { notebook, head, base = 0, lostSteps } = await replay(this.files, depth);
			this.head = head;
			this.base = base;
			if (head === undefined) return { status: 'empty' };
			if (notebook && lostSteps === 0) return { status: 'ready', notebook };
			// What is offered as the rest must be readable to its end.
			if (depth === 'recent') return await this.open('all');
			return { status: 'damaged', lastGood: notebook, lostSteps };
		} catch (error) {
			if (error instanceof NewerFormatError) return { status: 'newer' };
			return depth === 'recent' ? this.open('all') : { status: 'damaged', lostSteps: 0 };
		}
	}

	/** Reads what another tab has saved since. */
	async catchUp(known: Notebook): Promise<Opened> {
		let notebook = known;
		let head = await this.liveHead();
		if (head === undefined) return this.open();
		for (; await this.files.exists(pathOf('step', head + 1)); head++) {
			const content = await readStored(this.files, pathOf('step', head + 1)).catch(
				() => undefined
			);
			if (!content || 'notebook' in content) return this.open();
			notebook = applyChange(notebook, content.change);
		}
		this.head = head;
		return { status: 'ready', notebook };
	}

	/** Resolves to false, writing nothing, when another tab has saved first. */
	async append(change: Change, { entries }: Notebook): Promise<boolean> {
		const ids = [
			...(change.put?.entries ?? []).map(({ id }) => id),
			...(change.remove?.entries ?? []),
		];
		const days = ids.flatMap((id) => entries.get(id)?.date ?? []);
		const heldIn = [...new Set(days.map(monthOf))];
		const head = await this.liveHead();
		return head !== undefined && this.write(head + 1, encode({ change, heldIn }));
	}

	/** One step that replaces the whole notebook. The files before it stay until later snapshots. */
	async replace(notebook: Notebook): Promise<void> {
		const text = encode({ notebook: notebookToData(notebook) });
		for (;;) {
			const numbers = (await this.files.list(NOTEBOOK_FOLDER)).map(numberOf);
			// Numbering from the clock keeps a tab that slept through an erase out of the new notebook.
			const number = numbers.length > 0 ? Math.max(...numbers) + 1 : notebook.stamp;
			if (await this.write(number, text)) return;
		}
	}

	wantsSnapshot({ entries }: Notebook): boolean {
		const { least, most, perEntry } = STEPS_PER_SNAPSHOT;
		const enough = Math.min(most, Math.max(least, entries.size * perEntry));
		const steps = (this.head ?? this.base) - this.base;
		return steps >= enough || this.charactersSinceBase >= CHARACTERS_PER_SNAPSHOT;
	}

	/** Keeps the previous whole notebook and its steps, in case this snapshot never reaches the disk. */
	async snapshot(notebook: Notebook): Promise<void> {
		const head = await this.liveHead();
		if (head === undefined) return;
		const previous = this.base;
		await this.files.create(
			pathOf('snapshot', head),
			encode({ notebook: notebookToData(notebook) })
		);
		this.base = head;
		this.charactersSinceBase = 0;
		await this.removeBelow(previous);
	}

	/** Copies the files to where no clean-up reaches them. */
	async keepDamagedFiles(): Promise<void> {
		for (const name of await this.files.list(NOTEBOOK_FOLDER)) {
			const bytes = await this.files
				.readBytes(`${NOTEBOOK_FOLDER}/${name}`)
				.catch(() => undefined);
			if (bytes) await this.files.create(`${DAMAGED_FOLDER}/${name}`, bytes);
		}
	}

	async erase(): Promise<void> {
		await this.files.clear();
		this.head = undefined;
	}

	/** Undefined once another tab has moved so far on that our last file is gone, and the next number is free again. */
	private async liveHead(): Promise<number | undefined> {
		const { head, files } = this;
		if (head === undefined) return undefined;
		const live =
			(await files.exists(pathOf('step', head))) ||
			(await files.exists(pathOf('snapshot', head)));
		return live ? head : undefined;
	}

	private async write(number: number, text: string): Promise<boolean> {
		if (!(await this.files.create(pathOf('step', number), text))) return false;
		if (this.head === undefined) this.base = number;
		this.head = number;
		this.charactersSinceBase += text.length;
		return true;
	}

	/** Lowest first, which `liveHead` relies on. */
	private async removeBelow(limit: number): Promise<void> {
		const names = (await this.files.list(NOTEBOOK_FOLDER)).filter(
			(name) => numberOf(name) < limit
		);
		for (const name of names.sort((a, b) => numberOf(a) - numberOf(b))) {
			await this.files.remove(`${NOTEBOOK_FOLDER}/${name}`);
		}
	}
}

function numberOf(name: string): number {
	return Number.parseInt(name, 10) || 0;
}
