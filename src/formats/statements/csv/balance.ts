export type Amounts = readonly (number | undefined)[];

/**
 * How far each row moved a running balance, where that is by the row's own size, and otherwise 0.
 * The oldest row may be first or last.
 */
export function shownMoves(balances: Amounts, amounts: Amounts): number[] {
	const [down, up] = [amounts.map(() => 0), amounts.map(() => 0)];
	let lead = 0;
	let above: number | undefined;
	for (let row = 0; row < amounts.length; row++) {
		const balance = balances[row];
		if (balance === undefined) continue;
		const rise = balance - (balances[above ?? row] ?? 0);
		if (rise && above !== undefined) {
			// Where two rows are of one size, their signs tell which is the older.
			const fit = (amount = 0, move: number): number =>
				amount === move ? 1.01 : Number(amount === -move);
			const [below, upper] = [fit(amounts[row], rise), fit(amounts[above], -rise)];
			if (below) down[row] = rise;
			if (upper) up[above] = -rise;
			lead += below - upper;
		}
		above = row;
	}
	return lead < 0 ? up : down;
}

/** How many of the amounts' sizes a running balance confirms. */
export function confirmedBy(balances: Amounts, amounts: Amounts): number {
	return shownMoves(balances, amounts).filter(Boolean).length;
}

/** Above zero if the balance moves with the first amounts' signs, and below if against them. */
export function balanceLean(balances: Amounts, amounts: Amounts): number {
	return shownMoves(balances, amounts.slice(0, 200)).reduce(
		(lean, move, row) => lean + Math.sign(move * (amounts[row] ?? 0)),
		0
	);
}

/** The rows that left the balance where it was, if it follows all the others. */
export function stillRows(balances: Amounts, amounts: Amounts): number[] {
	if (!balances.some((balance, row) => balance !== undefined && balance === balances[row + 1]))
		return [];
	const moves = shownMoves(balances, amounts);
	const unshown = [...amounts.keys()].filter(
		(row) => amounts[row] && balances[row] !== undefined && !moves[row]
	);
	const still = unshown.filter((row) =>
		[balances[row - 1], balances[row + 1]].includes(balances[row])
	);
	// No balance shows the oldest row's move.
	return unshown.length <= still.length + 1 && moves.filter(Boolean).length > still.length
		? still
		: [];
}

/** The rows that add up to the change between the balances around them. */
export function countedRows(balances: Amounts, amounts: Amounts): Set<number> {
	const stops = [...balances.keys()].filter((row) => balances[row] !== undefined);
	const runs = stops.slice(1).flatMap((end, at) => {
		const start = stops[at] ?? 0;
		const rise = (balances[end] ?? 0) - (balances[start] ?? 0);
		const runFrom = (first: number, change: number): number[] => {
			const rows = Array.from({ length: end - start }, (_, step) => first + step);
			return rows.reduce((sum, row) => sum + (amounts[row] ?? 0), 0) === change ? rows : [];
		};
		return [...runFrom(start + 1, rise), ...runFrom(start, -rise)];
	});
	return new Set(runs);
}
