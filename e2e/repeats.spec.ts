import type { Page } from '@playwright/test';

import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { repeatEntry } from '@/src/domain/schedules/repeats';
import { TestNotebook } from '@/test/test-notebook';

import { fixToday, openNotebook } from './support/notebook';
import { backHome, balance, button, openSetting, startAlone, tapKeys, text } from './support/steps';
import { expect, test } from './support/test';

const WEEK_MS = 7 * 86_400_000;

test.beforeEach(fixToday);

/** €26 in hand, and €6 for the gym every Sunday. */
function gymGoer() {
	const teen = new TestNotebook();
	teen.earn(32_00);
	const first = teen.spend(6_00, { note: 'Gym', date: '2027-01-03' });
	teen.run(repeatEntry(teen.notebook.entries.get(first)!, 'weekly'));
	return teen;
}

async function actOnGym(page: Page, item: RegExp) {
	await button(page, /^Gym/).click();
	await button(page.getByRole('dialog'), item).click();
}

test('an entry set to repeat is listed with its next date and yearly cost', async ({ page }) => {
	await startAlone(page);
	await button(page, 'Games').click();
	await tapKeys(page, '9.99');
	await button(page, 'Repeat').click();
	await page.getByRole('radio', { name: 'Every month' }).click();
	await button(page, 'Save').click();
	await openSetting(page, /^Repeating entries/);

	await expect(button(page, /^Games/)).toContainText(/Next: Mon,? 8 Feb/);
	await expect(page.getByTestId('yearly-spend')).toContainText('€119.88');
});

test('an edit changes later entries only, and stopping keeps them all', async ({ page }) => {
	await openNotebook(page, gymGoer().notebook);
	await openSetting(page, /^Repeating entries/);
	await actOnGym(page, /^Edit/);
	await page.getByRole('textbox', { name: 'Amount' }).fill('7');
	await button(page, 'Save').click();
	await expect(button(page, /^Gym/)).toContainText('€364 a year');

	await page.clock.fastForward(WEEK_MS);
	await expect(button(page, /^Gym/)).toContainText('17 Jan');
	await actOnGym(page, /^Stop/);
	await expect(text(page, 'Nothing repeats')).toBeVisible();
	await page.clock.fastForward(WEEK_MS);
	await backHome(page);
	await expect(balance(page)).toContainText('€19.00');
});

test('the weeks of a pause are not made up afterwards', async ({ page }) => {
	await openNotebook(page, gymGoer().notebook);
	await openSetting(page, /^Repeating entries/);
	await actOnGym(page, /^Pause/);
	await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();

	await page.clock.fastForward(3 * WEEK_MS);
	await actOnGym(page, /^Resume/);
	await expect(button(page, /^Gym/)).toContainText('31 Jan');
	await backHome(page);
	await expect(balance(page)).toContainText('€26.00');
});

test('the daily amount until pocket money leaves room for a repeat that comes first', async ({
	page,
}) => {
	const teen = gymGoer();
	teen.run(
		setOwnPocketMoney({
			mode: 'regular',
			period: 'weekly',
			amountMinor: 10_00,
			startDate: '2027-01-13',
		})
	);
	await openNotebook(page, teen.notebook);
	await expect(text(page, 'About €4 a day until pocket money')).toBeVisible();

	await openSetting(page, /^Repeating entries/);
	await actOnGym(page, /^Pause/);
	await backHome(page);
	await expect(text(page, 'About €5.20 a day until pocket money')).toBeVisible();
});
