import { useIsFocused } from 'expo-router/react-navigation';
import { Activity, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Goes around a FlashList. In a browser a covered screen has no size, so the list would find
 * that every row fits, draw them all, and lose its place.
 */
export function AsleepWhenCovered({ children }: { children: ReactNode }): ReactNode {
	return Platform.OS === 'web' ? <AwakeInFront>{children}</AwakeInFront> : children;
}

function AwakeInFront({ children }: { children: ReactNode }): ReactNode {
	const focused = useIsFocused();
	// FlashList takes sleep for unmounting, and throws if it loses rows before its effects have run again.
	const [awake, setAwake] = useState(focused);
	const [shown, setShown] = useState(children);
	if (awake && !focused) setAwake(false);
	if (awake && focused && shown !== children) setShown(children);
	return (
		<Activity mode={focused ? 'visible' : 'hidden'}>
			{shown}
			<Waking onAwake={setAwake} />
		</Activity>
	);
}

function Waking({ onAwake }: { onAwake: (awake: true) => void }): ReactNode {
	useEffect(() => onAwake(true), [onAwake]);
	return null;
}
