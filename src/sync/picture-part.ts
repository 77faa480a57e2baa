import type { FileStore } from '@/src/services/files';

/** A stored picture as one part of a multipart form. */
export async function picturePart(files: FileStore, path: string): Promise<Blob> {
	return new Blob([new Uint8Array(await files.readBytes(path))], { type: 'image/jpeg' });
}
