import { router } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';

import { AboutRows } from './about-rows';
import { DataRows } from './data-rows';
import { FamilyRows } from './family-rows';
import { PlanningRows } from './planning-rows';
import { ProfileRows } from './profile-rows';
import { RemindersRow } from './reminders-row';
import { SettingsRow } from './settings-row';

export function SettingsScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen tab header={<TabHeader title={t('common.tabs.settings')} />}>
			<Band title={t('settings.sections.you')} />
			<ProfileRows />
			<Band title={t('settings.sections.money')} />
			<SettingsRow
				icon={Shapes}
				tone="income"
				title={t('categories.title')}
				onPress={() => router.navigate('/categories')}
			/>
			<PlanningRows />
			<RemindersRow />
			<Band title={t('settings.sections.family')} />
			<FamilyRows />
			<Band title={t('settings.sections.data')} />
			<DataRows />
			<Band title={t('settings.sections.about')} />
			<AboutRows />
		</Screen>
	);
}
