import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { restoreGoal } from '@/src/domain/goals/actions';
import type { GoalWithProgress } from '@/src/domain/goals/progress';
import type { Contribution } from '@/src/domain/records';
import { useSave } from '@/src/hooks/use-save';

export function GoalButtons({
	goal: { id, state, savedMinor },
}: {
	goal: GoalWithProgress;
}): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const contribute = (kind: Contribution['kind']): void =>
		router.navigate({ pathname: '/goals/contribution', params: { goal: id, kind } });

	if (state === 'archived') {
		return (
			<Button
				kind="secondary"
				icon={ArchiveRestore}
				label={t('goals.restore')}
				onPress={() => save(restoreGoal(id), { done: t('goals.wasRestored') })}
			/>
		);
	}
	return (
		<View className="flex-row flex-wrap gap-3">
			{state === 'reached' && (
				<Button
					icon={ShoppingBag}
					label={t('goals.buy.title')}
					onPress={() =>
						router.navigate({ pathname: '/goals/bought', params: { goal: id } })
					}
					className="w-full"
				/>
			)}
			<Button
				kind="secondary"
				label={t('goals.withdraw')}
				disabled={savedMinor === 0}
				onPress={() => contribute('withdraw')}
				className="shrink grow"
			/>
			<Button
				kind={state === 'reached' ? 'secondary' : 'primary'}
				label={t('goals.add')}
				onPress={() => contribute('deposit')}
				className="shrink grow-[4]"
			/>
		</View>
	);
}
