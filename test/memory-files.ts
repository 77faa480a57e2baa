import type { FileStore } from '@/src/services/files';

/** A `FileStore` in memory. Two made from one `disk` are two tabs, or the app before and after a restart. */
export function memoryFiles(disk = new Map<string, string | Uint8Array>()) {
	const read = (path: string) => {
		const content = disk.get(path);
		if (content === undefined) throw new Error(`No such file: ${path}`);
		return content;
	};
	const files: FileStore = {
		list: async (folder) =>
			[...disk.keys()]
				.filter((path) => path.startsWith(`${folder}/`))
				.map((path) => path.slice(folder.length + 1)),
		exists: async (path) => disk.has(path),
		async readText(path) {
			const content = read(path);
			return typeof content === 'string' ? content : Buffer.from(content).toString();
		},
		readBytes: async (path) => new Uint8Array(Buffer.from(read(path))),
		async create(path, content) {
			if (disk.has(path)) return false;
			disk.set(path, content);
			return true;
		},
		async remove(path) {
			disk.delete(path);
		},
		clear: async () => disk.clear(),
		imageUri: async (path) =>
			`data:image/jpeg;base64,${Buffer.from(read(path)).toString('base64')}`,
	};
	return { ...files, disk };
}
