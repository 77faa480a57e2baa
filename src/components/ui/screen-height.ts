import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function useScreenHeight(): number {
	const { top, bottom } = useSafeAreaInsets();
	return useWindowDimensions().height - top - bottom;
}

/** Whether the screen is tall enough for large keys and some air. */
export function useRoomyScreen(): boolean {
	return useScreenHeight() >= 780;
}

/** Whether an entry's parts must shrink to fit above the keypad, and ornaments give way. */
export function useCrampedScreen(): boolean {
	return useScreenHeight() < 640;
}
