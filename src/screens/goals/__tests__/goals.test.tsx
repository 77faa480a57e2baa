import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { PHOTO_FOLDER, photoPath } from '@/src/db/photos';
import { takeSeat } from '@/src/domain/family/membership';
import { buyGoal, saveGoal } from '@/src/domain/goals/actions';
import { memoryFiles } from '@/test/memory-files';
import { openApp, settle, tap, type } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const photo = { uri: 'file:///cache/small.jpg', bytes: new Uint8Array([255, 216, 255]) };

async function openNewGoal(services = {}, teen = new TestNotebook()) {
	const runtime = await openApp({ notebook: teen.notebook, url: '/goals', services });
	await tap('New goal');
	type('Name', 'New bike');
	type('Target amount', '350,50');
	return runtime;
}

test('a double tap on Save makes one goal, hidden, with the icon that its name suggests', async () => {
	const { store } = await openNewGoal();
	expect(screen.queryByText('Visible to family')).toBeNull();
	const save = screen.getByRole('button', { name: 'Save' });
	fireEvent.press(save);
	fireEvent.press(save);
	await settle();

	expect(store.notebook!.goals.all()).toMatchObject([
		{
			name: 'New bike',
			targetMinor: 350_50,
			icon: 'bike',
			visibleToFamily: false,
			deadline: undefined,
		},
	]);
});

test('a name that is too long and a target of nothing are each refused beside their field', async () => {
	const { store } = await openNewGoal();
	type('Name', 'x'.repeat(61));
	type('Target amount', '0');
	await tap('Save');

	expect(screen.getByText('Too long: 61 of 60 characters')).toBeOnTheScreen();
	expect(screen.getByText('The amount must be more than 0')).toBeOnTheScreen();
	expect(store.notebook!.goals.size).toBe(0);
});

test('“Visible to family” starts off and names the grown-ups, not the siblings', async () => {
	const teen = new TestNotebook();
	teen.run(
		takeSeat(
			{ familyId: randomUUID(), memberId: randomUUID(), role: 'child' },
			{
				scope: { history: 'all' },
				phase: 'live',
				accepted: randomUUID(),
				unanswered: [],
				knownAdults: [],
			}
		)
	);
	const { family } = await openApp({ notebook: teen.notebook, url: '/goals/edit' });
	const members = [
		{ role: 'parent', displayName: 'Dad' },
		{ role: 'child', displayName: 'Brother' },
		{ role: 'relative', displayName: 'Grandma' },
	];
	act(() =>
		family.state.setState(({ seat }) => ({ seat: { ...seat, view: { members, pledges: [] } } }))
	);

	expect(screen.getByRole('switch', { name: /Visible to family/ })).not.toBeChecked();
	expect(screen.getByText(/Right now that’s: Dad, Grandma$/)).toBeOnTheScreen();
});

test('a photo that a full disk refuses saves no goal, and is stored on the next try', async () => {
	const files = memoryFiles();
	const { store } = await openNewGoal({ files, photos: { pick: async () => photo } });
	await tap('Photo');
	expect(await files.list(PHOTO_FOLDER)).toEqual([]);
	jest.spyOn(files, 'create').mockRejectedValueOnce(new Error('No space left on device'));
	await tap('Save');
	expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
	expect(store.notebook!.goals.size).toBe(0);

	await tap('Save');
	const [goal] = store.notebook!.goals.all();
	expect(await files.readBytes(photoPath(goal!.photoId!))).toEqual(photo.bytes);
});

test('renaming is not blocked by a past deadline, and keeps a photo saved elsewhere meanwhile', async () => {
	const teen = new TestNotebook();
	const id = teen.goal(100_00, { deadline: '2026-12-24', photoId: randomUUID() });
	const { store } = await openApp({ notebook: teen.notebook, url: `/goals/edit?id=${id}` });
	type('Name', 'Speaker');
	const photoId = randomUUID();
	await act(() => store.commit(saveGoal({ ...teen.notebook.goals.get(id)!, photoId })));
	await tap('Save');

	expect(store.notebook!.goals.get(id)).toMatchObject({
		name: 'Speaker',
		icon: 'headphones',
		deadline: '2026-12-24',
		photoId,
	});
});

test('a withdrawal of more than is saved is refused, not quietly cut', async () => {
	const teen = new TestNotebook();
	const id = teen.goal(100_00);
	teen.deposit(id, 7_50);
	const { store } = await openApp({ notebook: teen.notebook, url: `/goals/${id}` });
	for (const name of ['Withdraw', '8', 'Withdraw']) await tap(name);
	expect(screen.getByText('The most you can enter is €7.50')).toBeOnTheScreen();
	expect(store.notebook!.contributions.size).toBe(1);

	for (const name of ['All of it: €7.50', 'Withdraw']) await tap(name);
	expect(screen.getByTestId('goal-saved')).toHaveTextContent('€0of €100');
});

test('deleting a deposit asks before it shrinks a later withdrawal', async () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(100_00);
	const id = teen.deposit(goalId, 50_00);
	teen.withdraw(goalId, 40_00);
	const { store } = await openApp({
		notebook: teen.notebook,
		url: `/goals/contribution?id=${id}`,
	});
	for (const name of ['Delete', 'Delete']) await tap(name);
	expect(screen.getByText('A goal would go below zero')).toBeOnTheScreen();
	expect(store.notebook!.contributions.size).toBe(2);

	await tap('Continue');
	expect(store.notebook!.contributions.size).toBe(0);
});

test('“What if I save more?” steps in amounts that mean something in the currency', async () => {
	const teen = new TestNotebook('2027-01-08', 'VND');
	const id = teen.goal(5_000_000_00);
	await openApp({ notebook: teen.notebook, url: `/goals/${id}` });
	await tap('Save less');
	await tap('Save less');

	expect(screen.getByText('₫20,000 a week')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Save less' })).toBeDisabled();
});

test('buying the last goal does not fold it out of sight', async () => {
	const teen = new TestNotebook();
	const purchase = {
		id: randomUUID(),
		amountMinor: 20_00,
		categoryId: teen.category('other'),
		shared: true,
	};
	teen.run(buyGoal(teen.goal(20_00), purchase));
	await openApp({ notebook: teen.notebook, url: '/goals' });

	expect(screen.getByText('Headphones')).toBeOnTheScreen();
});
