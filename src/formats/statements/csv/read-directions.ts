import { remembering } from '@/src/work/remembering';

import type { AmountColumn } from '../amount-column';
import type { Direction } from '../amount-text';
import { directionNamed, headsDirections } from '../words/directions';
import { TEXT_HEADER } from '../words/header-words';
import { shownMoves, type Amounts } from './balance';
import { isMostlyIn, rowsWhere, type Money, type MoneyTable } from './money';

type Directions = (Direction | undefined)[];

/** The signs stand if every word agrees with them, and turn round if every word is their reverse. */
function fromSignsAndWords(
	amount: AmountColumn,
	directions: Directions,
	cells: string[]
): Money | undefined {
	const worded = directions.filter(Boolean).length;
	if (!directions.includes(-1) || (!directions.includes(1) && worded * 2 <= amount.length))
		return;
	const turns = new Set(amount.map((each, row) => (directions[row] ?? 0) * (each?.sign ?? 1)));
	const turned = (turn: (row: number) => number): Amounts =>
		amount.map((each, row) => each && each.size * (each.sign ?? 1) * turn(row));
	if (turns.has(1) !== turns.has(-1))
		return { values: turned(() => (turns.has(1) ? 1 : -1)), form: 'proven' };

	// If most spending has no minus the words decide, and a minus may mark a reversal.
	const spending = turned((row) => Number((directions[row] ?? amount[row]?.sign) === -1));
	if (!isMostlyIn(spending)) return;
	const undirected = rowsWhere(amount, (row) => !directions[row] && cells[row]);
	const doubted = rowsWhere(amount, (row) => (directions[row] ? amount[row]?.sign : !cells[row]));
	return {
		values: turned((row) => directions[row] ?? -1),
		form: 'doubtful',
		doubted,
		undirected,
	};
}

/** Teaches each word the way that the balance moves on its rows, unless that is both ways. */
function learnWords(cells: string[], moves: number[]): Map<string | undefined, number> {
	const ways = new Map<string | undefined, number>();
	moves.forEach((move, row) => {
		const [word, way] = [cells[row], Math.sign(move)];
		if (way) ways.set(word, (ways.get(word) ?? way) === way ? way : 0);
	});
	return ways;
}

/** Reads amounts by the words beside them, if those say enough. */
export function readDirections({
	header,
	columns,
	texts,
	amount,
	balances,
}: MoneyTable): Money | undefined {
	const [cells, named] = [texts('direction'), remembering(directionNamed)];
	// Beside a letter that we don't know, D may be a deposit and C a charge.
	const hasOwnLetters = cells.some((cell) => /^\w$/.test(cell) && !named(cell));
	const directions = amount.map((each, row) => {
		const cell = cells[row] ?? '';
		return each && (each.direction ?? (hasOwnLetters && !cell[1] ? undefined : named(cell)));
	});
	const kinds = new Set(directions.filter(Boolean));
	if (kinds.size === 0 && cells.length === 0) return;
	if (amount.some((each) => each?.sign === -1))
		return fromSignsAndWords(amount, directions, cells);

	const open = [...rowsWhere(amount, (row) => !directions[row])];
	const isHeaded = cells.length === 0 || headsDirections(header[columns.direction ?? -1] ?? '');
	// "Credit" on every row may be the kind of card, and "Purchase" on some says nothing of blanks.
	const saysLittle = kinds.has(1) ? open.length === 0 : open.some((row) => !cells[row]);
	if (kinds.size < 2 && saysLittle && (!isHeaded || kinds.size === 0)) return;

	// Where only credits are marked, the rest are debits.
	const unmarked = kinds.has(1) && !kinds.has(-1) ? -1 : 0;
	const sizes = amount.map((each) => each?.size);
	const moves = open.length > 0 ? shownMoves(balances, sizes) : [];
	const learnt = learnWords(cells, moves);
	// The words that we know tell a card's balance, which rises with spending, from an account's.
	const lean = moves.reduce(
		(sum, move, row) => sum + Math.sign(move) * (directions[row] ?? 0),
		0
	);
	const shown = (row: number): number =>
		(Math.sign(moves[row] ?? 0) || (learnt.get(cells[row]) ?? 0)) * (lean < 0 ? -1 : 1);
	const isTrusted =
		lean !== 0 || header.some(TEXT_HEADER.transfer.foundIn) || !isMostlyIn(open.map(shown));
	const ways = directions.map(
		(direction, row) => direction ?? ((isTrusted && shown(row)) || (cells[row] ? 0 : unmarked))
	);
	return {
		values: sizes.map((size, row) => size && size * (ways[row] || 1)),
		form: 'proven',
		undirected: new Set(open.filter((row) => !ways[row])),
		likely: kinds.has(1) ? -1 : undefined,
	};
}
