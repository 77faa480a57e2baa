import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '@/src/components/fields/amount-field';
import { PickerField } from '@/src/components/fields/picker-field';
import { GoalPicture } from '@/src/components/goals/goal-picture';
import { GoalSheet } from '@/src/components/goals/goal-sheet';
import { RadioChip } from '@/src/components/ui/chip';
import { Row } from '@/src/components/ui/row';
import { Card } from '@/src/components/ui/section';
import { Segmented } from '@/src/components/ui/segmented';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { savedFirst } from '@/src/domain/schedules/post-due';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import type { SaveFirstForm } from './use-save-first';

const WAYS = ['share', 'fixed'] as const;
const PERCENTS = [10, 20, 30, 50, 75, 100];

type Props = { form: SaveFirstForm; paymentMinor: number | undefined };

export function SaveFirstFields({ form, paymentMinor }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { goals, contributions } = useNotebook();
	const sheets = useSheets<'goal'>();
	const { fields, onChange, goal, rule } = form;
	const title = t('planning.saveFirst.title');

	if (!goal) {
		return (
			<Card onPress={() => router.navigate('/goals/edit')}>
				<Row plain title={title} detail={t('planning.saveFirst.needsGoal')} chevron />
			</Card>
		);
	}

	const outcome = (): string | undefined => {
		if (goal.state === 'reached') return t('planning.saveFirst.reached');
		if (!rule || paymentMinor === undefined) return undefined;
		const savedMinor = savedFirst(rule, paymentMinor);
		return t('planning.saveFirst.split', {
			saved: formats.money(savedMinor, { short: true }),
			left: formats.money(paymentMinor - savedMinor, { short: true }),
		});
	};

	return (
		<Card className="gap-3">
			<SwitchRow
				plain
				title={title}
				detail={t('planning.saveFirst.hint')}
				value={fields.on}
				onChange={(on) => onChange({ on })}
			/>
			{fields.on && (
				<>
					<PickerField
						label={t('common.goal')}
						value={goal.name}
						leading={<GoalPicture icon={goal.icon} size={32} />}
						onPress={() => sheets.show('goal')}
					/>
					<Segmented
						label={t('planning.saveFirst.title')}
						options={WAYS.map((value) => ({
							value,
							label: t(`planning.saveFirst.${value}`),
						}))}
						value={fields.way}
						onChange={(way) => onChange({ way })}
					/>
					{fields.way === 'share' ? (
						<View
							role="radiogroup"
							aria-label={t('planning.saveFirst.howMuch')}
							className="flex-row flex-wrap gap-2"
						>
							{PERCENTS.map((percent) => (
								<RadioChip
									key={percent}
									active={percent === fields.percent}
									label={formats.percent(percent)}
									className="min-w-[30%] grow justify-center"
									onPress={() => onChange({ percent })}
								/>
							))}
						</View>
					) : (
						<AmountField
							label={t('planning.saveFirst.howMuch')}
							value={fields.amount}
							onChange={(amount) => onChange({ amount })}
							error={form.amountError}
						/>
					)}
					<Text variant="small" tone="saving" aria-live="polite">
						{outcome()}
					</Text>
				</>
			)}
			<GoalSheet
				{...sheets.props('goal')}
				required
				title={t('entry.putIntoGoal')}
				goals={goals}
				contributions={contributions}
				value={goal.id}
				onChoose={(goalId) => onChange({ goalId })}
			/>
		</Card>
	);
}
