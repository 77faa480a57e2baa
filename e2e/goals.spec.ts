import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { TestNotebook } from '@/test/test-notebook';

import { fixToday, openNotebook } from './support/notebook';
import {
	backHome,
	balance,
	button,
	field,
	openTab,
	startAlone,
	tapKeys,
	text,
	upload,
} from './support/steps';
import { expect, test } from './support/test';

const saved = (page: Page) => page.getByTestId('goal-saved').filter({ visible: true });

test.beforeEach(fixToday);

/** €60 of €100, saved €20 a month, out of a balance of €120. */
function saver(fields = {}) {
	const teen = new TestNotebook();
	teen.earn(120_00);
	const goalId = teen.goal(100_00, fields);
	for (const day of ['2026-11-09', '2026-12-07', '2027-01-04']) teen.deposit(goalId, 20_00, day);
	return { teen, goalId };
}

async function openGoal(page: Page, teen: TestNotebook) {
	await openNotebook(page, teen.notebook, '/goals');
	await button(page, /^Headphones/).click();
}

async function move(
	page: Page,
	action: 'Add contribution' | 'Withdraw',
	amount: string,
	day?: string
) {
	await button(page, action).click();
	await tapKeys(page, amount);
	if (day) {
		await button(page, 'Today').click();
		await page.getByLabel('Another day').fill(day);
		await button(page, 'Done').click();
	}
	await button(page, action).click();
	await expect(button(page, 'Erase')).toBeHidden();
}

async function fromMenu(page: Page, item: string | RegExp) {
	await button(page, 'More').click();
	await button(page.getByRole('dialog'), item).click();
}

test('check 2: a goal with no deposits shows 0% and no date', async ({ page }) => {
	await startAlone(page);
	await openTab(page, 'Goals');
	await button(page, 'New goal').click();
	await field(page, 'Name').fill('Headphones');
	await field(page, 'Target amount').fill('100');
	await button(page, 'Save').click();

	await expect(button(page, /^Headphones/)).toHaveAccessibleName(
		'Headphones €0 of €100 0% Not enough savings yet'
	);
});

test('check 3: 20 in each of three months leaves two months to go', async ({ page }) => {
	const teen = new TestNotebook();
	teen.goal(100_00);
	await openGoal(page, teen);
	await move(page, 'Add contribution', '20', '2026-11-08');
	await move(page, 'Add contribution', '20', '2026-12-08');
	await move(page, 'Add contribution', '20');
	await expect(text(page, 'At this pace, yours around 8 March')).toBeVisible();

	await button(page, 'Back').click();
	await expect(button(page, /^Headphones/)).toHaveAccessibleName(
		'Headphones €60 of €100 60% Around 8 March'
	);
});

test('a deadline before the estimate is behind, and saving more brings the date nearer', async ({
	page,
}) => {
	await openGoal(page, saver().teen);
	await fromMenu(page, 'Edit');
	await page.getByRole('switch', { name: 'Deadline' }).click();
	await page.getByLabel('Date', { exact: true }).fill('2027-02-05');
	await button(page, 'Save').click();
	await expect(text(page, 'Behind. Save €10 a week to make it by 5 February.')).toBeVisible();

	await expect(text(page, '14 February, 3 weeks sooner')).toBeVisible();
	await button(page, 'Save more').click();
	await expect(text(page, '€4 more a week')).toBeVisible();
	await expect(text(page, '10 February, 4 weeks sooner')).toBeVisible();
});

test('a goal is reached, celebrated once, and active again after a withdrawal', async ({
	page,
}) => {
	await openGoal(page, saver().teen);
	await move(page, 'Add contribution', '40');
	await expect(page.getByTestId('confetti')).toBeAttached();

	await button(page, 'Back').click();
	await button(page, /^Headphones.*Reached!/).click();
	await expect(button(page, 'I bought it')).toBeVisible();
	await expect(page.getByTestId('confetti')).not.toBeAttached();

	await move(page, 'Withdraw', '0.01');
	await expect(saved(page)).toContainText('€99.99');
	await expect(button(page, 'I bought it')).toBeHidden();
});

