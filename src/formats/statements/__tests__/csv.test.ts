import { describe, expect, it } from 'vitest';

import { CLEAN, dated, open, read } from './read';

describe('a header', () => {
	it.each([
		'Date;Balance;Money in;Money out;Description',
		'Fecha;Saldo;Abono;Cargo;Concepto',
		'Date;Solde;Crédit;Débit;Libellé',
		'Buchungstag;Kontostand;Haben;Soll;Verwendungszweck',
		'Data;Saldo;Entrate;Uscite;Descrizione',
		'Data;Saldo;Entrada;Saída;Histórico',
		'Datum;Saldo;Bij;Af;Omschrijving',
		'Data operacji;Saldo;Uznania;Obciążenia;Opis',
		'Datum;Zůstatek;Příjem;Výdaj;Popis',
		'Data;Sold;Încasări;Plăți;Detalii',
		'Dátum;Egyenleg;Jóváírás;Terhelés;Közlemény',
		'ΗΜΕΡΟΜΗΝΙΑ;ΥΠΟΛΟΙΠΟ;ΠΙΣΤΩΣΗ;ΧΡΕΩΣΗ;ΠΕΡΙΓΡΑΦΗ',
		'Bokföringsdag;Saldo;Insättning;Uttag;Beskrivning',
		'Dato;Saldo;Indsat;Hævet;Tekst',
		'Dato;Saldo;Inn på konto;Ut fra konto;Forklaring',
		'Kirjauspäivä;Saldo;Pano;Otto;Selitys',
		'İşlem Tarihi;Bakiye;Alacak;Borç;Açıklama',
		'Дата;Остаток;Приход;Расход;Описание',
		'Дата;Залишок;Надходження;Витрати;Опис',
		'التاريخ;الرصيد;دائن;مدين;البيان',
		'תאריך;יתרה;זכות;חובה;תיאור',
		'दिनांक;शेष;जमा;निकासी;विवरण',
		'วันที่;ยอดคงเหลือ;ฝากเงิน;ถอนเงิน;รายละเอียด',
		'Ngày giao dịch;Số dư;Ghi có;Ghi nợ;Nội dung',
		'Tanggal;Saldo;Masuk;Keluar;Keterangan',
		'日付;残高;お預り金額;お引出し;摘要',
		'거래일자;잔액;입금액;출금액;적요',
		'交易日期;余额;收入;支出;摘要',
	])('is understood in %s', (header) => {
		expect(
			read(`${header}\n2026-03-04;1,00;;4,50;Kiosk\n2026-03-25;2,00;20,00;;Shop refund`)
		).toMatchObject(CLEAN);
	});

	it.each(['', 'Kuupäev,Selgitus,Sisse,Välja,Jääk\n'])(
		'is not needed when a balance confirms the columns: "%s"',
		(header) => {
			expect(
				read(`${header}2026-03-04,Kiosk,,4.50,95.50\n2026-03-25,Shop refund,20.00,,115.50`)
			).toMatchObject(CLEAN);
		}
	);

	it('is missed when either of two columns could be the amount', () => {
		const file = '2026-03-04,Kiosk,-4.50,-5.00\n2026-03-25,Bus,-2.00,-2.20';
		expect(read(file).asks).toEqual(['columns']);
		expect(read(file, { columns: { date: 0, amount: 3 } }).amounts).toEqual([-500, -220]);
	});

	it('that names only currencies does not pass a balance off as the amount', () => {
		const file = 'Date,Moved (EUR),Left (EUR)\n2026-03-04,0,95.50\n2026-03-05,-2.00,80.00';
		expect(read(file).asks).toContain('columns');
	});

	it('that names one side of a pair, and leaves the other a currency, loses no rows', () => {
		const file =
			'Date,Name,Gone (EUR),Credit (EUR)\n2026-03-04,Kiosk,4.50,\n2026-03-25,Shop refund,,20.00';
		expect(read(file)).toMatchObject(CLEAN);
	});

	it('that names only an unused side does not hide the other', () => {
		expect(read('Date,Credit,Gone\n2026-03-04,0.00,4.50')).toMatchObject({
			amounts: [-450],
			asks: ['sign'],
		});
	});

	it('that calls the amount a balance too is read by the numbers', () => {
		const file =
			'Date,Name,Balance,Balance\n2026-03-04,Kiosk,-4.50,95.50\n2026-03-25,Shop refund,20.00,115.50';
		expect(read(file)).toMatchObject(CLEAN);
	});

	it('finds its columns when merged cells have moved its names', () => {
		const file =
			',Date,Name,,Debit,Credit\n2026-03-04,,Kiosk,4.50,,\n2026-03-25,,Shop refund,,,20.00';
		expect(read(file)).toMatchObject(CLEAN);
	});

	it("is not misled by the period's dates and sums on every row", () => {
		const file = `
			Initial date,Income,Expenses,Date,Name,Amount
			2026-03-01,20.00,4.50,2026-03-04,Kiosk,-4.50
			2026-03-01,20.00,4.50,2026-03-25,Shop refund,20.00`;
		expect(read(file)).toMatchObject(CLEAN);
	});

	it('is not missed when rows are missing from the balance', () => {
		const file = '2026-03-04,Kiosk,-4.50,95.50\n2026-03-25,Bus,-2.00,71.00';
		expect(read(file)).toMatchObject({ amounts: [-450, -200], asks: [] });
	});

	it('is not missed when the other numbers are a copy and a count', () => {
		expect(read('2026-03-04,Kiosk,450,1,450\n2026-03-25,Bus,200,1,200').asks).toEqual(['sign']);
	});

	it('is missed when the only signed column of several may be a fee', () => {
		expect(read('2026-03-04,Lessons,20.00,22.00,-0.50').asks).toEqual(['columns']);
	});

	it.each([
		['two amounts of equal standing', 'Amount A,Amount B', '-4.50,-5.00'],
		['an unknown column that may be a fee', 'Amount,Toll', '-20.00,1.50'],
		["a till's takings beside its expenses", 'Food,Drinks,Expenses', '820.00,120.00,55.00'],
		['both sides on one row', 'Income,Expenses', '820.00,55.00'],
		['two dates months apart', 'Other date,Amount', '2026-09-01,-4.50'],
	])('does not settle the columns, given %s', (_, header, row) => {
		expect(read(dated(header, row)).asks).toContain('columns');
	});

	it('with a column for each currency does not make money out and in of them', () => {
		expect(read(dated('CAD$,USD$', '-4.50,', '40.50,', ',-9.00'))).toMatchObject({
			amounts: [-450, 4050],
			skips: ['4 badAmount'],
		});
	});

	it('that calls the balance a total does not pass it off as the amount', () => {
		const file =
			'Date,Name,Amount,Total\n2026-03-04,Kiosk,-4.50,95.50\n2026-03-25,Shop refund,20.00,115.50';
		expect(read(file)).toMatchObject(CLEAN);
	});

	it('tells the amount and the date from their decoys', () => {
		const file = `
			Id,Value date,Booking date,Balance,Exchange rate,Local amount,Amount,Payee,Payee account
			20260101,2026-03-06,2026-03-04,95.50,1.10,-4.95,-4.50,Kiosk,DE02120300000000202051
			20260102,2026-03-27,2026-03-25,115.50,1.00,20.00,20.00,Shop refund,DE02500105170137075030`;
		expect(read(file)).toMatchObject(CLEAN);
	});
});

