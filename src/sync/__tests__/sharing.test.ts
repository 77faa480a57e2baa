import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import { presetCategory, saveCategory } from '@/src/domain/categories';
import { deleteEntry } from '@/src/domain/entries/actions';
import { countMoney } from '@/src/domain/entries/counts';
import { chooseHistory, effectOfChoosing } from '@/src/domain/family/membership';
import { changesWaiting } from '@/src/domain/family/queue';
import { saveContribution, updateGoal } from '@/src/domain/goals/actions';
import { undo } from '@/src/domain/notebook/run-action';
import { updateProfile } from '@/src/domain/profile';
import { API_LIMITS } from '@/src/protocol/limits';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

describe('the history that a teen chooses', () => {
	it.each([
		['none', ['after joining']],
		['fromJoin', ['after joining', 'this morning']],
		['all', ['after joining', 'backdated', 'this morning', 'yesterday']],
	] as const)('%s shares %j', async (history, expected) => {
		const [parent, teen] = [await world.parent(), await world.phone()];
		const date = addDays(teen.today, -1);
		await teen.spend('yesterday', { date });
		await teen.spend('this morning');
		await world.join(teen, parent, history);
		await teen.spend('after joining');
		await teen.spend('backdated', { date });

		await settle(teen, parent);
		expect(parent.notesOf(teen)).toEqual(expected);
	});

	it('counts from the moment of narrowing, and deletes the copies it said it would', async () => {
		const { parent, teen } = await world.family();
		await teen.spend('NARROWED old', { date: addDays(teen.today, -3) });
		await teen.spend('NARROWED today');
		await settle(teen, parent);

		expect(effectOfChoosing(teen.notebook, 'fromJoin', teen.today).deleted).toBe(1);
		expect(effectOfChoosing(teen.notebook, 'none', teen.today)).toEqual({
			shared: 0,
			added: 0,
			deleted: 2,
		});
		await teen.commit(chooseHistory('none'));
		await teen.spend('later');
		await settle(teen, parent);

		expect(parent.notesOf(teen)).toEqual(['later']);
		expect(await world.server.dump()).not.toContain('NARROWED');
		expect([...parent.files.disk.values()].join()).not.toContain('NARROWED');
	});

	it('still shares new entries after the clock is set back', async () => {
		const { parent, teen } = await world.family('none');
		const { today } = teen;
		const id = await teen.spend('first');
		await settle(teen);
		teen.clockAheadMs = -3_600_000;
		await teen.edit(id, { note: 'edited' });
		await teen.spend('new', { date: today });

		await settle(teen, parent);
		expect(parent.notesOf(teen)).toEqual(['edited', 'new']);
	});
});

