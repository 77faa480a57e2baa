import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import JSZip from 'jszip';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { largeNotebook } from '@/dev/sample/large-notebook';
import { sampleTeen } from '@/dev/sample/sample-teen';
import { saveCategory } from '@/src/domain/categories';
import { countMoney } from '@/src/domain/entries/counts';
import { sumOf } from '@/src/domain/money/amount';
import { Ledger } from '@/src/domain/notebook/ledger';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { updateProfile } from '@/src/domain/profile';
import { createFormats } from '@/src/i18n/formats';
import { LANGUAGE_TAGS, localeOf } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import { paced } from '@/src/work/pace';
import { finish } from '@/src/work/steps';
import { AWKWARD_NOTES } from '@/test/awkward-notes';
import { TestNotebook } from '@/test/test-notebook';

import { writeCsv } from '../csv';
import type { ExportJob } from '../export-job';
import { PERIODS, rangeOf } from '../periods';
import { writeSpreadsheet } from '../spreadsheet';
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
	const fileOf = (job: ExportJob) => Buffer.from(finish(writeSpreadsheet(job)));
	const partOf = async (job: ExportJob, name: string) =>
		(await JSZip.loadAsync(fileOf(job), { checkCRC32: true })).file(name)!.async('string');
	const sheetsOf = async (job: ExportJob) =>
		Object.fromEntries(
			(await readExcelFile(fileOf(job))).map(({ sheet, data }) => [sheet, data.slice(1)])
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

	test('gives back any note as the same text', async () => {
		const awkward = [
			'_x0041_',
			'_x0041',
			'x005F',
			'_',
			'\0',
			'\v',
			'\r',
			'\n',
			'\t',
			' ',
			'\uD83C',
			'\uDF6E',
			'\uFFFF',
			'=1+1',
			'007',
			'&amp;',
			']]>',
			'<',
			'"',
		];
		const note = fc.string({ unit: fc.constantFrom(...awkward), minLength: 1 });
		const { notebook } = withNotes(['any']);
		const [entry] = notebook.entries.all();
		await fc.assert(
			fc.asyncProperty(fc.array(note, { minLength: 50 }), async (notes) => {
				// Not through the form's action, which would trim them.
				const entries = Ledger.of(
					notes.map((text, createdAt) => ({
						...entry!,
						id: randomUUID(),
						createdAt,
						note: text,
					}))
				);
				const [sheet] = await readExcelFile(fileOf(jobFor({ ...notebook, entries })), {
					trim: false,
				});
				expect(sheet?.data.slice(1).map((row) => row[5])).toEqual(notes);
			}),
			{ numRuns: 10, examples: [[AWKWARD_NOTES]] }
		);
	});

	test('holds no character for which Excel would call the file damaged', async () => {
		const job = jobFor(withNotes(['a\0\r\n\uD83C\uFFFF]]>🍮']).notebook);

		expect(await partOf(job, 'xl/sharedStrings.xml')).toContain(
			'<t xml:space="preserve">a_x0000__x000D_\n_xD83C__xFFFF_]]&gt;🍮</t>'
		);
	});

	test('has no formula, a frozen header, a filter over every row, and the locale’s direction', async () => {
		const { notebook } = withNotes(AWKWARD_NOTES);
		const sheetIn = (locale: string) =>
			partOf(jobFor(notebook, locale), 'xl/worksheets/sheet1.xml');
		const xml = await sheetIn('en-IE');

		expect(xml).not.toMatch(/<f[ >]/);
		expect(xml).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
		expect(xml).toContain(`<autoFilter ref="A1:G${AWKWARD_NOTES.length + 1}"/>`);
		expect(xml).toContain('rightToLeft="0"');
		expect(await sheetIn('ar-EG')).toContain('rightToLeft="1"');
	});

	test('is compressed in small steps that lose no row, under a bar that never runs back', async () => {
		const notebook = largeNotebook(3000, TODAY);
		const shares = [0];
		const file = await paced(writeSpreadsheet(jobFor(notebook)), async (share) => {
			shares.push(share);
		});
		const strides = shares.map((share, index) => (shares[index + 1] ?? 1) - share);
		const [sheet] = await readExcelFile(Buffer.from(file));

		expect(Math.min(...strides)).toBeGreaterThanOrEqual(0);
		expect(Math.max(...strides)).toBeLessThan(0.1);
		expect(sumOf(sheet!.data.slice(1), (row) => hundredths(row[2]))).toBe(
			notebook.entries.balanceMinor
		);
	});

	test.each(LANGUAGE_TAGS)('has sheet names that Excel accepts in %s', async (language) => {
		const job = {
			...aroundNewYear()(localeOf(language)),
			t: (await createTranslator(language)).t,
		};
		const names = Object.keys(await sheetsOf(job)).map((name) => name.toLowerCase());

		expect(new Set(names).size).toBe(3);
		for (const name of names) expect(name).toMatch(/^(?!history$)[^[\]:*?/\\']{1,31}$/);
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
