import { addDays, addMonths } from '@/src/domain/calendar';
import { LANGUAGE_TAGS } from '@/src/i18n/languages';
import { TestNotebook } from '@/test/test-notebook';

import { showIn } from './support/language';
import { openNotebook, today } from './support/notebook';
import {
	addSpend,
	balance,
	button,
	field,
	openTab,
	startAlone,
	tapKeys,
	text,
} from './support/steps';
import { expect, test } from './support/test';

test('check 1: a first spend of 4.50 in Food shows on Home and in Transactions', async ({
	page,
}) => {
	await startAlone(page);
	await expect(text(page, 'No entries yet')).toBeVisible();
	await addSpend(page, 'Food', '4.50');
	await expect(text(page, 'Added Food €4.50')).toBeVisible();
	await expect(balance(page)).toContainText('−€4.50');

	await page.reload();
	await openTab(page, 'Transactions');
	await expect(button(page, /Food.*−€4\.50/)).toBeVisible();
});

test('a repeat takes one tap, and Undo takes back only that one', async ({ page }) => {
	await startAlone(page);
	await addSpend(page, 'Transport', '1.8', 'Bus');
	await addSpend(page, 'Transport', '1.8', 'Bus');
	await button(page, 'Bus €1.80').click();
	await expect(balance(page)).toContainText('−€5.40');
	await button(page, 'Undo').click();
	await expect(balance(page)).toContainText('−€3.60');
});

test('income through "+" takes three taps, and a double tap on Save does nothing more', async ({
	page,
}) => {
	await startAlone(page);
	await button(page, 'Add transaction').click();
	await page.getByRole('radio', { name: 'Income' }).click();
	await tapKeys(page, '20');
	await button(page, 'Save').dblclick({ delay: 40 });
	await expect(balance(page)).toHaveText('Balance€20.00');
	await expect(page).toHaveURL('/');
});

for (const [width, height] of [
	[320, 568],
	[360, 640],
	[375, 647],
])
	test(`on a screen of ${width} by ${height}, the keypad does not hide the date or the note`, async ({
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await startAlone(page);
		await button(page, 'Food').click();
		for (const part of [button(page, 'Today'), field(page, 'Note'), button(page, 'Save')])
			await expect(part).toBeInViewport({ ratio: 1 });
	});

test('a short screen does not push Spend and Income off centre', async ({ page }) => {
	await page.setViewportSize({ width: 376, height: 560 });
	await openNotebook(page, new TestNotebook(today()).notebook, '/entry');
	const { x, width } = (await page.getByRole('radiogroup', { name: 'Type' }).boundingBox())!;
	expect(x + width / 2).toBe(188);
});

test('no language puts Spend and Income on two lines, which would hide the note', async ({
	page,
}) => {
	await openNotebook(page, new TestNotebook(today()).notebook, '/entry');
	await button(page, 'Save').waitFor();
	for (const width of [320, 360]) {
		await page.setViewportSize({ width, height: 568 });
		for (const language of LANGUAGE_TAGS) {
			await showIn(page, language);
			await expect(page.getByRole('radiogroup').first(), `${language} at ${width}`).toHaveCSS(
				'height',
				'44px'
			);
		}
	}
});

test('Save does not leave a long note’s error hidden behind the keypad', async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await startAlone(page);
	await button(page, 'Food').click();
	await tapKeys(page, '4');
	await field(page, 'Note').fill('a'.repeat(201));
	await button(page, 'Save').click();
	await expect(button(page, '4')).toBeVisible();
	await expect(text(page, /^Too long/)).toBeInViewport({ ratio: 1 });
});

test('a bill is split from a hardware keyboard, and Enter saves it', async ({ page }) => {
	await startAlone(page);
	await button(page, 'Food').click();
	await button(page, 'Save').waitFor();
	await page.keyboard.type('24,59');
	await page.keyboard.press('Backspace');
	await page.keyboard.type('/3');
	await page.keyboard.press('Enter');
	await expect(balance(page)).toContainText('−€8.17');
});

