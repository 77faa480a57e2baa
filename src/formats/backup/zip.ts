import JSZip from 'jszip';

import type { Pause } from '@/src/work/pace';

import { within } from './checked';
import { BACKUP_LIMITS, BackupError } from './problem';

type OnChunk = (chunk: Uint8Array, share: number) => Promise<void>;

/** JSZip rests with `setImmediate`, which on a phone gives the screen no turn, so we hold it ourselves. */
function drain(stream: JSZip.JSZipStreamHelper<Uint8Array>, onChunk: OnChunk): Promise<Uint8Array> {
	return new Promise((resolve, reject) => {
		let turn = Promise.resolve();
		stream.on('data', (chunk, { percent }) => {
			stream.pause();
			const own = turn.then(() => onChunk(chunk, percent / 100));
			turn = own;
			own.then(() => turn === own && stream.resume(), reject);
		});
		stream.accumulate().then(resolve, () => reject(new BackupError('damaged')));
	});
}

/** The parts are stored as they are: sealed bytes don't compress. */
export async function writeZip(parts: Map<string, Uint8Array>, pause: Pause): Promise<Uint8Array> {
	const zip = new JSZip();
	for (const [name, bytes] of parts) zip.file(name, bytes);
	const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
	const bytes = await drain(stream, (_chunk, share) => pause(share));
	within(BACKUP_LIMITS.bytes, bytes.length);
	return bytes;
}

/** `internalStream` is in JSZip's manual, but not in its types. */
type ZipPart = JSZip.JSZipObject & {
	internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

export type ReadPart = (name: string, pause: Pause) => Promise<Uint8Array>;

/** Undefined unless the bytes are a zip with a part called `expected`. */
export async function openZip(bytes: Uint8Array, expected: string): Promise<ReadPart | undefined> {
	const zip = await JSZip.loadAsync(bytes).catch(() => undefined);
	if (!zip?.file(expected)) return undefined;
	// Counted as they come, since a zip may claim any size. A part that is read again counts once.
	const sizes = new Map<string, number>();
	return async (name, pause) => {
		const part = zip.file(name) as ZipPart | null;
		if (!part) throw new BackupError('damaged');
		sizes.delete(name);
		const room = [...sizes.values()].reduce<number>(
			(left, size) => left - size,
			BACKUP_LIMITS.bytes
		);
		let size = 0;
		const content = await drain(part.internalStream('uint8array'), (chunk, share) => {
			within(room, (size += chunk.length));
			return pause(share);
		});
		sizes.set(name, size);
		return content;
	};
}
