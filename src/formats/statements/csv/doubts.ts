import { daysBetween } from '@/src/domain/calendar';

import { dateReadings } from '../date-text';
import { HEADER, TEXT_HEADER } from '../words/header-words';
import { shownMoves } from './balance';
import { standing } from './guess-money';
import { amountsIn, hasMinus, hasMoneyMarks, sizeAt, usedRows, valuesOf } from './money-columns';
import type { MoneyColumns } from './money-columns';
import type { Survey } from './survey';

/** Longer than a payment takes to be booked. */
const BOOKING_DAYS = 14;

/** Whether two columns hold dates of different things, rather than two days of each payment. */
export function areFarApart(a: Survey, b: Survey): boolean {
	const far = a.cells.filter((cell, row) => {
		const [ours, theirs] = [dateReadings(cell), dateReadings(b.cells[row] ?? '')];
		const gaps = (['dmy', 'mdy'] as const).flatMap((order) =>
			ours[order] && theirs[order] ? Math.abs(daysBetween(ours[order], theirs[order])) : []
		);
		return gaps.length > 0 && Math.min(...gaps) > BOOKING_DAYS;
	});
	return far.length * 2 > a.cells.length;
}

/** A header that names only a currency may be an unknown word for the balance. */
const isNamed = ({ role, name }: Survey): boolean =>
	role === 'debit' ||
	role === 'credit' ||
	(role === 'amount' && (HEADER.amount.foundIn(name) || HEADER.bothWays.foundIn(name)));

/** Counts, references and rates aren't written the way that the chosen columns write money. */
function mayBeMoney(column: Survey, chosen: Survey[]): boolean {
	const all = (pattern: RegExp, { values } = column): boolean =>
		values.every((value) => pattern.test(value));
	if (column.role === 'figure' || column.role === 'balance' || standing(column) < 0) return false;
	if (column.role === 'unknown' && TEXT_HEADER.aside.foundIn(column.name)) return false;
	if (column.values.some((value) => /^0\d+$/.test(value))) return false;
	if (all(/^(\d|\d{9,}|[01][.,]0+|\d+[.,]\d{4,})$/)) return false;
	return hasMoneyMarks(column) || !chosen.every((each) => all(/[.,]\d\d?$|[^-\d.,]/, each));
}

/** After signed amounts, a lone column that keeps no step with them is a balance with gaps. */
function isBrokenBalance([other, ...more]: Survey[], { amount, balance }: MoneyColumns): boolean {
	if (!other || !amount || balance || more.length > 0 || other.index < amount.index) return false;
	const shares = amount.amounts.flatMap((each, row) =>
		each?.size ? sizeAt(other, row) / each.size : []
	);
	const [least, most] = [Math.min(...shares), Math.max(...shares)];
	const isUnrelated = least > 0 && most > Math.max(1, least * 1.5) && !shares.includes(1);
	return isUnrelated && hasMinus(amount) && !hasMinus(other);
}

/** Whether the file accounts for every other column that could change the amounts. */
export function isMoneySettled(money: MoneyColumns, surveys: Survey[]): boolean {
	const { amount, debit, credit, balance, fee } = money;
	const chosen = [amount, debit, credit].filter((column) => column !== undefined);
	const values = amountsIn(money);
	const shown = shownMoves(valuesOf(balance), values);
	const named = chosen.filter((column) => isNamed(column) && standing(column) >= 0);

	function isRival(other: Survey): boolean {
		const rows = [...other.amounts.keys()].filter((row) => sizeAt(other, row));
		const share = (row: number): number => sizeAt(other, row) / Math.abs(values[row] ?? 0);
		const differing = rows.filter((row) => share(row) !== 1);
		if (differing.length === 0 || !mayBeMoney(other, chosen)) return false;
		if (differing.some((row) => !values[row])) return true;
		if (differing.some((row) => shown[row])) return false;

		if (named.length === 0) return true;

		const isPeer = (column: Survey): boolean =>
			column.role === other.role &&
			standing(other) >= standing(column) &&
			rows.length >= usedRows(column);
		if (other.role !== 'unknown') return named.some(isPeer);
		const mayBeFee = !fee && rows.every((row) => share(row) < 0.5);
		const mayBeMoneyIn = !amount && !credit && hasMoneyMarks(other);
		return mayBeFee || mayBeMoneyIn;
	}

	const isOnBothSides = values.some(
		(_, row) => sizeAt(debit, row) && sizeAt(credit, row) && !shown[row]
	);
	const rivals = surveys.filter((each) => !Object.values(money).includes(each) && isRival(each));
	const isExplained =
		rivals.length === 0 || (named.length === 0 && isBrokenBalance(rivals, money));
	return chosen.length > 0 && !isOnBothSides && isExplained;
}
