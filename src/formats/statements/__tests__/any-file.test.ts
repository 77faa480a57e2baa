import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, isDay } from '@/src/domain/calendar';
import { decimalText } from '@/src/domain/money/amount';

import { open, read } from './read';

it.each([
	['empty', ''],
	['empty', '\ufeff \r\n'],
	['pdf', '%PDF-1.7\n'],
	['spreadsheet', 'PK\x03\x04\x14\0'],
	['spreadsheet', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
	['spreadsheet', '<html><body><table><tr><td>2026-03-04</td></tr></table>'],
	['notAStatement', 'Dear Sam,\nhappy birthday!'],
	['notAStatement', '{"date":"2026-03-04","amount":-4.5}'],
	['tooBig', `Date,Name,Amount${'\r'.repeat(1_000_000)}`],
	['tooBig', new Uint8Array(10 * 1024 * 1024 + 1)],
])('names the cause when it refuses a file: %s', (refusal, file) => {
	expect(open(file)).toBe(refusal);
});

describe('text', () => {
	const file = (name: string, filler = 0) =>
		`Date;Description;Amount\n${'2026-03-03;Bus;-2,00\n'.repeat(filler)}2026-03-04;${name};-4,50\n`;

	it.each([
		['UTF-8 with one accent', Buffer.from(file('Bäckerei'))],
		['UTF-8 whose first accent comes late', Buffer.from(file('Bäckerei', 5000))],
		[
			'UTF-8 with one accent among English',
			Buffer.from(file('Bäckerei', 9).replaceAll('Bus', 'To the station and the store')),
		],
		['UTF-16', Buffer.from(`\ufeff${file('Bäckerei')}`, 'utf16le')],
		['Windows-1252', Buffer.from(file('Bäckerei'), 'latin1')],
	])('keeps its letters in %s', (_, bytes) => {
		expect(read(bytes).descriptions.at(-1)).toBe('Bäckerei');
	});

	it('keeps its letters in ISO-2022-JP, whose bytes are valid UTF-8 too', () => {
		expect(read(file('\x1B$B%m!<%=%s\x1B(B')).descriptions).toEqual(['ローソン']);
	});
});

const payments = fc
	.array(
		fc.record({
			date: fc.nat(700).map((days) => addDays('2025-01-01', days)),
			amountMinor: fc.integer({ min: -99_999_999, max: 99_999_999 }).filter(Boolean),
			description: fc.constantFrom(
				'Kiosk',
				'Smith, Jones; Co',
				'12" pizza',
				'Café №5',
				'ローソン',
				'A & B'
			),
		}),
		{ maxLength: 30 }
	)
	.map((rows) => [{ date: '2026-03-25', amountMinor: -450, description: 'Bus' }, ...rows]);

const style = fc.record({
	format: fc.constantFrom('signed', 'twoColumns', 'words', 'ofx', 'qif'),
	date: fc.constantFrom('$1-$2-$3', '$3/$2/$1', '$2/$3/$1', '$3.$2.$1 23:59', '$1$2$3'),
	marks: fc.constantFrom('.', ',', '.,', ',.', ', ', ".'"),
	separator: fc.constantFrom(',', ';', '\t'),
	newline: fc.constantFrom('\n', '\r\n', '\r'),
	title: fc.constantFrom([], ['My account', '']),
});

type Value<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Generated> ? Generated : never;

function write(
	rows: Value<typeof payments>,
	{ format, date, marks, separator, newline, title }: Value<typeof style>
) {
	const day = (text: string) => text.replace(/(.+)-(.+)-(.+)/, date);
	const money = (minor: number) =>
		decimalText(minor, marks[0]).replace(/\B(?=(\d{3})+\D)/g, marks[1] ?? '');
	const csv = (header: string[], cells: (minor: number) => string[]) => [
		...title,
		...[
			['Date', 'Description', ...header],
			...rows.map((row) => [day(row.date), row.description, ...cells(row.amountMinor)]),
		].map((row) =>
			row
				.map((cell) => (/[",;]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell))
				.join(separator)
		),
	];
	const lines = {
		signed: () => csv(['IBAN', 'Amount'], (minor) => ['', money(minor)]),
		twoColumns: () =>
			csv(['Debit', 'Credit'], (minor) =>
				minor < 0 ? [money(-minor), ''] : ['', money(minor)]
			),
		words: () =>
			csv(['Amount', 'Type'], (minor) => [money(Math.abs(minor)), minor < 0 ? 'DR' : 'CR']),
		ofx: () => [
			'<OFX>',
			...rows.map(
				(row) =>
					`<STMTTRN><DTPOSTED>${row.date.replaceAll('-', '')}<TRNAMT>${money(row.amountMinor)}<NAME>${row.description}</STMTTRN>`
			),
		],
		qif: () => [
			'!Type:Bank',
			...rows.flatMap((row) => [
				`D${day(row.date)}`,
				`T${money(row.amountMinor)}`,
				`P${row.description}`,
				'^',
			]),
		],
	};
	return Buffer.from(lines[format]().join(newline));
}

it('reads back any statement, however it is written, without a question', () => {
	fc.assert(
		fc.property(payments, style, (rows, chosen) => {
			expect(read(write(rows, chosen))).toMatchObject({ rows, skips: [], asks: [] });
		}),
		{ numRuns: 300 }
	);
});

it('loses no row where a long file is cut into chunks', () => {
	fc.assert(
		fc.property(payments, style, (few, chosen) => {
			const rows = Array.from({ length: 3000 }, (_, index) => few[index % few.length]!);
			expect(read(write(rows, chosen)).rows).toMatchObject(rows);
		}),
		{ numRuns: 15 }
	);
});

it('gives a refusal or sound rows for damaged bytes, and never throws', () => {
	const damage = fc.array(fc.tuple(fc.nat(), fc.nat(20), fc.uint8Array({ maxLength: 6 })), {
		minLength: 1,
	});
	fc.assert(
		fc.property(payments, style, damage, (rows, chosen, edits) => {
			const bytes = [...write(rows, chosen)];
			for (const [at, lost, added] of edits)
				bytes.splice(at % (bytes.length + 1), lost, ...added);
			const file = Uint8Array.from(bytes);
			const found = typeof open(file) === 'string' ? [] : read(file).rows;
			const unsound = found.filter(
				({ date, amountMinor }) =>
					!isDay(date) || !Number.isSafeInteger(amountMinor) || !amountMinor
			);
			expect(unsound).toEqual([]);
		}),
		{ numRuns: 500 }
	);
});
