/** In points, 72 to the inch. */
export type Paper = { width: number; height: number; margin: number };

export type Printer = {
	/** Hands the document to the share sheet as `name`.pdf. A browser opens its print dialog, which saves one. */
	sharePdf(name: string, document: { html: string; paper: Paper }): Promise<void>;
};
