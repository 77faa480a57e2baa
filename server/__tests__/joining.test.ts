import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@/src/domain/calendar';
import { formatCode, readJoinLink } from '@/src/protocol/links';
import { callerAt, newChild, newParent, outcomeOf, tokenOf } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

const preview = (joinCode: string, familyId?: string) =>
	outcomeOf(world.server.visitor.call('previewJoin', { joinCode, familyId }));
const joinByLink = (token: string) =>
	world.server.visitor.call('joinAsRelative', { token, displayName: 'Grandma' });
const joinAsParent = async (token: string, account: string = randomUUID()) =>
	world.server.visitor.call('joinAsParent', { ...(await world.server.identity(account)), token });

describe('a join code', () => {
	it('works scanned, or typed in any case with spaces and dashes', async () => {
		const parent = await newParent(world.server);
		const { code, link } = await parent.renewCode();
		expect(code).toMatch(/^[^01ILO]{8}$/);
		expect(readJoinLink(link)).toEqual({ familyId: parent.familyId, joinCode: code });
		expect(readJoinLink('https://example.com/menu')).toBeUndefined();

		for (const typed of [
			` ${formatCode(code).toLowerCase()} `,
			formatCode(code).replace(' ', '-'),
			formatCode(code).replace(' ', ' – '),
		]) {
			expect(await preview(typed)).toBe('ok');
		}
		expect([await preview(code, parent.familyId), await preview(code, randomUUID())]).toEqual([
			'ok',
			'expired',
		]);
	});

	it('ends when it is renewed, and after 24 hours', async () => {
		const parent = await newParent(world.server);
		const { code } = await parent.renewCode();
		world.server.clock.aheadMs = DAY_MS - 60_000;
		expect([await preview(parent.code), await preview(code)]).toEqual(['expired', 'ok']);

		world.server.clock.aheadMs = DAY_MS;
		await expect(newChild(world.server, code)).rejects.toThrow('expired');
		expect((await parent.view()).joinCode).toBeNull();
	});

	it('seats nine of eleven children who join at once', async () => {
		const parent = await newParent(world.server);
		const joins = Array.from({ length: 11 }, () =>
			outcomeOf(newChild(world.server, parent.code))
		);
		expect((await Promise.all(joins)).filter((outcome) => outcome !== 'ok')).toEqual([
			'familyFull',
			'familyFull',
		]);
		expect((await parent.view()).members).toHaveLength(10);
		await expect(parent.invite('relative')).rejects.toThrow('familyFull');

		const childId = (await parent.view()).children[0]!.id;
		const { code } = await parent.api.call('issueSeatCode', { childId, language: 'en' });
		const newPhones = await Promise.all(
			[1, 2].map(() => outcomeOf(newChild(world.server, code)))
		);
		expect(newPhones.sort()).toEqual(['expired', 'ok']);
	});

	it('doesn’t let a removed child back in', async () => {
		const parent = await newParent(world.server);
		const { memberId } = await newChild(world.server, parent.code);
		await parent.api.call('removeMember', { memberId });
		expect(await preview(parent.code)).toBe('expired');
	});
});

describe('a relative’s link', () => {
	it('creates nobody when previewed, and one seat however often it is opened', async () => {
		const parent = await newParent(world.server, 'Robin');
		const { token } = await parent.invite('relative');
		const look = () => world.server.visitor.call('previewInvitation', { token });
		expect(await look()).toEqual({ role: 'relative', parents: ['Robin'], seatOf: null });
		expect((await parent.view()).members).toHaveLength(1);

		const [phone, laptop] = await Promise.all([joinByLink(token), joinByLink(token)]);
		expect([laptop.memberId, (await look()).seatOf]).toEqual([phone.memberId, 'Grandma']);
	});

	it('lasts 14 days, or 24 hours once used, and the device that joined stays in', async () => {
		const parent = await newParent(world.server);
		const [used, waiting, late] = [
			await parent.invite('relative'),
			await parent.invite('relative'),
			await parent.invite('relative'),
		];
		const relative = callerAt(world.server, await joinByLink(used.token));
		const after = (days: number, token: string) => {
			world.server.clock.aheadMs = days * DAY_MS;
			return outcomeOf(joinByLink(token));
		};

		expect([await after(0.9, used.token), await after(1, used.token)]).toEqual([
			'ok',
			'expired',
		]);
		expect([await after(13.9, waiting.token), await after(14, late.token)]).toEqual([
			'ok',
			'expired',
		]);
		expect(await outcomeOf(relative.view())).toBe('ok');
	});

	it('can be revoked, and renewed for the same seat', async () => {
		const parent = await newParent(world.server);
		const { id: invitationId, token } = await parent.invite('relative');
		const { memberId } = await joinByLink(token);
		await parent.api.call('revokeInvitation', { invitationId });
		await expect(joinByLink(token)).rejects.toThrow('expired');

		const { link } = await parent.api.call('renewInvitation', { invitationId, language: 'en' });
		expect(await joinByLink(tokenOf(link))).toMatchObject({ memberId });
		await expect(joinByLink(token)).rejects.toThrow('expired');
	});

	it('makes nobody a parent', async () => {
		const { token } = await (await newParent(world.server)).invite('relative');
		await expect(joinAsParent(token)).rejects.toThrow('expired');
	});
});

describe('a second parent', () => {
	it('joins by a link that works once', async () => {
		const { token } = await (await newParent(world.server)).invite('parent');
		const outcomes = await Promise.all([1, 2].map(() => outcomeOf(joinAsParent(token))));
		expect(outcomes.sort()).toEqual(['expired', 'ok']);
	});

	it('gives up an empty family of their own, and never one with members', async () => {
		const [single, busy] = [randomUUID(), randomUUID()];
		await newParent(world.server, single);
		await newChild(world.server, (await newParent(world.server, busy)).code);
		const parent = await newParent(world.server);
		const { token } = await parent.invite('parent');

		await expect(joinAsParent(token, busy)).rejects.toThrow('inAnotherFamily');
		expect(await joinAsParent(token, single)).toMatchObject({ familyId: parent.familyId });
	});

	it('can’t remove the first, inherits the family from them, and takes it along as the last', async () => {
		const first = await newParent(world.server);
		const [child, second] = [await newChild(world.server, first.code), await first.addParent()];
		await expect(second.api.call('removeMember', { memberId: first.memberId })).rejects.toThrow(
			'forbidden'
		);

		await first.api.call('deleteShared', { intent: 'leave' });
		expect((await second.view()).me.owner).toBe(true);
		await second.api.call('deleteShared', { intent: 'leave' });
		await expect(child.view()).rejects.toThrow('signedOut');
		expect(await world.server.dump()).not.toContain(first.familyId);
	});

	it('can’t return after removal by a code or a link that they saw', async () => {
		const first = await newParent(world.server);
		const [{ memberId }, spare] = [await first.addParent(), await first.invite('parent')];
		await first.api.call('removeMember', { memberId });
		expect([await preview(first.code), await outcomeOf(joinAsParent(spare.token))]).toEqual([
			'expired',
			'expired',
		]);
	});
});
