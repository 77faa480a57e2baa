import { buffer } from 'node:stream/consumers';

import type { Locator, Page } from '@playwright/test';

import { button } from './steps';

const PASSWORD = 'crème brûlée';

const passwordBox = (page: Page): Locator => page.getByLabel('Password', { exact: true });

/** From Backup to the form, filled in. */
export async function choosePassword(page: Page): Promise<void> {
	await button(page, 'Create protected file').click();
	await passwordBox(page).fill(PASSWORD);
	await page.getByLabel('Password again').fill(PASSWORD);
}

export async function downloadFile(page: Page): Promise<Buffer> {
	const download = page.waitForEvent('download');
	await button(page, 'Create protected file').click();
	return buffer(await (await download).createReadStream());
}

export async function pickFile(
	page: Page,
	file: Buffer,
	label = 'Restore from file'
): Promise<void> {
	const chooser = page.waitForEvent('filechooser');
	await button(page, label).click();
	await (
		await chooser
	).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: file });
}

export async function unlock(page: Page, password = PASSWORD): Promise<void> {
	await passwordBox(page).fill(password);
	await button(page, 'Continue').click();
}
