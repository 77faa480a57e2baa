import { Router, static as serveFiles } from 'express';
import { contentSecurityPolicy } from 'helmet';

/** Expo puts a hash of the contents in the name of every script, style sheet and asset. */
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

function cacheControlFor(path: string): string {
	return HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the exported app from `root`. Any page that a browser navigates to is its one page. */
export function webAppRoutes(root: string, publicUrl: string): Router {
	const policy = contentSecurityPolicy({
		useDefaults: false,
		directives: {
			defaultSrc: ["'self'"],
			scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
			// react-native-web writes its styles into the page.
			styleSrc: ["'self'", "'unsafe-inline'"],
			imgSrc: ["'self'", 'data:', 'blob:'],
			fontSrc: ["'self'", 'data:'],
			// Older Safari doesn't count a socket to the same host as 'self'.
			connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
			workerSrc: ["'self'", 'blob:'],
			objectSrc: ["'none'"],
			baseUri: ["'none'"],
			formAction: ["'self'"],
			frameAncestors: ["'none'"],
		},
	});
	const files = serveFiles(root, {
		redirect: false,
		setHeaders: (response, path) => response.setHeader('Cache-Control', cacheControlFor(path)),
	});

	return Router()
		.use(policy, files)
		.get('/{*page}', (request, response, next) => {
			if (!request.get('Accept')?.includes('text/html')) return next();
			response.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
		});
}