describe('the table', () => {
	it.each([',', ';', '\t', '|', '~|~', ', '])('is split at "%s"', (separator) => {
		const rows = [
			['Date', 'Name', 'Amount'],
			['2026-03-04', '"Kiosk"', '"-4,50"'],
			['2026-03-25', 'Shop refund', '"20,00"'],
		];
		expect(read(rows.map((row) => row.join(separator)).join('\r\n'))).toMatchObject(CLEAN);
	});

	it('is found between titles, summaries, repeated headers and footers', () => {
		const file = `
			Statement for Sam, March, 2026
			01.03.2026;100,00

			Date;Name;Amount
			01.03.2026;Opening balance;100,00
			04.03.2026;Kiosk;-4,50
			;;
			Date;Name;Amount
			25.03.2026;Shop refund;20,00
			Total;;15,50
			"Questions?
			Call us."`;
		expect(read(file)).toMatchObject({
			...CLEAN,
			skips: ['5 balance', '10 balance', '11 notAPayment'],
		});
	});

	it('is read when a spreadsheet has quoted each whole row', () => {
		expect(
			read('"Date,Name,Amount"\n"2026-03-04,""Kiosk"",-4.50"\n"2026-03-25,Shop refund,20.00"')
		).toMatchObject(CLEAN);
	});

	it("does not lend its columns to another table's rows", () => {
		const file = `
			Date,Name,Amount,Balance
			2026-03-04,Kiosk,-4.50,95.50
			2026-03-25,Shop refund,20.00,115.50
			Date,Name,Balance,Amount
			2026-03-26,Bus,300.00,-2.00`;
		expect(read(file)).toMatchObject({ ...CLEAN, skips: ['5 otherTable'] });
	});

	it('does not drop an earlier table whose word for dates is unknown', () => {
		const file = `
			When,Description,Amount
			2026-03-01,Bus,-2.00
			Date,Name,Amount,Balance
			2026-03-04,Kiosk,-4.50,95.50
			2026-03-25,Shop refund,20.00,115.50`;
		expect(read(file)).toMatchObject({ ...CLEAN, skips: ['2 otherTable'] });
	});

	it('does not drop the payments above its header unlisted', () => {
		const above = '2026-03-01,Bus,-2.00\n2026-03-02,Bus,-2.00\n';
		expect(read(above + dated('Name,Amount', 'Kiosk,-4.50')).skips).toEqual([
			'1 otherTable',
			'2 otherTable',
		]);
	});

	it.each([
		'Date,Value date,ISIN,Amount\n2026-03-04,2026-03-04,XS0000000009,0.19',
		'Date;Symbole;Quantité;Total\n2026-03-04;ABC;2;-50,00',
		'Date,Symbol,Comment,Amount\n2026-03-04,ABC.US,Open buy,-50.00',
		'Date,Name of fund,Units,Amount\n2026-03-04,World,2.5,50.00',
		'Symbol,Day,Quantity,Price,Market\nABC,2026-03-04,2,25.00,X\nDate,Name,Amount\n2026-03-05,Tax,-0.20',
	])('is refused when it lists trades, or follows a list of them', (file) => {
		expect(open(file)).toBe('investment');
	});

	it('is refused when it has no rows, though a title holds a dated balance', () => {
		expect(open('30.12.2026;3.600,00\nDate;Name;Amount')).toBe('noPayments');
	});
});
