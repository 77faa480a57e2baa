import type { Page } from '@playwright/test';

import { largeNotebook } from '@/dev/sample/large-notebook';
import { addMonths, monthOf } from '@/src/domain/calendar';
import { updateProfile } from '@/src/domain/profile';
import { createFormats } from '@/src/i18n/formats';
import { TestNotebook } from '@/test/test-notebook';

import { blankPoints, dayList } from './support/day-list';
import { openNotebook, today } from './support/notebook';
import { button, openTab, tapKeys, text } from './support/steps';
import { expect, test } from './support/test';

const rows = (page: Page) => dayList(page).getByRole('button');
const row = (page: Page, words: string) => rows(page).filter({ hasText: words });
const total = (page: Page) => page.getByTestId('filtered-total');
const search = (page: Page) => page.getByRole('textbox', { name: 'Search notes or amounts' });
const earlier = addMonths(today(), -2);

function fourEntries() {
	const teen = new TestNotebook(today());
	teen.spend(320, { note: 'Café crème', date: earlier });
	teen.spend(450, { note: 'Lunch' });
	teen.spend(180, { note: 'Bus', categoryId: teen.category('transport') });
	teen.earn(3500, { note: 'Babysitting' });
	return teen.notebook;
}

async function choose(page: Page, filter: string, option: string) {
	await button(page, new RegExp(`^${filter}`)).click();
	await page.getByRole('radio', { name: option, exact: true }).click();
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function drag(page: Page, words: string, by: number) {
	await row(page, words).hover({ position: { x: 340, y: 30 } });
	const { y } = (await row(page, words).boundingBox())!;
	await page.mouse.down();
	await page.mouse.move(340 + by, y + 30, { steps: 20 });
	await page.mouse.up();
}

test('month, category and type narrow the list and its total', async ({ page }) => {
	await openNotebook(page, fourEntries(), '/transactions');
	await expect(rows(page)).toHaveCount(4);

	const { month } = createFormats('en-IE', 'EUR', today());
	await choose(page, 'Month', month(monthOf(today()), 'long', { year: 'always' }));
	await expect(total(page)).toHaveText('3 entries+€35.00−€6.30');
	await choose(page, 'Type', 'Spend');
	await expect(total(page)).toHaveText('2 entries−€6.30');
	await choose(page, 'Category', 'Food');
	await expect(rows(page)).toHaveText([/Lunch/]);
	await choose(page, 'Month', 'All months');
	await expect(total(page)).toHaveText('2 entries−€7.70');
});

test('a search is not held to the chosen month, nor to case or accents', async ({ page }) => {
	await openNotebook(page, fourEntries(), `/transactions?month=${monthOf(today())}`);
	await search(page).fill('CAFE');
	await expect(rows(page)).toHaveText([/Café crème/]);
	await search(page).fill('4,50');
	await expect(rows(page)).toHaveText([/Lunch/]);
	await search(page).fill('unicorn');
	await expect(text(page, 'Nothing found')).toBeVisible();
	await button(page, 'Show all').click();
	await expect(rows(page)).toHaveCount(4);
});

test('Home’s link filters each time it is followed, and a bad link filters nothing', async ({
	page,
}) => {
	await openNotebook(page, fourEntries(), '/transactions?month=soon&type=x&category=gone');
	for (let visit = 0; visit < 2; visit++) {
		await expect(rows(page)).toHaveCount(4);
		await openTab(page, 'Home');
		await text(page, /^In · /).click();
		await expect(rows(page)).toHaveText([/Babysitting/]);
		await button(page, 'Show all').click();
	}
});

test('a filter outlasts an edit, but gives way to a new entry that it would hide', async ({
	page,
}) => {
	await openNotebook(page, fourEntries(), '/transactions?type=spend');
	await search(page).fill('lunch');
	await expect(rows(page)).toHaveCount(1);
	await row(page, 'Lunch').click();
	await page.getByRole('textbox', { name: 'Note', exact: true }).fill('Late lunch');
	await button(page, 'Save').click();
	await expect(rows(page)).toHaveText([/Late lunch/]);

	await button(page, 'Add transaction').click();
	await tapKeys(page, '77');
	await button(page, 'Save').click();
	await expect(row(page, '€77.00')).toBeInViewport();
});

test('a long swipe deletes with Undo, and a short one neither deletes nor opens', async ({
	page,
}) => {
	await openNotebook(page, fourEntries(), '/transactions');
	await drag(page, 'Lunch', -40);
	await drag(page, 'Bus', -260);
	await expect(rows(page)).toHaveCount(3);
	await expect(row(page, 'Lunch')).toBeInViewport({ ratio: 1 });
	await button(page, 'Undo').click();
	await expect(row(page, 'Bus')).toBeInViewport({ ratio: 1 });
});

test('a finger swipes the other way in Hebrew, and can still scroll', async ({ newPhone }) => {
	const page = await newPhone({ hasTouch: true });
	const teen = new TestNotebook(today());
	for (let number = 10; number < 50; number++) teen.spend(100, { note: `Fare ${number}` });
	teen.run(updateProfile({ language: 'he' }));
	await openNotebook(page, teen.notebook, '/transactions');
	const { y } = (await row(page, 'Fare 49').boundingBox())!;
	const session = await page.context().newCDPSession(page);
	const stroke = async (from: { x: number; y: number }, across: number, down: number) => {
		for (let step = 0; step <= 10; step++) {
			await session.send('Input.dispatchTouchEvent', {
				type: step === 0 ? 'touchStart' : 'touchMove',
				touchPoints: [{ x: from.x + (across * step) / 10, y: from.y + (down * step) / 10 }],
			});
		}
		await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
	};

	await stroke({ x: 330, y: y + 30 }, -260, 0);
	await stroke({ x: 60, y: y + 94 }, 260, 0);
	await expect(row(page, 'Fare 48')).toHaveCount(0);
	await expect(row(page, 'Fare 49')).toBeInViewport({ ratio: 1 });
	await stroke({ x: 200, y: 600 }, 0, -300);
	await expect(row(page, 'Fare 49')).not.toBeInViewport();
});

test('a long press deletes without the gesture', async ({ page }) => {
	await openNotebook(page, fourEntries(), '/transactions');
	await row(page, 'Lunch').hover();
	await page.mouse.down();
	await button(page, 'Delete').waitFor();
	await page.mouse.up();
	await button(page, 'Delete').click();
	await expect(text(page, 'Entry deleted')).toBeVisible();
	await expect(rows(page)).toHaveCount(3);
});

test('a long list has no gaps, keeps its place behind other screens, and shows a new entry', async ({
	page,
}) => {
	await openNotebook(page, largeNotebook(50_000, today()), '/transactions');
	const offset = () => dayList(page).evaluate((list) => list.scrollTop);
	for (let jump = 0; jump < 6; jump++) {
		await expect.poll(() => dayList(page).evaluate(blankPoints)).toBe(0);
		await dayList(page).evaluate((list) => (list.scrollTop += 30_000));
	}
	await expect.poll(() => dayList(page).evaluate(blankPoints)).toBe(0);
	const place = await offset();
	expect(place).toBeGreaterThan(100_000);

	await button(page, 'Add transaction').click();
	await tapKeys(page, '1');
	await button(page, 'Close').click();
	await expect.poll(offset).toBe(place);
	expect(await rows(page).count()).toBeLessThan(80);

	const middleRow = () =>
		page.evaluate(() => document.elementFromPoint(5, innerHeight / 2)?.textContent);
	const seen = await middleRow();
	await openTab(page, 'Home');
	await openTab(page, 'Transactions');
	await expect.poll(middleRow).toBe(seen);

	await button(page, 'Add transaction').click();
	await tapKeys(page, '987');
	await button(page, 'Save').click();
	await expect(row(page, '€987.00')).toBeInViewport();
});

test('changing the filter while the list is scrolling does not crash it', async ({ page }) => {
	await openNotebook(page, largeNotebook(500, today()), '/transactions');
	for (let round = 0; round < 4; round++) {
		await dayList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
		await search(page).fill('bus');
		await dayList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
		await button(page, 'Show all').click();
	}
	await expect.poll(() => dayList(page).evaluate(blankPoints)).toBe(0);
});
