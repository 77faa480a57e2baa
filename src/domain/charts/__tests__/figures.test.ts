import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { wholeMonth } from '../../calendar';
import { saveCategory, setCategoryArchived } from '../../categories';
import { countMoney } from '../../entries/counts';
import { archiveGoal, buyGoal } from '../../goals/actions';
import { Table } from '../../notebook/table';
import { isBlank } from '../books';
import { monthlyFlow, monthSpan } from '../months';
import { pictureSubjects } from '../picture-subjects';
import { savingsGrowth } from '../savings-growth';
import { foldSlices, limitUses, spendingChange, spendingSlices, THE_REST } from '../spending';

const JANUARY = wholeMonth('2027-01');

test('a count is in no chart', () => {
	const teen = new TestNotebook('2026-11-03');
	teen.run(countMoney(randomUUID(), 8000));
	teen.today = '2027-01-08';
	teen.run(countMoney(randomUUID(), 1000));
	const { notebook, today } = teen;

	expect(isBlank(notebook)).toBe(true);
	expect(spendingSlices(notebook, JANUARY)).toEqual([]);
	expect(monthSpan(notebook.entries, today)).toEqual({ first: '2027-01', last: '2027-01' });
	expect(pictureSubjects(notebook, {}, today)).toEqual([]);
});

test('the twelve months skip no empty one and drop the thirteenth', () => {
	const teen = new TestNotebook('2027-01-31');
	teen.earn(900, { date: '2026-01-31' });
	teen.earn(500, { date: '2026-02-01' });
	teen.spend(450);
	const flow = monthlyFlow(teen.notebook.entries, teen.today);

	expect(flow).toHaveLength(12);
	expect([flow[0], flow[1], flow[11]]).toEqual([
		{ month: '2026-02', incomeMinor: 500, spendMinor: 0 },
		{ month: '2026-03', incomeMinor: 0, spendMinor: 0 },
		{ month: '2027-01', incomeMinor: 0, spendMinor: 450 },
	]);
});

describe('slices', () => {
	test('leave out income in the same category, and days outside the range', () => {
		const teen = new TestNotebook();
		const categoryId = teen.category('gifts');
		teen.spend(100, { date: '2027-01-02' });
		teen.spend(300, { categoryId, date: '2026-12-31' });
		teen.earn(5000, { categoryId, date: '2027-01-01' });
		teen.spend(700, { date: '2027-01-03' });
		teen.spend(700, { date: '2026-12-30' });

		expect(
			spendingSlices(teen.notebook, { from: '2026-12-31', to: '2027-01-02' })
		).toMatchObject([
			{ categoryId, amountMinor: 300, share: 0.75 },
			{ amountMinor: 100, share: 0.25 },
		]);
	});

	test('lose no money when folded, and never fold just one', () => {
		const teen = new TestNotebook();
		for (const [index, preset] of (['food', 'games', 'school', 'care'] as const).entries())
			teen.spend(100 * (index + 1), { categoryId: teen.category(preset) });
		const slices = spendingSlices(teen.notebook, JANUARY);

		expect(foldSlices(slices, 4)).toEqual(slices);
		expect(foldSlices(slices, 3)[2]).toEqual({
			categoryId: THE_REST,
			amountMinor: 300,
			share: 0.3,
		});
	});
});

describe('the change since last month', () => {
	const changeOf = (teen: TestNotebook, month: string) =>
		spendingChange(teen.notebook.entries, month, teen.today);

	test('does not hold a few days against a whole month, or count days to come', () => {
		const teen = new TestNotebook();
		teen.spend(500, { date: '2026-12-08' });
		teen.spend(9000, { date: '2026-12-09' });
		teen.spend(800);
		teen.spend(4000, { date: '2027-01-09' });

		expect(changeOf(teen, '2027-01')).toMatchObject({ span: 'soFar', differenceMinor: 300 });
	});

	test('does not say "just as much" of two months with nothing spent', () => {
		const teen = new TestNotebook();
		teen.earn(1000, { date: '2026-12-04' });

		expect(changeOf(teen, '2027-01')).toBeUndefined();
	});

	test('does not run past the end of February', () => {
		const teen = new TestNotebook('2027-03-31');
		teen.spend(500, { date: '2027-02-28' });
		teen.spend(200, { date: '2027-03-01' });

		expect(changeOf(teen, '2027-03')).toMatchObject({ differenceMinor: -300 });
	});

	test('does not name a category that moved the other way', () => {
		const teen = new TestNotebook();
		const games = teen.category('games');
		teen.spend(800, { date: '2026-11-30', categoryId: games });
		teen.spend(700, { date: '2026-11-02', categoryId: teen.category('school') });
		teen.spend(1000, { date: '2026-12-31' });

		expect(changeOf(teen, '2026-12')).toEqual({
			span: 'whole',
			differenceMinor: -500,
			categoryId: games,
		});
	});

	test('is not measured against days before the notebook began', () => {
		const teen = new TestNotebook();
		teen.spend(500, { date: '2026-12-20' });
		teen.spend(800);

		expect(changeOf(teen, '2027-01')).toBeUndefined();
		expect(changeOf(teen, '2027-02')).toBeUndefined();
	});
});

