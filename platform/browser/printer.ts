import type { Printer } from '@/src/services/printer';

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
	async sharePdf(name, { html }) {
		// A phone's browser is still reading the frame after `print` returns, so it stays until the next one.
		frame?.remove();
		const page = (frame = document.createElement('iframe'));
		page.sandbox.add('allow-same-origin', 'allow-modals');
		page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
		page.srcdoc = html;
		await new Promise((loaded) => {
			page.addEventListener('load', loaded);
			document.body.append(page);
		});

		// The dialog names the file after the tab.
		const { title } = document;
		page.contentWindow?.addEventListener('beforeprint', () => (document.title = name));
		page.contentWindow?.addEventListener('afterprint', () => (document.title = title));
		page.contentWindow?.print();
	},
};
