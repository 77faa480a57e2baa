import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { acknowledgeAdults, newAdults } from '@/src/domain/family/membership';
import { tokenOf } from '@/test/family/callers';
import type { Phone } from '@/test/family/phone';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

const everythingOn = (phone: Phone) => [...phone.files.disk.values()].join();

describe('joining', () => {
	it('takes one seat when the reply to the first attempt is lost', async () => {
		const [parent, teen] = [await world.parent(), await world.phone()];
		await teen.spend('before joining');
		teen.network.fate = () => 'replyLost';
		await expect(world.join(teen, parent, 'all')).rejects.toThrow('offline');
		teen.network.fate = () => 'delivered';

		await world.join(teen, parent, 'none');
		expect(parent.view.children).toMatchObject([{ id: teen.id, scope: { history: 'none' } }]);
		expect(parent.notesOf(teen)).toEqual([]);
	});

	it('brings the family back when a parent signs in on a new phone', async () => {
		const account = randomUUID();
		const oldPhone = await world.parent(account);
		const teen = await world.join(await world.phone(), oldPhone, 'all');
		await teen.spend('CACHED');
		await settle(teen, oldPhone);

		await oldPhone.run('signOut');
		expect([
			oldPhone.notebook.membership,
			oldPhone.notebook.lostSeat,
			oldPhone.secrets.size,
		]).toEqual([null, null, 0]);
		await expect.poll(() => everythingOn(oldPhone)).not.toContain('CACHED');
		expect((await world.parent(account)).notesOf(teen)).toEqual(['CACHED']);
	});

	it('loses no waiting pocket money when a parent signs out', async () => {
		const { parent, teen } = await world.family();
		parent.network.fate = (request) => (request.startsWith('PUT') ? 'lost' : 'delivered');
		await parent.run('giveExtra', teen.id, {
			id: randomUUID(),
			amountMinor: 5_00,
			date: teen.today,
		});
		await expect(parent.run('signOut')).rejects.toThrow('offline');

		parent.network.fate = () => 'delivered';
		await parent.run('signOut');
		await settle(teen);
		expect(teen.notebook.entries.balanceMinor).toBe(5_00);
	});

	it('stops showing the code of an empty family that its parent gave up on another phone', async () => {
		const account = randomUUID();
		const [tablet, other] = [await world.parent(account), await world.parent()];
		const { link } = await other.run('invite', { role: 'parent' });
		await world.parent(account, tokenOf(link));
		await expect.poll(() => tablet.notebook.membership).toBeNull();
	});

	it('tells a child of each adult who joins after them, once', async () => {
		const { parent, teen } = await world.family();
		const news = () => newAdults(teen.notebook, teen.view.members);
		expect(news()).toEqual([]);

		await world.relative(parent);
		await expect.poll(news).toMatchObject([{ displayName: 'Grandma', role: 'relative' }]);
		await teen.commit(acknowledgeAdults(news().map(({ id }) => id)));
		expect(news()).toEqual([]);
	});

	it('lets a parent also be a relative in two other families', async () => {
		const aunt = await world.parent();
		const links: string[] = [];
		for (const name of ['Bike', 'Guitar']) {
			const { parent, teen } = await world.family();
			await teen.goal(name);
			await settle(teen);
			links.push(tokenOf((await parent.run('invite', { role: 'relative' })).link));
			await aunt.run('joinAsRelative', links.at(-1)!, 'Aunt');
		}
		await aunt.restart();

		expect(aunt.state.relativeLinks).toEqual(links);
		expect(await aunt.run('openRelativeSeat', links[0]!)).toBe(true);
		await settle(aunt);
		expect(aunt.state.relativeSeat.view?.goals).toMatchObject([{ name: 'Bike' }]);
		expect(aunt.state.seat.view?.me.role).toBe('parent');
	});

	it('keeps tokens out of the files, which backups copy', async () => {
		const { teen } = await world.family();
		const { token } = JSON.parse(teen.secrets.get('family.v1.seat')!);
		expect(everythingOn(teen) + (await world.server.dump())).not.toContain(token);
	});
});

describe('leaving', () => {
	it('keeps the notebook and deletes every copy, also from the parent’s phone', async () => {
		const { parent, teen } = await world.family();
		const { id } = teen;
		await teen.spend('LEFT');
		await settle(teen, parent);

		await teen.run('leave');
		await settle(teen, parent);
		expect([teen.notebook.entries.size, teen.notebook.lostSeat, teen.secrets.size]).toEqual([
			1,
			null,
			0,
		]);
		expect(parent.state.children).toEqual({});
		expect((await world.server.dump()) + everythingOn(parent)).not.toMatch(
			new RegExp(`LEFT|${id}`)
		);
	});

	it('finishes after an offline erase and a restart', async () => {
		const { parent, teen } = await world.family();
		await teen.spend('ERASED');
		await settle(teen, parent);
		teen.network.cut();
		await teen.run('leaveAll');
		await teen.notebooks.erase();
		await teen.restart({ onboard: false });
		expect([teen.state.leaving, teen.files.disk.size]).toEqual([true, 0]);
		expect(await world.server.dump()).toContain('ERASED');

		teen.reconnect();
		await expect.poll(() => teen.state.leaving).toBe(false);
		expect(await world.server.dump()).not.toContain('ERASED');
	});

	it.each(['removeMember', 'deleteFamily'] as const)(
		'reaches the child at once after %s',
		async (command) => {
			const { parent, teen } = await world.family();
			await teen.spend('REMOVED');
			await settle(teen);

			await (command === 'removeMember' ? parent.run(command, teen.id) : parent.run(command));
			await expect.poll(() => teen.notebook.lostSeat?.role).toBe('child');
			expect([teen.notebook.membership, teen.notebook.entries.size]).toEqual([null, 1]);
			expect(await world.server.dump()).not.toContain('REMOVED');
		}
	);

	it('deletes a relative’s seat when they leave, and their link when they are removed', async () => {
		const parent = await world.parent();
		const [leaver, removed] = [await world.relative(parent), await world.relative(parent)];
		await leaver.run('leaveAsRelative');
		await settle(leaver);
		await parent.run('removeMember', removed.view.me.id);

		await expect.poll(() => removed.state.relativeLinks).toEqual([]);
		expect([parent.view.members.length, parent.view.invitations]).toEqual([1, []]);
	});
});

it('polls every 30 seconds where sockets don’t get through', async () => {
	const { parent, teen } = await world.family();
	parent.network.carriesSockets = false;
	await parent.stop();
	vi.useFakeTimers({ toFake: ['setInterval'] });
	onTestFinished(() => void vi.useRealTimers());
	await parent.start();
	await settle(parent);
	await teen.spend('lunch');
	await settle(teen);
	expect(parent.notesOf(teen)).toEqual([]);

	vi.advanceTimersByTime(30_000);
	vi.useRealTimers();
	await expect.poll(() => parent.notesOf(teen)).toEqual(['lunch']);
});
