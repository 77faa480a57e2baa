import { defineConfig } from '@playwright/test';

import { chromiumPath, PHONE } from './e2e/support/chromium';

const PORT = process.env.PORT ?? '8181';
/** A Kelumo that is already running, such as `npm run dev`, in place of a fresh build. */
const running = process.env.KELUMO_URL;

// Journeys work out dates themselves, and must agree with the browser on what today is.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	forbidOnly: true,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		...PHONE,
		baseURL: running ?? `http://localhost:${PORT}`,
		actionTimeout: 20_000,
		launchOptions: { executablePath: chromiumPath() },
		screenshot: 'only-on-failure',
	},
	webServer: running
		? undefined
		: {
				command: 'npm run build && npm run dev -- --built',
				port: Number(PORT),
				env: { PORT },
				timeout: 15 * 60_000,
				gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
			},
});
