import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { foldSlices, THE_REST, totalOf, type Slice } from '@/src/domain/charts/spending';
import type { Id } from '@/src/domain/ids';
import { shareNames, sliceName } from '@/src/i18n/chart-words';
import { useFormats } from '@/src/i18n/formats-context';
import { sliceColour } from '@/src/theme/chart-colours';
import { useLook } from '@/src/theme/look';

import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useChartWidth } from './chart-section';
import { widthOf } from './chart-text';
import { Donut } from './donut';

const FOLDED_ROWS = 5;
const DONUT_SIZE = 152;
const ROW = { fontSize: 14, dotAndGap: 18 };

type Props = { slices: readonly Slice[]; onOpen?: (categoryId: Id) => void };

export function SpendingSection({ slices, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const [unfolded, setUnfolded] = useState(false);
	const shown = unfolded ? slices : foldSlices(slices, FOLDED_ROWS);
	const percents = shareNames(formats, shown);
	const press = ({ categoryId }: Slice): void =>
		categoryId === THE_REST ? setUnfolded(true) : onOpen?.(categoryId);

	const fullWidth = useChartWidth();
	const { fontScale } = useWindowDimensions();
	const rowWidth = (slice: Slice): number =>
		widthOf(sliceName(t, slice) + formats.money(slice.amountMinor)) * ROW.fontSize * fontScale +
		ROW.dotAndGap;
	const legendWidth =
		unfolded || slices.length === 0 ? fullWidth : Math.max(...shown.map(rowWidth));

	return (
		// The legend drops below the donut when its rows need more room than there is beside it.
		<View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2 px-5 pb-4 pt-1">
			<Donut
				animated
				slices={shown}
				size={DONUT_SIZE}
				label={t('charts.spentInAll', { amount: formats.money(totalOf(slices)) })}
				onPress={press}
			/>
			<View
				className="max-w-full grow basis-[9rem]"
				style={{ minWidth: Math.min(legendWidth, fullWidth) }}
			>
				{shown.map((slice, place) => (
					<LegendRow
						key={slice.categoryId}
						slice={slice}
						percent={percents[place]}
						withShare={unfolded}
						onPress={onOpen || slice.categoryId === THE_REST ? press : undefined}
					/>
				))}
				{unfolded && (
					<Button
						kind="quiet"
						label={t('charts.showFewer')}
						onPress={() => setUnfolded(false)}
					/>
				)}
				{slices.length === 0 && (
					<Text variant="small" tone="soft" align="center" className="py-1">
						{t('charts.nothingSpent')}
					</Text>
				)}
			</View>
		</View>
	);
}

type RowProps = {
	slice: Slice;
	percent?: string;
	withShare: boolean;
	onPress?: (slice: Slice) => void;
};

function LegendRow({ slice, percent, withShare, onPress }: RowProps): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme } = useLook();
	const folds = slice.categoryId === THE_REST;
	const words = {
		category: sliceName(t, slice),
		amount: formats.money(slice.amountMinor),
		percent,
	};
	const row = {
		'aria-label': t('charts.slice', words),
		className: 'min-h-11 flex-row items-center gap-2',
		children: (
			<>
				<View
					className="size-2.5 rounded-full"
					style={{ backgroundColor: sliceColour(slice, scheme) }}
				/>
				<View className="shrink grow flex-row flex-wrap items-center gap-x-3">
					<View className="shrink grow flex-row items-center gap-1.5">
						<Text variant="small" className="shrink">
							{words.category}
						</Text>
						{folds && <Icon glyph={ChevronDown} tone="soft" size={14} />}
						{withShare && (
							<Text variant="caption" tone="soft">
								{words.percent}
							</Text>
						)}
					</View>
					<Text variant="small" weight="semibold" align="end" className="grow">
						{words.amount}
					</Text>
				</View>
			</>
		),
	};
	return onPress ? (
		<Touchable
			{...row}
			aria-expanded={folds ? false : undefined}
			onPress={() => onPress(slice)}
		/>
	) : (
		<View accessible role="group" {...row} />
	);
}
