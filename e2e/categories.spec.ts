import type { Page } from '@playwright/test';

import { TestNotebook } from '@/test/test-notebook';

import { dayList } from './support/day-list';
import { openNotebook, today } from './support/notebook';
import { balance, button, field, openTab, tapKeys, text } from './support/steps';
import { expect, test } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function editFood(page: Page) {
	const teen = new TestNotebook(today());
	teen.spend(450, { note: 'Lunch' });
	teen.spend(550, { note: 'Pizza' });
	await openNotebook(page, teen.notebook, '/settings');
	await button(page, /^Categories/).click();
	await button(page, 'Food').click();
}

async function backTo(page: Page, tab: string) {
	await button(page, 'New category').waitFor();
	await button(page, 'Back').click();
	await openTab(page, tab);
}

test('check 4: deleting a category in use asks for a replacement, which takes every entry', async ({
	page,
}) => {
	await editFood(page);
	await button(page, 'Delete').click();
	await expect(text(page, 'Which category should take its entries?')).toBeVisible();
	await radio(page, 'Snacks').click();
	await expect(text(page, '2 entries will move to “Snacks”.')).toBeVisible();
	await button(page, 'Move and delete').click();
	await expect(button(page, 'Snacks')).toBeVisible();
	await expect(button(page, 'Food')).toHaveCount(0);

	await backTo(page, 'Transactions');
	await expect(dayList(page).getByRole('button')).toHaveText([/Snacks/, /Snacks/]);
});

test('a limit shows on Home and while entering, and never blocks overspending', async ({
	page,
}) => {
	await editFood(page);
	await field(page, 'Monthly limit').fill('30');
	await button(page, 'Save').click();
	await expect(text(page, '€10 of €30 this month')).toBeVisible();

	await backTo(page, 'Home');
	const food = button(page, /^Food\s*€20 left/);
	await expect(food.locator('circle[stroke-dasharray]')).toBeVisible();
	await food.click();
	await tapKeys(page, '2');
	await expect(text(page, 'Food: €18.00 left of the month’s limit')).toBeVisible();
	await tapKeys(page, '5');
	await expect(text(page, 'Food: €5.00 over the month’s limit')).toBeVisible();
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('−€35.00');
	await expect(text(page, '€5 over')).toBeVisible();
});

test('a category made while entering is chosen, and the amount is still there', async ({
	page,
}) => {
	await openNotebook(page, new TestNotebook(today()).notebook, '/entry');
	await tapKeys(page, '12');
	await button(page, 'All').click();
	await button(page, 'New category').click();
	await button(page, 'Change icon').click();
	await field(page, 'Search').fill('DOG');
	await radio(page, 'Dog').click();
	await radio(page, 'Teal').click();
	await button(page, 'Save').click();
	await expect(text(page, 'This can’t be empty')).toBeVisible();
	await field(page, 'Name').fill('Rex');
	await button(page, 'Save').click();

	await expect(radio(page, 'Rex')).toBeChecked();
	await button(page, 'Save').click();
	await openTab(page, 'Transactions');
	await expect(dayList(page).getByRole('button')).toHaveText(['Rex−€12.00']);
});

test('an archived category leaves Home until it is restored', async ({ page }) => {
	await editFood(page);
	await button(page, /^Archive/).click();
	await backTo(page, 'Home');
	await expect(button(page, 'Transport')).toBeVisible();
	await expect(button(page, 'Food')).toHaveCount(0);

	await openTab(page, 'Settings');
	await button(page, /^Categories/).click();
	await button(page, 'Food').click();
	await button(page, /^Restore/).click();
	await backTo(page, 'Home');
	await expect(button(page, 'Food')).toBeVisible();
});
