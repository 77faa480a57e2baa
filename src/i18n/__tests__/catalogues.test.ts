import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

const FOLDER = 'src/i18n/locales';
const PLURAL = /_(zero|one|two|few|many|other)$/;
const MARKUP = /\{\{\w+\}\}|<\/?b>/g;

function flatten(node: object, prefix = ''): [string, string][] {
	return Object.entries(node).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
	);
}

const read = (tag: string) =>
	new Map(flatten(JSON.parse(readFileSync(`${FOLDER}/${tag}.json`, 'utf8'))));
const english = read('en');
const sourceOf = (key: string) => english.get(key.replace(PLURAL, '_other')) ?? '';
const markupIn = (text: string) => [...new Set(text.match(MARKUP))].sort();
const wordsIn = (text: string) => text.replace(MARKUP, '').match(/\p{L}+/gu) ?? [];

describe.each(readdirSync(FOLDER).map((name) => name.replace('.json', '')))('%s', (tag) => {
	const texts = [...read(tag)];
	const plurals = new Intl.PluralRules(tag);

	test('has every key and plural form, and no others', () => {
		const forms = plurals.resolvedOptions().pluralCategories;
		const wanted = new Set(
			[...english.keys()].flatMap((key) =>
				forms.map((form) => key.replace(PLURAL, `_${form}`))
			)
		);
		const present = new Set(texts.filter(([, text]) => text.trim() !== '').map(([key]) => key));
		expect([...wanted].filter((key) => !present.has(key))).toEqual([]);
		expect([...present].filter((key) => !wanted.has(key))).toEqual([]);
	});

	test('loses and invents no placeholder', () => {
		const formOfEach = Array.from({ length: 200 }, (_, index) => plurals.select(index + 1));
		// A form that stands for one number alone, such as Arabic's dual, may say it in words.
		const standsForOne = (form?: string) =>
			form === 'zero' || formOfEach.filter((each) => each === form).length === 1;
		const wrong = texts.filter(([key, text]) => {
			const optional = standsForOne(PLURAL.exec(key)?.[1]) ? ['{{count}}', '{{number}}'] : [];
			const [given, used] = [markupIn(sourceOf(key)), markupIn(text)];
			return (
				used.some((mark) => !given.includes(mark)) ||
				given.some((mark) => !used.includes(mark) && !optional.includes(mark)) ||
				/[{}<>]/.test(text.replace(MARKUP, ''))
			);
		});
		expect(wrong).toEqual([]);
	});

	test.runIf(tag !== 'en')('is not English left in place', () => {
		const unchanged = texts.filter(
			([key, text]) => text === english.get(key) && wordsIn(text).length > 0
		);
		expect(unchanged.filter(([, text]) => wordsIn(text).length > 2)).toEqual([]);
		// Languages do share single words, such as "Pizza" and "PDF".
		expect(unchanged.length / texts.length).toBeLessThan(0.07);
	});
});
