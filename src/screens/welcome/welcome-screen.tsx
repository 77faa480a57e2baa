import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CurrencySheet } from '@/src/components/locale/currency-sheet';
import { LanguageSheet } from '@/src/components/locale/language-sheet';
import { Chip } from '@/src/components/ui/chip';
import { Disc, type Glyph } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Card } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { useFamily } from '@/src/hooks/use-family';
import { useNotebookStatus, useRuntime } from '@/src/hooks/use-runtime';
import { showSaveFailed } from '@/src/hooks/use-save';
import { currencyName } from '@/src/i18n/currency-names';
import { useFormats } from '@/src/i18n/formats-context';
import { LANGUAGES } from '@/src/i18n/languages';
import { ensureNotebook } from '@/src/store/runtime';
import type { Tone } from '@/src/theme/colours';

import { FoundBackup, RestoreFromFile } from '../backup/restore-offers';
import { WelcomePicture } from './welcome-picture';

export function WelcomeScreen(): ReactNode {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const formats = useFormats();
	const { language, currency } = useStore(runtime.locale);
	const sheets = useSheets<'language' | 'currency'>();
	const token = useFamily(({ relativeLinks }) => relativeLinks.at(-1));
	const { own } = useLocalSearchParams<{ own?: string }>();
	if (useNotebookStatus() !== 'empty') return <Redirect href="/" />;
	// A relative goes back to the goals they follow, unless they came for a notebook of their own.
	if (token && !own) return <Redirect href={{ pathname: '/r/[token]', params: { token } }} />;

	return (
		<Screen className="justify-center gap-5 px-5 pt-4">
			<View className="items-center gap-1">
				<WelcomePicture />
				<Text role="heading" variant="display" align="center">
					{t('common.appName')}
				</Text>
				<Text tone="soft" align="center">
					{t('onboarding.tagline')}
				</Text>
			</View>
			<View className="flex-row flex-wrap justify-center gap-2">
				<Chip
					icon={Languages}
					label={LANGUAGES[language].name}
					dropdown
					onPress={() => sheets.show('language')}
				/>
				<Chip
					icon={Coins}
					label={currencyName(formats.locale, currency)}
					dropdown
					onPress={() => sheets.show('currency')}
				/>
			</View>
			<View className="gap-3">
				<FoundBackup />
				<Path
					icon={User}
					tone="brand"
					title={t('onboarding.alone.title')}
					detail={t('onboarding.alone.detail')}
					onPress={() => ensureNotebook(runtime).catch(() => showSaveFailed(t))}
				/>
				<Path
					icon={ScanLine}
					tone="saving"
					title={t('teen.join.title')}
					detail={t('teen.join.detail')}
					onPress={() => router.navigate('/join')}
				/>
				<Path
					icon={Users}
					tone="income"
					title={t('parent.create.title')}
					detail={t('parent.create.detail')}
					onPress={() => router.navigate('/create-family')}
				/>
				<RestoreFromFile />
			</View>
			<LanguageSheet
				{...sheets.props('language')}
				value={language}
				onChoose={(chosen) => runtime.locale.setState({ language: chosen })}
			/>
			<CurrencySheet
				{...sheets.props('currency')}
				value={currency}
				onChoose={(chosen) => runtime.locale.setState({ currency: chosen })}
			/>
		</Screen>
	);
}

type PathProps = { icon: Glyph; tone: Tone; title: string; detail: string; onPress: () => unknown };

function Path({ icon, tone, title, detail, onPress }: PathProps): ReactNode {
	return (
		<Card onPress={onPress}>
			<Row
				plain
				chevron
				title={title}
				detail={detail}
				leading={<Disc glyph={icon} tone={tone} size={46} />}
			/>
		</Card>
	);
}
