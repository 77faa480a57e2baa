import type { Columns } from '@/src/domain/imports/records';

import type { AmountColumn } from '../amount-column';
import type { Direction } from '../amount-text';
import type { SignForm } from '../sign';
import type { Amounts } from './balance';

export type Money = {
	/** Hundredths, below zero for money out as far as the file shows. */
	values: Amounts;
	form: SignForm;
	/** Rows whose word for their direction is unknown or missing. */
	undirected?: Set<number>;
	/** The way that the rest of the table suggests for them. */
	likely?: Direction;
	/** If set, `form` is about these rows alone. */
	doubted?: Set<number>;
};

/** A table's mapped columns, from top to bottom. One that isn't mapped is empty. */
export type MoneyTable = {
	header: string[];
	/** The header of the amounts, or of the debits. */
	moneyName: string;
	columns: Columns;
	texts: (role: keyof Columns) => string[];
	amount: AmountColumn;
	debit: AmountColumn;
	credit: AmountColumn;
	balances: Amounts;
};

export const isMostlyIn = (values: Amounts): boolean =>
	values.reduce((lead: number, value = 0) => lead + Math.sign(value), 0) > 0;

export const rowsWhere = (amount: AmountColumn, test: (row: number) => unknown): Set<number> =>
	new Set([...amount.keys()].filter((row) => amount[row]?.size && test(row)));
