import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GoalProgress } from '@/src/domain/goals/progress';
import type { Goal } from '@/src/domain/records';
import { useFormats } from '@/src/i18n/formats-context';
import { estimateName } from '@/src/i18n/names';
import type { Tone } from '@/src/theme/colours';

import { Icon, type Glyph } from '../ui/icon';
import { ProgressBar } from '../ui/progress';
import { Card } from '../ui/section';
import { Strong, Text } from '../ui/text';
import { GoalPicture } from './goal-picture';

/** One's own goal from `withProgress`, or a shared one joined with its `progressFrom`. */
type CardGoal = Pick<Goal, 'name' | 'icon' | 'targetMinor' | 'deadline' | 'archived'> &
	GoalProgress;

type Props = {
	goal: CardGoal;
	photoUri?: string;
	onPress?: () => void;
	/** Actions under the figures, for a card that isn't pressed itself. */
	children?: ReactNode;
};

export function GoalCard({ goal, photoUri, onPress, children }: Props): ReactNode {
	const formats = useFormats();
	const reached = goal.percent === 100;
	const tone = reached ? 'income' : goal.archived ? 'soft' : 'saving';
	const target = formats.money(goal.targetMinor, { short: true });
	return (
		<Card className="gap-3" onPress={onPress}>
			<View className="flex-row items-center gap-3">
				<GoalPicture icon={goal.icon} photoUri={photoUri} size={52} reached={reached} />
				<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
					<View className="grow basis-3/5">
						<Text variant="subheading" numberOfLines={2}>
							{goal.name}
						</Text>
						<Text variant="caption" tone="soft">
							{goal.archived?.achieved ? (
								target
							) : (
								<Trans
									i18nKey="goals.savedOf"
									values={{
										saved: formats.money(goal.savedMinor, { short: true }),
										target,
									}}
									components={{ b: <Strong /> }}
								/>
							)}
						</Text>
					</View>
					<Text variant="heading" tone={tone}>
						{formats.percent(goal.percent)}
					</Text>
				</View>
			</View>
			{!goal.archived && <ProgressBar percent={goal.percent} tone={tone} />}
			<Outlook goal={goal} />
			{children}
		</Card>
	);
}

function Outlook({ goal }: { goal: CardGoal }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { archived, state, estimate, deadline, behind } = goal;

	if (archived) {
		const date = formats.day(archived.on);
		return archived.achieved ? (
			<Remark icon={CircleCheck} tone="income" text={t('goals.boughtOn', { date })} />
		) : (
			<Remark icon={Archive} text={t('goals.archivedOn', { date })} />
		);
	}
	if (state === 'reached') {
		return <Remark icon={CircleCheck} tone="income" text={t('common.goalProgress.reached')} />;
	}
	const when = estimate
		? t('common.goalProgress.around', { date: estimateName(formats, estimate, deadline) })
		: t('common.goalProgress.notEnough');
	return (
		<View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
			<Remark
				icon={Calendar}
				text={
					deadline ? `${when} · ${t('goals.due', { date: formats.day(deadline) })}` : when
				}
			/>
			{behind && (
				<Remark
					icon={TriangleAlert}
					tone="caution"
					text={t('common.goalProgress.behind')}
				/>
			)}
		</View>
	);
}

type RemarkProps = { icon: Glyph; text: string; tone?: Tone };

function Remark({ icon, text, tone = 'soft' }: RemarkProps): ReactNode {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<Icon glyph={icon} tone={tone} size={15} />
			<Text
				variant="caption"
				tone={tone}
				weight={tone === 'soft' ? 'regular' : 'semibold'}
				className="shrink"
			>
				{text}
			</Text>
		</View>
	);
}
