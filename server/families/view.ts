import { eq } from 'drizzle-orm';

import type { FamilyView } from '@/src/protocol/family-view';

import type { Context } from '../context';
import { children as childTable } from '../db/schema';
import type { Handler } from '../http/calls';
import { currentCode } from '../joining/codes';
import { invitationsOf } from '../joining/invitations';
import { picturesOf } from '../pictures/pictures';
import { pledgesKnownTo } from '../pledges/pledges';
import { rulesOf } from '../pocket-money/rules';
import { signedOut } from '../sessions/sessions';
import { goalsKnownTo, openGoals } from '../sharing/goals';
import { childrenKnownTo, rosterOf, type Child } from './roster';

const HEARD_EVERY_MS = 60_000;

async function noteHeardFrom({ db, now }: Context, child: Child): Promise<void> {
	if (now().getTime() - child.lastHeardAt.getTime() < HEARD_EVERY_MS) return;
	await db.update(childTable).set({ lastHeardAt: now() }).where(eq(childTable.id, child.id));
}

/** Starts from what a relative may see, and adds what each other role may. */
export const readFamily: Handler<'readFamily'> = async (context, _input, caller) => {
	const { db } = context;
	const members = await rosterOf(db, caller.familyId);
	const me = members.find(({ id }) => id === caller.id);
	if (!me) throw signedOut();
	const children = await childrenKnownTo(db, caller);
	const goals = await goalsKnownTo(db, caller.role, children);

	const forRelative: FamilyView = {
		me,
		goals: openGoals(goals, children),
		pictures: await picturesOf(db, goals),
		pledges: await pledgesKnownTo(db, caller, goals),
		members: [],
		children: [],
		rules: [],
		joinCode: null,
		invitations: [],
		lastBatchId: null,
	};
	if (caller.role === 'relative') return forRelative;

	const forHousehold: FamilyView = {
		...forRelative,
		members,
		rules: await rulesOf(db, children),
		children: children.map(({ id, currency, scope, lastHeardAt }) => ({
			id,
			currency,
			scope,
			lastHeardAt: lastHeardAt.toISOString(),
		})),
	};
	if (caller.role === 'parent') {
		return {
			...forHousehold,
			joinCode: await currentCode(context, caller.familyId),
			invitations: await invitationsOf(db, caller.familyId),
		};
	}

	const [child] = children;
	if (!child) throw signedOut();
	await noteHeardFrom(context, child);
	return { ...forHousehold, goals: [], lastBatchId: child.lastBatchId };
};
