import type { Api } from '../api';
import type { Departures } from '../departures';
import type { OwnSeat } from '../own-seat';
import type { RelativeSeats } from '../relative-seats';
import type { SyncContext } from '../state';

/** What the commands work with. */
export type Parts = SyncContext & {
	/** The server, without a session. */
	visitor: Api;
	ownSeat: OwnSeat;
	relativeSeats: RelativeSeats;
	departures: Departures;
};

/** An edit outranks what it edits, wherever this phone's clock stands. */
export function stampAfter(now: Date, edited: { updatedAt: number } | undefined): number {
	return Math.max(now.getTime(), (edited?.updatedAt ?? 0) + 1);
}
