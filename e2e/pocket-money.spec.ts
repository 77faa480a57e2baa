import type { Page } from '@playwright/test';

import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import { TestNotebook } from '@/test/test-notebook';

import { fixToday, openNotebook } from './support/notebook';
import { balance, button, choose, field, openTab, startAlone, text } from './support/steps';
import { expect, test } from './support/test';

const setup = (page: Page) => button(page, /^Pocket money/);

test.beforeEach(fixToday);

/** €10 a week, last opened on the day that it began. */
function paidWeeklyFrom(startDate: string) {
	const teen = new TestNotebook(startDate);
	teen.run(
		setOwnPocketMoney({ mode: 'regular', period: 'weekly', amountMinor: 10_00, startDate })
	);
	teen.run(postDue);
	return teen;
}

test('check 5: one’s own 10 a week from 15 days ago makes three entries', async ({ page }) => {
	await startAlone(page);
	await setup(page).click();
	await page.getByRole('textbox', { name: 'Amount' }).fill('10');
	await page.getByLabel('Start date').fill('2026-12-24');
	await expect(text(page, '3 payments since 24 December 2026')).toBeVisible();
	await button(page, 'Save').click();
	await expect(setup(page)).toContainText('14 Jan');

	await page.reload();
	await expect(balance(page)).toContainText('€30.00');
	await openTab(page, 'Transactions');
	await page.getByRole('textbox', { name: /Search/ }).fill('10');
	await expect(button(page, /Pocket money.*\+€10\.00/)).toHaveCount(3);
});

test('pocket money arrives at midnight while the app is open', async ({ page }) => {
	await openNotebook(page, paidWeeklyFrom('2027-01-02').notebook);
	await expect(balance(page)).toContainText('€10.00');
	await expect(setup(page)).toContainText('Tomorrow');

	await page.clock.fastForward('12:00:00');
	await expect(balance(page)).toContainText('€20.00');
	await expect(setup(page)).toContainText('16 Jan');
});

test('30 missed weeks post 12, and the notice of the rest stays until it is closed', async ({
	page,
}) => {
	const notice = text(page, 'You were away a while, so 18 older payments were skipped.');
	await openNotebook(page, paidWeeklyFrom('2026-06-12').notebook);
	await expect(notice).toBeVisible();

	await page.reload();
	await expect(notice).toBeVisible();
	await expect(balance(page)).toContainText('€130.00');
	await button(page, 'Close').click();
	await expect(notice).toBeHidden();
});

test('a one-off pays once and then switches itself off', async ({ page }) => {
	await startAlone(page);
	await setup(page).click();
	await choose(page, 'One-off');
	await page.getByRole('textbox', { name: 'Amount' }).fill('25');
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('€25.00');

	await setup(page).click();
	await expect(page.getByRole('radio', { name: 'Disabled' })).toBeChecked();
});

test('One-off does not drop to a line of its own at 320 points', async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openNotebook(page, new TestNotebook().notebook, '/pocket-money');
	const modes = page.getByRole('radiogroup', { name: 'Pocket money' });
	await modes.waitFor();
	await page.evaluate(() => document.fonts.ready);
	await expect(modes).toHaveCSS('height', '44px');
});

test('each refused Save brings its first error into sight, from above or below', async ({
	page,
}) => {
	const teen = new TestNotebook();
	teen.goal(100_00);
	await page.setViewportSize({ width: 320, height: 568 });
	await openNotebook(page, teen.notebook, '/pocket-money');
	await page.getByRole('switch', { name: 'Save first' }).click();
	await choose(page, 'A fixed amount');
	await field(page, 'How much').fill('4.5.0');
	await button(page, 'Save').click();
	await expect(text(page, 'Enter an amount')).toBeInViewport({ ratio: 1 });
	await expect(field(page, 'Amount')).toBeInViewport({ ratio: 1 });

	await field(page, 'Amount').fill('10');
	await button(page, 'Save').click();
	await expect(text(page, 'That doesn’t look like an amount')).toBeInViewport({ ratio: 1 });
});

test('Save first puts a share of each payment into the goal, and stops at the target', async ({
	page,
}) => {
	const teen = paidWeeklyFrom('2027-01-08');
	teen.goal(100_00);
	teen.goal(8_00, { name: 'Book' });
	await openNotebook(page, teen.notebook);
	await setup(page).click();
	await page.getByRole('switch', { name: 'Save first' }).click();
	await button(page, /^Goal:/).click();
	await page.getByRole('radio', { name: 'Book' }).click();
	await choose(page, '50%');
	await expect(text(page, '€5 goes into the goal, and €5 is left to spend.')).toBeVisible();
	await button(page, 'Save').click();
	await expect(button(page, /^Book/)).toContainText('0%');

	await page.clock.fastForward(7 * 86_400_000);
	await expect(text(page, '€5.00 in goals · €15.00 free to spend')).toBeVisible();
	await page.clock.fastForward(14 * 86_400_000);
	await expect(text(page, '€8.00 in goals · €32.00 free to spend')).toBeVisible();
	await expect(button(page, /^Book/)).toContainText('Reached!');
});
