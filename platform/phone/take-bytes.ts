import { File } from 'expo-file-system';

/** Reads a temporary file that a native module made, and leaves no copy in the cache. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
	const file = new File(uri);
	try {
		return await file.bytes();
	} finally {
		file.delete();
	}
}
