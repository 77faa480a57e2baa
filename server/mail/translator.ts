import { createInstance, type TFunction } from 'i18next';

import { loadCatalogue } from '@/src/i18n/catalogues';
import { closestLanguage } from '@/src/i18n/languages';

/** The app's own words. Mail is plain text, so nothing is escaped. */
export async function translatorFor(tag: string): Promise<TFunction> {
	const lng = closestLanguage(tag);
	return createInstance().init({
		lng,
		resources: { [lng]: { translation: await loadCatalogue(lng) } },
		interpolation: { escapeValue: false },
	});
}
