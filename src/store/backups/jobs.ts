// The heavy half of backups. Reach it only through `loadBackupJobs`, which keeps it out of the first screen.
import { listBackups } from '@/src/db/kept-backups';
import { photoPath } from '@/src/db/photos';
import { localDay } from '@/src/domain/calendar';
import type { Action } from '@/src/domain/notebook/action';
import { notebookFromOutside } from '@/src/domain/notebook/from-outside';
import { isUnused } from '@/src/domain/notebook/new-notebook';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { within } from '@/src/formats/backup/checked';
import { BACKUP_LIMITS, problemOf } from '@/src/formats/backup/problem';
import {
	openProtectedFile,
	writeProtectedFile,
	type Backup,
} from '@/src/formats/backup/protected-file';
import type { PickedDocument } from '@/src/services/documents';
import { paced, partOf, type Pause } from '@/src/work/pace';

import type { Runtime } from '../runtime';
import { leaveStraySeat } from '../stray-seat';
import type { BackupContext } from './context';
import { backupOf, dropOutdated, keep, readKept } from './keep';

/** A backup that has been read whole and checked. Nothing on the device has changed yet. */
export type Restorable = Omit<Backup, 'notebook'> & { notebook: Notebook };
export type LockedFile = {
	name: string;
	unlock: (password: string, pause: Pause) => Promise<Restorable>;
};

async function restorable(
	read: (pause: Pause) => Promise<Backup>,
	pause: Pause
): Promise<Restorable> {
	const backup = await read(partOf(pause, 0, 0.9));
	const building = notebookFromOutside(backup.notebook);
	return { ...backup, notebook: await paced(building, partOf(pause, 0.9, 1)) };
}

function noteBackup(info: Notebook['backupInfo']): Action {
	return ({ backupInfo }) => ({ set: { backupInfo: { ...backupInfo, ...info } } });
}

export async function backUp(
	context: BackupContext,
	notebook: Notebook,
	pause: Pause
): Promise<void> {
	const backup = await backupOf(context, notebook);
	await keep(context, backup, 'daily', pause);
	await dropOutdated(context);
	await context.store.commit(noteBackup({ lastAutoAt: backup.madeAt }));
}

/** Makes the file and opens the share sheet with it. */
export async function shareProtectedFile(
	context: BackupContext,
	notebook: Notebook,
	password: string,
	pause: Pause
): Promise<void> {
	const { cipher, device, shareSheet } = context.services;
	const backup = await backupOf(context, notebook);
	await shareSheet.shareFile({
		name: `kelumo-backup-${localDay(device.now())}.zip`,
		mimeType: 'application/zip',
		content: await writeProtectedFile(backup, password, cipher, pause),
	});
	// The file has been made, even if a full device can't note the time.
	await context.store.commit(noteBackup({ lastFileAt: backup.madeAt })).catch(() => undefined);
}

export async function openFile(
	{ services }: BackupContext,
	file: PickedDocument,
	pause: Pause
): Promise<LockedFile> {
	within(BACKUP_LIMITS.bytes, file.size);
	const unlock = await openProtectedFile(await file.read(), services.cipher, pause);
	return {
		name: file.name,
		unlock: (password, unlocking) => restorable((part) => unlock(password, part), unlocking),
	};
}

/** Undefined if there is no such backup. The name may come from a link. */
export async function openKept(
	{ services: { files } }: BackupContext,
	name: string,
	pause: Pause
): Promise<Restorable | undefined> {
	const listed = (await listBackups(files)).some((backup) => backup.name === name);
	return listed ? restorable((part) => readKept(files, name, part), pause) : undefined;
}

/** Keeps a copy of the notebook, then replaces it in one step. Until that step nothing has changed. */
export async function restore(
	context: Runtime,
	{ notebook, photos }: Restorable,
	pause: Pause
): Promise<void> {
	const { store, services } = context;
	await store.open();
	const current = store.notebook;
	if (current && !isUnused(current)) {
		const copy = await backupOf(context, current);
		await keep(context, copy, 'replaced', partOf(pause, 0, 0.9)).catch((error: unknown) => {
			// A notebook that is too damaged to back up is one that needs restoring.
			if (problemOf(error) !== 'damaged') throw error;
		});
	}
	await pause(0.9);
	for (const [id, photo] of photos) await services.files.create(photoPath(id), photo);
	await store.restore(notebook);
	await leaveStraySeat(context);
	await dropOutdated(context).catch(() => undefined);
}
