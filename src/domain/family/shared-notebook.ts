import type { Day } from '../calendar';
import type { Id } from '../ids';
import { Ledger } from '../notebook/ledger';
import type { Notebook } from '../notebook/notebook';
import { Table } from '../notebook/table';
import type { Goal } from '../records';
import { allCopies } from './copies';
import type { Copy, SharedChange, SharedRecord } from './copy-schemas';
import type { Scope } from './records';

/** The total and the estimate come from the child's phone, because some rows may be hidden. */
export type SharedGoal = Goal & Copy<'goal'>;

/** What a child shares, in the notebook's own shapes, so that the same lists and charts show it. */
export type SharedNotebook = Pick<Notebook, 'entries' | 'categories' | 'contributions'> & {
	readonly goals: Table<SharedGoal>;
};

/** What the server holds of a child, and the scope that it was shared under. */
export type Held = {
	shared: SharedNotebook;
	scope: Scope;
	/** Of the copies, and of those removed since sharing was last reset. */
	ids: ReadonlySet<Id>;
};

export const NOTHING_SHARED: SharedNotebook = {
	entries: Ledger.of(),
	categories: Table.of(),
	goals: Table.of(),
	contributions: Table.of(),
};

type Collection<Row, Self> = { with(put: readonly Row[], remove: readonly Id[]): Self };

/** Where one record comes twice, the later wins. An untouched collection keeps its identity. */
export function withRecords(
	shared: SharedNotebook,
	records: readonly SharedChange[]
): SharedNotebook {
	function update<Kind extends SharedRecord['kind'], Row, Self>(
		collection: Self & Collection<Row, Self>,
		kind: Kind,
		toRow: (copy: Copy<Kind>, id: Id, updatedAt: number) => NoInfer<Row>
	): Self {
		const put = new Map<Id, Row>();
		const remove: Id[] = [];
		for (const { id, updatedAt, copy } of records.filter((record) => record.kind === kind)) {
			if (copy) put.set(id, toRow(copy as Copy<Kind>, id, updatedAt));
			else {
				put.delete(id);
				remove.push(id);
			}
		}
		return put.size + remove.length > 0
			? collection.with([...put.values()], remove)
			: collection;
	}

	return {
		entries: update(shared.entries, 'entry', (copy, id, updatedAt) => ({
			id,
			updatedAt,
			shared: true,
			...copy,
		})),
		categories: update(shared.categories, 'category', (copy, id, updatedAt) => ({
			id,
			updatedAt,
			createdAt: 0,
			archived: false,
			...copy,
		})),
		goals: update(shared.goals, 'goal', (copy, id, updatedAt) => ({
			id,
			updatedAt,
			visibleToFamily: true,
			...copy,
		})),
		contributions: update(shared.contributions, 'contribution', (copy, id, updatedAt) => ({
			id,
			updatedAt,
			...copy,
		})),
	};
}

/** "See what my parents see", made by the code that makes the real copies, so it works offline. */
export function whatParentsSee(notebook: Notebook, today: Day): SharedNotebook {
	const scope = notebook.sharing?.scope;
	return withRecords(NOTHING_SHARED, scope ? allCopies({ notebook, scope, today }) : []);
}
