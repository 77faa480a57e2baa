import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageX from 'lucide-react-native/icons/package-x';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { changesWaiting } from '@/src/domain/family/queue';
import { useFamily } from '@/src/hooks/use-family';
import { useNotebook } from '@/src/hooks/use-runtime';

import { Prompt } from './prompt';

export function ReviewPrompt(): ReactNode {
	const { t } = useTranslation();
	const needsReview = useFamily(({ restoreReview }) => restoreReview !== undefined);
	if (!needsReview) return null;
	return (
		<Prompt icon={Pause} title={t('teen.review.title')} message={t('teen.review.intro')}>
			<Button
				label={t('teen.review.open')}
				className="shrink grow"
				onPress={() => router.navigate('/sharing/review')}
			/>
		</Prompt>
	);
}

export function NoRoomNotice(): ReactNode {
	const { t } = useTranslation();
	if (!useNotebook(({ sharing }) => sharing?.full)) return null;
	return (
		<Touchable className="mx-5" onPress={() => router.navigate('/sharing')}>
			<Notice tone="caution" icon={PackageX} text={t('teen.notices.full')}>
				<Icon glyph={ChevronRight} tone="soft" size={18} directional />
			</Notice>
		</Touchable>
	);
}

/** Speaks up only while the family's copies are behind the notebook for want of a network. */
export function OfflineStatus(): ReactNode {
	const stuck = useFamily(
		({ seat, restoreReview }) => seat.connection === 'offline' && !restoreReview
	);
	return stuck && <WhatWaits />;
}

function WhatWaits(): ReactNode {
	const { t } = useTranslation();
	const phase = useNotebook(({ sharing }) => sharing?.phase);
	const count = useNotebook(changesWaiting);
	if (phase === 'resetting')
		return (
			<Notice
				tone="caution"
				icon={CloudOff}
				text={t('teen.notices.resetting')}
				className="mx-5"
			/>
		);
	if (phase !== 'restored' && count === 0) return null;
	return (
		<View className="mx-5 flex-row items-center gap-2">
			<Icon glyph={CloudOff} tone="soft" size={16} />
			<Text variant="caption" tone="soft" className="flex-1">
				{phase === 'restored'
					? t('teen.notices.paused')
					: t('teen.notices.waiting', { count })}
			</Text>
		</View>
	);
}
