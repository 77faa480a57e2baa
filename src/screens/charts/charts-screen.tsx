import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartsPanel, type ChartChoice } from '@/src/components/charts/charts-panel';
import { Button } from '@/src/components/ui/button';
import { Chip } from '@/src/components/ui/chip';
import { TabHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { isBlank } from '@/src/domain/charts/books';
import { useNotebook } from '@/src/hooks/use-runtime';

export function ChartsScreen(): ReactNode {
	const { t } = useTranslation();
	const notebook = useNotebook();
	const [choice, setChoice] = useState<ChartChoice>({});
	const share = (): void =>
		router.navigate({
			pathname: '/share',
			params: { month: choice.month, goal: choice.goalId },
		});

	return (
		<Screen
			tab
			header={
				<TabHeader title={t('common.tabs.charts')}>
					{!isBlank(notebook) && (
						<Chip icon={Share} label={t('charts.share.title')} onPress={share} />
					)}
				</TabHeader>
			}
		>
			<ChartsPanel
				books={notebook}
				onChoose={setChoice}
				// A category such as Gifts also holds income, which the slice doesn't count.
				onOpenEntries={({ month, categoryId }) =>
					router.navigate({
						pathname: '/transactions',
						params: { month, category: categoryId, type: 'spend' },
					})
				}
				emptyAction={
					<Button label={t('entry.add')} onPress={() => router.navigate('/entry')} />
				}
			/>
		</Screen>
	);
}
