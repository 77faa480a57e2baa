import type { BrowserContext } from '@playwright/test';

/** Runs in each page before the app. A step past the end of history never lands. */
function noteTraversals() {
	const go = history.go.bind(history);
	addEventListener('popstate', () => globalThis.traversal?.resolve());
	history.go = (delta) => {
		const { resolve } = (globalThis.traversal = Promise.withResolvers());
		AbortSignal.timeout(5000).addEventListener('abort', resolve);
		go(delta);
	};
}

/** Runs in the page. */
async function addressSettled() {
	let awaited;
	do {
		awaited = globalThis.traversal;
		await awaited?.promise;
		await scheduler.postTask(() => {}, { priority: 'background' });
	} while (awaited !== globalThis.traversal);
}

/**
 * The router draws a screen first, and changes the address a moment later. A journey is quick enough
 * to reload in between, and would get the screen before, so the browser's own controls wait.
 */
export async function waitForAddresses(context: BrowserContext): Promise<void> {
	await context.addInitScript(noteTraversals);
	context.on('page', (page) => {
		for (const control of ['goto', 'reload', 'goBack', 'goForward']) {
			const use = page[control].bind(page);
			page[control] = async (...args) => {
				// It rejects if the document is replaced, which leaves nothing to wait for.
				await page.evaluate(addressSettled).catch(() => {});
				return use(...args);
			};
		}
	});
}
