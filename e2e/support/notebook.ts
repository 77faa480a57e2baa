import type { Page } from '@playwright/test';

import { encode, pathOf } from '@/src/db/stored-file';
import { localDay, localTime } from '@/src/domain/calendar';
import { notebookToData, type Notebook } from '@/src/domain/notebook/notebook';

export const today = (): string => localDay(new Date());

/** For journeys that name dates: the browser starts at noon on the day that `TestNotebook` does. */
export async function fixToday({ page }: { page: Page }): Promise<void> {
	await page.clock.install({ time: localTime('2027-01-08') });
}

/** Puts files in the browser's storage, from a page of the app's origin that isn't the app. */
export async function putFiles(page: Page, files: Record<string, string>): Promise<void> {
	await page.goto('/icon-192.png');
	await page.evaluate(async (entries) => {
		const opening = indexedDB.open('kelumo', 1);
		opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('files'));
		await new Promise((resolve) => opening.addEventListener('success', resolve));
		const writing = opening.result.transaction('files', 'readwrite');
		for (const [path, content] of entries) writing.objectStore('files').put(content, path);
		await new Promise((resolve) => writing.addEventListener('complete', resolve));
		opening.result.close();
	}, Object.entries(files));
}

/** Opens the app on a device that already has this notebook. */
export async function openNotebook(page: Page, notebook: Notebook, path = '/'): Promise<void> {
	await putFiles(page, { [pathOf('step', 1)]: encode({ notebook: notebookToData(notebook) }) });
	await page.goto(path);
}

export function storedPaths(page: Page): Promise<IDBValidKey[]> {
	return page.evaluate(async () => {
		const opening = indexedDB.open('kelumo');
		await new Promise((resolve) => opening.addEventListener('success', resolve));
		const listing = opening.result.transaction('files').objectStore('files').getAllKeys();
		await new Promise((resolve) => listing.addEventListener('success', resolve));
		opening.result.close();
		return listing.result;
	});
}
