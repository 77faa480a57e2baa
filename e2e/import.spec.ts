import type { Page } from '@playwright/test';

import { TestNotebook } from '@/test/test-notebook';

import { fixToday, openNotebook } from './support/notebook';
import { balance, button, openTab, text, upload } from './support/steps';
import { expect, test } from './support/test';

async function choose(page: Page, name: string, lines: string[]) {
	const buffer = Buffer.from(lines.join('\r\n'));
	await upload(page, /^Choose a(nother)? file/, {
		name,
		mimeType: 'application/octet-stream',
		buffer,
	});
}

const row = (page: Page, name: string) => page.getByRole('checkbox', { name });

test.beforeEach(fixToday);

test('check 6: a row like an existing entry is flagged and unticked, and only the others are imported', async ({
	page,
}) => {
	const teen = new TestNotebook();
	teen.spend(450, { date: '2026-03-04', note: 'Lunch' });
	await openNotebook(page, teen.notebook, '/import');
	const statement = [
		'Date;Description;Amount',
		'04.03.2026;Lunch;-4,50',
		'05.03.2026;Bus;-2,00',
		'06.03.2026;Babysitting;20,00',
	];
	await choose(page, 'march.csv', statement);

	await expect(row(page, 'Lunch')).toContainText('Possible duplicate');
	await expect(row(page, 'Lunch')).not.toBeChecked();
	await expect(row(page, 'Bus')).toBeChecked();
	await button(page, 'Confirm').click();
	await expect(balance(page)).toHaveText('Balance€13.50');

	await page.goto('/import');
	await choose(page, 'march again.csv', statement);
	await expect(row(page, 'Bus')).toContainText('Already imported');
	await expect(button(page, 'Confirm')).toBeDisabled();
});

test('an OFX file under any name is imported with a category for the whole shop, and can be undone', async ({
	page,
}) => {
	await openNotebook(page, new TestNotebook().notebook, '/import');
	await choose(page, 'download.txt', [
		'OFXHEADER:100',
		'<OFX><STMTRS><CURDEF>EUR',
		'<STMTTRN><DTPOSTED>20260301000000[0:GMT]<TRNAMT>-4,50<NAME>KIOSK 12</STMTTRN>',
		'<STMTTRN><DTPOSTED>20260309<TRNAMT>-3,00<NAME>KIOSK 31</STMTTRN>',
		'</STMTRS></OFX>',
	]);
	await button(page, 'Category of KIOSK 12: Other').click();
	await page.getByRole('radio', { name: 'Snacks' }).click();
	await button(page, 'Change all').click();
	await expect(row(page, 'KIOSK 12')).toContainText('1 Mar 2026 · Snacks');
	await expect(row(page, 'KIOSK 31')).toContainText('Snacks');
	await button(page, 'Confirm').click();
	await expect(balance(page)).toHaveText('Balance−€7.50');

	await page.goto('/import');
	await button(page, 'Undo the import of download.txt').click();
	await button(page, 'Undo import').click();
	await expect(text(page, 'Past imports')).toBeHidden();
	await button(page, 'Back').click();
	await expect(balance(page)).toHaveText('Balance€0.00');
});

test('a QIF file asks about its dates and lists the row that it skips', async ({ page }) => {
	await openNotebook(page, new TestNotebook().notebook, '/import');
	await choose(page, 'card.qif', [
		'!Type:Bank',
		'D04/03/2026',
		'T-9.00',
		'PCinema',
		'^',
		'D04/03/2026',
		'Tabc',
		'PBakery',
	]);
	await expect(page.getByRole('radio', { name: '4 March 2026' })).toBeChecked();
	await page.getByRole('radio', { name: '3 April 2026' }).click();
	await expect(row(page, 'Cinema')).toContainText('3 Apr 2026');

	await button(page, 'Show').click();
	await expect(text(page, 'Line 6')).toBeVisible();
	await expect(text(page, 'Can’t read the amount')).toBeVisible();
	await button(page, 'Confirm').click();
	await expect(balance(page)).toHaveText('Balance−€9.00');
});

test('Show brings the unread rows into sight from under a small screen’s notices', async ({
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	const teen = new TestNotebook();
	teen.spend(450, { date: '2026-03-04' });
	await openNotebook(page, teen.notebook, '/import');
	await choose(page, 'march.csv', [
		'Date,Description,Amount',
		'2026-03-04,Lunch,-4.50',
		'2026-03-05,Bus,-2.00',
		'2026-03-06,Tips,20.00',
		'2026-03-07,Kiosk,abc',
	]);
	await button(page, 'Show').click();
	await expect(text(page, 'Can’t read the amount')).toBeInViewport({ ratio: 1 });
	await expect(page.getByRole('radio', { name: 'All 3' })).toBeInViewport({ ratio: 1 });
});

test('a category is made from the preview, and a later correction is offered to the whole shop', async ({
	page,
}) => {
	await openNotebook(page, new TestNotebook().notebook, '/import');
	await choose(page, 'rent.csv', [
		'Date,Description,Amount',
		'2026-03-01,J MURPHY,-450',
		'2026-04-01,J MURPHY,-460',
		'2026-04-02,Wages,1000',
	]);
	await button(page, 'Category of J MURPHY: Other').first().click();
	await button(page, 'New category').click();
	await page.getByRole('textbox', { name: 'Name' }).fill('Rent');
	await button(page, 'Save').click();
	await button(page, 'Change all').click();
	await expect(button(page, 'Category of J MURPHY: Rent')).toHaveCount(2);
	await button(page, 'Confirm').click();

	await openTab(page, 'Transactions');
	await button(page, /^J MURPHY Rent.*450/).click();
	await page.getByRole('radio', { name: 'Food' }).click();
	await button(page, 'Save').click();
	await expect(page.getByRole('dialog')).toContainText('It has 1 more entry in Rent.');
	await button(page, 'Change all').click();
	await expect(button(page, /^J MURPHY Food/)).toHaveCount(2);
	await button(page, 'Undo').click();
	await expect(button(page, /^J MURPHY Rent/)).toHaveCount(2);
});

test("a wallet's own words are asked about, and the answers change what is imported", async ({
	page,
}) => {
	await openNotebook(page, new TestNotebook().notebook, '/import');
	await choose(page, 'wallet.csv', [
		'Date,Description,Amount,Type,Status',
		'2026-03-04,Kiosk,4.50,Purchase,Completed',
		'2026-03-05,Station,20.00,Load,Completed',
		'2026-03-06,Gym,9.00,Purchase,Held',
	]);
	await expect(page.getByRole('radio', { name: 'Money in · €20.00' })).toBeChecked();
	const held = page.getByRole('radiogroup', { name: /Status: Held/ });
	await held.getByRole('radio', { name: 'Leave out' }).click();
	await expect(held.getByRole('radio', { name: 'Leave out' })).toBeChecked();
	await button(page, 'Confirm').click();
	await expect(balance(page)).toHaveText('Balance€15.50');
});
