import type { Day } from '../calendar';
import type { Moment } from '../notebook/action';
import type { History, Scope } from './records';

/** From the narrowest to the widest. */
export const HISTORIES: readonly History[] = ['none', 'fromJoin', 'all'];

/** A choice counts from the moment at which it is made. */
export function scopeFor(history: History, { today, stamp }: Omit<Moment, 'newId'>): Scope {
	if (history === 'all') return { history };
	return history === 'none' ? { history, from: today, since: stamp } : { history, from: today };
}

/** The phone applies this before it sends a record, and the server again before it keeps one. */
export function inScope(record: { date: Day; createdAt: number }, scope: Scope): boolean {
	return record.date >= (scope.from ?? '') && record.createdAt >= (scope.since ?? 0);
}

/** The scope that allows only what both allow. */
export function narrowest(a: Scope, b: Scope): Scope {
	if (a.from === undefined) return b;
	if (b.from === undefined) return a;
	const history = a.history === 'none' ? a.history : b.history;
	const today = a.from > b.from ? a.from : b.from;
	return scopeFor(history, { today, stamp: Math.max(a.since ?? 0, b.since ?? 0) });
}
