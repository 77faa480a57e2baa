import type { Pool } from 'pg';

import type { Authenticate } from '../sessions/sessions';
import { Refusal } from './refusal';

/** Under a second's work for one process. */
export const MOST_WAITING = 200;

/**
 * Every request that waits for the database holds memory, and after an outage every phone calls at
 * once. Past a short line, members' calls and sockets are turned away at their first step.
 */
export function unlessBusy(pool: Pool, authenticate: Authenticate): Authenticate {
	return async (token) => {
		if (pool.waitingCount < MOST_WAITING) return authenticate(token);
		throw new Refusal('busy', 'Too many requests are waiting.', { retryAfterSeconds: 1 });
	};
}
