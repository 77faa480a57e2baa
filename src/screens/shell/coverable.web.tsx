import { useIsFocused } from 'expo-router/react-navigation';
import type { CSSProperties, ReactNode } from 'react';

const COVERED: CSSProperties = CSS.supports('content-visibility', 'hidden')
	? { contentVisibility: 'hidden' }
	: { visibility: 'hidden' };

/**
 * Hides a screen that isn't in front, but keeps its layout. With `display: none` it would be laid
 * out afresh on coming back, and a list without a size would draw every row and lose its place.
 */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
	const focused = useIsFocused();
	return (
		<div className="flex min-h-0 flex-1 flex-col" style={focused ? undefined : COVERED}>
			{children}
		</div>
	);
}
