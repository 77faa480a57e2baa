import {
	AndroidImportance,
	cancelScheduledNotificationAsync,
	getPermissionsAsync,
	requestPermissionsAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notifications } from '@/src/services/notifier';

const CHANNEL = 'reminders';

/** Android delivers only through a channel, and doesn't ask for permission until there is one. */
async function ensureChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	// The only channel has the app's name, which suits every language.
	await setNotificationChannelAsync(CHANNEL, {
		name: 'Kelumo',
		importance: AndroidImportance.DEFAULT,
	});
}

export const notifications: Notifications = {
	notifier: {
		async schedule(id, date, text) {
			await ensureChannel();
			await scheduleNotificationAsync({
				identifier: id,
				content: { body: text, sound: true },
				trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
			});
		},
		cancel: cancelScheduledNotificationAsync,
	},
	permission: {
		granted: async () => (await getPermissionsAsync()).granted,
		async request() {
			await ensureChannel();
			return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
				.granted;
		},
		openSettings: () => Linking.openSettings(),
	},
};
