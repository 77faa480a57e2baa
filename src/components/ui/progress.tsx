import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
	createAnimatedComponent,
	useAnimatedProps,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { Tone } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

const AnimatedCircle = createAnimatedComponent(Circle);
const FILL_MS = 500;
const TRACK_ALPHA = '2E';

/** Starts where it is, and moves only when the value changes. Reanimated skips that under "reduce motion". */
function useFill(percent: number): SharedValue<number> {
	const target = Math.max(0, Math.min(100, percent)) / 100;
	const fill = useSharedValue(target);
	useEffect(() => fill.set(withTiming(target, { duration: FILL_MS })), [fill, target]);
	return fill;
}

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
	const fill = useFill(percent);
	const ring = {
		cx: size / 2,
		cy: size / 2,
		r: (size - thickness) / 2,
		strokeWidth: thickness,
		fill: 'none',
	};
	const length = 2 * Math.PI * ring.r;
	const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - fill.get()) }));
	return (
		<View
			aria-hidden
			className="items-center justify-center"
			style={{ width: size, height: size }}
		>
			<View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
				<Svg width={size} height={size}>
					<Circle {...ring} stroke={ink + TRACK_ALPHA} />
					<AnimatedCircle
						{...ring}
						stroke={ink}
						strokeLinecap={percent > 0 ? 'round' : 'butt'}
						strokeDasharray={[length, length]}
						animatedProps={animatedProps}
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
	const fill = useFill(percent);
	const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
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
			<Animated.View
				style={[{ height: '100%', borderRadius: 4, backgroundColor: ink }, width]}
			/>
		</View>
	);
}
