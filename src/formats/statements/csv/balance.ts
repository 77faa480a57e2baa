type Amounts = readonly (number | undefined)[];

/**
 * How far each row moved a running balance, for each way of keeping one: the oldest row first or
 * last, and the balance taken after the row or before it.
 */
export function balanceMoves(balances: Amounts): Amounts[] {
	const rises = balances.map((balance, row) => {
		const above = row === 0 ? undefined : balances[row - 1];
		return balance === undefined || above === undefined ? undefined : balance - above;
	});
	const falls = rises.map((rise) => rise && -rise);
	return [rises, falls.slice(1), rises.slice(1), falls];
}

/** How many of the amounts a running balance confirms. */
export function confirmedBy(balances: Amounts, amounts: Amounts): number {
	const counts = balanceMoves(balances).map(
		(moves) => moves.filter((move, row) => move && move === amounts[row]).length
	);
	return Math.max(...counts);
}
