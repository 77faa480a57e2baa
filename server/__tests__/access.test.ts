import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';

import { CALLS, type CallName } from '@/src/protocol/calls';
import { Api } from '@/src/sync/api';
import { entryChange, goalChange, newChild, newParent, outcomeOf } from '@/test/family/callers';
import { photograph } from '@/test/family/photograph';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

/** A family in which `child` shares a goal with a picture, and everyone who might ask about it. */
async function gather() {
	const { server } = world;
	const [parent, otherParent] = [await newParent(server), await newParent(server)];
	const [child, sibling] = [
		await newChild(server, parent.code),
		await newChild(server, parent.code),
	];
	const [removedChild, removedParent] = [
		await newChild(server, parent.code),
		await parent.addParent(),
	];
	for (const { memberId } of [removedChild, removedParent])
		await parent.api.call('removeMember', { memberId });

	const photoId = randomUUID();
	const goal = goalChange({ photoId });
	const picture = new Blob([await photograph()]);
	await child.send(goal, entryChange());
	await child.api.uploadPicture(photoId, picture);

	const people = {
		nobody: { token: undefined },
		removedChild,
		removedParent,
		otherParent,
		otherChild: await newChild(server, otherParent.code),
		otherRelative: await otherParent.addRelative(),
		sibling,
		relative: await parent.addRelative(),
		child,
		parent,
	};
	// Every call is given all of these, and takes the ones that it needs.
	const input = {
		familyId: parent.familyId,
		childId: child.memberId,
		memberId: child.memberId,
		invitationId: (await parent.invite('relative')).id,
		goalId: goal.id,
		id: randomUUID(),
		batchId: randomUUID(),
		after: child.after,
		changes: [],
		intent: 'reset',
		history: 'all',
		role: 'relative',
		language: 'en',
		displayName: 'New name',
		state: 'promised',
		origin: 'parent',
		mode: 'regular',
		period: 'weekly',
		startDate: '2027-01-08',
		amountMinor: 10_00,
		updatedAt: 1,
	};
	const attempt = (name: Route, api: Api) => {
		if (name === 'uploadPicture') return api.uploadPicture(photoId, picture);
		if (name === 'downloadPicture') return api.downloadPicture(child.memberId, photoId);
		return api.call(name, input as never);
	};
	return { people, attempt };
}

type Route = CallName | 'uploadPicture' | 'downloadPicture';
type Person = keyof Awaited<ReturnType<typeof gather>>['people'];

/** Who may make each call about this family and this child. Everyone else must be refused. */
const ALLOWED: Partial<Record<Route, Person[]>> = {
	readFamily: ['sibling', 'relative', 'child', 'parent'],
	readShared: ['child', 'parent'],
	downloadPicture: ['relative', 'child', 'parent'],
	uploadPicture: ['child'],
	sync: ['child'],
	deleteShared: ['child'],
	pledge: ['relative', 'parent'],
	setPocketMoney: ['parent'],
	renewCode: ['parent'],
	issueSeatCode: ['parent'],
	invite: ['parent'],
	renewInvitation: ['parent'],
	revokeInvitation: ['parent'],
	removeMember: ['parent'],
	deleteFamily: ['parent'],
	// These two name nobody, and act on the caller.
	rename: ['otherParent', 'otherRelative', 'relative', 'parent'],
	signOut: ['otherParent', 'parent'],
};

describe('routes', () => {
	it('has a row for every call that needs a session', () => {
		const guarded = Object.entries(CALLS).filter(([, call]) => 'roles' in call);
		expect(guarded.filter(([name]) => !(name in ALLOWED))).toEqual([]);
	});

	it.each(Object.entries(ALLOWED) as [Route, Person[]][])(
		'%s is for %j alone',
		async (name, allowed) => {
			const { people, attempt } = await gather();
			const as = (person: Person) =>
				outcomeOf(attempt(name, new Api(world.server.url, people[person].token)));
			const stored = await world.server.dump();

			for (const person of Object.keys(people) as Person[]) {
				if (allowed.includes(person)) continue;
				const hasSession = !/nobody|removed/.test(person);
				expect(await as(person), person).toMatch(
					hasSession ? /^(forbidden|notFound|outOfStep)$/ : 'signedOut'
				);
			}
			expect(await world.server.dump()).toBe(stored);

			const outcomes = [];
			for (const person of allowed) outcomes.push(await as(person));
			// The parent comes second to the same pledge, which is by then the relative's.
			expect(outcomes).toEqual(
				name === 'pledge' ? ['ok', 'notFound'] : allowed.map(() => 'ok')
			);
		}
	);

	it('tells a sibling a child’s name, and nothing more', async () => {
		const { people, attempt } = await gather();
		await attempt('pledge', people.parent.api);
		await attempt('setPocketMoney', people.parent.api);

		const { members, ...rest } = await people.sibling.view();
		expect(members.map(({ id }) => id)).toContain(people.child.memberId);
		expect(JSON.stringify(rest)).not.toContain(people.child.memberId);
		expect([rest.joinCode, rest.invitations]).toEqual([null, []]);
	});
});

describe('socket rooms', () => {
	async function listen(token: string | undefined) {
		const socket = io(world.server.url, {
			auth: { token },
			transports: ['websocket'],
			forceNew: true,
		});
		onTestFinished(() => void socket.close());
		const heard: unknown[][] = [];
		socket.onAny((...event) => heard.push(event));
		const ended = new Promise((resolve) =>
			socket.on('disconnect', resolve).on('connect_error', resolve)
		);
		await Promise.race([ended, new Promise<void>((resolve) => socket.on('connect', resolve))]);
		return { admitted: socket.connected, heard, ended };
	}

	type Happening = (gathered: Awaited<ReturnType<typeof gather>>) => Promise<unknown>;

	it.each<[string, Person[], Happening]>([
		['an entry', ['parent'], ({ people }) => people.child.send(entryChange())],
		['a goal', ['relative', 'parent'], ({ people }) => people.child.send(goalChange())],
		[
			'a pledge',
			['relative', 'child'],
			({ people, attempt }) => attempt('pledge', people.relative.api),
		],
		[
			'pocket money',
			['child', 'parent'],
			({ people, attempt }) => attempt('setPocketMoney', people.parent.api),
		],
		['a new code', ['parent'], ({ people }) => people.parent.renewCode()],
		[
			'a new name',
			['sibling', 'relative', 'child', 'parent'],
			({ people, attempt }) => attempt('rename', people.parent.api),
		],
	])('%s is heard by %j alone, with no content', async (_what, hearers, happen) => {
		const gathered = await gather();
		const names = Object.keys(gathered.people) as Person[];
		const ears = [];
		for (const name of names)
			ears.push({ name, ...(await listen(gathered.people[name].token)) });
		await happen(gathered);
		for (const { name, heard } of ears) {
			if (hearers.includes(name)) await expect.poll(() => heard).toEqual([['changed']]);
		}

		// Ending both families hangs up on everyone, after anything that was still on its way.
		for (const { api, familyId } of [gathered.people.parent, gathered.people.otherParent]) {
			await api.call('deleteFamily', { familyId });
		}
		await Promise.all(ears.map(({ ended }) => ended));
		expect(ears.filter(({ heard }) => heard.length > 0).map(({ name }) => name)).toEqual(
			hearers
		);
		expect(ears.filter(({ admitted }) => !admitted).map(({ name }) => name)).toEqual([
			'nobody',
			'removedChild',
			'removedParent',
		]);
	});
});
