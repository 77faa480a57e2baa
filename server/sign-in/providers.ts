import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { Provider } from '@/src/protocol/calls';

import { APPLE_ORIGIN, appleApi, type AppleApi, type AppleCredentials } from './apple-api';

export type IdentityProvider = {
	issuers: string[];
	/** The audiences that a token may name. The first is the one for the browser flow. */
	clientIds: [string, ...string[]];
	keys: JWTVerifyGetKey;
	authorizeEndpoint: string;
	authorizeParams: Record<string, string>;
	/** Apple's alone, which wants to hear when an account is deleted. */
	api?: AppleApi;
};

export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;

export function appleProvider(
	clientIds: IdentityProvider['clientIds'],
	credentials: AppleCredentials
): IdentityProvider {
	return {
		issuers: [APPLE_ORIGIN],
		clientIds,
		keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
		authorizeEndpoint: `${APPLE_ORIGIN}/auth/authorize`,
		// Apple doesn't offer `id_token` without `code`.
		authorizeParams: { response_type: 'code id_token', scope: 'name email' },
		api: appleApi(APPLE_ORIGIN, credentials),
	};
}

export function googleProvider(clientIds: IdentityProvider['clientIds']): IdentityProvider {
	return {
		issuers: ['https://accounts.google.com', 'accounts.google.com'],
		clientIds,
		keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
		authorizeEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
		authorizeParams: {
			response_type: 'id_token',
			scope: 'openid email profile',
			prompt: 'select_account',
		},
	};
}
