import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { chooseHistory, giveUpSeat } from '@/src/domain/family/membership';
import { archiveGoal } from '@/src/domain/goals/actions';
import { UNREAD_SEAT } from '@/src/sync/state';
import { seatAsChild } from '@/test/family/seat';
import { openApp, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const member = (displayName, role, id = randomUUID()) => ({ id, role, displayName });

const pledge = (goalId, amountMinor) => ({
	id: randomUUID(),
	goalId,
	amountMinor,
	state: 'promised',
	from: { profileId: randomUUID(), displayName: 'Grandma' },
});

/** She joined a week ago, with "From today". */
function mia() {
	const teen = new TestNotebook('2027-01-01');
	teen.run(seatAsChild('fromJoin'));
	teen.today = '2027-01-08';
	return teen;
}

async function open(
	teen,
	url,
	{ joinedLater = [], pledges = [], connection = 'online', ...state } = {}
) {
	const runtime = await openApp({ notebook: teen.notebook, url });
	const me = member('Mia', 'child', teen.notebook.membership?.memberId);
	const view = { me, members: [member('Alex', 'parent'), me, ...joinedLater], pledges };
	await act(async () =>
		runtime.family.state.setState({ ...state, seat: { ...UNREAD_SEAT, connection, view } })
	);
	return runtime;
}

test('Home says when the family’s copy is full, and leads to the choice that makes room', async () => {
	const teen = mia();
	teen.run(({ sharing }) => ({ set: { sharing: { ...sharing, full: true } } }));
	await open(teen, '/');
	await tap(/new entries aren’t shared/);

	expect(await screen.findByRole('radio', { name: /From today/ })).toBeOnTheScreen();
});

test('the parents’ screen says where the shared history starts', async () => {
	await open(mia(), '/sharing/preview');

	expect(await screen.findByText(/^Nothing before 1 January/)).toBeOnTheScreen();
});

describe('the privacy chip', () => {
	test('is not offered to someone who uses the app alone', async () => {
		await openApp({ notebook: new TestNotebook().notebook, url: '/entry' });
		expect(screen.getByText('Today')).toBeOnTheScreen();
		expect(screen.queryByText('Shared')).toBeNull();
	});

	test('does not say "Shared" of a date that the history hides, and can still make it private', async () => {
		const teen = mia();
		const id = teen.spend(4_00, { date: '2026-12-31' });
		const { store } = await open(teen, `/entry?id=${id}`);
		expect(screen.getByText(/older than the history you share/)).toBeOnTheScreen();
		await tap('Not shared');
		await tap('Save');

		expect(store.notebook.entries.get(id).shared).toBe(false);
	});

	test('knows that "Nothing past" hides this morning’s entry', async () => {
		const teen = mia();
		const id = teen.spend(4_00);
		teen.run(chooseHistory('none'));
		await open(teen, `/entry?id=${id}`);
		expect(screen.getByText('Not shared')).toBeOnTheScreen();
	});

	test('keeps a purchase private, after saying that the visible goal still moves', async () => {
		const teen = mia();
		const goalId = teen.goal(100_00, { visibleToFamily: true });
		teen.deposit(goalId, 100_00);
		const { store } = await open(teen, `/goals/bought?goal=${goalId}`);
		await tap('Shared');
		expect(screen.getByText(/still see the total of “Headphones” change/)).toBeOnTheScreen();
		await tap('I bought it');

		expect(store.notebook.entries.all()).toMatchObject([{ goalId, shared: false }]);
	});
});

describe('sharing', () => {
	test('last week’s "From today" is shown as a date, and choosing it again asks before deleting', async () => {
		const teen = mia();
		for (const date of ['2026-12-20', '2027-01-02', '2027-01-03', teen.today])
			teen.spend(1_00, { date });
		const { store } = await open(teen, '/sharing');
		expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
			/Since 1 Jan.*They see 3 entries/
		);

		await tap(/^From today/, 'radio');
		expect(screen.getByText(/^Their copies of 2 entries will be deleted/)).toBeOnTheScreen();
		await tap('Cancel');
		expect(store.notebook.sharing.scope.from).toBe('2027-01-01');
		await tap(/^From today/, 'radio');
		await tap('Share less');
		expect(store.notebook.sharing.scope.from).toBe(teen.today);
	});

	test('an archived goal that parents still see can be hidden', async () => {
		const teen = mia();
		const goalId = teen.goal(100_00, { visibleToFamily: true });
		teen.run(archiveGoal(goalId));
		const { store } = await open(teen, '/sharing');
		await tap('Headphones', 'switch');

		expect(store.notebook.goals.get(goalId).visibleToFamily).toBe(false);
		expect(screen.getByRole('switch', { name: 'Headphones' })).not.toBeChecked();
	});

	test('narrowing offline does not pretend that the copies are gone', async () => {
		const teen = mia();
		teen.run(chooseHistory('none'));
		await open(teen, '/sharing/preview', { connection: 'offline' });
		expect(await screen.findByText(/keep their old copies/)).toBeOnTheScreen();
	});

	test('a review that is tapped through loses nothing and shares nothing more', async () => {
		const restoreReview = {
			newer: { entries: 3, goals: 0 },
			unshared: { entries: 1, goals: 1 },
		};
		const { family } = await open(mia(), '/', { restoreReview });
		const run = jest.spyOn(family, 'run').mockResolvedValue({ ok: true });
		await tap('Review');
		await tap('Resume sharing');

		expect(run).toHaveBeenCalledWith('finishRestore', {
			bringBackNewer: true,
			shareUnshared: false,
		});
	});

	test('losing the seat closes its screens, and Home says why until that is dismissed', async () => {
		const { store } = await open(mia(), '/sharing/members');
		expect(await screen.findByText('Alex')).toBeOnTheScreen();
		await act(() => store.commit(giveUpSeat('lost')));

		expect(await screen.findByText('This phone is no longer in the family')).toBeOnTheScreen();
		await tap('Close');
		expect(store.notebook.lostSeat).toBeNull();
	});

	test('only an adult who joined later is announced, and only once', async () => {
		await open(mia(), '/', {
			joinedLater: [member('Leo', 'child'), member('Robin', 'parent')],
		});
		expect(screen.getByText(/ joined as /)).toHaveTextContent(/^Robin joined as a parent/);
		await tap('Close');
		expect(screen.queryByText(/ joined as /)).toBeNull();
	});
});

