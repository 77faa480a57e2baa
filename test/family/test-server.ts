import { randomBytes } from 'node:crypto';

import { Pool } from 'pg';

import { listen } from '@/dev/server/listen';
import { dropDatabase, ensureDatabase } from '@/dev/server/local-database';
import { startLocalInbox } from '@/dev/server/local-inbox';
import { createLocalIssuer, identityOf } from '@/dev/server/local-issuer';
import { createLog } from '@/server/http/logging';
import { smtpMailer } from '@/server/mail/mailer';
import { createServer, type ServerOptions } from '@/server/server';
import { Api } from '@/src/sync/api';

import { BUNDLE_ID, startLocalApple } from './local-apple';

export const PUBLIC_URL = 'https://kelumo.example';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a database of its own, with stand-ins on loopback and a clock to move. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
	const name = `kelumo_test_${randomBytes(6).toString('hex')}`;
	const databaseUrl = await ensureDatabase(name);
	const issuer = await createLocalIssuer();
	const inbox = await startLocalInbox();
	const apple = await startLocalApple();
	const clock = { aheadMs: 0 };
	const logs: string[] = [];
	const options: ServerOptions = {
		databaseUrl,
		publicUrl: PUBLIC_URL,
		proxies: 0,
		pages: [],
		providers: {
			...issuer.providers,
			apple: { ...issuer.providers.apple!, clientIds: ['apple', BUNDLE_ID], api: apple.api },
		},
		mailer: smtpMailer(inbox.smtpUrl, 'no-reply@example.com'),
		now: () => new Date(Date.now() + clock.aheadMs),
		log: createLog('info', { write: (line) => void logs.push(line) }),
		...overrides,
	};
	const server = await createServer(options);
	const url = `http://127.0.0.1:${await listen(server.http)}`;
	const visitor = new Api(url);
	const pool = new Pool({ connectionString: databaseUrl, max: 1 }).on('error', () => undefined);
	const query = async (text: string, values: unknown[] = []) =>
		(await pool.query(text, values)).rows;

	return {
		url,
		options,
		visitor,
		issuer,
		inbox,
		apple,
		clock,
		logs,
		query,
		identity: (account: string) => identityOf(visitor, issuer, account),
		/** Every row of every table but the rate counters, as one text. */
		async dump(): Promise<string> {
			const [{ xml }] = await query(
				`select schema_to_xml('public', false, true, '')::text as xml`
			);
			return xml.replace(/<rate_limits>[^]*<\/rate_limits>/, '').replace(/\n+/g, '\n');
		},
		async close() {
			await server.close();
			apple.close();
			await Promise.all([inbox.close(), pool.end()]);
			await dropDatabase(name);
		},
	};
}
