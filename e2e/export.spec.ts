import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

import { sampleTeen } from '@/dev/sample/sample-teen';
import { sumOf } from '@/src/domain/money/amount';
import { AWKWARD_NOTES } from '@/test/awkward-notes';
import { TestNotebook } from '@/test/test-notebook';

import { download } from './support/download';
import { openNotebook, today } from './support/notebook';
import { printToPdf, sentToPrint } from './support/print';
import { balance, button, choose, openTab, text } from './support/steps';
import { expect, test } from './support/test';

const euros = new Intl.NumberFormat('en-IE', { style: 'currency', currency: 'EUR' });

/** A year of entries, ready to export whole. Resolves to the balance that Home showed. */
async function openExport(page: Page, format: string): Promise<string> {
	const mia = new TestNotebook(today());
	mia.notebook = sampleTeen(today());
	for (const note of AWKWARD_NOTES) mia.earn(100_01, { note });
	await openNotebook(page, mia.notebook);
	const [shown = ''] = /€[\d,.]+/.exec(await balance(page).innerText()) ?? [];
	await openTab(page, 'Settings');
	await button(page, 'Export').click();
	await choose(page, format);
	await choose(page, 'Everything');
	return shown;
}

test('the spreadsheet adds up to Home’s balance and keeps notes as text', async ({ page }) => {
	const shown = await openExport(page, 'Spreadsheet');
	const { name, bytes } = await download(page, 'Export');
	const sheets = await readExcelFile(bytes);
	const rows = sheets[0]!.data.slice(1);

	expect(name).toMatch(/^kelumo-[\d-]+\.xlsx$/);
	expect(sheets.map(({ sheet }) => sheet)).toEqual(['Transactions', 'Goals', 'Months']);
	expect(euros.format(sumOf(rows, (row) => Number(row[2])))).toBe(shown);
	expect(rows.map((row) => row[5])).toEqual(expect.arrayContaining(AWKWARD_NOTES));
});

test('the CSV adds up to Home’s balance, with a mark for Excel and no formula', async ({
	page,
}) => {
	const shown = await openExport(page, 'CSV');
	const { bytes } = await download(page, 'Export');
	const rows = parse<Record<string, string>>(bytes, { bom: true, columns: true });

	expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
	expect(euros.format(sumOf(rows, (row) => Number(row.Amount)))).toBe(shown);
	expect(rows.map((row) => row.Note)).toEqual(
		expect.arrayContaining(["'=1+1", 'two\nlines', 'Crème brûlée 🍮'])
	);
});

test('the printed statement ends on Home’s balance, and heads and numbers every page', async ({
	page,
	context,
}) => {
	const shown = await openExport(page, 'PDF');
	const pdf = await printToPdf(await context.newPage(), await sentToPrint(page, 'Export'));
	const { text: pages, totalPages } = await extractText(new Uint8Array(pdf));

	expect(totalPages).toBeGreaterThan(5);
	expect(pages[0]).toContain(`Balance after\n${shown}`);
	for (const [index, words] of pages.entries()) {
		expect(words).toContain(`${index + 1} / ${totalPages}`);
		if (index > 0) expect(words).toContain('Date Category Note Amount');
	}
	for (const note of ['=1+1', '<b>bold</b> &amp; <script>', '"hi"', 'two\nlines', 'Crème brûlée'])
		expect(pages.join('\n')).toContain(note);
});

test('dates with no entries, or in the wrong order, get a message and no file', async ({
	page,
}) => {
	await openExport(page, 'CSV');
	await choose(page, 'Choose dates');
	await page.getByLabel('From', { exact: true }).fill('2001-02-01');
	await page.getByLabel('To', { exact: true }).fill('2001-01-01');
	await expect(text(page, 'Choose 1 February 2001 or later')).toBeVisible();
	await expect(button(page, 'Export')).toBeDisabled();

	await page.getByLabel('To', { exact: true }).fill('2001-03-01');
	await expect(text(page, 'No entries on these dates. Choose others.')).toBeVisible();
	await expect(button(page, 'Export')).toBeDisabled();
});
