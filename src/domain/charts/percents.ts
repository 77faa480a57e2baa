import { sumOf } from '../money/amount';

/** More than all rounding errors together, so equal amounts are parted only as a last resort. */
const COST_OF_PARTING = 1000;

/** One way to round the amounts so far, from the latest back. */
type Rounding = { place: number; percent: number; sum: number; cost: number; before?: Rounding };

/**
 * Each amount's whole percentage, adding up to 100. The largest remainders round up, unless that
 * would part equal amounts and another rounding would not. A larger amount never reads as less.
 */
export function wholePercents(amounts: readonly number[]): number[] {
	const total = sumOf(amounts, (amount) => amount);
	const largestFirst = [...amounts.entries()].sort(([, a], [, b]) => b - a);

	let roundings: Rounding[] = [{ place: -1, percent: 100, sum: 0, cost: 0 }];
	for (const [place, amount] of largestFirst) {
		const exact = (amount * 100) / total;
		const cheapest = new Map<string, Rounding>();
		for (const before of roundings) {
			for (const percent of [Math.ceil(exact), Math.floor(exact)]) {
				const sum = before.sum + percent;
				if (percent > before.percent || sum > 100) continue;
				const parts = amount === amounts[before.place] && percent < before.percent;
				const cost =
					before.cost + Math.abs(percent - exact) + (parts ? COST_OF_PARTING : 0);
				const key = `${sum} ${percent}`;
				if (cost < (cheapest.get(key)?.cost ?? Infinity))
					cheapest.set(key, { place, percent, sum, cost, before });
			}
		}
		roundings = [...cheapest.values()];
	}

	const percents = amounts.map(() => 0);
	let [step] = roundings.filter(({ sum }) => sum === 100).sort((a, b) => a.cost - b.cost);
	for (; step?.before; step = step.before) percents[step.place] = step.percent;
	return percents;
}
