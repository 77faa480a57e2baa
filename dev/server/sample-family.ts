import { randomUUID } from 'node:crypto';

import { addDays, localDay, type Day } from '@/src/domain/calendar';
import { presetCategory } from '@/src/domain/categories';
import { saveEntry } from '@/src/domain/entries/actions';
import { allCopies } from '@/src/domain/family/copies';
import { saveContribution, saveGoal } from '@/src/domain/goals/actions';
import { sequence, type Action } from '@/src/domain/notebook/action';
import { newNotebook } from '@/src/domain/notebook/new-notebook';
import { runAction } from '@/src/domain/notebook/run-action';
import { updateProfile } from '@/src/domain/profile';
import type { CategoryPreset } from '@/src/domain/records';
import { adoptParentRules } from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import { Api } from '@/src/sync/api';

import { identityOf, SAMPLE_PARENT, type LocalIssuer } from './local-issuer';

const DAYS = 75;

type SampleChild = {
	displayName: string;
	weeklyMinor: number;
	goals: [name: string, icon: string, targetMinor: number, fortnightlyMinor: number][];
	habits: [category: CategoryPreset, note: string, amountMinor: number, everyDays: number][];
};

const CHILDREN: SampleChild[] = [
	{
		displayName: 'Mia',
		weeklyMinor: 25_00,
		goals: [
			['Headphones', 'headphones', 100_00, 10_00],
			['Bike', 'bike', 350_00, 8_00],
		],
		habits: [
			['food', 'Lunch', 4_50, 6],
			['transport', 'Bus', 2_00, 5],
			['goingOut', 'Cinema', 9_00, 23],
		],
	},
	{
		displayName: 'Leo',
		weeklyMinor: 8_00,
		goals: [['New game', 'gamepad-2', 60_00, 4_00]],
		habits: [
			['snacks', 'Ice cream', 2_20, 7],
			['games', 'Trading cards', 4_99, 19],
		],
	},
];

function every(days: number, today: Day): Day[] {
	return Array.from({ length: Math.ceil(DAYS / days) }, (_, step) =>
		addDays(today, -step * days)
	);
}

function lifeOf({ goals, habits }: SampleChild, today: Day): Action[] {
	const saving = goals.flatMap(([name, icon, targetMinor, amountMinor]) => {
		const goalId = randomUUID();
		const deposit = (date: Day): Action =>
			saveContribution({ id: randomUUID(), goalId, kind: 'deposit', amountMinor, date });
		return [
			saveGoal({ id: goalId, name, icon, targetMinor, visibleToFamily: true }),
			...every(14, today).map(deposit),
		];
	});
	const spending = habits.flatMap(([preset, note, amountMinor, days]) =>
		every(days, today).map((date): Action => (notebook, moment) => {
			const categoryId = presetCategory(notebook, preset).id;
			const entry = { id: randomUUID(), amountMinor, categoryId, date, note, shared: true };
			return saveEntry({ ...entry, type: 'spend' })(notebook, moment);
		})
	);
	return [...saving, ...spending];
}

async function addChild(
	serverUrl: string,
	parent: Api,
	joinCode: string,
	child: SampleChild
): Promise<void> {
	const today = localDay(new Date());
	const profile = { displayName: child.displayName, currency: 'EUR', language: 'en' };
	const scope = { history: 'all' } as const;
	const seat = await new Api(serverUrl).call('join', {
		...profile,
		joinCode,
		scope,
		deviceId: randomUUID(),
	});

	const rule = {
		id: randomUUID(),
		origin: 'parent',
		mode: 'regular',
		period: 'weekly',
		amountMinor: child.weeklyMinor,
		startDate: addDays(today, -DAYS),
	} as const;
	await parent.call('setPocketMoney', { ...rule, childId: seat.memberId, updatedAt: Date.now() });

	const moment = { today, stamp: Date.now(), newId: randomUUID };
	const life = sequence(
		updateProfile(profile),
		adoptParentRules([rule]),
		postDue,
		...lifeOf(child, today)
	);
	const { notebook } = runAction(newNotebook(profile, moment), life, moment);
	await new Api(serverUrl, seat.token).call('sync', {
		batchId: randomUUID(),
		after: seat.lastBatchId,
		changes: allCopies({ notebook, scope, today }),
	});
}

/** Gives the sample parent two children and a relative, through the API, unless they have children. */
export async function seedSampleFamily(serverUrl: string, issuer: LocalIssuer): Promise<void> {
	const visitor = new Api(serverUrl);
	const identity = await identityOf(visitor, issuer, SAMPLE_PARENT);
	const { token, familyId } = await visitor.call('createFamily', identity);
	const parent = new Api(serverUrl, token);
	const { children, joinCode } = await parent.call('readFamily', { familyId });

	if (children.length === 0 && joinCode) {
		for (const child of CHILDREN) await addChild(serverUrl, parent, joinCode.code, child);
		const { link } = await parent.call('invite', {
			familyId,
			role: 'relative',
			language: 'en',
		});
		await visitor.call('joinAsRelative', {
			token: link.replace(/.*\//, ''),
			displayName: 'Grandma',
		});
	}
	await parent.call('signOut', {});
}
