type Amounts = readonly (number | undefined)[];

/** How far each row moved a running balance, if the oldest row is first, and if the newest is. */
export function balanceMoves(balances: Amounts): Amounts[] {
	const rises = balances.map((balance, row) => {
		const above = row === 0 ? undefined : balances[row - 1];
		return balance === undefined || above === undefined ? undefined : balance - above;
	});
	return [rises, rises.slice(1).map((rise) => rise && -rise)];
}

/** How many of the amounts a running balance confirms. */
export function confirmedBy(balances: Amounts, amounts: Amounts): number {
	const counts = balanceMoves(balances).map(
		(moves) => moves.filter((move, row) => move && move === amounts[row]).length
	);
	return Math.max(...counts);
}
