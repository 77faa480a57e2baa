import type { english } from './en';
import { closestLanguage, type Language } from './languages';

export type Catalogue = typeof english;

const loadEnglish = async (): Promise<Catalogue> => (await import('./en')).english;

const LOADERS: Partial<Record<Language, () => Promise<Catalogue>>> = { en: loadEnglish };

export function loadCatalogue(tag: string): Promise<Catalogue> {
	return (LOADERS[closestLanguage(tag)] ?? loadEnglish)();
}
