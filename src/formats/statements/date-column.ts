import { daysBetween, type Day } from '@/src/domain/calendar';
import { inSteps, type Work } from '@/src/work/steps';

import { dateReadings, withoutTime, type DateReadings } from './date-text';
import { choose, type DateOrder, type Question, type ReadOptions } from './statement';

export type DateColumn = { days: (Day | undefined)[]; questions: Question[] };

const ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

/** How far-fetched an order makes the file: a statement is a short, recent run of past days. */
function strain(order: DateOrder, all: DateReadings[], today: Day): number {
	const days = all.flatMap((readings) => readings[order] ?? []).sort();
	const [first = today, last = today] = [days[0], days.at(-1)];
	const age = daysBetween(last, today);
	const unread = all.length - days.length;
	return unread * 100_000 + daysBetween(first, last) + (age < -1 ? 400 : age > 366 ? 0.5 : 0);
}

/** The orders that the column allows, likeliest first. */
function possibleOrders(dates: Map<string, DateReadings>, options: ReadOptions): DateOrder[] {
	const all = [...dates.values()];
	const covers = (a: DateOrder, b: DateOrder): boolean => all.every((day) => day[a] || !day[b]);
	const strains = ORDERS.filter((a) => !ORDERS.some((b) => covers(b, a) && !covers(a, b))).map(
		(order) => ({
			order,
			strain: strain(order, all, options.today) - (order === options.dateOrder ? 0.1 : 0),
		})
	);
	const orders = strains.sort((a, b) => a.strain - b.strain).map(({ order }) => order);
	// No country writes the month first between dots.
	const dotted = [...dates].every(([text, day]) => !day.mdy || /\d\. ?\d+\./.test(text));
	return orders.filter((order, rank) =>
		// Nearly every 30/10/26 could start with its year, so that is offered only when it fits best.
		order === 'ymd' ? rank === 0 : order === 'dmy' || !dotted || !covers('dmy', 'mdy')
	);
}

/** Reads a column of dates in the one order that the whole column supports. */
export function* readDateColumn(texts: readonly string[], options: ReadOptions): Work<DateColumn> {
	const dates = new Map<string, DateReadings>();
	const column: DateReadings[] = [];
	yield* inSteps(texts, (text) => {
		let readings = dates.get(text);
		if (!readings) {
			const date = withoutTime(text);
			dates.set(date, (readings = dates.get(date) ?? dateReadings(date)));
		}
		column.push(readings);
	});

	const all = [...dates];
	const orders = possibleOrders(dates, options).filter((order, rank, ranked) =>
		ranked.slice(0, rank).every((other) => all.some(([, day]) => day[order] !== day[other]))
	);
	const chosen = choose(orders, options.answers?.dateOrder);
	const days = column.map((readings) => readings[chosen]);
	if (orders.length < 2) return { days, questions: [] };

	const telling = all.filter(([, day]) => orders.some((order) => day[order] !== day[chosen]));
	const [example = '', readings] =
		telling.find(([, day]) => orders.every((order) => day[order])) ?? telling[0] ?? [];
	const outcomes = orders.map((order) => readings?.[order] ?? '');
	return { days, questions: [{ kind: 'dateOrder', options: orders, chosen, example, outcomes }] };
}
