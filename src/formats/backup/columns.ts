import * as z from 'zod';

type Row = Record<string, unknown>;

const list = z.custom<unknown[]>(Array.isArray);

/**
 * One field of some records. `values` has an item for each record or, with `picks`, each different
 * value once; `picks` then says which one a record has, counting from 1, or 0 for none.
 */
export const columnSchema = z.object({
	field: z.string().regex(/^[a-z]\w*$/i),
	values: list,
	picks: list.optional(),
});

type Column = z.infer<typeof columnSchema>;

/** Far less text than plain records, and compressing text is most of a backup's work. */
export function toColumns(rows: readonly Row[]): Column[] {
	return Object.keys(Object.assign({}, ...rows) as Row).map((field) => {
		const numbers = new Map<unknown, number>();
		const picks = rows.map(({ [field]: value }) => {
			if (value === undefined) return 0;
			return numbers.get(value) ?? numbers.set(value, numbers.size + 1).size;
		});
		const values = [...numbers.keys()];
		return values.length === rows.length ? { field, values } : { field, values, picks };
	});
}

export function fromColumns(columns: readonly Column[], count: number): Row[] {
	const rows = Array.from({ length: count }, (): Row => ({}));
	for (const { field, values, picks } of columns) {
		rows.forEach((row, index) => {
			const value = values[picks ? Number(picks[index]) - 1 : index];
			if (value !== undefined) row[field] = value;
		});
	}
	return rows;
}
