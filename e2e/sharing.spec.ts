import type { Page } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';
import { TestNotebook } from '@/test/test-notebook';

import { choosePassword, downloadFile, pickFile, unlock } from './support/backup';
import { giveOwnAddress, invite, joinAsRelative } from './support/family';
import { today } from './support/notebook';
import { addSpend, balance, button, openSetting, openTab, tapKeys, text } from './support/steps';
import { familyOfTwo, historyCard, typeCode } from './support/teen';
import { expect, test } from './support/test';

function withHistory(): TestNotebook {
	const mia = new TestNotebook(today());
	mia.spend(9_00, { note: 'Cinema', date: addDays(today(), -40) });
	mia.spend(3_00, { note: 'Comic', date: addDays(today(), -1) });
	mia.spend(2_00, { note: 'Breakfast' });
	return mia;
}

async function addPrivateSpend(teen: Page, amount: string, note: string): Promise<void> {
	await button(teen, 'Food').click();
	await tapKeys(teen, amount);
	await button(teen, 'Shared').click();
	await teen.getByRole('textbox', { name: 'Note' }).fill(note);
	await button(teen, 'Save').click();
	await balance(teen).waitFor();
}

async function makePrivate(teen: Page, note: string): Promise<void> {
	await openTab(teen, 'Transactions');
	await text(teen, note).click();
	await button(teen, 'Shared').click();
	await button(teen, 'Save').click();
	await openTab(teen, 'Home');
}

test('a private entry and a hidden goal never leave the phone, and the preview agrees with the parent', async ({
	page: parent,
	newPhone,
}) => {
	const mia = withHistory();
	mia.goal(350_00, { name: 'Bike' });
	mia.goal(80_00, { name: 'Tattoo' });
	const teen = await newPhone();
	const sent: string[] = [];
	teen.on('request', (request) => sent.push(request.postData() ?? ''));
	await familyOfTwo(parent, teen, mia.notebook, { goals: ['Bike'] });
	await addPrivateSpend(teen, '8', 'Present for Mum');
	await addSpend(teen, 'Food', '4.5', 'Lunch');
	await openSetting(teen, 'See what my parents see');

	for (const phone of [parent, teen]) {
		await expect(text(phone, 'Lunch')).toBeVisible();
		await expect(text(phone, /Present for Mum|Breakfast/)).toHaveCount(0);
		await openTab(phone, 'Goals');
		await expect(text(phone, 'Bike')).toBeVisible();
		await expect(text(phone, 'Tattoo')).toHaveCount(0);
	}
	expect(sent.join()).toContain('Lunch');
	expect(sent.join()).not.toMatch(/Present for Mum|Breakfast|Tattoo/);
});

test('narrowing and hiding delete the parent’s copies, and widening leaves private ones out', async ({
	page: parent,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, withHistory().notebook, { history: 'All history' });
	await expect(text(parent, /^(Cinema|Comic|Breakfast)$/)).toHaveCount(3);
	await makePrivate(teen, 'Breakfast');
	await expect(text(parent, 'Breakfast')).toHaveCount(0);

	await openSetting(teen, /^Sharing/);
	await historyCard(teen, 'From today').click();
	await expect(teen.getByText('Their copies of 2 entries will be deleted')).toBeVisible();
	await button(teen, 'Share less').click();
	await expect(text(parent, 'No shared entries yet')).toBeVisible();

	await historyCard(teen, 'All history').click();
	await button(teen, 'Share more').click();
	await expect(text(parent, /^(Cinema|Comic|Breakfast)$/)).toHaveText(['Comic', 'Cinema']);
});

test('check 11: an entry made offline reaches the parent after reconnecting', async ({
	page: parent,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, withHistory().notebook, { history: 'From today' });
	await expect(text(parent, 'Breakfast')).toBeVisible();
	await teen.context().setOffline(true);
	await addSpend(teen, 'Transport', '1.8', 'Night bus');
	const waiting = text(teen, '1 change will reach your family when you’re online');
	await expect(waiting).toBeVisible();
	await expect(text(parent, 'Night bus')).toHaveCount(0);

	await teen.context().setOffline(false);
	await expect(text(parent, 'Night bus')).toBeVisible({ timeout: 60_000 });
	await expect(waiting).toHaveCount(0);
});

