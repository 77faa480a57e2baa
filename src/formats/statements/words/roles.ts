import { CELL } from './cell-words';
import { currencyInHeader } from './currencies';
import { HEADER } from './header-words';

export type Role = 'amount' | 'debit' | 'credit' | 'balance' | 'fee' | 'figure' | 'unknown';

/** What a header makes of a column of numbers. */
export function roleNamed(name: string): Role {
	const isAmount = HEADER.amount.foundIn(name);
	const isWord = name.length > 2;
	const isOut = HEADER.debit.foundIn(name) || (isWord && CELL.out.is(name));
	const isIn =
		HEADER.credit.foundIn(name) || (isWord && CELL.in.is(name)) || /^in\b(?! \w)/i.test(name);
	if (HEADER.balance.foundIn(name)) return 'balance';
	// "Amount incl. fees" and "Billed (of which fees)" are no fees.
	if (HEADER.fee.foundIn(name.replace(/(incl|after|[(（]).*/i, ''))) return 'fee';
	if (!isAmount && HEADER.figure.foundIn(name)) return 'figure';
	if ((isOut && isIn) || HEADER.bothWays.foundIn(name)) return 'amount';
	if (isOut || isIn) return isOut ? 'debit' : 'credit';
	return isAmount || currencyInHeader(name) ? 'amount' : 'unknown';
}
