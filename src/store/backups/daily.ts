import { listBackups } from '@/src/db/kept-backups';
import { localDay } from '@/src/domain/calendar';
import { isUnused } from '@/src/domain/notebook/new-notebook';
import { pacer } from '@/src/work/pace';

import type { BackupContext } from './context';

export type BackupJobs = typeof import('./jobs');

export const loadBackupJobs = async (): Promise<BackupJobs> =>
	(await import('../on-demand')).backupJobs;

/** Half a frame, since nobody asked for this work and the teen may be typing. */
const SLICE_MS = 8;

const underWay = new WeakMap<BackupContext, Promise<void>>();

async function backUpOnce(context: BackupContext): Promise<void> {
	const { files, device } = context.services;
	const today = localDay(device.now());
	const done = (await listBackups(files)).some(
		({ kind, madeAt }) => kind === 'daily' && localDay(new Date(madeAt)) === today
	);
	const { notebook } = context.store;
	if (done || !notebook || isUnused(notebook)) return;
	// Firefox asks the person, and may never get an answer.
	void files.persist?.();
	await (await loadBackupJobs()).backUp(context, notebook, pacer(undefined, undefined, SLICE_MS));
}

/** Makes today's automatic backup, unless there is one or there is nothing to keep. */
export function backUpIfDue(context: BackupContext): Promise<void> {
	const running =
		underWay.get(context) ?? backUpOnce(context).finally(() => underWay.delete(context));
	underWay.set(context, running);
	return running;
}
