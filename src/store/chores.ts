import { NOTEBOOK_FOLDER } from '@/src/db/stored-file';
import { addDays, localDay, localTime } from '@/src/domain/calendar';

import { backUpIfDue } from './backups/daily';
import { postWhatIsDue } from './post-what-is-due';
import type { Runtime } from './runtime';
import { removeUnusedPhotos } from './unused-photos';

/** Each is safe to repeat, and one that fails is tried again on the next run. */
const CHORES: ((runtime: Runtime) => Promise<unknown>)[] = [
	(runtime) => postWhatIsDue(runtime, runtime.today.getState()),
	({ reminders }) => reminders.refresh(),
	removeUnusedPhotos,
];

/** Timers stand still while a device sleeps and know nothing of a new time zone, so none waits long. */
const LONGEST_WAIT_MS = 60_000;
/** The daily backup lets the first screen settle. */
const BACKUP_DELAY_MS = 2000;

/** What happens on open, on foreground, at midnight and in the daily background task. */
export async function runChores(runtime: Runtime): Promise<void> {
	runtime.today.setState(localDay(runtime.services.device.now()));
	await runtime.store.open();
	const failures: unknown[] = [];
	for (const chore of CHORES) {
		if (runtime.store.notebook)
			await chore(runtime).catch((error: unknown) => failures.push(error));
	}
	if (failures.length > 0) throw failures[0];
}

/** Runs the chores now and whenever they may be due again. Returns the way to stop. */
export function keepCurrent(runtime: Runtime): () => void {
	const { device, files, lifecycle } = runtime.services;
	let backupTimer: ReturnType<typeof setTimeout>;
	const backUp = (): void => void backUpIfDue(runtime).catch(() => undefined);
	const run = (): void => {
		runChores(runtime).catch(() => undefined);
		clearTimeout(backupTimer);
		backupTimer = setTimeout(backUp, BACKUP_DELAY_MS);
	};

	let timer: ReturnType<typeof setTimeout>;
	const watchClock = (): void => {
		const now = device.now();
		if (localDay(now) !== runtime.today.getState()) run();
		const untilMidnight = localTime(addDays(localDay(now), 1), 0).getTime() - now.getTime();
		timer = setTimeout(watchClock, Math.min(untilMidnight, LONGEST_WAIT_MS));
	};

	run();
	void runtime.family.start();
	watchClock();
	const stopForeground = lifecycle.onForeground(run);
	const stopOtherTabs = files.onChangeElsewhere?.((path) => {
		if (path.startsWith(NOTEBOOK_FOLDER)) runtime.store.open().catch(() => undefined);
	});
	return () => {
		clearTimeout(timer);
		clearTimeout(backupTimer);
		stopForeground();
		stopOtherTabs?.();
	};
}
