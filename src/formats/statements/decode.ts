import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/**
 * The words around the first accent, over and over. chardet takes ten seconds a megabyte without a
 * JIT, and mistakes UTF-8 for Latin-1 until it has seen four accents.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
	const words = bytes.subarray(Math.max(0, bytes.findIndex((byte) => byte > 127) - 100));
	const end = words.indexOf(32, 700) + 1 || words.length;
	return new Uint8Array(2560).map((_, index) => words[index % end] ?? 32);
}

/** Nothing if the bytes are in no encoding that text is kept in. */
export function decode(bytes: Uint8Array): string | undefined {
	try {
		return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
	} catch {
		return undefined;
	}
}
