import { expect, test, vi } from 'vitest';

import { memoryNotifications } from '@/dev/stand-ins/memory-notifications';
import { localDay, localTime } from '@/src/domain/calendar';
import { updatePreferences, updateProfile } from '@/src/domain/profile';
import english from '@/src/i18n/locales/en.json';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

import { runChores } from '../chores';
import { createRuntime } from '../runtime';

vi.mock('@/src/i18n/catalogues', () => ({
	loadCatalogue: async (language: string) =>
		language === 'de'
			? { reminders: { texts: { nudge: 'Heute etwas ausgegeben?' } } }
			: english,
}));

async function nudgedPhone() {
	const teen = new TestNotebook();
	teen.run(updatePreferences({ remindersOn: true, eveningNudge: true }));
	const notifications = memoryNotifications();
	const runtime = createRuntime(testServices({ notifications }));
	await runtime.store.replace(teen.notebook);
	await runtime.reminders.refresh();
	const waiting = () => [...notifications.scheduled.values()];
	expect(waiting()).not.toEqual([]);
	return { ...runtime, notifications, waiting };
}

test('erasing the notebook leaves no reminder behind', async () => {
	const phone = await nudgedPhone();
	await phone.store.erase();
	await expect.poll(phone.waiting).toEqual([]);
});

test('switching off cancels what an earlier run of the app scheduled', async () => {
	const phone = await nudgedPhone();
	const cutOff = createRuntime({ ...phone.services, notifications: undefined });
	await cutOff.store.open();
	await cutOff.store.commit(updatePreferences({ remindersOn: false }));

	await runChores(createRuntime(phone.services));
	expect(phone.waiting()).toEqual([]);
});

test('reminders do not stay in the old language', async () => {
	const phone = await nudgedPhone();
	await phone.store.commit(updateProfile({ language: 'de' }));
	await expect
		.poll(() => new Set(phone.waiting().map(({ text }) => text)))
		.toEqual(new Set(['Heute etwas ausgegeben?']));
});

test('the background task tops the schedule up before it ends', async () => {
	const phone = await nudgedPhone();
	phone.services.device.now = () => localTime('2027-02-01');
	await runChores(phone);
	expect(localDay(phone.waiting()[0]!.date)).toBe('2027-02-01');
});

test('a save that changes no reminder makes no call to the device', async () => {
	const phone = await nudgedPhone();
	const schedule = vi.spyOn(phone.notifications.notifier, 'schedule');
	const cancel = vi.spyOn(phone.notifications.notifier, 'cancel');
	await phone.store.commit(updateProfile({ displayName: 'Mia' }));
	await phone.reminders.refresh();
	expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
});

test('a cancellation that fails is tried again', async () => {
	const phone = await nudgedPhone();
	vi.spyOn(phone.notifications.notifier, 'cancel').mockRejectedValueOnce(new Error('Busy'));
	await phone.store.commit(updatePreferences({ remindersOn: false }));
	await expect.poll(phone.waiting).toHaveLength(1);
	await phone.reminders.refresh();
	expect(phone.waiting()).toEqual([]);
});

test('a permission given later in the system’s settings needs nothing more in the app', async () => {
	const phone = await nudgedPhone();
	phone.notifications.allowed = false;
	await runChores(phone);
	expect(phone.waiting()).toEqual([]);
	phone.notifications.allowed = true;
	await runChores(phone);
	expect(phone.waiting()).not.toEqual([]);
});
