/** Every reason for which the server refuses a call, with its HTTP status. */
export const REFUSALS = {
	invalid: 400,
	signedOut: 401,
	signInRefused: 401,
	forbidden: 403,
	familyFull: 403,
	notFound: 404,
	/** The batch does not follow the last one accepted. */
	outOfStep: 409,
	inAnotherFamily: 409,
	alreadyAnswered: 409,
	limitReached: 409,
	/** A code or link that is wrong, expired or withdrawn. */
	expired: 410,
	tooLarge: 413,
	tooManyTries: 429,
	serverFault: 500,
	busy: 503,
} as const;

export type RefusalReason = keyof typeof REFUSALS;

export type RefusalBody = {
	error: RefusalReason;
	/** For developers. Screens word the reason themselves. */
	message: string;
	/** With `outOfStep`. */
	lastBatchId?: string;
};
