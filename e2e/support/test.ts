import {
	test as base,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from '@playwright/test';

import { waitForAddresses } from './address';

type Fixtures = {
	/** For a context with no pages yet. The journey fails if one logs an error or a warning. */
	watchPhone: (context: BrowserContext) => Promise<void>;
	/** Another device, with storage of its own. */
	newPhone: (options?: BrowserContextOptions) => Promise<Page>;
};

/** The browser's own line for a refused or failed request, which some journeys bring about. */
const NETWORK_LINE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<Fixtures>({
	watchPhone: [
		async ({ context }, provide) => {
			const complaints: string[] = [];
			const watch = (watched: BrowserContext) => {
				watched.on('weberror', (event) => complaints.push(String(event.error().stack)));
				watched.on('console', (line) => {
					const serious = line.type() === 'error' || line.type() === 'warning';
					if (serious && !NETWORK_LINE.test(line.text())) complaints.push(line.text());
				});
				return waitForAddresses(watched);
			};
			await watch(context);
			await provide(watch);
			expect(complaints).toEqual([]);
		},
		{ auto: true },
	],
	async newPhone({ browser, watchPhone }, provide) {
		const contexts: BrowserContext[] = [];
		await provide(async (options) => {
			const context = await browser.newContext(options);
			contexts.push(context);
			await watchPhone(context);
			return context.newPage();
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});

export { expect };
