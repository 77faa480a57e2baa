import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLog } from './http/logging';
import { smtpMailer } from './mail/mailer';
import { createServer } from './server';
import { readSettings, type Settings } from './settings';
import { appleProvider, googleProvider } from './sign-in/providers';
import { appLinkRoutes } from './web/app-links';
import { webAppRoutes } from './web/web-app';

const SHUTDOWN_GRACE_MS = 15_000;

async function serve(settings: Settings): Promise<void> {
	const { ANDROID_PACKAGE: packageName, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;
	const log = createLog(settings.LOG_LEVEL);
	const server = await createServer({
		log,
		now: () => new Date(),
		databaseUrl: settings.DATABASE_URL,
		publicUrl: settings.PUBLIC_URL,
		proxies: settings.TRUSTED_PROXIES,
		mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
		providers: {
			apple: settings.apple && appleProvider(settings.apple.clientIds, settings.apple),
			google: settings.GOOGLE_CLIENT_IDS && googleProvider(settings.GOOGLE_CLIENT_IDS),
		},
		pages: [
			appLinkRoutes({
				apple: settings.APPLE_APP_ID,
				android: packageName && fingerprints ? { packageName, fingerprints } : undefined,
			}),
			webAppRoutes('dist/web', settings.PUBLIC_URL),
		],
	});

	await once(server.http.listen(settings.PORT, settings.HOST), 'listening');
	log.info({ port: settings.PORT }, 'Listening');

	await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
	log.info('Shutting down');
	void sleep(SHUTDOWN_GRACE_MS, undefined, { ref: false }).then(() => process.exit(1));
	await server.close();
}

try {
	await serve(readSettings(process.env));
} catch (error) {
	console.error(`Kelumo could not start. ${error instanceof Error ? error.message : ''}`);
	process.exit(1);
}
