import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { callerAt, newParent } from '@/test/family/callers';
import { BUNDLE_ID } from '@/test/family/local-apple';
import { PUBLIC_URL } from '@/test/family/test-server';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

beforeEach(async () => {
	Object.assign(world.server.apple, { exchanged: [], revoked: [], fault: async () => undefined });
	world.server.logs.length = 0;
	await world.server.query('delete from apple_grants');
});

async function signIn({ account = randomUUID(), aud = BUNDLE_ID, token = '' } = {}) {
	const { visitor, issuer } = world.server;
	const provider = 'apple';
	const { proof, nonce } = await visitor.call('beginSignIn', { provider, returnTo: 'app' });
	const idToken = await issuer.issue(provider, account, { nonce, aud });
	const identity = { provider, proof, idToken, code: randomUUID(), language: 'en' } as const;
	const seat = await (token
		? visitor.call('joinAsParent', { ...identity, token })
		: visitor.call('createFamily', identity));
	return { ...callerAt(world.server, seat), account, code: identity.code };
}

type Parent = ReturnType<typeof callerAt>;

const leave = ({ api }: Parent) => api.call('deleteShared', { intent: 'leave' });
const deleteFamily = ({ api, familyId }: Parent) => api.call('deleteFamily', { familyId });

const unsettled = 'select from apple_grants where code is not null or parent_id is null';
const settled = () => expect.poll(() => world.server.query(unsettled)).toEqual([]);
const failed = (how: string) => expect.poll(() => world.server.logs.join()).toContain(how);
const issued = () => world.server.apple.exchanged.map((form) => form.refresh_token);
const revoked = () => world.server.apple.revoked.map((form) => form.token);

/** Any deletion makes the server look for what is due, as its timer does. */
async function appleRecovers() {
	world.server.apple.fault = async () => undefined;
	world.server.clock.aheadMs += 16 * 60_000;
	await leave(await newParent(world.server));
	await settled();
}

it.each<[string, (parent: Parent, owner: Parent) => Promise<unknown>]>([
	['leaves', leave],
	['is removed', ({ memberId }, owner) => owner.api.call('removeMember', { memberId })],
	['deletes the family', deleteFamily],
	['has the family deleted by the other parent', (_parent, owner) => deleteFamily(owner)],
])('leaves no token of Apple’s alive when a parent %s', async (_how, end) => {
	await signIn();
	const owner = await newParent(world.server);
	const parent = await signIn({ token: (await owner.invite('parent')).token });
	await settled();

	await end(parent, owner);
	await settled();
	expect(world.server.apple.revoked).toMatchObject([
		{ client_id: BUNDLE_ID, token: issued()[1], token_type_hint: 'refresh_token' },
	]);
	expect(await world.server.query('select from apple_grants')).toHaveLength(1);
});

it('names the client that each code was made for, and a return address only for the browser’s', async () => {
	const iPhone = await signIn();
	const browser = await signIn({ account: iPhone.account, aud: 'apple' });
	await settled();
	await leave(browser);
	await settled();

	const { exchanged } = world.server.apple;
	expect(exchanged.map((form) => [form.client_id, form.code, form.redirect_uri])).toEqual([
		[BUNDLE_ID, iPhone.code, undefined],
		['apple', browser.code, `${PUBLIC_URL}/auth/return`],
	]);
	expect(new Set(revoked())).toEqual(new Set(issued()));
});

it('holds up neither sign-in nor deletion while Apple hangs, and revokes what it then sends', async () => {
	let answer = () => {};
	const answered = new Promise<void>((resolve) => (answer = resolve));
	world.server.apple.fault = () => answered;
	await leave(await signIn());

	answer();
	await settled();
	expect([issued().length, revoked()]).toEqual([1, issued()]);
});

it.each(['down', 'invalid_client'])(
	'gives up on nothing after "%s", and keeps no code or token readable',
	async (fault) => {
		world.server.apple.fault = async () => fault;
		const parent = await signIn();
		await failed('/auth/token with');
		expect((await world.server.dump()) + world.server.logs.join()).not.toContain(parent.code);
		await appleRecovers();

		world.server.apple.fault = async () => fault;
		await leave(parent);
		await failed('/auth/revoke with');
		expect((await world.server.dump()) + world.server.logs.join()).not.toMatch(
			new RegExp(`${issued()[0]}|${parent.account}`)
		);
		await appleRecovers();
		expect([issued().length, revoked()]).toEqual([1, issued()]);
	}
);

it('doesn’t lose the token that it has to a code that Apple refuses', async () => {
	const { account } = await signIn();
	await settled();
	world.server.apple.fault = async () => 'invalid_grant';
	const parent = await signIn({ account });
	await settled();

	await appleRecovers();
	await leave(parent);
	await settled();
	expect([issued().length, revoked()]).toEqual([1, issued()]);
});

it('revokes nothing of a parent who signs out, or swaps an empty family for another', async () => {
	const { account, api } = await signIn();
	await settled();
	await api.call('signOut', {});
	const { token } = await (await newParent(world.server)).invite('parent');
	await signIn({ account, token, aud: 'apple' });
	await settled();
	expect([issued().length, revoked()]).toEqual([2, []]);
});
