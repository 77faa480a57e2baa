import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import type { LiveEvents } from '@/src/protocol/calls';

import { openPool } from '../db/database';
import { Refusal } from '../http/refusal';
import type { Authenticate, Caller } from '../sessions/sessions';
import { room } from './rooms';

export type Live = {
	attach(http: HttpServer): void;
	/** Tells the rooms that there is something new to read. Call it after the commit. */
	changed(...rooms: [string, ...string[]]): void;
	disconnect(room: string): void;
	close(): Promise<void>;
};

type NoEvents = Record<string, never>;

const RELAY_CONNECTIONS = 3;
/** The adapter listens again within three seconds of the database's return. */
const RELAY_RECOVERY_MS = 4_000;

/** The adapter relays events between processes, and doesn't replay those it missed while cut off. */
function watchRelay(pool: Pool, onRecovered: () => void): void {
	let broken = false;
	pool.on('connect', (client) => {
		if (broken) void sleep(RELAY_RECOVERY_MS, undefined, { ref: false }).then(onRecovered);
		broken = false;
		client.once('error', () => (broken = true));
	});
}

export function createLive(databaseUrl: string, authenticate: Authenticate, log: Logger): Live {
	const pool = openPool(databaseUrl, RELAY_CONNECTIONS, log);
	watchRelay(pool, () => io.local.emit('changed'));
	const io = new Server<NoEvents, LiveEvents, NoEvents, Caller>({
		serveClient: false,
		// Without long polling, several processes need no sticky sessions.
		transports: ['websocket'],
		maxHttpBufferSize: 1_024,
		connectTimeout: 15_000,
		adapter: createAdapter(pool, {
			errorHandler: (err) => log.warn({ err }, 'Could not relay a live update'),
		}),
	});

	io.use((socket, next) => {
		authenticate(socket.handshake.auth.token).then(
			(caller) => {
				socket.data = caller;
				next();
			},
			(error: unknown) =>
				next(new Error(error instanceof Refusal ? error.reason : 'serverFault'))
		);
	});
	io.on('connection', (socket) => {
		const { id, familyId, role, tokenHash } = socket.data;
		void socket.join([
			room.family(familyId),
			room.role(familyId, role),
			room.member(id),
			room.session(tokenHash),
		]);
	});

	const wires = new Set<Duplex>();
	return {
		attach(http) {
			io.attach(http);
			http.on('upgrade', (_request, wire) =>
				wires.add(wire.on('close', () => wires.delete(wire)))
			);
		},
		changed: (...rooms) => io.to(rooms).emit('changed'),
		disconnect: (name) => io.in(name).disconnectSockets(true),
		async close() {
			const closed = io.close();
			// A polite close would wait half a minute for each phone that has lost its signal.
			for (const wire of wires) wire.destroy();
			await closed;
			await pool.end();
		},
	};
}
