import { randomUUID } from 'node:crypto';

import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { createLocalIssuer } from '@/dev/server/local-issuer';
import { DAY_MS } from '@/src/domain/calendar';
import type { Provider } from '@/src/protocol/calls';
import { callerAt, newParent, outcomeOf } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

async function identity(
	claims: object = {},
	provider: Provider = 'google',
	account: string = randomUUID()
) {
	const { proof, nonce } = await world.server.visitor.call('beginSignIn', {
		provider,
		returnTo: 'app',
	});
	const idToken = await world.server.issuer.issue(provider, account, { nonce, ...claims });
	return { provider, proof, idToken, language: 'en' };
}

const signIn = (given: Awaited<ReturnType<typeof identity>>) =>
	world.server.visitor.call('createFamily', given);

describe('an identity token', () => {
	it.each([
		['another issuer', { iss: 'https://elsewhere.example' }],
		['another app', { aud: 'another-app' }],
		['the other provider', { aud: 'apple' }],
		['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 600 }],
		['no expiry', { exp: undefined }],
		['no subject', { sub: undefined }],
		['no nonce', { nonce: undefined }],
	])('is refused with %s', async (_what, claims) => {
		await expect(signIn(await identity(claims))).rejects.toThrow('signInRefused');
	});

	it('is refused unsigned, with a shared secret, or with another key', async () => {
		const good = await identity();
		const claims = decodeJwt(good.idToken);
		for (const idToken of [
			new UnsecuredJWT(claims).encode(),
			await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
			await (await createLocalIssuer()).issue('google', 'Alex', claims),
			good.idToken.replace(/[^.]+$/, (await identity()).idToken.split('.')[2]!),
			'not a token',
		]) {
			await expect(signIn({ ...good, idToken })).rejects.toThrow('signInRefused');
		}
		expect(await outcomeOf(signIn(good))).toBe('ok');
	});

	it('works once, soon, and only for the app that began the sign-in', async () => {
		const [first, second, slow] = [await identity(), await identity(), await identity()];
		await expect(signIn({ ...first, proof: second.proof })).rejects.toThrow('signInRefused');
		const outcomes = await Promise.all([first, first].map((given) => outcomeOf(signIn(given))));
		expect(outcomes.sort()).toEqual(['ok', 'signInRefused']);

		world.server.clock.aheadMs = 16 * 60_000;
		await expect(signIn(slow)).rejects.toThrow('signInRefused');
	});
});

describe('a parent', () => {
	it('is a provider and a subject, whatever their address', async () => {
		const account = randomUUID();
		const atOnce = [
			await identity({}, 'google', account),
			await identity({ email: 'new@example.com' }, 'google', account),
		];
		const [first, second] = await Promise.all(atOnce.map(signIn));
		const withApple = await signIn(await identity({}, 'apple', account));
		expect(second!.memberId).toBe(first!.memberId);
		expect(withApple.familyId).not.toBe(first!.familyId);
	});

	it('gets a name when Apple gives none, and no mail at an unverified address', async () => {
		const claims = {
			given_name: undefined,
			email: 'unverified@example.com',
			email_verified: 'false',
		};
		const parent = callerAt(world.server, await signIn(await identity(claims, 'apple')));
		expect((await parent.view()).me.displayName).toBe('Parent');
		expect(await world.server.dump()).not.toContain('unverified@');
	});
});

describe('a session', () => {
	it('lasts for as long as it is used, and expires when it isn’t', async () => {
		const [regular, absent] = [await newParent(world.server), await newParent(world.server)];
		for (const days of [300, 600, 900]) {
			world.server.clock.aheadMs = days * DAY_MS;
			expect(await outcomeOf(regular.view())).toBe('ok');
		}
		await expect(absent.view()).rejects.toThrow('signedOut');
	});

	it('ends on signing out, on that device alone', async () => {
		const account = randomUUID();
		const [phone, tablet] = [
			await newParent(world.server, account),
			await newParent(world.server, account),
		];
		await phone.api.call('signOut', {});
		expect([await outcomeOf(phone.view()), await outcomeOf(tablet.view())]).toEqual([
			'signedOut',
			'ok',
		]);
	});
});

it.each([
	['web', 303, '/signed-in#id_token=a.b.c&code=c0de'],
	['app', 303, 'kelumo://signed-in#id_token=a.b.c&code=c0de'],
	['https://elsewhere.example', 400, null],
])(
	'returns from the browser flow to the app and nowhere else (%s)',
	async (state, status, location) => {
		const body = new URLSearchParams({ state, id_token: 'a.b.c', code: 'c0de' });
		const reply = await fetch(`${world.server.url}/auth/return`, {
			method: 'POST',
			body,
			redirect: 'manual',
		});
		expect([reply.status, reply.headers.get('location')]).toEqual([status, location]);
	}
);
