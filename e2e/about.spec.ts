import type { Page } from '@playwright/test';

import { version } from '@/package.json';
import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { button, text } from './support/steps';
import { expect, test } from './support/test';

async function open(page: Page, row: string) {
	await openNotebook(page, new TestNotebook(today()).notebook, '/settings');
	await button(page, row).click();
}

test('a donation ends with thanks', async ({ page }) => {
	await open(page, 'Support development');
	await page.getByRole('radio', { name: '€8' }).click();
	await button(page, 'Donate €8').click();
	await expect(text(page, 'Your €8 helps keep Kelumo free for everyone.')).toBeVisible();
	await button(page, 'Done').click();
	await expect(button(page, 'Help')).toBeVisible();
});

test('another amount is checked, and outlasts a cancellation and a failure', async ({ page }) => {
	await open(page, 'Support development');
	await page.evaluate(() => {
		standIns.donations.donate = () => (globalThis.payment = Promise.withResolvers()).promise;
	});
	const another = page.getByRole('textbox', { name: 'Another amount' });
	await another.fill('450');
	await button(page, 'Donate').click();
	await expect(text(page, 'The most you can enter is €200')).toBeVisible();

	await another.fill('4,50');
	await button(page, 'Donate €4.50').click();
	await expect(button(page, 'One moment…')).toBeVisible();
	await page.evaluate(() => payment.resolve('cancelled'));
	await expect(text(page, 'Cancelled. Nothing was paid.')).toBeVisible();

	await button(page, 'Donate €4.50').click();
	await page.evaluate(() => payment.reject(new Error('Declined')));
	await expect(page.getByRole('alert')).toContainText('That didn’t go through');
	await expect(another).toHaveValue('4,50');
});

test('handing over to a donation page is not called a payment', async ({ page }) => {
	await open(page, 'Support development');
	await page.evaluate(() => void (standIns.donations.donate = async () => 'handedOver'));
	await button(page, 'Donate €3').click();
	await expect(text(page, 'Finish on the donation page')).toBeVisible();
	await expect(text(page, 'Thank you!')).toHaveCount(0);
});

test('with no donation page, the screen says that donations are not open', async ({ page }) => {
	await page.addInitScript(() => (globalThis.standIns = { donations: undefined }));
	await open(page, 'Support development');
	await expect(text(page, /^Donations aren’t open yet/)).toBeVisible();
	await expect(button(page, 'Donate €3')).toBeDisabled();
});

test('Settings leads to help and privacy, and names the version', async ({ page }) => {
	await open(page, 'Help');
	await button(page, 'Does Kelumo move real money?').click();
	await expect(text(page, /^No\. It’s a notebook/)).toBeVisible();
	await button(page, 'Back').click();
	await expect(text(page, version)).toBeVisible();
	await button(page, 'Privacy').click();
	await expect(text(page, 'What parents see')).toBeVisible();
});