describe('what stays on the phone', () => {
	it('sends no text or id of a private entry, its category or a hidden goal', async () => {
		const [parent, teen] = [await world.parent(), await world.phone()];
		const categoryId = randomUUID();
		const food = presetCategory(teen.notebook, 'food');
		await teen.commit(saveCategory({ ...food, limitMinor: 987_654_32 }));
		await teen.commit(
			saveCategory({
				id: categoryId,
				name: 'MARKER',
				icon: 'gift',
				colour: food.colour,
				kind: 'spend',
			})
		);
		const entryId = await teen.spend('MARKER', { shared: false, categoryId });
		const goalId = await teen.goal('MARKER', { visibleToFamily: false });
		await teen.spend('wages', { type: 'income', goalId });
		await world.join(teen, parent, 'all');
		await teen.spend('MARKER again', { shared: false });
		await teen.spend('tips', { type: 'income', goalId });
		await settle(teen, parent);

		expect(parent.notesOf(teen)).toEqual(['tips', 'wages']);
		const outside = [await world.server.dump(), ...teen.network.requests].join();
		for (const secret of ['MARKER', 'limitMinor', entryId, goalId, categoryId]) {
			expect(outside).not.toContain(secret);
		}
	});

	it('makes no request for a change that parents cannot see', async () => {
		const { parent, teen } = await world.family();
		await teen.spend('lunch');
		await settle(teen, parent);
		const seen = () => [parent.view, parent.state.children[teen.id]];
		const before = seen();
		teen.network.requests.length = 0;

		const id = await teen.spend('private', { shared: false });
		await teen.commit(countMoney(randomUUID(), 80_00));
		await teen.edit(id, { amountMinor: 9_00 });
		await teen.commit(deleteEntry(id));
		await teen.commit(
			saveCategory({ ...presetCategory(teen.notebook, 'food'), limitMinor: 20_00 })
		);
		await teen.commit(updateProfile({ language: 'de' }));
		await settle(teen, parent);

		expect(teen.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
		expect(seen()).toEqual(before);
	});

	it('leaves no trace of an entry made private before it could be sent', async () => {
		const { teen } = await world.family();
		teen.network.cut();
		const id = await teen.spend('second thoughts');
		await teen.edit(id, { shared: false });
		await teen.family.run('refresh');
		teen.reconnect();

		await settle(teen);
		expect(await world.server.dump()).not.toContain(id);
	});

	it('moves a visible goal’s total for a private entry, and shows no row for it', async () => {
		const { parent, teen } = await world.family('fromJoin');
		const goalId = await teen.goal('Bike');
		const entryId = await teen.spend('gift', { type: 'income', amountMinor: 15_00, goalId });
		const date = addDays(teen.today, -1);
		await teen.commit(
			saveContribution({ id: randomUUID(), goalId, kind: 'deposit', amountMinor: 5_00, date })
		);
		await settle(teen, parent);
		expect(parent.state.children[teen.id]!.contributions.all()).toMatchObject([{ entryId }]);

		await teen.edit(entryId, { shared: false });
		await settle(teen, parent);
		const { entries, categories, contributions, goals } = parent.state.children[teen.id]!;
		expect([entries.size, categories.size, contributions.size]).toEqual([0, 0, 0]);
		expect(goals.get(goalId)).toMatchObject({
			savedMinor: 20_00,
			estimate: expect.any(String),
		});
	});

	it('takes a hidden goal’s name and rows back, and its id off the entries', async () => {
		const { parent, teen } = await world.family();
		const goalId = await teen.goal('WITHDRAWN');
		const entryId = await teen.spend('wages', { type: 'income', goalId });
		await settle(teen, parent);
		await teen.commit(updateGoal(goalId, { visibleToFamily: false }));
		await settle(teen, parent);

		const { entries, contributions, goals } = parent.state.children[teen.id]!;
		expect([entries.get(entryId)!.goalId, contributions.size, goals.size]).toEqual([
			undefined,
			0,
			0,
		]);
		expect(await world.server.dump()).not.toContain('WITHDRAWN');
	});
});

describe('staying in step', () => {
	it('makes no network call for someone using the app alone', async () => {
		const phone = await world.phone();
		await phone.spend('lunch');
		await phone.restart();
		expect([phone.network.requests, phone.notebook.shareQueue.size]).toEqual([[], 0]);
	});

	it('keeps offline changes through a restart, and shows them to the parent unasked', async () => {
		const { parent, teen } = await world.family();
		teen.network.cut();
		await teen.spend('bus');
		await teen.spend('lunch');
		await teen.restart();
		expect(changesWaiting(teen.notebook)).toBe(2);
		await expect.poll(() => teen.state.seat.connection).toBe('offline');

		teen.network.online = true;
		await expect.poll(() => parent.notesOf(teen)).toEqual(['bus', 'lunch']);
		await expect.poll(() => changesWaiting(teen.notebook)).toBe(0);
	});

	it('lets two tabs send at once without taking each other for a restore', async () => {
		const { parent, teen } = await world.family();
		const tab = await world.phone({ onboard: false });
		await Object.assign(tab, { files: teen.files, secrets: teen.secrets }).restart();
		for (let round = 0; round < 8; round++) {
			await Promise.all([teen.spend('here'), tab.spend('there')]);
			await Promise.all([settle(teen), settle(tab)]);
		}

		await settle(parent);
		expect(parent.notesOf(teen)).toHaveLength(16);
	});

	it('caches a new entry without rewriting the history, and wipes a withdrawn one', async () => {
		const { parent, teen } = await world.family();
		const history = () =>
			[...parent.files.disk.keys()].filter((path) => path.includes('_child-'));
		const before = history();
		const id = await teen.spend('TAKEN BACK');
		await settle(teen, parent);
		parent.network.cut();
		await parent.restart();
		await parent.family.run('refresh');
		expect([history(), parent.notesOf(teen)]).toEqual([[before[0]], ['TAKEN BACK']]);

		parent.reconnect();
		await teen.edit(id, { shared: false });
		await settle(teen, parent);
		expect([...parent.files.disk.values()].join()).not.toContain('TAKEN BACK');
	});

	it('shares an Undo like any other change', async () => {
		const { parent, teen } = await world.family();
		const deletion = await teen.commit(deleteEntry(await teen.spend('lunch')));
		await settle(teen);
		await teen.commit(undo(deletion));
		await settle(teen, parent);
		expect(parent.notesOf(teen)).toEqual(['lunch']);
	});

	it('shows a parent the last copy when offline, in the child’s currency', async () => {
		const { parent, teen } = await world.family();
		await teen.spend('lunch');
		await teen.commit(updateProfile({ currency: 'JPY', displayName: '' }));
		await settle(teen, parent);
		parent.network.cut();
		await parent.restart();

		await expect(parent.run('refresh')).rejects.toThrow('offline');
		expect(parent.notesOf(teen)).toEqual(['lunch']);
		expect(parent.view.children).toMatchObject([{ currency: 'JPY' }]);
	});
});

it('remembers that the server had no room for an entry, until less history is shared', async () => {
	const limit = vi.spyOn(API_LIMITS, 'recordsPerChild', 'get').mockReturnValue(2);
	onTestFinished(() => limit.mockRestore());
	const { parent, teen } = await world.family();
	const old = await teen.spend('old', { date: addDays(teen.today, -1) });
	await settle(teen);
	expect(teen.notebook.sharing?.full).toBeUndefined();

	await teen.spend('new');
	await settle(teen);
	await teen.edit(old, { note: 'edited' });
	await teen.restart();
	await settle(teen, parent);
	expect([teen.notebook.sharing?.full, parent.notesOf(teen)]).toEqual([true, ['edited']]);

	await teen.commit(chooseHistory('fromJoin'));
	await settle(teen, parent);
	expect([teen.notebook.sharing?.full, parent.notesOf(teen)]).toEqual([undefined, ['new']]);
});
