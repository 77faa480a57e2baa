import { describe, expect, it } from 'vitest';

import { CLEAN, dated, read } from './read';

const withAmounts = (...amounts: string[]) =>
	['Date;Description;Amount', ...amounts.map((amount) => `2026-03-04;Kiosk;${amount}`)].join(
		'\n'
	);

describe('an amount', () => {
	it.each([
		'-1234.5',
		'-1234,50',
		'-1,234.50',
		'-1.234,50',
		'-1 234,50',
		'-1\u202f234,50 €',
		"CHF -1'234.50",
		'−1234.50',
		'1234.50-',
		'(1,234.50)',
		'($1,234.50)',
		'- $1,234.50',
		'R$ -1.234,50',
		'Rs.1,234.50 Dr',
		'1.234,50 S',
		'-1 234,50 Kč',
		'؜-١٬٢٣٤٫٥٠',
		'-1234.5000',
		'-1234.4999999',
		'-1.2345E+03',
		'-1234.50 (with 4.50 tip)',
	])('keeps its size and sign in %s', (text) => {
		expect(read(withAmounts(text))).toMatchObject({ amounts: [-123450], asks: [] });
	});

	it('reads Indian groups, a bare fraction and a dash for no cents', () => {
		expect(read(withAmounts('-₹10,00,000.00', '-.50', '12,-')).amounts).toEqual([
			-100000000, -50, 1200,
		]);
	});

	it.each(['4.5.0', '12,34,5', 'about 4', '4k', 'NaN', '#VALUE!', '4-5', '4.50 (pending)'])(
		'is skipped, not guessed, in %s',
		(text) => {
			expect(read(withAmounts('-1.00', text, '-2.00')).skips).toEqual(['3 badAmount']);
		}
	);

	it('is skipped when it is zero or past the limit', () => {
		const { amounts, skips } = read(withAmounts('-1000000000.00', '0.00', '-1000000000.01'));
		expect([amounts, skips]).toEqual([[-100000000000], ['3 zero', '4 tooLarge']]);
	});
});

describe('the mark in 1.234', () => {
	it('follows the rest of the column', () => {
		expect(read(withAmounts('-1.234', '-4,50')).amounts).toEqual([-123400, -450]);
		expect(read(withAmounts('-1.234', '-0.500')).amounts).toEqual([-123, -50]);
		expect(read(withAmounts('-1,234', '-500'))).toMatchObject({
			amounts: [-123400, -50000],
			asks: [],
		});
	});

	it('follows the currency', () => {
		expect(read(withAmounts('-20.000 ₫')).amounts).toEqual([-2000000]);
		expect(read(withAmounts('-20.000 KWD')).amounts).toEqual([-2000]);
	});

	it("follows a header's script", () => {
		expect(read('Ngày;Số tiền\n2026-03-04;-20,000')).toMatchObject({
			amounts: [-2000000],
			asks: [],
		});
	});

	it('is not settled by a currency whose prices have cents', () => {
		expect(read(withAmounts('-4.500 EUR')).asks).toEqual(['units']);
	});

	it('is asked about when nothing settles it', () => {
		expect(read(withAmounts('-1.234'))).toMatchObject({ amounts: [-123400], asks: ['units'] });
		expect(read(withAmounts('-1.234'), { answers: { units: 'decimal' } }).amounts).toEqual([
			-123,
		]);
	});
});

it('asks whether large bare numbers are cents, where prices are small', () => {
	const file = withAmounts('-450', '-18000');
	expect(read(file, { currency: 'JPY' }).asks).toEqual([]);
	expect(read(file, { currency: 'EUR', answers: { units: 'decimal' } })).toMatchObject({
		amounts: [-450, -18000],
		asks: ['units'],
	});
});

it('reads bare numbers as cents under a header that says so', () => {
	expect(read(dated('amount_cents', '-450'))).toMatchObject({ amounts: [-450], asks: [] });
});

