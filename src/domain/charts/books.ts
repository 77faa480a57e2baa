import type { Notebook } from '../notebook/notebook';
import type { Goal } from '../records';
import { hasFlow } from './months';

/** A shared goal brings its own total, because some of its rows may be hidden. */
export type ChartedGoal = Goal & { savedMinor?: number };

/** What the charts read: a whole notebook, or the part that a child shares. */
export type Books = Pick<Notebook, 'entries' | 'categories' | 'contributions'> & {
	goals: { all(): readonly ChartedGoal[] };
};

export function isBlank({ entries, contributions, goals }: Books): boolean {
	const saves = contributions.size > 0 || goals.all().some(({ savedMinor }) => savedMinor);
	return !saves && !entries.pages.some(hasFlow);
}
