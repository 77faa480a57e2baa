import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LanguageSheet } from '@/src/components/locale/language-sheet';
import { Chip } from '@/src/components/ui/chip';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { updateProfile } from '@/src/domain/profile';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { LANGUAGES } from '@/src/i18n/languages';

/** Kelumo's name and the choice of language. Children go at its end. */
export function RelativeHeader({ children }: { children?: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const { locale, store } = useRuntime();
	const save = useSave();
	const sheets = useSheets<'language'>();
	const current = useStore(locale, (state) => state.language);
	return (
		<View className="flex-row flex-wrap items-center justify-end gap-2 px-5 py-2">
			<Text variant="subheading" tone="brand" className="grow">
				{t('common.appName')}
			</Text>
			<Chip
				icon={Languages}
				label={LANGUAGES[current].name}
				dropdown
				onPress={() => sheets.show('language')}
			/>
			{children}
			<LanguageSheet
				{...sheets.props('language')}
				value={current}
				onChoose={(language) =>
					store.notebook
						? save(updateProfile({ language }))
						: locale.setState({ language })
				}
			/>
		</View>
	);
}
