import { io, type Socket } from 'socket.io-client';

import type { LiveEvents } from '@/src/protocol/calls';

const POLL_EVERY_MS = 30_000;
/** A connected socket can still miss an event, when a server dies between a commit and the telling. */
const CONNECTED_POLLS_SKIPPED = 10;

/**
 * Calls back whenever the server may have something new: when the socket says so or reconnects,
 * and every 30 seconds while it is down. Returns the way to stop.
 */
export function watchForChanges(
	serverUrl: string,
	token: string,
	onChange: () => void
): () => void {
	const socket: Socket<LiveEvents> = io(serverUrl, {
		auth: { token },
		transports: ['websocket'],
		forceNew: true,
		reconnectionDelayMax: POLL_EVERY_MS,
	});
	socket.on('changed', onChange).on('connect', onChange);
	// The server hangs up on a seat that has ended. Reading confirms it.
	socket.on('disconnect', (reason) => reason === 'io server disconnect' && onChange());

	let polls = 0;
	const polling = setInterval(() => {
		if (!socket.connected || ++polls % CONNECTED_POLLS_SKIPPED === 0) onChange();
		// socket.io doesn't retry a handshake that was refused, as one is while the database is down.
		if (!socket.active) socket.connect();
	}, POLL_EVERY_MS);

	return () => {
		clearInterval(polling);
		socket.close();
	};
}
