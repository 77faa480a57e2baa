import type { Direction } from '../amount-text';
import { CELL } from './cell-words';
import { HEADER, TEXT_HEADER } from './header-words';

/** The direction that a cell names, if it says nothing else. */
export function directionNamed(cell: string): Direction | undefined {
	if (cell === '+' || cell === '-') return cell === '+' ? 1 : -1;
	// Without its accent, the Vietnamese for a debit is an English word.
	if (cell.length > 20 || /^no$/i.test(cell)) return;
	const isOut = [CELL.out, HEADER.debit, CELL.purchase].some((words) => words.is(cell));
	const isIn = [CELL.in, HEADER.credit, CELL.receipt, CELL.maybeReceipt].some((words) =>
		words.is(cell)
	);
	if (isOut !== isIn) return isIn ? 1 : -1;
	// Some banks say it in two languages.
	const words = cell.split(/[ /]+/);
	const [first, second] = words.length === 2 ? words.map(directionNamed) : [];
	return first === second ? first : undefined;
}

/** Whether a header is like "Type" or "Debit/Credit". */
export function headsDirections(name: string): boolean {
	return (
		TEXT_HEADER.type.is(name) ||
		HEADER.bothWays.foundIn(name) ||
		(HEADER.debit.foundIn(name) && HEADER.credit.foundIn(name)) ||
		(CELL.out.foundIn(name) && CELL.in.foundIn(name))
	);
}
