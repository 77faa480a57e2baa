import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { listen } from '@/dev/server/listen';

/** Those of `npm start`, without npm between the signals and the server. */
const [, ...NODE_ARGUMENTS] = JSON.parse(readFileSync('package.json', 'utf8')).scripts.start.split(
	' '
);

export async function freePort() {
	const probe = createServer();
	const port = await listen(probe);
	await once(probe.close(), 'close');
	return port;
}

/** The built production server, as a process that can be killed and started again. */
export class ServerProcess {
	up = false;
	peakMegabytes = 0;
	private child?: ReturnType<typeof spawn>;

	constructor(
		readonly port: number,
		private readonly settings: Record<string, string>,
		/** The folder that holds `dist/`. */
		private readonly cwd = '.'
	) {}

	async start() {
		const env = { ...this.settings, HOST: '127.0.0.1', PORT: `${this.port}` };
		const child = spawn(process.execPath, NODE_ARGUMENTS, {
			env,
			cwd: this.cwd,
			stdio: ['ignore', 'ignore', 'inherit'],
		});
		this.child = child;
		const measuring = setInterval(() => {
			execFile('ps', ['-o', 'rss=', '-p', `${child.pid}`], (_error, kilobytes) => {
				this.peakMegabytes = Math.max(
					this.peakMegabytes,
					Math.round(Number(kilobytes) / 1024)
				);
			});
		}, 2_000);
		child.on('exit', () => {
			this.up = false;
			clearInterval(measuring);
		});

		while (!this.up) {
			if (child.exitCode !== null) throw new Error('The server did not start.');
			await sleep(100);
			this.up = await fetch(`http://127.0.0.1:${this.port}/health`).then(
				({ ok }) => ok,
				() => false
			);
		}
	}

	/** Resolves to the exit code. */
	async stop(signal: NodeJS.Signals) {
		const { child } = this;
		if (child?.kill(signal)) await once(child, 'exit');
		return child?.exitCode;
	}
}

/** Hands each connection to the next process that is up, as a load balancer does. */
export async function startBalancer(servers: ServerProcess[]) {
	let turn = 0;
	const balancer = createServer({ noDelay: true }, (client) => {
		const running = servers.filter(({ up }) => up);
		const { port } = running[turn++ % running.length] ?? servers[0]!;
		pipeline(
			client,
			connect({ port, host: '127.0.0.1', noDelay: true }),
			client,
			() => undefined
		);
	});
	return `http://127.0.0.1:${await listen(balancer)}`;
}
