import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Drizzle's errors quote a query's values and PostgreSQL's details quote rows. Neither is kept. */
function describeError(error: unknown): object {
	if (error instanceof DrizzleQueryError) {
		return { ...describeError(error.cause), query: error.query };
	}
	if (!(error instanceof Error)) return { type: typeof error };
	return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
	return pino({ level, serializers: { err: describeError } }, destination);
}

/** Logs the route's pattern and never the address, which may hold a code or a link's token. */
export function logRequests(log: Logger): RequestHandler {
	return (request, response, next) => {
		const started = performance.now();
		response.on('finish', () => {
			const route = (request.route as { path: string } | undefined)?.path;
			const ms = Math.round(performance.now() - started);
			log.info({ method: request.method, route, status: response.statusCode, ms }, 'Request');
		});
		next();
	};
}
