import { heldSeat } from '@/src/sync/keyring';

import type { Runtime } from './runtime';

/** Call it when a notebook takes the place of one that vanished. What that one shared is withdrawn. */
export async function leaveStraySeat({ services, store, family }: Runtime): Promise<void> {
	if ((await heldSeat(services.secrets)) && store.notebook?.membership === null)
		await family.run('leave');
}
