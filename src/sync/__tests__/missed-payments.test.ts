import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { addDays, DAY_MS, daysBetween } from '@/src/domain/calendar';
import { deleteEntry } from '@/src/domain/entries/actions';
import { chooseHistory } from '@/src/domain/family/membership';
import type { History } from '@/src/domain/family/records';
import { savedIn } from '@/src/domain/goals/savings';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { PocketMoneyPlan } from '@/src/domain/records';
import { setOwnPocketMoney } from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import type { Phone } from '@/test/family/phone';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

const PHONES = ['a new phone', 'a new phone that joined first', 'the same phone'] as const;

/** Days count from the day of joining. */
async function household(history: History) {
	const { parent, teen } = await world.family(history);
	const { id, today: first } = teen;
	const dayOf = (date: string) => daysBetween(first, date);
	let isOff = false;

	async function finishReview(phone: Phone) {
		await settle(phone);
		if (phone.state.restoreReview)
			await phone.run('finishRestore', { bringBackNewer: true, shareUnshared: false });
		await settle(phone, parent);
	}

	return {
		parent,
		teen,
		async setWeekly(start: number, amountMinor: number, plan?: Partial<PocketMoneyPlan>) {
			const weekly = { mode: 'regular', period: 'weekly', amountMinor } as const;
			const startDate = addDays(first, start);
			await parent.run('setPocketMoney', id, { ...weekly, startDate, ...plan });
			await settle(parent, teen);
		},
		async setOwnWeekly(start: number, amountMinor: number) {
			const weekly = { mode: 'regular', period: 'weekly', amountMinor } as const;
			await teen.commit(setOwnPocketMoney({ ...weekly, startDate: addDays(first, start) }));
			await teen.commit(postDue);
		},
		async giveExtra(day: number, amountMinor: number) {
			const date = addDays(first, day);
			await parent.run('giveExtra', id, { id: randomUUID(), amountMinor, date });
			await settle(parent, teen);
		},
		async switchOff() {
			isOff = true;
			await teen.stop();
		},
		async liveUntil(day: number) {
			parent.clockAheadMs = teen.clockAheadMs = day * DAY_MS;
			await settle(teen);
		},
		paymentOn: (day: number) =>
			teen.notebook.entries.all().find(({ date }) => dayOf(date) === day)!.id,
		/** Each payment's day and amount. */
		paid: ({ notebook }: Phone) =>
			notebook.entries
				.all()
				.map(({ date, amountMinor }) => [dayOf(date), amountMinor] as const)
				.sort((a, b) => a[0] - b[0] || a[1] - b[1]),
		async restoreOn(which: (typeof PHONES)[number], backup: Notebook) {
			await settle(teen);
			const phone = which === 'the same phone' ? teen : await world.phone({ onboard: false });
			phone.clockAheadMs = teen.clockAheadMs;
			if (which === 'a new phone')
				await phone.restore(backup).then(() => phone.commit(postDue));
			if (phone !== teen) {
				await world.join(
					phone,
					parent,
					'all',
					(await parent.run('issueSeatCode', id)).code
				);
			}
			if (which !== 'a new phone') await phone.restore(backup);
			if (isOff && phone === teen) await teen.start();
			await finishReview(phone);
			return phone;
		},
	};
}

