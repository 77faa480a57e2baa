import { PHOTO_FOLDER, photoPath } from '@/src/db/photos';
import { DAY_MS } from '@/src/domain/calendar';

import type { Runtime } from './runtime';

const FLAG = 'unusedPhotos';

/**
 * Removes the pictures that no goal has used for a day. The wait keeps one that Undo may bring
 * back, or that another tab has stored and is about to name. Losing the flag only starts it again.
 */
export async function removeUnusedPhotos({
	store,
	services: { files, flags, device },
}: Runtime): Promise<void> {
	const names = await files.list(PHOTO_FOLDER);
	const noted = (await flags.get(FLAG)) ?? '{}';
	if (!store.notebook) return;
	const used = new Set(
		store.notebook.goals.all().map(({ photoId }) => photoId && photoPath(photoId))
	);
	const unusedSince = JSON.parse(noted) as Record<string, number>;
	const now = device.now().getTime();

	const waiting: Record<string, number> = {};
	for (const path of names.map((name) => `${PHOTO_FOLDER}/${name}`)) {
		if (used.has(path)) continue;
		const since = Math.min(unusedSince[path] ?? now, now);
		if (now - since < DAY_MS) waiting[path] = since;
		else await files.remove(path);
	}
	if (JSON.stringify(waiting) !== noted) await flags.set(FLAG, JSON.stringify(waiting));
}
