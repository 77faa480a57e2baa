import { useEffect, type ReactNode } from 'react';
import Animated, {
	createAnimatedComponent,
	Easing,
	useAnimatedProps,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { REVEAL_MS } from '@/src/theme/motion';

/** `floor` is how far above its lower edge the drawing stands. */
export type RisingProps = { floor: number; children: ReactNode };
export type RingCoverProps = { r: number; stroke: string; strokeWidth: number };

const AnimatedCircle = createAnimatedComponent(Circle);
const TIMING = { duration: REVEAL_MS, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 once, on mounting. Reanimated jumps to the end under "reduce motion". */
function useReveal(): SharedValue<number> {
	const shown = useSharedValue(0);
	useEffect(() => shown.set(withTiming(1, TIMING)), [shown]);
	return shown;
}

/** Grows a drawing from its floor. */
export function Rising({ floor, children }: RisingProps): ReactNode {
	const shown = useReveal();
	const style = useAnimatedStyle(() => ({
		transform: [{ translateY: floor * (shown.get() - 1) }, { scaleY: shown.get() }],
	}));
	return <Animated.View style={[{ transformOrigin: 'bottom' }, style]}>{children}</Animated.View>;
}

/** A ring that draws back clockwise from what it covers. */
export function RingCover(ring: RingCoverProps): ReactNode {
	const shown = useReveal();
	const length = 2 * Math.PI * ring.r;
	const animatedProps = useAnimatedProps(() => ({
		strokeDashoffset: length * (2 - shown.get()),
		opacity: shown.get() < 1 ? 1 : 0,
	}));
	return (
		<AnimatedCircle
			{...ring}
			fill="none"
			strokeDasharray={[length, length]}
			animatedProps={animatedProps}
		/>
	);
}
