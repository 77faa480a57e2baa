import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

type Props = ScrollViewProps & { bottomOffset?: number };

/** A browser scrolls to the focused field by itself. */
export function FormScroll({ bottomOffset: _bottomOffset, ...props }: Props): ReactNode {
	return <ScrollView {...props} />;
}
