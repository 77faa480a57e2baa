import type { Day } from '@/src/domain/calendar';
import type { Id } from '@/src/domain/ids';
import { layoutId, type ImportPlan } from '@/src/domain/imports/actions';
import { fileCategories } from '@/src/domain/imports/file-categories';
import { importHashes, type Digest } from '@/src/domain/imports/import-hash';
import type { ImportLayout } from '@/src/domain/imports/records';
import { reviewRows, type ReviewRow } from '@/src/domain/imports/review';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Category } from '@/src/domain/records';
import type { CsvFile } from '@/src/formats/statements/csv/scan-csv';
import { isTooBig } from '@/src/formats/statements/limits';
import type { OpenedFile } from '@/src/formats/statements/open-statement';
import type { DateOrder, Refusal, Statement } from '@/src/formats/statements/statement';
import type { PickedDocument } from '@/src/services/documents';
import { paced, partOf, type Pause } from '@/src/work/pace';
import { stretch } from '@/src/work/steps';

export type Surroundings = {
	notebook: Notebook;
	today: Day;
	/** How the person's own locale writes dates. */
	dateOrder: DateOrder;
	categoryName: (category: Category) => string;
	digest: Digest;
	pause: Pause;
};

/** What a person has said about how to read a file. */
export type Reading = Omit<ImportLayout, 'id'>;

type Source = { fileName: string; file: OpenedFile; reading: Reading };

export type Preview = Source & {
	statement: Statement;
	rows: ReviewRow[];
	newCategories: Category[];
};

/** The readers carry every text encoding's tables, so a browser fetches them only for a file. */
const loadReaders = (): Promise<typeof import('@/src/formats/statements/open-statement')> =>
	import('@/src/formats/statements/open-statement');

/** A file with no header is known by its shape. */
function layoutIdOf({ header, width, columns }: CsvFile): Id {
	return layoutId(header.length > 0 ? header : [String(width), JSON.stringify(columns)]);
}

/** Reads an opened file and holds its rows against the notebook. */
export async function previewOf(source: Source, around: Surroundings): Promise<Preview> {
	const { notebook, today, dateOrder, pause } = around;
	const { file, reading } = source;
	const options = { ...reading, today, dateOrder, currency: notebook.profile.currency };
	const { readStatement } = await loadReaders();
	const statement = await paced(stretch(0.3, 0.5, readStatement(file, options)), pause);
	const hashes = await importHashes(statement.rows, around.digest, partOf(pause, 0.5, 0.8));
	const { isOwnExport = false } = statement;
	const categories = fileCategories(notebook, statement.rows, around.categoryName, isOwnExport);
	const rows = await paced(
		stretch(0.8, 1, reviewRows(notebook, statement.rows, hashes, categories)),
		pause
	);
	return { ...source, statement, rows, newCategories: categories.added };
}

/** Opens a picked file, and reads it as the last file with its header was read. */
export async function previewDocument(
	document: PickedDocument,
	around: Surroundings
): Promise<Preview | Refusal> {
	if (isTooBig(document.size)) return 'tooBig';
	const { openStatement } = await loadReaders();
	const file = await paced(stretch(0, 0.3, openStatement(await document.read())), around.pause);
	if (typeof file === 'string') return file;
	const layout =
		file.format === 'csv' ? around.notebook.importLayouts.get(layoutIdOf(file)) : undefined;
	const reading = { columns: layout?.columns, answers: layout?.answers ?? {} };
	return previewOf({ fileName: document.name, file, reading }, around);
}

export function planOf(preview: Preview, id: Id, shared: boolean): ImportPlan {
	const { file, fileName, reading, rows, statement, newCategories } = preview;
	// The year belongs to one file. The other answers hold for all of a bank's files.
	const answers = { ...reading.answers, year: undefined };
	return {
		id,
		format: file.format,
		fileName,
		rowCount: rows.length + statement.skipped.length,
		rows,
		shared,
		newCategories,
		layout: file.format === 'csv' ? { ...reading, id: layoutIdOf(file), answers } : undefined,
	};
}
