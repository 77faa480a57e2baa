import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { Tone } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { BarFill, RingFill } from './progress-fill';

const FILL_MS = 500;
const TRACK_ALPHA = '2E';

const shareOf = (percent: number): number => Math.max(0, Math.min(100, percent)) / 100;

type Props = { percent: number; tone?: Tone; colour?: string };

/** Decoration around a disc: the figure that it shows must also stand beside it in words. */
export function ProgressRing({
	percent,
	tone = 'saving',
	colour,
	size,
	thickness = 4,
	children,
}: Props & { size: number; thickness?: number; children?: ReactNode }): ReactNode {
	const { colours } = useLook();
	const ink = colour ?? colours[tone];
	const ring = {
		cx: size / 2,
		cy: size / 2,
		r: (size - thickness) / 2,
		strokeWidth: thickness,
		fill: 'none',
	};
	return (
		<View
			aria-hidden
			className="items-center justify-center"
			style={{ width: size, height: size }}
		>
			<View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
				<Svg width={size} height={size}>
					<Circle {...ring} stroke={ink + TRACK_ALPHA} />
					<RingFill
						ring={ring}
						share={shareOf(percent)}
						colour={ink}
						duration={FILL_MS}
					/>
				</Svg>
			</View>
			{children}
		</View>
	);
}

/** With a label it is read out as progress; without one it is decoration. */
export function ProgressBar({
	percent,
	tone = 'saving',
	colour,
	label,
}: Props & { label?: string }): ReactNode {
	const { colours } = useLook();
	const ink = colour ?? colours[tone];
	const access =
		label === undefined
			? { 'aria-hidden': true }
			: ({
					accessible: true,
					role: 'progressbar',
					'aria-label': label,
					'aria-valuemin': 0,
					'aria-valuemax': 100,
					'aria-valuenow': Math.round(percent),
				} as const);
	return (
		<View
			{...access}
			className="h-2 overflow-hidden rounded-full"
			style={{ backgroundColor: ink + TRACK_ALPHA }}
		>
			<BarFill share={shareOf(percent)} colour={ink} duration={FILL_MS} />
		</View>
	);
}
