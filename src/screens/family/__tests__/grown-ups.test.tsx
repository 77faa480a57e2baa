import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { takeSeat } from '@/src/domain/family/membership';
import { FamilyStore } from '@/src/store/family-store';
import { ensureNotebook, type Runtime } from '@/src/store/runtime';
import { UNREAD_SEAT, type SeatState } from '@/src/sync/state';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { sampleView } from '@/test/phone/sample-view';
import { TestNotebook } from '@/test/test-notebook';

import { redirectSystemPath } from '../../sign-in/system-path';

const { view, shared, childId, goalId, at } = sampleView();
const SEAT: SeatState = { ...UNREAD_SEAT, view, connection: 'online', readAt: at(12) };
const sitDown = takeSeat({ familyId: randomUUID(), memberId: view.me.id, role: 'parent' }, null);

const run = jest.spyOn(FamilyStore.prototype, 'run');
const sent = (command: string) =>
	run.mock.calls.flatMap(([name, ...input]) => (name === command ? [input] : []));
const replies = new Map<string, () => unknown>();
const refuse = (command: string, failure: string) =>
	replies.set(command, () => ({ ok: false, failure }));
const grant = (command: string, value: unknown) =>
	replies.set(command, () => ({ ok: true, value }));

beforeEach(() => {
	replies.clear();
	run.mockReset().mockImplementation(
		async (name) => (await replies.get(name)?.()) ?? { ok: true }
	);
});

async function openAsParent(url: string, seat: Partial<SeatState> = {}, services = {}) {
	const { notebook } = new TestNotebook().run(sitDown);
	const { family } = await openApp({ notebook, url, services });
	act(() =>
		family.state.setState({ seat: { ...SEAT, ...seat }, children: { [childId]: shared } })
	);
	await settle();
	return family;
}

describe('signing in', () => {
	const ask = jest.fn();

	async function openSignIn(options = {}): Promise<Runtime> {
		const services = { serverUrl: 'https://kelumo.example', signIn: { returnTo: 'app', ask } };
		const runtime = await openApp({ services, ...options });
		grant('beginSignIn', { proof: 'secret', nonce: 'ab12', authorizeUrl: '/authorize' });
		replies.set('signIn', async () => {
			await ensureNotebook(runtime);
			await runtime.store.commit(sitDown);
			runtime.family.state.setState({ seat: SEAT });
		});
		await tap(/^Create a family/);
		return runtime;
	}

	test('from Welcome, Apple’s button leads straight to the code, with no way back to sign-in', async () => {
		ask.mockResolvedValue({ idToken: 'a.b.c', givenName: 'Alex' });
		const { store } = await openSignIn();
		if (Platform.OS === 'ios')
			fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton));
		else await tap('Continue with Apple');
		await settle();

		expect(await screen.findByText('K7QM 4XWD')).toBeOnTheScreen();
		expect(sent('signIn')).toEqual([
			[
				{ provider: 'apple', proof: 'secret', idToken: 'a.b.c', displayName: 'Alex' },
				undefined,
			],
		]);
		expect(store.notebook!.profile.displayName).toBe('Alex');
		expect(router.canDismiss()).toBe(false);
	});

	test('from Settings it ends on the Family tab too', async () => {
		ask.mockResolvedValue({ idToken: 'a.b.c' });
		await openSignIn({ notebook: new TestNotebook().notebook, url: '/settings' });
		await tap('Continue with Google');

		expect(await screen.findByText('Valid for 5 h ·')).toBeOnTheScreen();
		expect(router.canDismiss()).toBe(false);
	});

	test('cancelling shows no error, a failure does, and neither ends onboarding', async () => {
		const { store } = await openSignIn();
		ask.mockResolvedValue('cancelled');
		await tap('Continue with Google');
		expect(screen.queryByRole('alert')).toBeNull();

		ask.mockRejectedValue(new Error('DEVELOPER_ERROR'));
		await tap('Continue with Google');
		expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/);
		expect(store.notebook).toBeUndefined();
	});

	test('the browser’s return does not move the router off the screen that waits for it', () => {
		const path = 'kelumo://signed-in#id_token=a.b.c';
		const link = 'https://kelumo.example/r/abc';
		expect(redirectSystemPath({ path, initial: false })).toBeNull();
		expect(redirectSystemPath({ path, initial: true })).toBe('/create-family');
		expect(redirectSystemPath({ path: link, initial: true })).toBe(link);
	});
});

