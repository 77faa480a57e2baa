import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name): Locator =>
	within.getByRole('button', { name, exact: true });

export const field = (page: Page, name: Name): Locator =>
	page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const text = (page: Page, words: Name): Locator =>
	page
		.getByText(words, { exact: true })
		.and(page.locator(':not([aria-hidden="true"] *)'))
		.filter({ visible: true });

export const balance = (page: Page): Locator =>
	page.getByTestId('balance').filter({ visible: true });

export async function openTab(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name }).click();
}

export async function openSetting(page: Page, name: Name): Promise<void> {
	await openTab(page, 'Settings');
	await button(page, name).click();
}

/** From a screen that a tab opened. */
export async function backHome(page: Page): Promise<void> {
	await button(page, 'Back').click();
	await openTab(page, 'Home');
}

export async function choose(page: Page, option: Name): Promise<void> {
	await page.getByRole('radio', { name: option }).click();
}

/** Presses the button, and hands the file to the picker that it opens. */
export async function upload(
	page: Page,
	label: Name,
	file: { name: string; mimeType: string; buffer: Buffer }
): Promise<void> {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		button(page, label).click(),
	]);
	await chooser.setFiles(file);
}

export async function startAlone(page: Page): Promise<void> {
	await page.goto('/');
	await button(page, /^Use alone/).click();
	await balance(page).waitFor();
}

const KEYS: Record<string, string> = {
	'.': 'Decimal point',
	'+': 'Plus',
	'-': 'Minus',
	'*': 'Times',
	'/': 'Divided by',
};

export async function tapKeys(page: Page, keys: string): Promise<void> {
	for (const key of keys) await button(page, KEYS[key] ?? key).click();
}

/** From Home, and back to it. */
export async function addSpend(
	page: Page,
	category: string,
	amount: string,
	note?: string
): Promise<void> {
	await button(page, category).click();
	await tapKeys(page, amount);
	if (note) await page.getByRole('textbox', { name: 'Note' }).fill(note);
	await button(page, 'Save').click();
	await balance(page).waitFor();
}
