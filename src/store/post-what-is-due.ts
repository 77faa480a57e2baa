import type { Day } from '@/src/domain/calendar';
import { isPocketMoneyDue, postDue } from '@/src/domain/schedules/post-due';

import type { Runtime } from './runtime';

/**
 * A child's phone first asks whether the parents have changed or stopped the pocket money since it
 * last heard. If it gets no answer, it pays by the rules that it knows.
 */
export async function postWhatIsDue(
	{ store, family }: Pick<Runtime, 'store' | 'family'>,
	today: Day
): Promise<void> {
	const { notebook } = store;
	if (notebook?.sharing && isPocketMoneyDue(notebook, today)) await family.run('refresh');
	await store.commit(postDue);
}
