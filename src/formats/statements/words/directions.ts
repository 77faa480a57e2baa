import type { Direction } from '../amount-text';
import { CELL } from './cell-words';
import { HEADER, TEXT_HEADER } from './header-words';

/** The direction that a cell names, if it says nothing else. */
export function directionNamed(cell: string): Direction | undefined {
	if (cell === '+' || cell === '-') return cell === '+' ? 1 : -1;
	// Without its accent, the Vietnamese for a debit is an English word. A sale is a seller's income.
	if (cell.length > 20 || /^(no|sale)$/i.test(cell)) return;
	const isOut = [CELL.out, HEADER.debit, CELL.purchase].some((words) => words.is(cell));
	const isIn = [CELL.in, HEADER.credit, CELL.receipt].some((words) => words.is(cell));
	if (isOut !== isIn) return isIn ? 1 : -1;
	// Some banks say it in two languages.
	const words = cell.split(/[ /]+/);
	const [first, second] = words.length === 2 ? words.map(directionNamed) : [];
	return first === second ? first : undefined;
}

/** The direction that some word in a cell suggests. It only chooses the likely answer. */
export function directionHinted(cell: string): Direction | undefined {
	if (/^\w$/.test(cell)) return;
	if (CELL.receipt.foundIn(cell) || CELL.maybeReceipt.foundIn(cell)) return 1;
	if ([CELL.out, HEADER.debit].some((words) => words.foundIn(cell))) return -1;
	if (CELL.purchase.foundIn(cell)) return /sale/i.test(cell) ? undefined : -1;
	return [CELL.in, HEADER.credit].some((words) => words.foundIn(cell)) ? 1 : undefined;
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
