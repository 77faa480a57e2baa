import type { Columns } from '@/src/domain/imports/records';

/** Money is in one column or in two, never both. */
const RIVALS: Partial<Record<keyof Columns, string[]>> = {
	amount: ['debit', 'credit'],
	debit: ['amount', 'direction'],
	credit: ['amount', 'direction'],
};

/** Gives a role to a column, or to none. The column loses any role that it had. */
export function assignColumn(
	columns: Columns,
	role: keyof Columns,
	index: number | undefined
): Columns {
	const kept = Object.entries(columns).filter(
		([other, at]) =>
			other !== role &&
			at !== index &&
			(index === undefined || !RIVALS[role]?.includes(other))
	);
	return Object.fromEntries(index === undefined ? kept : [...kept, [role, index]]);
}
