import { useLongJob } from '@/src/hooks/use-long-job';
import { loadBackupJobs, type BackupJobs } from '@/src/store/backups/daily';
import { pacer, type Pause } from '@/src/work/pace';

type Job = (jobs: BackupJobs, pause: Pause) => Promise<void>;

export type BackupJob = {
	/** The share that is done, or undefined while nothing runs. */
	share: number | undefined;
	start: (job: Job, onFailure: (error: unknown) => void) => void;
};

/** A long job that first loads the heavy half of backups. */
export function useBackupJob(): BackupJob {
	const { progress, start } = useLongJob();
	return {
		share: progress,
		start: (job, onFailure) =>
			start(
				async (signal, report) => job(await loadBackupJobs(), pacer(signal, report)),
				onFailure
			),
	};
}
