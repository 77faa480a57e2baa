import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/use-runtime';
import { LANGUAGES, type Language } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import { loadFonts } from '@/src/theme/fonts';

type LoadedLanguage = { language: Language; translator: i18n };

const RETRY_MS = 3000;

async function load(language: Language, region?: string): Promise<LoadedLanguage> {
	// Without its typeface, text still shows in the system's.
	const fonts = loadFonts(LANGUAGES[language].script).catch(() => undefined);
	const [translator] = await Promise.all([createTranslator(language, region), fonts]);
	return { language, translator };
}

/** The wanted language once its words and typeface are here, and the previous one until then. */
export function useLoadedLanguage(wanted: Language): LoadedLanguage | undefined {
	const region = useStore(useRuntime().locale, (state) => state.region);
	const [loaded, setLoaded] = useState<LoadedLanguage>();
	useEffect(() => {
		let current = true;
		const attempt = (): void =>
			void load(wanted, region).then(
				(language) => {
					if (!current) return;
					if (Platform.OS === 'web') document.documentElement.lang = wanted;
					setLoaded(language);
				},
				() => current && setTimeout(attempt, RETRY_MS)
			);
		attempt();
		return () => {
			current = false;
		};
	}, [wanted, region]);
	return loaded;
}
