import { describe, expect, it } from 'vitest';

import { open, read } from './read';

const payment = (amount: string, more = '') =>
	`<STMTTRN><DTPOSTED>20260304<TRNAMT>${amount}${more}</STMTTRN>`;
const ofx = (body: string) =>
	`<OFX><STMTRS><CURDEF>EUR<BANKTRANLIST>${body}</BANKTRANLIST></STMTRS></OFX>`;

describe('OFX', () => {
	it('is read with unclosed tags, decimal commas, entities and a wrong charset', () => {
		const file = `
			OFXHEADER:100
			CHARSET:1252

			<OFX><STMTRS><CURDEF>EUR
			<STMTTRN>
			<DTPOSTED>20270301000000[0:GMT]
			<TRNAMT>   -4,50
			<NAME>Café &amp; Bäckerei
			<MEMO>Tea & cake
			</STMTTRN>
			<STMTTRN><DTPOSTED>20260231<TRNAMT>-1,00</STMTTRN>
			</STMTRS></OFX>`;
		expect(read(file)).toMatchObject({
			rows: [
				{
					line: 5,
					date: '2027-03-01',
					amountMinor: -450,
					description: 'Café & Bäckerei · Tea & cake',
				},
			],
			skips: ['11 badDate'],
			currency: 'EUR',
		});
	});

	it('is read as XML, with every account and card in it', () => {
		const file = `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX>
			<STMTRS><STMTTRN><DTPOSTED>20260304</DTPOSTED><TRNAMT>20</TRNAMT><NAME><![CDATA[<Gran>]]></NAME></STMTTRN></STMTRS>
			<CCSTMTRS>${payment('-4.50', '<NAME/><MEMO>Kiosk')}
			<STMTTRNP><DTTRAN>20260305</DTTRAN><TRNAMT>-2</TRNAMT></STMTTRNP></CCSTMTRS></OFX>`;
		expect(read(file)).toMatchObject({
			amounts: [2000, -450],
			descriptions: ['<Gran>', 'Kiosk'],
			skips: ['4 pending'],
		});
	});

	it('goes by signs where there are any, and asks before going by types', () => {
		const signed = ofx(payment('-4.50', '<TRNTYPE>CREDIT') + payment('20', '<TRNTYPE>DEBIT'));
		expect(read(signed)).toMatchObject({ amounts: [-450, 2000], asks: [] });
		const unsigned = ofx(payment('4.50', '<TRNTYPE>DEBIT') + payment('20', '<TRNTYPE>CREDIT'));
		expect(read(unsigned)).toMatchObject({ amounts: [-450, 2000], asks: ['sign'] });
	});

	it('asks before it takes an unsigned fee for income', () => {
		expect(read(ofx(payment('4.50', '<TRNTYPE>FEE')))).toMatchObject({
			amounts: [-450],
			asks: ['sign'],
		});
	});

	it('asks before it takes credits that all have a minus for spending', () => {
		const file = ofx(payment('-4.50', '<TRNTYPE>DEBIT') + payment('-20', '<TRNTYPE>CREDIT'));
		expect(read(file)).toMatchObject({ amounts: [-450, 2000], asks: ['sign'] });
	});

	it("does not let an account's signs vouch for a card's", () => {
		const card = `<CCSTMTRS>${payment('4.50')}</CCSTMTRS>`;
		const file = ofx(payment('-2.00') + payment('-3.00')).replace('</OFX>', `${card}</OFX>`);
		expect(read(file)).toMatchObject({ amounts: [-200, -300, -450], asks: ['sign'] });
	});

	it('tells an amount in another currency from one that was converted', () => {
		const abroad = (tag: string) =>
			payment('-9.00', `<${tag}><CURRATE>0.9<CURSYM>USD</${tag}>`);
		const { amounts, skips } = read(ofx(abroad('ORIGCURRENCY') + abroad('CURRENCY')));
		expect([amounts, skips]).toEqual([[-900], ['1 otherCurrency']]);
	});

	it.each([
		['REPLACE', [-550]],
		['DELETE', []],
	])('does not keep a payment that the bank says to %s', (action, amounts) => {
		const correction = payment('-5.50', `<FITID>2<CORRECTFITID>1<CORRECTACTION>${action}`);
		expect(read(ofx(payment('-4.50', '<FITID>1') + correction)).amounts).toEqual(amounts);
	});

	it('lists a payment that the download cut short', () => {
		expect(read(`<OFX>${payment('-2.00')}<STMTTRN><DTPOSTED>20260304<TRNAMT>-4`).skips).toEqual(
			['1 damaged']
		);
	});

	it.each([
		['investment', `<OFX><INVSTMTRS>${payment('-4.50')}</INVSTMTRS></OFX>`],
		['bankError', '<OFX><STATUS><CODE>2000<SEVERITY>ERROR</STATUS></OFX>'],
		['noPayments', ofx('')],
		['tooBig', `<OFX>${'<STMTTRN>'.repeat(100_001)}`],
	])('is refused as %s', (refusal, file) => {
		expect(open(file)).toBe(refusal);
	});
});

describe('QIF', () => {
	const qif = (lines: string) => lines.replaceAll('|', '\n');

	it('counts a split payment once, and reads an apostrophe year', () => {
		const file = qif(
			"!Type:Bank|D3/25' 6|U-10.00|T-10.00|PMarket|LFood|SFood|$-9.00|SCare|$-1.00|^"
		);
		expect(read(file).rows).toEqual([
			{
				line: 2,
				date: '2006-03-25',
				amountMinor: -1000,
				description: 'Market',
				category: 'Food',
			},
		]);
	});

	it('takes no payments from lists of accounts and categories', () => {
		const file = qif(
			'!Account|NEveryday|DBills|TBank|^|!Type:Cat|NFood|DMeals|^|!Type:CCard|D25/03/2026|T-4.50|^'
		);
		expect(read(file)).toMatchObject({ amounts: [-450], skips: [] });
	});

	it('loses no payment that follows its account with no type', () => {
		expect(read(qif('!Account|NEveryday|TBank|^|D25/03/2026|T-4.50|^')).amounts).toEqual([
			-450,
		]);
	});

	it('loses no payment when a ^ is missing', () => {
		expect(read(qif('!Type:Bank|D25/03/2026|T-4.50|D26/03/2026|T-2.00')).amounts).toEqual([
			-450, -200,
		]);
	});

	it('lists the opening balance and the payments that it cannot read', () => {
		const file = qif(
			'!Type:Bank|D25/03/2026|T100|POpening Balance|^|T-1|^|D25/03/2026|Tabc|^|D26/03/2026|T-2'
		);
		expect(read(file).skips).toEqual(['2 balance', '6 badDate', '8 badAmount']);
	});

	it('is refused when it holds only share trades', () => {
		expect(open(qif('!Type:Invst|D25/03/2026|NBuy|T100|^'))).toBe('investment');
	});
});

it('does not take round amounts for cents where the format has no such thing', () => {
	const file = '!Type:Bank\nD2026-03-04\nT-80\n^\nD2026-03-05\nT-120\n^';
	expect(read(file, { currency: 'EUR' })).toMatchObject({ amounts: [-8000, -12000], asks: [] });
});
