import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { Socket } from 'node:net';

import express, { type RequestHandler } from 'express';
import { createProxyServer } from 'httpxy';

import { createLog } from '@/server/http/logging';
import { smtpMailer } from '@/server/mail/mailer';
import { createServer, type FamilyServer } from '@/server/server';
import { webAppRoutes } from '@/server/web/web-app';

import { listen } from './listen';
import { devDatabaseName, ensureDatabase } from './local-database';
import { INBOX_PATH, startLocalInbox } from './local-inbox';
import { createLocalIssuer, SAMPLE_PARENT, type LocalIssuer } from './local-issuer';
import { seedSampleFamily } from './sample-family';

/** The app comes from Metro at `appUrl`, or from an exported build in `webRoot`. */
type AppSource = { appUrl: string } | { webRoot: string };

export type DevServer = {
	/** What to tell the developer: the addresses to open, or why family features are off. */
	greeting: string;
	close(): Promise<void>;
};

type App = { pages: RequestHandler; attach?(http: HttpServer): void };

function appFrom(source: AppSource, publicUrl: string): App {
	if ('webRoot' in source) return { pages: webAppRoutes(source.webRoot, publicUrl) };
	const metro = createProxyServer({ target: source.appUrl });
	return {
		pages: (request, response) =>
			metro.web(request, response).catch(() => {
				if (response.headersSent) response.destroy();
				else response.status(503).set('Refresh', '2').send('Metro is starting…');
			}),
		attach: (http) =>
			http.on('upgrade', (request, socket: Socket, head) => {
				if (request.url?.startsWith('/socket.io/')) return;
				metro.ws(request, socket, {}, head).catch(() => socket.destroy());
			}),
	};
}

function soloServer({ pages }: App): FamilyServer {
	const http = createHttpServer(express().use(pages));
	return { http, close: () => new Promise((resolve) => http.close(() => resolve())) };
}

async function familyServer(
	app: App,
	issuer: LocalIssuer,
	publicUrl: string,
	databaseUrl: string
): Promise<FamilyServer> {
	const inbox = await startLocalInbox();
	const server = await createServer({
		databaseUrl,
		publicUrl,
		log: createLog('warn'),
		now: () => new Date(),
		// Everything here comes from one address, so a caller may name another to get its own rates.
		proxies: 1,
		mailer: smtpMailer(inbox.smtpUrl, 'no-reply@example.com'),
		providers: issuer.providers,
		pages: [issuer.routes, inbox.routes, app.pages],
	});
	return { http: server.http, close: () => server.close().then(() => inbox.close()) };
}

function greet(port: number): string {
	return `Kelumo is at http://localhost:${port}

Each of these addresses is a phone of its own:
  Parent     http://parent.localhost:${port}    (sign in as ${SAMPLE_PARENT} for a sample family)
  Teen       http://teen.localhost:${port}
  Relative   http://relative.localhost:${port}
Mail that the server sends is at http://localhost:${port}${INBOX_PATH}`;
}

function apologise(port: number, { message, code }: NodeJS.ErrnoException): string {
	return `Kelumo is at http://localhost:${port}

Family features are off, because PostgreSQL could not be used: ${message || code}
Start PostgreSQL with a role for your user that may create databases, or set DATABASE_URL.
Everything else works without it.`;
}

/** The app and the family server on one origin, as in production, with the stand-ins handed in. */
export async function startDevServer(
	options: AppSource & { port: number; databaseName?: string }
): Promise<DevServer> {
	const { port, databaseName = devDatabaseName() } = options;
	const publicUrl = process.env.PUBLIC_URL ?? `http://localhost:${port}`;
	const app = appFrom(options, publicUrl);
	const issuer = await createLocalIssuer();
	const database = await ensureDatabase(databaseName).catch((error: Error) => error);
	const solo = database instanceof Error;

	const server = solo ? soloServer(app) : await familyServer(app, issuer, publicUrl, database);
	const sockets = new Set<Socket>();
	server.http.on('connection', (socket) =>
		sockets.add(socket.on('close', () => sockets.delete(socket)))
	);
	app.attach?.(server.http);
	await listen(server.http, port, process.env.HOST);
	if (!solo) {
		await seedSampleFamily(`http://127.0.0.1:${port}`, issuer).catch(({ message }: Error) =>
			console.warn(`The sample family could not be set up: ${message}`)
		);
	}

	return {
		greeting: solo ? apologise(port, database) : greet(port),
		close() {
			// Metro's sockets stay open for as long as a tab does.
			for (const socket of sockets) socket.destroy();
			return server.close();
		},
	};
}
