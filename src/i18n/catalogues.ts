import { closestLanguage, type Language } from './languages';
import type english from './locales/en.json';

export type Catalogue = typeof english;

const loadEnglish = (): Promise<{ default: object }> => import('./locales/en.json');

const LOADERS: Partial<Record<Language, typeof loadEnglish>> = { en: loadEnglish };

export async function loadCatalogue(tag: string): Promise<object> {
	return (await (LOADERS[closestLanguage(tag)] ?? loadEnglish)()).default;
}
