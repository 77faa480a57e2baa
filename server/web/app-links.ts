import { Router } from 'express';

import { APP_PATHS } from '@/src/protocol/links';

export type AppIds = {
	/** The team id and the bundle id, joined by a dot. */
	apple?: string;
	android?: { packageName: string; fingerprints: string[] };
};

/** The files with which iOS and Android check that this server's links may open the app. */
export function appLinkRoutes({ apple, android }: AppIds): Router {
	const router = Router();
	if (apple) {
		const paths = [APP_PATHS.join, `${APP_PATHS.relative}/*`, `${APP_PATHS.parent}/*`];
		const details = [{ appIDs: [apple], components: paths.map((path) => ({ '/': path })) }];
		router.get('/.well-known/apple-app-site-association', (_request, response) => {
			response.json({ applinks: { details } });
		});
	}
	if (android) {
		const target = {
			namespace: 'android_app',
			package_name: android.packageName,
			sha256_cert_fingerprints: android.fingerprints,
		};
		router.get('/.well-known/assetlinks.json', (_request, response) => {
			response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
		});
	}
	return router;
}
