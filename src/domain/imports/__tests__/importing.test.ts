import { createHash, randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { finish } from '@/src/work/steps';
import { TestNotebook } from '@/test/test-notebook';

import { deleteCategory } from '../../categories';
import { countMoney } from '../../entries/counts';
import { notebookToData } from '../../notebook/notebook';
import { notebookDataSchema } from '../../notebook/schema';
import { confirmImport, undoImport } from '../actions';
import { fileCategories } from '../file-categories';
import { importHashes } from '../import-hash';
import { changeRows, reviewRows, sameShop, tickedTotals, type ReviewRow } from '../review';
import { importedAlike, moveAlike } from '../shop-entries';
import type { StatementRow } from '../statement-row';

let book: TestNotebook;
beforeEach(() => {
	book = new TestNotebook();
});

const sha256 = async (text: string) => createHash('sha256').update(text).digest('base64');

async function review(...rows: (string | Partial<StatementRow>)[]) {
	const payments = rows.map((row, index) => ({
		line: index + 2,
		date: '2026-03-01',
		amountMinor: -200,
		description: 'Bus',
		...(typeof row === 'string' ? { description: row } : row),
	}));
	const hashes = await importHashes(payments, sha256, async () => {});
	const named = fileCategories(book.notebook, payments, ({ preset }) => preset ?? '', false);
	return finish(reviewRows(book.notebook, payments, hashes, named));
}

function confirm(rows: ReviewRow[], id: string = randomUUID()) {
	const file = { format: 'csv', fileName: 'march.csv', rowCount: rows.length } as const;
	book.run(confirmImport({ ...file, id, rows, shared: true, newCategories: [] }));
	return id;
}

const presets = (rows: ReviewRow[]) =>
	rows.map((row) => book.notebook.categories.get(row.categoryId)?.preset);

describe('duplicates', () => {
	it('are possible within two days of the same amount and direction, and start unticked', async () => {
		const id = book.spend(200, { date: '2026-03-01' });
		const days = ['02-26', '02-27', '03-01', '03-02', '03-03', '03-04'];
		const rows = await review(...days.map((day) => ({ date: `2026-${day}` })), {
			amountMinor: 200,
		});
		expect(rows.map((row) => row.ticked)).toEqual([
			true,
			false,
			false,
			false,
			false,
			true,
			true,
		]);
		expect(rows[2]?.duplicate).toMatchObject({ kind: 'possible', entry: { id } });
		expect(tickedTotals(rows)).toEqual({ count: 3, inMinor: 200, outMinor: 400 });
	});

	it('are never rows of the same file, until that file comes again', async () => {
		confirm(await review('Bus', 'Bus'));
		expect(book.notebook.entries.size).toBe(2);
		const again = await review('Bus', ' BUS.');
		expect(again.map((row) => row.duplicate?.kind)).toEqual(['imported', 'imported']);
	});

	it('are still known after the entry was edited', async () => {
		confirm(await review('Bus'));
		book.edit(book.notebook.entries.all()[0]!.id, {
			date: '2026-09-09',
			amountMinor: 1,
			note: 'Tram',
		});
		expect((await review('Bus'))[0]?.duplicate).toEqual({ kind: 'imported' });
	});

	it('go by a hash that stays the same in every release', async () => {
		const [row] = await review('Café · No. 5');
		expect(row?.hash).toBe((await sha256('2026-03-01|-200|cafeno5')).slice(0, 16));
	});
});

describe('the category', () => {
	const choose = (rows: ReviewRow[], preset: 'food' | 'transport' | 'other', index = 0) =>
		changeRows(rows, [rows[index]!], { categoryId: book.category(preset), chosen: true });

	it('is learned from a typed note, for the same direction only', async () => {
		book.spend(900, { note: 'Pizza with Sam' });
		const rows = await review("DOMINO'S PIZZA 0042", 'Bus with a view', {
			description: 'Pizza',
			amountMinor: 500,
		});
		expect(presets(rows)).toEqual(['food', 'other', 'other']);
	});

	it('is learned from a choice for that shop, and not for its town or the words around it', async () => {
		confirm(choose(await review('Card payment TESCO STORES 3297 LONDON'), 'food'));
		const rows = await review('TESCO EXPRESS 12 LEEDS', 'Card payment ODEON 3297 LONDON');
		expect(presets(rows)).toEqual(['food', 'other']);
	});

	it('sees past a phrase that the bank puts on every row', async () => {
		const shops = ['Rimi', 'Bolt', 'Apollo', 'Selver', 'Wolt', 'Elron'].map(
			(shop) => `Kaardimakse eesti ${shop}`
		);
		confirm(choose(await review(...shops), 'food'));
		expect(presets(await review(...shops)).slice(0, 2)).toEqual(['food', 'other']);
	});

	it('tells apart two services of one brand', async () => {
		confirm(choose(choose(await review('UBER EATS', 'UBER TRIP'), 'food'), 'transport', 1));
		expect(presets(await review('Uber *Trip 77', 'Uber *Eats 78'))).toEqual([
			'transport',
			'food',
		]);
	});

	it('follows the latest correction, whether to an entry or back to Other', async () => {
		confirm(choose(await review('H&M 0412'), 'food'));
		book.edit(book.notebook.entries.all()[0]!.id, { categoryId: book.category('clothes') });
		const next = await review({ description: 'H&M 0977', amountMinor: -1500 });
		expect(presets(next)).toEqual(['clothes']);
		confirm(choose(next, 'other'));
		expect(presets(await review('H&M'))).toEqual(['other']);
	});

	it('is never one that has been deleted', async () => {
		const rows = choose(await review('Kiosk'), 'food');
		book.run(deleteCategory(book.category('food')));
		confirm(rows);
		expect(book.notebook.entries.all()[0]?.categoryId).toBe(book.category('other'));
		expect(presets(await review('Kiosk'))).toEqual(['other']);
	});

	it("is the bank's own only where nothing was learned", async () => {
		book.spend(900, { note: 'Kiosk' });
		const rows = await review(
			{ description: 'Kiosk', category: 'Games' },
			{ category: 'Transport' },
			{ category: 'Travel' }
		);
		expect(presets(rows)).toEqual(['food', 'transport', 'other']);
	});

	it("is offered for the shop's other rows of the same direction", async () => {
		const rows = await review(
			'Kiosk 1',
			'KIOSK 22',
			'Bus',
			{ description: 'Kiosk', amountMinor: 100 },
			'',
			''
		);
		expect(sameShop(rows, rows[0]!, book.category('food'))).toEqual([rows[1]]);
		expect(sameShop(rows, rows[4]!, book.category('food'))).toEqual([]);
	});
});

describe('confirming', () => {
	it('imports only the ticked rows, once, as records that a backup accepts', async () => {
		book.spend(200, { date: '2026-03-01', note: 'Bus' });
		const rows = await review('Bus', { description: '', amountMinor: 2000 });
		confirm(rows, confirm(rows));
		expect(book.notebook.entries.balanceMinor).toBe(1800);
		expect(book.notebook.importBatches.all()).toMatchObject([
			{ rowCount: 2, importedCount: 1 },
		]);
		expect(notebookDataSchema.safeParse(notebookToData(book.notebook)).error).toBeUndefined();
	});

	it('leaves a later count true', async () => {
		book.run(countMoney(randomUUID(), 50000));
		confirm(await review('Bus'));
		expect(book.notebook.entries.balanceMinor).toBe(50000);
	});

	it('does not take a row of the count’s own day off the counted money again', async () => {
		book.run(countMoney(randomUUID(), 50000));
		book.spend(450);
		confirm(await review({ date: book.today }));
		expect(book.notebook.entries.balanceMinor).toBe(49550);
	});

	it('lets a later correction reach the shop’s imported entries in that category, and no others', async () => {
		const refund = { description: 'POS KIOSK 12', amountMinor: 200 };
		confirm(await review('POS KIOSK 12', 'KIOSK 31', 'BAKERY 12', refund));
		book.spend(300, { note: 'Kiosk', categoryId: book.category('other') });
		const corrected = book.notebook.entries.all().find(({ note }) => note === 'KIOSK 31')!;
		const snacks = book.category('snacks');
		book.run(moveAlike(corrected, snacks));

		const { entries } = book.notebook;
		expect(entries.all().filter(({ categoryId }) => categoryId === snacks)).toMatchObject([
			{ note: 'POS KIOSK 12', type: 'spend' },
		]);
		expect(importedAlike(entries, corrected)).toEqual([]);
	});

	it('can be undone, which leaves other entries and lets the file in again', async () => {
		book.spend(450);
		const first = confirm(await review('Bus'));
		confirm(await review({ amountMinor: -300 }));
		book.run(undoImport(first));
		expect([book.notebook.entries.balanceMinor, book.notebook.importBatches.size]).toEqual([
			-750, 1,
		]);
		expect((await review('Bus'))[0]?.ticked).toBe(true);
	});
});
