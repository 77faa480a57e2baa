import { randomUUID } from 'node:crypto';

import { localDay, localTime } from '@/src/domain/calendar';
import { presetCategory } from '@/src/domain/categories';
import { saveEntry, type EntryDraft } from '@/src/domain/entries/actions';
import { saveGoal, type GoalDraft } from '@/src/domain/goals/actions';
import type { Action } from '@/src/domain/notebook/action';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { FamilyStore } from '@/src/store/family-store';
import { NotebookStore } from '@/src/store/notebook-store';
import type { Runtime } from '@/src/store/runtime';
import type { FamilyCommands } from '@/src/sync/client';

import { memoryFiles } from '../memory-files';
import { memoryKeyValue } from '../memory-key-value';

const LOCALE = { currency: 'EUR', language: 'en' };

/** Phones start at noon, so that no test sees the day change unless it moves a clock itself. */
const TO_NOON_MS = localTime(localDay(new Date())).getTime() - Date.now();

/** The app without its screens: the real stores and sync client, on files and secrets in memory. */
export class Phone {
	readonly files = memoryFiles();
	readonly secrets = new Map<string, string>();
	clockAheadMs = 0;
	readonly now = () => new Date(Date.now() + TO_NOON_MS + this.clockAheadMs);
	notebooks!: NotebookStore;
	family!: FamilyStore;
	private readonly onlineListeners = new Set<() => void>();

	constructor(private readonly serverUrl: string) {}

	async start({ onboard = true } = {}) {
		const device = {
			files: this.files,
			secrets: memoryKeyValue(this.secrets),
			newId: randomUUID,
			now: this.now,
		};
		this.notebooks = new NotebookStore(device);
		this.family = new FamilyStore(this.notebooks, {
			...device,
			locale: () => LOCALE,
			serverUrl: this.serverUrl,
			lifecycle: {
				onForeground: () => () => undefined,
				onOnline: (listener) => {
					this.onlineListeners.add(listener);
					return () => void this.onlineListeners.delete(listener);
				},
			},
		});
		await (onboard ? this.notebooks.create(LOCALE) : this.notebooks.open());
		await this.family.start();
		return this;
	}

	stop() {
		return this.family.stop();
	}

	async restart(options?: { onboard: boolean }) {
		await this.stop();
		await this.start(options);
	}

	announceOnline() {
		for (const listener of this.onlineListeners) listener();
	}

	/** As much of the running app as erasing and starting alone need. */
	get runtime() {
		const services = { secrets: memoryKeyValue(this.secrets) };
		const locale = { getState: () => LOCALE };
		return { services, locale, store: this.notebooks, family: this.family } as Runtime;
	}

	get notebook() {
		return this.notebooks.notebook!;
	}

	get state() {
		return this.family.state.getState();
	}

	get view() {
		return (this.state.seat.view ?? this.state.relativeSeat.view)!;
	}

	get id() {
		return this.notebook.membership!.memberId;
	}

	get today() {
		return localDay(this.now());
	}

	/** Runs a command, and throws its failure. */
	async run<Name extends keyof FamilyCommands>(
		name: Name,
		...input: Parameters<FamilyCommands[Name]>
	) {
		const result = await this.family.run(name, ...input);
		if (!result.ok) throw new Error(result.failure);
		return result.value;
	}

	commit(action: Action) {
		return this.notebooks.commit(action, { shrinkWithdrawals: true });
	}

	async spend(note: string, fields: Partial<EntryDraft> = {}) {
		const id = randomUUID();
		const categoryId = presetCategory(this.notebook, 'food').id;
		const entry = { id, note, categoryId, amountMinor: 4_50, date: this.today, shared: true };
		await this.commit(saveEntry({ ...entry, type: 'spend', ...fields }));
		return id;
	}

	edit(id: string, fields: Partial<EntryDraft>) {
		return this.commit(saveEntry({ ...this.notebook.entries.get(id)!, ...fields }));
	}

	async goal(name: string, fields: Partial<GoalDraft> = {}) {
		const id = randomUUID();
		const goal = { id, name, icon: 'bike', targetMinor: 100_00, visibleToFamily: true };
		await this.commit(saveGoal({ ...goal, ...fields }));
		return id;
	}

	restore(backup: Notebook) {
		return this.notebooks.restore(backup);
	}

	/** The notes of the entries that this parent's phone shows of a child, in alphabetical order. */
	notesOf(child: Phone) {
		const notes = this.state.children[child.id]?.entries.all().map(({ note }) => note ?? '');
		return notes?.sort((a, b) => a.localeCompare(b));
	}
}
