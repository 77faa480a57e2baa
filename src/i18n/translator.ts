import { createInstance, type i18n, type TOptions } from 'i18next';

import { loadCatalogue } from './catalogues';

/** Loads one language. Values are left as they are: whatever builds HTML escapes its own text. */
export async function createTranslator(language: string): Promise<i18n> {
	const translator = createInstance();
	await translator.init({
		lng: language,
		fallbackLng: false,
		resources: { [language]: { translation: await loadCatalogue(language) } },
		interpolation: { escapeValue: false },
		// Plural rules differ between devices: newer ones give Vietnamese a `one`, for example.
		parseMissingKeyHandler: (key, _fallback, options: TOptions) =>
			translator.exists(`${key}_other`) ? translator.t(`${key}_other`, key, options) : key,
	});
	return translator;
}
