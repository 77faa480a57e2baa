import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Month } from '@/src/domain/calendar';
import { hasFlow, monthlyFlow } from '@/src/domain/charts/months';
import type { Ledger } from '@/src/domain/notebook/ledger';
import { useFormats } from '@/src/i18n/formats-context';

import { Text } from '../ui/text';
import { ChartSection, NothingCharted, Readout, useChartWidth } from './chart-section';
import { FlowBars } from './flow-bars';
import { FlowKey } from './flow-key';

export function FlowSection({ entries }: { entries: Ledger }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const width = useChartWidth();
	const [touched, setTouched] = useState<Month>();
	const flow = monthlyFlow(entries, formats.today);
	const read = flow.find(({ month }) => month === touched) ?? flow.findLast(hasFlow);
	const title = t('charts.flow');

	if (!read) {
		return (
			<ChartSection title={title}>
				<NothingCharted>{t('charts.noFlow')}</NothingCharted>
			</ChartSection>
		);
	}
	const words = {
		month: formats.month(read.month),
		income: formats.money(read.incomeMinor),
		spending: formats.money(read.spendMinor),
	};
	const figures = [
		['income', t('charts.in'), words.income],
		['spend', t('charts.out'), words.spending],
	] as const;
	const text = t('charts.flowReading', words);
	return (
		<ChartSection title={title}>
			<Readout>
				<View aria-hidden className="shrink">
					<Text variant="caption" tone="soft">
						{words.month}
					</Text>
					<View className="flex-row flex-wrap gap-x-5">
						{figures.map(([type, name, amount]) => (
							<FlowKey key={type} type={type}>
								<Text variant="small" tone="soft">
									{name}
								</Text>
								<Text weight="semibold" className="shrink">
									{amount}
								</Text>
							</FlowKey>
						))}
					</View>
				</View>
			</Readout>
			<FlowBars
				flow={flow}
				width={width}
				height={140}
				reading={{ label: title, month: read.month, text, onChange: setTouched }}
			/>
		</ChartSection>
	);
}
