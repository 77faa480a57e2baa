import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { LookScope } from '@/src/components/ui/look-scope';
import { useNotebookStatus, useRuntime, useToday } from '@/src/hooks/use-runtime';
import { createFormats } from '@/src/i18n/formats';
import { FormatsContext } from '@/src/i18n/formats-context';
import { LANGUAGES, localeOf } from '@/src/i18n/languages';
import { PALETTES, type Scheme } from '@/src/theme/colours';
import { LookContext } from '@/src/theme/look';

import { InputRoot } from './input-root';
import { useLoadedLanguage } from './use-loaded-language';

function useScheme(): Scheme {
	const system = useColorScheme();
	const appearance = useStore(useRuntime().store.state, (state) =>
		state.status === 'ready' ? state.notebook.preferences.appearance : 'system'
	);
	// So that the system's calendars and sheets follow too. Android's navigation buttons don't:
	// React Native colours them once, at launch, and the system keeps them legible on a strip.
	useEffect(() => {
		if (Platform.OS !== 'web')
			Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
	}, [appearance]);
	return (appearance === 'system' ? system : appearance) === 'dark' ? 'dark' : 'light';
}

/** Language, formats and look for everything inside. The splash screen stays until they are ready. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
	const { locale } = useRuntime();
	const region = useStore(locale, (state) => state.region);
	const currency = useStore(locale, (state) => state.currency);
	const loaded = useLoadedLanguage(useStore(locale, (state) => state.language));
	const today = useToday();
	const scheme = useScheme();
	const ready = useNotebookStatus() !== 'opening' && loaded !== undefined;

	useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].canvas), [scheme]);
	useEffect(() => {
		if (ready) hide();
	}, [ready]);

	if (!ready) return null;
	const { script, rightToLeft = false } = LANGUAGES[loaded.language];
	return (
		<I18nextProvider i18n={loaded.translator}>
			<FormatsContext
				value={createFormats(localeOf(loaded.language, region), currency, today)}
			>
				<LookContext value={{ scheme, colours: PALETTES[scheme], script, rightToLeft }}>
					<InputRoot>
						<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
						<LookScope>{children}</LookScope>
					</InputRoot>
				</LookContext>
			</FormatsContext>
		</I18nextProvider>
	);
}
