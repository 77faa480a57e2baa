import { describe, expect, it } from 'vitest';

import { CLEAN, dated, read } from './read';

describe('a description', () => {
	it.each([
		['payer and payee', 'Payer,Payee', 'Me,Kiosk', 'Shop refund,Me'],
		[
			'a name and an address',
			'Name,Sender email',
			'Kiosk,me@example.com',
			'Shop refund,gran@example.com',
		],
		['a shop and the name on the card', 'Name on card,Description', 'Me,Kiosk', ',Shop refund'],
		['a name and a dash for no note', 'Name,Note', 'Kiosk,-', 'Shop refund,Shop refund'],
	])('names the other party alone, given %s', (_, header, out, into) => {
		const file = `Date,Amount,${header}\n2026-03-04,-4.50,${out}\n2026-03-25,20.00,${into}`;
		expect(read(file)).toMatchObject(CLEAN);
	});

	it('starts with the first of its numbered parts', () => {
		const file =
			'Date,Amount,Text 1,Text 2,Text 3\n2026-03-04,-4.50,Kiosk,Paid by card,At the till';
		expect(read(file).descriptions).toEqual(['Kiosk · Paid by card']);
	});

	it('takes in an unknown column that says more than the known one', () => {
		const rows = ['Kiosk', 'Bus', 'Cinema'].map((shop) => `2026-03-04,-4.50,Card,${shop}`);
		expect(read(['Date,Amount,Description,Where', ...rows].join('\n')).descriptions[0]).toBe(
			'Card · Kiosk'
		);
	});

	it('is not the account number when there is no header', () => {
		const file = '2026-03-04,NL00 BANK ABCD EFGH 00,Kiosk,-4.50';
		expect(read(file).descriptions).toEqual(['Kiosk']);
	});

	it('is kept when it ends in a date', () => {
		const file = 'Date,Description,Amount\n2026-03-04,Fee to 3 Mar 2026,-4.50';
		expect(read(file).descriptions).toEqual(['Fee to 3 Mar 2026']);
	});
});

