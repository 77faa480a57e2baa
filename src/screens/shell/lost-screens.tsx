import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';

export function NotFoundScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				icon={Compass}
				title={t('common.notFound.title')}
				message={t('common.notFound.message')}
			>
				<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
			</EmptyState>
		</Screen>
	);
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				icon={TriangleAlert}
				tone="caution"
				title={t('common.crash.title')}
				message={t('common.crash.message')}
			>
				<Button label={t('common.tryAgain')} onPress={retry} />
			</EmptyState>
		</Screen>
	);
}
