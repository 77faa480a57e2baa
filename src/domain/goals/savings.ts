import type { Id } from '../ids';
import { sumOf } from '../money/amount';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Goal } from '../records';

type Contributions = Notebook['contributions'];
type Savings = { contributions: Contribution[]; savedMinor: number };

export function signedContribution({
	kind,
	amountMinor,
}: Pick<Contribution, 'kind' | 'amountMinor'>): number {
	return kind === 'deposit' ? amountMinor : -amountMinor;
}

const grouped = new WeakMap<Contributions, Map<Id, Savings>>();

function byGoal(table: Contributions): Map<Id, Savings> {
	let goals = grouped.get(table);
	if (!goals) {
		grouped.set(table, (goals = new Map<Id, Savings>()));
		for (const contribution of table.all()) {
			let savings = goals.get(contribution.goalId);
			if (!savings)
				goals.set(contribution.goalId, (savings = { contributions: [], savedMinor: 0 }));
			savings.contributions.push(contribution);
			savings.savedMinor += signedContribution(contribution);
		}
	}
	return goals;
}

/** In no particular order. */
export function contributionsTo(table: Contributions, goalId: Id): readonly Contribution[] {
	return byGoal(table).get(goalId)?.contributions ?? [];
}

export function savedIn(table: Contributions, goalId: Id): number {
	return byGoal(table).get(goalId)?.savedMinor ?? 0;
}

/** The goals that aren't archived, oldest first. */
export function openGoals(goals: Pick<Notebook['goals'], 'all'>): Goal[] {
	return goals
		.all()
		.filter((goal) => !goal.archived)
		.sort((a, b) => a.createdAt - b.createdAt);
}

/** The money set aside. Archiving a goal lets go of what is in it. */
export function savedInGoals({
	goals,
	contributions,
}: Pick<Notebook, 'goals' | 'contributions'>): number {
	return sumOf(openGoals(goals), (goal) => savedIn(contributions, goal.id));
}
