import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import { deleteEntry } from '@/src/domain/entries/actions';
import { chooseHistory } from '@/src/domain/family/membership';
import { whatParentsSee, type SharedNotebook } from '@/src/domain/family/shared-notebook';
import { deleteGoal, saveContribution, updateGoal } from '@/src/domain/goals/actions';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Fate } from '@/test/family/network';
import { settle, setUpWorld, type NetworkedPhone } from '@/test/family/world';

const world = setUpWorld();
const HISTORIES = Number(process.env.HISTORIES ?? 12);

type Life = { parent: NetworkedPhone; teen: NetworkedPhone; backup: Notebook };

function pick<Row extends { createdAt: number }>(rows: readonly Row[], n: number): Row | undefined {
	return rows.toSorted((a, b) => a.createdAt - b.createdAt)[n % rows.length];
}

const STEPS: Record<string, (life: Life, n: number) => unknown> = {
	add: ({ teen }, n) =>
		teen.spend(randomUUID(), {
			type: n % 2 ? 'income' : 'spend',
			date: addDays(teen.today, (n % 5) - 2),
			shared: n % 7 > 0,
			categoryId: pick(teen.notebook.categories.all(), n)!.id,
			goalId: n % 3 ? undefined : pick(teen.notebook.goals.all(), n)?.id,
		}),
	change({ teen }, n) {
		const entry = pick(teen.notebook.entries.all(), n);
		if (!entry) return undefined;
		const edits = [
			{ note: randomUUID() },
			{ shared: !entry.shared },
			{ date: addDays(entry.date, -2) },
		];
		return n % 4 === 3
			? teen.commit(deleteEntry(entry.id))
			: teen.edit(entry.id, edits[n % 4]!);
	},
	goal({ teen }, n) {
		const goal = pick(teen.notebook.goals.all(), n);
		if (!goal || n % 5 === 0) return teen.goal(randomUUID(), { visibleToFamily: n % 3 > 0 });
		if (n % 5 === 1) return teen.commit(deleteGoal(goal.id));
		if (n % 5 === 2)
			return teen.commit(updateGoal(goal.id, { visibleToFamily: !goal.visibleToFamily }));
		const deposit = { id: randomUUID(), goalId: goal.id, amountMinor: n + 1, date: teen.today };
		return teen.commit(saveContribution({ ...deposit, kind: 'deposit' }));
	},
	choose: ({ teen }, n) =>
		teen.commit(chooseHistory((['none', 'fromJoin', 'all', 'all'] as const)[n % 4]!)),
	jumpClock: ({ teen }, n) => (teen.clockAheadMs = ((n % 9) - 4) * 43_200_000),
	restart: (life, n) => life[n % 2 ? 'teen' : 'parent'].restart(),
	send: ({ teen }) => teen.family.run('refresh'),
	read: ({ parent }) => parent.family.run('refresh'),
	arriveLate: ({ teen }) => teen.network.releaseLate(),
	backUpOrRestore: (life, n) =>
		n % 3 ? (life.backup = life.teen.notebook) : life.teen.restore(life.backup),
	review: ({ teen }, n) =>
		teen.family.run('finishRestore', {
			bringBackNewer: n % 2 === 0,
			shareUnshared: n % 3 === 0,
		}),
};

/** The rule as the teen is told it, written apart from the code under test. */
function allowed({ entries, goals, sharing }: Notebook): string[] {
	const { history, from, since } = sharing!.scope;
	const shown = entries
		.all()
		.filter(
			({ shared, date, createdAt }) =>
				shared &&
				(history === 'all' ||
					(date >= from! && (history === 'fromJoin' || createdAt >= since!)))
		);
	const visible = goals.all().filter(({ visibleToFamily }) => visibleToFamily);
	return [...shown.map(({ note }) => note!), ...visible.map(({ name }) => name)].sort();
}

function contentOf(shared: SharedNotebook) {
	const rows = Object.values(shared).flatMap((table) =>
		table.all().map((row) => ({ ...row, updatedAt: 0 }))
	);
	return new Map(rows.map((row) => [row.id, row]));
}

const step = fc.constantFrom(
	...Object.keys(STEPS),
	'add',
	'add',
	'add',
	'change',
	'change',
	'goal',
	'send',
	'send'
);
const fate = fc.constantFrom<Fate>(
	'delivered',
	'delivered',
	'delivered',
	'repeated',
	'lost',
	'replyLost',
	'late'
);
const histories = fc.sample(
	fc.record({
		steps: fc.array(fc.tuple(step, fc.nat(999)), { minLength: 70, maxLength: 70 }),
		fates: fc.array(fate, { minLength: 61, maxLength: 61 }),
	}),
	{ numRuns: HISTORIES, unbiased: true }
);

it.each(histories)(
	'leaves the parent with exactly what is allowed after history %#',
	async ({ steps, fates }) => {
		const { parent, teen } = await world.family();
		const life = { parent, teen, backup: teen.notebook };
		let requests = 0;
		teen.network.fate = parent.network.fate = () => fates[requests++ % fates.length]!;

		const everAllowed = new Set<string>();
		for (const [name, n] of steps) {
			await STEPS[name]!(life, n);
			for (const text of allowed(teen.notebook)) everAllowed.add(text);
		}

		teen.network.fate = parent.network.fate = () => 'delivered';
		await settle(teen);
		await STEPS.review!(life, 0);
		await settle(teen);
		await teen.network.releaseLate();
		await settle(parent);

		const seen = parent.state.children[teen.id]!;
		const texts = [...parent.notesOf(teen)!, ...seen.goals.all().map(({ name }) => name)];
		expect(texts.sort()).toEqual(allowed(teen.notebook));
		expect(contentOf(seen)).toEqual(contentOf(whatParentsSee(teen.notebook, teen.today)));

		const sent = [...teen.network.requests.join().matchAll(/"(?:note|name)":"(.+?)"/g)];
		expect(sent.filter(([, text]) => !everAllowed.has(text!))).toEqual([]);
	}
);

it('waits before sending again when reading works and only uploads fail', async () => {
	const { parent, teen } = await world.family();
	let uploads = 0;
	teen.network.fate = (request) => {
		if (request !== 'PUT /sync') return 'delivered';
		uploads++;
		return 'lost';
	};
	const started = performance.now();
	await teen.spend('stuck');
	await expect.poll(() => uploads, { timeout: 30_000 }).toBeGreaterThanOrEqual(3);
	// The first two waits come to at least this, and a slow machine only adds to them.
	expect(performance.now() - started).toBeGreaterThan(1_400);

	teen.network.fate = () => 'delivered';
	await settle(teen, parent);
	expect(parent.notesOf(teen)).toEqual(['stuck']);
});
