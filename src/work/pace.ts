import type { Work } from './steps';

/** Called between the steps of long work, with the share that is done. It rejects once cancelled. */
export type Pause = (share: number) => Promise<void>;

const SLICE_MS = 50;
/** Work that ends sooner than this shows no progress, which would only flash. */
const PATIENCE_MS = 250;

/** Hands the thread back often enough for the screen to draw and for Cancel to be heard. */
export function pacer(
	signal?: AbortSignal,
	onProgress?: (share: number) => void,
	sliceMs = SLICE_MS
): Pause {
	const started = performance.now();
	let rested = started;
	return async (share) => {
		if (performance.now() - rested > sliceMs) {
			await new Promise((resolve) => setTimeout(resolve));
			rested = performance.now();
			if (!signal?.aborted && rested - started > PATIENCE_MS) onProgress?.(share);
		}
		if (signal?.aborted) throw new Error('Cancelled');
	};
}

/** For the stretch from `from` to `to` of some longer work. */
export function partOf(pause: Pause, from: number, to: number): Pause {
	return (share) => pause(from + (to - from) * share);
}

export async function paced<Result>(work: Work<Result>, pause: Pause): Promise<Result> {
	for (;;) {
		const step = work.next();
		if (step.done) return step.value;
		await pause(step.value);
	}
}
