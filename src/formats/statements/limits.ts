/** Far above any real statement. */
export const STATEMENT_LIMITS = { megabytes: 10, rows: 100_000 } as const;

export function isTooBig(bytes: number): boolean {
	return bytes > STATEMENT_LIMITS.megabytes * 1024 * 1024;
}
