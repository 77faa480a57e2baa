import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import JSZip from 'jszip';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { sampleTeen } from '@/dev/sample/sample-teen';
import { saveCategory } from '@/src/domain/categories';
import { countMoney } from '@/src/domain/entries/counts';
import { sumOf } from '@/src/domain/money/amount';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { updateProfile } from '@/src/domain/profile';
import { createFormats } from '@/src/i18n/formats';
import { LANGUAGE_TAGS, localeOf } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import { finish } from '@/src/work/steps';
import { AWKWARD_NOTES } from '@/test/awkward-notes';
import { TestNotebook } from '@/test/test-notebook';

import { writeCsv } from '../csv';
import type { ExportJob } from '../export-job';
import { PERIODS, rangeOf } from '../periods';
import { buildWorkbook, packWorkbook } from '../spreadsheet';
import { writeStatement } from '../statement';

const TODAY = '2027-01-08';
const { t } = await createTranslator('en');
const sample = sampleTeen(TODAY);

function jobFor(
	notebook: Notebook,
	locale = 'en-IE',
	range = rangeOf('all', notebook.entries, TODAY)
) {
	return { notebook, range, t, formats: createFormats(locale, 'EUR', TODAY) };
}

function withNotes(notes: string[]) {
	const teen = new TestNotebook();
	for (const note of notes) teen.spend(450, { note });
	return teen;
}

/** A count and four entries, of which the range holds the count and the middle two. */
function aroundNewYear() {
	const teen = new TestNotebook('2026-12-20');
	teen.earn(1000, { date: '2026-12-19' });
	teen.run(countMoney(randomUUID(), 8000));
	teen.today = TODAY;
	teen.earn(123_456, { date: '2026-12-31', goalId: teen.goal(200_000), note: 'Job' });
	teen.spend(5, { date: '2027-01-02' });
	teen.spend(999, { date: '2027-01-03' });
	return (locale?: string) =>
		jobFor(teen.notebook, locale, { from: '2026-12-20', to: '2027-01-02' });
}

const hundredths = (amount: unknown) => Math.round(Number(amount) * 100);

test('presets cross the new year, and "Everything" reaches entries dated ahead', () => {
	const teen = new TestNotebook();
	teen.spend(1, { date: '2019-03-04' });
	teen.spend(1, { date: '2027-06-01' });

	expect(
		PERIODS.map((period) => Object.values(rangeOf(period, teen.notebook.entries, TODAY)))
	).toEqual([
		['2027-01-01', '2027-01-31'],
		['2026-12-01', '2026-12-31'],
		['2027-01-01', '2027-12-31'],
		['2026-01-01', '2026-12-31'],
		['2019-03-04', '2027-06-01'],
	]);
});

describe('the CSV', () => {
	const rowsOf = (job: ExportJob, delimiter = ',') =>
		parse<Record<string, string>>(Buffer.from(finish(writeCsv(job))), {
			bom: true,
			columns: true,
			delimiter,
		});

	test('holds both ends of the range and nothing beyond them', () => {
		expect(finish(writeCsv(aroundNewYear()())).split('\r\n')).toEqual([
			'\uFEFFDate,Type,Amount,Currency,Category,Note,Goal',
			'2026-12-20,Adjustment,70.00,EUR,,,',
			'2026-12-31,Income,1234.56,EUR,Work,Job,Headphones',
			'2027-01-02,Spend,-0.05,EUR,Food,,',
			'',
		]);
	});

	test.each([
		['de-DE', ';', '1234,56'],
		['de-CH', ';', '1234.56'],
		['es-MX', ',', '1234.56'],
		['ar-EG', ';', '1234.56'],
	])(
		'does not open as one column, or with amounts as text, in %s',
		(locale, separator, amount) => {
			expect(rowsOf(aroundNewYear()(locale), separator)[1]?.Amount).toBe(amount);
		}
	);

	test('adds up to the balance', () => {
		expect(sumOf(rowsOf(jobFor(sample)), (row) => hundredths(row.Amount))).toBe(
			sample.entries.balanceMinor
		);
	});

	test('lets no note start a formula or spill out of its cell', () => {
		const note = fc
			.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n aé'.split('')) })
			.filter((text) => !!text.trim());
		fc.assert(
			fc.property(fc.array(note), (notes) => {
				const cells = rowsOf(jobFor(withNotes(notes).notebook)).map(
					(row) => row.Note ?? ''
				);
				expect(cells.filter((cell) => /^[-=+@]/.test(cell))).toEqual([]);
				expect(cells.map((cell) => cell.replace(/^'(?='*[-=+@\t\r\n])/, ''))).toEqual(
					notes.map((text) => text.trim())
				);
			}),
			{ examples: [[AWKWARD_NOTES]] }
		);
	});
});

