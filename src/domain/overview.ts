import { addDays, daysBetween, monthOf, type Day } from './calendar';
import { savedInGoals } from './goals/savings';
import type { Id } from './ids';
import { sumOf } from './money/amount';
import { signedAmount, type Ledger, type MonthPage } from './notebook/ledger';
import type { Notebook } from './notebook/notebook';
import { nextPocketMoney } from './schedules/pocket-money';
import { unpaidCount } from './schedules/schedule';

export type Overview = {
	balanceMinor: number;
	/** The part of the balance that is dated after today. */
	futureMinor: number;
	inGoalsMinor: number;
	freeMinor: number;
	monthIncomeMinor: number;
	monthSpendMinor: number;
	nextPocketMoney?: Day;
	/** What is left for each day until pocket money, once repeating spends are covered. */
	dailyMinor?: number;
};

/** The balance without what is dated after the day. */
export function balanceOn(entries: Ledger, day: Day): number {
	const later = entries.within({ from: addDays(day, 1), to: '9999-12-31' });
	return entries.balanceMinor - sumOf(later, signedAmount);
}

export function freeToSpend(notebook: Notebook): number {
	return notebook.entries.balanceMinor - savedInGoals(notebook);
}

function dailyUntil(payday: Day, notebook: Notebook, today: Day): number {
	const eve = addDays(payday, -1);
	const committedMinor = sumOf(notebook.repeats.all(), (repeat) =>
		repeat.type === 'spend' && !repeat.paused
			? repeat.amountMinor * unpaidCount(repeat, eve)
			: 0
	);
	return Math.floor((freeToSpend(notebook) - committedMinor) / daysBetween(today, payday));
}

/** The figures at the top of Home. */
export function overviewOf(notebook: Notebook, today: Day): Overview {
	const { entries } = notebook;
	const month = entries.page(monthOf(today));
	const payday = nextPocketMoney(notebook.pocketMoneyRules, today);
	return {
		balanceMinor: entries.balanceMinor,
		futureMinor: entries.balanceMinor - balanceOn(entries, today),
		inGoalsMinor: savedInGoals(notebook),
		freeMinor: freeToSpend(notebook),
		monthIncomeMinor: month?.incomeMinor ?? 0,
		monthSpendMinor: month?.spendMinor ?? 0,
		nextPocketMoney: payday,
		dailyMinor: payday === undefined ? undefined : dailyUntil(payday, notebook, today),
	};
}

const NO_SPENDING: ReadonlyMap<Id, number> = new Map();
const spendingByPage = new WeakMap<MonthPage, Map<Id, number>>();

/** A month's spending by category id. */
export function spendingByCategory(page: MonthPage | undefined): ReadonlyMap<Id, number> {
	if (!page) return NO_SPENDING;
	let spent = spendingByPage.get(page);
	if (!spent) {
		spendingByPage.set(page, (spent = new Map<Id, number>()));
		for (const { type, source, categoryId, amountMinor } of page.entries) {
			if (type !== 'spend' || source === 'adjustment') continue;
			spent.set(categoryId, (spent.get(categoryId) ?? 0) + amountMinor);
		}
	}
	return spent;
}
