import type { Page } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';
import { TestNotebook } from '@/test/test-notebook';

import { invite, joinAsRelative } from './support/family';
import { today } from './support/notebook';
import { balance, button, openTab, tapKeys, text } from './support/steps';
import { familyOfTwo } from './support/teen';
import { expect, test } from './support/test';

async function setWeekly(parent: Page, amount: string, startDate: string) {
	await button(parent, /^Pocket money/).click();
	await parent.getByRole('textbox', { name: 'Amount' }).fill(amount);
	await parent.getByLabel('Start date').fill(startDate);
	await button(parent, 'Save').click();
}

async function giveExtra(parent: Page, amount: string, note: string) {
	await button(parent, 'Give extra').click();
	await tapKeys(parent, amount);
	await parent.getByRole('textbox', { name: 'Note' }).fill(note);
	await button(parent, 'Give extra').click();
	await button(parent, `Cancel the extra €${amount}`).waitFor();
}

const closeApp = (page: Page) => page.goto('about:blank');

test('check 5: a parent’s 10 a week from 15 days ago is due until the teen opens the app, then makes three entries', async ({
	page: parent,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, new TestNotebook(today()).notebook, { history: 'All history' });
	await closeApp(teen);
	await setWeekly(parent, '10', addDays(today(), -15));
	await expect(text(parent, /^3 payments are due/)).toBeVisible();

	await teen.goto('/');
	const inSixDays = new RegExp(` ${Number(addDays(today(), 6).slice(8))} [A-Z]`);
	await expect(balance(teen)).toContainText('€30.00');
	await expect(button(teen, /^Pocket money/).first()).toContainText(inSixDays);
	await expect(button(parent, /^Pocket money €10 weekly/)).toContainText(inSixDays);
	await expect(text(parent, 'Added automatically')).toHaveCount(3);
	await expect(text(parent, /are due/)).toBeHidden();
});

test('an extra on a payday is paid beside the pocket money, and a cancelled one never is', async ({
	page: parent,
	newPhone,
}) => {
	const teen = await newPhone();
	await familyOfTwo(parent, teen, new TestNotebook(today()).notebook);
	await closeApp(teen);
	await setWeekly(parent, '10', today());
	await giveExtra(parent, '5', 'Washed the car');
	await giveExtra(parent, '70', 'A slip');
	const cancelled = parent.waitForResponse((reply) =>
		/"disabled"/.test(reply.request().postData() ?? '')
	);
	await button(parent, 'Cancel the extra €70').click();
	await cancelled;

	await teen.goto('/');
	await expect(balance(teen)).toContainText('€15.00');
	await expect(button(parent, /^Cancel the extra/)).toHaveCount(0);
	await expect(text(parent, 'Washed the car')).toBeVisible();
	await expect(button(parent, /^Pocket money €10 weekly/)).toBeVisible();
});

test('offline, Child View keeps its last copy in the child’s currency, and a promise waits to be sent', async ({
	page: parent,
	newPhone,
}) => {
	const mia = new TestNotebook(today(), 'GBP');
	mia.spend(4_50, { note: 'Lunch' });
	mia.goal(100_00);
	const teen = await newPhone();
	await familyOfTwo(parent, teen, mia.notebook, {
		history: 'All history',
		goals: ['Headphones'],
	});
	await openTab(parent, 'Goals');
	await button(parent, 'Promise a gift').click();
	await tapKeys(parent, '20');

	await parent.context().setOffline(true);
	await button(parent, 'Promise').click();
	await expect(text(parent, 'You promised £20. Mia hasn’t been told yet.')).toBeVisible();
	await expect(text(parent, /^No connection.*will be sent later/)).toBeVisible();
	await openTab(parent, 'Transactions');
	await expect(parent.getByTestId('day-list')).toContainText(/Lunch.*−£4\.50/);

	await parent.context().setOffline(false);
	await openTab(teen, 'Goals');
	await button(teen, 'I got it').click();
	await openTab(parent, 'Goals');
	await expect(parent.getByRole('group', { name: 'Headphones' })).toContainText(
		/£20 of £100.*Your £20 arrived/
	);
	await expect(text(parent, /^No connection/)).toBeHidden();
});

test('a removed child keeps their notebook, and the code that they saw is gone', async ({
	page: parent,
	newPhone,
}) => {
	const mia = new TestNotebook(today());
	mia.earn(12_00);
	const teen = await newPhone();
	await familyOfTwo(parent, teen, mia.notebook);
	await button(parent, 'More').click();
	await button(parent, 'Remove from family').click();
	await button(parent, 'Remove').click();

	await expect(text(parent, '1 of 10')).toBeVisible();
	await expect(parent.getByTestId('join-code')).toBeHidden();
	await expect(text(teen, 'This phone is no longer in the family')).toBeVisible();
	await expect(balance(teen)).toContainText('€12.00');
	await button(parent, 'New code').click();
	await expect(parent.getByTestId('join-code')).toBeVisible();
});

test('deleting the family shuts everyone out and leaves their notebooks', async ({
	page: parent,
	newPhone,
}) => {
	const mia = new TestNotebook(today());
	mia.earn(12_00);
	mia.goal(100_00);
	const [teen, relative] = [await newPhone(), await newPhone()];
	await familyOfTwo(parent, teen, mia.notebook, { goals: ['Headphones'] });
	await button(parent, 'Back').click();
	await joinAsRelative(relative, await invite(parent, 'relative'));
	await expect(text(relative, 'Headphones')).toBeVisible();

	await openTab(parent, 'Settings');
	await button(parent, 'Delete family').click();
	await button(parent, 'Delete').click();
	await expect(button(parent, /^Create a family/)).toBeVisible();
	await expect(text(relative, 'This link no longer works')).toBeVisible();
	await expect(text(teen, 'This phone is no longer in the family')).toBeVisible();
	await expect(balance(teen)).toContainText('€12.00');
});
