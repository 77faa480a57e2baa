import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { Scope } from '@/src/domain/family/records';
import { API_LIMITS } from '@/src/protocol/limits';
import { entryChange, goalChange, newChild, newParent, outcomeOf } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

async function childSharing(scope: Scope = { history: 'all' }) {
	return newChild(world.server, (await newParent(world.server)).code, { scope });
}

it('checks the scope again, and lets no bad change block the rest', async () => {
	const child = await childSharing({ history: 'none', from: '2027-01-08', since: 100 });
	const good = entryChange({ createdAt: 100 });
	const rejected = await child.send(
		entryChange({ createdAt: 100, date: '2027-01-07' }),
		entryChange({ createdAt: 99 }),
		entryChange({ createdAt: 100, amountMinor: -1 }),
		entryChange({ createdAt: 100, source: 'adjustment' as never }),
		null,
		{ ...good, copy: { ...good.copy, importHash: 'not on the list' } },
		good
	);
	expect(rejected.map(({ index, reason }) => `${index} ${reason}`)).toEqual([
		'0 outOfScope',
		'1 outOfScope',
		'2 invalid',
		'3 invalid',
		'4 invalid',
		'6 invalid',
	]);
	expect((await child.shared()).records).toEqual([good]);
	expect(await world.server.dump()).not.toContain('not on the list');
});

it('keeps the version with the latest updatedAt, removals included', async () => {
	const child = await childSharing();
	const id = randomUUID();
	await child.send(entryChange({ note: 'later' }, id, 5));
	await child.send(entryChange({ note: 'earlier' }, id, 4));
	expect((await child.shared()).records).toMatchObject([{ copy: { note: 'later' } }]);

	await child.send({ kind: 'entry', id, updatedAt: 7, copy: null });
	await child.send(entryChange({}, id, 6));
	expect((await child.shared()).records).toEqual([
		{ kind: 'entry', id, updatedAt: 7, copy: null },
	]);
});

it('keeps any text exactly as it was typed', async () => {
	const child = await childSharing();
	const notes = ["'); drop table members; --", '{"a",NULL}\\', '\u0000', '\ud83d', 'מתנה 🎁'];
	const changes = notes.map((note) => entryChange({ note }));
	await child.send(...changes);
	expect((await child.shared()).records).toEqual(changes);
});

it('lets an upload and a narrowing race without leaving a copy behind', async () => {
	const parent = await newParent(world.server);
	for (let round = 0; round < 8; round++) {
		const { api, after, shared } = await newChild(world.server, parent.code);
		const batchId = randomUUID();
		const upload = () => api.call('sync', { batchId, after, changes: [entryChange()] });
		const narrow = (last = after) =>
			api.call('deleteShared', {
				intent: 'reset',
				batchId: randomUUID(),
				after: last,
				history: 'fromJoin',
				from: '2027-02-01',
			});

		const racers = round % 2 ? [upload(), narrow()] : [narrow(), upload()].reverse();
		const [uploaded, narrowed] = await Promise.all(racers.map(outcomeOf));
		expect(new Set([uploaded, narrowed])).toEqual(new Set(['ok', 'outOfStep']));
		if (uploaded === 'ok') await narrow(batchId);

		await expect(upload()).rejects.toThrow('outOfStep');
		expect((await shared()).records).toEqual([]);
	}
});

it('skips no record for a reader who follows eight writers', async () => {
	const parent = await newParent(world.server);
	const follow = async () => {
		const child = await newChild(world.server, parent.code);
		const seen = new Set<string>();
		let place = await child.shared();
		const read = async () => {
			place = await child.shared(place.epoch, place.cursor);
			for (const { id } of place.records) seen.add(id);
		};
		for (let batch = 0; batch < 15; batch++)
			await Promise.all([child.send(entryChange(), entryChange()), read()]);
		await read();
		return seen.size;
	};
	expect(await Promise.all(Array.from({ length: 8 }, follow))).toEqual(Array(8).fill(30));
});

it('hands out a long history page by page', async () => {
	const child = await childSharing();
	for (let sent = 0; sent <= API_LIMITS.recordsPerPage; sent += 900) {
		await child.send(...Array.from({ length: 900 }, () => entryChange()));
	}
	const first = await child.shared();
	const second = await child.shared(first.epoch, first.cursor);
	expect([first.more, second.more]).toEqual([true, false]);
	expect(new Set([...first.records, ...second.records].map(({ id }) => id)).size).toBe(5_400);
});

it('refuses new records past a child’s limit, and still takes edits and removals', async () => {
	const child = await childSharing();
	const [edited, removed] = [entryChange(), entryChange()];
	await child.send(edited, removed);
	const filler = [child.memberId, API_LIMITS.recordsPerChild - 3];
	await world.server.query(
		`insert into shared_records select $1, 'entry', lpad(n::text, 32, '0')::uuid, 0, 0 from generate_series(1, $2) n`,
		filler
	);
	await world.server.query(
		'update children set records_at_most = records_at_most + $2 where id = $1',
		filler
	);

	const rejected = await child.send(
		entryChange(),
		entryChange(),
		entryChange({ note: 'edit' }, edited.id, 2),
		{ ...removed, copy: null }
	);
	expect(rejected).toEqual([{ index: 1, reason: 'full' }]);
	expect((await child.shared()).records).toMatchObject([
		{},
		{ copy: { note: 'edit' } },
		{ copy: null },
	]);
	await child.api.call('deleteShared', { intent: 'leave' });
});

it('takes the first answer to a pledge, and none from a sibling', async () => {
	const parent = await newParent(world.server);
	const [child, sibling] = [
		await newChild(world.server, parent.code),
		await newChild(world.server, parent.code),
	];
	const [goal, id] = [goalChange(), randomUUID()];
	await child.send(goal);
	const pledge = {
		id,
		childId: child.memberId,
		goalId: goal.id,
		amountMinor: 20_00,
		updatedAt: 1,
	};
	await Promise.all(
		[1, 2].map(() => parent.api.call('pledge', { ...pledge, state: 'promised' }))
	);
	const answer = (state: string, amountMinor: number) => ({
		kind: 'answer',
		id,
		updatedAt: 2,
		copy: { state, amountMinor },
	});

	await sibling.send(answer('declined', 20_00));
	await child.send(answer('received', 20_00));
	await child.send(answer('received', 99_00));
	await child.send(answer('declined', 20_00));
	expect((await parent.view()).pledges).toMatchObject([
		{ state: 'received', amountMinor: 20_00 },
	]);
});
