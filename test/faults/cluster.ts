import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const output = async (command: string, ...args: string[]) =>
	(await run(command, args)).stdout.trim();

/** PostgreSQL is meant to run as an unprivileged user. */
async function owner() {
	if (process.getuid?.() !== 0) return undefined;
	return {
		uid: Number(await output('id', '-u', 'nobody')),
		gid: Number(await output('id', '-g', 'nobody')),
	};
}

/** A PostgreSQL of the run's own, in a temporary folder and on loopback. */
export async function createCluster(port: number) {
	const [programs, user] = [await output('pg_config', '--bindir'), await owner()];
	const folder = await mkdtemp(join(tmpdir(), 'kelumo-faults-'));
	if (user) await chown(folder, user.uid, user.gid);
	const tool = (name: string, ...args: string[]) =>
		run(join(programs, name), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });

	await tool('initdb', '--username=kelumo', '--auth=trust', '--encoding=UTF8', '--no-locale');
	const cluster = {
		url: `postgres://kelumo@127.0.0.1:${port}/postgres`,
		start: () => tool('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`),
		/** Without a checkpoint, so that the next start has to recover. */
		crash: () => tool('pg_ctl', 'stop', '--mode=immediate'),
		async destroy() {
			await cluster.crash().catch(() => undefined);
			await rm(folder, { recursive: true });
		},
	};
	return cluster;
}
