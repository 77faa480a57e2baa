import { localDay, monthOf, type Day, type Month } from '../calendar';
import { contributionsTo, savedIn, signedContribution } from '../goals/savings';
import type { Id } from '../ids';
import { sumOf } from '../money/amount';
import type { Books, ChartedGoal } from './books';
import { chartedMonths } from './months';

export type SavingsPoint = { month: Month; savedMinor: number };

/** What each month added to the goal. */
function movesOf({ contributions }: Books, goal: ChartedGoal, now: Month): [Month, number][] {
	const moves = new Map<Month, number>();
	// What is dated ahead counts now, so that the line ends on the total that Home shows.
	const add = (month: Month, minor: number): void => {
		const counted = month < now ? month : now;
		moves.set(counted, (moves.get(counted) ?? 0) + minor);
	};
	for (const row of contributionsTo(contributions, goal.id))
		add(monthOf(row.date), signedContribution(row));

	// The part of a shared total that has no rows has no dates either, so it is there from the start.
	if (goal.savedMinor !== undefined) {
		const [start] = [monthOf(localDay(new Date(goal.createdAt))), ...moves.keys()].sort();
		add(start ?? now, goal.savedMinor - savedIn(contributions, goal.id));
	}
	return [...moves];
}

/** What was set aside at the end of each charted month, in all goals or in one. */
export function savingsGrowth(books: Books, today: Day, goalId?: Id): SavingsPoint[] {
	const goals = books.goals
		.all()
		.filter(({ id }) => goalId === undefined || id === goalId)
		.map((goal) => ({ ...goal, moves: movesOf(books, goal, monthOf(today)) }));

	return chartedMonths(today).map((month) => ({
		month,
		savedMinor: sumOf(goals, ({ archived, moves }) => {
			if (archived && monthOf(archived.on) <= month) return 0;
			// A withdrawal may be dated before the deposit that it came from.
			return Math.max(
				0,
				sumOf(moves, ([moved, minor]) => (moved <= month ? minor : 0))
			);
		}),
	}));
}

export function hasSavings({ savedMinor }: SavingsPoint): boolean {
	return savedMinor > 0;
}
