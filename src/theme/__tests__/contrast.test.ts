import { expect, test } from 'vitest';

import { CATEGORY_COLOURS } from '@/src/domain/category-colours';

import { PALETTES } from '../colours';

/** As WCAG 2 defines it. */
function contrast(...pair: string[]) {
	const [darker, lighter] = pair
		.map((hex) =>
			[0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
				const channel = Number.parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
				return (
					sum +
					weight *
						(channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
				);
			}, 0.05)
		)
		.sort((a, b) => a - b);
	return lighter! / darker!;
}

test.each(['light', 'dark'] as const)('no text or category colour is too faint in %s', (scheme) => {
	const { canvas, band, line: _hairline, ...inks } = PALETTES[scheme];
	const colours = [
		...Object.values(inks),
		...Object.values(CATEGORY_COLOURS).map((pair) => pair[scheme]),
	];
	expect(
		colours.filter((colour) => Math.min(contrast(colour, canvas), contrast(colour, band)) < 4.5)
	).toEqual([]);
});
