import { expect, it } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import { presetCategory, saveCategory } from '@/src/domain/categories';
import { deleteEntry } from '@/src/domain/entries/actions';
import { chooseHistory } from '@/src/domain/family/membership';
import { updateGoal } from '@/src/domain/goals/actions';
import { savedIn } from '@/src/domain/goals/savings';
import { currentRule } from '@/src/domain/schedules/pocket-money';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();
const CAUTIOUS = { bringBackNewer: true, shareUnshared: false };

it('keeps a narrowing that was made after the backup', async () => {
	const { parent, teen } = await world.family();
	await teen.spend('old', { date: addDays(teen.today, -5) });
	const backup = teen.notebook;
	await teen.commit(chooseHistory('none'));
	await settle(teen);

	await teen.restore(backup);
	await settle(teen, parent);
	expect([teen.state.restoreReview, teen.notebook.sharing?.phase]).toEqual([undefined, 'live']);
	expect(parent.notesOf(teen)).toEqual([]);
});

it.each([
	[false, ['kept'], 0],
	[true, ['deleted since', 'kept', 'private since'], 1],
])(
	'asks before sharing what was hidden since the backup (answer: %s)',
	async (shareUnshared, notes, goals) => {
		const { parent, teen } = await world.family();
		await teen.spend('kept');
		const [hidden, deleted] = [
			await teen.spend('private since'),
			await teen.spend('deleted since'),
		];
		const goalId = await teen.goal('hidden since');
		const backup = teen.notebook;
		await teen.edit(hidden, { shared: false });
		await teen.commit(deleteEntry(deleted));
		await teen.commit(updateGoal(goalId, { visibleToFamily: false }));
		await settle(teen);
		teen.network.requests.length = 0;

		await teen.restore(backup);
		await teen.restart();
		await settle(teen);
		expect(teen.state.restoreReview?.unshared).toEqual({ entries: 2, goals: 1 });
		expect(teen.network.requests.join()).not.toContain(' since');

		await teen.run('finishRestore', { bringBackNewer: true, shareUnshared });
		await settle(teen, parent);
		expect([parent.notesOf(teen), parent.view.goals.length]).toEqual([notes, goals]);
		expect([teen.notebook.entries.size, teen.state.restoreReview]).toEqual([3, undefined]);
	}
);

it.each([
	[true, ['after the backup', 'reworded'], 15_00],
	[false, [], 0],
])(
	'offers newer shared entries back before resetting them (answer: %s)',
	async (bringBackNewer, notes, saved) => {
		const { parent, teen } = await world.family();
		const id = await teen.spend('too much said');
		const backup = teen.notebook;
		await teen.edit(id, { note: 'reworded' });
		const goalId = await teen.goal('Bike');
		await teen.spend('after the backup', { type: 'income', amountMinor: 15_00, goalId });
		await settle(teen);

		await teen.restore(backup);
		await settle(teen, parent);
		expect(teen.state.restoreReview?.newer).toEqual({ entries: 2, goals: 1 });
		expect(parent.notesOf(teen)).toHaveLength(2);

		await teen.run('finishRestore', { ...CAUTIOUS, bringBackNewer });
		await settle(teen, parent);
		expect([parent.notesOf(teen), savedIn(teen.notebook.contributions, goalId)]).toEqual([
			notes,
			saved,
		]);
	}
);

it('notices by itself that the files have gone back in time', async () => {
	const { parent, teen } = await world.family();
	teen.network.cut();
	const id = await teen.spend('regretted');
	const earlier = new Map(teen.files.disk);
	await teen.edit(id, { shared: false });
	teen.reconnect();
	await settle(teen);

	await teen.stop();
	teen.files.disk.clear();
	for (const [path, content] of earlier) teen.files.disk.set(path, content);
	await teen.start();
	await settle(teen, parent);
	expect([parent.notesOf(teen), teen.state.restoreReview?.unshared.entries]).toEqual([[], 1]);
});

