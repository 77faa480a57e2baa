import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { startLocalInbox } from '@/dev/server/local-inbox';
import { databaseOn, openPool } from '@/server/db/database';
import { createLog } from '@/server/http/logging';

import { createCluster } from './cluster';
import { createHousehold, type Household } from './households';
import { freePort, ServerProcess, startBalancer } from './processes';

const FAMILIES = Number(process.env.FAMILIES ?? 1_000);
const WRITE_EVERY_MS = 10_000;
const OUTAGE_MS = 5_000;
/** Two phones may each have to wait out a retry or a poll. */
const RECOVERY_LIMIT_MS = 90_000;
const RUN_LIMIT_MS = 15 * 60_000;

const households: Household[] = [];
const cleanUps: (() => Promise<unknown>)[] = [];

/** Every family writes in turn, mostly entries and some pledges, for as long as `fault` lasts. */
async function survive(name: string, fault: () => Promise<unknown>) {
	let writing = true;
	const writer = (async () => {
		const start = Date.now();
		for (let turn = 0; writing; turn++) {
			const household = households[turn % households.length]!;
			await (turn % 11 === 0 ? household.addPledge() : household.addEntry());
			const aheadMs = start + (turn * WRITE_EVERY_MS) / households.length - Date.now();
			if (aheadMs > 0) await sleep(aheadMs);
		}
	})();
	await sleep(OUTAGE_MS);
	await fault();
	writing = false;
	await writer;

	const ended = Date.now();
	const behind = () => households.filter((household) => !household.isInStep()).length;
	while (behind() > 0 && Date.now() - ended < RECOVERY_LIMIT_MS) await sleep(250);
	assert.equal(behind(), 0, `${name}: ${behind()} families did not recover`);
	console.log(
		`${name}: every family in step ${((Date.now() - ended) / 1000).toFixed(1)} s later`
	);
}

async function main() {
	const cluster = await createCluster(await freePort());
	cleanUps.push(() => cluster.destroy());
	await cluster.start();
	const smtpPort = await freePort();
	let inbox = await startLocalInbox(smtpPort);

	const settings = {
		DATABASE_URL: cluster.url,
		SMTP_URL: inbox.smtpUrl,
		PUBLIC_URL: 'http://127.0.0.1',
		MAIL_FROM: 'no-reply@example.com',
		GOOGLE_CLIENT_IDS: 'nobody-signs-in',
	};
	const servers = [
		new ServerProcess(await freePort(), settings),
		new ServerProcess(await freePort(), settings),
	];
	cleanUps.push(...servers.map((server) => () => server.stop('SIGKILL')));
	await Promise.all(servers.map((server) => server.start()));

	const url = await startBalancer(servers);
	const db = databaseOn(openPool(cluster.url, 4, createLog('silent')));
	while (households.length < FAMILIES) {
		households.push(
			...(await Promise.all(Array.from({ length: 10 }, () => createHousehold(db, url))))
		);
	}
	console.log(`${households.length} families connected, with two phones each`);

	await survive('No fault', () => sleep(OUTAGE_MS));
	await survive('A process killed', async () => {
		await servers[0]!.stop('SIGKILL');
		await sleep(OUTAGE_MS);
		await servers[0]!.start();
	});
	await survive('The database crashed', async () => {
		await cluster.crash();
		await sleep(OUTAGE_MS);
		await cluster.start();
	});
	await survive('The mail server stopped', async () => {
		const { parent } = households[0]!;
		const invite = () =>
			parent.run('invite', { role: 'relative', email: 'grandma@example.com' });
		await inbox.close();
		await parent.run('renewCode');
		assert.equal((await invite()).mailed, false);
		inbox = await startLocalInbox(smtpPort);
		assert.equal((await invite()).mailed, true);
	});
	await survive('A process restarted', async () => {
		assert.equal(await servers[1]!.stop('SIGTERM'), 0, 'The shutdown was not graceful');
		await servers[1]!.start();
	});

	let changes = 0;
	for (const household of households) {
		assert.ok(await household.isStoredOnce(), 'A change was lost or doubled');
		changes += household.made.entries.size + household.made.pledges.size;
	}
	assert.ok(
		servers.every(({ up }) => up),
		'A process died by itself'
	);
	console.log(`${changes} changes, none lost or doubled`);
	console.log(
		`Peak memory: ${servers.map(({ peakMegabytes }) => `${peakMegabytes} MB`).join(' and ')}`
	);
}

async function finish(error?: unknown) {
	if (error) console.error(error);
	for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
	process.exit(error ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'uncaughtException'])
	process.once(signal, (cause) => void finish(cause));
setTimeout(() => void finish('The run took too long.'), RUN_LIMIT_MS);
main().then(() => finish(), finish);
