import { and, eq, gt } from 'drizzle-orm';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import * as z from 'zod';

import { memberName } from '@/src/domain/family/copy-schemas';
import { closestLanguage } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import type { Identity, Provider } from '@/src/protocol/calls';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Context } from '../context';
import { signInAttempts } from '../db/schema';
import type { Handler } from '../http/calls';
import { Refusal } from '../http/refusal';
import { expiryAfter, hashToken, newToken } from '../sessions/tokens';
import { RETURN_PATH } from './browser-return';
import type { IdentityProvider } from './providers';

/** A person whom Apple or Google has vouched for. */
export type Account = {
	provider: Provider;
	subject: string;
	email: string | null;
	displayName: string;
	/** Apple's authorization code, sealed, and the client that it was made for. */
	grant?: { clientId: string; code: string };
};

const CLOCK_TOLERANCE_SECONDS = 60;

const verifiedEmail = z.object({
	email: z.email(),
	// Apple sends either.
	email_verified: z.literal([true, 'true']),
});

function providerNamed({ providers }: Context, name: Provider): IdentityProvider {
	const provider = providers[name];
	if (!provider) throw new Refusal('notFound', `This server has no sign-in with ${name}.`);
	return provider;
}

export const beginSignIn: Handler<'beginSignIn'> = async (context, input, { network }) => {
	const { authorizeEndpoint, authorizeParams, clientIds } = providerNamed(
		context,
		input.provider
	);
	await context.rates.spend('signIns', network);

	const proof = newToken();
	const nonce = hashToken(proof);
	const expiresAt = expiryAfter(context.now(), API_LIMITS.signInLifeMs);
	await context.db.insert(signInAttempts).values({ nonce, expiresAt });

	const query = new URLSearchParams({
		...authorizeParams,
		client_id: clientIds[0],
		redirect_uri: context.publicUrl + RETURN_PATH,
		response_mode: 'form_post',
		state: input.returnTo,
		nonce,
	});
	// Apple asks for spaces as %20.
	const authorizeUrl = `${authorizeEndpoint}?${query.toString().replaceAll('+', '%20')}`;
	return { proof, nonce, authorizeUrl };
};

async function verifiedClaims(context: Context, identity: Identity): Promise<JWTPayload> {
	const { keys, issuers, clientIds } = providerNamed(context, identity.provider);
	try {
		const { payload } = await jwtVerify(identity.idToken, keys, {
			algorithms: ['RS256'],
			issuer: issuers,
			audience: clientIds,
			requiredClaims: ['exp'],
			currentDate: context.now(),
			clockTolerance: CLOCK_TOLERANCE_SECONDS,
		});
		return payload;
	} catch (error) {
		// jose's timeout and its generic error mean that the provider's keys could not be fetched.
		const tokenAtFault =
			error instanceof errors.JOSEError &&
			![errors.JWKSTimeout.code, errors.JOSEError.code].includes(error.code);
		throw tokenAtFault ? new Refusal('signInRefused', error.message) : error;
	}
}

async function grantOf(
	{ api, clientIds }: IdentityProvider,
	{ aud }: JWTPayload,
	code: string | undefined
): Promise<Account['grant']> {
	const clientId = clientIds.find((id) => [aud].flat().includes(id));
	return api && clientId && code ? { clientId, code: await api.seal(code) } : undefined;
}

/** Checks an identity token and uses up its nonce. */
export async function verifyIdentity(context: Context, identity: Identity): Promise<Account> {
	const claims = await verifiedClaims(context, identity);
	const nonce = hashToken(identity.proof);
	if (!claims.sub || claims.nonce !== nonce) {
		throw new Refusal('signInRefused', 'The token was not issued for this sign-in.');
	}
	const used = await context.db
		.delete(signInAttempts)
		.where(and(eq(signInAttempts.nonce, nonce), gt(signInAttempts.expiresAt, context.now())))
		.returning();
	if (used.length === 0) throw new Refusal('signInRefused', 'This sign-in is used or too old.');

	const name =
		identity.displayName ?? memberName.safeParse(claims.given_name ?? claims.name).data;
	return {
		provider: identity.provider,
		subject: claims.sub,
		grant: await grantOf(providerNamed(context, identity.provider), claims, identity.code),
		email: verifiedEmail.safeParse(claims).data?.email ?? null,
		displayName:
			name ??
			(await createTranslator(closestLanguage(identity.language))).t('mail.unnamedParent'),
	};
}
