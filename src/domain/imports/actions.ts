import type { Day } from '../calendar';
import { presetCategory } from '../categories';
import { derivedId, type Id } from '../ids';
import type { Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { Category, Entry } from '../records';
import { withCounts } from './adjustments';
import type { ImportBatch, ImportLayout, ShopCategory } from './records';
import type { ReviewRow } from './review';
import { typeOf } from './statement-row';

export type ImportPlan = Pick<ImportBatch, 'format' | 'fileName' | 'rowCount'> & {
	/** Picked with the file, so confirming twice imports once. */
	id: Id;
	rows: readonly ReviewRow[];
	/** False keeps the entries from the family, whatever history is shared. */
	shared: boolean;
	/** Those that a ticked row uses are added. */
	newCategories: readonly Category[];
	layout?: ImportLayout;
};

export function layoutId(header: readonly string[]): Id {
	return derivedId('importLayout', ...header);
}

function chosenCategories(rows: readonly ReviewRow[], updatedAt: number): ShopCategory[] {
	const chosen = rows.filter((row) => row.chosen && row.shop);
	const byShop = new Map(chosen.map((row) => [`${typeOf(row.payment)}/${row.shop}`, row]));
	return [...byShop].map(([shop, { payment, categoryId }]) => ({
		id: derivedId('shopCategory', shop),
		type: typeOf(payment),
		note: payment.description,
		categoryId,
		updatedAt,
	}));
}

/** A bank books a payment after it is made, so a row of a count's own day is recorded just before it. */
export function stampsBeforeCounts({ counts }: Notebook['entries']): Map<Day, number> {
	return new Map([...counts].reverse().map(({ date, createdAt }) => [date, createdAt - 1]));
}

/** Adds the ticked rows, and keeps what the preview taught, as one change. */
export function confirmImport(plan: ImportPlan): Action {
	return (notebook, { today, stamp, newId }) => {
		const { id, format, fileName, rowCount, shared } = plan;
		const ticked = plan.rows.filter((row) => row.ticked);
		if (ticked.length === 0 || notebook.importBatches.has(id)) return {};

		const used = new Set(ticked.map((row) => row.categoryId));
		const categories = plan.newCategories.filter(
			(category) => used.has(category.id) && !notebook.categories.has(category.id)
		);
		const existing = new Set(
			[...notebook.categories.all(), ...categories].map((each) => each.id)
		);
		const other = presetCategory(notebook, 'other');
		const beforeCount = stampsBeforeCounts(notebook.entries);
		const entries = ticked.map(({ payment, categoryId, hash }): Entry => ({
			id: newId(),
			createdAt: beforeCount.get(payment.date) ?? stamp,
			updatedAt: stamp,
			type: typeOf(payment),
			amountMinor: Math.abs(payment.amountMinor),
			categoryId: existing.has(categoryId) ? categoryId : other.id,
			date: payment.date,
			note: payment.description || undefined,
			source: payment.isAdjustment ? 'adjustment' : 'import',
			importHash: hash,
			importBatchId: id,
			shared,
		}));
		const batch: ImportBatch = {
			id,
			format,
			fileName: fileName.slice(0, 255),
			rowCount,
			importedCount: entries.length,
			date: today,
			createdAt: stamp,
		};
		return {
			put: {
				entries: withCounts(notebook.entries, entries),
				categories,
				importBatches: [batch],
				importLayouts: plan.layout ? [plan.layout] : [],
				shopCategories: chosenCategories(plan.rows, stamp),
			},
		};
	};
}

/** What is left of an import, edited or not. */
export function entriesOfImport({ entries }: Pick<Notebook, 'entries'>, id: Id): Entry[] {
	return entries.all().filter((entry) => entry.importBatchId === id);
}

export function undoImport(id: Id): Action {
	return (notebook) => {
		if (!notebook.importBatches.has(id)) return {};
		const entries = entriesOfImport(notebook, id).map((entry) => entry.id);
		return { remove: { entries, importBatches: [id] } };
	};
}
