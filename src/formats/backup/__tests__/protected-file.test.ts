import { gunzipSync, gzipSync } from 'node:zlib';

import JSZip from 'jszip';
import { describe, expect, it, vi } from 'vitest';
import * as z from 'zod';

import { largeNotebook } from '@/dev/sample/large-notebook';
import { derivedId } from '@/src/domain/ids';
import { notebookToData } from '@/src/domain/notebook/notebook';
import { notebookDataSchema } from '@/src/domain/notebook/schema';
import type { Cipher, CipherKey } from '@/src/services/cipher';
import { finish } from '@/src/work/steps';
import { EVERY_FIELD, EVERY_PHOTO } from '@/test/every-field';
import { nodeCipher } from '@/test/node-cipher';

import { readArchive, writeArchive } from '../archive';
import { BACKUP_LIMITS, problemOf } from '../problem';
import { openProtectedFile, writeProtectedFile } from '../protected-file';

const PASSWORD = 'crème brûlée';
const HEADER = 'kelumo-backup.json';
const madeAt = '2027-01-08T12:00:00.000Z';
const backup = { madeAt, notebook: EVERY_FIELD, photos: EVERY_PHOTO };
const hurry = async () => undefined;

const keys = new Map<string, Promise<CipherKey>>();
/** Derives each key once, which lets a test open a file thousands of times. */
const cipher: Cipher = {
	...nodeCipher,
	deriveKey(...input) {
		const name = JSON.stringify(input);
		if (!keys.has(name)) keys.set(name, nodeCipher.deriveKey(...input));
		return keys.get(name)!;
	},
};

const file = await writeProtectedFile(backup, PASSWORD, cipher, hurry);
const open = async (bytes: Uint8Array, password = PASSWORD) =>
	(await openProtectedFile(bytes, cipher, hurry))(password, hurry);
const refusal = (bytes: Uint8Array, password?: string) =>
	open(bytes, password).then(() => 'opened', problemOf);

async function edited(edit: (zip: JSZip) => unknown) {
	const zip = await JSZip.loadAsync(file);
	await edit(zip);
	return zip.generateAsync({ type: 'uint8array' });
}
const header = JSON.parse(await (await JSZip.loadAsync(file)).file(HEADER)!.async('text'));
const withHeader = (changed: object) => edited((zip) => zip.file(HEADER, JSON.stringify(changed)));

/** The fields of the schema that no value holds. */
function unusedFields(schema: z.core.$ZodType, values: unknown[], path: string): string[] {
	const present = values.filter((value) => value !== undefined && value !== null);
	if (present.length === 0) return [path];
	if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
		return unusedFields(schema.unwrap(), present, path);
	}
	if (schema instanceof z.ZodArray) return unusedFields(schema.element, present.flat(), path);
	if (!(schema instanceof z.ZodObject)) return [];
	return Object.entries(schema.shape).flatMap(([name, inner]) =>
		unusedFields(
			inner,
			present.map((value) => Reflect.get(value, name)),
			`${path}.${name}`
		)
	);
}

