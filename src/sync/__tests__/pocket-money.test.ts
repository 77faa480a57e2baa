import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { addDays, DAY_MS } from '@/src/domain/calendar';
import { deleteEntry } from '@/src/domain/entries/actions';
import {
	currentRule,
	nextPocketMoney,
	scheduleOf,
	setOwnPocketMoney,
} from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import { dueDates } from '@/src/domain/schedules/schedule';
import { postWhatIsDue } from '@/src/store/post-what-is-due';
import { tokenOf } from '@/test/family/callers';
import type { Phone } from '@/test/family/phone';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

const weekly = (startDate: string, amountMinor = 10_00) =>
	({ mode: 'regular', period: 'weekly', amountMinor, startDate }) as const;
const paid = ({ notebook }: Phone) =>
	notebook.entries
		.all()
		.map(({ amountMinor }) => amountMinor)
		.sort((a, b) => a - b);

it('shows payments as due until the child’s phone has posted them, whatever is shared', async () => {
	const { parent, teen } = await world.family('none');
	const due = () => dueDates(scheduleOf(parent.view.rules[0]!)!, parent.today).dates;
	await teen.stop();
	await parent.run('setPocketMoney', teen.id, weekly(addDays(teen.today, -15)));
	await settle(parent);
	expect(due()).toHaveLength(3);

	await teen.start();
	await settle(teen, parent);
	expect(paid(teen)).toEqual([10_00, 10_00, 10_00]);
	expect(nextPocketMoney(teen.notebook.pocketMoneyRules, teen.today)).toBe(
		addDays(teen.today, 6)
	);
	expect([due(), parent.notesOf(teen)]).toEqual([[], []]);
});

it('pays no date again after an edit, a deletion or a one-off in between', async () => {
	const { parent, teen } = await world.family();
	const set = async (plan: Parameters<typeof setOwnPocketMoney>[0]) => {
		await parent.run('setPocketMoney', teen.id, plan);
		await settle(parent, teen, parent);
	};
	await set(weekly(addDays(teen.today, -7)));
	await teen.commit(deleteEntry(teen.notebook.entries.all()[0]!.id));
	await set({ ...weekly(teen.today, 3_00), mode: 'oneOff' });
	await set({ ...weekly(teen.today, 4_00), mode: 'oneOff' });
	await set(weekly(addDays(teen.today, -14), 12_00));

	expect(paid(teen)).toEqual([3_00, 4_00, 10_00]);
	expect(parent.view.rules).toMatchObject([{ amountMinor: 12_00, lastPaid: teen.today }]);
});

it('pays an extra on a regular payday beside the rule, and not one that was cancelled', async () => {
	const { parent, teen } = await world.family();
	const extra = { id: randomUUID(), amountMinor: 5_00, date: teen.today, note: 'Mowed the lawn' };
	const mistake = {
		...extra,
		id: randomUUID(),
		amountMinor: 500_00,
		date: addDays(teen.today, 1),
	};
	await parent.run('setPocketMoney', teen.id, weekly(teen.today));
	for (const given of [extra, extra, mistake]) {
		await parent.run('giveExtra', teen.id, given);
		await settle(parent, teen);
	}
	await parent.run(
		'cancelExtra',
		parent.view.rules.find(({ id }) => id === mistake.id)!
	);
	await settle(parent);
	teen.clockAheadMs = 2 * 86_400_000;
	await settle(teen, parent);

	expect(paid(teen)).toEqual([5_00, 10_00]);
	expect(parent.notesOf(teen)).toContain('Mowed the lawn');
	expect(currentRule(teen.notebook.pocketMoneyRules)).toMatchObject({
		mode: 'regular',
		origin: 'parent',
	});
});

it('puts the parent’s rule in place of the teen’s own, and stops it on leaving', async () => {
	const { parent, teen } = await world.family();
	const tomorrow = addDays(teen.today, 1);
	await teen.commit(setOwnPocketMoney(weekly(tomorrow, 99_00)));
	await parent.run('setPocketMoney', teen.id, weekly(tomorrow));
	await settle(parent, teen);
	expect(currentRule(teen.notebook.pocketMoneyRules)?.amountMinor).toBe(10_00);

	await teen.run('leave');
	expect(currentRule(teen.notebook.pocketMoneyRules)).toBeUndefined();
});

it('keeps the later of two parents’ rules, whichever arrives last', async () => {
	const { parent, teen } = await world.family();
	const other = await world.parent(
		undefined,
		tokenOf((await parent.run('invite', { role: 'parent' })).link)
	);
	parent.network.cut();
	await parent.run('setPocketMoney', teen.id, { ...weekly(teen.today, 5_00), mode: 'oneOff' });
	other.clockAheadMs = 1_000;
	await other.run('setPocketMoney', teen.id, weekly(teen.today, 7_00));
	await settle(other);
	parent.reconnect();

	await settle(parent, teen);
	expect(parent.view.rules).toMatchObject([{ amountMinor: 7_00 }]);
	expect(paid(teen)).toEqual([7_00]);
});

