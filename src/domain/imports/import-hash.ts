import { fold } from '../text';
import type { StatementRow } from './statement-row';

/** SHA-256 of a text, in base64. */
export type Digest = (text: string) => Promise<string>;

const ROWS_PER_STEP = 500;
/** 96 bits: no two payments collide, and 50,000 entries carry under a megabyte of hashes. */
const HASH_LENGTH = 16;

/** Stored hashes derive from this, so it can never change. */
function hashedText({ date, amountMinor, description }: StatementRow): string {
	return `${date}|${amountMinor}|${fold(description).replace(/[\s!-/:-@[-`{-~·]+/g, '')}`;
}

/** Each row's `importHash`. `pause` gets the share that is done, and may reject to cancel. */
export async function importHashes(
	rows: readonly StatementRow[],
	digest: Digest,
	pause: (share: number) => Promise<void>
): Promise<string[]> {
	const hashes: string[] = [];
	while (hashes.length < rows.length) {
		const step = rows.slice(hashes.length, hashes.length + ROWS_PER_STEP);
		const digests = await Promise.all(step.map((row) => digest(hashedText(row))));
		hashes.push(...digests.map((whole) => whole.slice(0, HASH_LENGTH)));
		await pause(hashes.length / rows.length);
	}
	return hashes;
}
