import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';

import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Context } from './context';
import { databaseOn, migrateDatabase, openPool } from './db/database';
import { sweepExpired } from './db/sweep';
import { handlers } from './handlers';
import { callRoutes } from './http/calls';
import { logRequests } from './http/logging';
import { createRateLimits } from './http/rate-limits';
import { answerErrors, Refusal } from './http/refusal';
import { unlessBusy } from './http/shedding';
import { createLive } from './live/live';
import { pictureRoutes } from './pictures/routes';
import { createAuthenticator } from './sessions/sessions';
import { keepGrantsSettled } from './sign-in/apple-grants';
import { browserReturnRoutes } from './sign-in/browser-return';

export type ServerOptions = Pick<Context, 'publicUrl' | 'mailer' | 'providers' | 'now' | 'log'> & {
	databaseUrl: string;
	/** How many proxies stand in front, and so how much of X-Forwarded-For to believe. */
	proxies: number;
	/** What answers the requests that aren't the API's, such as the web app. */
	pages: RequestHandler[];
};

export type FamilyServer = {
	/** Not listening yet. */
	http: HttpServer;
	/** Lets running requests finish, then closes the sockets and the database. */
	close(): Promise<void>;
};

const DATABASE_CONNECTIONS = 10;
const SWEEP_EVERY_MS = 3_600_000;
/** Longer than proxies keep an idle connection, so that none reuses one as it closes. */
const KEEP_ALIVE_MS = 125_000;
const CLOSE_IDLE_EVERY_MS = 50;

function createApp(context: Context, { proxies, pages }: ServerOptions): Express {
	return express()
		.set('trust proxy', proxies)
		.set('etag', false)
		.use(logRequests(context.log))
		// The web app sets its own content policy. An opener policy would cut off the sign-in window.
		.use(helmet({ contentSecurityPolicy: false, crossOriginOpenerPolicy: false }))
		.use(compression())
		.use(callRoutes(context, handlers), pictureRoutes(context), browserReturnRoutes())
		.get('/health', async (_request, response) => {
			const healthy = await context.db.execute(sql`select 1`).then(Boolean, () => false);
			response.status(healthy ? 200 : 503).json({ database: healthy ? 'up' : 'down' });
		})
		.use(...pages, () => {
			throw new Refusal('notFound', 'No such route.');
		})
		.use(answerErrors(context.log));
}

/** Migrates the database and puts the server together. */
export async function createServer(options: ServerOptions): Promise<FamilyServer> {
	const { databaseUrl, now, log } = options;
	await migrateDatabase(databaseUrl);

	const pool = openPool(databaseUrl, DATABASE_CONNECTIONS, log);
	const db = databaseOn(pool);
	const authenticate = unlessBusy(pool, createAuthenticator(db, now));
	const live = createLive(databaseUrl, authenticate, log);
	const rates = createRateLimits(pool);
	const grants = keepGrantsSettled({ ...options, db });
	const context = { ...options, db, authenticate, live, rates, settleGrants: grants.nudge };

	const http = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, options));
	live.attach(http);
	const sweeping = setInterval(() => {
		sweepExpired(db, now()).catch((err: unknown) => log.warn({ err }, 'The sweep failed'));
	}, SWEEP_EVERY_MS);

	return {
		http,
		async close() {
			clearInterval(sweeping);
			// Node closes idle connections once, and would wait for those that fall idle later.
			const closing = setInterval(() => http.closeIdleConnections(), CLOSE_IDLE_EVERY_MS);
			await live.close();
			clearInterval(closing);
			await grants.stop();
			await pool.end();
		},
	};
}