describe('the direction', () => {
	it.each([
		['two columns', 'Paid out,Paid in', '4.50,', ',20.00'],
		['two columns with zeros', 'Credit,Debit', '0.00,4.50', '20.00,0.00'],
		['a debit column with a minus', 'Debit,Credit', '-4.50,', ',20.00'],
		["a card's credit column with a minus", 'Debit,Credit', '4.50,', ',-20.00'],
		['a column of words', 'Af Bij,Bedrag', 'Af,4.50', 'Bij,20.00'],
		['a column of signs', 'Amount,Sign', '4.50,-', '20.00,+'],
		['a mark on credits alone', 'Amount,', '4.50,', '20.00,CR'],
		['words that reverse the signs', 'Amount,Type', '4.50,Debit', '-20.00,Credit'],
	])('comes from %s', (_, header, out, into) => {
		const file = `Date,Name,${header}\n2026-03-04,Kiosk,${out}\n2026-03-05,Gran,${into}`;
		expect(read(file)).toMatchObject({ amounts: [-450, 2000], asks: [] });
	});

	it('turns round for a reversal in the debit column', () => {
		const file = 'Date,Debit,Credit\n2026-03-04,4.50,\n2026-03-04,2.00,\n2026-03-05,-4.50,';
		expect(read(file).amounts).toEqual([-450, -200, 450]);
	});

	it.each(['No', 'IN', 'C', 'Credit'])(
		'does not come from a column that only says %s',
		(word) => {
			const file = `Date,Name,Amount,Extra\n2026-03-04,Kiosk,4.50,${word}\n2026-03-05,Bus,2.00,${word}`;
			expect(read(file).asks).toEqual(['sign']);
		}
	);

	it('is asked about for each unknown word beside unsigned amounts', () => {
		const file = 'Date,Amount,Way\n2026-03-04,4.50,O\n2026-03-04,2.00,O\n2026-03-05,20.00,I';
		const columns = { date: 0, amount: 1, direction: 2 };
		expect(read(file, { columns })).toMatchObject({
			amounts: [-450, -200, 2000],
			asks: ['direction', 'direction'],
		});
		expect(
			read(file, { columns, answers: { direction: { O: 'in', I: 'skip' } } })
		).toMatchObject({ amounts: [450, 200], skips: ['4 leftOut'] });
	});

	it('can be answered again after an answer has left every row out', () => {
		const answers = { direction: { Load: 'skip' } } as const;
		expect(read(dated('Name,Type,Amount', 'Station,Load,4.50'), { answers })).toMatchObject({
			rows: [],
			asks: ['direction'],
		});
	});

	it('does not take D for a debit beside a W', () => {
		const rows = ['Kiosk,W,4.50', 'Bus,W,2.00', 'Gran,D,20.00'];
		expect(read(dated('Name,Type,Amount', ...rows))).toMatchObject({
			amounts: [-450, -200, 2000],
			asks: ['direction', 'direction'],
		});
	});

	it('of unknown words is learnt from the balance', () => {
		const rows = ['Kiosk,W,4.50,95.50', 'Bus,W,2.00,93.50', 'Gran,Z,20.00,113.50'];
		expect(read(dated('Name,Type,Amount,Balance', ...rows))).toMatchObject({
			amounts: [-450, -200, 2000],
			asks: [],
		});
	});

	it("does not count a wallet's top-ups as spending", () => {
		const file = dated('Name,Spent,Type', 'Kiosk,4.50,Purchase', 'Station,20.00,Top up');
		expect(read(file)).toMatchObject({ amounts: [-450, 2000], asks: ['direction'] });
	});

	it("does not count a seller's sales as spending", () => {
		const file = dated('Type,Name,Gross,Fee,Net', 'Sale,Coat,25.00,2.50,22.50');
		expect(read(file).amounts).toEqual([2250]);
	});

	it('does not come from the kind of card', () => {
		const file = dated('Name,Amount,Card type', 'Kiosk,4.50,Debit', 'Bus,2.00,Credit');
		expect(read(file)).toMatchObject({ amounts: [-450, -200], asks: ['sign'] });
	});

	it.each([
		[
			'a balance that rises with debits',
			'Debit,Credit,Balance',
			',4.50,95.50',
			'20.00,,115.50',
		],
		['credits with and without a minus', 'Debit,Credit', ',-4.50', ',20.00'],
		['one row each way, with no word to tell them apart', 'Amount', '4.50', '-20.00'],
		['a lone unsigned amount beside a balance', 'Amount,Balance', '4.50,95.50'],
		[
			'unsigned rows that only mostly say income',
			'Name,Amount',
			'May wages,80',
			'Shop refund,9',
			'Bus,2',
		],
	])('is asked about for %s', (_, header, ...rows) => {
		expect(read(dated(header, ...rows)).asks).toEqual(['sign']);
	});

	it('is not made up for a row whose word is neither', () => {
		const file =
			'Date,In/Out,Amount\n2026-03-04,Out,4.50\n2026-03-04,In,2.00\n2026-03-05,Neutral,9.00';
		expect(read(file).skips).toEqual(['4 noDirection']);
	});

	it("is asked about on a card's statement, where purchases are above zero", () => {
		const file = `
			Date,Description,Amount
			2026-03-04,Kiosk,4.50
			2026-03-06,AUTOPAY,-4.50`;
		expect(read(file)).toMatchObject({
			amounts: [-450, 450],
			questions: [{ kind: 'sign', example: 'Kiosk' }],
		});
		expect(read(file, { answers: { sign: 'asWritten' } }).amounts).toEqual([450, -450]);
	});

	it('is settled on a card that thanks its holder for a payment below zero', () => {
		const file =
			'Date,Description,Amount\n2026-03-04,Kiosk,4.50\n2026-03-06,Payment - thank you,-4.50';
		expect(read(file, { answers: { sign: 'asWritten' } })).toMatchObject({
			amounts: [-450, 450],
			asks: [],
		});
		expect(read(`${file}\n2026-03-07,Wages,80.00`).asks).toEqual(['sign']);
	});

	it.each([
		['an account that pays a deposit', 'From Gran,20.00', 'Deposit payment,-15.00'],
		['a card that buys a return', 'Day return,12.00', 'Shoes,-30.00'],
	])('is not settled by a chance word on %s', (_, above, below) => {
		const rows = [above, 'Club,5.00', below].map((row) => `2026-03-04,${row}`);
		expect(read(['Date,Description,Amount', ...rows].join('\n')).asks).toEqual(['sign']);
	});

	it.each([
		['settled by purchases above zero', 'Purchase', 'Payment', []],
		["asked about for sales above zero, which may be a seller's", 'Sale', 'Refund', ['sign']],
	])('is %s', (_, above, below, asks) => {
		const rows = [`${above},4.50`, `${above},2.00`, `${below},-2.00`].map(
			(row) => `2026-03-04,${row}`
		);
		expect(read(['Date,Type,Amount', ...rows].join('\n'))).toMatchObject({
			amounts: [-450, -200, 200],
			asks,
		});
	});

	it('of an amount marked CR stays when the answer turns the others round', () => {
		const file = withAmounts('4.50', '2.00', '-1.00', '20.00 CR');
		expect(read(file, { answers: { sign: 'flipped' } }).amounts).toEqual([
			-450, -200, 100, 2000,
		]);
	});

	it('is settled when every row says that it is income', () => {
		expect(read('Date,Name,Amount\n2026-03-04,Wages,80.00')).toMatchObject({
			amounts: [8000],
			asks: [],
		});
	});

	it('comes from a two-character word on every row', () => {
		expect(read('日期,甲,金额\n2026-03-04,支出,4.50')).toMatchObject({
			amounts: [-450],
			asks: [],
		});
	});

	it('comes from the balance for unsigned amounts, with a question about the oldest', () => {
		const { amounts, questions } = read(`
			Date,Description,Amount,Balance
			2026-03-06,Bus,2.00,113.50
			2026-03-05,Gran,20.00,115.50
			2026-03-04,Kiosk,4.50,95.50`);
		expect(amounts).toEqual([-200, 2000, -450]);
		expect(questions).toMatchObject([{ kind: 'sign', example: 'Kiosk' }]);
	});
});

