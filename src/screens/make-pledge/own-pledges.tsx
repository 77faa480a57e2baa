import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { Disc, Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Band } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { localDay } from '@/src/domain/calendar';
import { createFormats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import type { OpenGoal, Pledge } from '@/src/protocol/family-view';
import type { GrownUp } from '@/src/sync/commands/grown-up';

import { useSeat } from '../family/seat-status';
import type { PledgeParams } from './pledge-form';
import { useCancelPledge } from './use-cancel-pledge';

const LOOKS = {
	promised: { glyph: Heart, tone: 'income' },
	received: { glyph: CircleCheck, tone: 'income' },
	declined: { glyph: HeartOff, tone: 'soft' },
} as const;

type Standing = Pledge & { state: keyof typeof LOOKS };

const stands = (pledge: Pledge): pledge is Standing => pledge.state !== 'cancelled';

/** A goal's card shows the pledges that wait or, with none, what became of the last one. */
function onCardOf({ id, childId }: OpenGoal, pledges: readonly Pledge[]): Standing[] {
	const own = pledges.filter(stands).filter((to) => to.goalId === id && to.childId === childId);
	const waiting = own.filter(({ state }) => state === 'promised');
	return waiting.length > 0 ? waiting : own.slice(0, 1);
}

type Props = { as: GrownUp; goal: OpenGoal; onOpen: (params: PledgeParams) => void };

export function GoalPledges({ as, goal, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { view, unsent } = useSeat(as);
	const pledges = onCardOf(goal, view?.pledges ?? []);
	const params = { id: goal.childId, goal: goal.id };
	const wanted = as === 'relative' && goal.savedMinor < goal.targetMinor;
	return (
		<>
			{pledges.map(({ id, state, amountMinor }) => (
				<Fragment key={id}>
					<View className="flex-row items-center gap-2.5">
						<Icon {...LOOKS[state]} />
						<Text
							variant={as === 'relative' ? 'subheading' : 'small'}
							weight="regular"
							tone={LOOKS[state].tone}
							className="flex-1"
						>
							{t(
								`relative.promise.${state === 'promised' && unsent.includes(id) ? 'unsent' : state}`,
								{
									amount: formats.money(amountMinor, { short: true }),
									name: goal.childName,
								}
							)}
						</Text>
					</View>
					{state === 'promised' && (
						<Button
							kind="secondary"
							label={t('relative.promise.change')}
							onPress={() => onOpen({ ...params, pledge: id })}
						/>
					)}
				</Fragment>
			))}
			{pledges[0]?.state !== 'promised' && (
				<Button
					kind={wanted ? 'primary' : 'secondary'}
					label={t('relative.promise.make')}
					onPress={() => onOpen(params)}
				/>
			)}
		</>
	);
}

/** Older pledges, and those to goals that have gone. One that still waits can be cancelled. */
export function OtherPledges({ as, childId }: { as: GrownUp; childId?: string }): ReactNode {
	const { t } = useTranslation();
	const { locale, today, day, line } = useFormats();
	const cancel = useCancelPledge(as);
	const { goals = [], pledges = [] } = useSeat(as).view ?? {};
	const onCards = new Set(goals.flatMap((goal) => onCardOf(goal, pledges)));
	const others = pledges
		.filter(stands)
		.filter((pledge) => !onCards.has(pledge) && (!childId || pledge.childId === childId));
	if (others.length === 0) return null;

	const titleOf = (pledge: Pledge): string => {
		const goalName = pledge.goalName ?? t('relative.promise.goalGone');
		const saver = childId ? undefined : goals.find((goal) => goal.childId === pledge.childId);
		return saver ? line([saver.childName, goalName]) : goalName;
	};
	return (
		<View className="pt-2">
			<Band title={t('relative.promise.earlier')} />
			{others.map((pledge) => (
				<Row
					key={pledge.id}
					title={titleOf(pledge)}
					detail={day(localDay(new Date(pledge.createdAt)))}
					leading={<Disc {...LOOKS[pledge.state]} />}
					value={
						<View className="items-end">
							<Text weight="semibold">
								{createFormats(locale, pledge.currency, today).money(
									pledge.amountMinor
								)}
							</Text>
							<Text variant="caption" tone={LOOKS[pledge.state].tone}>
								{t(`relative.promise.states.${pledge.state}`)}
							</Text>
						</View>
					}
					chevron={pledge.state === 'promised'}
					onPress={pledge.state === 'promised' ? () => cancel(pledge) : undefined}
				/>
			))}
		</View>
	);
}
