import { addDays, addMonths, daysBetween, monthOf, shiftMonth, type Day } from '../calendar';
import { sumOf } from '../money/amount';
import type { Notebook } from '../notebook/notebook';
import type { Contribution, Goal } from '../records';
import { contributionsTo, openGoals, savedIn, signedContribution } from './savings';

export type GoalProgress = {
	state: 'active' | 'reached' | 'archived';
	savedMinor: number;
	remainingMinor: number;
	/** Rounded down, so that 100 means reached. */
	percent: number;
	/** Absent unless the goal is active and the teen has been saving. */
	estimate?: Day;
	behind: boolean;
	/** What to save each week to make a deadline that hasn't passed. */
	weeklyNeededMinor?: number;
};

export type GoalWithProgress = Goal & GoalProgress;

const WEEKS_A_MONTH = 52 / 12;
/** A slower goal is simply "a century away", which keeps its date a valid one. */
const LONGEST_ESTIMATE_MONTHS = 1200;

/** Net deposits a month, over those of this month and the two before it that have any activity. */
function monthlyPace(contributions: readonly Contribution[], today: Day): number {
	const from = shiftMonth(monthOf(today), -2);
	const until = shiftMonth(monthOf(today), 1);
	const recent = contributions.filter(({ date }) => date > from && date < until);
	const activeMonths = new Set(recent.map(({ date }) => monthOf(date))).size;
	return activeMonths === 0 ? 0 : sumOf(recent, signedContribution) / activeMonths;
}

function reachedOn(remainingMinor: number, pace: number, today: Day): Day | undefined {
	if (pace <= 0 || remainingMinor <= 0) return undefined;
	const months = Math.min(remainingMinor / pace, LONGEST_ESTIMATE_MONTHS);
	const whole = Math.floor(months);
	const start = addMonths(today, whole);
	const monthLength = daysBetween(start, addMonths(today, whole + 1));
	return addDays(start, Math.round((months - whole) * monthLength));
}

/** When the goal is reached at the recent pace, with `extraWeeklyMinor` more saved each week. */
export function estimateFor(
	contributions: Notebook['contributions'],
	goal: Pick<Goal, 'id' | 'targetMinor'>,
	today: Day,
	extraWeeklyMinor = 0
): Day | undefined {
	const pace = Math.max(0, monthlyPace(contributionsTo(contributions, goal.id), today));
	const remainingMinor = goal.targetMinor - savedIn(contributions, goal.id);
	return reachedOn(remainingMinor, pace + extraWeeklyMinor * WEEKS_A_MONTH, today);
}

/** Everything that follows from a total and an estimate, which is all that the family gets. */
export function progressFrom(
	goal: Pick<Goal, 'targetMinor' | 'deadline' | 'archived'> & {
		savedMinor: number;
		estimate?: Day;
	},
	today: Day
): GoalProgress {
	const { targetMinor, savedMinor, deadline, estimate } = goal;
	const remainingMinor = Math.max(0, targetMinor - savedMinor);
	const state = goal.archived ? 'archived' : remainingMinor === 0 ? 'reached' : 'active';
	const percent = goal.archived?.achieved
		? 100
		: Math.min(100, Math.floor((savedMinor * 100) / targetMinor));
	const progress: GoalProgress = { state, savedMinor, remainingMinor, percent, behind: false };
	if (state !== 'active') return progress;
	if (!deadline) return { ...progress, estimate };
	if (deadline < today) return { ...progress, estimate, behind: true };

	const weeks = Math.max(1, Math.floor(daysBetween(today, deadline) / 7));
	return {
		...progress,
		estimate,
		behind: estimate !== undefined && estimate > deadline,
		weeklyNeededMinor: Math.ceil(remainingMinor / weeks),
	};
}

export function withProgress(
	contributions: Notebook['contributions'],
	goal: Goal,
	today: Day
): GoalWithProgress {
	const savedMinor = savedIn(contributions, goal.id);
	const estimate = estimateFor(contributions, goal, today);
	return { ...goal, ...progressFrom({ ...goal, savedMinor, estimate }, today) };
}

/** The goals that aren't archived, nearest to done first. */
export function rankedGoals(
	{ goals, contributions }: Pick<Notebook, 'goals' | 'contributions'>,
	today: Day
): GoalWithProgress[] {
	return openGoals(goals)
		.map((goal) => withProgress(contributions, goal, today))
		.sort((a, b) => b.percent - a.percent);
}

/** The latest to be archived first. */
export function archivedGoals(
	{ goals, contributions }: Pick<Notebook, 'goals' | 'contributions'>,
	today: Day
): GoalWithProgress[] {
	return goals
		.all()
		.filter((goal) => goal.archived)
		.sort(
			(a, b) =>
				daysBetween(a.archived?.on ?? today, b.archived?.on ?? today) ||
				b.updatedAt - a.updatedAt
		)
		.map((goal) => withProgress(contributions, goal, today));
}

/** How much earlier one estimate is than another, as a person would say it. Years go without saying. */
export function timeGained(
	sooner: Day,
	later: Day
): { unit: 'days' | 'weeks' | 'months'; count: number } | undefined {
	const days = daysBetween(sooner, later);
	const weeks = Math.round(days / 7);
	const months = Math.round(weeks / WEEKS_A_MONTH);
	if (days <= 0 || months > 24) return undefined;
	if (days < 14) return { unit: 'days', count: days };
	return weeks <= 12 ? { unit: 'weeks', count: weeks } : { unit: 'months', count: months };
}
