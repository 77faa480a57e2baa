import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

/** Where Linux distributions, and where Homebrew and Postgres.app, put the socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** `DATABASE_URL`, or else the local PostgreSQL as `psql` would find it. */
function serverUrl(): URL {
	const { DATABASE_URL, PGUSER = userInfo().username, PGPORT = '5432' } = process.env;
	if (DATABASE_URL) return new URL(DATABASE_URL);
	const url = new URL(`postgres://${encodeURIComponent(PGUSER)}@localhost:${PGPORT}`);
	const host =
		process.env.PGHOST ??
		SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
	if (host) url.searchParams.set('host', host);
	return url;
}

function urlOf(name: string): string {
	return Object.assign(serverUrl(), { pathname: `/${name}` }).href;
}

async function administer(work: (client: Client) => Promise<unknown>): Promise<void> {
	const client = new Client({
		connectionString: urlOf('postgres'),
		connectionTimeoutMillis: 5_000,
	});
	await client.connect();
	try {
		await work(client);
	} finally {
		await client.end();
	}
}

export function devDatabaseName(): string {
	return process.env.DATABASE_NAME || serverUrl().pathname.slice(1) || 'kelumo_dev';
}

/** Creates the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
	await administer(async (client) => {
		const { rowCount } = await client.query('select from pg_database where datname = $1', [
			name,
		]);
		if (!rowCount) await client.query(`create database ${escapeIdentifier(name)}`);
	});
	return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
	return administer((client) =>
		client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`)
	);
}
