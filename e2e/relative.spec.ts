import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { photograph } from '@/test/family/photograph';
import { TestNotebook } from '@/test/test-notebook';

import { createFamily, giveOwnAddress, invite, joinAsRelative } from './support/family';
import { today } from './support/notebook';
import { balance, button, openTab, tapKeys, text, upload } from './support/steps';
import { familyOfTwo } from './support/teen';
import { expect, test } from './support/test';

/** Mia shares all her entries and one of her two goals. Resolves to that goal's id. */
async function familyOfThree(parent: Page, teen: Page, relative: Page) {
	const mia = new TestNotebook(today());
	mia.spend(4_50, { note: 'Lunch' });
	mia.goal(80_00, { name: 'Secret tattoo' });
	const goalId = mia.goal(100_00);
	mia.deposit(goalId, 60_00);
	await familyOfTwo(parent, teen, mia.notebook, {
		history: 'All history',
		goals: ['Headphones'],
	});
	await expect(text(parent, 'Lunch')).toBeVisible();
	await button(parent, 'Back').click();
	await joinAsRelative(relative, await invite(parent, 'relative'));
	return goalId;
}

test('check 12: a relative’s link shows only the visible goals, and they can change and cancel a promise', async ({
	page: parent,
	newPhone,
}) => {
	const [teen, relative] = [await newPhone(), await newPhone()];
	await familyOfThree(parent, teen, relative);
	await expect(text(relative, 'Mia is saving for')).toBeVisible();
	await expect(relative.getByRole('group')).toHaveText([/Headphones€60 of €100/]);
	await expect(relative.locator('body')).not.toContainText(/Secret tattoo|Lunch/);
	await expect(text(relative, /^No money is sent here/)).toBeVisible();

	await openTab(teen, 'Goals');
	await button(relative, 'Promise a gift').click();
	await tapKeys(relative, '2');
	await button(relative, 'Promise').click();
	await expect(
		text(relative, 'You promised €2. Mia will mark it once it arrives.')
	).toBeVisible();
	await button(relative, 'Change my promise').click();
	await tapKeys(relative, '25');
	await button(relative, 'Save').click();
	await expect(text(teen, /^Grandma promised/)).toHaveText([/€25/]);

	await button(relative, 'Change my promise').click();
	await button(relative, 'Cancel my promise').click();
	await button(relative.getByRole('dialog'), 'Cancel my promise').click();
	await expect(button(relative, 'Promise a gift')).toBeVisible();
	await expect(text(teen, /^Grandma promised/)).toBeHidden();
});

test('a goal’s picture reaches the parent and the relative', async ({ page: parent, newPhone }) => {
	const [teen, relative] = [await newPhone(), await newPhone()];
	await teen.goto(`/goals/edit?id=${await familyOfThree(parent, teen, relative)}`);
	const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photograph(400) };
	await upload(teen, 'Photo', photo);
	await button(teen, 'Remove photo').waitFor();
	await button(teen, 'Save').click();

	await button(parent, /^Mia/).click();
	await openTab(parent, 'Goals');
	for (const page of [parent, relative]) {
		const picture = page.getByRole('group', { name: 'Headphones' }).locator('img');
		await expect
			.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
			.toBeGreaterThan(0);
	}
});

test('a returning relative is led back, can keep a notebook too, and can delete their data', async ({
	page: parent,
	newPhone,
}) => {
	await createFamily(parent);
	const relative = await newPhone();
	await joinAsRelative(relative, await invite(parent, 'relative'));
	await expect(button(parent, /^Grandma/)).toBeVisible();
	await relative.goto('/');
	await expect(text(relative, 'No shared goals yet')).toBeVisible();

	await button(relative, 'More').click();
	await button(relative, 'My own notebook').click();
	await button(relative, /^Use alone/).click();
	await openTab(relative, 'Settings');
	await button(relative, 'Goals I follow as a relative').click();

	await button(relative, 'More').click();
	await button(relative, 'Leave and delete my data').click();
	await button(relative, 'Delete').click();
	await expect(balance(relative)).toBeVisible();
	await expect(text(parent, '1 of 10')).toBeVisible();
});

test('a mailed link replaces the one before it, and stops working once it is withdrawn', async ({
	page: parent,
	newPhone,
}) => {
	await createFamily(parent);
	const first = await invite(parent, 'relative');
	const email = `${randomUUID()}@example.com`;
	await button(parent, /^Relative Link valid until/).click();
	await button(parent, 'Send a new link').click();
	const address = parent.getByRole('textbox', { name: 'Their e-mail' });
	await address.fill('grandma@');
	await button(parent, 'Send link').click();
	await expect(parent.getByRole('alert')).toHaveText('That doesn’t look like an e-mail address');
	await address.fill(` ${email} `);
	await button(parent, 'Send link').click();
	await expect(text(parent, `Sent to ${email}`)).toBeVisible();
	await button(parent, 'Done').click();

	const mails: { to: string; text: string }[] = await (
		await parent.request.get('/dev/mail.json')
	).json();
	const [mailed] = /\/r\/\w+/.exec(mails.find(({ to }) => to.includes(email))!.text)!;
	const relative = await newPhone();
	await giveOwnAddress(relative);
	await relative.goto(first);
	await expect(text(relative, 'This link no longer works')).toBeVisible();
	await relative.goto(mailed);
	await relative.getByRole('textbox', { name: 'Your name' }).fill('Grandma');

	await button(parent, /^Relative Link valid until/).click();
	await button(parent, 'Withdraw link').click();
	await expect(text(parent, 'Link withdrawn')).toBeVisible();
	await button(relative, 'See their goals').click();
	await expect(relative.getByRole('alert')).toHaveText('This link no longer works');
});
