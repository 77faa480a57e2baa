import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { LANGUAGE_TAGS } from '../languages';
import { createTranslator } from '../translator';

test.each(LANGUAGE_TAGS)('%s loads its own words', async (language) => {
	const { t } = await createTranslator(language);
	const file = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
	expect(t('home.empty.title')).toBe(file.home.empty.title);
});

test.each([
	['en', 'IE', '123,456'],
	['en', 'IN', '1,23,456'],
	['de', 'DE', '123.456'],
	['ar', 'EG', '١٢٣٬٤٥٦'],
	['ar', 'MA', '123.456'],
] as const)('a count in %s is written as amounts are in %s', async (language, region, written) => {
	const { t } = await createTranslator(language, region);
	expect(t('import.preview.done', { count: 123_456 })).toContain(written);
});

test('a number that is part of an Arabic sentence has the region’s digits too', async () => {
	const { t } = await createTranslator('ar', 'EG');
	expect(t('mail.code.expiry')).toContain('٢٤');
});

test.each(['ar', 'he'] as const)('a Latin name can’t turn a sentence round in %s', async (tag) => {
	const { t } = await createTranslator(tag);
	const sentence = t('teen.pledge.title', { name: 'Nan 2!', amount: '−5 €' });
	expect(sentence).toMatch(/^\u200f.*\u2068Nan 2!\u2069/);
	expect(sentence).toContain('\u2068−5 €\u2069');

	const link = 'https://kelumo.example/r/abc';
	expect(t('parent.invite.relative.message', { link }).split(/\s/)).toContain(link);
});

test('what a user typed is never read as a placeholder', async () => {
	const { t } = await createTranslator('en');
	const name = '{{amount}} $t(common.save) $&';
	expect(t('teen.pledge.title', { name, amount: '€5' })).toBe(`${name} promised €5`);
});
