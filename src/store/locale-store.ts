import countryToCurrency from 'country-to-currency';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CURRENCIES } from '@/src/domain/money/currencies';
import { closestLanguage, LANGUAGES, type Language } from '@/src/i18n/languages';
import type { DeviceLocale } from '@/src/services/device';
import type { Services } from '@/src/services/services';

import type { NotebookStore } from './notebook-store';

type Locale = { language: Language; region?: string; currency: string };

/** The notebook's language and currency or, before there is a notebook, onboarding's. */
export type LocaleStore = StoreApi<Locale>;

const LANGUAGE_FLAG = 'language';
const CURRENCY_OF: Record<string, string | undefined> = countryToCurrency;

function deviceDefaults({ languages, region, currency }: DeviceLocale): Locale {
	const language = closestLanguage(...languages);
	const likely = [currency, CURRENCY_OF[region ?? LANGUAGES[language].region]];
	return {
		language,
		region,
		currency: likely.find((code) => code && CURRENCIES.includes(code)) ?? 'USD',
	};
}

export function createLocaleStore({ device, flags }: Services, store: NotebookStore): LocaleStore {
	const locale = createStore(() => deviceDefaults(device.locale()));

	store.state.subscribe(() => {
		const profile = store.notebook?.profile;
		if (profile)
			locale.setState({
				language: closestLanguage(profile.language),
				currency: profile.currency,
			});
	});

	// The flag gives the right language to screens that have no notebook to ask. Losing it does no harm.
	locale.subscribe(({ language }, previous) => {
		if (language !== previous.language)
			flags.set(LANGUAGE_FLAG, language).catch(() => undefined);
	});
	flags.get(LANGUAGE_FLAG).then(
		(language) => {
			if (language && !store.notebook)
				locale.setState({ language: closestLanguage(language) });
		},
		() => undefined
	);
	return locale;
}
