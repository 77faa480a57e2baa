import { v4 } from 'uuid';

export type Random = {
	/** From 0 up to, but not including, 1. */
	next: () => number;
	pick: <Item>(items: readonly Item[]) => Item;
	newId: () => string;
};

/** The same seed gives the same sample on every run. */
export function seededRandom(seed: number): Random {
	const modulus = 2 ** 31 - 1;
	let state = seed;
	const next = (): number => (state = (state * 48_271) % modulus) / modulus;
	return {
		next,
		pick: (items) => items[Math.floor(next() * items.length)]!,
		newId: () => v4({ random: Uint8Array.from({ length: 16 }, () => next() * 256) }),
	};
}
