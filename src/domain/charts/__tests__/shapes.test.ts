import fc from 'fast-check';
import { expect, test } from 'vitest';

import { barCeiling, roundTop } from '../axis';
import { donutPaths, sliceAt } from '../donut';

test('an axis never cuts a value off, wastes half its height, or has cents on its middle line', () => {
	fc.assert(
		fc.property(fc.integer({ min: 101, max: 9999 }), fc.nat(10), (digits, zeros) => {
			const minor = digits * 10 ** zeros;
			const top = roundTop(minor);
			expect(top).toBeGreaterThanOrEqual(minor);
			expect(top).toBeLessThan(2 * minor);
			expect((top / 2) % 100).toBe(0);
		})
	);
	expect([0, 9500, 18_600].map(roundTop)).toEqual([200, 10_000, 20_000]);
});

test('one huge month does not flatten the others, and an ordinary high one is not cut', () => {
	expect(barCeiling([40, 0, 60, 1_000_000, 50])).toBe(90);
	expect(barCeiling([40, 0, 60, 250, 50])).toBe(250);
	expect(barCeiling([0, 0, 0, 2, 90])).toBe(90);
});

test('a touch finds the slice under it, clockwise from the top, and none in the hole or a corner', () => {
	const slices = [{ share: 0.5 }, { share: 0.3 }, { share: 0.2 }];

	expect(sliceAt(slices, 0.8, 0)).toBe(slices[0]);
	expect(sliceAt(slices, -0.8, 0)).toBe(slices[1]);
	expect(sliceAt(slices, -0.1, -0.8)).toBe(slices[2]);
	expect(sliceAt(slices, 0.1, 0.1)).toBeUndefined();
	expect(sliceAt(slices, 1, 1)).toBeUndefined();
});

test('a sliver beside a huge spend can still be seen and touched', () => {
	const slices = [{ share: 0.999_999 }, { share: 0.000_001 }];

	expect(donutPaths(slices, 76)[1]?.path).toContain('A76,76');
	expect(sliceAt(slices, -0.04, -0.85)).toBe(slices[1]);
});
