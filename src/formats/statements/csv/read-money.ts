import type { Columns } from '@/src/domain/imports/records';
import { remembering } from '@/src/work/remembering';

import { signed, type AmountColumn } from '../amount-column';
import type { Direction } from '../amount-text';
import type { SignForm } from '../sign';
import { directionNamed, headsDirections } from '../words/directions';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { balanceMoves, confirmedBy } from './balance';
import { roleNamed } from './guess-money';
import { best, isBlank } from './survey';

export type Amounts = (number | undefined)[];

export type Money = {
	/** Hundredths, below zero for money out as far as the file shows. */
	values: Amounts;
	form: SignForm;
	/** Rows whose direction the file leaves out, though it gives the others'. */
	undirected?: Set<number>;
	/** If set, `form` is about these rows alone. */
	doubted?: Set<number>;
};

/** A table's mapped columns, from top to bottom. One that isn't mapped is empty. */
export type MoneyColumns = {
	header: string[];
	columns: Columns;
	texts: (role: keyof Columns) => string[];
	amount: AmountColumn;
	debit: AmountColumn;
	credit: AmountColumn;
	balances: Amounts;
};

/**
 * Some banks put a minus on a whole column, and the rarer sign marks a reversal. Gives the ways of
 * reading the column, likeliest first. An unreadable cell is NaN.
 */
function readingsOf(column: AmountColumn, cells: string[], minusIsReversal = false): number[][] {
	let [plain, minus] = [0, 0];
	const written = column.map((amount, row) => {
		if (!amount) return isBlank(cells[row] ?? '') ? 0 : NaN;
		if (amount.sign === -1) minus++;
		else if (amount.size > 0) plain++;
		return amount.size * (amount.sign ?? 1);
	});
	if (minus === 0) return [written];
	const turned = written.map((value) => -value);
	return minus > plain && !minusIsReversal ? [turned, written] : [written, turned];
}

function fromTwoColumns({ header, columns, texts, debit, credit, balances }: MoneyColumns): Money {
	const ways = readingsOf(debit, texts('debit')).flatMap((out) =>
		// Only cards put a minus on all money in, and they keep no running balance.
		readingsOf(credit, texts('credit'), balances.length > 0).map((into) =>
			(debit.length > 0 ? debit : credit).map((_, row) => {
				const value = (into[row] ?? 0) - (out[row] ?? 0);
				return Number.isNaN(value) || !(debit[row] ?? credit[row]) ? undefined : value;
			})
		)
	);
	const hasReversal =
		credit.some((amount) => amount?.sign === -1) ||
		debit.some((amount) => amount?.size && !amount.sign);
	const values =
		best(ways, (way) => (ways.length > 1 && hasReversal ? confirmedBy(balances, way) : 0)) ??
		[];
	const isNamed = (['debit', 'credit'] as const).some(
		(role) => roleNamed(header[columns[role] ?? -1] ?? '') === role
	);
	if (isNamed) return { values, form: 'proven' };
	// A card's balance rises with spending, so a balance proves little unless money mostly goes out.
	const outs = values.filter((value = 0) => value < 0).length;
	const isConfirmed = outs * 2 >= values.length && confirmedBy(balances, values) > 0;
	return { values, form: isConfirmed ? 'proven' : 'doubtful' };
}

/** The signs stand if every word agrees with them, and turn round if every word is their reverse. */
function fromSignsAndWords(
	amount: AmountColumn,
	directions: (Direction | undefined)[],
	cells: string[]
): Money | undefined {
	const turns = new Set(amount.map((each, row) => (directions[row] ?? 0) * (each?.sign ?? 1)));
	if (turns.has(1) === turns.has(-1) || !directions.includes(-1)) return;
	const turn = turns.has(1) ? 1 : -1;
	const sayEnough =
		directions.includes(1) || directions.filter(Boolean).length * 2 > amount.length;
	// A sale above zero is spending on a card, but income in a seller's wallet.
	if (!sayEnough || (turn === -1 && cells.some((cell) => /^sale$/i.test(cell)))) return;
	const values = amount.map((each) => each && each.size * (each.sign ?? 1) * turn);
	return { values, form: 'proven' };
}