describe('pledges', () => {
	test('a double tap on "I got it" does not answer the next one too', async () => {
		const teen = mia();
		const goalId = teen.goal(100_00, { visibleToFamily: true });
		const { store } = await open(teen, '/goals', {
			pledges: [pledge(goalId, 20_00), pledge(goalId, 5_00)],
		});
		await screen.findAllByText('I got it');
		jest.useFakeTimers();
		for (let taps = 0; taps < 2; taps++) {
			fireEvent.press(screen.getAllByText('I got it')[0]);
			await act(() => jest.advanceTimersByTimeAsync(200));
		}
		jest.useRealTimers();

		expect(store.notebook.entries.all()).toMatchObject([{ amountMinor: 20_00, goalId }]);
	});

	test('"Not yet" takes the hint off Home and adds no money', async () => {
		const teen = mia();
		const { store } = await open(teen, '/', { pledges: [pledge(teen.goal(100_00), 20_00)] });
		await tap('Grandma promised €20');
		await tap('Not yet');
		await tap('Home', 'tab');

		expect(screen.queryByText('Grandma promised €20')).toBeNull();
		expect(store.notebook.entries.size).toBe(0);
	});

	test('one for a goal that was deleted can still be received', async () => {
		const { store } = await open(mia(), '/goals', { pledges: [pledge(randomUUID(), 20_00)] });
		await tap('I got it');
		expect(store.notebook.entries.balanceMinor).toBe(20_00);
	});
});
