import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Coverable } from './coverable';

const OPTIONS = {
	headerShown: false,
	// From iOS 26 a swipe anywhere goes back, which would take a finger that is reading a chart.
	fullScreenGestureEnabled: false,
	// So that a browser's stack leaves the screen beneath to `Coverable`.
	presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

/** Every stack of screens in the app. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
	return (
		<Stack
			screenOptions={OPTIONS}
			screenLayout={(screen) => <Coverable>{screen.children}</Coverable>}
		>
			{children}
		</Stack>
	);
}
