import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { addMonths } from '@/src/domain/calendar';
import { updateProfile } from '@/src/domain/profile';
import arabic from '@/src/i18n/locales/ar.json';
import { TestNotebook } from '@/test/test-notebook';

import { download } from './support/download';
import { openNotebook, today } from './support/notebook';
import { button, choose, openTab, text } from './support/steps';
import { expect, test } from './support/test';

/** The same proportions whatever `times` is, under that person's own name, goal name and notes. */
function notebookOf(name: string, times: number) {
	const teen = new TestNotebook(today());
	const date = addMonths(today(), -2);
	teen.run(updateProfile({ displayName: name }));
	teen.earn(41_00 * times, { date, note: name });
	teen.spend(11_91 * times, { note: name });
	teen.spend(9_99 * times, { categoryId: teen.category('games') });
	teen.spend(9_99 * times, { categoryId: teen.category('school') });
	const goal = teen.goal(100_00 * times, { name: `${name}’s bike` });
	teen.deposit(goal, 13_00 * times, date);
	teen.deposit(goal, 8_00 * times);
	return teen.notebook;
}

const showAmounts = (page: Page) => page.getByRole('switch', { name: 'Show amounts' });
const preview = (page: Page) => page.getByRole('img', { name: /^Your picture/ });

async function everyPicture(page: Page) {
	const both = async () => {
		await expect(showAmounts(page)).not.toBeChecked();
		await expect(preview(page)).toContainText('•••');
		expect(await preview(page).innerHTML()).not.toContain('€');
		const masked = await download(page, 'Share picture');
		await showAmounts(page).click();
		await expect(preview(page)).not.toContainText('•••');
		const shown = await download(page, 'Share picture');
		await expect(showAmounts(page)).not.toBeChecked();
		return { masked, shown };
	};

	const pictures = [];
	await button(page, 'Share').click();
	for (const chart of ['Spending', 'In and out', 'Savings']) {
		await choose(page, chart);
		pictures.push(await both());
	}
	await button(page, 'Back').click();

	await openTab(page, 'Goals');
	await text(page, /’s bike/).click();
	await button(page, 'Share').click();
	pictures.push(await both());

	await page.goto('/export');
	await choose(page, 'Image');
	await choose(page, 'Everything');
	await button(page, 'Preview').click();
	return [...pictures, await both()];
}

test('check 9: a shared picture gives away no amount or name, unless "Show amounts" is on', async ({
	page,
	newPhone,
}) => {
	test.slow();
	const richer = await newPhone();
	await openNotebook(page, notebookOf('Mia', 1), '/charts');
	await openNotebook(richer, notebookOf('Leonardo', 137), '/charts');
	const [mine, theirs] = await Promise.all([everyPicture(page), everyPicture(richer)]);

	for (const [index, { masked, shown }] of mine.entries()) {
		const other = theirs[index]!;
		expect(await sharp(masked.bytes).metadata()).toMatchObject({
			format: 'png',
			width: 1080,
			height: 1350,
		});
		expect(masked.name).toBe(other.masked.name);
		expect(masked.bytes.equals(other.masked.bytes), masked.name).toBe(true);
		expect(shown.bytes.equals(other.shown.bytes), shown.name).toBe(false);
	}
});

test('the PNG is the preview, in the app’s typeface', async ({ page }) => {
	await openNotebook(page, notebookOf('Mia', 1), '/share');
	await choose(page, 'In and out');
	const { bytes } = await download(page, 'Share picture');

	// The title is all that this strip holds, and another typeface would change its width.
	const titleWidth = async (png: Buffer) => {
		const strip = sharp(png)
			.resize(1080)
			.extract({ left: 60, top: 80, width: 960, height: 95 });
		return (
			await sharp(await strip.toBuffer())
				.trim({ threshold: 90 })
				.toBuffer({ resolveWithObject: true })
		).info.width;
	};
	expect(
		Math.abs((await titleWidth(bytes)) - (await titleWidth(await preview(page).screenshot())))
	).toBeLessThan(8);
});

/** Coarse enough that the two ways of drawing a letter's edges look alike. */
const thumbnail = (png: Buffer) => sharp(png).resize(60, 75).removeAlpha().raw().toBuffer();

/** Lifts the picture out of the preview that shrinks it, for as long as a screenshot takes. */
async function atFullSize(shown: Locator): Promise<Buffer> {
	const picture = shown.locator('> * > *');
	await picture.evaluate((element: HTMLElement) => {
		element.popover = 'manual';
		element.showPopover();
	});
	const png = await picture.screenshot();
	await picture.evaluate((element) => element.removeAttribute('popover'));
	return png;
}

test('no picture loses a style, or its direction, on its way into the PNG', async ({ page }) => {
	test.slow();
	await page.setViewportSize({ width: 540, height: 900 });
	const { spending, savings, share } = arabic.charts;
	const mine = notebookOf('Mia', 1);
	const expectAlike = async () => {
		const shown = page.getByRole('img', { name: share.previewHidden });
		const { name, bytes } = await download(page, share.action);
		const [made, seen] = await Promise.all([bytes, await atFullSize(shown)].map(thumbnail));
		const gaps = made!.map((level, index) => Math.abs(level - seen![index]!));
		expect(Math.max(...gaps), name).toBeLessThan(48);
	};

	await openNotebook(page, { ...mine, profile: { ...mine.profile, language: 'ar' } }, '/share');
	for (const chart of [spending, share.inAndOut, savings]) {
		await choose(page, chart);
		await expectAlike();
	}
	for (const picture of [
		`goal&goal=${mine.goals.all()[0]!.id}`,
		`summary&from=2020-01-01&to=${today()}`,
	]) {
		await page.goto(`/share?picture=${picture}`);
		await expectAlike();
	}
});
