import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import type { SavingsPoint } from '@/src/domain/charts/savings-growth';
import { tint } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { MonthPlot, type PlotProps, type Scale } from './month-plot';

type Props = PlotProps & { growth: readonly SavingsPoint[] };

export function SavingsLine({ growth, ...plot }: Props): ReactNode {
	const { colours } = useLook();
	const amounts = growth.map(({ savedMinor }) => savedMinor);
	const last = growth.length - 1;
	const months = growth.map(({ month }) => month);
	const marked = plot.reading ? months.indexOf(plot.reading.month) : last;
	const strokeWidth = Math.min(4, plot.height / 50);

	const draw = ({ x, y }: Scale): ReactNode => {
		const points = amounts.map((minor, index) => `${x(index)},${y(minor)}`).join(' ');
		return (
			<>
				<Polygon
					points={`${x(0)},${y(0)} ${points} ${x(last)},${y(0)}`}
					fill={tint(colours.saving)}
				/>
				<Polyline
					points={points}
					fill="none"
					stroke={colours.saving}
					strokeWidth={strokeWidth}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				<Circle
					cx={x(marked)}
					cy={y(amounts[marked] ?? 0)}
					r={strokeWidth * 2}
					fill={colours.saving}
				/>
			</>
		);
	};

	return <MonthPlot {...plot} months={months} highestMinor={Math.max(...amounts)} draw={draw} />;
}
