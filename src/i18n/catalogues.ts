import type { Language } from './languages';
import type english from './locales/en.json';

export type Catalogue = typeof english;

type Loader = () => Promise<{ default: object }>;

// Spelt out, because Metro bundles only the imports that it can read.
const LOADERS: Record<Language, Loader> = {
	ar: () => import('./locales/ar.json'),
	cs: () => import('./locales/cs.json'),
	da: () => import('./locales/da.json'),
	de: () => import('./locales/de.json'),
	el: () => import('./locales/el.json'),
	en: () => import('./locales/en.json'),
	es: () => import('./locales/es.json'),
	fi: () => import('./locales/fi.json'),
	fr: () => import('./locales/fr.json'),
	he: () => import('./locales/he.json'),
	hi: () => import('./locales/hi.json'),
	hu: () => import('./locales/hu.json'),
	id: () => import('./locales/id.json'),
	it: () => import('./locales/it.json'),
	ja: () => import('./locales/ja.json'),
	ko: () => import('./locales/ko.json'),
	nb: () => import('./locales/nb.json'),
	nl: () => import('./locales/nl.json'),
	pl: () => import('./locales/pl.json'),
	'pt-BR': () => import('./locales/pt-BR.json'),
	ro: () => import('./locales/ro.json'),
	ru: () => import('./locales/ru.json'),
	sv: () => import('./locales/sv.json'),
	th: () => import('./locales/th.json'),
	tr: () => import('./locales/tr.json'),
	uk: () => import('./locales/uk.json'),
	vi: () => import('./locales/vi.json'),
	'zh-Hans': () => import('./locales/zh-Hans.json'),
};

export async function loadCatalogue(language: Language): Promise<object> {
	return (await LOADERS[language]()).default;
}
