import {
	test as base,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from '@playwright/test';

type Fixtures = {
	/** Fails the journey if a page in the context logs an error or a warning. */
	watchConsole: (context: BrowserContext) => void;
	/** Another device, with storage of its own. */
	newPhone: (options?: BrowserContextOptions) => Promise<Page>;
};

/** The browser's own line for a refused or failed request, which some journeys bring about. */
const NETWORK_LINE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<Fixtures>({
	watchConsole: [
		async ({ context }, provide) => {
			const complaints: string[] = [];
			const watch = (watched: BrowserContext) => {
				watched.on('weberror', (event) => complaints.push(String(event.error().stack)));
				watched.on('console', (line) => {
					const serious = line.type() === 'error' || line.type() === 'warning';
					if (serious && !NETWORK_LINE.test(line.text())) complaints.push(line.text());
				});
			};
			watch(context);
			await provide(watch);
			expect(complaints).toEqual([]);
		},
		{ auto: true },
	],
	async newPhone({ browser, watchConsole }, provide) {
		const contexts: BrowserContext[] = [];
		await provide(async (options) => {
			const context = await browser.newContext(options);
			contexts.push(context);
			watchConsole(context);
			return context.newPage();
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});

export { expect };
