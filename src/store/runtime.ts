import { createStore, type StoreApi } from 'zustand/vanilla';

import { localDay, type Day } from '@/src/domain/calendar';
import type { Services } from '@/src/services/services';

import { FamilyStore } from './family-store';
import { createLocaleStore, type LocaleStore } from './locale-store';
import { NotebookStore } from './notebook-store';
import { ReminderKeeper } from './reminder-keeper';
import { leaveStraySeat } from './stray-seat';

/** The running app without its screens, which is all that the background task has. */
export type Runtime = {
	services: Services;
	store: NotebookStore;
	family: FamilyStore;
	locale: LocaleStore;
	reminders: ReminderKeeper;
	today: StoreApi<Day>;
};

export function createRuntime(services: Services): Runtime {
	const { files, secrets, device } = services;
	const store = new NotebookStore({ files, secrets, newId: device.newId, now: device.now });
	const locale = createLocaleStore(services, store);
	return {
		services,
		store,
		family: new FamilyStore(store, {
			...services,
			newId: device.newId,
			now: device.now,
			locale: locale.getState,
		}),
		locale,
		reminders: new ReminderKeeper(store, services),
		today: createStore(() => localDay(device.now())),
	};
}

/** Starts a notebook for use alone, in the language and currency on show, unless there is one. */
export async function ensureNotebook(runtime: Runtime): Promise<void> {
	await runtime.store.create(runtime.locale.getState());
	await leaveStraySeat(runtime);
}
