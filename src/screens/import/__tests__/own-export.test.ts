import fc from 'fast-check';
import { expect, it } from 'vitest';

import { saveCategory } from '@/src/domain/categories';
import { countMoney } from '@/src/domain/entries/counts';
import { confirmImport } from '@/src/domain/imports/actions';
import { signedAmount } from '@/src/domain/notebook/ledger';
import { writeCsv } from '@/src/formats/exports/csv';
import { createFormats } from '@/src/i18n/formats';
import { LANGUAGE_TAGS, localeOf, type Language } from '@/src/i18n/languages';
import { categoryName } from '@/src/i18n/names';
import { createTranslator } from '@/src/i18n/translator';
import { finish } from '@/src/work/steps';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

import { planOf, previewDocument } from '../prepare-preview';

const { newId, sha256 } = testServices().device;

/** Exports a notebook, imports the file into an empty one, and compares them. */
async function expectWholeAfterImport(source: TestNotebook, language: Language, region?: string) {
	const { t } = await createTranslator(language);
	const { today, notebook } = source;
	const formats = createFormats(localeOf(language, region), 'EUR', today);
	const range = { from: '1970-01-01', to: '2099-12-31' };
	const bytes = Buffer.from(finish(writeCsv({ notebook, range, t, formats })));

	const copy = new TestNotebook(today);
	const preview = await previewDocument(
		{ name: 'kelumo.csv', size: bytes.length, read: async () => bytes },
		{
			notebook: copy.notebook,
			today,
			dateOrder: 'dmy',
			categoryName: (category) => categoryName(t, category),
			digest: sha256,
			pause: async () => {},
		}
	);
	if (typeof preview === 'string') throw new Error(`Refused: ${preview}`);
	copy.run(confirmImport(planOf(preview, newId(), true)));

	const contents = ({ notebook: { entries, categories } }: TestNotebook) =>
		entries
			.all()
			.map((entry) =>
				JSON.stringify([
					entry.date,
					signedAmount(entry),
					entry.note,
					categoryName(t, categories.get(entry.categoryId)),
					entry.source === 'adjustment',
				])
			)
			.sort();
	// A failure here most likely means a word for "Category" that header-words.ts doesn't have.
	expect(preview.statement).toMatchObject({ isOwnExport: true, questions: [], skipped: [] });
	expect(contents(copy)).toEqual(contents(source));
}

function awkwardNotebook() {
	const teen = new TestNotebook('2026-03-04');
	teen.run(countMoney(newId(), 8000));
	teen.today = '2027-01-08';
	const categoryId = newId();
	teen.run(
		saveCategory({
			id: categoryId,
			name: '=Cats; dogs',
			icon: 'cat',
			colour: '#BF4417',
			kind: 'spend',
		})
	);
	const notes = [
		'Opening balance',
		'=1+1',
		"'-5",
		'"Zoë", a;b',
		'two\nlines,  two spaces',
		'12.50',
		'Pending',
		'شاي 🍵',
		undefined,
	];
	for (const note of notes) teen.spend(450, { note });
	teen.spend(100_000_000, { categoryId, date: '2027-06-01' });
	teen.earn(123_400, { goalId: teen.goal(500_000) });
	return teen;
}

it.each(LANGUAGE_TAGS)('imports back whole in %s', async (language) => {
	await expectWholeAfterImport(awkwardNotebook(), language);
	await expectWholeAfterImport(awkwardNotebook(), language, 'CH');
});

it('does not take an export of income alone for spending, whatever its notes say', async () => {
	const notes = fc.array(fc.string({ unit: 'grapheme-ascii' }), { minLength: 1 });
	await fc.assert(
		fc.asyncProperty(notes, fc.constantFrom<Language>('en', 'de'), (texts, language) => {
			const teen = new TestNotebook();
			for (const note of texts) teen.earn(1000, { note });
			return expectWholeAfterImport(teen, language);
		})
	);
});
