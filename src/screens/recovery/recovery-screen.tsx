import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { confirm } from '@/src/components/ui/confirm';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';
import { showSaveFailed } from '@/src/hooks/use-save';

import { FoundBackup, RestoreFromFile } from '../backup/restore-offers';

/** Stands in for the whole app while the notebook's files can't be read. */
export function RecoveryScreen(): ReactNode {
	const { t } = useTranslation();
	const { store, locale } = useRuntime();
	const state = useStore(store.state);
	const tryAgain = (
		<Button kind="quiet" label={t('common.tryAgain')} onPress={() => store.open()} />
	);

	if (state.status !== 'damaged') {
		return (
			<Screen>
				<EmptyState
					icon={CircleArrowUp}
					title={t('common.newer.title')}
					message={t('common.newer.message')}
				>
					{tryAgain}
				</EmptyState>
			</Screen>
		);
	}

	const { lastGood, lostSteps } = state;
	const recover = async (): Promise<void> => {
		const question = {
			title: t('common.damaged.startOverTitle'),
			message: t('common.damaged.kept'),
			action: t('common.damaged.startOver'),
		};
		if (lastGood || (await confirm(question)))
			await store.recover(locale.getState()).catch(() => showSaveFailed(t));
	};
	const outlook = lastGood
		? t('common.damaged.lost', { count: lostSteps })
		: t('common.damaged.unreadable');
	return (
		<Screen className="gap-2 px-5">
			<EmptyState
				icon={LifeBuoy}
				tone="caution"
				title={t('common.damaged.title')}
				message={`${outlook} ${t('common.damaged.kept')}`}
			>
				{tryAgain}
			</EmptyState>
			<FoundBackup />
			<Button
				kind={lastGood ? 'primary' : 'secondary'}
				label={t(lastGood ? 'common.damaged.openRest' : 'common.damaged.startOver')}
				onPress={recover}
			/>
			<RestoreFromFile />
		</Screen>
	);
}
