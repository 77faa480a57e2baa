import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A browser reports a layout late, by when the cell may hold
 * another row and the list be shorter, and FlashList throws on hearing of a row that is gone.
 */
export function ListCell({
	ref,
	style,
	onLayout,
	children,
}: ViewProps & { ref?: Ref<View> }): ReactNode {
	const report = useRef(onLayout);
	useLayoutEffect(() => {
		report.current = onLayout;
	}, [onLayout]);
	return (
		<View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
			{children}
		</View>
	);
}
