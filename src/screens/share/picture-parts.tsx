import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartText } from '@/src/components/charts/chart-text';
import { FlowKey } from '@/src/components/charts/flow-key';
import type { Slice } from '@/src/domain/charts/spending';
import type { EntryType } from '@/src/domain/records';
import { shareNames, sliceName } from '@/src/i18n/chart-words';
import { useFormats } from '@/src/i18n/formats-context';
import { sliceColour } from '@/src/theme/chart-colours';
import { useLook } from '@/src/theme/look';

/** In points: 4:5, and half the PNG's width, so that even a 2× screen draws it sharp. */
export const PICTURE = { width: 540, height: 675 };
export const CONTENT_WIDTH = 444;

type FrameProps = { title: string; subtitle?: string; children: ReactNode };

export function PictureFrame({ title, subtitle, children }: FrameProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View className="flex-1 self-center pb-7 pt-9" style={{ width: CONTENT_WIDTH }}>
			<ChartText size={38} fit={CONTENT_WIDTH} weight="bold" align="center">
				{title}
			</ChartText>
			{subtitle !== undefined && (
				<ChartText size={19} tone="soft" align="center">
					{subtitle}
				</ChartText>
			)}
			<View className="flex-1 items-center justify-evenly">{children}</View>
			<ChartText size={22} weight="semibold" tone="brand" align="center">
				{t('common.appName')}
			</ChartText>
		</View>
	);
}

export function PictureLegend({ slices }: { slices: readonly Slice[] }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme } = useLook();
	const percents = shareNames(formats, slices);
	const column = (cell: (slice: Slice, place: number) => ReactNode): ReactNode =>
		slices.map((slice, place) => (
			<View key={slice.categoryId} className="h-9.5 flex-row items-center gap-3">
				{cell(slice, place)}
			</View>
		));

	return (
		<View className="w-full flex-row gap-4">
			<View className="flex-1">
				{column((slice) => (
					<>
						<View
							className="size-3.5 rounded-full"
							style={{ backgroundColor: sliceColour(slice, scheme) }}
						/>
						<ChartText size={21} numberOfLines={1} className="flex-1">
							{sliceName(t, slice)}
						</ChartText>
					</>
				))}
			</View>
			<View className="items-end">
				{column((_slice, place) => (
					<ChartText size={19} tone="soft">
						{percents[place] ?? ''}
					</ChartText>
				))}
			</View>
			<View className="items-end">
				{column((slice) => (
					<ChartText size={21} weight="semibold">
						{formats.money(slice.amountMinor)}
					</ChartText>
				))}
			</View>
		</View>
	);
}

export function FlowTotal({ type, minor }: { type: EntryType; minor: number }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<View className="w-53 rounded-card bg-canvas px-5 py-3">
			<FlowKey type={type} size={13}>
				<ChartText size={18} tone="soft" numberOfLines={1} className="flex-1">
					{t(type === 'income' ? 'charts.in' : 'charts.out')}
				</ChartText>
			</FlowKey>
			<ChartText size={28} fit={172} weight="semibold">
				{formats.money(minor)}
			</ChartText>
		</View>
	);
}
