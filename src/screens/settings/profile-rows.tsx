import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/src/components/fields/name-sheet';
import { CurrencySheet } from '@/src/components/locale/currency-sheet';
import { LanguageSheet } from '@/src/components/locale/language-sheet';
import { confirm } from '@/src/components/ui/confirm';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { useSheets } from '@/src/components/ui/use-sheets';
import { updatePreferences, updateProfile } from '@/src/domain/profile';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { currencyName } from '@/src/i18n/currency-names';
import { createFormats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import { closestLanguage, LANGUAGES } from '@/src/i18n/languages';

import { SettingsRow } from './settings-row';
import { useOwnName } from './use-own-name';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const EXAMPLE_MINOR = 20_00;

export function ProfileRows(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const profile = useNotebook((notebook) => notebook.profile);
	const appearance = useNotebook(({ preferences }) => preferences.appearance);
	const inFamily = useNotebook(({ membership }) => membership !== null);
	const [name, rename] = useOwnName();
	const sheets = useSheets<'name' | 'language' | 'currency' | 'appearance'>();
	const language = closestLanguage(profile.language);

	const changeCurrency = async (currency: string): Promise<void> => {
		if (currency === profile.currency) return;
		const agreed = await confirm({
			title: t('settings.currency.question'),
			message: t('settings.currency.notConverted', {
				before: formats.money(EXAMPLE_MINOR),
				after: createFormats(formats.locale, currency, formats.today).money(EXAMPLE_MINOR),
			}),
			action: t('settings.currency.change'),
		});
		if (agreed) await save(updateProfile({ currency }), { done: t('common.saved') });
	};

	return (
		<>
			<SettingsRow
				icon={User}
				tone="brand"
				title={t('settings.yourName')}
				value={name || t('settings.noName')}
				onPress={() => sheets.show('name')}
			/>
			<SettingsRow
				icon={Languages}
				tone="brand"
				title={t('common.language')}
				value={LANGUAGES[language].name}
				onPress={() => sheets.show('language')}
			/>
			<SettingsRow
				icon={Coins}
				tone="brand"
				title={t('common.currency')}
				value={currencyName(formats.locale, profile.currency)}
				onPress={() => sheets.show('currency')}
			/>
			<SettingsRow
				icon={SunMoon}
				tone="brand"
				title={t('settings.appearance.title')}
				value={t(`settings.appearance.${appearance}`)}
				onPress={() => sheets.show('appearance')}
			/>
			<NameSheet {...sheets.props('name')} value={name} required={inFamily} onSave={rename} />
			<LanguageSheet
				{...sheets.props('language')}
				value={language}
				onChoose={(chosen) => save(updateProfile({ language: chosen }))}
			/>
			<CurrencySheet
				{...sheets.props('currency')}
				value={profile.currency}
				onChoose={changeCurrency}
			/>
			<OptionSheet
				{...sheets.props('appearance')}
				title={t('settings.appearance.title')}
				options={APPEARANCES.map((value) => ({
					value,
					label: t(`settings.appearance.${value}`),
				}))}
				value={appearance}
				onChoose={(chosen) => save(updatePreferences({ appearance: chosen }))}
			/>
		</>
	);
}
