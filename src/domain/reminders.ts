import { addDays, localDay, localTime, type Day } from './calendar';
import { isOwnEntry } from './entries/just-added';
import { openGoals, savedIn } from './goals/savings';
import type { Notebook } from './notebook/notebook';
import { scheduleOf } from './schedules/pocket-money';
import { upcomingDates } from './schedules/schedule';

/** How many of each kind are scheduled ahead. iOS keeps only 64 in all. */
const SLOTS = 12;

function paydays({ pocketMoneyRules }: Notebook, today: Day): Day[] {
	return pocketMoneyRules.all().flatMap((rule) => {
		const schedule = scheduleOf(rule);
		const upcoming = schedule ? upcomingDates(schedule, today, SLOTS) : [];
		// Today's payment may have been posted in the night, before its reminder was due.
		return rule.lastPaid === today ? [today, ...upcoming] : upcoming;
	});
}

function beforeDeadlines({ goals, contributions }: Notebook, days: number): Day[] {
	return openGoals(goals).flatMap(({ id, deadline, targetMinor }) =>
		deadline && savedIn(contributions, id) < targetMinor ? [addDays(deadline, -days)] : []
	);
}

function daysWithoutEntry({ entries, preferences }: Notebook, today: Day): Day[] {
	if (!preferences.eveningNudge) return [];
	const ahead = entries.within({ from: today, to: addDays(today, SLOTS) });
	const logged = new Set(ahead.filter(isOwnEntry).map(({ date }) => date));
	return Array.from({ length: SLOTS }, (_, days) => addDays(today, days)).filter(
		(day) => !logged.has(day)
	);
}

const KINDS = {
	pocketMoney: { hour: 9, days: paydays },
	deadlineInAWeek: { hour: 17, days: (notebook) => beforeDeadlines(notebook, 7) },
	deadlineTomorrow: { hour: 17, days: (notebook) => beforeDeadlines(notebook, 1) },
	nudge: { hour: 20, days: daysWithoutEntry },
} satisfies Record<string, { hour: number; days: (notebook: Notebook, today: Day) => Day[] }>;

type Kind = keyof typeof KINDS;
const KIND_NAMES = Object.keys(KINDS) as Kind[];

/** It has a kind and no details, so that a lock screen can give nothing away. */
export type Reminder = { id: string; kind: Kind; date: Date };

const idOf = (kind: Kind, slot: number): string => `${kind}-${slot}`;

/** Every id that a reminder can have, so that all can be cancelled with no record of what was scheduled. */
export const REMINDER_IDS = KIND_NAMES.flatMap((kind) =>
	Array.from({ length: SLOTS }, (_, slot) => idOf(kind, slot))
);

/** The reminders that should be waiting at this moment. */
export function plannedReminders(notebook: Notebook, now: Date): Reminder[] {
	if (!notebook.preferences.remindersOn) return [];
	const today = localDay(now);
	return KIND_NAMES.flatMap((kind) => {
		const { hour, days } = KINDS[kind];
		return [...new Set(days(notebook, today))]
			.sort()
			.map((day) => localTime(day, hour))
			.filter((date) => date > now)
			.slice(0, SLOTS)
			.map((date, slot) => ({ id: idOf(kind, slot), kind, date }));
	});
}
