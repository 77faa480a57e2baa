/** The app's private folders. A path is `folder/name`, one level deep. */
export type FileStore = {
	/** The names in a folder, in no particular order. A missing folder is empty. */
	list(folder: string): Promise<string[]>;
	exists(path: string): Promise<boolean>;
	readText(path: string): Promise<string>;
	readBytes(path: string): Promise<Uint8Array>;
	/** Writes a new file whole or not at all. Resolves to false, writing nothing, if the name is taken. */
	create(path: string, content: string | Uint8Array): Promise<boolean>;
	/** A missing file is not an error. */
	remove(path: string): Promise<void>;
	/** Removes every file, and the temporary copies that picking and sharing leave. */
	clear(): Promise<void>;
	/** Asks a browser not to clear the files by itself. Resolves to whether it agrees. */
	persist?: () => Promise<boolean>;
	/** An address that an `Image` can show. */
	imageUri(path: string): Promise<string>;
	/** Calls back when another browser tab creates or removes a file. Returns the way to stop. */
	onChangeElsewhere?(listener: (path: string) => void): () => void;
};
