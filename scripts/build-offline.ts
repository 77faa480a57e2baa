// Adds the service worker that lets the exported web app open without a network.
import path from 'node:path';

import { generateSW } from 'workbox-build';

const webRoot = 'dist/web';

void generateSW({
	globDirectory: webRoot,
	// Every language is kept, or a new release could be left offline without the one in use.
	globPatterns: ['**/*.{html,js,css,ttf,png,webmanifest}'],
	// Expo keeps the fonts under `assets/node_modules`, which Workbox would skip.
	globIgnores: [],
	dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
	maximumFileSizeToCacheInBytes: 8_000_000,
	navigateFallback: '/index.html',
	navigateFallbackDenylist: [/^\/(auth|health|\.well-known)\b/],
	cleanupOutdatedCaches: true,
	clientsClaim: true,
	inlineWorkboxRuntime: true,
	sourcemap: false,
	swDest: path.join(webRoot, 'sw.js'),
}).then(({ count, warnings }) => {
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
	console.log(`The service worker keeps ${count} files for use offline.`);
});
