import {
	BACKUP_FOLDER,
	keptPath,
	keptPhotoPath,
	listBackups,
	nameOf,
	worthKeeping,
	type KeptBackup,
} from '@/src/db/kept-backups';
import { photoPath } from '@/src/db/photos';
import type { Id } from '@/src/domain/ids';
import { sumOf } from '@/src/domain/money/amount';
import { notebookToData, type Notebook } from '@/src/domain/notebook/notebook';
import { photosOf, readArchive, writeArchive } from '@/src/formats/backup/archive';
import { BackupError } from '@/src/formats/backup/problem';
import type { Backup } from '@/src/formats/backup/protected-file';
import type { FileStore } from '@/src/services/files';
import { paced, type Pause } from '@/src/work/pace';

import type { BackupContext } from './context';

/** Android backs up nothing at all of an app that has more than 25 MB. */
const ROOM_BYTES = 24_000_000;

/** A photo that is missing is left out, and its goal shows its icon. */
async function readPhotos(
	files: FileStore,
	ids: readonly Id[],
	pathOf: (id: Id) => string
): Promise<Backup['photos']> {
	const photos: Backup['photos'] = new Map();
	for (const id of ids) {
		if (await files.exists(pathOf(id))) photos.set(id, await files.readBytes(pathOf(id)));
	}
	return photos;
}

export async function backupOf({ services }: BackupContext, notebook: Notebook): Promise<Backup> {
	const photoIds = notebook.goals.all().flatMap(({ photoId }) => photoId ?? []);
	return {
		madeAt: services.device.now().toISOString(),
		notebook: notebookToData(notebook),
		photos: await readPhotos(services.files, photoIds, photoPath),
	};
}

export async function readKept(files: FileStore, name: string, pause: Pause): Promise<Backup> {
	const reading = readArchive(await files.readBytes(keptPath(name)));
	const { photoIds, ...archive } = await paced(reading, pause);
	return { ...archive, photos: await readPhotos(files, photoIds, keptPhotoPath) };
}

/** Adds an automatic backup. It removes none: `dropOutdated` does, once that is safe. */
export async function keep(
	context: BackupContext,
	{ photos, ...archive }: Backup,
	kind: KeptBackup['kind'],
	pause: Pause
): Promise<void> {
	const { files } = context.services;
	const bytes = await paced(writeArchive({ ...archive, photoIds: [...photos.keys()] }), pause);
	const { entries, goals, profile } = archive.notebook;
	const madeAt = Date.parse(archive.madeAt);
	const name = nameOf({ madeAt, kind, entries: entries.length, goals: goals.length });

	const written: string[] = [];
	const wanted = [...photos].map(([id, photo]) => [keptPhotoPath(id), photo] as const);
	for (const [path, content] of [...wanted, [keptPath(name), bytes] as const]) {
		if (await files.create(path, content)) written.push(path);
	}

	// The notebook may have been erased meanwhile, here or in another tab.
	await context.store.open();
	if (context.store.notebook?.profile.id === profile.id) return;
	for (const path of written) await files.remove(path);
	throw new Error('The notebook is gone');
}

function photosNeededBy(bytes: Uint8Array): Id[] {
	try {
		return photosOf(bytes);
	} catch (error) {
		if (error instanceof BackupError) return [];
		throw error;
	}
}

export async function dropOutdated({ services: { files, device } }: BackupContext): Promise<void> {
	const stored = (await files.list(BACKUP_FOLDER)).map(keptPath);
	const { always, ifRoom } = worthKeeping(await listBackups(files), device.now().getTime());

	let sizes = new Map<string, number>();
	for (const backup of [...always, ...ifRoom]) {
		const bytes = await files.readBytes(keptPath(backup.name));
		const unseen = photosNeededBy(bytes).filter((id) => !sizes.has(keptPhotoPath(id)));
		const withIt = new Map(sizes).set(keptPath(backup.name), bytes.length);
		for (const [id, photo] of await readPhotos(files, unseen, keptPhotoPath)) {
			withIt.set(keptPhotoPath(id), photo.length);
		}
		const fits = sumOf([...withIt.values()], (size) => size) <= ROOM_BYTES;
		if (fits || always.includes(backup)) sizes = withIt;
	}
	for (const path of stored) if (!sizes.has(path)) await files.remove(path);
}
