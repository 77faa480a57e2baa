// `npm run dev`. With `--built`, as for journeys, it serves an export on a database that it drops after.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { startDevServer } from './server/dev-server';
import { dropDatabase } from './server/local-database';

const port = Number(process.env.PORT ?? 8081);

function expo(...args: string[]): ChildProcess {
	const env = {
		...process.env,
		// Kelumo uses none of Expo's hosted services.
		EXPO_OFFLINE: '1',
		// Metro can't serve split bundles from outside its project, which is `dev/`.
		EXPO_NO_METRO_LAZY: '1',
		// For a development build on a phone. A browser goes by its own address.
		EXPO_PUBLIC_SERVER_URL: process.env.PUBLIC_URL ?? `http://localhost:${port}`,
	};
	const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		env,
		stdio: ['ignore', 'inherit', 'inherit'],
	});
	process.on('exit', () => child.kill());
	return child;
}

async function exported(): Promise<{ webRoot: string }> {
	const [code] = (await once(
		expo('export', '--platform', 'web', '--output-dir', 'dist', __dirname),
		'exit'
	)) as [number];
	if (code !== 0) process.exit(1);
	return { webRoot: path.join(__dirname, 'dist') };
}

function served(): { appUrl: string } {
	expo('start', __dirname, '--port', String(port + 1)).on('exit', (code) => process.exit(code));
	return { appUrl: `http://localhost:${port + 1}` };
}

async function start(): Promise<void> {
	const stopping = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
	const built = process.argv.includes('--built');
	const databaseName = built ? `kelumo_journeys_${process.pid}` : undefined;
	// Expo takes the page and its icons only from inside the project.
	cpSync(path.join(__dirname, '../public'), path.join(__dirname, 'public'), { recursive: true });

	const server = await startDevServer({
		port,
		databaseName,
		...(built ? await exported() : served()),
	});
	console.log(
		`\n${server.greeting}\nA sample teen with a year of history is at http://sample.localhost:${port}\n`
	);

	await stopping;
	await server.close();
	if (databaseName) await dropDatabase(databaseName);
	process.exit();
}

void start();
