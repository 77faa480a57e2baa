import { fireEvent, screen } from '@testing-library/react-native';

import { CATEGORY_COLOURS } from '@/src/domain/category-colours';
import type { CategoryPreset } from '@/src/domain/records';
import { openApp, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

async function edit(preset: CategoryPreset) {
	const teen = new TestNotebook();
	const id = teen.category(preset);
	const { store } = await openApp({ notebook: teen.notebook, url: `/categories/edit?id=${id}` });
	return () => store.notebook!.categories.get(id);
}

test('a new colour and limit do not stop a default from following the language', async () => {
	const stored = await edit('food');
	await tap('Teal', 'radio');
	fireEvent.changeText(screen.getByLabelText('Monthly limit'), '40,50');
	await tap('Save');
	expect(stored()).toMatchObject({
		name: undefined,
		colour: CATEGORY_COLOURS.teal.light,
		limitMinor: 4050,
	});
});

test('a taken name and a bad limit each get a message, and nothing is saved', async () => {
	const stored = await edit('food');
	const before = stored();
	fireEvent.changeText(screen.getByLabelText('Name'), 'games');
	fireEvent.changeText(screen.getByLabelText('Monthly limit'), '4.5.0');
	await tap('Save');
	expect(screen.getByText('You already have a category with this name')).toBeOnTheScreen();
	expect(screen.getByText('That doesn’t look like an amount')).toBeOnTheScreen();
	expect(stored()).toBe(before);
});

test('a new category called "Rent" does not get a star', async () => {
	const { store } = await openApp({
		notebook: new TestNotebook().notebook,
		url: '/categories/edit',
	});
	fireEvent.changeText(screen.getByLabelText('Name'), 'Rent');
	await tap('Save');
	expect(store.notebook!.categories.all()).toContainEqual(
		expect.objectContaining({ name: 'Rent', icon: 'key-round' })
	);
});

test('archiving does not drop what was typed', async () => {
	const stored = await edit('games');
	fireEvent.changeText(screen.getByLabelText('Name'), 'Old games');
	await tap(/^Archive/);
	expect(stored()).toMatchObject({ name: 'Old games', archived: true });
});

test('"Other" offers neither deleting nor archiving', async () => {
	await edit('other');
	expect(screen.getByText(/can’t be deleted/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /Delete|Archive/ })).toBeNull();
});
