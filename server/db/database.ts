import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** The database, or a transaction in it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;
const RECLAIM_AFTER_MS = 500;
const MIGRATION_LOCK = 5_358_660;

/**
 * Drizzle keeps a connection that breaks as a transaction begins, and socket.io's adapter one that
 * breaks while it listens. Left alone, each restart of the database would shrink the pool for good.
 */
function reclaimBrokenConnections(pool: Pool): void {
	const checkedOut = new Set<PoolClient>();
	pool.on('acquire', (client) => checkedOut.add(client));
	pool.on('release', (_error, client) => checkedOut.delete(client));
	pool.on('connect', (client) =>
		client.once('end', () => {
			if (!checkedOut.has(client)) return;
			setTimeout(() => checkedOut.has(client) && client.release(true), RECLAIM_AFTER_MS);
		})
	);
}

export function openPool(connectionString: string, max: number, log: Logger): Pool {
	const pool = new Pool({
		connectionString,
		max,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		keepAlive: true,
	});
	// A connection that breaks emits an error, which ends the process unless something listens.
	// The pool listens for idle connections; one in use reports to its next query instead.
	pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
	pool.on('connect', (client) => client.on('error', () => undefined));
	reclaimBrokenConnections(pool);
	return pool;
}

export function databaseOn(pool: Pool): Database {
	return drizzle(pool, { casing: 'snake_case' });
}

/** Processes that start together take turns. */
export async function migrateDatabase(connectionString: string): Promise<void> {
	const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
	await client.connect().catch((cause: NodeJS.ErrnoException) => {
		const reason = cause.message || cause.code;
		throw new Error(`PostgreSQL at DATABASE_URL could not be reached: ${reason}`, { cause });
	});
	try {
		await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
		await migrate(drizzle(client), { migrationsFolder: 'drizzle' });
	} finally {
		await client.end();
	}
}
