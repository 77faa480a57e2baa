import { Zip, ZipDeflate } from 'fflate';

import { sumOf } from '@/src/domain/money/amount';
import type { Work } from '@/src/work/steps';

const CHARACTERS_PER_STEP = 16_000;
/** The default takes three times as long, for a file a quarter smaller. */
const QUICKEST = { level: 1, mem: 2 } as const;

/**
 * Compresses each part while its pieces are being written, so the text is never whole in memory.
 * JSZip, which packs backups, takes only finished parts.
 */
export function* zipText(
	parts: Record<string, Iterable<string>>,
	shareWritten: () => number
): Work<Uint8Array> {
	const encoder = new TextEncoder();
	const chunks: Uint8Array[] = [];
	const zip = new Zip((error, chunk) => {
		if (error) throw error;
		chunks.push(chunk);
	});

	for (const [name, pieces] of Object.entries(parts)) {
		const part = new ZipDeflate(name, QUICKEST);
		zip.add(part);
		let text = '';
		for (const piece of pieces) {
			text += piece;
			if (text.length < CHARACTERS_PER_STEP) continue;
			part.push(encoder.encode(text));
			text = '';
			yield shareWritten();
		}
		part.push(encoder.encode(text), true);
	}
	zip.end();
	return joined(chunks);
}

function joined(chunks: readonly Uint8Array[]): Uint8Array {
	const bytes = new Uint8Array(sumOf(chunks, ({ length }) => length));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}
