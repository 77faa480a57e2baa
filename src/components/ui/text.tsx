import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/src/theme/colours';
import { fontStyle, type Weight } from '@/src/theme/fonts';
import { useLook } from '@/src/theme/look';
import { largestScale, textStyle, type TextVariant } from '@/src/theme/type-scale';

const TONES: Record<Tone, string> = {
	ink: 'text-ink',
	soft: 'text-soft',
	brand: 'text-brand',
	income: 'text-income',
	saving: 'text-saving',
	caution: 'text-caution',
	danger: 'text-danger',
	canvas: 'text-canvas',
};

type Align = 'start' | 'center' | 'end';

/** A phone swaps left and right with the layout. A browser would go by each text's own direction. */
function alignment(align: Align, rightToLeft: boolean): string {
	if (align === 'center') return 'text-center';
	const swapped = rightToLeft && Platform.OS === 'web';
	return (align === 'start') === swapped ? 'text-right' : 'text-left';
}

type Props = Omit<TextProps, 'style'> & {
	variant?: TextVariant;
	tone?: Tone;
	weight?: Weight;
	align?: Align;
	style?: TextStyle;
};

/** All text goes through here, which picks the typeface for the language. */
export function Text({
	variant = 'body',
	tone = 'ink',
	weight,
	align = 'start',
	className,
	style,
	...props
}: Props): ReactNode {
	const look = useLook();
	const type = textStyle(look.script, variant, weight);
	return (
		<NativeText
			maxFontSizeMultiplier={largestScale(variant)}
			// By default Android ignores even soft hyphens, and breaks a long word anywhere.
			android_hyphenationFrequency="normal"
			className={clsx(TONES[tone], alignment(align, look.rightToLeft), className)}
			// No array: NativeWind appends to one, so a memoised array would keep its old classes.
			style={style ? { ...type, ...style } : type}
			{...props}
		/>
	);
}

/** Emphasis inside a `Text`, and the `<b>` of a translated sentence. */
export function Strong({
	tone = 'ink',
	children,
}: {
	tone?: Tone;
	children?: ReactNode;
}): ReactNode {
	const { script } = useLook();
	return (
		<NativeText className={TONES[tone]} style={fontStyle(script, 'semibold')}>
			{children}
		</NativeText>
	);
}
