import { act, screen } from '@testing-library/react-native';

import { memoryNotifications } from '@/dev/stand-ins/memory-notifications';
import { openApp, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const { notebook } = new TestNotebook();

test('a refusal is explained, and the notice goes on coming back from the phone’s settings', async () => {
	const notifications = memoryNotifications();
	notifications.allowed = false;
	const listeners = new Set<() => void>();
	const onForeground = (listener: () => void) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
	const lifecycle = { onForeground, onOnline: () => () => undefined };
	await openApp({ notebook, url: '/reminders', services: { notifications, lifecycle } });

	await tap(/Remind me/, 'switch');
	expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
	await tap('Open settings');
	await act(async () => listeners.forEach((listener) => listener()));
	expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('presets suit the currency, and a second tap while waiting does not pay twice', async () => {
	const donate = jest.fn(() => new Promise<never>(() => undefined));
	await openApp({
		notebook: new TestNotebook('2027-01-08', 'VND').notebook,
		url: '/support',
		services: { donations: { donate } },
	});
	await tap(/^Donate/);
	await tap('One moment…');
	expect(donate.mock.calls).toEqual([[{ minor: 60_000_00, currency: 'VND' }]]);
});

test('the privacy page opens without a notebook', async () => {
	await openApp({ url: '/privacy' });
	expect(await screen.findByText('What relatives see')).toBeOnTheScreen();
});
