import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/src/components/ui/header';
import { Disc } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';

const PARTS = [
	['alone', Smartphone],
	['parents', Eye],
	['relatives', Gift],
	['server', Server],
	['camera', ScanLine],
	['backups', KeyRound],
	['leaving', Undo],
] as const;

/** It needs no notebook, so a relative or a store listing can link to it. */
export function PrivacyScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen header={<BackHeader title={t('help.privacy.title')} />} className="gap-6 px-5 pt-2">
			{/* With no control on the page, a keyboard needs somewhere to scroll it from. */}
			<View tabIndex={0} className="gap-2">
				<Text variant="title">{t('help.privacy.headline')}</Text>
				<Text tone="soft">{t('help.privacy.promise')}</Text>
			</View>
			{PARTS.map(([part, glyph]) => (
				<View key={part} className="flex-row gap-3">
					<Disc glyph={glyph} tone="saving" size={40} />
					<View className="flex-1 gap-1">
						<Text role="heading" aria-level={2} weight="semibold">
							{t(`help.privacy.${part}.title`)}
						</Text>
						<Text variant="small" tone="soft">
							{t(`help.privacy.${part}.text`)}
						</Text>
					</View>
				</View>
			))}
		</Screen>
	);
}
