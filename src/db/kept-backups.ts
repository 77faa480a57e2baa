import type { Id } from '@/src/domain/ids';
import type { FileStore } from '@/src/services/files';

/** The one folder that Android's backup covers (see `plugins/`), so it has its own copies of photos. */
export const BACKUP_FOLDER = 'backups';

/** An automatic backup, as its file's name describes it. Listing them reads none. */
export type KeptBackup = {
	name: string;
	/** In milliseconds. */
	madeAt: number;
	/** `replaced` is the notebook as it was just before a restore. */
	kind: 'daily' | 'replaced';
	entries: number;
	goals: number;
};

const NAME = /^(\d+)\.(daily|replaced)\.(\d+)\.(\d+)\.jsonl\.gz$/;
const KEPT = { daily: 5, replaced: 2 };

export function nameOf({ madeAt, kind, entries, goals }: Omit<KeptBackup, 'name'>): string {
	return `${madeAt}.${kind}.${entries}.${goals}.jsonl.gz`;
}

export const keptPath = (name: string): string => `${BACKUP_FOLDER}/${name}`;
export const keptPhotoPath = (id: Id): string => keptPath(`${id}.jpg`);

/** Newest first. */
export async function listBackups(files: FileStore): Promise<KeptBackup[]> {
	return (await files.list(BACKUP_FOLDER))
		.map((name) => NAME.exec(name))
		.filter((match) => match !== null)
		.map(([name, madeAt, kind, entries, goals]) => ({
			name,
			madeAt: Number(madeAt),
			kind: kind as KeptBackup['kind'],
			entries: Number(entries),
			goals: Number(goals),
		}))
		.sort((a, b) => b.madeAt - a.madeAt);
}

/**
 * The latest of each kind always stay, and so does the fullest, which a notebook that was emptied or
 * begun again therefore can't push out. A few more stay, newest first, while there is room.
 */
export function worthKeeping(
	backups: readonly KeptBackup[],
	now: number
): { always: KeptBackup[]; ifRoom: KeptBackup[] } {
	// By distance, or those made while the clock was years ahead would stay the latest for years.
	const recent = [...backups].sort((a, b) => Math.abs(a.madeAt - now) - Math.abs(b.madeAt - now));
	const latest = Object.entries(KEPT).map(([kind, count]) =>
		recent.filter((backup) => backup.kind === kind).slice(0, count)
	);
	const most = Math.max(...recent.map(({ entries, goals }) => entries + goals));
	const fullest = recent.find(({ entries, goals }) => entries + goals === most);
	const always = recent.filter(
		(backup) => backup === fullest || latest.some(([first]) => backup === first)
	);
	return {
		always,
		ifRoom: recent.filter(
			(backup) => latest.flat().includes(backup) && !always.includes(backup)
		),
	};
}