describe('the spreadsheet', () => {
	const fileOf = async (job: ExportJob) =>
		Buffer.from(await packWorkbook(finish(buildWorkbook(job))));
	const sheetsOf = async (job: ExportJob) =>
		Object.fromEntries(
			(await readExcelFile(await fileOf(job))).map(({ sheet, data }) => [
				sheet,
				data.slice(1),
			])
		);

	test('has real dates and numbers, and months cut to the range', async () => {
		expect(await sheetsOf(aroundNewYear()())).toEqual({
			Transactions: [
				[new Date('2026-12-20'), 'Adjustment', 70, 'EUR', null, null, null],
				[new Date('2026-12-31'), 'Income', 1234.56, 'EUR', 'Work', 'Job', 'Headphones'],
				[new Date('2027-01-02'), 'Spend', -0.05, 'EUR', 'Food', null, null],
			],
			Goals: [['Headphones', 2000, 1234.56, 0.61, null, new Date('2027-01-27'), null]],
			Months: [
				[new Date('2026-12-01'), 1234.56, 0, 1234.56, 70],
				[new Date('2027-01-01'), 0, 0.05, -0.05, 0],
				['Total', 1234.56, 0.05, 1234.51, 70],
			],
		});
	});

	test('adds up to the balance and to each month’s totals', async () => {
		const { Transactions = [], Months = [] } = await sheetsOf(jobFor(sample));

		expect(sumOf(Transactions, (row) => hundredths(row[2]))).toBe(sample.entries.balanceMinor);
		expect(Months.slice(0, -1).map((row) => row.slice(1, 3).map(hundredths))).toEqual(
			sample.entries.pages.map((page) => [page.incomeMinor, page.spendMinor]).reverse()
		);
	});

	test('keeps notes as text, under a frozen header', async () => {
		const job = jobFor(withNotes(AWKWARD_NOTES).notebook);
		const zip = await JSZip.loadAsync(await fileOf(job));
		const xml = await zip.file('xl/worksheets/sheet1.xml')!.async('string');

		expect((await sheetsOf(job)).Transactions?.map((row) => row[5])).toEqual(AWKWARD_NOTES);
		expect(xml).not.toMatch(/<f[ >]/);
		expect(xml).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
	});

	test.each(LANGUAGE_TAGS)('has sheet names that Excel accepts in %s', async (language) => {
		const job = {
			...aroundNewYear()(localeOf(language)),
			t: (await createTranslator(language)).t,
		};
		expect(Object.keys(await sheetsOf(job))).toHaveLength(3);
	});
});

describe('the statement', () => {
	const textsOf = (job: ExportJob, tag: string) =>
		DomUtils.getElementsByTagName(tag, parseDocument(finish(writeStatement(job)).html)).map(
			DomUtils.textContent
		);

	test('leads from the balance before to the balance after, with a count as neither income nor spending', () => {
		expect(textsOf(aroundNewYear()(), 'dd')).toEqual([
			'€10.00',
			'+€1,234.56',
			'−€0.05',
			'+€70.00',
			'€1,314.51',
		]);
	});

	test('turns no note or name into markup', () => {
		const teen = withNotes(AWKWARD_NOTES);
		const name = '<script>';
		teen.run(updateProfile({ displayName: name }));
		teen.run(saveCategory({ ...teen.notebook.categories.get(teen.category('food'))!, name }));
		teen.earn(100, { goalId: teen.goal(500, { name }) });

		expect(textsOf(jobFor(teen.notebook), 'td')).toEqual(
			expect.arrayContaining([...AWKWARD_NOTES, name])
		);
		expect(textsOf(jobFor(teen.notebook), 'script')).toEqual([]);
	});

	test('takes its direction and its paper from the locale', () => {
		const [hebrew, american] = ['he-IL', 'en-US'].map((locale) =>
			finish(writeStatement(aroundNewYear()(locale)))
		);

		expect(hebrew?.html).toContain('<html lang="he-IL" dir="rtl">');
		expect([hebrew?.paper.height, american?.paper.height]).toEqual([842, 792]);
	});
});
