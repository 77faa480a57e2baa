import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalRing } from '@/src/components/goals/goal-picture';
import { useNarrowScreen } from '@/src/components/ui/column';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { SectionLabel } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { rankedGoals, type GoalWithProgress } from '@/src/domain/goals/progress';
import { usePhotoUri } from '@/src/hooks/use-photo-uri';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { estimateName } from '@/src/i18n/names';

/** With no goals, `inviting` offers to start one. */
export function TopGoals({ inviting }: { inviting: boolean }): ReactNode {
	const { t } = useTranslation();
	const goals = useNotebook((notebook) => notebook.goals);
	const contributions = useNotebook((notebook) => notebook.contributions);
	const today = useToday();
	const top = rankedGoals({ goals, contributions }, today).slice(0, 3);
	if (top.length === 0 && !inviting) return null;

	return (
		<View className="-mt-3">
			<View className="min-h-11 flex-row items-center justify-between ps-5">
				<SectionLabel className="shrink">{t('common.tabs.goals')}</SectionLabel>
				{top.length > 0 && (
					<Touchable
						className="min-h-11 shrink justify-center px-5"
						onPress={() => router.navigate('/goals')}
					>
						<Text variant="caption" tone="brand" align="end">
							{t('home.seeAll')}
						</Text>
					</Touchable>
				)}
			</View>
			{top.map((goal) => (
				<GoalRow key={goal.id} goal={goal} />
			))}
			{top.length === 0 && (
				<Row
					title={t('home.firstGoal.title')}
					detail={t('home.firstGoal.detail')}
					leading={<Disc glyph={Target} tone="saving" size={52} />}
					chevron
					onPress={() => router.navigate('/goals/edit')}
				/>
			)}
		</View>
	);
}

function GoalRow({ goal }: { goal: GoalWithProgress }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const photoUri = usePhotoUri(goal.photoId);
	const style = useNarrowScreen() ? 'short' : 'long';
	const outlook = goal.estimate
		? t('common.goalProgress.savedAround', {
				saved: formats.money(goal.savedMinor, { short: true }),
				target: formats.money(goal.targetMinor, { short: true }),
				date: estimateName(formats, goal.estimate, goal.deadline, style),
			})
		: t(
				goal.state === 'reached'
					? 'common.goalProgress.reached'
					: 'common.goalProgress.notEnough'
			);
	return (
		<Row
			title={goal.name}
			titleLines={2}
			detail={outlook}
			leading={
				<GoalRing icon={goal.icon} photoUri={photoUri} percent={goal.percent} size={52} />
			}
			trailing={
				<View className="items-end">
					<Text weight="semibold">{formats.percent(goal.percent)}</Text>
					{goal.behind && (
						<Text variant="micro" tone="caution">
							{t('common.goalProgress.behind')}
						</Text>
					)}
				</View>
			}
			onPress={() => router.navigate({ pathname: '/goals/[id]', params: { id: goal.id } })}
		/>
	);
}
