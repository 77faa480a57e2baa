import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

export type AboveKeyboardProps = ViewProps & {
	/** The room under it that the keyboard may take before it moves. */
	inset: number;
};

/**
 * Rises with the keyboard. `KeyboardStickyView` would sink by the whole inset under a keyboard of
 * no height, which iOS can report for a hardware one or for the keypad's hidden field.
 */
export function AboveKeyboard({ inset, style, ...props }: AboveKeyboardProps): ReactNode {
	const { height } = useReanimatedKeyboardAnimation();
	const lift = useAnimatedStyle(() => ({
		transform: [{ translateY: Math.min(0, height.get() + inset) }],
	}));
	return <Animated.View style={[style, lift]} {...props} />;
}
