import type { Printer } from '@/src/services/printer';

const DIALOG_START_MS = 1000;
/** Or the dialog waits while every row is laid out for a screen on which nobody sees it. */
const FOR_PAPER_ONLY = '<style media="screen">body { display: none; }</style>';

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
	async sharePdf(name, { html }) {
		// A phone's browser is still reading the frame after `print` returns, so it stays until the next one.
		frame?.remove();
		const page = (frame = document.createElement('iframe'));
		page.sandbox.add('allow-same-origin', 'allow-modals');
		page.style.cssText = 'position:fixed;top:0;right:100%;visibility:hidden';
		page.srcdoc = html.replace('</head>', `${FOR_PAPER_ONLY}</head>`);
		await new Promise((loaded) => {
			page.addEventListener('load', loaded);
			document.body.append(page);
		});

		// The dialog names the file after the tab. `afterprint` doesn't always come, so a timer restores it.
		const { title } = document;
		page.contentWindow?.addEventListener('beforeprint', () => {
			document.title = name;
			setTimeout(() => (document.title = title), DIALOG_START_MS);
		});
		page.contentWindow?.print();
	},
};
