import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const REVEAL = { duration: 550, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 once, on mounting. Reanimated jumps to the end under "reduce motion". */
export function useReveal(): SharedValue<number> {
	const shown = useSharedValue(0);
	useEffect(() => shown.set(withTiming(1, REVEAL)), [shown]);
	return shown;
}
