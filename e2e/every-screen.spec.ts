import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { LANGUAGE_TAGS } from '@/src/i18n/languages';
import palette from '@/src/theme/palette.json';

import { setTextSize, showIn } from './support/language';
import { startAlone, text } from './support/steps';
import { expect, test } from './support/test';
import { misfits } from './support/text-fit';
import { TOURS_ALONE } from './support/tours/alone';
import { TOURS_IN_A_FAMILY } from './support/tours/family';
import { stillness, walk } from './support/tours/tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALLEST_PHONE = { width: 320, height: 640 };

test.use({ viewport: SMALLEST_PHONE, contextOptions: { reducedMotion: 'reduce' } });

async function* violations(page: Page) {
	// `AxeBuilder` loads axe anew for each run, which takes longer than the run.
	if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
	await showIn(page, 'en');
	for (const colorScheme of ['dark', 'light'] as const) {
		await page.emulateMedia({ colorScheme });
		const canvas = Buffer.from(palette[colorScheme].canvas.slice(1), 'hex').join(', ');
		await expect(page.locator('main')).toHaveCSS('background-color', `rgb(${canvas})`);
		const found = await page.evaluate(
			async (runOnly) =>
				(await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
			WCAG_22_AA
		);
		for (const { id, nodes } of found)
			for (const { html, failureSummary } of nodes)
				yield `${colorScheme}, ${id}: ${html}\n${failureSummary}`;
	}
}

/** The tab bar drops its labels only after measuring them, a few frames later. */
async function settledMisfits(page: Page) {
	if ((await page.evaluate(misfits)).length === 0) return [];
	await page.evaluate(stillness);
	return page.evaluate(misfits);
}

async function* misfitsInEachLanguage(page: Page) {
	for (const language of LANGUAGE_TAGS) {
		await showIn(page, language);
		for (const misfit of await settledMisfits(page)) yield `${language}, ${misfit}`;
	}
	await setTextSize(page, '200%');
	await showIn(page, 'de');
	// A field's one line can't wrap, and its icon and name still say what it is for.
	for (const misfit of await settledMisfits(page))
		if (!misfit.startsWith('placeholder')) yield `de at 200%, ${misfit}`;
	await setTextSize(page, '100%');
}

for (const { name, start, stops } of [...TOURS_IN_A_FAMILY, ...TOURS_ALONE]) {
	test(`${name}: every screen meets WCAG 2.2 AA, and fits 320 points in every language`, async ({
		page,
		newPhone,
	}) => {
		test.slow();
		await start(page, newPhone);
		for await (const stop of walk(page, stops)) {
			const faults = [];
			for await (const fault of misfitsInEachLanguage(page)) faults.push(fault);
			for await (const fault of violations(page)) faults.push(fault);
			expect.soft(faults, stop).toEqual([]);
		}
	});
}

test('text that is cut off, sticks out or breaks inside a word is noticed', async ({ page }) => {
	await startAlone(page);
	const spoil = (words: string, css: string) =>
		text(page, words).evaluate((element, added) => (element.style.cssText += added), css);
	await spoil('Balance', 'width: 20px');
	await spoil('Spend on', 'translate: 280px');
	await spoil('No entries yet', 'width: 90px; height: 26px; overflow: hidden');
	expect(await page.evaluate(misfits)).toEqual([
		'broken inside a word: “Balance”',
		'sticks out: “Spend on”',
		'cut off: “No entries yet”',
	]);
});
