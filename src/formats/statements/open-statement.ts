import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import type { Work } from '@/src/domain/imports/work';

import { readCsv } from './csv/read-csv';
import { scanCsv, type CsvFile } from './csv/scan-csv';
import { isTooBig } from './limits';
import { scanOfx } from './ofx';
import { scanQif } from './qif';
import type { ReadOptions, Refusal, Statement } from './statement';
import { readTagged, type TaggedFile } from './tagged';

/** A file that has been taken apart. It can be read again and again, as answers change. */
export type OpenedFile = ({ format: 'csv' } & CsvFile) | ({ format: 'ofx' | 'qif' } & TaggedFile);

/**
 * What chardet is shown: a fixed amount, since it takes ten seconds a megabyte without a JIT. The
 * stretch around the first accent is repeated to fill it, as a lone accent is too little to go on.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
	const first = bytes.findIndex((byte) => byte > 127);
	const space = bytes.indexOf(32, first + 500);
	const stretch = bytes.subarray(Math.max(0, first - 100), space < 0 ? undefined : space);
	return Uint8Array.from({ length: 2560 }, (_, index) => stretch[index % stretch.length] ?? 32);
}

function decode(bytes: Uint8Array): string | undefined {
	try {
		return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
	} catch {
		// The decoder knows every encoding of text that is in use, so this is no text.
		return undefined;
	}
}

function otherKind(start: string): Refusal | undefined {
	if (start.startsWith('%PDF')) return 'pdf';
	// Zipped workbooks, Excel's old binary ones, and the web pages that banks name .xls.
	const workbook = ['PK\x03\x04', '\xD0\xCF\x11\xE0'].some((magic) => start.startsWith(magic));
	return workbook || /^\W*<[^]*(<table|office:(spreadsheet|excel))/i.test(start)
		? 'spreadsheet'
		: undefined;
}

/** Tells a file's format by its content and takes it apart. */
export function* openStatement(bytes: Uint8Array): Work<OpenedFile | Refusal> {
	if (isTooBig(bytes.length)) return 'tooBig';
	const refusal = otherKind(String.fromCharCode(...bytes.subarray(0, 4096)));
	if (refusal) return refusal;
	const text = decode(bytes)?.replace(/\r\r?\n|\r/g, '\n');
	if (text === undefined) return 'notAStatement';
	const start = text.trimStart().slice(0, 4096);
	if (!start) return 'empty';

	if (/^\W*OFXHEADER|^\s*(<[^]*)?<\??OFX[\s>]/im.test(start)) {
		const file = yield* scanOfx(text);
		return typeof file === 'string' ? file : { format: 'ofx', ...file };
	}
	if (/^ *(!(type:|account *$|option:)|\^ *$)/im.test(start)) {
		const file = yield* scanQif(text);
		return typeof file === 'string' ? file : { format: 'qif', ...file };
	}
	if (/^(<[?!a-z]+[^,;\t]*>|[{[]\s*["{])/i.test(start)) return 'notAStatement';
	const file = yield* scanCsv(text);
	return typeof file === 'string' ? file : { format: 'csv', ...file };
}

export function readStatement(file: OpenedFile, options: ReadOptions): Work<Statement> {
	return file.format === 'csv' ? readCsv(file, options) : readTagged(file, options);
}
