import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/text';
import type { TickedTotals } from '@/src/domain/imports/review';

import { PaymentAmount } from './payment-amount';

export function PreviewSummary({
	fileName,
	totals,
}: {
	fileName: string;
	totals: TickedTotals;
}): ReactNode {
	const { t } = useTranslation();
	const sides = [
		['in', totals.inMinor],
		['out', -totals.outMinor],
	] as const;
	return (
		<View className="gap-2 rounded-card bg-band p-4">
			<Text weight="medium" numberOfLines={1}>
				{fileName}
			</Text>
			<View className="flex-row flex-wrap gap-x-4 gap-y-2">
				{sides.map(([side, minor]) => (
					<View
						key={side}
						accessible
						testID={`total-${side}`}
						className="min-w-[45%] grow"
					>
						<Text variant="caption" tone="soft">
							{t(`import.preview.${side}`)}
						</Text>
						<PaymentAmount variant="heading" minor={minor} />
					</View>
				))}
			</View>
		</View>
	);
}
