import { openDB, type IDBPDatabase } from 'idb';

import type { FileStore } from '@/src/services/files';

type Content = string | Uint8Array;
type Database = IDBPDatabase<{ files: { key: string; value: Content } }>;

let opening: Promise<Database> | undefined;

function database(): Promise<Database> {
	opening ??= openDB('kelumo', 1, {
		upgrade: (created: Database) => void created.createObjectStore('files'),
		// Safari drops the connection of a tab that has been in the background.
		terminated: () => (opening = undefined),
	});
	return opening;
}

async function read(path: string): Promise<Content> {
	const content = await (await database()).get('files', path);
	if (content === undefined) throw new Error(`No such file: ${path}`);
	return content;
}

const otherTabs = new BroadcastChannel('kelumo.files');
const imageUris = new Map<string, string>();

function forgetImage(path: string): void {
	URL.revokeObjectURL(imageUris.get(path) ?? '');
	imageUris.delete(path);
}

function announceRemoval(path: string): void {
	forgetImage(path);
	otherTabs.postMessage(path);
}

otherTabs.addEventListener('message', (event: MessageEvent<string>) => forgetImage(event.data));

/** The same files as on a phone, in IndexedDB. */
export const files: FileStore = {
	async list(folder) {
		const inFolder = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
		const paths = await (await database()).getAllKeys('files', inFolder);
		return paths.map((path) => path.slice(folder.length + 1));
	},
	exists: async (path) => (await (await database()).count('files', path)) > 0,
	async readText(path) {
		const content = await read(path);
		return typeof content === 'string' ? content : new TextDecoder().decode(content);
	},
	async readBytes(path) {
		const content = await read(path);
		return typeof content === 'string' ? new TextEncoder().encode(content) : content;
	},
	async create(path, content) {
		try {
			const writing = (await database()).transaction('files', 'readwrite');
			const adding = writing.store.add(content, path);
			// Left to itself, it would wait for one more turn of this thread before writing to disk.
			writing.commit();
			await Promise.all([adding, writing.done]);
		} catch (error) {
			if (error instanceof DOMException && error.name === 'ConstraintError') return false;
			throw error;
		}
		otherTabs.postMessage(path);
		return true;
	},
	async remove(path) {
		await (await database()).delete('files', path);
		announceRemoval(path);
	},
	async clear() {
		const { store, done } = (await database()).transaction('files', 'readwrite');
		const [paths] = await Promise.all([store.getAllKeys(), store.clear(), done]);
		paths.forEach(announceRemoval);
	},
	persist: () => navigator.storage.persist().catch(() => false),
	async imageUri(path) {
		const uri =
			imageUris.get(path) ??
			URL.createObjectURL(new Blob([(await read(path)).slice()], { type: 'image/jpeg' }));
		imageUris.set(path, uri);
		return uri;
	},
	onChangeElsewhere(listener) {
		const relay = (event: MessageEvent<string>): void => listener(event.data);
		otherTabs.addEventListener('message', relay);
		return () => otherTabs.removeEventListener('message', relay);
	},
};
