import currencyOf from 'country-to-currency';
import { assert, integer, property } from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { decimalText, readAmount, typedText } from '@/src/domain/money/amount';
import { usesWholeUnits } from '@/src/domain/money/currencies';
import { AWKWARD_TIME_ZONES } from '@/test/arbitraries';

import { createFormats } from '../formats';
import { closestLanguage, LANGUAGE_TAGS, LANGUAGES, localeOf } from '../languages';

const formats = (locale: string, currency = 'EUR') => createFormats(locale, currency, '2027-01-08');

afterEach(() => vi.unstubAllEnvs());

test.each([
	['cs-CZ', 'CZK', 8995_50, '8 995,50 Kč'],
	['hi-IN', 'INR', 1_000_000_00, '₹10,00,000.00'],
	['vi-VN', 'VND', 20_000_00, '20.000 ₫'],
	['en-US', 'JPY', 4_50, '¥4.50'],
	['en-IE', 'EUR', -4_50, '−€4.50'],
	['en-IE', 'EUR', -0, '€0.00'],
])(
	'%s writes %s %i its own way, with nothing converted or hidden',
	(locale, currency, minor, written) => {
		expect(formats(locale, currency).money(minor).replace(/\s/g, ' ')).toBe(written);
	}
);

test('a plus stands where the locale puts its minus', () => {
	expect(formats('nl-NL').money(450, { signed: true })).toMatch(/^€\s\+4,50$/);
	expect(formats('sv-SE', 'SEK').money(450, { signed: true })).toMatch(/^\+4,50\skr$/);
});

test('no total is shown a hundredth off', () => {
	assert(
		property(integer({ min: 0, max: 10 ** 14 }), (minor) => {
			expect(formats('en-IE').money(minor).replace(/[€,]/g, '')).toBe(decimalText(minor));
		}),
		{ numRuns: 1000 }
	);
});

test.each(LANGUAGE_TAGS)('an amount in %s reads back, typed or pasted', (language) => {
	for (const region of [LANGUAGES[language].region, 'CH', 'IN', 'SA', 'MA']) {
		const currency = currencyOf[region as keyof typeof currencyOf];
		const { digits, money } = formats(localeOf(language, region), currency);
		const wholeUnits = usesWholeUnits(currency);
		for (const minor of [5, 4_50, 1234_00, 999_999_99]) {
			for (const text of [digits(typedText(minor)), money(minor)])
				expect(readAmount(text, { wholeUnits }), text).toEqual({ minor });
		}
	}
});

test('a Greek month that stands alone is not in the genitive', () => {
	expect(formats('el-GR').month('2027-05')).toBe('Μάιος');
});

test.each(AWKWARD_TIME_ZONES)('an entry keeps its day in %s', (zone) => {
	vi.stubEnv('TZ', zone);
	expect([formats('en-GB').day('2027-03-01'), formats('en-GB').day('2026-12-31')]).toEqual([
		'1 March',
		'31 December 2026',
	]);
});

test.each([
	['pt-PT', 'pt-BR'],
	['iw-IL', 'he'],
	['in', 'id'],
	['no', 'nb'],
	['zh-Hant-TW', 'zh-Hans'],
	['de_AT', 'de'],
	['sw', 'en'],
])('a device set to %s gets %s', (tag, language) => {
	expect(closestLanguage(tag)).toBe(language);
});

test('a second wanted language comes before English, and the region is the device’s', () => {
	expect(closestLanguage('ca-ES', 'es-ES')).toBe('es');
	expect([localeOf('pt-BR', 'PT'), localeOf('zh-Hans')]).toEqual(['pt-PT', 'zh-Hans-CN']);
});
