import * as expo from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { DEFAULT: 5 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	getPermissionsAsync: jest.fn(async () => ({ granted: false })),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	scheduleNotificationAsync: jest.fn(),
	cancelScheduledNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
}));

const native = jest.mocked(expo);
const { notifier, permission } = notifications;
const channelsMade = () => native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
const CHANNELS = Platform.OS === 'android' ? ['reminders'] : [];

beforeEach(() => jest.clearAllMocks());

test('a reminder goes under our own id, so that it can be replaced and cancelled', async () => {
	const date = new Date('2027-01-09T09:00');
	await notifier.schedule('nudge-0', date, 'Hello');
	await notifier.cancel('nudge-0');

	expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: 'nudge-0',
		content: { body: 'Hello', sound: true },
		trigger: { type: 'date', date, channelId: 'reminders' },
	});
	expect(channelsMade()).toEqual(CHANNELS);
	expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('nudge-0');
});

test('looking at the permission does not bring up the question', async () => {
	expect(await permission.granted()).toBe(false);
	expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Android has a channel by the time it is asked, or it would not ask', async () => {
	let madeBefore;
	native.requestPermissionsAsync.mockImplementationOnce(async () => {
		madeBefore = channelsMade();
		return { granted: true };
	});
	expect(await permission.request()).toBe(true);
	expect(madeBefore).toEqual(CHANNELS);
});
