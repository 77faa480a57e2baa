import { Directory, File, Paths } from 'expo-file-system';

import { NOTEBOOK_FOLDER } from '@/src/db/stored-file';
import type { FileStore } from '@/src/services/files';

const UNFINISHED = 'writing.tmp';

const fileAt = (path: string): File => new File(Paths.document, path);

function removeIfOurs(cached: File | Directory): void {
	try {
		cached.delete();
	} catch {
		// iOS keeps folders of its own among an app's caches.
	}
}

export const files: FileStore = {
	async list(folder) {
		const directory = new Directory(Paths.document, folder);
		const names = directory.exists ? directory.list().map(({ name }) => name) : [];
		return names.filter((name) => name !== UNFINISHED);
	},
	exists: async (path) => fileAt(path).exists,
	readText: (path) => fileAt(path).text(),
	readBytes: (path) => fileAt(path).bytes(),
	// These calls are synchronous, so no other write can come between the check and the rename.
	async create(path, content) {
		const file = fileAt(path);
		if (file.exists) return false;
		const unfinished = new File(file.parentDirectory, UNFINISHED);
		unfinished.create({ intermediates: true, overwrite: true });
		unfinished.write(content);
		unfinished.rename(file.name);
		return true;
	},
	async remove(path) {
		const file = fileAt(path);
		if (file.exists) file.delete();
	},
	async clear() {
		Paths.cache.list().forEach(removeIfOurs);
		// The notebook goes last, so that an erase that is cut short can be asked for again.
		const folders = Paths.document.list().filter((item) => item instanceof Directory);
		for (const folder of folders) if (folder.name !== NOTEBOOK_FOLDER) folder.delete();
		folders.find(({ name }) => name === NOTEBOOK_FOLDER)?.delete();
	},
	imageUri: async (path) => fileAt(path).uri,
};
