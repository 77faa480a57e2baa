export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array };

export type ShareSheet = {
	/** Opens the system share sheet. A browser downloads the file. */
	shareFile(file: SharedFile): Promise<void>;
	/** A browser without a share sheet copies the text instead. */
	shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'>;
};