describe('a parent', () => {
	test('coming back to the sign-in page leads to the family, not to advice on leaving it', async () => {
		await openAsParent('/create-family');

		expect(await screen.findByText('K7QM 4XWD')).toBeOnTheScreen();
	});

	test('Home shows each child in their own currency, and offers the parent no pocket money', async () => {
		await openAsParent('/');
		expect(screen.queryByText(/^(Set up|No entries yet)$/)).toBeNull();
		await tap(/−£4\.50/);

		expect(await screen.findByText('Lunch')).toBeOnTheScreen();
	});

	test('a code that has run out in an old copy is not offered for scanning', async () => {
		const joinCode = { ...view.joinCode!, expiresAt: at(10) };
		await openAsParent('/family', { view: { ...view, joinCode }, connection: 'offline' });
		refuse('renewCode', 'offline');
		await tap('New code');

		expect(screen.queryByText('K7QM 4XWD')).toBeNull();
		expect(screen.getByText(/This is the copy from/)).toBeOnTheScreen();
		expect(screen.getByText(/Check your internet/)).toBeOnTheScreen();
	});

	test('a dismissed share sheet does not lose the link or cost a second invitation', async () => {
		const shareText = jest.fn(async () => 'dismissed');
		await openAsParent('/family', {}, { shareSheet: { shareText } });
		grant('invite', { link: 'https://kelumo.example/r/abc', mailed: false });
		for (const name of ['Invite relative', 'Share link', 'Share link']) await tap(name);

		expect(sent('invite')).toHaveLength(1);
		expect(shareText).toHaveBeenNthCalledWith(
			2,
			expect.stringMatching(/ https:\/\/kelumo.example\/r\/abc$/)
		);
	});

	test('Child View is in the child’s currency, and a private deposit moves only the goal’s total', async () => {
		await openAsParent('/family');
		await tap(/Mia/);
		expect(await screen.findByText('£0.00')).toBeOnTheScreen();
		expect(screen.getAllByText('−£4.50')).toHaveLength(2);

		await tap('Goals', 'tab');
		expect(screen.getByText('£60 of £100')).toBeOnTheScreen();
		expect(screen.queryByText('Contributions')).toBeNull();
	});

	test('a child who joined since the kept copy is waited for, not taken for gone', async () => {
		const before = { ...view, members: [view.me], children: [] };
		const family = await openAsParent(`/child/${childId}`, {
			view: before,
			connection: 'connecting',
		});
		act(() => family.state.setState({ seat: SEAT }));

		expect(await screen.findByText('Lunch')).toBeOnTheScreen();
	});

	test('saving an untouched one-off does not pay it a second time', async () => {
		const plan = {
			mode: 'oneOff',
			period: 'weekly',
			amountMinor: 5_00,
			startDate: '2027-01-08',
		};
		const rules = [{ ...plan, id: randomUUID(), childId, origin: 'parent', updatedAt: 1 }];
		await openAsParent('/family', { view: { ...view, rules } });
		for (const name of [/Mia/, /^Pocket money/, 'Save']) await tap(name);

		expect(screen.getByText(/^1 payment is due/)).toBeOnTheScreen();
		expect(sent('setPocketMoney')).toEqual([]);
	});

	test('a rise is not previewed for a payday that has passed and keeps the old amount', async () => {
		const plan = {
			mode: 'regular',
			period: 'weekly',
			amountMinor: 5_00,
			startDate: '2027-01-04',
		};
		const rules = [{ ...plan, id: randomUUID(), childId, origin: 'parent', updatedAt: 1 }];
		await openAsParent(`/child/${childId}/pocket-money`, { view: { ...view, rules } });
		fireEvent.changeText(await screen.findByLabelText('Amount'), '7');

		expect(screen.getAllByText('+£7.00')).toHaveLength(3);
		expect(screen.queryByText('Added straight away')).toBeNull();
	});

	test('an extra that fails to save keeps its form, and trying again gives the same one', async () => {
		await openAsParent('/family');
		refuse('giveExtra', 'notSaved');
		for (const name of [/Mia/, 'Give extra', '5', 'Give extra']) await tap(name);
		replies.clear();
		await tap('Give extra');

		const [first, second] = sent('giveExtra');
		expect(first).toMatchObject([childId, { amountMinor: 5_00, date: '2027-01-08' }]);
		expect(second).toEqual(first);
	});

	test('a child who leaves while a form about them is open takes the parent back to Family', async () => {
		const family = await openAsParent('/family');
		for (const name of [/Mia/, 'Give extra', '5']) await tap(name);
		const alone = { ...view, members: [view.me], children: [] };
		act(() => family.state.setState({ seat: { ...SEAT, view: alone }, children: {} }));
		await settle();

		expect(screen.getByText('1 of 10')).toBeOnTheScreen();
	});
});

describe('a relative', () => {
	test('a link that could not be checked is not called expired, and joining needs a name but no notebook', async () => {
		refuse('previewInvitation', 'offline');
		const { store } = await openApp({ url: '/r/abc' });
		await screen.findByText(/^No connection/);
		grant('previewInvitation', { role: 'relative', parents: ['Alex'], seatOf: null });
		await tap('Try again');
		await tap('See their goals');
		expect(screen.getByRole('alert')).toHaveTextContent('This can’t be empty');

		fireEvent.changeText(screen.getByLabelText('Your name'), ' Grandma ');
		await tap('See their goals');
		expect(sent('joinAsRelative')).toEqual([['abc', 'Grandma']]);
		expect(store.notebook).toBeUndefined();
	});

	test('a declined promise says so, and one to a goal that has gone can still be cancelled', async () => {
		const pledge = { childId, currency: 'GBP', amountMinor: 20_00, createdAt: at(10) };
		const stranded = { ...pledge, id: randomUUID(), goalId: randomUUID(), state: 'promised' };
		const pledges = [stranded, { ...pledge, id: randomUUID(), goalId, state: 'declined' }];
		refuse('previewInvitation', 'expired');
		const { family } = await openApp({ url: '/r/abc' });
		const relativeSeat = { ...SEAT, view: { ...view, pledges } };
		act(() => family.state.setState({ relativeSeat, relativeLinks: ['abc'] }));

		expect(await screen.findByText('Your promise of £20 was declined.')).toBeOnTheScreen();
		await tap(/no longer shared/);
		await tap('Cancel my promise');
		expect(sent('cancelPledge')).toEqual([['relative', stranded]]);
	});
});
