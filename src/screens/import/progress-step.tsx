import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { ProgressBar } from '@/src/components/ui/progress';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';

type Props = { share: number; onCancel: () => void };

export function ProgressStep({ share, onCancel }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen
			header={<BackHeader title={t('import.title')} onBack={onCancel} />}
			footer={<Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />}
		>
			<EmptyState icon={FileSearch} title={t('import.reading')}>
				<ProgressBar tone="brand" percent={share * 100} label={t('import.reading')} />
			</EmptyState>
		</Screen>
	);
}
