import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Lets everything inside follow gestures and the keyboard. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>{children}</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
