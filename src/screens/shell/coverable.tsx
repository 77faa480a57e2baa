import type { ReactNode } from 'react';

/** A phone's navigators hide a covered screen by themselves, and keep its layout. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
	return children;
}
