import type { Work } from '@/src/work/steps';

import { readCsv } from './csv/read-csv';
import { scanCsv, type CsvFile } from './csv/scan-csv';
import { decode } from './decode';
import { isTooBig } from './limits';
import { scanOfx } from './on-demand';
import { scanQif } from './qif';
import type { ReadOptions, Refusal, Statement } from './statement';
import { readTagged, type TaggedFile } from './tagged';

/** A file that has been taken apart. It can be read again and again, as answers change. */
export type OpenedFile = ({ format: 'csv' } & CsvFile) | ({ format: 'ofx' | 'qif' } & TaggedFile);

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
