export type PickedPhoto = {
	/** A small square JPEG, with nothing of where or when it was taken. */
	bytes: Uint8Array;
	/** An address that an `Image` can show until the app closes. */
	uri: string;
};

export type PhotoPicker = {
	/** Resolves to undefined when the person backs out, and rejects for a file that can't be used. */
	pick(): Promise<PickedPhoto | undefined>;
};
