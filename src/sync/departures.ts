import { oneAtATime } from '@/src/work/one-at-a-time';

import { Api } from './api';
import { failureOf } from './failure';
import { readSecret, writeSecret } from './keyring';
import { RetryLoop } from './retry-loop';
import type { SyncContext } from './state';

/** Seats that were left. They live outside the notebook, so they outlast erasing it. */
export class Departures {
	private readonly loop = new RetryLoop(() => this.tellServer());
	private readonly enqueue = oneAtATime();
	private readonly unsubscribes: (() => void)[];

	constructor(private readonly context: SyncContext) {
		const { lifecycle } = context;
		const nudge = (): void => this.loop.nudge();
		this.unsubscribes = [lifecycle.onOnline(nudge), lifecycle.onForeground(nudge)];
		nudge();
	}

	/** Resolves once the departure is saved. The server is told when it can be. */
	async add(token: string): Promise<void> {
		await this.update((tokens) => [...tokens, token]);
		this.loop.nudge();
	}

	flush(): Promise<void> {
		return this.loop.run();
	}

	stop(): Promise<void> {
		for (const unsubscribe of this.unsubscribes) unsubscribe();
		return this.loop.stop();
	}

	private async tellServer(): Promise<void> {
		const tokens = await this.tokens();
		this.context.state.setState({ leaving: tokens.length > 0 });
		for (const token of tokens) {
			try {
				await new Api(this.context.serverUrl, token).call('deleteShared', {
					intent: 'leave',
				});
			} catch (error) {
				// A seat that the server doesn't know is as good as left.
				if (failureOf(error) !== 'signedOut') throw error;
			}
			await this.update((left) => left.filter((other) => other !== token));
		}
	}

	private async tokens(): Promise<string[]> {
		return (await readSecret(this.context.secrets, 'departures')) ?? [];
	}

	private update(change: (tokens: string[]) => string[]): Promise<void> {
		return this.enqueue(async () => {
			const tokens = change(await this.tokens());
			const leaving = tokens.length > 0;
			await writeSecret(this.context.secrets, 'departures', leaving ? tokens : undefined);
			this.context.state.setState({ leaving });
		});
	}
}
