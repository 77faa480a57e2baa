import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, Loading } from '@/src/components/ui/states';

import { fetchOnDemand, useOnDemand, type OnDemand } from './use-on-demand';

type ScreenName = keyof OnDemand & `${string}Screen`;

/** A route to one of the screens in `on-demand.ts`. */
export function lazyScreen(name: ScreenName): ComponentType {
	const screen = <LazyScreen name={name} />;
	return () => screen;
}

function LazyScreen({ name }: { name: ScreenName }): ReactNode {
	const { parts, failed } = useOnDemand();
	if (!parts) return <Fetching failed={failed} />;
	const Fetched = parts[name];
	return <Fetched />;
}

function Fetching({ failed }: { failed: boolean }): ReactNode {
	const { t } = useTranslation();
	useEffect(() => void fetchOnDemand(), []);
	return (
		<Screen header={failed && <BackHeader />}>
			{failed ? (
				<EmptyState
					icon={CloudOff}
					tone="soft"
					title={t('common.loadFailed.title')}
					message={t('common.loadFailed.message')}
				>
					<Button label={t('common.tryAgain')} onPress={fetchOnDemand} />
				</EmptyState>
			) : (
				<Loading label={t('common.loading')} />
			)}
		</Screen>
	);
}
