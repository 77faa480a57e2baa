import type { ShareSheet } from '@/src/services/share-sheet';

const DOWNLOAD_START_MS = 60_000;

export const shareSheet: ShareSheet = {
	async shareFile({ name, mimeType, content }) {
		const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
		Object.assign(document.createElement('a'), { href, download: name }).click();
		setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
	},
	async shareText(text) {
		if (!navigator.canShare?.({ text })) {
			await navigator.clipboard.writeText(text);
			return 'copied';
		}
		try {
			await navigator.share({ text });
			return 'shared';
		} catch (error) {
			if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
			throw error;
		}
	},
};