describe('a protected file', () => {
	it('leaves out no stored field and no photo', async () => {
		const restored = await open(file);
		expect(unusedFields(notebookDataSchema, [restored.notebook], 'notebook')).toEqual([]);
		expect(restored).toStrictEqual(backup);
	});

	it('shows nothing personal without the password, and never repeats a salt', async () => {
		const zip = await JSZip.loadAsync(file);
		expect(Object.keys(zip.files)).toEqual([HEADER, 'notebook', 'photo-1']);
		expect(Object.keys(header)).toEqual(['version', 'lock', 'checksum']);
		const bytes = Buffer.from(file);
		const archive = finish(writeArchive({ ...backup, photoIds: [...EVERY_PHOTO.keys()] }));
		for (const secret of ['Zoë', 'Bike', archive.subarray(0, 40), ...EVERY_PHOTO.values()]) {
			expect(bytes.includes(secret)).toBe(false);
		}
		const second = Buffer.from(await writeProtectedFile(backup, PASSWORD, cipher, hurry));
		expect([bytes.includes(header.lock.salt), second.includes(header.lock.salt)]).toEqual([
			true,
			false,
		]);
	});

	it('opens when another keyboard composes the accents differently', async () => {
		expect(await refusal(file, PASSWORD.normalize('NFD'))).toBe('opened');
	});

	it.each(['', 'Crème brûlée', `${PASSWORD} `])('calls %j a wrong password', async (password) => {
		expect(await refusal(file, password)).toBe('wrongPassword');
	});

	it('calls any changed byte of the encrypted content damage', async () => {
		const zip = await JSZip.loadAsync(file);
		const answers = new Set();
		for (const name of ['notebook', 'photo-1']) {
			const part = await zip.file(name)!.async('uint8array');
			const start = Buffer.from(file).indexOf(part);
			for (let at = start; at < start + part.length; at++) {
				answers.add(await refusal(file.with(at, file[at]! ^ 1)));
			}
		}
		expect([...answers]).toEqual(['damaged']);
	});

	it('never blames the password, or gives other data, for a changed byte anywhere', async () => {
		const answers = new Set();
		for (let at = 0; at < file.length; at++) {
			await open(file.with(at, file[at]! ^ 1)).then(
				(restored) => expect(restored).toEqual(backup),
				(error) => answers.add(problemOf(error))
			);
		}
		expect([...answers].filter((answer) => answer !== 'foreign')).toEqual(['damaged']);
	});

	it('tells a cut-off file and a missing photo from a file that was never ours', async () => {
		const homework = await new JSZip()
			.file('essay.txt', 'Hi')
			.generateAsync({ type: 'uint8array' });
		const files = [
			file.subarray(0, file.length / 2),
			await edited((zip) => zip.remove('photo-1')),
			homework,
			Buffer.from('date,amount'),
			new Uint8Array(),
		];
		expect(await Promise.all(files.map((bytes) => refusal(bytes)))).toEqual([
			'damaged',
			'damaged',
			'foreign',
			'foreign',
			'foreign',
		]);
	});

	it('does not call a newer version damaged, whatever its shape', async () => {
		expect(await refusal(await withHeader({ version: 2, lock: 'Argon2id' }))).toBe('newer');
	});

	it.each([1, 2 ** 31])(
		'derives no key for a file that asks for %i rounds',
		async (iterations) => {
			const lock = { ...header.lock, iterations };
			const checksum = derivedId(String(iterations), lock.salt, lock.check);
			const derived = keys.size;
			expect(await refusal(await withHeader({ ...header, lock, checksum }))).toBe('damaged');
			expect(keys.size).toBe(derived);
		}
	);

	it('stops unpacking a small zip that holds more than the limit', async () => {
		const swollen = await edited((zip) =>
			zip.file('notebook', new Uint8Array(BACKUP_LIMITS.bytes + 1), {
				compression: 'DEFLATE',
				compressionOptions: { level: 1 },
			})
		);
		expect(await refusal(swollen)).toBe('tooLarge');
	});

	it('reports rising progress, and stops when it is cancelled', async () => {
		const large = { ...backup, notebook: notebookToData(largeNotebook(2000, '2027-01-08')) };
		const shares: number[] = [];
		await writeProtectedFile(large, PASSWORD, cipher, async (share) => void shares.push(share));
		expect(shares.length).toBeGreaterThan(20);
		expect(shares).toEqual(shares.toSorted((a, b) => a - b));

		const cancel = vi.fn().mockRejectedValue(new Error('Cancelled'));
		await expect(writeProtectedFile(large, PASSWORD, cipher, cancel)).rejects.toThrow(
			'Cancelled'
		);
		expect(cancel).toHaveBeenCalledOnce();
	});
});

describe('an archive', () => {
	const archive = { madeAt, photoIds: [], notebook: EVERY_FIELD };
	const bytes = finish(writeArchive(archive));
	const lines = gunzipSync(bytes)
		.toString()
		.split(/(?<=\n)/);
	const read = (from: Uint8Array) => {
		try {
			return finish(readArchive(from));
		} catch (error) {
			return problemOf(error);
		}
	};

	it('keeps letters that fall across the edge of a slice', () => {
		const { entries, ...rest } = notebookToData(largeNotebook(5000, '2027-01-08'));
		const notebook = {
			...rest,
			entries: entries.map((entry, n) => ({ ...entry, note: `${'🍜拉麺'.repeat(9)}${n}` })),
		};
		expect(read(finish(writeArchive({ ...archive, notebook })))).toEqual({
			...archive,
			notebook,
		});
	});

	it('never gives other data for a changed or missing byte, though it has no password', () => {
		for (let at = 0; at < bytes.length; at++) {
			expect(['damaged', archive]).toContainEqual(read(bytes.with(at, bytes[at]! ^ 1)));
			expect(read(bytes.subarray(0, at))).toBe('damaged');
		}
	});

	it.each([
		['a missing line', lines.slice(0, -1).join(''), 'damaged'],
		['an extra line', [...lines, lines.at(-1)].join(''), 'damaged'],
		['an impossible date', lines.join('').replace('2027-01-03', '2027-02-31'), 'damaged'],
		['a later version', '{"version":2}\n', 'newer'],
		[
			'too many records',
			lines.join('').replace(/"records":\d+/, '"records":1000001'),
			'tooLarge',
		],
		['a line without end', ' '.repeat(20_000_000), 'tooLarge'],
	])('refuses %s', (_name, text, problem) => {
		expect(read(gzipSync(text))).toBe(problem);
	});
});
