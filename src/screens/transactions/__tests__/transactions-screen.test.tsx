import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SwipeToDelete } from '@/src/components/entries/swipe-to-delete';
import { countMoney } from '@/src/domain/entries/counts';
import { answerPledge } from '@/src/domain/family/pledges';
import { PALETTES } from '@/src/theme/colours';
import { LookContext } from '@/src/theme/look';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

async function swipe(translationX: number) {
	await act(async () =>
		fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
			{ state: State.BEGAN },
			{ state: State.ACTIVE },
			{ translationX },
			{ state: State.END, translationX, velocityX: 0 },
		])
	);
}

/** Long enough for a row or a sheet to finish sliding. */
const comeToRest = () => act(() => new Promise((resolve) => setTimeout(resolve, 400)));

function openLunch() {
	const teen = new TestNotebook();
	teen.spend(450, { note: 'Lunch', shared: false });
	return openApp({ notebook: teen.notebook, url: '/transactions' });
}

test('a swipe deletes, and Undo brings the entry back', async () => {
	const { store } = await openLunch();
	await swipe(-400);
	await comeToRest();
	await screen.findByText('No entries yet');
	await tap('Undo');
	await comeToRest();
	expect(store.notebook!.entries.all()).toMatchObject([{ note: 'Lunch' }]);
});

test('a screen reader can delete without the gesture', async () => {
	const { store } = await openLunch();
	fireEvent(await screen.findByRole('button', { name: /Lunch/ }), 'accessibilityAction', {
		nativeEvent: { actionName: 'delete' },
	});
	await settle();
	expect(store.notebook!.entries.size).toBe(0);
});

test('adding a private entry again keeps it private, though nobody alone sees the mark', async () => {
	const { store } = await openLunch();
	fireEvent(await screen.findByRole('button', { name: /Lunch/ }), 'longPress');
	await tap('Add again today');
	await comeToRest();
	expect(store.notebook!.entries.all()).toMatchObject([{ shared: false }, { shared: false }]);
	expect(screen.queryByText('Private')).toBeNull();
});

test('a child’s rows mark what is private, and name a goal and who gave to it', async () => {
	const teen = new TestNotebook();
	teen.spend(800, { note: 'Present', shared: false });
	const from = { profileId: randomUUID(), displayName: 'Grandma' };
	teen.run(
		answerPledge(
			{ id: randomUUID(), goalId: teen.goal(10_000), amountMinor: 2000, from },
			'received'
		)
	);
	await openApp({
		notebook: { ...teen.notebook, membership: { role: 'child' } },
		url: '/transactions',
	});

	const rows = await screen.findAllByRole('button', { name: /€/ });
	expect(rows[0]).toHaveTextContent('HeadphonesGiftsFrom Grandma+€20.00');
	expect(rows[1]).toHaveTextContent('PresentFoodPrivate−€8.00');
});

test('a count says what was counted and stays out of the total', async () => {
	const teen = new TestNotebook();
	teen.run(countMoney(randomUUID(), 8000));
	teen.spend(450);
	await openApp({ notebook: teen.notebook, url: '/transactions?month=2027-01' });
	expect(await screen.findByText('Counted €80.00')).toBeOnTheScreen();
	expect(screen.getByTestId('filtered-total')).toHaveTextContent('2 entries−€4.50');
});

describe('a swiped row', () => {
	const onDelete = jest.fn(async () => false);
	const row = (id: string, rightToLeft = false) => (
		<LookContext
			value={{ scheme: 'light', colours: PALETTES.light, script: 'latin', rightToLeft }}
		>
			<SwipeToDelete id={id} onDelete={onDelete}>
				{(swiping) => <Text>{swiping ? 'swiping' : 'resting'}</Text>}
			</SwipeToDelete>
		</LookContext>
	);
	beforeEach(() => onDelete.mockClear());

	test('goes the other way in a right-to-left language, and comes back if deleting fails', async () => {
		render(row('lunch', true));
		await swipe(-400);
		await screen.findByText('resting');
		expect(onDelete).not.toHaveBeenCalled();

		await swipe(400);
		await waitFor(() => expect(onDelete).toHaveBeenCalledWith('lunch'));
		await screen.findByText('resting');
	});

	test('does not delete the entry that it is recycled for', async () => {
		jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
		render(row('lunch'));
		await swipe(-400);
		expect(screen.getByText('swiping')).toBeOnTheScreen();
		screen.rerender(row('bus'));
		await act(() => jest.advanceTimersByTimeAsync(1000));
		jest.useRealTimers();

		expect(screen.getByText('resting')).toBeOnTheScreen();
		expect(onDelete).not.toHaveBeenCalled();
	});
});
