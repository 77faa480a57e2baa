import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { barCeiling } from '@/src/domain/charts/axis';
import type { MonthFlow } from '@/src/domain/charts/months';
import { useLook } from '@/src/theme/look';

import { MonthPlot, type PlotProps, type Scale } from './month-plot';

const BAR_SHARE = 0.32;
const SHORTEST_BAR = 2;

/** Income has round bars and spending square ones, so that colour is not all that tells them apart. */
export function FlowBars({ flow, ...plot }: PlotProps & { flow: readonly MonthFlow[] }): ReactNode {
	const { colours } = useLook();
	return (
		<MonthPlot
			{...plot}
			months={flow.map(({ month }) => month)}
			highestMinor={barCeiling(
				flow.map((each) => Math.max(each.incomeMinor, each.spendMinor))
			)}
			draw={(scale) =>
				flow.map(({ month, incomeMinor, spendMinor }, index) => (
					<Fragment key={month}>
						<Bar
							scale={scale}
							at={index - 0.2}
							minor={incomeMinor}
							fill={colours.income}
							round
						/>
						<Bar
							scale={scale}
							at={index + 0.2}
							minor={spendMinor}
							fill={colours.brand}
						/>
					</Fragment>
				))
			}
		/>
	);
}

type BarProps = { scale: Scale; at: number; minor: number; fill: string; round?: boolean };

function Bar({ scale, at, minor, fill, round }: BarProps): ReactNode {
	if (minor === 0) return null;
	const width = scale.column * BAR_SHARE;
	const shape = { x: scale.x(at) - width / 2, width, rx: round ? width / 2 : 1, fill };
	const floor = scale.y(0);
	const top = Math.min(scale.y(minor), floor - SHORTEST_BAR);
	if (minor <= scale.topMinor) return <Rect {...shape} y={top} height={floor - top} />;

	// Too tall for the axis: it trails off through the top gridline.
	const pitch = width * 1.35;
	return (
		<>
			<Rect {...shape} y={0} height={width} opacity={0.35} />
			<Rect {...shape} y={pitch} height={width} opacity={0.65} />
			<Rect {...shape} y={2 * pitch} height={floor - 2 * pitch} />
		</>
	);
}
