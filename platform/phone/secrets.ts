import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStore } from '@/src/services/key-value';

// Readable by the background task while the phone is locked, and never moved to another device.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStore = {
	get: async (key) => (await getItemAsync(key, options)) ?? undefined,
	set: (key, value) => setItemAsync(key, value, options),
	remove: (key) => deleteItemAsync(key, options),
};
