import { expect, type Page } from '@playwright/test';

import { text } from '../steps';

/** Words press the button whose name starts with them. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** A screen or state: its name, words that show once it is there, and the way from the stop before. */
type Stop = [name: string, shows: string | RegExp, ...way: Step[]];

export type Tour = {
	name: string;
	start: (page: Page, newPhone: () => Promise<Page>) => Promise<unknown>;
	stops: Stop[];
};

const press =
	(role: 'button' | 'tab' | 'radio' | 'switch') => (words: string | RegExp) => (page: Page) =>
		page
			.getByRole(role, { name: typeof words === 'string' ? new RegExp(`^${words}`) : words })
			// A dialog comes after the screen that it covers.
			.last()
			.click();

export const [tab, radio, toggle] = [press('tab'), press('radio'), press('switch')];

export const type = (name: string, words: string) => (page: Page) =>
	page.getByRole('textbox', { name }).fill(words);

export async function close(page: Page): Promise<void> {
	await page.keyboard.press('Escape');
	await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

/** Runs in the page: resolves once nothing has changed for longer than a sheet takes to leave. */
export async function stillness(): Promise<void> {
	let changedAt = performance.now();
	const changes = new MutationObserver(() => (changedAt = performance.now()));
	changes.observe(document.body, { subtree: true, childList: true, attributes: true });
	while (performance.now() - changedAt < 250) await new Promise(requestAnimationFrame);
	changes.disconnect();
}

/** Goes from stop to stop without reloading, and yields the name of each. */
export async function* walk(page: Page, stops: Stop[]): AsyncGenerator<string> {
	for (const [name, shows, ...way] of stops) {
		for (const step of way)
			await (typeof step === 'function' ? step : press('button')(step))(page);
		await expect(text(page, shows).last(), name).toBeVisible();
		await page.evaluate(stillness);
		yield name;
	}
}
