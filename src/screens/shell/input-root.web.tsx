import type { ReactNode } from 'react';

/** In a browser gestures need no root view, and the page makes room for the keyboard by itself. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
	return children;
}
