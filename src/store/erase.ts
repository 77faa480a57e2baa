import { heldSeat } from '@/src/sync/keyring';

import type { Runtime } from './runtime';

/**
 * Leaves every family, then removes all that the device holds. The departures stay in secure storage
 * and are retried until the server has deleted the shared copies. Rejects, with nothing erased, if
 * they couldn't be recorded.
 */
export async function eraseEverything({ services, store, family }: Runtime): Promise<void> {
	const seat = store.notebook?.membership ?? (await heldSeat(services.secrets));
	if (seat || family.state.getState().relativeLinks.length > 0) {
		const left = await family.run('leaveAll');
		if (!left.ok) throw new Error(`Couldn't leave the family: ${left.failure}`);
	}
	await store.erase();
}
