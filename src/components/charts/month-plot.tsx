import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Month } from '@/src/domain/calendar';
import { roundTop } from '@/src/domain/charts/axis';
import type { Formats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import { useLook } from '@/src/theme/look';

import { ChartText, widthOf } from './chart-text';
import { Rising } from './reveal';
import { Scrubber } from './scrubber';

/** The month that is being read, and its figures as a sentence. */
type Reading = { label: string; month: Month; text: string; onChange: (month?: Month) => void };

export type PlotProps = {
	width: number;
	height: number;
	labelSize?: number;
	/** Ends the axis on the highest value, since the gap to a round one would hint at the amounts. */
	masked?: boolean;
	/** Makes the plot one to touch, and animates it. A picture has none. */
	reading?: Reading;
};

/** Where things go in the plot's SVG. Time runs the way that the language is read. */
export type Scale = {
	column: number;
	x: (index: number) => number;
	y: (minor: number) => number;
	topMinor: number;
};

type Props = PlotProps & {
	months: readonly Month[];
	highestMinor: number;
	draw: (scale: Scale) => ReactNode;
};

/** Room above and below the gridlines, for a point that sits on one. */
const MARGIN = 10;
const GRIDLINES = [1, 0.5, 0];
const WIDEST_AXIS = 0.28;

/** Initials, or every third name in a language whose months have none. */
function monthLabels(formats: Formats, months: readonly Month[]): string[] {
	const initials = months.map((month) => formats.month(month, 'narrow', { year: 'never' }));
	if (initials.every(({ length }) => length <= 2)) return initials;
	return months.map((month, index) =>
		(months.length - index) % 3 === 1 ? formats.month(month, 'short', { year: 'never' }) : ''
	);
}

/** The axes and gridlines of a chart with a column for each month. */
export function MonthPlot({
	months,
	highestMinor,
	width,
	height,
	labelSize = 11,
	masked,
	reading,
	draw,
}: Props): ReactNode {
	const formats = useFormats();
	const { rightToLeft } = useLook();
	const topMinor = masked ? highestMinor : roundTop(highestMinor);
	const ticks = GRIDLINES.map((share) => ({
		share,
		text: formats.money(topMinor * share, { short: true }),
	}));
	const widest = Math.max(...ticks.map(({ text }) => widthOf(text)));
	const tickSize = Math.min(labelSize, (width * WIDEST_AXIS) / widest);
	const axisWidth = Math.ceil(tickSize * widest + labelSize * 0.7);
	const column = (width - axisWidth) / months.length;
	const scale: Scale = {
		column,
		topMinor,
		x: (index) => ((rightToLeft ? months.length - 1 - index : index) + 0.5) * column,
		y: (minor) => MARGIN + (1 - Math.min(1, minor / topMinor)) * (height - 2 * MARGIN),
	};
	const read = reading ? months.indexOf(reading.month) : -1;
	// A month's name may spill into the columns beside it.
	const labelBox = { width: column + 3 * labelSize, marginHorizontal: -1.5 * labelSize };
	const marks = (
		<Svg width={width - axisWidth} height={height}>
			{draw(scale)}
		</Svg>
	);

	return (
		<View className="flex-row" style={{ width }}>
			<View aria-hidden className="justify-between" style={{ width: axisWidth, height }}>
				{ticks.map(({ share, text }) => (
					<ChartText
						key={share}
						size={tickSize}
						tone="soft"
						style={{ lineHeight: 2 * MARGIN }}
					>
						{text}
					</ChartText>
				))}
			</View>
			<View>
				{reading && (
					<View
						className="absolute inset-y-0 rounded-sm bg-band"
						style={{ start: read * column, width: column }}
					/>
				)}
				<View aria-hidden className="flex-row pb-1" style={{ paddingTop: height - 4 }}>
					{monthLabels(formats, months).map((label, index) => (
						<ChartText
							key={months[index]}
							size={labelSize}
							tone={index === read ? 'ink' : 'soft'}
							weight={index === read ? 'semibold' : 'regular'}
							align="center"
							style={labelBox}
						>
							{label}
						</ChartText>
					))}
				</View>
				<View aria-hidden className="absolute">
					{GRIDLINES.map((share) => (
						<View
							key={share}
							className="absolute h-px w-full bg-line"
							style={{ top: scale.y(topMinor * share) }}
						/>
					))}
					{reading ? <Rising floor={MARGIN}>{marks}</Rising> : <View>{marks}</View>}
				</View>
				{reading && (
					<Scrubber
						label={reading.label}
						text={reading.text}
						index={read}
						onChange={(index) => reading.onChange(months[index])}
						count={months.length}
						column={column}
					/>
				)}
			</View>
		</View>
	);
}
