import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SharedNotebook } from '@/src/domain/family/shared-notebook';
import { progressFrom } from '@/src/domain/goals/progress';
import { contributionsTo } from '@/src/domain/goals/savings';
import type { Id } from '@/src/domain/ids';
import { newestFirst } from '@/src/domain/notebook/ledger';
import type { Contribution } from '@/src/domain/records';
import { useFormats } from '@/src/i18n/formats-context';

import { ContributionRow } from '../goals/contribution-row';
import { GoalCard } from '../goals/goal-card';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { useSheets } from '../ui/use-sheets';

export type SharedGoalsProps = {
	shared: SharedNotebook;
	/** An address for each `photoId`. */
	pictures: Record<Id, string | undefined>;
	/** What a parent can do about a goal, inside its card. */
	goalActions?: (goalId: Id) => ReactNode;
};

export function SharedGoals({ shared, pictures, goalActions }: SharedGoalsProps): ReactNode {
	const { t } = useTranslation();
	const { today } = useFormats();
	const sheets = useSheets<Id>();
	const goals = [...shared.goals.all()].sort(
		(a, b) => Number(!!a.archived) - Number(!!b.archived) || a.createdAt - b.createdAt
	);
	if (goals.length === 0) {
		return (
			<EmptyState
				icon={Target}
				tone="saving"
				title={t('parent.child.noGoals.title')}
				message={t('parent.child.noGoals.message')}
			/>
		);
	}
	return goals.map((goal) => {
		const contributions = contributionsTo(shared.contributions, goal.id);
		return (
			<View key={goal.id} role="group" aria-label={goal.name} className="px-5 pb-3">
				<GoalCard
					goal={{ ...goal, ...progressFrom(goal, today) }}
					photoUri={goal.photoId && pictures[goal.photoId]}
				>
					{goalActions?.(goal.id)}
					{contributions.length > 0 && (
						<Button
							kind="quiet"
							label={t('goals.contributions')}
							onPress={() => sheets.show(goal.id)}
							className="-my-2"
						/>
					)}
				</GoalCard>
				<Sheet {...sheets.props(goal.id)} title={goal.name}>
					<Contributions contributions={contributions} />
				</Sheet>
			</View>
		);
	});
}

const STRETCH = 25;

function Contributions({ contributions }: { contributions: readonly Contribution[] }): ReactNode {
	const { t } = useTranslation();
	const [length, setLength] = useState(STRETCH);
	const shown = [...contributions].sort(newestFirst).slice(0, length);
	return (
		<>
			<Text variant="caption" tone="soft" className="px-5 pb-2">
				{t('parent.child.sharedContributions')}
			</Text>
			{shown.map((contribution) => (
				<ContributionRow key={contribution.id} contribution={contribution} />
			))}
			{contributions.length > length && (
				<Button
					kind="quiet"
					label={t('common.more')}
					onPress={() => setLength(length + STRETCH)}
				/>
			)}
		</>
	);
}
