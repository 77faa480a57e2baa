import * as z from 'zod';

import { derivedId, type Id } from '@/src/domain/ids';
import type { Cipher, CipherKey } from '@/src/services/cipher';
import { paced, partOf, type Pause } from '@/src/work/pace';

import { readArchive, writeArchive, type Archive } from './archive';
import { FORMAT_VERSION, readVersioned } from './checked';
import { BackupError } from './problem';
import { openZip, writeZip } from './zip';

const HEADER = 'kelumo-backup.json';
const NOTEBOOK = 'notebook';
const CHECK = 'password check';
const photoPart = (index: number): string => `photo-${index + 1}`;
/** Where a zip has the name of its first part. */
const FIRST_NAME_AT = 30;

/** OWASP's figure for PBKDF2 with HMAC-SHA-256. */
const ITERATIONS = 600_000;
/** What a file may ask for. The lower bound stays when the figure above is raised. */
const ACCEPTED_ITERATIONS = z.int().min(600_000).max(10_000_000);
const SALT_BYTES = 16;

const lockSchema = z.object({
	derivation: z.literal('PBKDF2-HMAC-SHA256'),
	iterations: ACCEPTED_ITERATIONS,
	salt: z.base64().min(24).max(88),
	/** A known text, sealed. It tells a wrong password from damaged content. */
	check: z.base64().max(88),
});
const headerSchema = z.object({ lock: lockSchema, checksum: z.string() });

type Lock = z.infer<typeof lockSchema>;

/** A notebook with its photos. */
export type Backup = Omit<Archive, 'photoIds'> & { photos: Map<Id, Uint8Array> };
export type Unlock = (password: string, pause: Pause) => Promise<Backup>;

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);
const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));
const fromBase64 = (text: string): Uint8Array =>
	Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** Without it, a damaged salt would be reported as a wrong password. */
const checksumOf = ({ iterations, salt, check }: Lock): string =>
	derivedId(String(iterations), salt, check);

/** Keyboards differ in how they compose "é" and how wide they make digits, so the text is normalised. */
function keyFor(
	cipher: Cipher,
	password: string,
	{ salt, iterations }: Pick<Lock, 'salt' | 'iterations'>
): Promise<CipherKey> {
	return cipher.deriveKey(utf8(password.normalize('NFKC')), fromBase64(salt), iterations);
}

export async function writeProtectedFile(
	{ photos, ...archive }: Backup,
	password: string,
	cipher: Cipher,
	pause: Pause
): Promise<Uint8Array> {
	const settings = {
		iterations: ITERATIONS,
		salt: toBase64(await cipher.randomBytes(SALT_BYTES)),
	};
	const [key, packed] = await Promise.all([
		keyFor(cipher, password, settings),
		paced(writeArchive({ ...archive, photoIds: [...photos.keys()] }), partOf(pause, 0, 0.8)),
	]);
	const check = toBase64(await key.seal(utf8(CHECK), CHECK));
	const lock: Lock = { derivation: 'PBKDF2-HMAC-SHA256', ...settings, check };
	const header = { version: FORMAT_VERSION, lock, checksum: checksumOf(lock) };

	const parts = new Map([[HEADER, utf8(JSON.stringify(header))]]);
	parts.set(NOTEBOOK, await key.seal(packed, NOTEBOOK));
	for (const [index, photo] of [...photos.values()].entries()) {
		parts.set(photoPart(index), await key.seal(photo, photoPart(index)));
	}
	return writeZip(parts, partOf(pause, 0.8, 1));
}

/** A file that was cut short is no longer a zip, but still begins like ours. */
function beginsLikeOurs(bytes: Uint8Array): boolean {
	return utf8(HEADER).every((byte, index) => bytes[FIRST_NAME_AT + index] === byte);
}

/** Refuses what it can before anyone is asked for a password. */
export async function openProtectedFile(
	bytes: Uint8Array,
	cipher: Cipher,
	pauseOpening: Pause
): Promise<Unlock> {
	const readPart = await openZip(bytes, HEADER);
	if (!readPart) throw new BackupError(beginsLikeOurs(bytes) ? 'damaged' : 'foreign');
	const headerText = new TextDecoder().decode(await readPart(HEADER, pauseOpening));
	const { lock, checksum } = readVersioned(headerSchema, headerText);
	if (checksum !== checksumOf(lock)) throw new BackupError('damaged');

	return async (password, pause) => {
		const key = await keyFor(cipher, password, lock);
		await key.open(fromBase64(lock.check), CHECK).catch(() => {
			throw new BackupError('wrongPassword');
		});
		const openPart = async (name: string, from: number, to: number): Promise<Uint8Array> =>
			key.open(await readPart(name, partOf(pause, from, to)), name).catch(() => {
				throw new BackupError('damaged');
			});

		const reading = readArchive(await openPart(NOTEBOOK, 0, 0.05));
		const { photoIds, ...archive } = await paced(reading, partOf(pause, 0.05, 0.95));
		const photos = new Map<Id, Uint8Array>();
		for (const [index, id] of photoIds.entries()) {
			photos.set(id, await openPart(photoPart(index), 0.95, 0.95));
		}
		return { ...archive, photos };
	};
}
