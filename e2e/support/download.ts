import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button } from './steps';

/** Presses the button, and resolves to the file that it hands over. */
export async function download(
	page: Page,
	label: string
): Promise<{ name: string; bytes: Buffer }> {
	const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
	return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
