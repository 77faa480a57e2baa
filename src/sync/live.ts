import { io, type Socket } from 'socket.io-client';

import type { LiveEvents } from '@/src/protocol/calls';

import { waitMsAfter } from './retry-loop';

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
	let refusals = 0;
	let retry: ReturnType<typeof setTimeout> | undefined;
	// socket.io gives up when it is turned away, as it is by a server that is busy or has no database.
	const askAgain = (): void => {
		if (!socket.active) retry = setTimeout(() => socket.connect(), waitMsAfter(refusals++));
	};
	socket.on('changed', onChange).on('connect_error', askAgain);
	socket.on('connect', () => {
		refusals = 0;
		onChange();
	});
	socket.on('disconnect', (reason) => {
		if (reason !== 'io server disconnect') return;
		// The server hangs up on a seat that has ended. Reading confirms it.
		askAgain();
		onChange();
	});

	let polls = 0;
	const polling = setInterval(() => {
		if (!socket.connected || ++polls % CONNECTED_POLLS_SKIPPED === 0) onChange();
	}, POLL_EVERY_MS);

	return () => {
		clearInterval(polling);
		clearTimeout(retry);
		socket.close();
	};
}
