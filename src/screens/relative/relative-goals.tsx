import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalRing } from '@/src/components/goals/goal-picture';
import { Icon } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { Card } from '@/src/components/ui/section';
import { EmptyState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { progressFrom } from '@/src/domain/goals/progress';
import { CurrencyScope, useFormats } from '@/src/i18n/formats-context';
import { estimateName, savedOfTarget } from '@/src/i18n/names';
import type { FamilyView, OpenGoal } from '@/src/protocol/family-view';

import { SeatNotices, useSeat } from '../family/seat-status';
import { GoalPledges, OtherPledges } from '../make-pledge/own-pledges';
import { RelativeHeader } from './relative-header';
import { RelativeMenu } from './relative-menu';

export type RelativeProps = { token: string; view: FamilyView };

export function RelativeGoals({ token, view: { me, goals } }: RelativeProps): ReactNode {
	const { t } = useTranslation();
	const savers = [...new Map(goals.map((goal) => [goal.childId, goal])).values()];
	return (
		<Screen
			header={
				<RelativeHeader>
					<RelativeMenu token={token} name={me.displayName} />
				</RelativeHeader>
			}
		>
			<SeatNotices as="relative" />
			{savers.map(({ childId, childName, currency }) => (
				<View key={childId} className="gap-3 px-5 pb-5">
					<Text role="heading" variant="title" className="mb-1">
						{t('relative.savingFor', { name: childName })}
					</Text>
					<CurrencyScope currency={currency}>
						{goals
							.filter((goal) => goal.childId === childId)
							.map((goal) => (
								<WishCard key={goal.id} goal={goal} token={token} />
							))}
					</CurrencyScope>
				</View>
			))}
			{goals.length > 0 ? (
				<View className="flex-row gap-3 px-5 pb-4">
					<Icon glyph={Info} tone="soft" size={22} />
					<Text variant="subheading" weight="regular" tone="soft" className="flex-1">
						{t('relative.noMoney')}
					</Text>
				</View>
			) : (
				<EmptyState
					icon={Target}
					tone="saving"
					title={t('parent.child.noGoals.title')}
					message={t('parent.child.noGoals.message')}
				/>
			)}
			<OtherPledges as="relative" />
		</Screen>
	);
}

function WishCard({ goal, token }: { goal: OpenGoal; token: string }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { pictures } = useSeat('relative');
	const { percent, state, estimate } = progressFrom(goal, formats.today);
	return (
		<View role="group" aria-label={goal.name}>
			<Card className="gap-3">
				<View className="flex-row flex-wrap items-center gap-3">
					<GoalRing
						icon={goal.icon}
						photoUri={goal.photoId && pictures[goal.photoId]}
						percent={percent}
						size={72}
					/>
					<View className="max-w-full grow basis-3/5">
						<Text role="heading" aria-level={2} variant="heading">
							{goal.name}
						</Text>
						<Text variant="subheading" weight="regular" tone="soft">
							{savedOfTarget(t, formats, goal)}
						</Text>
						{state === 'reached' && (
							<Text weight="semibold" tone="income">
								{t('common.goalProgress.reached')}
							</Text>
						)}
					</View>
				</View>
				{estimate !== undefined && (
					<View className="flex-row items-center gap-2.5">
						<Icon glyph={Calendar} tone="soft" />
						<Text variant="subheading" weight="regular" tone="soft" className="flex-1">
							{t('common.goalProgress.around', {
								date: estimateName(formats, estimate),
							})}
						</Text>
					</View>
				)}
				<GoalPledges
					as="relative"
					goal={goal}
					onOpen={(params) =>
						router.navigate({
							pathname: '/r/[token]/promise',
							params: { ...params, token },
						})
					}
				/>
			</Card>
		</View>
	);
}