it('gives a new phone the old seat, signs the old phone out and pays nothing twice', async () => {
	const { parent, teen: oldPhone } = await world.family();
	const { id, today } = oldPhone;
	await oldPhone.spend('long ago', { date: addDays(today, -30) });
	const backup = oldPhone.notebook;
	await oldPhone.commit(chooseHistory('fromJoin'));
	await parent.run('setPocketMoney', id, {
		mode: 'regular',
		period: 'weekly',
		amountMinor: 10_00,
		startDate: today,
	});
	await settle(parent, oldPhone);

	const newPhone = await world.phone({ onboard: false });
	await newPhone.restore(backup);
	expect([newPhone.notebook.membership, newPhone.notebook.lostSeat?.role]).toEqual([
		null,
		'child',
	]);
	const { code } = await parent.run('issueSeatCode', id);
	expect(await newPhone.run('previewJoin', { joinCode: code })).toEqual({
		parents: ['Alex'],
		seatOf: 'Mia',
	});
	await world.join(newPhone, parent, 'all', code);
	await newPhone.run('finishRestore', CAUTIOUS);
	await settle(newPhone, parent);

	expect(parent.view.children).toMatchObject([{ id, scope: { history: 'fromJoin' } }]);
	expect(parent.state.children[id]!.entries.all()).toMatchObject([{ source: 'pocketMoney' }]);
	expect(newPhone.notebook.entries.balanceMinor).toBe(5_50);
	await expect.poll(() => oldPhone.notebook.membership).toBeNull();
	expect([
		oldPhone.notebook.entries.size,
		currentRule(oldPhone.notebook.pocketMoneyRules),
	]).toEqual([2, undefined]);
});

it('brings shared entries to a new phone that has no backup, without doubling its categories', async () => {
	const { parent, teen: lostPhone } = await world.family();
	await lostPhone.spend('old lunch');
	await settle(lostPhone);
	const newPhone = await world.phone();
	await newPhone.spend('new lunch');
	const { size } = newPhone.notebook.categories;

	await world.join(
		newPhone,
		parent,
		'all',
		(await parent.run('issueSeatCode', lostPhone.id)).code
	);
	await newPhone.run('finishRestore', CAUTIOUS);
	await settle(newPhone, parent);

	const { entries, categories } = newPhone.notebook;
	expect(entries.all().map(({ categoryId }) => categories.get(categoryId)?.preset)).toEqual([
		'food',
		'food',
	]);
	expect([categories.size, parent.notesOf(newPhone)]).toEqual([size, ['old lunch']]);
});

it('doesn’t rejoin a family by restoring a backup from before leaving it', async () => {
	const { parent, teen } = await world.family();
	const backup = teen.notebook;
	await teen.run('leave');
	await teen.restore(backup);
	await settle(teen, parent);
	expect([teen.notebook.membership, parent.view.children]).toEqual([null, []]);
});

it('brings back an edit that shrinks a withdrawal which the family never saw', async () => {
	const { teen } = await world.family();
	const goalId = await teen.goal('Secret', { visibleToFamily: false });
	const wage = await teen.spend('wage', { type: 'income', amountMinor: 50_00, goalId });
	await teen.spend('paid from it', { amountMinor: 40_00, goalId });
	const backup = teen.notebook;
	await teen.edit(wage, { amountMinor: 20_00 });
	await settle(teen);

	await teen.restore(backup);
	await settle(teen);
	await teen.run('finishRestore', CAUTIOUS);
	expect(teen.notebook.entries.get(wage)?.amountMinor).toBe(20_00);
	expect(savedIn(teen.notebook.contributions, goalId)).toBe(0);
});

it('keeps a limit set on a new phone when the old phone’s category takes its place', async () => {
	const { parent, teen: oldPhone } = await world.family();
	await oldPhone.spend('lunch');
	await settle(oldPhone);
	const teen = await world.phone();
	await teen.commit(
		saveCategory({ ...presetCategory(teen.notebook, 'food'), limitMinor: 30_00 })
	);

	await world.join(teen, parent, 'all', (await parent.run('issueSeatCode', oldPhone.id)).code);
	await teen.run('finishRestore', CAUTIOUS);
	expect(presetCategory(teen.notebook, 'food')).toMatchObject({
		id: presetCategory(oldPhone.notebook, 'food').id,
		limitMinor: 30_00,
	});
});
