import { firstDayOf } from '@/src/domain/calendar';
import { pagesWithin, totalsOf, type Totals } from '@/src/domain/charts/spending';
import { withProgress } from '@/src/domain/goals/progress';
import { signedAmount } from '@/src/domain/notebook/ledger';
import { categoryName } from '@/src/i18n/names';
import { remembering } from '@/src/work/remembering';
import { inSteps, stretch, type Work } from '@/src/work/steps';

import {
	entryHeader,
	exportedEntries,
	isRightToLeft,
	typeNames,
	type ExportJob,
} from './export-job';
import { writeWorkbook } from './xlsx/workbook';
import { dateSerial, type Column, type Row, type Sheet } from './xlsx/worksheet';

/** The share of the work that is done once the rows are gathered. */
const GATHERED = 0.02;
const DAY: Column = { width: 12, style: 'day' };
const MONEY: Column = { width: 18, style: 'money' };

// A spreadsheet has only floats. The nearest one to an amount is written as its exact hundredths.
const money = (minor: number): number => minor / 100;

function* entriesSheet({ notebook, range, t }: ExportJob): Work<Sheet> {
	const types = typeNames(t);
	const category = remembering((id) => categoryName(t, notebook.categories.get(id)));
	const day = remembering(dateSerial);
	const rows: Row[] = [];
	yield* inSteps(exportedEntries(notebook.entries, range), (entry) => {
		const adjusts = entry.source === 'adjustment';
		rows.push([
			day(entry.date),
			types[adjusts ? 'adjustment' : entry.type],
			money(signedAmount(entry)),
			notebook.profile.currency,
			adjusts ? undefined : category(entry.categoryId),
			entry.note,
			entry.goalId && notebook.goals.get(entry.goalId)?.name,
		]);
	});
	return {
		name: t('common.tabs.transactions'),
		header: entryHeader(t),
		columns: [
			DAY,
			{ width: 14 },
			MONEY,
			{ width: 10 },
			{ width: 20 },
			{ width: 44 },
			{ width: 20 },
		],
		rows,
		filtered: true,
	};
}

/** As they stand today, whatever the range. */
function goalsSheet({ notebook, t, formats }: ExportJob): Sheet {
	const titles = ['target', 'saved', 'progress', 'deadline', 'estimate', 'archived'] as const;
	return {
		name: t('common.tabs.goals'),
		header: [t('common.goal'), ...titles.map((title) => t(`export.goal.${title}`))],
		columns: [{ width: 30 }, MONEY, MONEY, { width: 10, style: 'percent' }, DAY, DAY, DAY],
		rows: notebook.goals
			.all()
			.map((goal) => withProgress(notebook.contributions, goal, formats.today))
			.sort((a, b) => a.createdAt - b.createdAt)
			.map((goal) => [
				goal.name,
				money(goal.targetMinor),
				money(goal.savedMinor),
				goal.percent / 100,
				...[goal.deadline, goal.estimate, goal.archived?.on].map(
					(day) => day && dateSerial(day)
				),
			]),
	};
}

function monthsSheet({ notebook, range, t }: ExportJob): Sheet {
	const pages = pagesWithin(notebook.entries, range);
	const figures = ({ incomeMinor, spendMinor, adjustedMinor }: Totals): number[] =>
		[incomeMinor, spendMinor, incomeMinor - spendMinor, adjustedMinor].map(money);
	return {
		name: t('export.months'),
		header: [
			t('export.month'),
			t('common.types.income'),
			t('charts.spending'),
			t('export.difference'),
			t('export.adjustments'),
		],
		columns: [{ width: 16, style: 'month' }, MONEY, MONEY, MONEY, MONEY],
		rows: pages.map((page) => [
			dateSerial(firstDayOf(page.month)),
			...figures(totalsOf([page])),
		]),
		total: [t('export.total'), ...figures(totalsOf(pages))],
	};
}

export function* writeSpreadsheet(job: ExportJob): Work<Uint8Array> {
	const entries = yield* stretch(0, GATHERED, entriesSheet(job));
	const sheets = [entries, goalsSheet(job), monthsSheet(job)];
	return yield* stretch(GATHERED, 1, writeWorkbook(sheets, isRightToLeft(job)));
}