describe.each(PHONES)('a backup restored on %s', (which) => {
	it('lacks no payment from outside the shared history, and shares none of them', async () => {
		const home = await household('none');
		const backup = home.teen.notebook;
		await home.setWeekly(-14, 10_00);
		await home.giveExtra(-3, 5_00);
		await home.liveUntil(7);
		const before = home.paid(home.teen);

		const phone = await home.restoreOn(which, backup);
		expect(before.map(([day]) => day)).toEqual([-14, -7, -3, 0, 7]);
		expect(home.paid(phone)).toEqual(before);
		expect(home.parent.notesOf(phone)).toHaveLength(2);
	});

	it.each([
		['a rise on another weekday', 101, {}, 16],
		['a stop', 0, { mode: 'disabled' }, 15],
		['a one-off in its place', 101, { mode: 'oneOff' }, 16],
	] as const)(
		'has months of hidden payments as they were, after %s',
		async (_, start, plan, count) => {
			const home = await household('all');
			await home.setWeekly(0, 10_00);
			const backup = home.teen.notebook;
			await home.liveUntil(50);
			await home.liveUntil(100);
			await home.setWeekly(start, 12_00, plan);
			await home.liveUntil(104);
			await home.teen.commit(chooseHistory('none'));
			const before = home.paid(home.teen);

			expect(before).toHaveLength(count);
			expect(home.paid(await home.restoreOn(which, backup))).toEqual(before);
		}
	);

	it('gains nothing for weeks that were skipped, or in which the rule was off', async () => {
		const home = await household('none');
		await home.setWeekly(-7, 10_00);
		await home.setWeekly(-7, 10_00, { mode: 'disabled' });
		const backup = home.teen.notebook;
		await home.liveUntil(200);
		await home.setWeekly(60, 10_00);
		const before = home.paid(home.teen);

		expect(before).toHaveLength(2 + 12);
		expect(home.paid(await home.restoreOn(which, backup))).toEqual(before);
	});

	it('has each hidden payment at the amount of its time, after several changes', async () => {
		const home = await household('all');
		await home.setWeekly(0, 10_00);
		const backup = home.teen.notebook;
		await home.liveUntil(10);
		await home.setWeekly(0, 12_00);
		await home.liveUntil(21);
		await home.setWeekly(0, 12_00, { mode: 'disabled' });
		await home.liveUntil(30);
		await home.setWeekly(30, 5_00, { mode: 'oneOff' });
		await home.setWeekly(30, 6_00, { mode: 'oneOff' });
		await home.setWeekly(40, 15_00);
		await home.liveUntil(45);
		await home.teen.commit(chooseHistory('none'));
		const before = home.paid(home.teen);

		expect(before.map(([day]) => day)).toEqual([0, 7, 14, 21, 30, 30, 40]);
		expect(home.paid(await home.restoreOn(which, backup))).toEqual(before);
	});

	it('gains nothing for the weeks between a stop and a restart that no phone heard of', async () => {
		const home = await household('all');
		await home.setWeekly(0, 10_00);
		const backup = home.teen.notebook;
		await home.switchOff();
		await home.liveUntil(10);
		await home.setWeekly(0, 10_00, { mode: 'disabled' });
		await home.liveUntil(40);
		await home.setWeekly(40, 10_00);

		const paid = home.paid(await home.restoreOn(which, backup));
		expect(paid.map(([day]) => day)).toEqual([0, 7, 40]);
	});

	it('posts no payment again that the teen deleted or moved', async () => {
		const home = await household('none');
		const backup = home.teen.notebook;
		await home.setWeekly(0, 10_00);
		await home.liveUntil(21);
		await home.teen.commit(deleteEntry(home.paymentOn(0)));
		await home.teen.commit(deleteEntry(home.paymentOn(7)));
		await home.teen.edit(home.paymentOn(14), { date: addDays(home.teen.today, -5) });

		expect(home.paid(await home.restoreOn(which, backup))).toEqual([
			[16, 10_00],
			[21, 10_00],
		]);
	});

	it('isn’t paid twice by the teen’s own rule, which a parent’s has since replaced', async () => {
		const home = await household('all');
		await home.setOwnWeekly(-7, 8_00);
		const backup = home.teen.notebook;
		await home.setWeekly(0, 10_00);
		await home.liveUntil(14);

		const paid = home.paid(await home.restoreOn(which, backup));
		expect(paid.map(([, amount]) => amount)).toEqual([8_00, 8_00, 10_00, 10_00]);
	});

	it('isn’t paid by the teen’s own rule between a parent’s first rule and their latest', async () => {
		const home = await household('all');
		await home.setOwnWeekly(-2, 8_00);
		const backup = home.teen.notebook;
		await home.setWeekly(0, 10_00);
		await home.liveUntil(20);
		await home.setWeekly(0, 12_00);
		await home.liveUntil(21);
		const before = home.paid(home.teen);

		expect(home.paid(await home.restoreOn(which, backup))).toEqual(before);
	});

	it('saves first from a missed payment as the old notebook did', async () => {
		const home = await household('none');
		const goalId = await home.teen.goal('Bike', { visibleToFamily: false });
		await home.teen.commit(({ preferences }) => ({
			set: { preferences: { ...preferences, saveFirst: { goalId, percent: 20 } } },
		}));
		const backup = home.teen.notebook;
		await home.setWeekly(-8, 10_00);

		const { notebook } = await home.restoreOn(which, backup);
		expect(savedIn(notebook.contributions, goalId)).toBe(4_00);
	});
});

it('knows on the same phone what became of payments that the family never saw', async () => {
	const home = await household('none');
	const backup = home.teen.notebook;
	await home.setWeekly(-14, 10_00);
	const goalId = await home.teen.goal('Newer than the backup', { visibleToFamily: false });
	await home.teen.commit(deleteEntry(home.paymentOn(-14)));
	await home.teen.edit(home.paymentOn(0), { shared: false, goalId });

	const phone = await home.restoreOn('the same phone', backup);
	expect(home.paid(phone).map(([day]) => day)).toEqual([-7, 0]);
	expect(phone.notebook.entries.all().filter((entry) => entry.goalId)).toEqual([]);
	expect([phone.notebook.contributions.size, home.parent.notesOf(phone)]).toEqual([0, []]);
});

it('gives a notebook started afresh no income from before it', async () => {
	const { parent, teen, ...home } = await household('none');
	await home.setWeekly(-15, 10_00);
	const { code } = await parent.run('issueSeatCode', teen.id);
	expect(home.paid(await world.join(await world.phone(), parent, 'all', code))).toEqual([]);
});

it('gives a notebook started afresh no old income when the rule changes before it joins', async () => {
	const { parent, teen, ...home } = await household('none');
	await home.setWeekly(-15, 10_00);
	const afresh = await world.phone();
	await home.setWeekly(-15, 12_00);
	const { code } = await parent.run('issueSeatCode', teen.id);
	expect(home.paid(await world.join(afresh, parent, 'all', code))).toEqual([]);
});
