import writeExcelFile, {
	type Cell,
	type CellObject,
	type FileContent,
	type Row,
	type Sheet,
} from 'write-excel-file/universal-single-thread';

import { firstDayOf, type Day } from '@/src/domain/calendar';
import { pagesWithin, totalsOf, type Totals } from '@/src/domain/charts/spending';
import { withProgress } from '@/src/domain/goals/progress';
import { signedAmount } from '@/src/domain/notebook/ledger';
import { categoryName } from '@/src/i18n/names';
import { PALETTES } from '@/src/theme/colours';
import { remembering } from '@/src/work/remembering';
import { inSteps, type Work } from '@/src/work/steps';

import {
	entryHeader,
	exportedEntries,
	isRightToLeft,
	typeNames,
	type ExportJob,
} from './export-job';

type Workbook = Sheet<FileContent>[];
type Table = { name: string; header: string[]; widths: number[]; rows: Row[] };

// A spreadsheet has only floats. The nearest one to an amount is written as its exact hundredths.
const money = (minor: number): CellObject => ({ value: minor / 100, format: '#,##0.00' });
/** The library counts from midnight UTC, which is how a bare day is parsed. */
const date = (day: Day | undefined, format = 'yyyy-mm-dd'): Cell =>
	day === undefined ? null : { value: new Date(day), format };

function* entriesTable({ notebook, range, t }: ExportJob): Work<Table> {
	const types = typeNames(t);
	const category = remembering((id) => categoryName(t, notebook.categories.get(id)));
	const day = remembering((text) => date(text));
	const rows: Row[] = [];
	yield* inSteps(exportedEntries(notebook.entries, range), (entry) => {
		const { note, goalId } = entry;
		const adjusts = entry.source === 'adjustment';
		rows.push([
			day(entry.date),
			types[adjusts ? 'adjustment' : entry.type],
			money(signedAmount(entry)),
			notebook.profile.currency,
			adjusts ? null : category(entry.categoryId),
			note?.includes('\n') ? { value: note, wrap: true } : note,
			goalId && notebook.goals.get(goalId)?.name,
		]);
	});
	const widths = [12, 14, 16, 10, 20, 44, 20];
	return { name: t('common.tabs.transactions'), header: entryHeader(t), widths, rows };
}

/** As they stand today, whatever the range. */
function goalsTable({ notebook, t, formats }: ExportJob): Table {
	const columns = ['target', 'saved', 'progress', 'deadline', 'estimate', 'archived'] as const;
	return {
		name: t('common.tabs.goals'),
		header: [t('common.goal'), ...columns.map((column) => t(`export.goal.${column}`))],
		widths: [30, 16, 16, 10, 12, 12, 12],
		rows: notebook.goals
			.all()
			.map((goal) => withProgress(notebook.contributions, goal, formats.today))
			.sort((a, b) => a.createdAt - b.createdAt)
			.map((goal) => [
				goal.name,
				money(goal.targetMinor),
				money(goal.savedMinor),
				{ value: goal.percent / 100, format: '0%' },
				date(goal.deadline),
				date(goal.estimate),
				date(goal.archived?.on),
			]),
	};
}

function monthsTable({ notebook, range, t }: ExportJob): Table {
	const pages = pagesWithin(notebook.entries, range);
	const figures = ({ incomeMinor, spendMinor, adjustedMinor }: Totals): CellObject[] =>
		[incomeMinor, spendMinor, incomeMinor - spendMinor, adjustedMinor].map(money);
	const total = [{ value: t('export.total') }, ...figures(totalsOf(pages))];
	return {
		name: t('export.months'),
		header: [
			t('export.month'),
			t('common.types.income'),
			t('charts.spending'),
			t('export.difference'),
			t('export.adjustments'),
		],
		widths: [16, 18, 18, 18, 18],
		rows: [
			...pages.map((page) => [
				date(firstDayOf(page.month), 'mmm yyyy'),
				...figures(totalsOf([page])),
			]),
			total.map((cell) => ({ ...cell, fontWeight: 'bold', topBorderStyle: 'thin' })),
		],
	};
}

export function* buildWorkbook(job: ExportJob): Work<Workbook> {
	const tables = [yield* entriesTable(job), goalsTable(job), monthsTable(job)];
	return tables.map(({ name, header, widths, rows }, place) => ({
		sheet: name,
		stickyRowsCount: 1,
		autoFilter: place === 0 && {
			from: { row: 1, column: 1 },
			to: { row: rows.length + 1, column: header.length },
		},
		rightToLeft: isRightToLeft(job),
		columns: header.map(({ length }, index) => ({
			width: Math.max(widths[index] ?? 0, length + 4),
		})),
		data: [
			header.map((value): Cell => ({
				value,
				fontWeight: 'bold',
				backgroundColor: PALETTES.light.band,
			})),
			...rows,
		],
	}));
}

/** The `.xlsx` file. The library writes it in one go, with no steps. */
export async function packWorkbook(workbook: Workbook): Promise<Uint8Array> {
	return new Uint8Array(await writeExcelFile(workbook).toArrayBuffer());
}
