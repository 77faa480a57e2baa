import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalRing } from '@/src/components/goals/goal-picture';
import { Icon } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/states';
import { Strong, Text } from '@/src/components/ui/text';
import type { GoalWithProgress } from '@/src/domain/goals/progress';
import { usePhotoUri } from '@/src/hooks/use-photo-uri';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { estimateName } from '@/src/i18n/names';

import { Celebration } from './celebration';

const RING_SIZE = 140;
/** A longer one wouldn't fit a small phone in the largest type. */
const LONGEST_LARGE_HEADLINE = 9;

type Props = { goal: GoalWithProgress };

/** The ring, the figures, and when the goal will be reached. */
export function GoalSummary({ goal }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const photoUri = usePhotoUri(goal.photoId);
	const sharing = useNotebook((notebook) => notebook.sharing !== null);
	const bought = goal.archived?.achieved;
	const target = formats.money(goal.targetMinor, { short: true });
	const headline = bought ? t('goals.buy.done') : formats.money(goal.savedMinor, { short: true });

	return (
		<>
			<View className="items-center">
				<View className="items-center justify-center">
					<Celebration goalId={goal.id} state={goal.state} radius={RING_SIZE / 2} />
					<GoalRing
						icon={goal.icon}
						photoUri={photoUri}
						percent={goal.percent}
						size={RING_SIZE}
					/>
				</View>
				<View
					testID="goal-saved"
					accessible
					className="mt-2 flex-row flex-wrap items-baseline justify-center gap-x-2 self-stretch"
				>
					<Text
						variant={headline.length > LONGEST_LARGE_HEADLINE ? 'title' : 'display'}
						align="center"
						className="max-w-full"
					>
						{headline}
					</Text>
					{!bought && <Text tone="soft">{t('goals.ofTarget', { target })}</Text>}
				</View>
				<Verdict goal={goal} />
				{sharing && goal.visibleToFamily && (
					<View className="mt-1.5 max-w-full flex-row items-center gap-1.5">
						<Icon glyph={Users} tone="soft" size={15} />
						<Text variant="caption" tone="soft" className="shrink">
							{t('goals.form.visible')}
						</Text>
					</View>
				)}
			</View>
			<DeadlineNotice goal={goal} />
		</>
	);
}

function Verdict({ goal: { archived, state, estimate, deadline } }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	if (archived) {
		return (
			<Text align="center" tone={archived.achieved ? 'income' : 'soft'}>
				{t(archived.achieved ? 'goals.boughtOn' : 'goals.archivedOn', {
					date: formats.day(archived.on),
				})}
			</Text>
		);
	}
	if (state === 'reached') {
		return (
			<Text align="center" tone="income" weight="semibold">
				{t('goals.reached')}
			</Text>
		);
	}
	return estimate ? (
		<Text align="center">
			<Trans
				i18nKey="goals.pace"
				values={{ date: estimateName(formats, estimate, deadline) }}
				components={{ b: <Strong /> }}
			/>
		</Text>
	) : (
		<Text align="center" tone="soft">
			{t('common.goalProgress.notEnough')}
		</Text>
	);
}

function DeadlineNotice({ goal }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { state, deadline, estimate, behind, weeklyNeededMinor, remainingMinor } = goal;
	if (state !== 'active' || !deadline) return null;

	const date = formats.day(deadline);
	const amount = formats.money(weeklyNeededMinor ?? remainingMinor, { short: true });
	if (behind) {
		return (
			<Notice
				tone="caution"
				text={t(deadline < formats.today ? 'goals.overdue' : 'goals.behind', {
					amount,
					date,
				})}
			/>
		);
	}
	return estimate ? (
		<Notice tone="income" icon={CalendarCheck} text={t('goals.onTrack', { date })} />
	) : (
		<Notice icon={Calendar} text={t('goals.weeklyNeeded', { amount, date })} />
	);
}
