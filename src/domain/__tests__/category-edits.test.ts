import { describe, expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { presetCategory, setCategoryArchived } from '../categories';
import { leastUsedColour, nameToStore, replacementsFor, twinOf } from '../category-edits';

const nameOf = ({ name, preset }: { name?: string; preset?: string }) => name ?? preset!;
const { notebook } = new TestNotebook();
const all = notebook.categories.all();
const food = presetCategory(notebook, 'food');

describe('the stored name', () => {
	test('saving a default unchanged does not pin it to one language', () => {
		expect(nameToStore(' food ', food, nameOf)).toBeUndefined();
	});

	test('a new name is kept, and typing the default name again follows the language again', () => {
		expect(nameToStore(' Grub ', food, nameOf)).toBe('Grub');
		expect(nameToStore('food', { ...food, name: 'Grub' }, nameOf)).toBeUndefined();
	});

	test('a category of one’s own never loses its name', () => {
		expect(nameToStore('food', undefined, nameOf)).toBe('food');
		expect(nameToStore('Pets', { ...food, preset: undefined, name: 'Pets' }, nameOf)).toBe(
			'Pets'
		);
	});
});

describe('twins', () => {
	test('case and spaces do not hide one', () => {
		expect(twinOf(all, { id: 'new', name: ' FOOD ', kind: 'both' }, nameOf)).toBe(food);
	});

	test('spending and income may each have the same name', () => {
		expect(twinOf(all, { id: 'new', name: 'food', kind: 'income' }, nameOf)).toBeUndefined();
	});

	test('one that a change of language made does not block editing', () => {
		const own = { ...food, id: 'own', preset: undefined, name: 'food' };
		expect(twinOf([...all, own], own, nameOf)).toBeUndefined();
	});
});

test('entries are not offered a replacement that is archived or of the wrong kind', () => {
	const teen = new TestNotebook();
	const gifts = teen.category('gifts');
	const offered = () => replacementsFor(teen.notebook, gifts).map(({ preset }) => preset);
	teen.run(setCategoryArchived(teen.category('selling'), true));

	teen.earn(500, { categoryId: gifts });
	expect(offered()).toEqual(['pocketMoney', 'work', 'other']);
	teen.spend(500, { categoryId: gifts });
	expect(offered()).toEqual(['other']);
});

test('a new category does not start in a colour that is taken while one is free', () => {
	expect(all.map(({ colour }) => colour)).not.toContain(leastUsedColour(all));
});
