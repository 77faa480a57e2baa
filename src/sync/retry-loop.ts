const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** The jitter keeps phones that lost the server together from returning together. */
export function waitMsAfter(retries: number): number {
	const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** retries);
	return waitMs * (0.5 + Math.random() / 2);
}

/** Runs a job one pass at a time, and after a failure again and again, ever more slowly. */
export class RetryLoop {
	private latest: Promise<unknown> = Promise.resolve();
	private waiting: Promise<void> | undefined;
	private timer: ReturnType<typeof setTimeout> | undefined;
	private retries = 0;
	private stopped = false;

	constructor(private readonly job: () => Promise<void>) {}

	/** Settles as a pass that starts after this call does. Calls made during one pass share the next. */
	run(): Promise<void> {
		this.waiting ??= this.latest.then(() => {
			this.waiting = undefined;
			return this.pass();
		});
		this.latest = this.waiting.catch(() => undefined);
		return this.waiting;
	}

	/** Like `run`, for callers who leave a failure to the retries. */
	nudge(): void {
		void this.run();
	}

	/** Resolves when the pass under way, which is the last, has ended. */
	async stop(): Promise<void> {
		this.stopped = true;
		clearTimeout(this.timer);
		await this.latest;
	}

	/** Only these lengthen the wait, so it grows with the outage and not with what happens during it. */
	private retry(): void {
		this.retries++;
		this.nudge();
	}

	private async pass(): Promise<void> {
		if (this.stopped) return;
		clearTimeout(this.timer);
		try {
			await this.job();
			this.retries = 0;
		} catch (error) {
			if (!this.stopped)
				this.timer = setTimeout(() => this.retry(), waitMsAfter(this.retries));
			throw error;
		}
	}
}
