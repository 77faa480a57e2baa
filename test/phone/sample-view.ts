import { randomUUID } from 'node:crypto';

import { localTime } from '@/src/domain/calendar';
import { allCopies } from '@/src/domain/family/copies';
import { NOTHING_SHARED, withRecords } from '@/src/domain/family/shared-notebook';
import type { FamilyView, Member } from '@/src/protocol/family-view';

import { TestNotebook } from '../test-notebook';

/** What the server tells Alex of a family in which Mia, who counts in pounds, shares everything. */
export function sampleView() {
	const mia = new TestNotebook(undefined, 'GBP');
	const { today } = mia;
	const at = (hour: number) => localTime(today, hour).toISOString();
	const member = (role: Member['role'], displayName: string) => ({
		id: randomUUID(),
		role,
		displayName,
		owner: role === 'parent',
		joinedAt: at(9),
	});
	const [me, child] = [member('parent', 'Alex'), member('child', 'Mia')];
	const scope = { history: 'all' } as const;

	mia.spend(4_50, { note: 'Lunch' });
	const goalId = mia.goal(100_00, { visibleToFamily: true });
	mia.earn(60_00, { goalId, shared: false });
	const shared = withRecords(NOTHING_SHARED, allCopies({ notebook: mia.notebook, scope, today }));

	const view: FamilyView = {
		me,
		members: [me, child],
		children: [{ id: child.id, currency: 'GBP', scope, lastHeardAt: at(11) }],
		rules: [],
		pledges: [],
		goals: [
			{ ...shared.goals.get(goalId)!, childId: child.id, childName: 'Mia', currency: 'GBP' },
		],
		pictures: [],
		joinCode: { code: 'K7QM4XWD', link: 'https://kelumo.example/join', expiresAt: at(17) },
		invitations: [],
		lastBatchId: null,
	};
	return { view, shared, childId: child.id, goalId, at };
}
