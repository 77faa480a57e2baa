import type { Locator } from '@playwright/test';

import arabic from '@/src/i18n/locales/ar.json';
import german from '@/src/i18n/locales/de.json';
import hebrew from '@/src/i18n/locales/he.json';
import portuguese from '@/src/i18n/locales/pt-BR.json';
import chinese from '@/src/i18n/locales/zh-Hans.json';

import { balance, button, openTab, text } from './support/steps';
import { expect, test } from './support/test';

const leftOf = async (locator: Locator) => (await locator.boundingBox())!.x;

/** Its characters as they stand on the screen, from left to right. */
const asDrawn = (line: Locator) =>
	line.evaluate(({ firstChild, textContent }) => {
		const range = document.createRange();
		const places = textContent.split('').map((character, index) => {
			range.setStart(firstChild!, index);
			range.setEnd(firstChild!, index + 1);
			return { character, box: range.getBoundingClientRect() };
		});
		return places
			.filter(({ box }) => box.width > 0)
			.sort((a, b) => a.box.x - b.box.x)
			.map(({ character }) => character)
			.join('');
	});

test('a change of language applies at once, fetches only that language, and lasts', async ({
	newPhone,
}) => {
	const page = await newPhone({ locale: 'en-DE' });
	const fetched = new Set<string>();
	page.on('request', (request) => fetched.add(request.url().replace(/.*\/|-\w+\.js$/g, '')));
	await page.goto('/');
	await button(page, /^Use alone/).click();
	await openTab(page, 'Settings');
	await button(page, /^Language/).click();
	await page.getByRole('textbox', { name: 'Search' }).fill('german');
	await page.getByRole('radio', { name: 'Deutsch' }).click();

	await expect(page.getByRole('heading', { level: 1 })).toHaveText(german.common.tabs.settings);
	await expect(page.locator('html')).toHaveAttribute('lang', 'de');
	await openTab(page, german.common.tabs.home);
	await expect(button(page, german.common.categories.food)).toBeVisible();
	expect(fetched).not.toContain('fr');

	await page.reload();
	await expect(balance(page)).toHaveText(`${german.home.balance}0,00 €`);
});

test('a new install starts in the language closest to the device’s', async ({ newPhone }) => {
	for (const [locale, words] of [
		['pt-PT', portuguese],
		['zh-Hant-TW', chinese],
		['iw-IL', hebrew],
	] as const) {
		const page = await newPhone({ locale });
		await page.goto('/');
		await expect(text(page, words.onboarding.alone.title)).toBeVisible();
	}
});

for (const [locale, words, digits] of [
	['ar-EG', arabic, ['١', '٢']],
	['he-IL', hebrew, ['1', '2']],
] as const) {
	test(`${locale} is mirrored, but for the keypad, and mixed text stays in order`, async ({
		newPhone,
	}) => {
		const page = await newPhone({ locale });
		const { common } = words;
		await page.goto('/');
		await text(page, words.onboarding.alone.title).click();
		const tabs = page.getByRole('tab');
		expect(await leftOf(tabs.first())).toBeGreaterThan(await leftOf(tabs.last()));

		for (let time = 0; time < 2; time++) {
			await button(page, common.categories.food).click();
			const [one, two] = [button(page, digits[0]), button(page, digits[1])];
			await one.click();
			await two.click();
			expect(await leftOf(one)).toBeLessThan(await leftOf(two));
			await page.getByRole('textbox').fill('Bus 7');
			await button(page, common.save).click();
		}

		const twelve = digits.join('');
		const again = text(page, /Bus 7/);
		expect(await asDrawn(again)).toMatch(new RegExp(`${twelve}.* Bus 7$`));
		await again.click();
		expect(await asDrawn(page.getByRole('status').getByText(/Bus 7/))).toContain(' Bus 7');

		await openTab(page, common.tabs.transactions);
		const amount = text(page, new RegExp(`−.*${twelve}`)).first();
		expect(await asDrawn(amount)).toMatch(new RegExp(`−${twelve}|${twelve}\\S{3}−`));
		expect(await leftOf(amount)).toBeLessThan(await leftOf(text(page, 'Bus 7').first()));
	});
}
