import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest of a screen, in slices that a tap can interrupt. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
	return useDeferredValue(true, false) && children;
}
