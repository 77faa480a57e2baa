import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { Card, SectionLabel } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { estimateFor, timeGained, type GoalWithProgress } from '@/src/domain/goals/progress';
import { smallAmountMinor } from '@/src/domain/money/currencies';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { estimateName } from '@/src/i18n/names';

/** In small amounts. They widen, so that a wage is as few taps away as pocket money. */
const STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 15, 20, 25, 30, 40, 50, 75, 100];
const FIRST_STEP = 3;

/** "What if I save more?" It changes nothing. */
export function WhatIf({ goal }: { goal: GoalWithProgress }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const contributions = useNotebook((notebook) => notebook.contributions);
	const [step, setStep] = useState(FIRST_STEP);
	const lower = STEPS.findLast((other) => other < step);
	const higher = STEPS.find((other) => other > step);

	const extraMinor = step * smallAmountMinor(formats.currency);
	const estimate = estimateFor(contributions, goal, formats.today, extraMinor);
	if (!estimate) return null;
	const date = estimateName(formats, estimate);
	const gained = goal.estimate ? timeGained(estimate, goal.estimate) : undefined;

	return (
		<Card className="gap-2.5">
			<SectionLabel>{t('goals.whatIf.title')}</SectionLabel>
			<View className="flex-row items-center gap-2">
				<IconButton
					label={t('goals.whatIf.less')}
					icon={Minus}
					tone="saving"
					className="bg-saving/15"
					repeatable
					disabled={!lower}
					onPress={() => setStep(lower ?? step)}
				/>
				<View accessible aria-live="polite" className="flex-1">
					<Text weight="semibold" align="center">
						{t(goal.estimate ? 'goals.whatIf.weeklyMore' : 'goals.whatIf.weekly', {
							amount: formats.money(extraMinor, { short: true }),
						})}
					</Text>
					<Text variant="caption" tone="income" align="center">
						{gained
							? t(`goals.whatIf.${gained.unit}`, { date, count: gained.count })
							: t('common.goalProgress.around', { date })}
					</Text>
				</View>
				<IconButton
					label={t('goals.whatIf.more')}
					icon={Plus}
					tone="saving"
					className="bg-saving/15"
					repeatable
					disabled={!higher}
					onPress={() => setStep(higher ?? step)}
				/>
			</View>
		</Card>
	);
}
