import type { Day } from '../calendar';
import type { Id } from '../ids';
import { applyChange, mergeChanges, type Change } from './change';
import type { Notebook } from './notebook';

/** All that an action may know of the world outside the notebook. */
export type Moment = {
	today: Day;
	/** Later than every stamp in the notebook, wherever the clock has jumped. */
	stamp: number;
	newId: () => Id;
};

/** Works out a change. It is pure, and runs again if another tab saved first. */
export type Action = (notebook: Notebook, moment: Moment) => Change;

/** One atomic action in which each step sees what the earlier ones did. */
export function sequence(...actions: Action[]): Action {
	return (notebook, moment) => {
		const changes: Change[] = [];
		let current = notebook;
		for (const action of actions) {
			const previous = changes.at(-1);
			if (previous) current = applyChange(current, previous);
			changes.push(action(current, moment));
		}
		return mergeChanges(...changes);
	};
}

/** The fields that every new record starts with. The write path restamps later edits. */
export function created(
	moment: Moment,
	id: Id = moment.newId()
): { id: Id; createdAt: number; updatedAt: number } {
	return { id, createdAt: moment.stamp, updatedAt: moment.stamp };
}
