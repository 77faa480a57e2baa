import type { Page } from '@playwright/test';

import { repeatEntry } from '@/src/domain/schedules/repeats';
import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { addSpend, balance, button, openTab, startAlone, tapKeys, text } from './support/steps';
import { expect, test } from './support/test';

/** What to press, words that only the screen it opens has, and the screens that open from there. */
type Way = [press: RegExp | RegExp[], shows: string | RegExp, ...further: Way[]];

const TABS: [tab: string, shows: string | RegExp, ...ways: Way[]][] = [
	[
		'Home',
		'Spend on',
		[/^Games$/, 'Income'],
		[/^Count my money$/, /^Count it all/],
		[/^Pocket money/, 'One-off'],
	],
	['Transactions', 'Month', [/^Gym/, 'Income'], [/^Import$/, 'Add a bank statement']],
	[
		'Goals',
		/saved in 1 goal/,
		[/^New goal$/, 'Target amount'],
		[
			/^Headphones/,
			'Contributions',
			[/^Withdraw$/, '÷'],
			[/^I bought it$/, 'What did it cost?'],
		],
	],
	['Charts', 'Income and spending', [/^Share$/, 'Show amounts']],
	[
		'Settings',
		'Appearance',
		[/^Categories/, 'Self-care', [/^Games/, 'Edit category']],
		[/^Repeating entries/, 'Spending a year', [[/^Gym/, /^Edit/], 'Amount']],
		[/^Reminders/, 'Remind me'],
	],
	[
		'Settings',
		'Appearance',
		[/^Backup/, 'Restore from file', [/^Create protected file$/, 'Choose a password']],
		[/^Export$/, 'Spreadsheet'],
		[/^Support development$/, /unlock/],
		[/^Help$/, /\?$/],
		[/^Privacy$/, /no ads/i],
	],
];

async function walk(page: Page, from: Way[1], [press, shows, ...further]: Way) {
	const address = page.url();
	for (const name of [press].flat()) await button(page, name).click();
	await expect(text(page, shows).first()).toBeVisible();
	await page.reload();
	await expect(text(page, shows).first()).toBeVisible();
	for (const way of further) await walk(page, shows, way);
	await page.goBack();
	await expect(text(page, from)).toBeVisible();
	await expect(page).toHaveURL(address);
}

for (const [tab, shows, ...ways] of TABS) {
	test(`reload and Back work from ${tab}, starting at "${ways[0]![1]}"`, async ({ page }) => {
		const teen = new TestNotebook(today());
		const gym = teen.spend(6_00, { note: 'Gym' });
		teen.run(repeatEntry(teen.notebook.entries.get(gym)!, 'weekly'));
		teen.deposit(teen.goal(20_00), 20_00);
		await openNotebook(page, teen.notebook, tab === 'Home' ? '/' : `/${tab.toLowerCase()}`);
		for (const way of ways) await walk(page, shows, way);
	});
}

test('Back and reload ask before losing what was typed, each time', async ({ page }) => {
	await startAlone(page);
	await openTab(page, 'Goals');
	await button(page, 'New goal').click();
	const name = page.getByRole('textbox', { name: 'Name' });
	await name.fill('Bike');

	await page.goBack();
	await button(page, 'Keep editing').click();
	await expect(page).toHaveURL('/goals/edit');
	const refused = page.waitForEvent('dialog').then((question) => question.dismiss());
	await page.evaluate(() => location.reload());
	await refused;
	await expect(name).toHaveValue('Bike');

	await page.goBack();
	await button(page, 'Leave').click();
	await expect(page).toHaveURL('/goals');
	await page.goBack();
	await expect(balance(page)).toBeVisible();
});

test('a browser that is slow to go back after Save does not close the next form', async ({
	page,
}) => {
	await page.addInitScript(() => {
		const go = History.prototype.go.bind(history);
		history.go = (delta) =>
			(globalThis.land = () =>
				new Promise((landed) => {
					navigation.addEventListener('navigatesuccess', landed);
					go(delta);
				}));
	});
	await startAlone(page);
	await addSpend(page, 'Food', '1');
	await button(page, 'Games').click();
	// Longer than the router waits.
	await page.waitForTimeout(300);
	await page.evaluate(() => land());

	await tapKeys(page, '2');
	await expect(page).toHaveURL(/^[^?]+\/entry/);
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('−€3.00');
});

test('Back does not leave a question open over another screen', async ({ page }) => {
	await startAlone(page);
	await openTab(page, 'Settings');
	await button(page, 'Erase everything').click();
	await page.goBack();
	await expect(page.getByRole('dialog')).toBeHidden();
	await expect(balance(page)).toBeVisible();
});

test('the address of a deleted count or contribution does not start a new one', async ({
	page,
}) => {
	const teen = new TestNotebook(today());
	const goalId = teen.goal(20_00);
	await openNotebook(page, teen.notebook, '/count?id=gone');
	await expect(text(page, 'Nothing here')).toBeVisible();
	await page.goto(`/goals/contribution?goal=${goalId}&id=gone`);
	await expect(text(page, 'Nothing here')).toBeVisible();
});

test('Back from a slice’s entries is the chart, not Home', async ({ page }) => {
	const teen = new TestNotebook(today());
	teen.spend(4_50);
	await openNotebook(page, teen.notebook);
	await openTab(page, 'Transactions');
	await openTab(page, 'Charts');
	await button(page, /^Food:/).click();
	await expect(text(page, '1 entry')).toBeVisible();
	await page.goBack();
	await expect(text(page, 'Income and spending')).toBeVisible();
});
