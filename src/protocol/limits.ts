import { DAY_MS } from '@/src/domain/calendar';

/** The family server's limits of size and time. Its rates are in `server/http/rate-limits.ts`. */
export const API_LIMITS = {
	changesPerBatch: 1_000,
	recordsPerPage: 5_000,
	/** Removed records count too, until sharing is next reset. */
	recordsPerChild: 250_000,
	/** Visible goals, in one family's view. */
	goalsListed: 1_000,
	batchBytes: 2 * 1024 * 1024,
	/** Any other JSON body. */
	bodyBytes: 16 * 1024,
	pictureBytes: 2 * 1024 * 1024,
	picturePixels: 16_000_000,
	picturesPerChild: 50,
	/** Unanswered, from one sender. */
	openPledges: 50,
	/** Unpaid, for one child. */
	openExtras: 50,
	/** Replaced pocket-money rules that are remembered, for one child. */
	earlierRules: 12,
	codeLifeMs: DAY_MS,
	linkLifeMs: 14 * DAY_MS,
	usedLinkLifeMs: DAY_MS,
	signInLifeMs: 15 * 60_000,
	/** Counted from the last use, and longer than a year for relatives who come by on birthdays. */
	sessionLifeMs: 400 * DAY_MS,
} as const;
