// These run on what `npm run build` makes, under the production server.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { dropDatabase, ensureDatabase } from '@/dev/server/local-database';
import { freePort, ServerProcess } from '@/test/faults/processes';

import { addSpend, balance, button, openTab, startAlone, upload } from './support/steps';
import { expect, test as journey } from './support/test';

const test = journey.extend<{ release: { server: ServerProcess; folder: string } }>({
	async release({ browserName }, provide) {
		// Inside the project, where the server finds its packages.
		const folder = mkdtempSync(`dist/${browserName}-`);
		for (const part of ['dist/web', 'dist/server', 'drizzle'])
			cpSync(part, path.join(folder, part), { recursive: true });
		const port = await freePort();
		const database = `kelumo_release_${port}`;
		const settings = {
			DATABASE_URL: await ensureDatabase(database),
			PUBLIC_URL: `http://localhost:${port}`,
			SMTP_URL: 'smtp://mail.invalid',
			GOOGLE_CLIENT_IDS: 'unused',
		};
		const server = new ServerProcess(port, settings, folder);
		await server.start();
		await provide({ server, folder });
		expect(await server.stop('SIGTERM')).toBe(0);
		await dropDatabase(database);
		rmSync(folder, { recursive: true });
	},
	baseURL: ({ release }, provide) => provide(`http://localhost:${release.server.port}`),
});

const isKeptForOffline = (page: Page) =>
	page.evaluate(() => navigator.serviceWorker.controller !== null);

test('once opened, the app works with the server gone, Import included', async ({
	page,
	release,
}) => {
	await startAlone(page);
	await expect.poll(() => isKeptForOffline(page), { timeout: 60_000 }).toBe(true);
	await release.server.stop('SIGTERM');

	await page.reload();
	await addSpend(page, 'Food', '4.50');
	await openTab(page, 'Charts');
	await expect(button(page, /^Food/).first()).toBeVisible();
	await page.goto('/import');
	const buffer = Buffer.from(
		'Date,Description,Amount\n2026-03-05,Bus,-2.00\n2026-03-06,Wages,20.00'
	);
	await upload(page, 'Choose a file', { name: 'march.csv', mimeType: 'text/csv', buffer });
	await button(page, 'Confirm').click();
	await expect(balance(page)).toContainText('€13.50');
});

test('a new release takes over at the next start, with the notebook whole', async ({
	page,
	release,
}) => {
	await startAlone(page);
	await addSpend(page, 'Food', '4.50');
	await expect.poll(() => isKeptForOffline(page), { timeout: 60_000 }).toBe(true);

	const index = path.join(release.folder, 'dist/web/index.html');
	writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-release="next"'));
	execFileSync(process.execPath, ['--import', 'tsx', path.resolve('scripts/build-offline.ts')], {
		cwd: release.folder,
	});
	const isDownloaded = () =>
		page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
	await page.reload();
	await expect.poll(isDownloaded, { timeout: 60_000 }).toBe(true);

	await page.reload({ waitUntil: 'commit' });
	// The old worker hands over once it has stopped, and under a debugger it never does so by itself.
	const session = await page.context().newCDPSession(page);
	await session.send('ServiceWorker.enable');
	await expect(async () => {
		await balance(page).waitFor();
		await session.send('ServiceWorker.stopAllWorkers');
		await expect(page.locator('body')).toHaveAttribute('data-release', 'next', {
			timeout: 5000,
		});
	}).toPass();
	await expect(balance(page)).toContainText('−€4.50');
});
