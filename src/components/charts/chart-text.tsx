import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../ui/text';

const UNSEEN = /\p{Cf}/gu;
const NARROW = /[.,'٫٬\s]/g;
/** Chinese, Japanese and Korean. */
const WIDE = /[\u3000-\ud7af\uff00-\uffe6]/g;

/** Roughly how wide the text is, in font sizes. A drawing can't wait to have it measured. */
export function widthOf(text: string): number {
	const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
	return (text.length - count(UNSEEN)) * 0.66 - count(NARROW) * 0.34 + count(WIDE) * 0.34;
}

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & {
	size: number;
	/** Shrinks a figure until it is no wider than this. */
	fit?: number;
	children: string;
};

/** Text that is part of a drawing, and so keeps its size whatever the system's text size is. */
export function ChartText({ size, fit = Infinity, style, ...props }: Props): ReactNode {
	const largest = fit / widthOf(props.children);
	const fontSize = Math.min(size, largest);
	return (
		<Text
			allowFontScaling={false}
			style={{ fontSize, lineHeight: Math.round(size * 1.45), ...style }}
			{...props}
		/>
	);
}
