import type { Notebook } from '../notebook/notebook';
import type { Goal } from '../records';

/** A shared goal brings its own total, because some of its rows may be hidden. */
export type ChartedGoal = Goal & { savedMinor?: number };

/** What the charts read: a whole notebook, or the part that a child shares. */
export type Books = Pick<Notebook, 'entries' | 'categories' | 'contributions'> & {
	goals: { all(): readonly ChartedGoal[] };
};
