import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
	Easing,
	interpolate,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';

import { useLook } from '@/src/theme/look';

const PIECES = 20;
const TONES = ['brand', 'income', 'saving', 'caution'] as const;
/** The ring fills first. */
const WAIT_MS = 350;
const BURST = { duration: 1400, easing: Easing.out(Easing.cubic) };

/** One burst from the edge of a circle. It ends invisible, which is all that "reduce motion" shows. */
export function Confetti({ radius }: { radius: number }): ReactNode {
	const flight = useSharedValue(0);
	useEffect(() => flight.set(withDelay(WAIT_MS, withTiming(1, BURST))), [flight]);
	return (
		<View aria-hidden testID="confetti" className="absolute items-center justify-center">
			{Array.from({ length: PIECES }, (_, index) => (
				<Piece key={index} index={index} radius={radius} flight={flight} />
			))}
		</View>
	);
}

type PieceProps = { index: number; radius: number; flight: SharedValue<number> };

function Piece({ index, radius, flight }: PieceProps): ReactNode {
	const { colours } = useLook();
	const angle = (2 * Math.PI * (index + 0.5)) / PIECES;
	const reach = 34 + 22 * (index % 3);
	const flying = useAnimatedStyle(() => ({
		opacity: interpolate(flight.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
		transform: [
			{ translateX: Math.cos(angle) * (radius + reach * flight.get()) },
			{ translateY: Math.sin(angle) * radius },
			{ rotate: `${angle + 4 * flight.get()}rad` },
		],
	}));
	const shape = {
		position: 'absolute',
		pointerEvents: 'none',
		width: index % 2 === 0 ? 12 : 7,
		height: index % 2 === 0 ? 5 : 7,
		borderRadius: 4,
		backgroundColor: colours[TONES[index % TONES.length] ?? 'brand'],
	} as const;
	return <Animated.View style={[shape, flying]} />;
}
