import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { photograph } from '@/test/family/photograph';
import { TestNotebook } from '@/test/test-notebook';

import { choosePassword, downloadFile, pickFile, unlock } from './support/backup';
import { openNotebook, storedPaths, today } from './support/notebook';
import { addSpend, backHome, balance, button, openSetting, text, upload } from './support/steps';
import { familyOfTwo } from './support/teen';
import { expect, test } from './support/test';

function afterLunch(): TestNotebook {
	const teen = new TestNotebook(today());
	teen.spend(4_50, { note: 'Lunch' });
	return teen;
}

async function protectedFile(page: Page): Promise<Buffer> {
	await openSetting(page, 'Backup');
	await choosePassword(page);
	const file = await downloadFile(page);
	await expect(text(page, /^Last protected file/)).toBeVisible();
	await backHome(page);
	return file;
}

async function replaceWith(page: Page, copy: RegExp): Promise<void> {
	await openSetting(page, 'Backup');
	await button(page, copy).click();
	await button(page, 'Restore').click();
	await button(page, 'Replace').click();
}

async function erase(page: Page): Promise<void> {
	await openSetting(page, 'Erase everything');
	await button(page.getByRole('dialog'), 'Erase everything').click();
	await expect(button(page, /^Use alone/)).toBeVisible();
}

const backedUpByItself = (page: Page) =>
	expect.poll(() => storedPaths(page)).toContainEqual(expect.stringMatching(/^backups\//));

test('check 10: a wrong password shows "Wrong password" and leaves the data unchanged', async ({
	page,
}) => {
	await openNotebook(page, afterLunch().notebook);
	const file = await protectedFile(page);
	await addSpend(page, 'Games', '3');

	await openSetting(page, 'Backup');
	await pickFile(page, file);
	await unlock(page, 'creme brulee');
	await expect(text(page, 'Wrong password')).toBeVisible();
	await page.goto('/');
	await expect(balance(page)).toContainText('−€7.50');
});

test('a fresh phone refuses bad files by name, then restores the good one with its photo', async ({
	page,
	newPhone,
}) => {
	const teen = afterLunch();
	const goalId = teen.goal(100_00);
	await openNotebook(page, teen.notebook, `/goals/edit?id=${goalId}`);
	await upload(page, 'Photo', {
		name: 'a.jpg',
		mimeType: 'image/jpeg',
		buffer: await photograph(),
	});
	await expect(page.locator('img[src^="blob:"]')).toBeAttached();
	await button(page, 'Save').click();
	const file = await protectedFile(page);

	const fresh = await newPhone();
	await fresh.goto('/');
	await pickFile(
		fresh,
		await new JSZip().file('essay.txt', 'Hi').generateAsync({ type: 'nodebuffer' })
	);
	await expect(text(fresh, 'That isn’t a Kelumo backup')).toBeVisible();
	await pickFile(fresh, Buffer.from(file.with(600, file[600]! ^ 1)), 'Choose a file');
	await unlock(fresh);
	await expect(text(fresh, 'This backup is damaged')).toBeVisible();
	expect(await storedPaths(fresh)).toEqual([]);

	await pickFile(fresh, file, 'Choose a file');
	await unlock(fresh);
	await button(fresh, 'Restore').click();
	await expect(balance(fresh)).toContainText('−€4.50');
	await fresh.reload();
	await expect(button(fresh, /^Headphones/).locator('img')).not.toHaveJSProperty(
		'naturalWidth',
		0
	);
});

test('the daily backup is made unasked, can be restored, and the restore taken back', async ({
	page,
}) => {
	await openNotebook(page, afterLunch().notebook);
	await backedUpByItself(page);
	await addSpend(page, 'Games', '3');

	await replaceWith(page, /1 entry$/);
	await expect(balance(page)).toContainText('−€4.50');
	await replaceWith(page, /Before a restore/);
	await expect(balance(page)).toContainText('−€7.50');
});

test('erasing leaves nothing stored, and nothing on show in another tab', async ({
	page,
	context,
}) => {
	await openNotebook(page, afterLunch().notebook);
	await backedUpByItself(page);
	const otherTab = await context.newPage();
	await otherTab.goto('/backup');
	await button(otherTab, /1 entry$/).click();
	await expect(text(otherTab, 'This backup')).toBeVisible();

	await erase(page);
	await expect(button(otherTab, /^Use alone/)).toBeVisible();
	await expect(otherTab.getByText('4.50')).toHaveCount(0);
	expect(await storedPaths(page)).toEqual([]);
});

test('erasing offline still takes the shared copies from the parent, once back online', async ({
	page,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(page, teen, afterLunch().notebook, { history: 'All history' });
	await expect(text(page, 'Lunch')).toBeVisible();

	await teen.context().setOffline(true);
	await erase(teen);
	await teen.context().setOffline(false);
	await expect(page.getByText('Lunch')).toHaveCount(0);
	expect(await storedPaths(teen)).toEqual([]);
	await expect
		.poll(() => teen.evaluate(() => Object.keys(localStorage).join()))
		.not.toContain('secret');
});
