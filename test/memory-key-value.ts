import type { KeyValueStore } from '@/src/services/key-value';

export function memoryKeyValue(values = new Map<string, string>()): KeyValueStore {
	return {
		get: async (key) => values.get(key),
		set: async (key, value) => void values.set(key, value),
		remove: async (key) => void values.delete(key),
	};
}
