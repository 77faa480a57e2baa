import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FamilyClient, FamilyCommands } from '@/src/sync/client';
import { failureOf, FamilyError, type FamilyFailure } from '@/src/sync/failure';
import { readSecret } from '@/src/sync/keyring';
import { RetryLoop } from '@/src/sync/retry-loop';
import { UNREAD_SEAT, type FamilyState, type SyncContext } from '@/src/sync/state';

import type { NotebookStore } from './notebook-store';

export type FamilyResult<Value> =
	| { ok: true; value: Value }
	| { ok: false; failure: FamilyFailure };

type Dependencies = Omit<SyncContext, 'notebooks' | 'state'>;
type ValueOf<Name extends keyof FamilyCommands> = Awaited<ReturnType<FamilyCommands[Name]>>;

/**
 * What the screens know of the family, and their one way to act on it. The sync client is loaded
 * only for a family or a command, so using the app alone makes no network call.
 */
export class FamilyStore {
	readonly state: StoreApi<FamilyState> = createStore<FamilyState>(() => ({
		seat: UNREAD_SEAT,
		children: {},
		leaving: false,
		relativeSeat: UNREAD_SEAT,
		relativeLinks: [],
	}));
	private client: FamilyClient | undefined;
	private unsubscribe: (() => void) | undefined;
	/** Secure storage refuses while the phone is locked, and a browser may fail to fetch the client. */
	private readonly waking = new RetryLoop(() => this.wakeIfNeeded());

	constructor(
		private readonly notebooks: NotebookStore,
		private readonly dependencies: Dependencies
	) {}

	/** Follows the notebook from now on. Resolves once `leaving` and `relativeLinks` are known. */
	async start(): Promise<void> {
		this.unsubscribe ??= this.notebooks.state.subscribe(() => {
			if (this.client) this.client.notebookChanged();
			else if (this.notebooks.notebook?.membership) this.waking.nudge();
		});
		await this.waking.run().catch(() => undefined);
	}

	async stop(): Promise<void> {
		this.unsubscribe?.();
		await this.waking.stop();
		await this.client?.stop();
	}

	/** Runs one of the commands in `src/sync/commands`. It never rejects. */
	async run<Name extends keyof FamilyCommands>(
		name: Name,
		...input: Parameters<FamilyCommands[Name]>
	): Promise<FamilyResult<ValueOf<Name>>> {
		try {
			const { commands } = await this.load();
			const command = commands[name] as (...given: typeof input) => Promise<ValueOf<Name>>;
			return { ok: true, value: await command(...input) };
		} catch (error) {
			return { ok: false, failure: failureOf(error) };
		}
	}

	private async wakeIfNeeded(): Promise<void> {
		const { secrets } = this.dependencies;
		const leaving = (await readSecret(secrets, 'departures')) !== undefined;
		const relativeSeats = (await readSecret(secrets, 'relativeSeats')) ?? [];
		if (this.client) return;
		this.state.setState({ leaving, relativeLinks: relativeSeats.map(({ link }) => link) });
		if (leaving || this.notebooks.notebook?.membership) await this.load();
	}

	private async load(): Promise<FamilyClient> {
		const { startClient } = await import('./on-demand').catch(() => {
			throw new FamilyError('offline');
		});
		const { notebooks, state } = this;
		return (this.client ??= startClient({ ...this.dependencies, notebooks, state }));
	}
}
