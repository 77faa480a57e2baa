import { useIsFocused } from 'expo-router/react-navigation';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Goes around a FlashList. In a browser a covered screen has no size, so the list would find
 * that every row fits, draw them all, and lose its place.
 */
export function AsleepWhenCovered({ children }: { children: ReactNode }): ReactNode {
	return Platform.OS === 'web' ? <AwakeInFront>{children}</AwakeInFront> : children;
}

function AwakeInFront({ children }: { children: ReactNode }): ReactNode {
	return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