test('limits show the most used first, unused ones too, and no archived one', () => {
	const teen = new TestNotebook();
	for (const preset of ['food', 'games', 'school'] as const)
		teen.run(
			saveCategory({
				...teen.notebook.categories.get(teen.category(preset))!,
				limitMinor: 1000,
			})
		);
	teen.run(setCategoryArchived(teen.category('school'), true));
	teen.spend(1200, { categoryId: teen.category('games') });
	teen.spend(999, { date: '2026-12-31' });

	expect(limitUses(teen.notebook, '2027-01')).toMatchObject([
		{ category: { preset: 'games' }, spentMinor: 1200, limitMinor: 1000 },
		{ category: { preset: 'food' }, spentMinor: 0 },
	]);
});

describe('savings', () => {
	const lastFour = (...args: Parameters<typeof savingsGrowth>) =>
		savingsGrowth(...args)
			.slice(-4)
			.map((point) => point.savedMinor);

	test('start from what was saved before the chart, and end on Home’s total', () => {
		const teen = new TestNotebook();
		const [bike, camp] = [teen.goal(90_000), teen.goal(90_000)];
		teen.deposit(bike, 1000, '2024-05-01');
		teen.deposit(camp, 500, '2026-11-30');
		teen.withdraw(bike, 200, '2026-12-01');
		teen.deposit(bike, 50, '2027-03-01');

		expect(lastFour(teen.notebook, teen.today)).toEqual([
			1000,
			1500,
			1300,
			teen.overview.inGoalsMinor,
		]);
		expect(lastFour(teen.notebook, teen.today, camp)).toEqual([0, 500, 500, 500]);
	});

	test('are let go in the month that their goal is archived, and not before', () => {
		const teen = new TestNotebook('2026-12-15');
		const goal = teen.goal(9000);
		teen.deposit(goal, 700, '2026-10-02');
		teen.run(archiveGoal(goal));

		expect(lastFour(teen.notebook, '2027-01-08')).toEqual([700, 700, 0, 0]);
	});

	test('do not dip for a withdrawal dated before its deposit', () => {
		const teen = new TestNotebook();
		const goal = teen.goal(9000);
		teen.deposit(teen.goal(9000), 100, '2026-10-01');
		teen.deposit(goal, 700);
		teen.withdraw(goal, 300, '2026-11-01');

		expect(lastFour(teen.notebook, teen.today)).toEqual([100, 100, 100, 500]);
	});

	test('of a shared goal end on its given total, and do not predate it', () => {
		const teen = new TestNotebook();
		const id = teen.goal(9000);
		teen.deposit(id, 500);
		const goal = {
			...teen.notebook.goals.get(id)!,
			createdAt: Date.parse('2026-11-15'),
			savedMinor: 2000,
		};

		expect(lastFour({ ...teen.notebook, goals: Table.of([goal]) }, teen.today)).toEqual([
			0, 1500, 1500, 2000,
		]);
	});
});

describe('a picture', () => {
	test('of a goal that was bought is not empty, and is not given its name', () => {
		const teen = new TestNotebook();
		const goal = teen.goal(9000, { name: '€90 for Anna' });
		teen.deposit(goal, 9000);
		teen.run(
			buyGoal(goal, {
				id: randomUUID(),
				amountMinor: 8500,
				categoryId: teen.category('gifts'),
				shared: true,
			})
		);

		expect(pictureSubjects(teen.notebook, { picture: 'goal', goal }, teen.today)).toEqual([
			{ kind: 'goal', icon: 'headphones', percent: 100, savedMinor: 9000, targetMinor: 9000 },
		]);
	});

	test('asked for by a garbled link does not crash', () => {
		const teen = new TestNotebook();
		teen.spend(450);
		const ask = (request: object) => pictureSubjects(teen.notebook, request, teen.today);

		expect(ask({ month: '2027-13', goal: 'gone' })[0]).toMatchObject({
			kind: 'spending',
			month: '2027-01',
		});
		expect(ask({ picture: 'summary', from: '0', to: 'z' })).toEqual([]);
		expect(ask({ picture: 'goal' })).toEqual([]);
	});
});
