export type PickedDocument = {
	name: string;
	/** In bytes, known before anything is read. */
	size: number;
	read(): Promise<Uint8Array>;
};

export type DocumentPicker = {
	/** Resolves to undefined when the person backs out. */
	pick(): Promise<PickedDocument | undefined>;
};
