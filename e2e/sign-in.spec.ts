import { createFamily, freshAccount, giveOwnAddress, invite, signIn } from './support/family';
import { button, openTab, startAlone, text } from './support/steps';
import { expect, test } from './support/test';

test('signing in on a new phone brings the family back, and signing out leaves the old one in', async ({
	page,
	newPhone,
}) => {
	const { account, code } = await createFamily(page);
	const phone = await newPhone();
	await giveOwnAddress(phone);
	await startAlone(phone);
	await openTab(phone, 'Settings');
	await button(phone, /^Create a family/).click();
	await signIn(phone, account);
	await expect(phone.getByTestId('join-code')).toHaveText(code);

	const kept = await phone.evaluate(
		'JSON.stringify([navigation.entries().map(({ url }) => url), sessionStorage, localStorage])'
	);
	expect(kept).toContain('/family');
	expect(kept).not.toMatch(/id_token|eyJ|proof/);

	await openTab(phone, 'Settings');
	await button(phone, 'Sign out').click();
	await button(phone.getByRole('dialog'), 'Sign out').click();
	await expect(button(phone, /^Create a family/)).toBeVisible();
	await expect(phone.getByRole('tab', { name: 'Family' })).toBeHidden();

	await button(page, 'New code').click();
	await expect(page.getByTestId('join-code')).not.toHaveText(code);
});

test('a return that this tab did not ask for signs nobody in, even with a real token', async ({
	page,
	newPhone,
}) => {
	const returning = page.waitForResponse('**/auth/return', { timeout: 0 });
	await createFamily(page);
	const returnLink = (await returning).headers().location!;
	expect(returnLink).toContain('#id_token=');

	const other = await newPhone();
	await other.goto(returnLink);
	await expect(button(other, /^Use alone/)).toBeVisible();
	await expect(other).toHaveURL('/welcome');
});

test('backing out of the provider’s page, or a refusal there, leaves a way to try again', async ({
	page,
}) => {
	await giveOwnAddress(page);
	await page.goto('/create-family');
	await button(page, 'Continue with Apple').click();
	await page.getByLabel('Another name').waitFor();
	await page.goBack();
	await button(page, 'Continue with Apple').click();
	await page.getByLabel('Another name').waitFor();

	await page.goto('/signed-in#error=invalid_request');
	await expect(page.getByRole('alert')).toHaveText('That sign-in didn’t work. Try again.');
	await signIn(page, freshAccount(), 'Apple');
	await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('a second parent joins by a link that works once, is renamed, and leaves without ending the family', async ({
	page,
	newPhone,
}) => {
	const { account, code } = await createFamily(page);
	const link = await invite(page, 'parent');
	const second = await newPhone();
	await giveOwnAddress(second);
	await second.goto(link);
	await expect(text(second, `Join ${account} as a parent`)).toBeVisible();
	await signIn(second, freshAccount('Robin'));
	await expect(second.getByTestId('join-code')).toHaveText(code);
	await expect(text(second, account)).toBeVisible();
	await expect(button(second, /^Alex/)).toBeHidden();

	await openTab(second, 'Settings');
	await button(second, /^Your name Robin/).click();
	await second.getByRole('textbox', { name: 'Name' }).fill('Dad');
	await button(second, 'Save').click();
	await expect(button(page, 'Dad Parent')).toBeVisible();

	await button(second, 'Leave and delete my data').click();
	await expect(second.getByRole('dialog')).toContainText('The family carries on');
	await button(second, 'Delete').click();
	await expect(text(page, '1 of 10')).toBeVisible();
	await second.goto(link);
	await expect(text(second, 'This link no longer works')).toBeVisible();
});
