import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '../ui/column';
import { Band } from '../ui/section';
import { Text } from '../ui/text';

const MARGINS = 40;

export function useChartWidth(): number {
	return useColumnWidth() - MARGINS;
}

export function ChartSection({
	title,
	children,
}: {
	title: string;
	children: ReactNode;
}): ReactNode {
	return (
		<>
			<Band title={title} />
			<View className="gap-2 px-5 pb-4 pt-2.5">{children}</View>
		</>
	);
}

/** The line over a plot that says what the touched column holds. */
export function Readout({ children }: { children: ReactNode }): ReactNode {
	return (
		<View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-1">
			{children}
		</View>
	);
}

export function NothingCharted({ children }: { children: string }): ReactNode {
	return (
		<Text variant="small" tone="soft" align="center" className="pb-4 pt-6">
			{children}
		</Text>
	);
}
