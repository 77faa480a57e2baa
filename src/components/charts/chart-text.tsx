import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../ui/text';

/** A digit's width, as a share of the font size. */
export const DIGIT_WIDTH = 0.62;

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & {
	size: number;
	/** Shrinks a figure until it is no wider than this. */
	fit?: number;
	children: string;
};

/** Text that is part of a drawing, and so keeps its size whatever the system's text size is. */
export function ChartText({ size, fit = Infinity, style, ...props }: Props): ReactNode {
	const fontSize = Math.min(size, fit / (props.children.length * DIGIT_WIDTH));
	return (
		<Text
			allowFontScaling={false}
			style={{ fontSize, lineHeight: Math.round(size * 1.45), ...style }}
			{...props}
		/>
	);
}
