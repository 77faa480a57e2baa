import { useRef } from 'react';

/** Ignores calls made while an earlier one is still running, such as the second half of a double tap. */
export function useSingleFlight<Args extends unknown[]>(
	job: (...args: Args) => Promise<unknown>
): (...args: Args) => void {
	const running = useRef(false);
	return (...args) => {
		if (running.current) return;
		running.current = true;
		void job(...args).finally(() => (running.current = false));
	};
}
