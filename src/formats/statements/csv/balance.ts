type Amounts = readonly (number | undefined)[];

/**
 * How far each row moved a running balance: first supposing that the oldest row is at the top, then
 * that the newest is.
 */
export function balanceMoves(balances: Amounts): [Amounts, Amounts] {
	const since = (step: number): Amounts =>
		balances.map((balance, row) => {
			const before = row + step < 0 ? undefined : balances[row + step];
			return balance === undefined || before === undefined ? undefined : balance - before;
		});
	return [since(-1), since(1)];
}

/** How many of the amounts a running balance confirms. */
export function confirmedBy(balances: Amounts, amounts: Amounts): number {
	const counts = balanceMoves(balances).map(
		(moves) => moves.filter((move, row) => move && move === amounts[row]).length
	);
	return Math.max(...counts);
}
