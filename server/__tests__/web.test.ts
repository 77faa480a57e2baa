import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { PUBLIC_URL } from '@/test/family/test-server';
import { setUpWorld } from '@/test/family/world';

import { appLinkRoutes } from '../web/app-links';
import { webAppRoutes } from '../web/web-app';

const SCRIPT = `/index-${'0f'.repeat(16)}.js`;
const root = mkdtempSync(join(tmpdir(), 'kelumo-web-'));
writeFileSync(join(root, 'index.html'), '<title>Kelumo</title>');
writeFileSync(join(root, SCRIPT), 'start();\n'.repeat(1_000));
afterAll(() => rmSync(root, { recursive: true }));

const apps = {
	apple: 'ABCDE12345.app.kelumo',
	android: { packageName: 'app.kelumo', fingerprints: ['AA:BB'] },
};
const world = setUpWorld({ pages: [appLinkRoutes(apps), webAppRoutes(root, PUBLIC_URL)] });

const get = (path: string, accept = '*/*') =>
	fetch(world.server.url + path, { headers: { accept } });

it.each(['/', '/join?code=K7QM4XWD', '/family', '/goals', '/r/abc', '/signed-in'])(
	'serves the app for a navigation to %s, with a content policy and no stale copy',
	async (path) => {
		const reply = await get(path, 'text/html');
		expect([await reply.text(), reply.headers.get('cache-control')]).toEqual([
			'<title>Kelumo</title>',
			'no-cache',
		]);
		expect(reply.headers.get('content-security-policy')).toContain("default-src 'self'");
		expect(reply.headers.get('referrer-policy')).toBe('no-referrer');
	}
);

it('compresses hashed files and lets them be kept, and doesn’t pass the page off as a script', async () => {
	const { headers } = await get(SCRIPT);
	expect(headers.get('cache-control')).toContain('immutable');
	expect(headers.get('content-encoding')).toMatch(/gzip|br/);
	expect((await get('/index-gone.js')).status).toBe(404);
});

it('serves the health check and the files that let links open the app', async () => {
	expect(await (await get('/health')).json()).toEqual({ database: 'up' });
	expect(await (await get('/.well-known/apple-app-site-association')).json()).toMatchObject({
		applinks: {
			details: [
				{ appIDs: [apps.apple], components: expect.arrayContaining([{ '/': '/r/*' }]) },
			],
		},
	});
	expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
		{ target: { package_name: 'app.kelumo', sha256_cert_fingerprints: ['AA:BB'] } },
	]);
});
