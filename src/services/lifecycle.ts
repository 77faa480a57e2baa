/** Each subscription returns the way to end it. */
export type Lifecycle = {
	onForeground(listener: () => void): () => void;
	/** The device has a network again. */
	onOnline(listener: () => void): () => void;
};