function fromDirections({ header, columns, texts, amount }: MoneyColumns): Money | undefined {
	const [cells, named] = [texts('direction'), remembering(directionNamed)];
	const directions = amount.map(
		(each, row) => each && (each.direction ?? named(cells[row] ?? ''))
	);
	const kinds = new Set(directions.filter(Boolean));
	if (kinds.size === 0) return;

	if (amount.some((each) => each?.sign === -1))
		return fromSignsAndWords(amount, directions, cells);

	if (
		kinds.size === 1 &&
		cells.length > 0 &&
		!headsDirections(header[columns.direction ?? -1] ?? '')
	) {
		// "Credit" on every row may be the kind of card, and "Purchase" on some says nothing of the rest.
		const isOnEveryRow = amount.every((each, row) => !each || directions[row]);
		if (isOnEveryRow === kinds.has(1)) return;
	}

	// Where only credits are marked, the rest are debits.
	const unmarked = kinds.size === 1 ? ((kinds.has(1) ? -1 : 1) as Direction) : undefined;
	const undirected = new Set<number>();
	const values = amount.map((each, row) => {
		const direction = directions[row] ?? (cells[row] ? undefined : unmarked);
		if (each?.size && !direction) undirected.add(row);
		return each && each.size * (direction ?? 1);
	});
	return { values, form: 'proven', undirected };
}

/** Two codes that we don't know, such as O and I, still tell the two directions apart. */
function fromCodes({ texts, amount }: MoneyColumns): Money | undefined {
	const cells = texts('direction');
	const codes = [...new Set(cells.filter((_, row) => amount[row]))].sort();
	if (codes.length !== 2 || codes.includes('') || amount.some((each) => each?.sign)) return;
	const values = amount.map(
		(each, row) => each && each.size * (cells[row] === codes[0] ? 1 : -1)
	);
	return { values, form: 'doubtful' };
}

/** Gives unsigned amounts the signs that a running balance shows. It can't show the oldest one's. */
function fromBalance(sizes: Amounts, balances: Amounts): Money | undefined {
	const [moves = []] = balanceMoves(balances)
		.map((all) => all.map((move, row) => (move && Math.abs(move) === sizes[row] ? move : 0)))
		.sort((a, b) => b.filter(Boolean).length - a.filter(Boolean).length);
	const shown = moves.filter(Boolean);
	if (!shown.some((move) => move < 0) || shown.length * 2 < sizes.filter(Boolean).length) return;
	const doubted = new Set(sizes.flatMap((size, row) => (size && !moves[row] ? row : [])));
	return { values: sizes.map((size, row) => moves[row] || size), form: 'doubtful', doubted };
}

/** Whether the balance is an account's, which rises with money in, as far as the first rows show. */
function followsBalance(allValues: Amounts, allBalances: Amounts): boolean {
	const [values, balances] = [allValues.slice(0, 200), allBalances.slice(0, 200)];
	const lean =
		confirmedBy(balances, values) -
		confirmedBy(
			balances,
			values.map((value) => value && -value)
		);
	if (lean !== 0) return lean > 0;
	return values.some((value = 0) => value < 0) || (values.length === 1 && Boolean(balances[0]));
}

function fromOneColumn({ header, amount, balances }: MoneyColumns): Money {
	const values = amount.map((each) => each && signed(each));
	const signs = new Set(amount.map((each) => (each?.size ? (each.sign ?? 0) : undefined)));
	if (!signs.has(-1)) {
		const derived = fromBalance(values, balances);
		if (derived) return derived;
		// With no header, a card's balance that rises with spending looks like an account's.
		if (header.length === 0 && !signs.has(1)) return { values, form: 'unknown' };
		if (signs.has(1) && !signs.has(0)) return { values, form: 'proven' };
		// Where only some amounts have a plus, the others are the spending.
		if (signs.has(1)) {
			const spent = amount.map((each) => each && each.size * (each.sign ? -1 : 1));
			return { values: spent, form: 'reversed' };
		}
	}
	const isAccount =
		signs.has(1) ||
		header.some(TEXT_HEADER.transfer.foundIn) ||
		(balances.some((each) => each !== undefined)
			? followsBalance(values, balances)
			: header.some(HEADER.balance.foundIn));
	// An amount marked CR or DR is never in doubt.
	const doubted = amount.some((each) => each?.direction)
		? new Set(amount.flatMap((each, row) => (each?.direction ? [] : row)))
		: undefined;
	return { values, form: isAccount ? 'customary' : 'unknown', doubted };
}

/** Works out each row's signed amount, however the bank shows which way the money went. */
export function readMoney(table: MoneyColumns): Money {
	if (table.columns.amount === undefined) return fromTwoColumns(table);
	return fromDirections(table) ?? fromCodes(table) ?? fromOneColumn(table);
}
