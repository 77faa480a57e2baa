import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';

import { FamilyRows } from './family-rows';
import { PlanningRows } from './planning-rows';
import { ProfileRows } from './profile-rows';

export function SettingsScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen tab header={<TabHeader title={t('common.tabs.settings')} />}>
			<Band title={t('settings.sections.you')} />
			<ProfileRows />
			<Band title={t('settings.sections.money')} />
			<PlanningRows />
			<Band title={t('settings.sections.family')} />
			<FamilyRows />
		</Screen>
	);
}
