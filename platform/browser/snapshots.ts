import type { Snapshots } from '@/src/services/snapshots';

/** The styles that pictures use. Copying all of a browser's 500, for each element, is most of the wait. */
const COPIED_STYLES = [
	'display position inset z-index box-sizing width height min-width min-height margin padding',
	'flex flex-flow align-items align-self justify-content gap overflow-x overflow-y',
	'color background-color border border-radius opacity transform transform-origin',
	'font-family font-size font-style font-weight line-height letter-spacing -webkit-locale',
	'direction unicode-bidi text-align text-overflow text-transform white-space overflow-wrap',
].flatMap((names) => names.split(' '));

export const snapshots: Snapshots = {
	async take(view, pixelWidth) {
		// The browser itself draws the copy, so every script is shaped as it is on the screen.
		const { domToBlob } = await import('modern-screenshot');
		const element = view as unknown as HTMLElement;
		const { offsetWidth: width, offsetHeight: height } = element;
		const png = await domToBlob(element, {
			width,
			height,
			scale: pixelWidth / width,
			includeStyleProperties: COPIED_STYLES,
		});
		return new Uint8Array(await png.arrayBuffer());
	},
};
