import type { Locator, Page } from '@playwright/test';

import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { balance, button, field } from './support/steps';
import { expect, test } from './support/test';

const MOST_TABS = 40;

const open = (page: Page, path: string) =>
	openNotebook(page, new TestNotebook(today()).notebook, path);

async function tabTo(control: Locator): Promise<void> {
	for (let presses = 0; presses < MOST_TABS; presses++) {
		if (await control.evaluate((element) => element.matches(':focus'))) break;
		await control.page().keyboard.press('Tab');
	}
	await expect(control).toBeFocused();
}

async function enter(control: Locator): Promise<void> {
	await tabTo(control);
	await control.page().keyboard.press('Enter');
}

test('an entry is made by keyboard alone, and its error and its save are announced', async ({
	page,
}) => {
	await page.goto('/');
	await enter(button(page, /^Use alone/));
	// A screen reader says only what arrives in a region that was there before.
	await expect(page.getByRole('status')).toBeEmpty();
	await enter(button(page, 'Add transaction'));
	await enter(button(page, 'Save'));
	await expect(page.getByRole('alert')).toHaveText('Enter an amount');

	const income = page.getByRole('radio', { name: 'Income' });
	await tabTo(page.getByRole('radio', { name: 'Spend' }));
	await page.keyboard.press('ArrowRight');
	await page.keyboard.press('Space');
	await expect(income).toBeChecked();

	await page.keyboard.type('12.5\n');
	await expect(page.getByRole('status')).toContainText('+€12.50');
	await expect(balance(page)).toHaveText('Balance€12.50');
	await expect(button(page, 'Add transaction')).toBeFocused();
});

test('the focus moves to a new screen’s title, and comes back to what opened it', async ({
	page,
}) => {
	await open(page, '/');
	const settings = page.getByRole('tab', { name: 'Settings' });
	await tabTo(page.getByRole('tab', { name: 'Home' }));
	await page.keyboard.press('ArrowLeft');
	await page.keyboard.press('Space');
	await expect(settings).toHaveAttribute('aria-selected', 'true');
	await expect(settings).toBeFocused();

	await enter(button(page, 'Help'));
	await expect(page.getByRole('heading', { name: 'Help' })).toBeFocused();
	await page.keyboard.press('Shift+Tab');
	await expect(button(page, 'Back')).toBeFocused();
	await page.keyboard.press('Enter');
	await expect(button(page, 'Help')).toBeFocused();
});

test('a sheet and a question each hold the focus, and give it back', async ({ page }) => {
	await open(page, '/settings');
	const dialog = page.getByRole('dialog');
	for (const opener of [button(page, /^Appearance/), button(page, 'Erase everything')]) {
		await enter(opener);
		await dialog.waitFor();
		for (const key of ['Tab', 'Shift+Tab'].flatMap((each) => Array(6).fill(each))) {
			await page.keyboard.press(key);
			await expect(dialog.locator(':focus')).toHaveCount(1);
		}
		await page.keyboard.press('Escape');
		await expect(dialog).toBeHidden();
		await expect(opener).toBeFocused();
	}
});

test('Tab does not reach the screens that are kept behind the one in front', async ({ page }) => {
	await open(page, '/');
	await enter(page.getByRole('tab', { name: 'Transactions' }));
	await enter(button(page, 'Add transaction'));
	await expect(field(page, 'Note')).toBeVisible();
	for (let presses = 0; presses < MOST_TABS; presses++) {
		await page.keyboard.press('Tab');
		expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
	}
});
