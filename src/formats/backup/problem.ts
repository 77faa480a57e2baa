/** Each holds when writing too, so that no backup is made that couldn't be restored. */
export const BACKUP_LIMITS = {
	/** A file, all that its zip holds, and its notebook as text. */
	bytes: 100_000_000,
	/** All collections together. */
	records: 1_000_000,
	photos: 2000,
} as const;

export const SHORTEST_PASSWORD = 8;

export type BackupProblem = 'wrongPassword' | 'damaged' | 'foreign' | 'newer' | 'tooLarge';

export class BackupError extends Error {
	constructor(readonly problem: BackupProblem) {
		super(`Unusable backup: ${problem}`);
	}
}

/** Undefined when the fault is the device's and not the backup's. */
export function problemOf(error: unknown): BackupProblem | undefined {
	return error instanceof BackupError ? error.problem : undefined;
}
