import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { children, families, pledges, sharedRecords } from '@/server/db/schema';
import { addParent } from '@/server/families/parents';
import { openSession } from '@/server/sessions/sessions';
import { takeSeat } from '@/src/domain/family/membership';
import { writeSecret } from '@/src/sync/keyring';

import { Phone } from '../family/phone';
import { memoryKeyValue } from '../memory-key-value';

/** The production server takes only Apple's and Google's word, so parents are seated directly. */
async function seatedParent(db: Database, url: string) {
	const [familyId, now] = [randomUUID(), new Date()];
	await db.insert(families).values({ id: familyId, createdAt: now });
	const account = {
		provider: 'google',
		subject: familyId,
		email: 'parent@example.com',
		displayName: 'Alex',
	} as const;
	const seat = await openSession(db, await addParent(db, familyId, account, now), now);

	const parent = await new Phone(url).start();
	await writeSecret(memoryKeyValue(parent.secrets), 'seat', { ...seat, role: 'parent' });
	await parent.commit(takeSeat({ familyId, memberId: seat.memberId, role: 'parent' }, null));
	return parent;
}

export type Household = Awaited<ReturnType<typeof createHousehold>>;

/** A parent's and a teen's phone, each running the app's own sync client. */
export async function createHousehold(db: Database, url: string) {
	const [parent, teen] = [await seatedParent(db, url), await new Phone(url).start()];
	const goalId = await teen.goal('Bike');
	const { code: joinCode } = await parent.run('renewCode');
	await teen.run(
		'join',
		{ joinCode },
		{ displayName: 'Mia', history: 'all', visibleGoalIds: [goalId] }
	);
	await teen.run('refresh');

	const childId = teen.id;
	const epoch = async () =>
		(await db.select().from(children).where(eq(children.id, childId)))[0]?.epoch;
	const firstEpoch = await epoch();
	const made = { entries: new Set<string>(), pledges: new Set<string>() };
	const holdsExactly = (ids: Set<string>, rows: readonly { id: string }[] = []) =>
		rows.length === ids.size && rows.every(({ id }) => ids.has(id));

	return {
		parent,
		made,
		addEntry: async () => made.entries.add(await teen.spend('Lunch')),
		async addPledge() {
			const id = randomUUID();
			await parent.run('pledge', 'parent', { id, childId, goalId, amountMinor: 5_00 });
			made.pledges.add(id);
		},
		/** Each phone shows all that the other made, and neither has anything left to send. */
		isInStep: () =>
			holdsExactly(made.entries, parent.state.children[childId]?.entries.all()) &&
			holdsExactly(made.pledges, teen.view.pledges) &&
			teen.notebook.shareQueue.size + parent.state.seat.unsent.length === 0,
		/** A batch that was acknowledged and then lost would have made the phone reset its copies. */
		async isStoredOnce() {
			const entries = and(
				eq(sharedRecords.childId, childId),
				eq(sharedRecords.kind, 'entry')
			);
			return (
				(await epoch()) === firstEpoch &&
				holdsExactly(made.entries, await db.select().from(sharedRecords).where(entries)) &&
				holdsExactly(
					made.pledges,
					await db.select().from(pledges).where(eq(pledges.childId, childId))
				)
			);
		},
	};
}
