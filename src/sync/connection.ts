import type { Seat } from '@/src/protocol/calls';
import type { FamilyView } from '@/src/protocol/family-view';

import { Api } from './api';
import { failureOf } from './failure';
import { watchForChanges } from './live';
import { RetryLoop } from './retry-loop';
import { SeatFiles } from './seat-files';
import { UNREAD_SEAT, type SeatState, type SyncContext } from './state';

export type ConnectionOptions = {
	seat: Seat;
	/** The part of the family state that shows this seat. */
	slot: 'seat' | 'relativeSeat';
	/** The server no longer knows the session: the member was removed, or signed out. */
	onEnded: () => Promise<unknown>;
};

type Reading = { view: FamilyView; readAt: string };

/** Keeps one seat in step with the server for as long as it is open. Each role adds its own work. */
export abstract class Connection {
	readonly seat: Seat;
	readonly api: Api;
	protected readonly files: SeatFiles;
	/** The family as the server last described it. */
	protected view: FamilyView | undefined;
	protected open = true;
	protected readonly loop = new RetryLoop(() => this.pass());
	/** Pictures travel by themselves, so that a slow one holds nothing else up. */
	private readonly pictureLoop = new RetryLoop(() => this.movePictures());
	private unsubscribes: (() => void)[] = [];
	private stale = true;

	constructor(
		protected readonly context: SyncContext,
		private readonly options: ConnectionOptions
	) {
		this.seat = options.seat;
		this.api = new Api(context.serverUrl, this.seat.token);
		this.files = new SeatFiles(context.files, this.seat.memberId);
	}

	/** Sends what is waiting and, if the server may have news, reads it. */
	protected abstract exchange(stale: boolean): Promise<void>;
	protected abstract movePictures(): Promise<void>;

	/** Resolves once the last copy is on show. The network is never waited for. */
	async start(): Promise<void> {
		await this.loadSaved();
		if (!this.open) return;
		const { serverUrl, lifecycle } = this.context;
		const wake = (): void => void this.refresh();
		this.unsubscribes = [
			watchForChanges(serverUrl, this.seat.token, wake),
			lifecycle.onForeground(wake),
			lifecycle.onOnline(wake),
		];
		wake();
		this.pictureLoop.nudge();
	}

	refresh(): Promise<void> {
		this.stale = true;
		return this.loop.run();
	}

	/** Takes effect at once, and resolves when the requests under way have ended. */
	async stop(): Promise<void> {
		if (this.open) this.context.state.setState({ [this.options.slot]: UNREAD_SEAT });
		this.open = false;
		for (const unsubscribe of this.unsubscribes.splice(0)) unsubscribe();
		await Promise.all([this.loop.stop(), this.pictureLoop.stop()]);
	}

	/** Stops, and deletes all that the device keeps of this seat's family. */
	async forget(): Promise<void> {
		// A request under way may still write a file, and nobody should wait for the network.
		void this.stop()
			.then(() => this.files.remove())
			.catch(() => undefined);
		await this.files.remove();
	}

	show(fields: Partial<SeatState>): void {
		const { slot } = this.options;
		if (this.open)
			this.context.state.setState((state) => ({ [slot]: { ...state[slot], ...fields } }));
	}

	protected showView(): void {
		this.show({ view: this.view });
	}

	protected async loadSaved(): Promise<void> {
		const saved = await this.files.load<Reading>('view');
		if (saved) this.take(saved);
	}

	protected async readView(): Promise<FamilyView> {
		const view = await this.api.call('readFamily', { familyId: this.seat.familyId });
		const reading = { view, readAt: this.context.now().toISOString() };
		this.take(reading);
		await this.files.save('view', reading);
		return view;
	}

	private take({ view, readAt }: Reading): void {
		this.view = view;
		this.show({ readAt });
		this.showView();
	}

	private async pass(): Promise<void> {
		const { stale } = this;
		this.stale = false;
		try {
			await this.exchange(stale);
		} catch (error) {
			this.stale = true;
			if (failureOf(error) !== 'signedOut') this.show({ connection: 'offline' });
			else if (this.open) await this.options.onEnded();
			throw error;
		}
		this.show({ connection: 'online' });
		this.pictureLoop.nudge();
	}
}
