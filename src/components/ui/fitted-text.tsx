import type { ReactNode } from 'react';

import type { Tone } from '@/src/theme/colours';

import { useColumnWidth } from './column';
import { Text } from './text';

/** A bold digit's width, as a share of the font size. */
const DIGIT_WIDTH = 0.62;
const MARGINS = 40;

type Props = { children: string; size: number; tone?: Tone; align?: 'start' | 'center' };

/** A large figure across the screen that shrinks instead of wrapping. Browsers lack `adjustsFontSizeToFit`. */
export function FittedText({ children, size, ...props }: Props): ReactNode {
	const fontSize = Math.min(size, (useColumnWidth() - MARGINS) / (children.length * DIGIT_WIDTH));
	return (
		<Text variant="hero" style={{ fontSize, lineHeight: Math.round(size * 1.22) }} {...props}>
			{children}
		</Text>
	);
}
