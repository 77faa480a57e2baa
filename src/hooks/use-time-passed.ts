import { useEffect, useState } from 'react';

/** How long the second half of a double tap may take to come. */
export const DOUBLE_TAP_MS = 400;

/** False until the component has been mounted for this long. */
export function useTimePassed(ms: number): boolean {
	const [passed, setPassed] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setPassed(true), ms);
		return () => clearTimeout(timer);
	}, [ms]);
	return passed;
}
