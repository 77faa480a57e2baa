import { createStore, type StoreApi } from 'zustand/vanilla';

import { Journal, type Opened } from '@/src/db/journal';
import { localDay } from '@/src/domain/calendar';
import { keepSeatOf, retakeSeat } from '@/src/domain/family/restore';
import type { Id } from '@/src/domain/ids';
import { sequence, type Action, type Moment } from '@/src/domain/notebook/action';
import { mend } from '@/src/domain/notebook/mend';
import { newNotebook } from '@/src/domain/notebook/new-notebook';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { runAction, type Outcome } from '@/src/domain/notebook/run-action';
import type { Profile } from '@/src/domain/records';
import type { FileStore } from '@/src/services/files';
import type { KeyValueStore } from '@/src/services/key-value';
import { heldSeat } from '@/src/sync/keyring';
import { oneAtATime } from '@/src/work/one-at-a-time';
import { paced, pacer } from '@/src/work/pace';

export type NotebookState = Opened | { status: 'opening' };

type Dependencies = { files: FileStore; secrets?: KeyValueStore; newId: () => Id; now: () => Date };

/** How long after a save the teen is taken to be idle. */
const IDLE_MS = 3000;
/** How long the older months wait for the first screen. */
const FIRST_SCREEN_MS = 500;

/** The action would shrink earlier withdrawals, and nobody has agreed to that yet. */
export class ShrinksWithdrawals extends Error {
	constructor(readonly count: number) {
		super('The change needs confirmation');
	}
}

/** The open notebook and the one write path. A change shows only once it is on disk. */
export class NotebookStore {
	readonly state: StoreApi<NotebookState> = createStore<NotebookState>(() => ({
		status: 'opening',
	}));
	private readonly journal: Journal;
	private readonly enqueue = oneAtATime();
	private idleTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly dependencies: Dependencies) {
		this.journal = new Journal(dependencies.files);
	}

	/** Undefined until there is an open notebook. */
	get notebook(): Notebook | undefined {
		const state = this.state.getState();
		return state.status === 'ready' ? state.notebook : undefined;
	}

	/** Opens the notebook or, if it is open, reads what another tab has saved. */
	open(): Promise<void> {
		return this.enqueue(() => this.read());
	}

	/** Starts a notebook, unless the files already hold one. */
	create(profile: Pick<Profile, 'currency' | 'language'>): Promise<void> {
		return this.enqueue(async () => {
			await this.read();
			if (this.state.getState().status === 'empty') {
				await this.writeWhole(newNotebook(profile, this.moment()));
			}
		});
	}

	/** Rejects, with nothing changed, when the write fails. */
	commit(action: Action, { shrinkWithdrawals = false } = {}): Promise<Outcome> {
		return this.enqueue(async () => {
			for (;;) {
				if (!this.notebook) throw new Error('No notebook is open');
				const outcome = runAction(this.notebook, action, this.moment());
				if (outcome.notebook === outcome.before) return outcome;
				if (outcome.shrunkWithdrawals > 0 && !shrinkWithdrawals) {
					throw new ShrinksWithdrawals(outcome.shrunkWithdrawals);
				}
				if (await this.journal.append(outcome.change, outcome.before)) {
					this.publish({ status: 'ready', notebook: outcome.notebook });
					return outcome;
				}
				await this.read();
			}
		});
	}

	/** Puts a whole notebook in place of whatever is there, after `prepare`, in one atomic step. */
	replace(notebook: Notebook, prepare: Action = () => ({})): Promise<void> {
		return this.enqueue(async () => {
			if (this.state.getState().status === 'damaged') await this.journal.keepDamagedFiles();
			const moment = this.moment(notebook.stamp);
			await this.writeWhole({
				...runAction(notebook, prepare, moment).notebook,
				stamp: moment.stamp,
			});
		});
	}

	/** Goes back to an earlier notebook, mending it. The phone keeps its own seat in the family. */
	async restore(notebook: Notebook): Promise<void> {
		const { secrets } = this.dependencies;
		const held = secrets && (await heldSeat(secrets));
		await this.replace(notebook, (restored, moment) => {
			const state = this.state.getState();
			const current = state.status === 'damaged' ? state.lastGood : this.notebook;
			// A token that outlasted the app may be that of the phone's previous owner.
			const isForgotten =
				held &&
				held.memberId !== current?.membership?.memberId &&
				(state.status === 'damaged' ||
					held.memberId === restored.membership?.memberId ||
					held.profileId === restored.profile.id);
			const seat = isForgotten ? retakeSeat(held) : keepSeatOf(current);
			return sequence(mend, seat)(restored, moment);
		});
	}

	/** Moves on from damaged files with all that could be read or, failing that, a new notebook. */
	async recover(profile: Pick<Profile, 'currency' | 'language'>): Promise<void> {
		const state = this.state.getState();
		if (state.status !== 'damaged') return;
		await this.restore(state.lastGood ?? newNotebook(profile, this.moment()));
	}

	erase(): Promise<void> {
		return this.enqueue(async () => {
			await this.journal.erase();
			this.publish({ status: 'empty' });
		});
	}

	/** Writes a snapshot if enough has changed. A failure loses nothing: the steps are still there. */
	tidy(): Promise<void> {
		return this.enqueue(async () => {
			if (this.notebook && this.journal.wantsSnapshot(this.notebook))
				await this.journal.snapshot(this.notebook);
		}).catch(() => undefined);
	}

	private moment(after = 0): Moment {
		const now = this.dependencies.now();
		const stamp = Math.max(now.getTime(), after + 1, (this.notebook?.stamp ?? 0) + 1);
		return { today: localDay(now), stamp, newId: this.dependencies.newId };
	}

	private async read(): Promise<void> {
		const known = this.notebook;
		const starting = this.state.getState().status === 'opening';
		const opened = await (known
			? this.journal.catchUp(known)
			: this.journal.open(starting ? 'recent' : 'all'));
		if (opened.status !== 'ready' || opened.notebook !== known) this.publish(opened);
		if (starting && this.notebook) setTimeout(() => void this.loadHistory(), FIRST_SCREEN_MS);
	}

	/** A month that turns out unreadable sends us back to the files, as it would have at the start. */
	private async loadHistory(): Promise<void> {
		try {
			if (this.notebook) await paced(this.notebook.entries.load(), pacer());
		} catch {
			await this.enqueue(async () => this.publish(await this.journal.open()));
		}
	}

	private async writeWhole(notebook: Notebook): Promise<void> {
		await this.journal.replace(notebook);
		this.publish({ status: 'ready', notebook });
	}

	private publish(state: Opened): void {
		this.state.setState(state, true);
		clearTimeout(this.idleTimer);
		if (state.status === 'ready' && this.journal.wantsSnapshot(state.notebook)) {
			this.idleTimer = setTimeout(() => void this.tidy(), IDLE_MS);
		}
	}
}
