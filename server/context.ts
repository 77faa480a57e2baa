import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { RateLimits } from './http/rate-limits';
import type { Live } from './live/live';
import type { Mailer } from './mail/mailer';
import type { Authenticate } from './sessions/sessions';
import type { IdentityProviders } from './sign-in/providers';

/** What every feature is handed. */
export type Context = {
	db: Database;
	log: Logger;
	now: () => Date;
	/** Where people reach this server, without a trailing slash. */
	publicUrl: string;
	mailer: Mailer;
	providers: IdentityProviders;
	authenticate: Authenticate;
	rates: RateLimits;
	live: Live;
	/** Call it after a parent has signed in or been deleted. It waits for nothing. */
	settleGrants: () => void;
};
