import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LimitUse } from '@/src/domain/charts/spending';
import type { Id } from '@/src/domain/ids';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';
import { categoryColour } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { CategoryDisc } from '../categories/category-disc';
import { ProgressBar } from '../ui/progress';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ChartSection } from './chart-section';

type Props = { uses: readonly LimitUse[]; onOpen: (categoryId: Id) => void };

export function LimitsSection({ uses, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme, colours } = useLook();
	const money = (minor: number): string => formats.money(minor, { short: true });
	if (uses.length === 0) return null;

	return (
		<ChartSection title={t('charts.limits')}>
			{uses.map(({ category, limitMinor, spentMinor }) => {
				const over = spentMinor > limitMinor;
				return (
					<Touchable
						key={category.id}
						onPress={() => onOpen(category.id)}
						className="flex-row items-center gap-3 pt-1"
					>
						<CategoryDisc category={category} size={40} />
						<View className="flex-1 gap-1">
							<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
								<Text variant="small" weight="medium" className="shrink">
									{categoryName(t, category)}
								</Text>
								<Text
									variant="small"
									weight="semibold"
									tone={over ? 'danger' : 'ink'}
									align="end"
									className="grow"
								>
									{t(over ? 'home.over' : 'home.left', {
										amount: money(Math.abs(limitMinor - spentMinor)),
									})}
								</Text>
							</View>
							<ProgressBar
								percent={(spentMinor * 100) / limitMinor}
								colour={
									over ? colours.danger : categoryColour(category.colour, scheme)
								}
							/>
							<Text variant="micro" tone="soft">
								{t('charts.spentOfLimit', {
									spent: money(spentMinor),
									limit: money(limitMinor),
								})}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</ChartSection>
	);
}
