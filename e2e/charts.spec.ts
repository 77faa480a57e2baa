import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addMonths } from '@/src/domain/calendar';
import { saveCategory } from '@/src/domain/categories';
import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { button, openTab, tapKeys, text } from './support/steps';
import { familyOfTwo } from './support/teen';
import { expect, test } from './support/test';

function twoMonths(): TestNotebook {
	const mia = new TestNotebook(today());
	const date = addMonths(today(), -1);
	mia.earn(50_00, { date });
	mia.spend(12_00, { date, note: 'Old lunch' });
	mia.spend(30_00, { note: 'Pizza night' });
	mia.spend(10_00, { categoryId: mia.category('gifts'), note: 'Flowers' });
	mia.earn(25_00, { categoryId: mia.category('gifts'), note: 'From Gran' });
	mia.run(
		saveCategory({ ...mia.notebook.categories.get(mia.category('food'))!, limitMinor: 25_00 })
	);
	mia.deposit(mia.goal(100_00), 20_00, date);
	mia.deposit(mia.goal(350_00, { name: 'Bike' }), 7_00);
	return mia;
}

const plot = (page: Page, name: string) => page.getByRole('slider', { name });

async function touchLastMonth(page: Page, name: string): Promise<void> {
	const { width } = (await plot(page, name).boundingBox())!;
	await plot(page, name).click({ position: { x: (width * 10.5) / 12, y: 60 } });
}

test('empty charts lead to the first entry, and then show it', async ({ page }) => {
	await openNotebook(page, new TestNotebook(today()).notebook, '/charts');
	await expect(text(page, 'Nothing to chart yet')).toBeVisible();
	await expect(button(page, 'Share')).toBeHidden();
	await button(page, 'Add transaction').click();
	await tapKeys(page, '4.5');
	await button(page, 'Save').click();

	await expect(button(page, /: €4\.50, 100%$/)).toBeVisible();
});

test('a slice and a legend row open just the entries that they count', async ({ page }) => {
	await openNotebook(page, twoMonths().notebook, '/charts');
	await page
		.getByRole('img', { name: '€40.00 spent in all' })
		.click({ position: { x: 30, y: 30 } });
	await expect(text(page, 'Flowers')).toBeVisible();
	await expect(text(page, /Pizza night|From Gran/)).toHaveCount(0);

	await openTab(page, 'Charts');
	await button(page, 'Previous month').click();
	await button(page, 'Food: €12.00, 100%').click();
	await expect(text(page, 'Old lunch')).toBeVisible();
	await expect(text(page, /Pizza night|Flowers/)).toHaveCount(0);
});

test('bars and points are read by touch and by keyboard, for all goals or one', async ({
	page,
}) => {
	await openNotebook(page, twoMonths().notebook, '/charts');
	await touchLastMonth(page, 'Income and spending');
	await expect(page.getByText('€50.00', { exact: true })).toBeVisible();
	await plot(page, 'Income and spending').press('ArrowRight');
	await expect(plot(page, 'Income and spending')).toHaveAttribute(
		'aria-valuetext',
		/€25\.00 in, €40\.00 out/
	);

	await expect(plot(page, 'Savings')).toHaveAttribute('aria-valuetext', /€27\.00 saved/);
	await touchLastMonth(page, 'Savings');
	await expect(plot(page, 'Savings')).toHaveAttribute('aria-valuetext', /€20\.00 saved/);
	await button(page, 'All goals').click();
	await page.getByRole('radio', { name: 'Bike' }).click();
	await expect(plot(page, 'Savings')).toHaveAttribute('aria-valuetext', /€0\.00 saved/);
});

test('the month says what changed and which limit is passed', async ({ page }) => {
	await openNotebook(page, twoMonths().notebook, '/charts');

	await expect(
		text(page, '€28 more spent than by this time last month, especially on Food.')
	).toBeVisible();
	await expect(button(page, 'Food €5 over €30 of €25')).toBeVisible();
});

test('forty categories fold into five rows, and each can still be reached', async ({ page }) => {
	const mia = new TestNotebook(today());
	for (let place = 1; place <= 40; place++) {
		const id = randomUUID();
		mia.run(
			saveCategory({
				id,
				name: `Hobby ${place}`,
				icon: 'tag',
				colour: '#235C96',
				kind: 'spend',
			})
		);
		mia.spend(place * 100, { categoryId: id });
	}
	await openNotebook(page, mia.notebook, '/charts');

	await expect(button(page, /^Hobby/)).toHaveCount(4);
	await button(page, 'The rest: €666.00, 81%').click();
	await expect(button(page, /^Hobby/)).toHaveCount(40);
});

test('a parent’s charts, and the teen’s preview of them, hold nothing private', async ({
	page: parent,
	newPhone,
}) => {
	test.slow();
	const mia = twoMonths();
	mia.spend(99_00, { categoryId: mia.category('games'), shared: false });
	const teen = await newPhone();
	await familyOfTwo(parent, teen, mia.notebook, { history: 'All history', goals: ['Bike'] });
	await openTab(teen, 'Settings');
	await button(teen, /^See what my parents see/).click();

	for (const page of [parent, teen]) {
		await openTab(page, 'Charts');
		await expect(page.getByRole('img', { name: '€40.00 spent in all' })).toBeVisible();
		await expect(plot(page, 'Savings')).toHaveAttribute('aria-valuetext', /€7\.00 saved/);
		await expect(text(page, /^(Games|Limits)$/)).toHaveCount(0);
	}
});