describe('a fee', () => {
	const withBalance = (balance: string) =>
		`Date,Name,Amount,Fee,Balance\n2026-03-04,Kiosk,-4.50,0,100.00\n2026-03-05,Cash,-20.00,1.00,${balance}`;

	it('is added only if the balance shows it outside the amount', () => {
		expect(read(withBalance('79.00'))).toMatchObject({ amounts: [-450, -2100], asks: [] });
		expect(read(withBalance('80.00'))).toMatchObject({ amounts: [-450, -2000], asks: [] });
	});

	it('is found by the balance under a word that we lack', () => {
		expect(read(withBalance('79.00').replace('Fee', 'Toll')).amounts).toEqual([-450, -2100]);
	});

	it('is settled by a balance some rows away', () => {
		const file = withBalance('79.00').replace('100.00', '100.00\nPending,Bus,-2.00,0,');
		expect(read(file)).toMatchObject({ amounts: [-450, -2100], asks: [] });
	});

	it('with no amount beside it counts, though the others are inside theirs', () => {
		const file = `${withBalance('80.00')}\n2026-03-06,Plan,0,3.00,`;
		expect(read(file).amounts).toEqual([-450, -2000, -300]);
	});

	it('is asked about when nothing shows that', () => {
		expect(read(withBalance('')).asks).toEqual(['fees']);
	});

	it("adds to a card's purchase, which is written above zero", () => {
		expect(read(dated('Name,Amount,Fee', 'Cash,20.00,1.00')).amounts).toEqual([-2100]);
	});

	it('is not taken twice from a net amount', () => {
		expect(read('Date,Gross,Fee,Net\n2026-03-04,-20.00,-1.00,-21.00').amounts).toEqual([-2100]);
	});
});

