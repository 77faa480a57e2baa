import type { Day } from '../calendar';
import { presetCategory } from '../categories';
import { linkedContribution } from '../goals/links';
import { derivedId, type Id } from '../ids';
import { created, type Action } from '../notebook/action';
import type { Notebook } from '../notebook/notebook';
import type { Rows } from '../notebook/schema';
import type { Contribution, Entry } from '../records';

type Offer = Pick<Contribution, 'id' | 'goalId' | 'amountMinor' | 'note' | 'from'>;

/** Receiving makes one income and, while the goal is still open, one deposit. An answer is final. */
export function answerPledge(pledge: Offer, state: Rows['pledgeAnswers']['state']): Action {
	return (notebook, moment) => {
		const { id, amountMinor, note, from } = pledge;
		const earlier = notebook.pledgeAnswers.get(id);
		if (earlier && earlier.state !== 'postponed') return {};
		const pledgeAnswers = [{ id, state, amountMinor, on: moment.today }];
		if (state !== 'received') return { put: { pledgeAnswers } };

		const goal = notebook.goals.get(pledge.goalId);
		const goalId = goal?.archived ? undefined : goal?.id;
		const entry: Entry = {
			...created(moment, derivedId(id, 'pledge')),
			type: 'income',
			amountMinor,
			categoryId: presetCategory(notebook, 'gifts').id,
			date: moment.today,
			// With no deposit, nothing else would say who gave it.
			note: goalId ? undefined : from?.displayName,
			goalId,
			source: 'contribution',
			shared: true,
		};
		const contributions = goalId
			? [{ ...linkedContribution(entry, goalId, moment), note, from }]
			: [];
		return { put: { pledgeAnswers, entries: [entry], contributions } };
	};
}

/** The pledges still to answer. "Not yet" marks one `postponed` until the next day. */
export function openPledges<Pledge extends { id: Id; state: string }>(
	answers: Notebook['pledgeAnswers'],
	pledges: readonly Pledge[],
	today: Day
): (Pledge & { postponed: boolean })[] {
	return pledges.flatMap((pledge) => {
		const answer = answers.get(pledge.id);
		if (pledge.state !== 'promised' || (answer && answer.state !== 'postponed')) return [];
		return [{ ...pledge, postponed: answer?.on === today }];
	});
}
