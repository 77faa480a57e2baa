import type { Locator, Page } from '@playwright/test';

import { TestNotebook } from '@/test/test-notebook';

import { createFamily, giveOwnAddress, invite, joinAsRelative } from './support/family';
import { openNotebook, today } from './support/notebook';
import { button, openTab, text } from './support/steps';
import { finishJoining, typeCode } from './support/teen';
import { expect, test } from './support/test';

/** Opens a screen, reloads it, and returns by the browser's Back. */
async function visit(page: Page, door: string | RegExp, inside: Locator): Promise<void> {
	await button(page, door).click();
	await expect(inside).toBeVisible();
	await page.reload();
	await expect(inside).toBeVisible();
	await page.goBack();
	await expect(inside).toBeHidden();
	await expect(button(page, door)).toBeVisible();
}

test('Back and reload work on the family’s screens', async ({ page: parent, newPhone }) => {
	test.slow();
	const mia = new TestNotebook(today());
	mia.goal(100_00);
	const [teen, relative] = [await newPhone(), await newPhone()];
	await giveOwnAddress(teen);
	const [{ code }] = await Promise.all([
		createFamily(parent),
		openNotebook(teen, mia.notebook, '/settings'),
	]);

	await test.step('joining goes back a step at a time, and a reload asks for the code again', async () => {
		const name = teen.getByRole('textbox', { name: 'Your name' });
		await button(teen, /^Join a family/).click();
		await typeCode(teen, code);
		await name.fill('Mi');
		await button(teen, 'Continue').click();
		await teen.getByRole('switch').click();
		await teen.goBack();
		await expect(name).toHaveValue('Mi');
		await teen.goForward();
		await expect(teen.getByRole('switch')).toBeChecked();
		await teen.reload();
		await typeCode(teen, code);
		await finishJoining(teen, { goals: ['Headphones'] });
	});

	await test.step('the teen', async () => {
		await openTab(teen, 'Settings');
		await visit(teen, /^Sharing/, text(teen, 'What can your parents see?'));
		await visit(teen, /^Family members/, text(teen, 'Parent · sees what you share'));
		await visit(teen, 'See what my parents see', text(teen, /^This is your parents’ screen/));
	});

	await test.step('the relative', async () => {
		await joinAsRelative(relative, await invite(parent, 'relative'));
		await visit(relative, 'Promise a gift', text(relative, 'For Mia, towards Headphones'));
	});

	await test.step('the parent', async () => {
		await visit(parent, /^Mia/, text(parent, /^Last heard/));
		await parent.goForward();
		await visit(parent, /^Pocket money/, text(parent, 'Pocket money for Mia'));
		await visit(parent, 'Give extra', text(parent, 'Extra for Mia'));
		await openTab(parent, 'Goals');
		await visit(parent, 'Promise a gift', text(parent, 'For Mia, towards Headphones'));
	});
});
