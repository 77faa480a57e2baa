import { Platform, StyleSheet, type TextStyle } from 'react-native';

import type { Script } from '@/src/i18n/languages';

import { fontStyle, type Weight } from './fonts';

/** Size, line height, weight, and how far the system's text size may enlarge it. */
const SCALE = {
	hero: [56, 66, 'bold', 1],
	display: [40, 48, 'bold', 1.2],
	title: [28, 35, 'bold', 1.3],
	key: [24, 30, 'medium', 1.2],
	heading: [20, 26, 'semibold', 1.6],
	subheading: [17, 23, 'semibold', 2],
	body: [16, 22, 'regular', 2],
	small: [14, 19, 'regular', 2],
	caption: [13, 18, 'regular', 2],
	eyebrow: [12, 16, 'medium', 2],
	micro: [12, 16, 'regular', 2],
	tab: [11, 15, 'medium', 1],
} as const satisfies Record<string, [number, number, Weight, number]>;

export type TextVariant = keyof typeof SCALE;

export function largestScale(variant: TextVariant): number {
	return SCALE[variant][3];
}

/** A phone applies the person's text size by itself. A browser does so only for `rem`. */
function scalable(points: number, most: number): number {
	if (Platform.OS !== 'web') return points;
	return `min(${points / 16}rem, ${points * most}px)` as unknown as number;
}

const styles = new Map<string, TextStyle>();

export function textStyle(
	script: Script,
	variant: TextVariant,
	weight: Weight = SCALE[variant][2]
): TextStyle {
	const key = `${script}/${variant}/${weight}`;
	let style = styles.get(key);
	if (!style) {
		const [size, line, , most] = SCALE[variant];
		// The system's scripts stack marks above and below, and have no capitals to space out.
		const tall = script === 'system';
		const capitals = variant === 'eyebrow' && !tall;
		style = StyleSheet.create({
			text: {
				...fontStyle(script, weight),
				...(capitals && { textTransform: 'uppercase', letterSpacing: 0.9 }),
				fontSize: scalable(size, most),
				lineHeight: scalable(tall ? Math.round(line * 1.14) : line, most),
			},
		}).text;
		styles.set(key, style);
	}
	return style;
}
