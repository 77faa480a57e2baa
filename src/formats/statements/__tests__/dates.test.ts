import { describe, expect, it } from 'vitest';

import { LANGUAGE_TAGS, localeOf } from '@/src/i18n/languages';

import { read } from './read';

const withDates = (...dates: string[]) =>
	['Date;Description;Amount', ...dates.map((date) => `${date};Kiosk;-4.50`)].join('\n');

describe('a date', () => {
	it.each([
		'2026-03-04',
		'2026/3/4',
		'2026.03.04.',
		'2026. 3. 4.',
		'2026:03:04',
		'20260304',
		'20260304235959[-5:EST]',
		'04.03.2026',
		'4.3.26',
		'4 March 2026',
		'04-Mar-26',
		'04MAR2026',
		'March 4th, 2026',
		'Wed Mar 04 23:59:59 CET 2026',
		'2026-03-04T23:59:59-11:00',
		'2026-03-04 00:00:01 +1400',
		'23:59 04.03.2026',
		'2026年3月4日',
		'R8.03.04',
		'115/03/04',
		'4 มี.ค. 2569',
		'٢٠٢٦-٠٣-٠٤',
		'46085',
	])('is the day that the bank wrote in %s', (text) => {
		expect(read(withDates(text))).toMatchObject({ dates: ['2026-03-04'], asks: [] });
	});

	it.each(LANGUAGE_TAGS)('is read with every month name in %s', (language) => {
		const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2026, month, 21)));
		for (const month of ['short', 'long'] as const) {
			const options = { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' } as const;
			const texts = days.map((day) => day.toLocaleDateString(localeOf(language), options));
			expect(read(withDates(...texts)).dates).toEqual(
				days.map((day) => day.toISOString().slice(0, 10))
			);
		}
	});

	it("is read in Japan's last era too", () => {
		expect(read(withDates('H30.03.04')).dates).toEqual(['2018-03-04']);
	});

	it('is not the day that interest starts when the other column has an unknown name', () => {
		expect(read('Entered,Value date,Amount\n2026-03-04,2026-03-06,-4.50').dates).toEqual([
			'2026-03-04',
		]);
	});

	it('is skipped, not rolled over, when the day does not exist or is years away', () => {
		const { skips } = read(withDates('2026-02-28', '2026-02-30', '2031-01-01', '2026-03-01'));
		expect(skips).toEqual(['3 badDate', '4 farDate']);
	});
});

describe('the order of day and month', () => {
	it('is asked about when the file allows both', () => {
		expect(read(withDates('04/03/2026')).questions).toEqual([
			{
				kind: 'dateOrder',
				options: ['dmy', 'mdy'],
				chosen: 'dmy',
				example: '04/03/2026',
				outcomes: ['2026-03-04', '2026-04-03'],
			},
		]);
	});

	it('is settled by one date anywhere in the column, whatever was answered before', () => {
		const file = withDates(...Array<string>(2000).fill('04/03/2026'), '25/03/2026');
		const { dates, asks } = read(file, { answers: { dateOrder: 'mdy' } });
		expect([dates[0], asks]).toEqual(['2026-03-04', []]);
	});

	it("is settled by the file's other date column", () => {
		const file = 'Date,Posted date,Description,Amount\n03/12/2026,03/13/2026,Kiosk,-4.50';
		expect(read(file)).toMatchObject({ dates: ['2026-03-12'], asks: [] });
	});

	it('is settled by a date in a title', () => {
		const file = `Saved on 03/31/2026\n${withDates('03/04/2026')}`;
		expect(read(file)).toMatchObject({ dates: ['2026-03-04'], asks: [] });
	});

	it('is month first under an East Asian header, when there is no year', () => {
		expect(read('日付,金額\n03/04,-450')).toMatchObject({
			dates: ['2026-03-04'],
			asks: ['year'],
		});
	});

	it('is likely the one that makes a short run of days, and else the local one', () => {
		const run = withDates('05/01/2026', '05/02/2026', '05/03/2026');
		expect(read(run, { dateOrder: 'dmy' }).dates[2]).toBe('2026-05-03');
		expect(read(withDates('04/03/2026'), { dateOrder: 'mdy' }).dates).toEqual(['2026-04-03']);
	});

	it('follows the answer', () => {
		const { dates } = read(withDates('04/03/2026'), { answers: { dateOrder: 'mdy' } });
		expect(dates).toEqual(['2026-04-03']);
	});

	it('is asked about when a spreadsheet has mixed both', () => {
		expect(read(withDates('25/03/2026', '03/26/2026', '04/03/2026')).asks).toEqual([
			'dateOrder',
		]);
	});

	it('does not take a short year at the front for a day', () => {
		expect(read(withDates('26.11.05', '26.11.20'))).toMatchObject({
			dates: ['2026-11-05', '2026-11-20'],
			asks: ['dateOrder'],
		});
	});
});

it('asks for the year of dates that have none, and crosses New Year', () => {
	const file = withDates('30 Dec', '2 Jan');
	expect(read(file)).toMatchObject({ dates: ['2026-12-30', '2027-01-02'], asks: ['year'] });
	expect(read(file, { answers: { year: 'earlier' } }).dates).toEqual([
		'2025-12-30',
		'2026-01-02',
	]);
});

it('reads a date that shares its cell with a reference', () => {
	expect(read('Date,Amount\n"25/03/2026\nAB26.0101",-4.50').dates).toEqual(['2026-03-25']);
});
