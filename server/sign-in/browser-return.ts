import { Router, urlencoded } from 'express';
import * as z from 'zod';

import { API_LIMITS } from '@/src/protocol/limits';
import { APP_PATHS, SIGNED_IN_LINK } from '@/src/protocol/links';

/** The redirect address to register with Apple and Google. */
export const RETURN_PATH = '/auth/return';

const DESTINATIONS = { app: SIGNED_IN_LINK, web: APP_PATHS.signedIn };

const postedSchema = z.object({
	state: z.enum(['app', 'web']),
	id_token: z.string().optional(),
	code: z.string().optional(),
	/** Apple's JSON with the person's name, on their first sign-in only. */
	user: z.string().optional(),
	error: z.string().optional(),
});

/** Hands what the provider posted on to the app, in a fragment, which no server or log sees. */
export function browserReturnRoutes(): Router {
	const form = urlencoded({ limit: API_LIMITS.bodyBytes });
	return Router().post(RETURN_PATH, form, (request, response) => {
		const { state, ...result } = postedSchema.parse(request.body);
		response.set('Cache-Control', 'no-store');
		response.redirect(303, `${DESTINATIONS[state]}#${new URLSearchParams(result).toString()}`);
	});
}
