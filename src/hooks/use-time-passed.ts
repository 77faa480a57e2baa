import { useEffect, useState } from 'react';

/** False until the component has been mounted for this long. */
export function useTimePassed(ms: number): boolean {
	const [passed, setPassed] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setPassed(true), ms);
		return () => clearTimeout(timer);
	}, [ms]);
	return passed;
}
