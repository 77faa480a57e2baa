import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button take one step within a screen, instead of leaving it. */
export function useBackButton(stepBack: (() => void) | undefined): void {
	const active = useIsFocused() && stepBack !== undefined && Platform.OS === 'android';
	const step = useEffectEvent(() => stepBack?.());
	useEffect(() => {
		if (!active) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			step();
			return true;
		});
		return () => subscription.remove();
	}, [active]);
}
