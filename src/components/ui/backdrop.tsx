import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Dims the app behind an overlay. It takes touches but never the focus: a keyboard has Escape. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
	return (
		<View
			aria-hidden
			className="absolute inset-0 bg-black/50"
			onStartShouldSetResponder={() => true}
			onResponderRelease={onPress}
		/>
	);
}