describe('currencies', () => {
	const mixed = withAmounts('-4.50 EUR', '-2.00 EUR', '-9.00 USD');

	it("are never added together: the notebook's own is offered first", () => {
		expect(read(mixed, { currency: 'USD' })).toMatchObject({
			amounts: [-900],
			currency: 'USD',
			skips: ['2 otherCurrency', '3 otherCurrency'],
			asks: ['currency'],
		});
		expect(read(mixed, { currency: 'USD', answers: { currency: 'EUR' } }).amounts).toEqual([
			-450, -200,
		]);
	});

	it("do not include a sign that the header's currency shares", () => {
		const file = 'Date,Amount (CAD)\n2026-03-04,-4.50\n2026-03-05,-$2.00';
		expect(read(file)).toMatchObject({ amounts: [-450, -200], currency: 'CAD', asks: [] });
	});

	it('are told apart when each amount has its currency before it', () => {
		const file = `
			Date,Original currency,Original amount,Currency,Amount
			2026-03-04,USD,-5.00,EUR,-4.50
			2026-03-05,USD,-9.00,USD,-9.00`;
		expect(read(file).asks).toEqual(['currency']);
	});

	it('are kept apart though a code is unknown', () => {
		const file = dated('Amount,Currency', '-4.50,EUR', '-2.00,EUR', '-9.00,USDT');
		expect(read(file)).toMatchObject({ amounts: [-450, -200], asks: ['currency'] });
	});

	it('are not found in a word that spells a code', () => {
		expect(read('Filter,Date,Amount\nAll,2026-03-04,-4.50').currency).toBeUndefined();
	});

	it('of a price abroad do not split the statement', () => {
		const file = `
			Date,Name,Original amount,Currency,Amount (EUR)
			2026-03-04,Kiosk,-4.50,EUR,-4.50
			2026-03-05,Diner,-10.00,USD,-9.10`;
		expect(read(file)).toMatchObject({ amounts: [-450, -910], currency: 'EUR', asks: [] });
	});
});

it('does not turn debits with a minus round because balances stand in their column', () => {
	const file = `
		Date;Text;Credit;Debit
		;Opening balance;;100.00
		2026-03-04;Kiosk;;-4.50
		2026-03-25;Shop refund;20.00;
		;Closing balance;;115.50`;
	expect(read(file)).toMatchObject(CLEAN);
	expect(read(file.replace(/;\w+ balance/g, '2026-03-01$&'))).toMatchObject(CLEAN);
	expect(read(file.replace(';Opening balance', '2026-03-01;Xq'))).toMatchObject({
		asks: ['sign'],
	});
});

it('offers thousandths first where every payment would otherwise be thousands of francs', () => {
	const file = dated('Amount,Currency', '-53.100,CHF', '-2.000,CHF', '-12.850,CHF');
	expect(read(file)).toMatchObject({ amounts: [-5310, -200, -1285], asks: ['units'] });
});

it('offers whole euros first where bare numbers may be cents', () => {
	const file = dated('Amount,Currency', '-100,EUR', '-120,EUR', '-300,EUR');
	expect(read(file)).toMatchObject({ amounts: [-100_00, -120_00, -300_00], asks: ['units'] });
});
