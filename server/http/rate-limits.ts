import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema';
import { Refusal } from './refusal';

/** So many points in so many seconds. */
export const RATES = {
	/** Wrong codes and links, from one network. */
	guesses: { points: 20, duration: 15 * 60 },
	/** From one network. */
	signIns: { points: 60, duration: 15 * 60 },
	/** On behalf of one Apple or Google account. */
	mails: { points: 20, duration: 24 * 60 * 60 },
	/** By one member, like `writes` and `pictures`. A parent reads every child after each change. */
	reads: { points: 3_000, duration: 60 },
	writes: { points: 600, duration: 60 },
	pictures: { points: 200, duration: 60 * 60 },
} as const;

type Rate = keyof typeof RATES;

export type RateLimits = {
	/** Refuses the call once the key has used up its rate. */
	spend(rate: Rate, key: string): Promise<void>;
	/** Charges the network for a look-up that finds nothing, and refuses it as expired. */
	guess<Found>(network: string, lookUp: () => Promise<Found | undefined>): Promise<Found>;
};

export function createRateLimits(pool: Pool): RateLimits {
	const limiters = Object.fromEntries(
		Object.entries(RATES).map(([keyPrefix, rate]) => [
			keyPrefix,
			new RateLimiterPostgres({
				...rate,
				keyPrefix,
				storeClient: pool,
				storeType: 'pool',
				tableName: getTableName(rateLimits),
				tableCreated: true,
				clearExpiredByTimeout: false,
			}),
		])
	) as Record<Rate, RateLimiterPostgres>;

	async function spend(rate: Rate, key: string): Promise<void> {
		try {
			await limiters[rate].consume(key);
		} catch (outcome) {
			if (!(outcome instanceof RateLimiterRes)) throw outcome;
			const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
			throw new Refusal('tooManyTries', `Too many ${rate}.`, { retryAfterSeconds });
		}
	}

	return {
		spend,
		async guess(network, lookUp) {
			// Paid for first and refunded if right, so that guesses made at once are all counted.
			await spend('guesses', network);
			const found = await lookUp();
			if (!found) throw new Refusal('expired', 'Code expired, ask for a new one');
			await limiters.guesses.reward(network);
			return found;
		},
	};
}

/** One household has one IPv4 address, or a whole IPv6 /64. */
export function networkOf(ip = ''): string {
	if (!ipaddr.isValid(ip)) return 'unknown';
	const address = ipaddr.process(ip);
	return address instanceof ipaddr.IPv6
		? address.parts.slice(0, 4).join(':')
		: address.toString();
}
