import { Deflate, Inflate } from 'pako';
import * as z from 'zod';

import { field } from '@/src/domain/fields';
import { sumOf } from '@/src/domain/money/amount';
import { COLLECTION_NAMES } from '@/src/domain/notebook/notebook';
import { notebookDataSchema, type CollectionName } from '@/src/domain/notebook/schema';
import type { Work } from '@/src/work/steps';

import { checked, FORMAT_VERSION, parseJson, readVersioned, within } from './checked';
import { columnSchema, fromColumns, toColumns } from './columns';
import { BACKUP_LIMITS, BackupError } from './problem';

const RECORDS_PER_LINE = 100;
const LONGEST_LINE = 1_000_000;
const MOST_FIELDS = 100;
const BYTES_PER_STEP = 4096;

const headSchema = z.object({
	madeAt: z.iso.datetime(),
	/** The photos that were stored beside the archive. */
	photoIds: z.array(field.id),
	records: z.int().nonnegative(),
	/** With every collection empty. */
	notebook: notebookDataSchema,
});

const lineSchema = z.object({
	collection: z.enum(COLLECTION_NAMES),
	count: z.int().positive().max(RECORDS_PER_LINE),
	columns: z.array(columnSchema).max(MOST_FIELDS),
});

type Head = z.infer<typeof headSchema>;
/** A whole notebook at one moment. */
export type Archive = Omit<Head, 'records'>;

function withinLimits<Counted extends Pick<Head, 'records' | 'photoIds'>>(head: Counted): Counted {
	within(BACKUP_LIMITS.records, head.records);
	within(BACKUP_LIMITS.photos, head.photoIds.length);
	return head;
}

/**
 * Gzipped lines of JSON: a head, then the records. Every record is checked on its way in, so a
 * damaged notebook is refused here and not on the day its backup is needed.
 */
export function* writeArchive({ notebook, ...about }: Archive): Work<Uint8Array> {
	const gzip = new Deflate({ gzip: true, level: 1 });
	const encoder = new TextEncoder();
	let size = 0;
	const writeLine = (value: object): void => {
		const line = encoder.encode(`${JSON.stringify(value)}\n`);
		within(BACKUP_LIMITS.bytes, (size += line.length));
		gzip.push(line);
	};

	const records = sumOf(COLLECTION_NAMES, (name) => notebook[name].length);
	const emptied = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
	const head = checked(headSchema, { ...about, records, notebook: { ...notebook, ...emptied } });
	writeLine({ version: FORMAT_VERSION, ...withinLimits(head) });

	let done = 0;
	for (const collection of COLLECTION_NAMES) {
		for (let start = 0; start < notebook[collection].length; start += RECORDS_PER_LINE) {
			const rows = notebook[collection].slice(start, start + RECORDS_PER_LINE);
			checked<unknown>(notebookDataSchema.shape[collection], rows);
			yield done / records;
			writeLine({ collection, count: rows.length, columns: toColumns(rows) });
			yield (done += rows.length) / records;
		}
	}
	gzip.push(new Uint8Array(), true);
	return gzip.result;
}

/** Ends only after gzip's checksum has passed. */
function* linesOf(bytes: Uint8Array): Generator<string, void, void> {
	const gunzip = new Inflate({ chunkSize: 4 * BYTES_PER_STEP });
	const decoder = new TextDecoder();
	let size = 0;
	let text = '';
	gunzip.onData = (chunk) => {
		within(BACKUP_LIMITS.bytes, (size += chunk.length));
		text += decoder.decode(chunk, { stream: true });
	};
	for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
		const end = start + BYTES_PER_STEP;
		if (!gunzip.push(bytes.subarray(start, end), end >= bytes.length)) {
			throw new BackupError('damaged');
		}
		const lines = text.split('\n');
		text = lines.pop() ?? '';
		within(LONGEST_LINE, text.length);
		yield* lines;
	}
}

function readHead(lines: Generator<string, void, void>): Head {
	return withinLimits(readVersioned(headSchema, lines.next().value ?? ''));
}

/** Unpacks the first line alone. */
export function photosOf(bytes: Uint8Array): Archive['photoIds'] {
	return readHead(linesOf(bytes)).photoIds;
}

export function* readArchive(bytes: Uint8Array): Work<Archive> {
	const lines = linesOf(bytes);
	const { records, ...archive } = readHead(lines);
	const lists: Record<CollectionName, unknown[]> = archive.notebook;
	let done = 0;
	for (const line of lines) {
		const { collection, count, columns } = checked(lineSchema, parseJson(line));
		const rows = fromColumns(columns, count);
		lists[collection].push(...checked<unknown[]>(notebookDataSchema.shape[collection], rows));
		if ((done += count) > records) break;
		yield done / records;
	}
	if (done !== records) throw new BackupError('damaged');
	return archive;
}
