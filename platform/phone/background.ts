import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'kelumo.daily';
/** The system treats the interval as a minimum, so asking twice a day gets about one run a day. */
const INTERVAL_MINUTES = 12 * 60;

/** Call it while the entry file loads: the system may start the app for the task alone, with no screen. */
export function runDaily(job: () => Promise<void>): void {
	defineTask(TASK, () =>
		job().then(
			() => BackgroundTaskResult.Success,
			() => BackgroundTaskResult.Failed
		)
	);
	// Where background work is switched off, opening the app does the same job.
	registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}
