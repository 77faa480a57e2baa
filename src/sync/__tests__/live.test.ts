import { createServer } from 'node:http';

import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';

import { listen } from '@/dev/server/listen';

import { watchForChanges } from '../live';

it('doesn’t wait for the next poll to ask again for a socket that a busy server refused', async () => {
	const http = createServer();
	let handshakes = 0;
	const server = new Server(http).use((_socket, next) =>
		next(handshakes++ === 0 ? new Error('busy') : undefined)
	);
	const url = `http://127.0.0.1:${await listen(http)}`;

	// The poll never comes.
	vi.useFakeTimers({ toFake: ['setInterval'] });
	const onChange = vi.fn();
	const stop = watchForChanges(url, 'token', onChange);
	vi.useRealTimers();
	onTestFinished(() => server.close());
	onTestFinished(stop);

	await expect.poll(() => onChange).toHaveBeenCalled();
	expect(handshakes).toBe(2);
});
