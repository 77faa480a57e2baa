import { useEffect, useRef, useState } from 'react';

import { useSingleFlight } from './use-single-flight';

/** Progress is the share that is done, or a stage that the job names. */
type Job<Stage> = (
	signal: AbortSignal,
	report: (progress: number | Stage) => void
) => Promise<void>;

export type LongJob<Stage = never> = {
	/** Undefined while nothing runs. */
	progress: number | Stage | undefined;
	/** Does nothing while an earlier job runs. Being cancelled is no failure. */
	start: (job: Job<Stage>, onFailure: (error: unknown) => void) => void;
	cancel: () => void;
};

/** Work that reports its progress, and stops when the screen is left. */
export function useLongJob<Stage = never>(): LongJob<Stage> {
	const [progress, setProgress] = useState<number | Stage>();
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	const start: LongJob<Stage>['start'] = useSingleFlight(async (job, onFailure) => {
		running.current = new AbortController();
		const { signal } = running.current;
		setProgress(0);
		await job(signal, setProgress).catch(
			(error: unknown) => signal.aborted || onFailure(error)
		);
		setProgress(undefined);
	});
	return { progress, start, cancel: () => running.current?.abort() };
}
