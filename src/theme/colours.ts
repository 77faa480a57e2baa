import { CATEGORY_COLOURS } from '@/src/domain/category-colours';

import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Palette = (typeof palette)[Scheme];
/** The roles that text and icons take. `canvas` is for those on a filled button. */
export type Tone = Exclude<keyof Palette, 'band' | 'line'>;

export const PALETTES: Record<Scheme, Palette> = palette;

const PAIRS = new Map<string, Record<Scheme, string>>(
	Object.values(CATEGORY_COLOURS).map((pair) => [pair.light, pair])
);

/** How a category's stored colour is drawn. */
export function categoryColour(stored: string, scheme: Scheme): string {
	return (PAIRS.get(stored) ?? CATEGORY_COLOURS.stone)[scheme];
}

/** The wash of a colour that goes behind its icon. */
export function tint(colour: string): string {
	return `${colour}24`;
}
