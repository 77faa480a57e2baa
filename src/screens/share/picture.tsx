import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartText } from '@/src/components/charts/chart-text';
import { Donut } from '@/src/components/charts/donut';
import { FlowBars } from '@/src/components/charts/flow-bars';
import { SavingsLine } from '@/src/components/charts/savings-line';
import { GoalRing } from '@/src/components/goals/goal-picture';
import { chartedMonths } from '@/src/domain/charts/months';
import type { Subject } from '@/src/domain/charts/picture-subjects';
import { foldSlices } from '@/src/domain/charts/spending';
import { sumOf } from '@/src/domain/money/amount';
import { rangeName } from '@/src/i18n/chart-words';
import { useFormats } from '@/src/i18n/formats-context';
import { savedOfTarget } from '@/src/i18n/names';

import { CONTENT_WIDTH, FlowTotal, PictureFrame, PictureLegend } from './picture-parts';

const LEGEND_ROWS = 6;

export function Picture({ subject, masked }: { subject: Subject; masked: boolean }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const plot = { width: CONTENT_WIDTH, height: 280, labelSize: 17, masked };
	const months = chartedMonths(formats.today).map((month) =>
		formats.month(month, 'short', { year: 'always' })
	);
	const year = t('export.range', { from: months[0], to: months.at(-1) });

	switch (subject.kind) {
		case 'spending': {
			const slices = foldSlices(subject.slices, LEGEND_ROWS);
			return (
				<PictureFrame
					title={t('charts.share.myMonth', { month: formats.month(subject.month) })}
				>
					<Donut slices={slices} size={slices.length > 4 ? 240 : 290} />
					<PictureLegend slices={slices} />
				</PictureFrame>
			);
		}
		case 'flow':
			return (
				<PictureFrame title={t('charts.share.myYear')} subtitle={year}>
					<FlowBars {...plot} flow={subject.flow} />
					<View className="flex-row gap-5">
						<FlowTotal
							type="income"
							minor={sumOf(subject.flow, (each) => each.incomeMinor)}
						/>
						<FlowTotal
							type="spend"
							minor={sumOf(subject.flow, (each) => each.spendMinor)}
						/>
					</View>
				</PictureFrame>
			);
		case 'savings':
			return (
				<PictureFrame title={t('charts.share.mySavings')} subtitle={year}>
					<ChartText size={60} fit={CONTENT_WIDTH} weight="bold" tone="saving">
						{formats.money(subject.growth.at(-1)?.savedMinor ?? 0, { short: true })}
					</ChartText>
					<SavingsLine {...plot} growth={subject.growth} />
				</PictureFrame>
			);
		case 'goal': {
			const { icon, percent, savedMinor, targetMinor } = subject;
			const reached = percent >= 100;
			return (
				<PictureFrame title={t('charts.share.myGoal')}>
					<GoalRing icon={icon} percent={percent} size={300} />
					<View className="w-full">
						<ChartText
							size={72}
							fit={CONTENT_WIDTH}
							weight="bold"
							tone={reached ? 'income' : 'saving'}
							align="center"
						>
							{reached ? t('common.goalProgress.reached') : formats.percent(percent)}
						</ChartText>
						<ChartText size={24} tone="soft" align="center">
							{savedOfTarget(t, formats, { savedMinor, targetMinor })}
						</ChartText>
					</View>
				</PictureFrame>
			);
		}
		case 'summary': {
			const slices = foldSlices(subject.slices, LEGEND_ROWS);
			return (
				<PictureFrame
					title={t('charts.share.myMoney')}
					subtitle={rangeName(t, formats, subject.range)}
				>
					<View className="flex-row items-center gap-6">
						{slices.length > 0 && <Donut slices={slices} size={208} />}
						<View className="gap-3">
							<FlowTotal type="income" minor={subject.totals.incomeMinor} />
							<FlowTotal type="spend" minor={subject.totals.spendMinor} />
						</View>
					</View>
					<PictureLegend slices={slices} />
				</PictureFrame>
			);
		}
	}
}
