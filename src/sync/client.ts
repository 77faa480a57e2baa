import { Api } from './api';
import { childCommands, type ChildCommands } from './commands/child';
import { grownUpCommands, type GrownUpCommands } from './commands/grown-up';
import { memberCommands, type MemberCommands } from './commands/member';
import { parentCommands, type ParentCommands } from './commands/parent';
import type { Parts } from './commands/parts';
import { pocketMoneyCommands, type PocketMoneyCommands } from './commands/pocket-money';
import { relativeCommands, type RelativeCommands } from './commands/relative';
import { Departures } from './departures';
import { OwnSeat } from './own-seat';
import { RelativeSeats } from './relative-seats';
import type { SyncContext } from './state';

export type FamilyCommands = MemberCommands &
	ChildCommands &
	ParentCommands &
	PocketMoneyCommands &
	GrownUpCommands &
	RelativeCommands;

export type FamilyClient = {
	commands: FamilyCommands;
	notebookChanged(): void;
	stop(): Promise<void>;
};

/** This module brings in zod, axios and socket.io, so the family store loads it on demand. */
export function startClient(context: SyncContext): FamilyClient {
	const departures = new Departures(context);
	const ownSeat = new OwnSeat(context, departures);
	const relativeSeats = new RelativeSeats(context);
	const visitor = new Api(context.serverUrl);
	const parts: Parts = { ...context, visitor, ownSeat, relativeSeats, departures };

	return {
		commands: {
			...memberCommands(parts),
			...childCommands(parts),
			...parentCommands(parts),
			...pocketMoneyCommands(parts),
			...grownUpCommands(parts),
			...relativeCommands(parts),
		},
		notebookChanged: () => ownSeat.notebookChanged(),
		async stop() {
			await Promise.all([
				ownSeat.stop(),
				relativeSeats.connection?.stop(),
				departures.stop(),
			]);
		},
	};
}
