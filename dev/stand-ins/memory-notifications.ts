import type { Notifications } from '@/src/services/notifier';

export type MemoryNotifications = Notifications & {
	scheduled: Map<string, { date: Date; text: string }>;
	/** The answer to the permission question. Opening the settings makes it a yes. */
	allowed: boolean;
};

/** Keeps the schedule in memory and delivers nothing. */
export function memoryNotifications(): MemoryNotifications {
	const device: MemoryNotifications = {
		scheduled: new Map(),
		allowed: true,
		notifier: {
			schedule: async (id, date, text) => void device.scheduled.set(id, { date, text }),
			cancel: async (id) => void device.scheduled.delete(id),
		},
		permission: {
			granted: async () => device.allowed,
			request: async () => device.allowed,
			openSettings: async () => void (device.allowed = true),
		},
	};
	return device;
}
