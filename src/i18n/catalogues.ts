import type { Language } from './languages';
import type english from './locales/en.json';

export type Catalogue = typeof english;

type Loader = () => Promise<{ default: object }>;

const LOADERS: Partial<Record<Language, Loader>> & { en: Loader } = {
	ar: () => import('./locales/ar.json'),
	de: () => import('./locales/de.json'),
	el: () => import('./locales/el.json'),
	en: () => import('./locales/en.json'),
	es: () => import('./locales/es.json'),
	fi: () => import('./locales/fi.json'),
	fr: () => import('./locales/fr.json'),
	he: () => import('./locales/he.json'),
	hi: () => import('./locales/hi.json'),
	id: () => import('./locales/id.json'),
	it: () => import('./locales/it.json'),
	ja: () => import('./locales/ja.json'),
	ko: () => import('./locales/ko.json'),
	nl: () => import('./locales/nl.json'),
	'pt-BR': () => import('./locales/pt-BR.json'),
	ro: () => import('./locales/ro.json'),
	ru: () => import('./locales/ru.json'),
	th: () => import('./locales/th.json'),
	'zh-Hans': () => import('./locales/zh-Hans.json'),
};

export async function loadCatalogue(language: Language): Promise<object> {
	return (await (LOADERS[language] ?? LOADERS.en)()).default;
}
