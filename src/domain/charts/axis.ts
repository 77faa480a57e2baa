/** Each halves into a round number too, for the middle gridline. */
const ROUND_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const SMALLEST_TOP_MINOR = 200;
const OUTLIER_RATIO = 5;
/** With fewer ordinary months than this, nothing says what is ordinary. */
const ORDINARY_MONTHS = 3;

/** The next round amount whose half is in whole units. */
export function roundTop(minor: number): number {
	const least = Math.max(minor, SMALLEST_TOP_MINOR);
	const magnitude = 10 ** (String(Math.ceil(least)).length - 1);
	const tops = ROUND_STEPS.map((step) => Math.round(step * magnitude));
	return tops.find((top) => top >= least && top % SMALLEST_TOP_MINOR === 0) ?? least;
}

/** How high the bars' axis must reach. One month that dwarfs all others is cut short instead. */
export function barCeiling(monthPeaks: readonly number[]): number {
	const [highest = 0, ...others] = monthPeaks.filter(Boolean).sort((a, b) => b - a);
	const [next = 0] = others;
	return others.length >= ORDINARY_MONTHS && highest > next * OUTLIER_RATIO
		? next * 1.5
		: highest;
}
