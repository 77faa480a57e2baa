import { Router, urlencoded } from 'express';
import { createLocalJWKSet } from 'jose';
import { OAuth2Issuer } from 'oauth2-mock-server';
import * as z from 'zod';

import type { IdentityProvider, IdentityProviders } from '@/server/sign-in/providers';
import type { Identity, Provider } from '@/src/protocol/calls';
import type { Api } from '@/src/sync/api';

import { escapeHtml, page } from './page';

export const SAMPLE_PARENT = 'Sam';

const SIGN_IN_PATH = '/dev/sign-in';
const ISSUER_URL = 'http://issuer.localhost';

/** Stands in for Apple and Google. Its tokens go through the server's real verifier. */
export type LocalIssuer = {
	providers: IdentityProviders;
	/** The page on which a developer chooses who signs in. */
	routes: Router;
	/** A token for the account called `name`. `claims` adds to it or overrides it. */
	issue(provider: Provider, name: string, claims: object): Promise<string>;
};

const requestSchema = z.object({
	client_id: z.enum(['apple', 'google']),
	redirect_uri: z.url(),
	state: z.string(),
	nonce: z.string(),
	name: z.string().trim().min(1),
});

const CHOOSER = page(
	'Local sign-in',
	`<p>This page stands in for Apple and Google. Each name is an account.</p>
	<form method="post">
		<button name="name" value="Alex">Alex</button>
		<button name="name" value="Robin">Robin</button>
		<button name="name" value="${SAMPLE_PARENT}">${SAMPLE_PARENT}, with the sample family</button>
	</form>
	<form method="post">
		<label>Another name <input name="name" required></label>
		<button>Sign in</button>
	</form>`
);

function postBack(path: string, fields: Record<string, string>): string {
	const inputs = Object.entries(fields).map(
		([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`
	);
	const form = `<form method="post" action="${escapeHtml(path)}">${inputs.join('')}</form>`;
	return page('Signing in', `${form}<script>document.forms[0].submit()</script>`);
}

export async function createLocalIssuer(): Promise<LocalIssuer> {
	const issuer = new OAuth2Issuer();
	issuer.url = ISSUER_URL;
	await issuer.keys.generate('RS256');

	const provider = (clientId: Provider): IdentityProvider => ({
		issuers: [ISSUER_URL],
		clientIds: [clientId],
		keys: createLocalJWKSet({ keys: issuer.keys.toJSON() }),
		authorizeEndpoint: SIGN_IN_PATH,
		authorizeParams: {},
	});

	const issue: LocalIssuer['issue'] = (aud, name, claims) => {
		const sub = name.toLowerCase();
		const email = `${sub.replace(/\W/g, '_')}@example.com`;
		const account = { aud, sub, given_name: name, email, email_verified: true };
		return issuer.buildToken({
			scopesOrTransform: (_header, payload) => void Object.assign(payload, account, claims),
		});
	};

	const routes = Router()
		.get(SIGN_IN_PATH, (_request, response) => void response.send(CHOOSER))
		.post(SIGN_IN_PATH, urlencoded(), async (request, response) => {
			const asked = requestSchema.parse({ ...request.query, ...(request.body as object) });
			const token = await issue(asked.client_id, asked.name, { nonce: asked.nonce });
			// The path alone, so that each *.localhost "phone" returns to its own origin.
			const { pathname } = new URL(asked.redirect_uri);
			response.send(postBack(pathname, { id_token: token, state: asked.state }));
		});

	return { providers: { apple: provider('apple'), google: provider('google') }, routes, issue };
}

/** What a parent's app holds after a sign-in, without the page. */
export async function identityOf(api: Api, issuer: LocalIssuer, name: string): Promise<Identity> {
	const provider = 'google';
	const { proof, nonce } = await api.call('beginSignIn', { provider, returnTo: 'web' });
	return {
		provider,
		proof,
		idToken: await issuer.issue(provider, name, { nonce }),
		language: 'en',
	};
}
