import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalCard } from '@/src/components/goals/goal-card';
import { Button } from '@/src/components/ui/button';
import { Chip } from '@/src/components/ui/chip';
import { TabHeader } from '@/src/components/ui/header';
import { Icon } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { archivedGoals, rankedGoals, type GoalWithProgress } from '@/src/domain/goals/progress';
import { savedInGoals } from '@/src/domain/goals/savings';
import { usePhotoUri } from '@/src/hooks/use-photo-uri';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { Pledges } from '../answer-pledge/pledges';

export function GoalsScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const today = useToday();
	const goals = useNotebook((notebook) => notebook.goals);
	const contributions = useNotebook((notebook) => notebook.contributions);
	const open = rankedGoals({ goals, contributions }, today);
	const newGoal = {
		label: t('goals.new'),
		icon: Plus,
		onPress: () => router.navigate('/goals/edit'),
	};

	return (
		<Screen
			tab
			className="gap-3 px-5"
			header={
				<TabHeader title={t('common.tabs.goals')}>
					{open.length > 0 && <Chip {...newGoal} />}
				</TabHeader>
			}
		>
			{open.length > 0 && (
				<Text variant="caption" tone="soft">
					{t('goals.total', {
						count: open.length,
						amount: formats.money(savedInGoals({ goals, contributions })),
					})}
				</Text>
			)}
			<Pledges />
			{open.map((goal) => (
				<OwnGoalCard key={goal.id} goal={goal} />
			))}
			{open.length === 0 && (
				<EmptyState
					icon={Target}
					tone="saving"
					title={t('home.firstGoal.title')}
					message={t('home.firstGoal.detail')}
				>
					<Button {...newGoal} />
				</EmptyState>
			)}
			<ArchivedGoals
				goals={archivedGoals({ goals, contributions }, today)}
				alone={open.length === 0}
			/>
		</Screen>
	);
}

function OwnGoalCard({ goal }: { goal: GoalWithProgress }): ReactNode {
	return (
		<GoalCard
			goal={goal}
			photoUri={usePhotoUri(goal.photoId)}
			onPress={() => router.navigate({ pathname: '/goals/[id]', params: { id: goal.id } })}
		/>
	);
}

function ArchivedGoals({ goals, alone }: { goals: GoalWithProgress[]; alone: boolean }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const [wanted, setUnfolded] = useState<boolean>();
	// Buying the last goal shouldn't leave the tab looking as if nothing had ever been saved.
	const unfolded = wanted ?? (alone && goals[0]?.archived?.achieved === true);
	if (goals.length === 0) return null;
	return (
		<>
			<Touchable
				aria-expanded={unfolded}
				onPress={() => setUnfolded(!unfolded)}
				className="min-h-11 flex-row items-center gap-2"
			>
				<Text variant="eyebrow" tone="soft" className="flex-1">
					{t('goals.archived')}
				</Text>
				<Text variant="small" tone="soft">
					{formats.number(goals.length)}
				</Text>
				<Icon glyph={unfolded ? ChevronUp : ChevronDown} tone="soft" size={18} />
			</Touchable>
			{unfolded && goals.map((goal) => <OwnGoalCard key={goal.id} goal={goal} />)}
		</>
	);
}
