import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

type Props = ScrollViewProps & { bottomOffset?: number; ref?: Ref<ScrollView> };

/** A browser scrolls to the focused field by itself. */
export function FormScroll({ bottomOffset: _bottomOffset, ...props }: Props): ReactNode {
	return <ScrollView {...props} />;
}
