import type { Snapshots } from '@/src/services/snapshots';

export const snapshots: Snapshots = {
	async take(view, pixelWidth) {
		// The browser itself draws the copy, so every script is shaped as it is on the screen.
		const { domToBlob } = await import('modern-screenshot');
		const element = view as unknown as HTMLElement;
		const { offsetWidth: width, offsetHeight: height } = element;
		const png = await domToBlob(element, { width, height, scale: pixelWidth / width });
		return new Uint8Array(await png.arrayBuffer());
	},
};
