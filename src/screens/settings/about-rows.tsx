import Constants from 'expo-constants';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from './settings-row';

export function AboutRows(): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<SettingsRow
				icon={Heart}
				title={t('donation.title')}
				onPress={() => router.navigate('/support')}
			/>
			<SettingsRow
				icon={LifeBuoy}
				title={t('help.title')}
				onPress={() => router.navigate('/help')}
			/>
			<SettingsRow
				icon={ShieldCheck}
				title={t('help.privacy.title')}
				onPress={() => router.navigate('/privacy')}
			/>
			<SettingsRow
				icon={Info}
				title={t('help.version')}
				value={Constants.expoConfig?.version}
			/>
		</>
	);
}
