import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalSwitches } from '@/src/components/family/goal-switches';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { updateGoal } from '@/src/domain/goals/actions';
import { openGoals } from '@/src/domain/goals/savings';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';

import { OfflineStatus, ReviewPrompt } from '../family-notices/sharing-status';
import { HistoryCards } from './history-cards';

export function SharingScreen(): ReactNode {
	const { t } = useTranslation();
	const scope = useNotebook(({ sharing }) => sharing?.scope);
	return (
		<Screen
			header={<BackHeader title={t('teen.sharing')} />}
			footer={
				<Button
					kind="secondary"
					icon={Eye}
					label={t('teen.preview.title')}
					onPress={() => router.navigate('/sharing/preview')}
				/>
			}
			className="gap-4"
		>
			<ReviewPrompt />
			<OfflineStatus />
			<Band title={t('teen.history.title')} />
			{scope && <HistoryCards scope={scope} />}
			<ShownGoals />
		</Screen>
	);
}

function ShownGoals(): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const goals = useNotebook((notebook) => notebook.goals);
	// Parents still see an archived goal, so it is listed, and stays listed once it is switched off.
	const [onOpening] = useState(goals);
	const archived = goals
		.all()
		.filter((goal) => goal.archived && onOpening.get(goal.id)?.visibleToFamily);
	const listed = [...openGoals(goals), ...archived];
	if (listed.length === 0) return null;
	return (
		<View>
			<Band title={t('teen.goals.title')} />
			<GoalSwitches
				goals={listed}
				isShown={(goal) => goal.visibleToFamily}
				onChange={({ id }, visibleToFamily) => save(updateGoal(id, { visibleToFamily }))}
			/>
			<Text variant="caption" tone="soft" className="px-5 pt-3">
				{t('teen.goals.intro')}
			</Text>
		</View>
	);
}
