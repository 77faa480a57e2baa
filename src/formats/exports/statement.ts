import { monthOf } from '@/src/domain/calendar';
import { barCeiling } from '@/src/domain/charts/axis';
import { donutPaths } from '@/src/domain/charts/donut';
import { hasFlow } from '@/src/domain/charts/months';
import { foldSlices, pagesWithin, spendingSlices, totalsOf } from '@/src/domain/charts/spending';
import { sumOf } from '@/src/domain/money/amount';
import { signedAmount, type MonthPage } from '@/src/domain/notebook/ledger';
import { balanceOn } from '@/src/domain/overview';
import { rangeName, shareNames, sliceName } from '@/src/i18n/chart-words';
import { categoryName } from '@/src/i18n/names';
import type { Paper } from '@/src/services/printer';
import { sliceColour } from '@/src/theme/chart-colours';
import { remembering } from '@/src/work/remembering';
import { inSteps, type Work } from '@/src/work/steps';

import { exportedEntries, isRightToLeft, type ExportJob } from './export-job';
import { paperFor, statementStyle } from './statement-style';

const LEGEND_ROWS = 8;
const WITH_YEAR = { year: 'always' } as const;

/** For text between tags. No words go in an attribute. */
function escaped(text: string): string {
	return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function totals({ notebook, range, t, formats }: ExportJob, pages: readonly MonthPage[]): string {
	const closingMinor = balanceOn(notebook.entries, range.to);
	const openingMinor = closingMinor - sumOf(pages, (page) => page.netMinor);
	const { incomeMinor, spendMinor, adjustedMinor } = totalsOf(pages);
	const figure = (name: string, minor: number, signed = true): string =>
		`<div><dt>${escaped(name)}</dt><dd>${formats.money(minor, { signed })}</dd></div>`;
	return `<dl>
${figure(t('export.openingBalance'), openingMinor, false)}
${figure(t('common.types.income'), incomeMinor)}
${figure(t('charts.spending'), -spendMinor)}
${adjustedMinor === 0 ? '' : figure(t('export.adjustments'), adjustedMinor)}
${figure(t('export.closingBalance'), closingMinor, false)}
</dl>`;
}

function spendingChart({ notebook, range, t, formats }: ExportJob): string {
	const slices = foldSlices(spendingSlices(notebook, range), LEGEND_ROWS);
	if (slices.length === 0) return '';
	const paths = donutPaths(slices, 100).map(
		({ slice, path }) => `<path d="${path}" fill="${sliceColour(slice, 'light')}"/>`
	);
	const percents = shareNames(formats, slices).map(escaped);
	const rows = slices.map(
		(slice, place) => `<tr>
<td><i class="dot" style="background:${sliceColour(slice, 'light')}"></i><bdi>${escaped(sliceName(t, slice))}</bdi></td>
<td class="sum soft">${percents[place]}</td>
<td class="sum">${formats.money(slice.amountMinor)}</td></tr>`
	);
	return `<h2>${escaped(t('charts.spending'))}</h2>
<figure><svg viewBox="-100 -100 200 200">${paths.join('')}</svg>
<div><table><col><col width="15%"><col width="32%">${rows.join('')}</table></div></figure>`;
}

function monthsChart({ t, formats }: ExportJob, pages: readonly MonthPage[]): string {
	const months = pages.filter(hasFlow);
	if (months.length < 2) return '';
	const ceiling = barCeiling(months.map((page) => Math.max(page.incomeMinor, page.spendMinor)));
	const bar = (minor: number): string =>
		minor > ceiling
			? '<i class="cut"></i>'
			: `<i style="width:${Math.ceil((minor / ceiling) * 100)}%"></i>`;
	const rows = months.map(
		({ month, incomeMinor, spendMinor }) => `<tr>
<td>${formats.month(month, 'long', WITH_YEAR)}</td>
<td class="bars">${bar(incomeMinor)}${bar(spendMinor)}</td>
<td class="sum">${formats.money(incomeMinor)}</td>
<td class="sum">${formats.money(spendMinor)}</td></tr>`
	);
	return `<h2>${escaped(t('charts.flow'))}</h2>
<table><col width="24%"><col><col width="20%"><col width="20%"><thead><tr>
<th colspan="2">${escaped(t('export.month'))}</th>
<th class="sum"><i class="dot key-in"></i>${escaped(t('charts.in'))}</th>
<th class="sum"><i class="dot key-out"></i>${escaped(t('charts.out'))}</th>
</tr></thead>${rows.join('')}</table>`;
}

/** A table for each month, whose head repeats on every page that it reaches. */
function* entryTables(
	{ notebook, range, t, formats }: ExportJob,
	pages: readonly MonthPage[]
): Work<string> {
	const own = (text: string): string => `<td class="own">${escaped(text)}`;
	const day = remembering((date) => `<tr><td>${formats.day(date, 'short', { year: 'never' })}`);
	const category = remembering((id) => own(categoryName(t, notebook.categories.get(id))));
	const note = remembering(own);
	const goal = remembering((id) => {
		const name = notebook.goals.get(id)?.name;
		return name
			? `<small>${escaped(t('common.goal'))} · <bdi>${escaped(name)}</bdi></small>`
			: '';
	});
	const amount = remembering((text) => {
		const minor = Number(text);
		return `<td class="sum${minor > 0 ? ' in' : ''}">${formats.money(minor, { signed: true })}`;
	});

	const rows = new Map<string, string[]>(pages.map(({ month }) => [month, []]));
	yield* inSteps(exportedEntries(notebook.entries, range), (entry) => {
		const what =
			entry.source === 'adjustment'
				? own(t('export.adjustment'))
				: category(entry.categoryId);
		const words = note(entry.note ?? '') + (entry.goalId ? goal(entry.goalId) : '');
		rows.get(monthOf(entry.date))?.push(
			day(entry.date) + what + words + amount(`${signedAmount(entry)}`)
		);
	});

	const [income, spending] = [t('charts.in'), t('charts.out')].map(escaped);
	const columns = `<tr><th>${escaped(t('common.date'))}<th>${escaped(t('common.category'))}
<th>${escaped(t('common.note'))}<th class="sum">${escaped(t('common.amount'))}`;
	return pages
		.filter(({ month }) => rows.get(month)?.length)
		.map(
			({ month, incomeMinor, spendMinor }) => `
<table><col width="14%"><col width="22%"><col><col width="22%"><thead><tr class="month"><th colspan="4"><div>
<b>${formats.month(month, 'long', WITH_YEAR)}</b>
<span><bdi>${income}</bdi> <bdi>${formats.money(incomeMinor)}</bdi></span>
<span><bdi>${spending}</bdi> <bdi>${formats.money(spendMinor)}</bdi></span>
</div>${columns}</thead>${rows.get(month)?.join('')}</table>`
		)
		.join('');
}

/** The statement as one HTML document, which needs no script and fetches nothing. */
export function* writeStatement(job: ExportJob): Work<{ html: string; paper: Paper }> {
	const { notebook, range, t, formats } = job;
	const paper = paperFor(formats.locale);
	const pages = pagesWithin(notebook.entries, range);
	const title = escaped(t('export.statement'));
	const html = `<!doctype html>
<html lang="${formats.locale}" dir="${isRightToLeft(job) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${title}</title>
<style>${statementStyle(paper, isRightToLeft(job))}</style></head>
<body><header><h1>${title}</h1><b>${escaped(t('common.appName'))}</b></header>
<p class="own">${escaped(notebook.profile.displayName)}</p>
<p>${escaped(rangeName(t, formats, range))}</p>
${totals(job, pages)}
${spendingChart(job)}
${monthsChart(job, pages)}
<h2>${escaped(t('common.tabs.transactions'))}</h2>
${yield* entryTables(job, pages)}
</body></html>`;
	return { html, paper };
}
