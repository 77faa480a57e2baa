import type { RefusalReason } from '@/src/protocol/refusals';

/** Why something failed: the server refused it, it couldn't be reached, or the phone couldn't save. */
export type FamilyFailure = Exclude<RefusalReason, 'busy'> | 'offline' | 'notSaved';

export class FamilyError extends Error {
	constructor(
		readonly failure: FamilyFailure,
		readonly lastBatchId?: string
	) {
		super(failure);
	}
}

export function failureOf(error: unknown): FamilyFailure {
	return error instanceof FamilyError ? error.failure : 'notSaved';
}

const PASSING: FamilyFailure[] = [
	'offline',
	'notSaved',
	'serverFault',
	'tooManyTries',
	'signedOut',
];

/** Whether the server has refused this very request, so that sending it again is no use. */
export function isRefused(error: unknown): boolean {
	return !PASSING.includes(failureOf(error));
}
