import type { Page } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';
import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { button, text } from './support/steps';
import { expect, test } from './support/test';

const scheduledTexts = (page: Page) =>
	page.evaluate(() => [
		...new Set([...standIns.notifications.scheduled.values()].map((each) => each.text)),
	]);
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

async function openReminders(page: Page) {
	const teen = new TestNotebook(today());
	const startDate = addDays(teen.today, 2);
	teen.run(
		setOwnPocketMoney({ mode: 'regular', amountMinor: 1000, period: 'weekly', startDate })
	);
	teen.goal(50_000, { name: '€500 for a secret', deadline: addDays(teen.today, 5) });
	await openNotebook(page, teen.notebook, '/settings');
	await button(page, /^Reminders\s*Off/).click();
}

test('reminders are scheduled when on, with no amounts or names, and all go when off', async ({
	page,
}) => {
	await openReminders(page);
	await expect(toggle(page, 'Remind me')).not.toBeChecked();
	expect(await scheduledTexts(page)).toEqual([]);

	await toggle(page, 'Remind me').click();
	await expect(text(page, 'It’s pocket-money day.')).toBeVisible();
	await toggle(page, 'Evening nudge').click();
	await expect
		.poll(() => scheduledTexts(page))
		.toEqual([
			'It’s pocket-money day.',
			'A goal’s deadline is tomorrow.',
			'Spent anything today? Add it while you remember.',
		]);

	await toggle(page, 'Remind me').click();
	await expect.poll(() => scheduledTexts(page)).toEqual([]);
});

test('a refused permission is explained, and nothing is scheduled', async ({ page }) => {
	await openReminders(page);
	await page.evaluate(() => (standIns.notifications.allowed = false));
	await toggle(page, 'Remind me').click();
	await expect(button(page, 'Open settings')).toBeVisible();
	expect(await scheduledTexts(page)).toEqual([]);
});

test('a browser says that it cannot deliver reminders, and offers no switch', async ({ page }) => {
	await page.addInitScript(() => (globalThis.standIns = { notifications: undefined }));
	await openReminders(page);
	await expect(text(page, 'Reminders need the phone app')).toBeVisible();
	await expect(page.getByRole('switch')).toHaveCount(0);
});
