import type { Parts } from './parts';

export type MemberCommands = {
	/** Sends what is waiting and reads what is new, now. Screens needn't call it to stay current. */
	refresh(): Promise<void>;
	/** Leaves at once, as a child or a parent. `leaving` holds until the server has deleted the data. */
	leave(): Promise<void>;
	/** Leaves every family, as a relative too. Call it before erasing the notebook. */
	leaveAll(): Promise<void>;
};

export function memberCommands({ ownSeat, relativeSeats, departures }: Parts): MemberCommands {
	return {
		async refresh() {
			const connection = await ownSeat.current();
			await Promise.all([
				departures.flush(),
				connection?.refresh(),
				relativeSeats.connection?.refresh(),
			]);
		},
		leave: () => ownSeat.leave(),
		async leaveAll() {
			await ownSeat.leave();
			for (const seat of await relativeSeats.all()) {
				await departures.add(seat.token);
				await relativeSeats.forget(seat);
			}
		},
	};
}
