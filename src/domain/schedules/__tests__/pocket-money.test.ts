import { randomUUID } from 'node:crypto';

import { array, assert, constantFrom, integer, property } from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { anyDay, AWKWARD_TIME_ZONES } from '@/test/arbitraries';
import { TestNotebook } from '@/test/test-notebook';

import { addDays } from '../../calendar';
import { deleteCategory } from '../../categories';
import { deleteEntry } from '../../entries/actions';
import { deleteGoal } from '../../goals/actions';
import { updatePreferences } from '../../profile';
import type { PocketMoneyPlan } from '../../records';
import { adoptParentRules, currentRule, setOwnPocketMoney, type ParentRule } from '../pocket-money';
import { postDue } from '../post-due';

const WEEKLY: PocketMoneyPlan = {
	mode: 'regular',
	period: 'weekly',
	amountMinor: 10_00,
	startDate: '2027-01-08',
};

function paid(plan: Partial<PocketMoneyPlan>, teen = new TestNotebook()) {
	teen.run(setOwnPocketMoney({ ...WEEKLY, ...plan }));
	teen.run(postDue);
	return teen;
}

const dates = (teen: TestNotebook) =>
	teen.notebook.entries
		.all()
		.map(({ date }) => date)
		.reverse();
const fromParent = (rule: Partial<ParentRule> = {}): ParentRule => ({
	...WEEKLY,
	id: randomUUID(),
	origin: 'parent',
	...rule,
});

afterEach(() => vi.unstubAllEnvs());

test('a weekly rule that began 15 days ago pays three times', () => {
	const teen = paid({ startDate: '2026-12-24' });
	expect(dates(teen)).toEqual(['2026-12-24', '2026-12-31', '2027-01-07']);
	expect(teen.overview.nextPocketMoney).toBe('2027-01-14');
});

test('a short month does not drag the later ones', () => {
	const teen = paid(
		{ period: 'monthly', startDate: '2027-01-31' },
		new TestNotebook('2027-04-30')
	);
	expect(dates(teen)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('30 missed weeks give the latest 12, and opening again gives no more', () => {
	const teen = paid({ startDate: addDays('2027-01-08', -29 * 7) });
	teen.run(postDue);
	expect([dates(teen).length, dates(teen).at(-1), teen.notebook.skippedPayments]).toEqual([
		12,
		'2027-01-08',
		18,
	]);
});

test('a payment that is moved or deleted is not posted again, even after the rule is edited', () => {
	const teen = paid({ startDate: '2027-01-01' });
	const [latest, earlier] = teen.notebook.entries.all();
	teen.run(deleteEntry(latest!.id));
	teen.edit(earlier!.id, { date: '2027-01-02' });
	paid({ startDate: '2026-12-01', amountMinor: 12_00 }, teen);
	expect(dates(teen)).toEqual(['2027-01-02']);
});

test('a one-off pays once and stops, and a second on the same day still pays', () => {
	const teen = paid({ mode: 'oneOff' });
	teen.run(postDue);
	expect(currentRule(teen.notebook.pocketMoneyRules)).toBeUndefined();
	expect(dates(paid({ mode: 'oneOff' }, teen))).toHaveLength(2);
});

test('pocket money still arrives after its category is deleted', () => {
	const teen = new TestNotebook();
	teen.run(deleteCategory(teen.category('pocketMoney')));
	expect(paid({}, teen).notebook.entries.all()).toMatchObject([
		{ categoryId: teen.category('other') },
	]);
});

test('a parent’s rule replaces the teen’s own, and stops on leaving', () => {
	const teen = paid({ startDate: '2027-01-09' });
	teen.run(adoptParentRules([fromParent({ amountMinor: 7_00 })]));
	teen.today = '2027-01-10';
	teen.run(postDue);
	teen.run(adoptParentRules([]));
	teen.today = '2027-03-01';
	teen.run(postDue);
	expect(teen.overview.balanceMinor).toBe(7_00);
});

test('an extra on a payday pays beside the rule, and hearing of both again changes nothing', () => {
	const teen = new TestNotebook();
	const rules = [
		fromParent(),
		fromParent({ origin: 'extra', mode: 'oneOff', amountMinor: 5_00, note: 'Well done' }),
	];
	teen.run(adoptParentRules(rules));
	teen.run(postDue);
	const settled = teen.notebook;
	teen.run(adoptParentRules(rules));
	teen.run(postDue);
	expect(teen.notebook).toBe(settled);
	expect(teen.overview).toMatchObject({ balanceMinor: 15_00, nextPocketMoney: '2027-01-15' });
});

test.each([{ percent: 40 }, { amountMinor: 4_00 }])(
	'saving %o first stops at the target, also in a catch-up',
	(part) => {
		const teen = new TestNotebook();
		const goalId = teen.goal(9_00);
		teen.run(updatePreferences({ saveFirst: { goalId, ...part } }));
		paid({ startDate: '2026-12-11' }, teen);
		teen.edit(teen.notebook.entries.all().at(-1)!.id, { amountMinor: 11_00 });
		expect(teen.overview).toMatchObject({ balanceMinor: 51_00, inGoalsMinor: 9_00 });
	}
);

test('deleting the goal ends saving first', () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(9_00);
	teen.run(updatePreferences({ saveFirst: { goalId, percent: 50 } }));
	teen.run(deleteGoal(goalId));
	expect(paid({}, teen).overview.freeMinor).toBe(10_00);
	expect(teen.notebook.preferences.saveFirst).toBeUndefined();
});

test('what is paid does not depend on when or where the app is opened', () => {
	const gaps = array(integer({ min: -10, max: 14 }), { maxLength: 5 });
	assert(
		property(anyDay, constantFrom('weekly', 'monthly'), gaps, (startDate, period, waits) => {
			const scale = period === 'monthly' ? 4 : 1;
			const often = paid({ startDate, period }, new TestNotebook(startDate));
			for (const [index, wait] of waits.entries()) {
				vi.stubEnv('TZ', AWKWARD_TIME_ZONES[index % AWKWARD_TIME_ZONES.length]);
				often.today = addDays(often.today, wait * scale);
				often.run(postDue);
			}
			often.today = addDays(startDate, 75 * scale);
			often.run(postDue);
			expect(dates(often)).toEqual(
				dates(paid({ startDate, period }, new TestNotebook(often.today)))
			);
		})
	);
});
