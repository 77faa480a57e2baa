import type { KeyObject } from 'node:crypto';

import { CompactEncrypt, compactDecrypt, SignJWT } from 'jose';
import * as z from 'zod';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

export type AppleCredentials = {
	teamId: string;
	keyId: string;
	privateKey: KeyObject;
	/** 32 bytes, which encrypt codes and tokens for the database. */
	storageKey: Uint8Array;
};

/** Sign in with Apple's REST API. Codes and tokens go in and come out sealed. */
export type AppleApi = {
	seal(secret: string): Promise<string>;
	/** The code's refresh token, or undefined if the code is wrong, used or over five minutes old. */
	exchange(clientId: string, code: string, redirectUri?: string): Promise<string | undefined>;
	revoke(clientId: string, refreshToken: string): Promise<void>;
};

const TIMEOUT_MS = 10_000;

const tokensSchema = z.object({ refresh_token: z.string() });
const refusalSchema = z.object({ error: z.string() });

export function appleApi(origin: string, credentials: AppleCredentials): AppleApi {
	const { teamId, keyId, privateKey, storageKey } = credentials;

	const seal: AppleApi['seal'] = (secret) =>
		new CompactEncrypt(Buffer.from(secret))
			.setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
			.encrypt(storageKey);
	const unseal = async (sealed: string): Promise<string> =>
		Buffer.from((await compactDecrypt(sealed, storageKey)).plaintext).toString();

	/** Undefined if Apple doesn't know the code or token, which no retry would change. */
	async function post(
		path: string,
		clientId: string,
		fields: Record<string, string>
	): Promise<string | undefined> {
		const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ORIGIN })
			.setProtectedHeader({ alg: 'ES256', kid: keyId })
			.setIssuedAt()
			.setExpirationTime('5m')
			.sign(privateKey);
		const reply = await fetch(origin + path, {
			method: 'POST',
			body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
		const body = await reply.text();
		if (reply.ok) return body;
		const reason = reply.status === 400 && refusalSchema.parse(JSON.parse(body)).error;
		if (reason === 'invalid_grant') return undefined;
		throw new Error(`Apple answered ${path} with ${reason || reply.status}.`);
	}

	return {
		seal,
		async exchange(clientId, code, redirectUri) {
			const body = await post('/auth/token', clientId, {
				grant_type: 'authorization_code',
				code: await unseal(code),
				...(redirectUri && { redirect_uri: redirectUri }),
			});
			return body && seal(tokensSchema.parse(JSON.parse(body)).refresh_token);
		},
		async revoke(clientId, refreshToken) {
			const token = await unseal(refreshToken);
			await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
		},
	};
}
