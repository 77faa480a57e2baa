import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

const TICK_MS = 30_000;

/** The time in milliseconds, fresh enough for a countdown in minutes. */
export function useNow(): number {
	const { device, lifecycle } = useServices();
	const [now, setNow] = useState(device.now);
	useEffect(() => {
		const tick = (): void => setNow(device.now());
		const timer = setInterval(tick, TICK_MS);
		const stopListening = lifecycle.onForeground(tick);
		return () => {
			clearInterval(timer);
			stopListening();
		};
	}, [device, lifecycle]);
	return now.getTime();
}
