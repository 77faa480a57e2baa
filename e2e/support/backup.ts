import type { Locator, Page } from '@playwright/test';

import { download } from './download';
import { button, upload } from './steps';

const PASSWORD = 'crème brûlée';

const passwordBox = (page: Page): Locator => page.getByLabel('Password', { exact: true });

/** From Backup to the form, filled in. */
export async function choosePassword(page: Page): Promise<void> {
	await button(page, 'Create protected file').click();
	await passwordBox(page).fill(PASSWORD);
	await page.getByLabel('Password again').fill(PASSWORD);
}

export async function downloadFile(page: Page): Promise<Buffer> {
	return (await download(page, 'Create protected file')).bytes;
}

export async function pickFile(
	page: Page,
	file: Buffer,
	label = 'Restore from file'
): Promise<void> {
	await upload(page, label, { name: 'backup.zip', mimeType: 'application/zip', buffer: file });
}

export async function unlock(page: Page, password = PASSWORD): Promise<void> {
	await passwordBox(page).fill(password);
	await button(page, 'Continue').click();
}
