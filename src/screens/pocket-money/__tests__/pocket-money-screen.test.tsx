import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import {
	adoptParentRules,
	currentRule,
	setOwnPocketMoney,
} from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import { openApp, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const monthly = {
	mode: 'regular',
	period: 'monthly',
	amountMinor: 40_00,
	startDate: '2026-10-15',
} as const;
const open = (teen: TestNotebook) => openApp({ notebook: teen.notebook, url: '/pocket-money' });

test('switching a stopped rule back on does not pay for the months that it was off', async () => {
	const teen = new TestNotebook('2026-10-15');
	teen.run(setOwnPocketMoney(monthly));
	teen.run(postDue);
	teen.run(setOwnPocketMoney({ ...monthly, mode: 'disabled' }));
	const { store } = await open(teen);
	await tap('Regular', 'radio');
	await tap('Save');

	expect(store.notebook!.entries.all().map(({ date }) => date)).toEqual([
		'2027-01-08',
		'2026-10-15',
	]);
});

test('going from monthly to weekly does not pay again for weeks that the month covered', async () => {
	const teen = new TestNotebook();
	teen.run(setOwnPocketMoney(monthly));
	const { store } = await open(teen);
	await tap('Every week', 'radio');
	expect(screen.queryByText('Added straight away')).toBeNull();
	await tap('Save');

	expect(store.notebook!.entries.size).toBe(3);
	expect(currentRule(store.notebook!.pocketMoneyRules)).toMatchObject({
		period: 'weekly',
		startDate: '2027-01-15',
	});
});

test('Save first needs its amount, and applies to the payment that is posted at once', async () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(100_00);
	const { store } = await open(teen);
	await tap(/Save first/, 'switch');
	await tap('A fixed amount', 'radio');
	await tap('Save');
	expect(screen.getAllByText('Enter an amount')).toHaveLength(2);

	fireEvent.changeText(screen.getByLabelText('Amount'), '10');
	fireEvent.changeText(screen.getByLabelText('How much'), '2,50');
	await tap('Save');
	expect(store.notebook!.contributions.all()).toMatchObject([{ goalId, amountMinor: 2_50 }]);
});

test('a parent’s rule can’t be edited, but saving first from it can', async () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(100_00);
	teen.run(adoptParentRules([{ ...monthly, id: randomUUID(), origin: 'parent' }]));
	const { store } = await open(teen);
	const rules = store.notebook!.pocketMoneyRules;
	expect(screen.getByText(/A parent sets your pocket money/)).toBeOnTheScreen();
	expect(screen.queryByLabelText('Amount')).toBeNull();

	await tap(/Save first/, 'switch');
	await tap('Save');
	expect(store.notebook!.preferences.saveFirst).toEqual({ goalId, percent: 20 });
	expect(store.notebook!.pocketMoneyRules).toBe(rules);
});