it('does not pay again a payday that the teen’s own rule has paid', async () => {
	const { parent, teen } = await world.family();
	await teen.commit(setOwnPocketMoney(weekly(teen.today, 8_00)));
	await teen.commit(postDue);
	await parent.run('setPocketMoney', teen.id, weekly(teen.today));
	await settle(parent, teen, parent);

	expect(paid(teen)).toEqual([8_00]);
	expect(parent.view.rules).toMatchObject([{ lastPaid: teen.today }]);
});

describe('a phone that is closed for four paydays, and misses several changes', () => {
	/** The paydays are days 2, 9, 16 and 23. */
	async function after(
		changes: [day: number, change: object, startDay?: number][],
		{ heardFirst = true } = {}
	) {
		const { parent, teen } = await world.family();
		const plan = weekly(addDays(teen.today, 2));
		if (!heardFirst) await teen.stop();
		await parent.run('setPocketMoney', teen.id, plan);
		await settle(parent);
		if (heardFirst) await settle(teen).then(() => teen.stop());
		for (const [day, change, startDay = 2] of changes) {
			const startDate = addDays(teen.today, startDay);
			parent.clockAheadMs = day * DAY_MS;
			await parent.run('setPocketMoney', teen.id, { ...plan, startDate, ...change });
			await settle(parent);
		}

		teen.clockAheadMs = 26 * DAY_MS;
		await teen.start();
		await postWhatIsDue({ store: teen.notebooks, family: teen.family }, teen.today);
		await settle(teen);
		return teen;
	}

	it('pays nothing for the weeks between a stop and a restart', async () => {
		const teen = await after([
			[4, { mode: 'disabled' }],
			[20, {}, 23],
		]);
		expect(paid(teen)).toEqual([10_00, 10_00]);
	});

	it.each([{ heardFirst: true }, { heardFirst: false }])(
		'pays each payday at the amount of its time (%o)',
		async (options) => {
			const teen = await after(
				[
					[4, { amountMinor: 12_00 }],
					[20, { amountMinor: 15_00 }],
				],
				options
			);
			expect(paid(teen)).toEqual([10_00, 12_00, 12_00, 15_00]);
		}
	);

	it('does not pay a backdated slip that was corrected the same day', async () => {
		const teen = await after([
			[1, { mode: 'disabled' }],
			[12, { amountMinor: 120_00 }],
			[12, { amountMinor: 12_00 }],
		]);
		expect(paid(teen)).toEqual([12_00, 12_00, 12_00, 12_00]);
	});

	it.each([
		['loses no one-off that was due before a regular rule followed it', {}, [10_00, 20_00]],
		['pays a one-off once when its amount is corrected', { mode: 'oneOff' }, [10_00]],
		['pays no one-off that was turned off before it was posted', { mode: 'disabled' }, []],
	])('%s', async (_name, change, amounts) => {
		const teen = await after([
			[1, { mode: 'oneOff', amountMinor: 20_00 }, 18],
			[20, change, 'mode' in change ? 18 : 23],
		]);
		expect(paid(teen)).toEqual(amounts);
	});

	it('does not go through them again, which would stop a rule of the teen’s own', async () => {
		const teen = await after([
			[4, { amountMinor: 12_00 }],
			[12, { mode: 'disabled' }],
		]);
		await teen.commit(setOwnPocketMoney(weekly(addDays(teen.today, 1), 3_00)));
		await teen.stop();
		await teen.start();
		await settle(teen);
		expect(currentRule(teen.notebook.pocketMoneyRules)?.origin).toBe('own');
		expect(paid(teen)).toEqual([10_00, 12_00]);
	});
});

describe('a phone that is closed for four paydays, with a change after the second', () => {
	async function paidAfter(change: object, { own = false, online = true } = {}) {
		const { parent, teen } = await world.family();
		const plan = weekly(addDays(teen.today, 2));
		if (own) await teen.commit(setOwnPocketMoney(plan));
		else await parent.run('setPocketMoney', teen.id, plan);
		await settle(parent, teen);
		await teen.stop();

		parent.clockAheadMs = 12 * DAY_MS;
		await parent.run('setPocketMoney', teen.id, { ...plan, ...change });
		await settle(parent);

		teen.clockAheadMs = 26 * DAY_MS;
		teen.network.online = online;
		await teen.start();
		await postWhatIsDue({ store: teen.notebooks, family: teen.family }, teen.today);
		return paid(teen);
	}

	it('pays nothing from after the rule was stopped', async () => {
		expect(await paidAfter({ mode: 'disabled' })).toEqual([10_00, 10_00]);
	});

	it.each([{ own: false }, { own: true }])(
		'pays a rise from when it was given (%o)',
		async (rule) => {
			expect(await paidAfter({ amountMinor: 12_00 }, rule)).toEqual([
				10_00, 10_00, 12_00, 12_00,
			]);
		}
	);

	it('still pays offline, by the rule that it knows', async () => {
		expect(await paidAfter({ mode: 'disabled' }, { online: false })).toHaveLength(4);
	});
});
