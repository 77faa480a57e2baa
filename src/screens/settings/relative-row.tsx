import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamily } from '@/src/hooks/use-family';

import { SettingsRow } from './settings-row';

/** For someone who keeps a notebook and has also joined a family through a relative's link. */
export function RelativeRow(): ReactNode {
	const { t } = useTranslation();
	const token = useFamily(({ relativeLinks }) => relativeLinks.at(-1));
	if (token === undefined) return null;
	return (
		<SettingsRow
			icon={HandHeart}
			tone="brand"
			title={t('relative.following')}
			onPress={() => router.navigate({ pathname: '/r/[token]', params: { token } })}
		/>
	);
}