test('waiting changes survive a restart', async ({ page: parent, newPhone }) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, withHistory().notebook, { history: 'From today' });
	await expect(text(parent, 'Breakfast')).toBeVisible();
	await teen.context().route('**/sync', (route) => route.abort());
	await addSpend(teen, 'Transport', '1.8', 'Night bus');
	await makePrivate(teen, 'Breakfast');
	await teen.reload();
	await expect(text(teen, /^2 changes will reach your family/)).toBeVisible();

	await teen.context().unroute('**/sync');
	await expect(text(parent, /^(Night bus|Breakfast)$/)).toHaveText(['Night bus'], {
		timeout: 60_000,
	});
});

test('a relative’s pledge counts only once it is received, and a declined one never does', async ({
	page: parent,
	newPhone,
}) => {
	const mia = new TestNotebook(today());
	mia.goal(100_00, { name: 'Bike' });
	const [teen, grandma] = [await newPhone(), await newPhone()];
	await familyOfTwo(parent, teen, mia.notebook, { goals: ['Bike'] });
	await button(parent, 'Back').click();
	await joinAsRelative(grandma, await invite(parent, 'relative'));
	await expect(text(teen, /^Grandma joined as a relative/)).toBeVisible();
	const promise = async (amount: string): Promise<void> => {
		await button(grandma, 'Promise a gift').click();
		await tapKeys(grandma, amount);
		await button(grandma, 'Promise').click();
	};

	await promise('20');
	await button(teen, 'Grandma promised €20').click();
	await button(teen, 'Not yet').click();
	await expect(button(teen, 'I got it')).toHaveCount(0);
	await expect(text(teen, '0%')).toBeVisible();
	await button(teen, 'Grandma promised €20').click();
	await button(teen, 'I got it').click();
	await expect(text(teen, '20%')).toBeVisible();
	await expect(text(grandma, /^Your €20 arrived/)).toBeVisible();

	await promise('5');
	await button(teen, 'Decline').click();
	await button(teen.getByRole('dialog'), 'Decline').click();
	await expect(text(grandma, /€5 was declined/)).toBeVisible();
	await openTab(teen, 'Home');
	await expect(balance(teen)).toContainText('€20.00');
});

test('leaving offline keeps the notebook, says what still shows, and deletes it on reconnecting', async ({
	page: parent,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, withHistory().notebook, { history: 'All history' });
	await expect(text(parent, 'Cinema')).toBeVisible();
	await openSetting(teen, 'Leave family');
	await teen.context().setOffline(true);
	await button(teen.getByRole('dialog'), 'Leave family').click();
	await expect(button(teen, /^Join a family/)).toBeVisible();
	await openTab(teen, 'Home');
	const stillVisible = text(teen, /can still see what you shared/);
	await expect(stillVisible).toBeVisible();

	await teen.context().setOffline(false);
	await expect(parent.getByText('Cinema')).toHaveCount(0);
	await expect(stillVisible).toHaveCount(0);
	await expect(balance(teen)).toContainText('−€14.00');
});

test('a new phone restores, takes the old seat, gets newer entries back and keeps hidden ones hidden', async ({
	page: parent,
	newPhone,
}) => {
	test.slow();
	const [old, fresh] = [await newPhone(), await newPhone()];
	await familyOfTwo(parent, old, withHistory().notebook, { history: 'All history' });
	await openSetting(old, /^Backup/);
	await choosePassword(old);
	const backup = await downloadFile(old);
	await old.waitForURL('/backup');
	await button(old, 'Back').click();
	await makePrivate(old, 'Breakfast');
	await addSpend(old, 'Food', '6', 'Pizza');
	await expect(text(parent, 'Pizza')).toBeVisible();

	await giveOwnAddress(fresh);
	await fresh.goto('/restore');
	await pickFile(fresh, backup, 'Choose a file');
	await unlock(fresh);
	await button(fresh, 'Restore').click();
	await button(fresh, 'Scan a code').click();

	await button(parent, 'More').click();
	await button(parent, /^New phone/).click();
	const sheet = parent.getByRole('dialog', { name: 'New phone' });
	await typeCode(fresh, await sheet.getByTestId('join-code').innerText());
	await button(sheet, 'Close').click();
	await expect(text(fresh, 'Welcome back, Mia')).toBeVisible();
	await button(fresh, 'Join family').click();
	await button(fresh, 'Review').click();
	await button(fresh, 'Resume sharing').click();
	await button(fresh, 'Done').click();
	await addSpend(fresh, 'Food', '1', 'Gum');

	await expect(balance(fresh)).toContainText('−€21.00');
	await expect(text(parent, /^(Gum|Pizza|Breakfast|Comic)$/)).toHaveText([
		'Gum',
		'Pizza',
		'Comic',
	]);
	await expect(text(old, 'This phone is no longer in the family')).toBeVisible();
	await expect(balance(old)).toContainText('−€20.00');
});
