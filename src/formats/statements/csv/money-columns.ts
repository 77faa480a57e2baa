import { signed } from '../amount-column';
import type { Role } from '../words/roles';
import type { Amounts } from './balance';
import type { Survey } from './survey';

/** The columns that a table's money may be in. */
export type MoneyColumns = Partial<Record<Exclude<Role, 'figure' | 'unknown'>, Survey>>;

export const sizeAt = (column: Survey | undefined, row: number): number =>
	column?.amounts[row]?.size ?? 0;

export const valuesOf = (column: Survey | undefined): Amounts =>
	column?.amounts.map((amount) => amount && signed(amount)) ?? [];

export const usedRows = (column: Survey | undefined): number =>
	column?.amounts.filter((amount) => amount?.size).length ?? 0;

export const hasMinus = (column: Survey | undefined): boolean =>
	column?.amounts.some((amount) => amount?.sign === -1) ?? false;

export const hasMoneyMarks = ({ amounts }: Survey): boolean =>
	amounts.some((each) => each && (each.decimalMark ?? each.doubt ?? each.sign ?? each.currency));

/** What the sampled rows would come to, fees aside. */
export function amountsIn({ amount, debit, credit }: MoneyColumns): Amounts {
	if (amount) return valuesOf(amount);
	return (debit ?? credit)?.cells.map((_, row) => sizeAt(credit, row) - sizeAt(debit, row)) ?? [];
}
