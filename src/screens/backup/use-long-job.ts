import { useEffect, useRef, useState } from 'react';

import { loadBackupJobs, type BackupJobs } from '@/src/store/backups/daily';
import { pacer, type Pause } from '@/src/work/pace';

type Job = (jobs: BackupJobs, pause: Pause) => Promise<void>;

export type LongJob = {
	/** The share that is done, or undefined while nothing runs. */
	share: number | undefined;
	/** Does nothing while an earlier job runs. */
	start: (job: Job, onFailure: (error: unknown) => void) => void;
};

/** Backup work that reports its progress, and stops when the screen is left. */
export function useLongJob(): LongJob {
	const [share, setShare] = useState<number>();
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	const start: LongJob['start'] = (job, onFailure) => {
		if (running.current) return;
		running.current = new AbortController();
		const { signal } = running.current;
		setShare(0);
		void loadBackupJobs()
			.then((jobs) => job(jobs, pacer(signal, setShare)))
			.catch((error: unknown) => signal.aborted || onFailure(error))
			.finally(() => {
				running.current = undefined;
				setShare(undefined);
			});
	};
	return { share, start };
}
