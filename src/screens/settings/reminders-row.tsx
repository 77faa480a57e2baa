import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook, useServices } from '@/src/hooks/use-runtime';

import { SettingsRow } from './settings-row';

export function RemindersRow(): ReactNode {
	const { t } = useTranslation();
	const { notifications } = useServices();
	const wanted = useNotebook(({ preferences }) => preferences.remindersOn);
	return (
		<SettingsRow
			icon={Bell}
			tone="income"
			title={t('reminders.title')}
			value={t(wanted && notifications ? 'reminders.on' : 'reminders.off')}
			onPress={() => router.navigate('/reminders')}
		/>
	);
}
