import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const COLUMN_WIDTH = 560;

const styles = StyleSheet.create({
	column: {
		flex: 1,
		alignSelf: 'center',
		width: '100%',
		maxWidth: COLUMN_WIDTH,
		pointerEvents: 'box-none',
	},
});

/** The whole width of a phone, and a centred column on anything larger. */
export function Column({ children }: { children: ReactNode }): ReactNode {
	return <View style={styles.column}>{children}</View>;
}

export function useColumnWidth(): number {
	return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}

/** Where what stands side by side fits only when set tighter, with months' names cut short. */
export function useNarrowScreen(): boolean {
	return useColumnWidth() < 375;
}
