import { signed, type AmountColumn } from '../amount-column';
import type { Direction } from '../amount-text';
import type { SignForm } from '../sign';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { roleNamed } from '../words/roles';
import { balanceLean, shownMoves, type Amounts } from './balance';
import { isMostlyIn, rowsWhere, type Money, type MoneyTable } from './money';
import { readDirections } from './read-directions';
import { readSides } from './read-sides';

/** Gives unsigned amounts the signs that a running balance shows. It can't show the oldest one's. */
function fromBalance(amount: AmountColumn, sizes: Amounts, balances: Amounts): Money | undefined {
	const moves = shownMoves(balances, sizes);
	const doubted = rowsWhere(amount, (row) => !moves[row]);
	if (!moves.some((move) => move < 0) || moves.filter(Boolean).length < doubted.size) return;
	const values = sizes.map((size, row) => moves[row] || size);
	return { values, form: 'doubtful', doubted: isMostlyIn(moves) ? undefined : doubted };
}

/** The way that a header says its plain amounts go: out if spent, and in if a seller's. */
function usualWay({ header, moneyName, columns }: MoneyTable): Direction | undefined {
	if (roleNamed(moneyName) === 'debit') return -1;
	return columns.fee !== undefined && header.some(HEADER.net.foundIn) ? 1 : undefined;
}

function formOf(table: MoneyTable, values: Amounts): SignForm {
	const { header, moneyName, balances } = table;
	const way = usualWay(table);
	if (way) return way > 0 ? 'takings' : 'doubtful';
	// An unknown word above amounts with no minus may mean money out.
	const isSigned = roleNamed(moneyName) !== 'unknown' || values.some((value = 0) => value < 0);
	if (isSigned && header.some(TEXT_HEADER.transfer.foundIn)) return 'customary';
	return balanceLean(balances, values) > 0 ? 'balanced' : 'unknown';
}

function fromOneColumn(table: MoneyTable): Money {
	const { amount, balances } = table;
	const values = amount.map((each) => each && signed(each));
	const signs = new Set(amount.map((each) => (each?.size ? (each.sign ?? 0) : undefined)));
	if (!signs.has(-1)) {
		const derived = fromBalance(amount, values, balances);
		if (derived) return derived;
		if (signs.has(1) && !signs.has(0)) return { values, form: 'proven' };
		// Where only some amounts have a plus, the others are the spending.
		if (signs.has(1)) {
			const spent = amount.map((each) => each && each.size * (each.sign ? -1 : 1));
			return { values: spent, form: 'reversed' };
		}
	}
	// An amount marked CR or DR is never in doubt.
	const doubted = amount.some((each) => each?.direction)
		? rowsWhere(amount, (row) => !amount[row]?.direction)
		: undefined;
	return { values, form: signs.has(1) ? 'customary' : formOf(table, values), doubted };
}

/** Works out each row's signed amount, however the bank shows which way the money went. */
export function readMoney(table: MoneyTable): Money {
	const money =
		table.columns.amount === undefined
			? readSides(table)
			: (readDirections(table) ?? fromOneColumn(table));
	// A balance that rises with debits is a card's, or else a ledger's, where a debit is money in.
	const isContradicted =
		money.form === 'proven' &&
		!money.undirected?.size &&
		balanceLean(table.balances, money.values) < 0;
	return {
		...money,
		form: isContradicted ? 'doubtful' : money.form,
		likely: money.likely ?? usualWay(table),
	};
}