test('buying for less than was saved records one spend and frees the rest', async ({ page }) => {
	const { teen, goalId } = saver();
	teen.deposit(goalId, 40_00);
	await openGoal(page, teen);
	await button(page, 'I bought it').click();
	await tapKeys(page, '95');
	await button(page, 'I bought it').click();
	await expect(text(page, 'Bought on 8 January')).toBeVisible();

	await backHome(page);
	await expect(balance(page)).toContainText('€25.00');
	await expect(text(page, /in goals/)).toBeHidden();
});

test('a contribution is corrected or deleted, and a linked one opens its entry', async ({
	page,
}) => {
	const { teen, goalId } = saver();
	teen.earn(15_00, { goalId, note: 'Dog walking' });
	await openGoal(page, teen);

	await button(page, /4 January/).click();
	await tapKeys(page, '+5');
	await button(page, 'Save').click();
	await expect(saved(page)).toContainText('€80');

	await button(page, /7 December/).click();
	await button(page, 'Delete').click();
	await button(page.getByRole('dialog'), 'Delete').click();
	await expect(saved(page)).toContainText('€60');

	await button(page, /Dog walking/).click();
	await expect(page).toHaveURL(/\/entry\?id=/);
	await tapKeys(page, '-5');
	await button(page, 'Save').click();
	await expect(saved(page)).toContainText('€55');
});

test('a goal is archived, restored, deleted, and brought back by Undo', async ({ page }) => {
	await openGoal(page, saver().teen);
	await fromMenu(page, 'Archive €60 becomes free to spend.');
	await button(page, 'Back').click();
	await expect(text(page, 'Saving for something?')).toBeVisible();

	await button(page, /^Archived/).click();
	await button(page, /^Headphones/).click();
	await button(page, 'Restore').click();
	await expect(button(page, 'Add contribution')).toBeVisible();

	await fromMenu(page, 'Delete');
	await button(page.getByRole('dialog', { name: 'Delete this goal?' }), 'Delete').click();
	await expect(text(page, 'Goal deleted')).toBeVisible();
	await button(page, 'Undo').click();
	await expect(text(page, '€60.00 saved in 1 goal')).toBeVisible();
});

test('thousands of contributions are not all drawn, even after the keypad has covered them', async ({
	page,
}) => {
	const { teen } = saver();
	const [first] = teen.notebook.contributions.all();
	const contributions = Array.from({ length: 3000 }, () => ({
		...first!,
		id: crypto.randomUUID(),
		amountMinor: 1,
	}));
	teen.run(() => ({ put: { contributions } }));
	await openGoal(page, teen);
	await move(page, 'Add contribution', '1');

	await expect(saved(page)).toContainText('€91');
	await expect(button(page, /^You saved/).first()).toBeVisible();
	expect(await button(page, /^You saved/).count()).toBeLessThan(60);
});

test('a photo is kept small, upright and without its location, and a false one is refused', async ({
	page,
}) => {
	const choose = (buffer: Buffer) =>
		upload(page, 'Photo', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
	// Noise compresses worst. The camera was on its side, so the white left edge is really the top.
	const noise = { type: 'gaussian', mean: 128, sigma: 90 } as const;
	const photo = await sharp({
		create: { width: 800, height: 600, channels: 3, background: 'grey', noise },
	})
		.composite([
			{
				input: { create: { width: 200, height: 600, channels: 3, background: 'white' } },
				gravity: 'west',
			},
		])
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
		.jpeg({ quality: 100 })
		.toBuffer();

	await openGoal(page, saver().teen);
	await fromMenu(page, 'Edit');
	await choose(Buffer.from('not a picture'));
	await expect(page.getByRole('alert')).toContainText('Couldn’t use that picture');
	await choose(photo);
	await expect(button(page, 'Remove photo')).toBeVisible();
	await button(page, 'Save').click();
	await expect(button(page, 'More')).toBeVisible();
	await page.reload();

	const stored = sharp(
		Buffer.from(
			await page
				.locator('img[src^="blob:"]')
				.last()
				.evaluate(async (image: HTMLImageElement) => [
					...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
				])
		)
	);
	const { format, width, height, size, exif } = await stored.metadata();
	expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 512, height: 512 });
	expect(size).toBeLessThan(200_000);
	const topRight = await stored
		.extract({ left: 480, top: 8, width: 8, height: 8 })
		.raw()
		.toBuffer();
	expect(Math.min(...topRight)).toBeGreaterThan(240);
});
