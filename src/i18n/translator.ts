import { createInstance, type FormatterModule, type i18n, type TOptions } from 'i18next';

import { loadCatalogue } from './catalogues';
import { numberFormat } from './formats';
import { LANGUAGES, localeOf, type Language } from './languages';
import { rightToLeftCatalogue } from './right-to-left';

/** i18next's own formatter touches a number only where the sentence asks for it. */
function everyNumber(write: (value: number) => string): FormatterModule {
	return {
		type: 'formatter',
		init: () => undefined,
		add: () => undefined,
		addCached: () => undefined,
		format: (value: string | number) => (typeof value === 'number' ? write(value) : value),
	};
}

/**
 * Loads one language, for the app or for mail. Numbers are written as the region writes them.
 * Nothing is escaped: whatever builds HTML escapes its own text.
 */
export async function createTranslator(language: Language, region?: string): Promise<i18n> {
	const number = (value: number): string =>
		numberFormat(localeOf(language, region), {}).format(value);
	const words = await loadCatalogue(language);
	const translation = LANGUAGES[language].rightToLeft
		? rightToLeftCatalogue(words, number)
		: words;

	const translator = createInstance().use(everyNumber(number));
	await translator.init({
		lng: language,
		fallbackLng: false,
		resources: { [language]: { translation } },
		interpolation: { escapeValue: false, alwaysFormat: true },
		// Plural rules differ between devices: newer ones give Vietnamese a `one`, for example.
		parseMissingKeyHandler: (key, _fallback, options: TOptions) =>
			translator.exists(`${key}_other`) ? translator.t(`${key}_other`, key, options) : key,
	});
	return translator;
}
