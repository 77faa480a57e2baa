import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { createServer } from 'node:http';

import express, { urlencoded } from 'express';
import { jwtVerify } from 'jose';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

import { listen } from '@/dev/server/listen';
import { appleApi } from '@/server/sign-in/apple-api';

export const BUNDLE_ID = 'app.kelumo';

const [teamId, keyId] = ['TEAM123456', 'KEY1234567'];

type Form = Record<string, string>;

/** oauth2-mock-server at Apple's paths, on loopback, behind a check of the client secret. */
export async function startLocalApple() {
	const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const issuer = Object.assign(new OAuth2Issuer(), { url: 'http://apple.localhost' });
	await issuer.keys.generate('RS256');
	const service = new OAuth2Service(issuer, { token: '/auth/token', revoke: '/auth/revoke' })
		.on('beforeResponse', ({ body }, request) =>
			apple.exchanged.push({ ...request.body, refresh_token: body.refresh_token })
		)
		.on('beforeRevoke', (_reply, request) => apple.revoked.push(request.body));

	const isClient = ({ client_id: subject, client_secret: secret = '' }: Form) =>
		jwtVerify(secret, publicKey, {
			algorithms: ['ES256'],
			issuer: teamId,
			subject,
			audience: 'https://appleid.apple.com',
			requiredClaims: ['iat', 'exp'],
		}).then(
			({ protectedHeader }) => protectedHeader.kid === keyId,
			() => false
		);

	const http = createServer(
		express()
			.use(urlencoded(), async (request, response, next) => {
				const error = (await isClient(request.body))
					? await apple.fault()
					: 'invalid_client';
				if (error === 'down') response.sendStatus(503);
				else if (error) response.status(400).json({ error });
				else next();
			})
			.use(service.requestHandler)
	);
	const credentials = { teamId, keyId, privateKey, storageKey: randomBytes(32) };
	const apple = {
		api: appleApi(`http://127.0.0.1:${await listen(http)}`, credentials),
		exchanged: [] as Form[],
		revoked: [] as Form[],
		/** `down`, or the error with which to refuse a request. */
		fault: async (): Promise<string | void> => undefined,
		close: () => http.close().closeAllConnections(),
	};
	return apple;
}
