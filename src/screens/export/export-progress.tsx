import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress';

export function ExportProgress({
	share,
	onCancel,
}: {
	share: number;
	onCancel: () => void;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View className="flex-row items-center gap-2">
			<View className="flex-1">
				<ProgressBar tone="brand" percent={share * 100} label={t('export.working')} />
			</View>
			<Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
		</View>
	);
}