describe('a row', () => {
	it("shares the date above if it moves the balance, which a total doesn't", () => {
		const file = `
			Date,Name,Amount,Balance
			2026-03-04,Kiosk,-4.50,95.50
			,Bus,-2.00,93.50
			,All,-6.50,93.50`;
		expect(read(file)).toMatchObject({
			dates: ['2026-03-04', '2026-03-04'],
			skips: ['4 badDate'],
		});
	});

	it("shares the date above where only each day's last row has a balance", () => {
		const file = `${dated('Amount,Balance', '-4.50,95.50', '-2.00,')}\n,-1.00,\n,-3.00,89.50`;
		expect(read(file).amounts).toEqual([-450, -200, -100, -300]);
	});

	it.each(['first_balance', 'Total'])(
		'is skipped when it has no description and is marked %s',
		(kind) => {
			const file = `Date,Record,Name,Amount\n2026-03-01,${kind},,100.00\n2026-03-04,entry,Kiosk,-4.50`;
			expect(read(file)).toMatchObject({ amounts: [-450], skips: ['2 balance'] });
		}
	);

	it('takes in the rows that carry its description on', () => {
		const file =
			'Date,Name,Amount\n2026-03-04,Kiosk,-4.50\n,by the station,\n2026-03-25,Shop refund,20.00';
		expect(read(file)).toMatchObject({
			descriptions: ['Kiosk by the station', 'Shop refund'],
			skips: [],
		});
	});

	it('keeps its true line number after a cell with line breaks', () => {
		const file = 'Date,Name,Amount\n2026-03-04,"Kiosk\n\nStation",-4.50\n\n2026-03-05,Bus,0';
		expect(read(file)).toMatchObject({ descriptions: ['Kiosk Station'], skips: ['6 zero'] });
	});

	it('is skipped when pending or declined, wherever the bank says so', () => {
		const file = `
			Date,Name,Amount,Info
			2026-03-04,Pending Records,-4.50,Umsatz gebucht
			2026-03-05,Bus,-2.00,Umsatz vorgemerkt
			2026-03-05,Cinema,-9.00,Declined
			Reserverat,Bakery,-3.00,
			2026-03-06,AUTHORISATION ONLY Bakery,-3.00,`;
		expect(read(file)).toMatchObject({
			amounts: [-450],
			skips: ['3 pending', '4 declined', '5 pending', '6 pending'],
		});
	});

	it('is skipped as pending by a status that otherwise names directions', () => {
		const rows = ['Received,20.00', 'Sent,-4.50', 'Scheduled,-2.00'].map(
			(row) => `2026-03-04,${row}`
		);
		expect(read(['Date,Status,Amount', ...rows].join('\n')).skips).toEqual(['4 pending']);
	});

	it('is skipped while it has neither a booking date nor a balance', () => {
		const file = `
			Date,Booking date,Name,Amount,Balance
			2026-03-05,,Bus,-2.00,
			2026-03-04,2026-03-05,Kiosk,-4.50,95.50`;
		expect(read(file).skips).toEqual(['2 pending']);
	});

	it('is skipped under a title that says pending', () => {
		const file =
			'Pending transactions\nDate,Name,Amount\n2026-03-05,Bus,-2.00\nPosted\nDate,Name,Amount\n2026-03-04,Kiosk,-4.50';
		expect(read(file).amounts).toEqual([-450]);
	});

	it('is skipped under such a title inside the table, or with such a mark on its name', () => {
		const file = `
			Date,Name,Amount
			Pending transactions,,
			2026-03-05,Bus,-2.00
			Posted transactions,,
			2026-03-05,PENDING - Gym,-9.00
			2026-03-04,Kiosk,-4.50`;
		expect(read(file).amounts).toEqual([-450]);
	});

	it('is kept under a sentence about pending payments', () => {
		const file = 'Pending payments are not shown.\nDate,Name,Amount\n2026-03-04,Kiosk,-4.50';
		expect(read(file).amounts).toEqual([-450]);
	});

	it('is kept when only the shop sounds like a summary', () => {
		const file = 'Date,Name,Amount\n2026-03-04,NEW BALANCE,-80.00\n2026-03-05,TOTAL,-30.00';
		expect(read(file).amounts).toEqual([-8000, -3000]);
	});

	it('does not swallow the next rows after a stray quote', () => {
		const file = 'Date,Name,Amount\n2026-03-04,"Kiosk,-4.50\n2026-03-25,"Shop refund",20.00';
		expect(read(file)).toMatchObject(CLEAN);
	});

	it.each([
		['an unquoted decimal comma', 'Date,Name,Amount\n2026-03-04,Kiosk,-4,50', '2 damaged'],
		[
			'a comma that moves a debit under credit',
			dated('Name,Note,Debit,Credit', 'Bus,,2.00,', 'Bus,,2.00,', 'Kiosk, Inc,,4.50,'),
			'4 damaged',
		],
		[
			'a download that stopped in an amount',
			'Date,Name,Amount,Balance\n2026-03-03,Bus,-2.00,98.00\n2026-03-03,Bus,-2.00,96.00\n2026-03-04,Shoes,-4',
			'4 damaged',
		],
	])('is listed, not misread, after %s', (_, file, skip) => {
		expect(read(file).skips).toEqual([skip]);
	});

	it('is mended when an unquoted comma spills its words into the money', () => {
		const file = dated('Name,Debit,Credit', 'Bus,2.00,', 'Bus,2.00,', 'Kiosk, Inc,4.50,');
		expect(read(file).rows[2]).toMatchObject({ description: 'Kiosk, Inc', amountMinor: -450 });
	});

	it('is asked about when its status is unknown, unless most rows have that one', () => {
		const file = dated(
			'Name,Amount,Status',
			'Kiosk,-4.50,Fine',
			'Bus,-2.00,Fine',
			'Gym,-9.00,Stuck'
		);
		expect(read(file).questions).toMatchObject([{ kind: 'keep', example: 'Status: Stuck' }]);
		expect(read(file, { answers: { keep: { Stuck: 'skip' } } }).skips).toEqual(['4 leftOut']);
	});

	it.each([
		[
			'leaves the balance still',
			'Name,Amount,Balance',
			'A,-1,99',
			'B,-2,97',
			'C,-70,97',
			'D,-3,94',
		],
		[
			'is the sum of the others',
			'Name,Amount',
			'A,-4.50',
			'B,-2.10',
			'C,-7.00',
			'Samtals,-13.60',
		],
		['may be a last balance', 'Name,Amount', 'A,-4.50', 'B,-2.10', 'Balance today,93.40'],
	])('is asked about when it %s', (_, header, ...rows) => {
		expect(read(dated(header, ...rows)).asks).toEqual(['keep']);
	});

	it.each([
		['a column of yes and no', 'Name,Amount,Pending', 'false', 'false', 'true'],
		["a second date's place", 'Name,Amount,Value date', '2026-03-04', '2026-03-04', 'Pending'],
		['a column of types', 'Name,Amount,Type', 'Card', 'Transfer', 'Pending'],
		['other words', 'Name,Amount,Status', 'Completed', 'Completed', 'Not completed'],
	])('is skipped when it is marked pending in %s', (_, header, ...marks) => {
		const file = dated(header, ...marks.map((mark) => `Kiosk,-4.50,${mark}`));
		expect(read(file)).toMatchObject({ skips: ['4 pending'], asks: [] });
	});

	it('is not taken for the closing balance that is labelled under it', () => {
		expect(read(`${dated('Name,Amount', 'Kiosk,-4.50')}\n,Carried forward,`).amounts).toEqual([
			-450,
		]);
	});

	it('has a description that fits a note', () => {
		const [description] = read(
			`Date,Name,Amount\n2026-03-04,a\0${'🍕'.repeat(150)}b,-4.50`
		).descriptions;
		expect(description).toBe(`a ${'🍕'.repeat(99)}`);
	});
});

