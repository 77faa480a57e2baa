import {
	firstDayOf,
	isDay,
	monthOf,
	wholeMonth,
	type Day,
	type DayRange,
	type Month,
} from '../calendar';
import { withProgress } from '../goals/progress';
import type { Notebook } from '../notebook/notebook';
import { hasFlow, monthlyFlow, type MonthFlow } from './months';
import { hasSavings, savingsGrowth, type SavingsPoint } from './savings-growth';
import { pagesWithin, spendingSlices, totalsOf, type Slice, type Totals } from './spending';

/** All that a picture is given. There is no person's or goal's name, no photo and no note in it. */
export type Subject =
	| { kind: 'spending'; month: Month; slices: Slice[] }
	| { kind: 'flow'; flow: MonthFlow[] }
	| { kind: 'savings'; growth: SavingsPoint[] }
	| { kind: 'goal'; icon: string; percent: number; savedMinor: number; targetMinor: number }
	| { kind: 'summary'; range: DayRange; totals: Totals; slices: Slice[] };

/** From a link, so any of it may be nonsense. Without `picture` it asks for the three charts. */
export type PictureRequest = Partial<Record<'picture' | 'month' | 'goal' | 'from' | 'to', string>>;

function goalSubjects(notebook: Notebook, id: string, today: Day): Subject[] {
	const goal = notebook.goals.get(id);
	if (!goal) return [];
	const { icon, targetMinor, percent, ...progress } = withProgress(
		notebook.contributions,
		goal,
		today
	);
	// Buying the thing empties its goal.
	const savedMinor = goal.archived?.achieved ? targetMinor : progress.savedMinor;
	return [{ kind: 'goal', icon, percent, savedMinor, targetMinor }];
}

function summarySubjects(notebook: Notebook, range: DayRange): Subject[] {
	if (!isDay(range.from) || !isDay(range.to)) return [];
	const totals = totalsOf(pagesWithin(notebook.entries, range));
	return hasFlow(totals)
		? [{ kind: 'summary', range, totals, slices: spendingSlices(notebook, range) }]
		: [];
}

/** The pictures to choose from. One that would be empty is left out. */
export function pictureSubjects(
	notebook: Notebook,
	request: PictureRequest,
	today: Day
): Subject[] {
	const { picture, goal = '', month: wanted = '', from = '', to = '' } = request;
	if (picture === 'goal') return goalSubjects(notebook, goal, today);
	if (picture === 'summary') return summarySubjects(notebook, { from, to });

	const month = isDay(firstDayOf(wanted)) ? wanted : monthOf(today);
	const slices = spendingSlices(notebook, wholeMonth(month));
	const flow = monthlyFlow(notebook.entries, today);
	const chosen = notebook.goals.get(goal);
	const growth = savingsGrowth(notebook, today, chosen?.archived ? undefined : chosen?.id);
	const subjects: Subject[] = [];
	if (slices.length > 0) subjects.push({ kind: 'spending', month, slices });
	if (flow.some(hasFlow)) subjects.push({ kind: 'flow', flow });
	if (growth.some(hasSavings)) subjects.push({ kind: 'savings', growth });
	return subjects;
}
