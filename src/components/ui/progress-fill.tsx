import { useEffect, type ReactNode } from 'react';
import Animated, {
	createAnimatedComponent,
	useAnimatedProps,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

/** `share` runs from 0 to 1. A fill starts where it is, and takes `duration` to follow a change. */
export type FillProps = { share: number; colour: string; duration: number };

export type RingFillProps = FillProps & {
	ring: { cx: number; cy: number; r: number; strokeWidth: number; fill: string };
};

const AnimatedCircle = createAnimatedComponent(Circle);

/** Reanimated skips the movement under "reduce motion". */
function useFill(share: number, duration: number): SharedValue<number> {
	const fill = useSharedValue(share);
	useEffect(() => fill.set(withTiming(share, { duration })), [fill, share, duration]);
	return fill;
}

export function RingFill({ share, colour, duration, ring }: RingFillProps): ReactNode {
	const fill = useFill(share, duration);
	const length = 2 * Math.PI * ring.r;
	const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - fill.get()) }));
	return (
		<AnimatedCircle
			{...ring}
			stroke={colour}
			strokeLinecap={share > 0 ? 'round' : 'butt'}
			strokeDasharray={[length, length]}
			animatedProps={animatedProps}
		/>
	);
}

export function BarFill({ share, colour, duration }: FillProps): ReactNode {
	const fill = useFill(share, duration);
	const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
	return (
		<Animated.View
			style={[{ height: '100%', borderRadius: 4, backgroundColor: colour }, width]}
		/>
	);
}
