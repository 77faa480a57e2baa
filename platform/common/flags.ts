import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/src/services/key-value';

export function asyncStorage(prefix: string): KeyValueStore {
	return {
		get: async (key) => (await AsyncStorage.getItem(prefix + key)) ?? undefined,
		set: (key, value) => AsyncStorage.setItem(prefix + key, value),
		remove: (key) => AsyncStorage.removeItem(prefix + key),
	};
}

export const flags = asyncStorage('kelumo.flag.');
