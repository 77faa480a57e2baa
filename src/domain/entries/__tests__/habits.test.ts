import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { setCategoryArchived } from '../../categories';
import { categoriesByUse, completeNote, favourites } from '../habits';

test('the most used category comes first, and an archived one not at all', () => {
	const teen = new TestNotebook();
	teen.spend(100, { categoryId: teen.category('school') });
	teen.run(setCategoryArchived(teen.category('food'), true));
	expect(
		categoriesByUse(teen.notebook, 'spend')
			.slice(0, 2)
			.map(({ preset }) => preset)
	).toEqual(['school', 'transport']);
});

test('"Again" skips one-offs, and never shares what was once kept private', () => {
	const teen = new TestNotebook();
	teen.spend(999);
	teen.spend(180, { note: 'Bus', shared: false });
	teen.spend(180, { note: 'bus' });
	expect(favourites(teen.notebook)).toMatchObject([{ amountMinor: 180, shared: false }]);
});

test('notes complete from the start of any word, once each', () => {
	const teen = new TestNotebook();
	for (const note of ['Café', 'Corner café', 'café', 'Decaf', 'caf']) teen.spend(100, { note });
	teen.earn(100, { note: 'Café shift' });
	expect(completeNote(teen.notebook.entries, 'spend', 'CAF')).toEqual(['café', 'Corner café']);
});
