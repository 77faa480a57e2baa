import type { FileStore } from '@/src/services/files';

/** React Native can't make a Blob from bytes. Its FormData takes a file's address in a Blob's place. */
export async function picturePart(files: FileStore, path: string): Promise<Blob> {
	const part = { uri: await files.imageUri(path), name: 'picture.jpg', type: 'image/jpeg' };
	return part as unknown as Blob;
}
