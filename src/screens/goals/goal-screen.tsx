import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContributionRow } from '@/src/components/goals/contribution-row';
import { IconButton } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { ListCell } from '@/src/components/ui/list-cell';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { withProgress } from '@/src/domain/goals/progress';
import { contributionsTo } from '@/src/domain/goals/savings';
import { newestFirst } from '@/src/domain/notebook/ledger';
import type { Contribution, Goal } from '@/src/domain/records';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { categoryName } from '@/src/i18n/names';

import { NotFoundScreen } from '../shell/lost-screens';
import { GoalButtons } from './goal-buttons';
import { GoalMenu } from './goal-menu';
import { GoalSummary } from './goal-summary';
import { WhatIf } from './what-if';

export function GoalScreen(): ReactNode {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const today = useToday();
	const contributions = useNotebook((notebook) => notebook.contributions);
	// A goal that is deleted here stays on show while the screen closes.
	const [deleted, setDeleted] = useState<Goal>();
	const stored = useNotebook(({ goals }) => goals.get(id)) ?? deleted;
	if (!stored) return <NotFoundScreen />;
	const goal = withProgress(contributions, stored, today);

	return (
		<Screen
			scroll={false}
			header={
				<BackHeader title={goal.name} titleLines={2}>
					<IconButton
						label={t('charts.share.title')}
						icon={Share}
						onPress={() =>
							router.navigate({
								pathname: '/share',
								params: { picture: 'goal', goal: id },
							})
						}
					/>
					<GoalMenu goal={goal} onDeleting={() => setDeleted(stored)} />
				</BackHeader>
			}
		>
			<FlashList
				CellRendererComponent={ListCell}
				data={[...contributionsTo(contributions, id)].sort(newestFirst)}
				keyExtractor={(contribution) => contribution.id}
				renderItem={({ item }) => <OwnContribution contribution={item} />}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={
					<>
						<View className="gap-4 px-5 pb-4 pt-1">
							<GoalSummary goal={goal} />
							<GoalButtons goal={goal} />
							{goal.state === 'active' && <WhatIf goal={goal} />}
						</View>
						<Band title={t('goals.contributions')} />
					</>
				}
				ListEmptyComponent={
					<Text variant="small" tone="soft" align="center" className="p-8">
						{t('goals.noContributions')}
					</Text>
				}
			/>
		</Screen>
	);
}

/** One that came with an entry is corrected there. */
function OwnContribution({ contribution }: { contribution: Contribution }): ReactNode {
	const { t } = useTranslation();
	const { id, entryId } = contribution;
	const entry = useNotebook(({ entries }) => (entryId ? entries.get(entryId) : undefined));
	const category = useNotebook(({ categories }) => entry && categories.get(entry.categoryId));
	return (
		<ContributionRow
			own
			contribution={contribution}
			entryName={entry && (entry.note ?? categoryName(t, category))}
			onPress={() =>
				router.navigate(
					entry
						? { pathname: '/entry', params: { id: entry.id } }
						: { pathname: '/goals/contribution', params: { id } }
				)
			}
		/>
	);
}
