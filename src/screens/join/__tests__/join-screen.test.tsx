import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { joinLink } from '@/src/protocol/links';
import { FamilyStore } from '@/src/store/family-store';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const CODE = { familyId: randomUUID(), joinCode: 'K7QM4XWD' };
const LINK = joinLink('https://kelumo.example', CODE.familyId, CODE.joinCode);

const Viewfinder = () => null;
const scanner = {
	load: async () => ({ Viewfinder }),
	openSettings: jest.fn(async () => undefined),
};
const viewfinder = () => screen.UNSAFE_queryByType(Viewfinder)?.props;
const scan = (text: string) => act(async () => viewfinder().onRead(text));

const run = jest.spyOn(FamilyStore.prototype, 'run');
const callsOf = (command: string) =>
	run.mock.calls.filter(([name]) => name === command).map((call) => call.slice(1));

function serverSays(replies = {}) {
	const usual = {
		previewJoin: { ok: true, value: { parents: ['Alex'], seatOf: null } },
		join: { ok: true },
	};
	run.mockReset().mockImplementation(async (name) => ({ ...usual, ...replies })[name]);
}

async function giveName(name: string) {
	fireEvent.changeText(await screen.findByLabelText('Your name'), name);
	await tap('Continue');
}

async function join() {
	await waitFor(() => expect(screen.getByRole('button', { name: 'Join family' })).toBeEnabled(), {
		timeout: 10_000,
	});
	await tap('Join family');
}

beforeEach(() => serverSays());

test('tapping straight through shares no history and no goal', async () => {
	const teen = new TestNotebook();
	teen.goal(100_00);
	await openApp({ notebook: teen.notebook, url: '/join', services: { scanner } });
	await scan(LINK);
	expect(screen.getByText('Alex')).toBeOnTheScreen();
	await giveName('Mia');
	await tap('Continue');
	await join();

	expect(callsOf('join')).toEqual([
		[CODE, { displayName: 'Mia', history: 'none', visibleGoalIds: [] }],
	]);
	expect(screen.getByTestId('balance')).toBeOnTheScreen();
});

test('the counts leave private entries out, and a failed join keeps every choice', async () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(100_00);
	teen.spend(1_00, { date: '2026-12-01' });
	teen.spend(2_00);
	teen.spend(3_00, { shared: false });
	serverSays({ join: { ok: false, failure: 'offline' } });
	await openApp({ notebook: teen.notebook, url: '/join', services: { scanner } });
	await scan(LINK);
	await giveName('Mia');
	await tap('Headphones', 'switch');
	await tap('Continue');
	expect(screen.getByText('Includes 1 entry from today')).toBeOnTheScreen();
	await tap(/All 2 entries/, 'radio');
	await join();
	expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

	serverSays();
	await join();
	expect(callsOf('join')).toEqual([
		[CODE, { displayName: 'Mia', history: 'all', visibleGoalIds: [goalId] }],
	]);
});

test('an expired code held in view is tried once, and a foreign one is never sent', async () => {
	serverSays({ previewJoin: { ok: false, failure: 'expired' } });
	await openApp({ url: '/join', services: { scanner } });
	await scan('WIFI:S:Home;T:WPA;P:secret;;');
	expect(screen.getByText('That isn’t a Kelumo code')).toBeOnTheScreen();
	for (let frame = 0; frame < 5; frame++) await scan(LINK);

	expect(screen.getByText('Code expired, ask for a new one')).toBeOnTheScreen();
	expect(callsOf('previewJoin')).toEqual([[CODE]]);
});

test('a refused camera is asked for again only after a visit to settings', async () => {
	const listeners = new Set<() => void>();
	const onForeground = (listener: () => void) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
	const comeBack = () => act(async () => listeners.forEach((listener) => listener()));
	await openApp({ url: '/join', services: { scanner, lifecycle: { onForeground } } });
	await act(async () => viewfinder().onProblem('refused'));
	await comeBack();
	expect(screen.getByText('Camera needed to scan; allow in settings')).toBeOnTheScreen();

	await tap('Open settings');
	await comeBack();
	expect(scanner.openSettings).toHaveBeenCalledTimes(1);
	expect(viewfinder()).toBeDefined();
});

test('the system’s Back goes a step at a time, and ends on Welcome with no notebook made', async () => {
	const { store } = await openApp({ services: { scanner } });
	await tap(/^Join a family/);
	await scan(LINK);
	await giveName('  ');
	expect(screen.getByText('This can’t be empty')).toBeOnTheScreen();
	await giveName('Mia');

	for (const shown of ['Is this your family?', 'Or type the code', 'Use alone']) {
		await act(async () => router.back());
		await settle();
		expect(screen.getByText(shown)).toBeOnTheScreen();
	}
	expect(store.notebook).toBeUndefined();
});

test('a link to an old seat asks for no camera, name or history', async () => {
	serverSays({ previewJoin: { ok: true, value: { parents: ['Alex'], seatOf: 'Mia' } } });
	const load = jest.fn(scanner.load);
	await openApp({
		url: joinLink('', CODE.familyId, CODE.joinCode),
		services: { scanner: { load } },
	});
	expect(await screen.findByText('Welcome back, Mia')).toBeOnTheScreen();
	expect(callsOf('join')).toEqual([]);
	await join();

	expect(callsOf('join')).toMatchObject([[CODE, { displayName: 'Mia' }]]);
	expect(load).not.toHaveBeenCalled();
});

test('a double tap on Continue does not join before the history has been seen', async () => {
	await openApp({ url: '/join', services: { scanner } });
	await scan(LINK);
	fireEvent.changeText(screen.getByLabelText('Your name'), 'Mia');
	fireEvent.press(screen.getByText('Continue'));
	fireEvent.press(screen.getByText('Join family'));
	await settle();

	expect(callsOf('join')).toEqual([]);
});
