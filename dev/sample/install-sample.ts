import type { Runtime } from '@/src/store/runtime';

import { sampleTeen } from './sample-teen';

/** Gives a device that has no notebook yet the sample teen's. */
export async function installSample({ store, today, locale }: Runtime): Promise<void> {
	await store.open();
	if (store.state.getState().status === 'empty') {
		await store.replace(sampleTeen(today.getState(), locale.getState().language));
	}
}
