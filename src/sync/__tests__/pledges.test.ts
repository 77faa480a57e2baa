import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import { chooseHistory } from '@/src/domain/family/membership';
import { answerPledge, openPledges } from '@/src/domain/family/pledges';
import { archiveGoal, deleteGoal, updateGoal } from '@/src/domain/goals/actions';
import { savedIn } from '@/src/domain/goals/savings';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

async function promised() {
	const { parent, teen } = await world.family();
	const goalId = await teen.goal('Bike', { deadline: '2030-01-01' });
	await settle(teen);
	const relative = await world.relative(parent);
	const draft = {
		id: randomUUID(),
		childId: teen.id,
		goalId,
		amountMinor: 20_00,
		note: 'Happy birthday',
	};
	await relative.run('pledge', 'relative', draft);
	await settle(relative, teen, parent);
	const open = (today = teen.today) =>
		openPledges(teen.notebook.pledgeAnswers, teen.view.pledges, today);
	return { parent, teen, relative, goalId, draft, open, pledge: open()[0]! };
}

it('shows a relative the open visible goals and their own pledges, and nothing else', async () => {
	const { parent, teen, relative, goalId, draft } = await promised();
	await teen.goal('Hidden', { visibleToFamily: false });
	await teen.commit(archiveGoal(await teen.goal('Archived')));
	await teen.spend('lunch');
	await parent.run('pledge', 'parent', { ...draft, id: randomUUID() });
	await settle(teen, parent, relative);

	const { me, goals, pledges, ...rest } = relative.view;
	expect(me.displayName).toBe('Grandma');
	expect(goals).toEqual([
		{
			id: goalId,
			childId: teen.id,
			childName: 'Mia',
			currency: 'EUR',
			name: 'Bike',
			icon: 'bike',
			targetMinor: 100_00,
			savedMinor: 0,
		},
	]);
	expect(pledges.map(({ id }) => id)).toEqual([draft.id]);
	expect(Object.values(rest).flat().filter(Boolean)).toEqual([]);
	expect(parent.view.pledges.map(({ from }) => from.displayName)).toEqual(['Alex']);
});

it('counts a pledge once it is confirmed, and once only, however often that is retried', async () => {
	const { teen, relative, goalId, pledge, open } = await promised();
	expect(savedIn(teen.notebook.contributions, goalId)).toBe(0);

	teen.network.fate = () => 'replyLost';
	await Promise.all([1, 2].map(() => teen.commit(answerPledge(pledge, 'received'))));
	await teen.family.run('refresh');
	teen.network.fate = () => 'delivered';
	await settle(teen, relative);

	expect(teen.notebook.entries.all()).toMatchObject([
		{ type: 'income', source: 'contribution', amountMinor: 20_00 },
	]);
	expect(teen.notebook.contributions.all()).toMatchObject([
		{ kind: 'deposit', from: { displayName: 'Grandma' } },
	]);
	expect(relative.view).toMatchObject({
		goals: [{ savedMinor: 20_00 }],
		pledges: [{ state: 'received' }],
	});
	expect(open()).toEqual([]);
});

it.each(['pledge', 'cancelPledge'] as const)(
	'lets a confirmation that crosses a later %s win, at the amount the teen saw',
	async (command) => {
		const { teen, relative, draft, pledge } = await promised();
		teen.network.cut();
		await teen.commit(answerPledge(pledge, 'received'));
		await relative.run(command, 'relative', { ...draft, amountMinor: 50_00 });
		await settle(relative);
		teen.reconnect();

		await settle(teen, relative);
		expect(relative.view.pledges).toMatchObject([{ state: 'received', amountMinor: 20_00 }]);
	}
);

it('lets the sender change or cancel until it is answered, even with a clock set back', async () => {
	const { teen, relative, draft, open } = await promised();
	relative.clockAheadMs = -3_600_000;
	await relative.run('pledge', 'relative', { ...draft, amountMinor: 30_00, note: ' ' });
	await settle(relative, teen);
	expect(open().map(({ amountMinor, note }) => [amountMinor, note])).toEqual([
		[30_00, undefined],
	]);

	await relative.run('cancelPledge', 'relative', draft);
	await settle(relative, teen);
	expect([open(), relative.view.pledges]).toEqual([[], []]);
});

it('tells a sender whose offline change came after the answer', async () => {
	const { teen, relative, draft, pledge } = await promised();
	relative.network.cut();
	await relative.run('pledge', 'relative', { ...draft, amountMinor: 50_00 });
	await teen.commit(answerPledge(pledge, 'declined'));
	await settle(teen);
	relative.reconnect();

	await settle(relative);
	expect(relative.state.relativeSeat).toMatchObject({
		unsent: [],
		refused: { call: 'pledge', failure: 'alreadyAnswered' },
		view: { pledges: [{ state: 'declined', amountMinor: 20_00 }] },
	});
	expect(teen.notebook.entries.size).toBe(0);
});

it('treats "Not yet" as a postponement that the sender never hears of', async () => {
	const { teen, relative, pledge, open } = await promised();
	await teen.commit(answerPledge(pledge, 'postponed'));
	await teen.commit(chooseHistory('none'));
	await settle(teen, relative);

	expect(relative.view.pledges).toMatchObject([{ state: 'promised' }]);
	expect(open()).toMatchObject([{ postponed: true }]);
	expect(open(addDays(teen.today, 1))).toMatchObject([{ postponed: false }]);
	await teen.commit(answerPledge(pledge, 'received'));
	expect(teen.notebook.entries.balanceMinor).toBe(20_00);
});

it('keeps a pledge, without the name, when its goal is hidden, and pays it when the goal is gone', async () => {
	const { teen, relative, goalId, pledge } = await promised();
	await teen.commit(updateGoal(goalId, { visibleToFamily: false }));
	await settle(teen, relative);
	expect(relative.view.pledges.map(({ goalName }) => goalName)).toEqual([undefined]);

	await teen.commit(deleteGoal(goalId));
	await teen.commit(answerPledge(pledge, 'received'));
	expect([teen.notebook.entries.balanceMinor, teen.notebook.contributions.size]).toEqual([
		20_00, 0,
	]);
	expect(teen.notebook.entries.all()).toMatchObject([{ note: pledge.from.displayName }]);
});

it('shows an offline pledge at once and sends it after a restart', async () => {
	const { parent, teen, draft, open } = await promised();
	const id = randomUUID();
	parent.network.cut();
	await parent.run('pledge', 'parent', { ...draft, id });
	expect(parent.state.seat).toMatchObject({
		unsent: [id],
		view: { pledges: [{ id, goalName: 'Bike' }] },
	});

	await parent.restart();
	parent.reconnect();
	await settle(parent, teen);
	expect(open()).toHaveLength(2);
	expect(parent.state.seat.unsent).toEqual([]);
});
