import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createProxyServer } from 'httpxy';

import { listen } from '@/dev/server/listen';

/** `late` fails for the sender, and reaches the server at the next `releaseLate`. */
export type Fate = 'delivered' | 'lost' | 'replyLost' | 'repeated' | 'late';

export type Network = Awaited<ReturnType<typeof startNetwork>>;

/** One phone's way to the test server, which can be cut or made to misbehave. */
export async function startNetwork(target: string) {
	const sockets = new Set<Socket>();
	const late: (() => Promise<unknown>)[] = [];

	async function carry(request: IncomingMessage, response: ServerResponse) {
		const { method, url, headers } = request;
		const body = await buffer(request);
		const send = async () => {
			const reply = await fetch(target + url, {
				method,
				headers: {
					authorization: headers.authorization ?? '',
					'content-type': headers['content-type'] ?? '',
				},
				body: body.length > 0 ? body : undefined,
			});
			return { status: reply.status, bytes: Buffer.from(await reply.arrayBuffer()) };
		};

		network.requests.push(`${method} ${url} ${body.toString()}`);
		const fate = network.online ? network.fate(`${method} ${url}`) : 'lost';
		if (fate === 'late' || fate === 'repeated') late.push(send);
		if (fate === 'lost' || fate === 'late') return response.destroy();
		const { status, bytes } = await send();
		return fate === 'replyLost' ? response.destroy() : response.writeHead(status).end(bytes);
	}

	const proxy = createProxyServer({ target });
	const http = createServer((request, response) => {
		carry(request, response).catch(() => response.destroy());
	}).on('upgrade', (request, socket: Socket, head) => {
		socket.on('error', () => undefined);
		if (!network.online || !network.carriesSockets) return void socket.destroy();
		sockets.add(socket);
		proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
	});

	const network = {
		url: `http://127.0.0.1:${await listen(http)}`,
		online: true,
		carriesSockets: true,
		fate: (_request: string): Fate => 'delivered',
		/** The method, address and body of every request that the phone has made. */
		requests: [] as string[],
		cut() {
			network.online = false;
			for (const socket of sockets) socket.destroy();
		},
		/** Newest first, so that they also arrive out of order. */
		async releaseLate() {
			for (const send of late.splice(0).reverse()) await send();
		},
		close() {
			network.cut();
			http.close().closeAllConnections();
		},
	};
	return network;
}
