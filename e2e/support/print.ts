import type { Page } from '@playwright/test';

import { button } from './steps';

/** Presses the button. The print dialog is the browser's own, so this takes the document that it is given. */
export async function sentToPrint(page: Page, label: string): Promise<string> {
	const dialog = await page.evaluateHandle(() => ({
		html: new Promise<string>((resolve) => {
			const listen = ({ target }: Event): void => {
				if (target instanceof HTMLIFrameElement)
					target.contentWindow!.print = () => resolve(target.srcdoc);
			};
			document.addEventListener('load', listen, { capture: true });
		}),
	}));
	await button(page, label).click();
	return dialog.evaluate((opened) => opened.html);
}

/** What "Save as PDF" makes of the document. */
export async function printToPdf(blank: Page, html: string): Promise<Buffer> {
	await blank.setContent(html);
	return blank.pdf({ preferCSSPageSize: true });
}
