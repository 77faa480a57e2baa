import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './button';
import { BackHeader } from './header';
import { Screen } from './screen';
import { EmptyState, Loading } from './states';

/**
 * A route whose code a browser fetches when it is first opened. `React.lazy` would hold its
 * fallback for 300 ms, and could never try again after a failure.
 */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
	const useCode = create<{ Loaded?: ComponentType; failed: boolean }>(() => ({ failed: false }));
	const fetchCode = (): void => {
		useCode.setState({ failed: false });
		load().then(
			(Loaded) => useCode.setState({ Loaded }),
			() => useCode.setState({ failed: true })
		);
	};

	return function LazyScreen(): ReactNode {
		const { t } = useTranslation();
		const { Loaded, failed } = useCode();
		useEffect(() => fetchCode(), []);
		if (Loaded) return <Loaded />;
		return (
			<Screen header={failed && <BackHeader />}>
				{failed ? (
					<EmptyState
						icon={CloudOff}
						tone="soft"
						title={t('common.loadFailed.title')}
						message={t('common.loadFailed.message')}
					>
						<Button label={t('common.tryAgain')} onPress={fetchCode} />
					</EmptyState>
				) : (
					<Loading label={t('common.loading')} />
				)}
			</Screen>
		);
	};
}
