import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Month } from '@/src/domain/calendar';
import type { Books } from '@/src/domain/charts/books';
import { hasSavings, savingsGrowth } from '@/src/domain/charts/savings-growth';
import { openGoals } from '@/src/domain/goals/savings';
import type { Id } from '@/src/domain/ids';
import { useFormats } from '@/src/i18n/formats-context';

import { GoalPicture } from '../goals/goal-picture';
import { Chip } from '../ui/chip';
import { Deferred } from '../ui/deferred';
import { OptionSheet } from '../ui/option-sheet';
import { Text } from '../ui/text';
import { useSheets } from '../ui/use-sheets';
import { ChartSection, NothingCharted, Readout, useChartWidth } from './chart-section';
import { SavingsLine } from './savings-line';

type Props = { books: Books; goalId?: Id; onChooseGoal: (goalId?: Id) => void };

export function SavingsSection({ books, goalId, onChooseGoal }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const width = useChartWidth();
	const sheets = useSheets<'goal'>();
	const [touched, setTouched] = useState<Month>();
	const goals = openGoals(books.goals);
	const chosen = goals.find(({ id }) => id === goalId);
	const growth = savingsGrowth(books, formats.today, goalId);
	const read = growth.find(({ month }) => month === touched) ?? growth.at(-1);
	const title = t('charts.savings');

	if (!read || (!chosen && !growth.some(hasSavings))) {
		return (
			<ChartSection title={title}>
				<NothingCharted>{t('charts.noSavings')}</NothingCharted>
			</ChartSection>
		);
	}
	const words = { month: formats.month(read.month), amount: formats.money(read.savedMinor) };
	const options = [{ id: undefined, name: t('charts.allGoals'), icon: 'piggy-bank' }, ...goals];
	const text = t('charts.savingsReading', words);
	return (
		<ChartSection title={title}>
			<Readout>
				<View aria-hidden className="shrink">
					<Text variant="caption" tone="soft">
						{words.month}
					</Text>
					<Text weight="semibold">{words.amount}</Text>
				</View>
				{goals.length > 0 && (
					<Chip
						dropdown
						label={chosen?.name ?? t('charts.allGoals')}
						onPress={() => sheets.show('goal')}
					/>
				)}
			</Readout>
			{/* On a phone it starts below the fold. */}
			<Deferred>
				<SavingsLine
					key={goalId}
					growth={growth}
					width={width}
					height={124}
					reading={{ label: title, month: read.month, text, onChange: setTouched }}
				/>
			</Deferred>
			<OptionSheet
				{...sheets.props('goal')}
				title={t('common.goal')}
				value={goalId}
				onChoose={onChooseGoal}
				options={options.map(({ id, name, icon }) => ({
					value: id,
					label: name,
					leading: <GoalPicture icon={icon} size={40} />,
				}))}
			/>
		</ChartSection>
	);
}