test('a pasted amount is taken, and one that could mean two things is not', async ({
	page,
	context,
}) => {
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await openNotebook(page, new TestNotebook(today()).notebook, '/entry');
	await button(page, 'Save').waitFor();
	const paste = async (pasted: string) => {
		await page.evaluate((words) => navigator.clipboard.writeText(words), pasted);
		await page.keyboard.press('ControlOrMeta+v');
	};
	await paste('€ 1.234,50');
	await paste('4.5.0');
	await expect(page.getByRole('alert')).toHaveText('That doesn’t look like an amount');
	await expect(text(page, '€1,234.50')).toBeVisible();
});

test('each limit has its message, and nothing past one is saved', async ({ page }) => {
	await startAlone(page);
	await button(page, 'Add').click();
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText('Enter an amount');
	await tapKeys(page, '1000000.01');
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText('The most you can enter is €1,000,000');
	await button(page, 'Erase').click();

	await button(page, 'Today').click();
	await page.getByLabel('Another day').fill(addDays(addMonths(today(), 12), 1));
	await button(page, 'Done').click();
	await expect(page.getByRole('alert')).toHaveText(/or earlier$/);
	await button(page, 'Yesterday').click();
	await expect(page.getByRole('dialog')).toBeHidden();

	await page.getByRole('textbox', { name: 'Note' }).fill('x'.repeat(201));
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText('Too long: 201 of 200 characters');
	await button(page, 'Close').click();
	await button(page, 'Leave').click();
	await expect(text(page, 'No entries yet')).toBeVisible();
});

test('a note completes from an earlier one, and income goes into a goal', async ({ page }) => {
	const teen = new TestNotebook(today());
	teen.earn(35_00, { note: 'Babysitting' });
	teen.goal(100_00);
	await openNotebook(page, teen.notebook, '/entry');
	await page.getByRole('radio', { name: 'Income' }).click();
	await tapKeys(page, '15');
	await page.getByRole('textbox', { name: 'Note' }).fill('bab');
	await button(page, 'Babysitting').click();
	await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Babysitting');
	await button(page, 'Goal').click();
	await page.getByRole('radio', { name: /Headphones/ }).click();
	await button(page, 'Save').click();
	await expect(text(page, '€15.00 in goals · €35.00 free to spend')).toBeVisible();
});

test('an entry is edited, and deleted only after asking', async ({ page }) => {
	const teen = new TestNotebook(today());
	const address = `/entry?id=${teen.spend(4_50)}`;
	await openNotebook(page, teen.notebook, address);
	await tapKeys(page, '+1');
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('−€5.50');

	await page.goto(address);
	await tapKeys(page, '7');
	await expect(text(page, '€7')).toBeVisible();
	await button(page, 'Delete').click();
	await button(page, 'Cancel').click();
	await button(page, 'Delete').click();
	await button(page.getByRole('dialog'), 'Delete').click();
	await expect(text(page, 'No entries yet')).toBeVisible();
});

test('a count sets the balance, and stays true when yesterday is filled in', async ({ page }) => {
	await startAlone(page);
	await text(page, 'Count my money').click();
	await tapKeys(page, '80');
	await button(page, 'Save').click();
	await addSpend(page, 'Food', '4.5');
	await expect(button(page, /^In ·/)).toContainText('€0.00');

	await button(page, 'Games').click();
	await tapKeys(page, '9');
	await button(page, 'Today').click();
	await button(page, 'Yesterday').click();
	await button(page, 'Save').click();
	await expect(page.getByRole('status')).toContainText('before your last count');
	await expect(balance(page)).toContainText('€75.50');
});

test('a count is compared with today’s money, not with what is dated later', async ({ page }) => {
	const teen = new TestNotebook(today());
	teen.earn(50_00);
	teen.spend(20_00, { date: addDays(today(), 5) });
	await openNotebook(page, teen.notebook, '/count');
	await tapKeys(page, '49');
	await expect(text(page, '€1.00 less than your notebook says')).toBeVisible();
});

test('using a far category does not leave the most used ones scrolled out of sight', async ({
	page,
}) => {
	await startAlone(page);
	await addSpend(page, 'School', '3');
	await expect(button(page, 'School')).toBeInViewport();
	await expect(button(page, 'Food')).toBeInViewport();
});
