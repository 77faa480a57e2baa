import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

export type OnDemand = typeof import('../on-demand');

type Fetched = { parts?: OnDemand; failed: boolean };

/** One tap from Home or the keypad. Reading a part runs its code. */
const NEAREST: (keyof OnDemand)[] = [
	'SlidingSheet',
	'TransactionsScreen',
	'GoalsScreen',
	'ChartsScreen',
	'SettingsScreen',
];
const BREATH_MS = 200;

const useFetched = create<Fetched>(() => ({ failed: false }));

/** Resolves to whether the code is here. After a failure it can be asked again. */
export async function fetchOnDemand(): Promise<boolean> {
	if (useFetched.getState().parts) return true;
	useFetched.setState({ failed: false });
	const parts = await import('../on-demand').catch(() => undefined);
	useFetched.setState({ parts, failed: !parts });
	return parts !== undefined;
}

/** `React.lazy` would hold its fallback for 300 ms, and could never try again after a failure. */
export function useOnDemand(): Fetched {
	return useFetched();
}

/** Once the first screen is up, fetches the rest and runs the nearest parts, so that no tap waits. */
export function useWarmUp(): void {
	const parts = useFetched((fetched) => fetched.parts);
	useEffect(() => void fetchOnDemand(), []);
	useEffect(() => {
		// A phone has already run the slow part, Reanimated, for Home.
		if (!parts || Platform.OS !== 'web') return;
		const timers = NEAREST.map((name, place) =>
			setTimeout(() => parts[name], (place + 1) * BREATH_MS)
		);
		return () => timers.forEach(clearTimeout);
	}, [parts]);
}
