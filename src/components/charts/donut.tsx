import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { DONUT_HOLE, donutPaths, sliceAt } from '@/src/domain/charts/donut';
import { totalOf, type Slice } from '@/src/domain/charts/spending';
import { useFormats } from '@/src/i18n/formats-context';
import { sliceColour } from '@/src/theme/chart-colours';
import { useLook } from '@/src/theme/look';

import { ChartText } from './chart-text';
import { RingCover } from './reveal';

type Props = {
	slices: readonly Slice[];
	size: number;
	/** Read out in place of the drawing. */
	label?: string;
	animated?: boolean;
	onPress?: (slice: Slice) => void;
};

/** Spending by category, with the total in the middle. Its legend is the way in without touch. */
export function Donut({ slices, size, label, animated, onPress }: Props): ReactNode {
	const formats = useFormats();
	const { scheme, colours } = useLook();
	const radius = size / 2;
	const ring = {
		r: (radius * (1 + DONUT_HOLE)) / 2,
		strokeWidth: radius * (1 - DONUT_HOLE),
		fill: 'none',
	};
	const release = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
		const slice = sliceAt(slices, locationX / radius - 1, locationY / radius - 1);
		if (slice) onPress?.(slice);
	};

	return (
		<View
			{...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
			className="items-center justify-center"
			style={{ width: size, height: size }}
			onStartShouldSetResponder={() => onPress !== undefined}
			onResponderRelease={release}
		>
			<View className="pointer-events-none absolute">
				<Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
					{slices.length === 0 && <Circle {...ring} stroke={colours.band} />}
					{donutPaths(slices, radius).map(({ slice, path }) => (
						<Path key={slice.categoryId} d={path} fill={sliceColour(slice, scheme)} />
					))}
					{animated && (
						<G transform="rotate(-90)">
							<RingCover
								r={ring.r}
								stroke={colours.canvas}
								strokeWidth={ring.strokeWidth + 2}
							/>
						</G>
					)}
				</Svg>
			</View>
			<View className="pointer-events-none">
				<ChartText size={size * 0.135} fit={size * 0.6} weight="semibold" align="center">
					{formats.money(totalOf(slices))}
				</ChartText>
			</View>
		</View>
	);
}