describe('nothing is asked about', () => {
	it.each([
		['a bank’s code, as if it were a fee', 'Objem,Kód banky', '-30000,2010', '-13.6,'],
		['a Czech payment’s symbols', 'Objem,VS,SS', '-30000,9,224', '-13,,'],
		['codes that start with a zero', 'Amount,Xq', '-30000,2010', '-9000,0800'],
		[
			'a balance that the newest rows lack',
			'Xa,Xb,Xc',
			'A,-196.00,-',
			'B,-5.00,-',
			'C,-1.00,102.16',
			'D,-10.00,103.16',
		],
		[
			'a rare code on a row that moves the balance',
			'Xa,Xb,Xc,Xd',
			'Kiosk,Xeta,-1.00,99.00',
			'Cinema,Qnu,-2.00,97.00',
			'Bakery,Xeta,-4.00,93.00',
		],
		[
			'initials for kinds of payment',
			'Xa,Xb,Xc',
			'Kiosk,GT,-1.00',
			'Gym,IC,-2.00',
			'Bus,GT,-4.00',
		],
		['columns headed by a word for a direction', 'Chi,Thu', '4.50,', ',20.00', ',7.00'],
		['the Greek letters for debit and credit', 'Ποσό,Πρόσημο', '4.50,Χ', '20.00,Π'],
	])('%s', (_, header, ...rows) => {
		const { asks, amounts } = read(dated(header, ...rows));
		expect([asks, amounts.length, amounts[0]! < 0]).toEqual([[], rows.length, true]);
	});
});

it('does not turn a card’s repayment into spending because it came by direct debit', () => {
	const rows = ['Im Geschäft,-9.99', 'Entgelt,-2.49', 'Lastschrift,12.48', 'Gutschrift,5.00'];
	expect(read(dated('Umsatztyp,Betrag', ...rows)).amounts).toEqual([-999, -249, 1248, 500]);
});

it.each([
	['Tipo di ordine,Testo', 'Pagamento in Svizzera,Kiosk', 'Trasferimento di conto,Bar'],
	['Note,Destination', 'Kiosk,', 'Bar,Wallet balance'],
	['Description,Merchant State', 'Kiosk,CHE', 'Bar,DEU'],
	['Description,Fee description', 'Kiosk,Fee for processing', 'Bar,Fee for technical work'],
])('describes a payment by its shop under %s', (header, ...rows) => {
	const file = dated(`${header},Amount`, ...rows.map((row) => `${row},-4.50`));
	expect(read(file).descriptions).toEqual(['Kiosk', 'Bar']);
});

it('suggests that a settled amount has its fee inside, so that it isn’t charged twice', () => {
	const file = dated('Name,Settlement amount,Fee', 'Kiosk,-4.50,0.30');
	expect(read(file)).toMatchObject({ amounts: [-450], asks: ['fees'] });
});

it('suggests the payments’ own dates over the first days of their statements', () => {
	const file = `
		Date du,Date de transaction,Montant
		2026-02-01,2026-02-20,-4.50
		2026-02-01,2026-02-25,-2.00
		2026-03-01,2026-03-21,-1.00`;
	const dates = ['2026-02-20', '2026-02-25', '2026-03-21'];
	expect(read(file)).toMatchObject({ dates, asks: ['columns'] });
});

it('keeps a first payment whose date is spelt another way', () => {
	const file = 'Date,Amount\n2026-03-04,-4.50\n25/03/2026,-2.00\n26 Mar 2026,-3.00';
	expect(read(file)).toMatchObject({ amounts: [-450, -200, -300], asks: [] });
});

it('asks which currency, not whether to keep a row that another currency’s balance ignores', () => {
	const rows = ['EUR,-5.00,-5.00', 'EUR,5.00,0', 'EUR,-2.00,-2.00', 'EUR,2.00,0', 'USD,-9.00,0'];
	expect(read(dated('Currency,Amount,Balance', ...rows)).asks).toEqual(['currency']);
});

it('does not take the summary above a table with no header for a payment', () => {
	const file = `
		2026-04-06,Current account,100.00
		04-03-2026,Kiosk,-4.50
		25-03-2026,Shop refund,20.00`;
	expect(read(file)).toMatchObject({ ...CLEAN, asks: ['keep'] });
});
