import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { REFUSALS, type RefusalBody, type RefusalReason } from '@/src/protocol/refusals';

/** Thrown to refuse a call. Inside a transaction it also rolls everything back. */
export class Refusal extends Error {
	constructor(
		readonly reason: RefusalReason,
		message: string,
		readonly details: { lastBatchId?: string; retryAfterSeconds?: number } = {}
	) {
		super(message);
	}
}

/** PostgreSQL's class for values that it can't store, such as a NUL character or the year 0. */
const DATA_EXCEPTION = '22';

function asRefusal(error: unknown): Refusal | undefined {
	if (error instanceof Refusal) return error;
	if (error instanceof ZodError) {
		const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
		return new Refusal('invalid', problems.slice(0, 5).join('; '));
	}
	if (error instanceof MulterError) {
		return new Refusal(
			error.code === 'LIMIT_FILE_SIZE' ? 'tooLarge' : 'invalid',
			error.message
		);
	}
	if (!(error instanceof Error)) return undefined;
	if (error.cause instanceof DatabaseError && error.cause.code?.startsWith(DATA_EXCEPTION)) {
		return new Refusal('invalid', 'The request holds a value that cannot be stored.');
	}
	if ('status' in error && typeof error.status === 'number' && error.status < 500) {
		return error.status === REFUSALS.tooLarge
			? new Refusal('tooLarge', 'The request is too large.')
			: new Refusal('invalid', 'The request could not be read.');
	}
	return undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
	return (err: unknown, _request, response, next) => {
		if (response.headersSent) return next(err);
		const refusal = asRefusal(err);
		if (!refusal) log.error({ err }, 'A request failed');
		const { reason, message, details } = refusal ?? new Refusal('serverFault', 'Try again.');
		if (details.retryAfterSeconds) response.set('Retry-After', `${details.retryAfterSeconds}`);
		const body: RefusalBody = { error: reason, message, lastBatchId: details.lastBatchId };
		response.status(REFUSALS[reason]).json(body);
	};
}
