import { readSecret, writeSecret } from '../keyring';
import { SeatFiles } from '../seat-files';
import type { Parts } from './parts';

export type MemberCommands = {
	/** Sends what is waiting and reads what is new, now. Screens needn't call it to stay current. */
	refresh(): Promise<void>;
	/** Leaves at once, as a child or a parent. `leaving` holds until the server has deleted the data. */
	leave(): Promise<void>;
	/** Leaves every family, as a relative too. Call it before erasing the notebook. */
	leaveAll(): Promise<void>;
};

export function memberCommands(parts: Parts): MemberCommands {
	const { ownSeat, relativeSeats, departures, notebooks, secrets, files } = parts;

	async function leave(): Promise<void> {
		await ownSeat.current();
		// The token is there even when the notebook is too damaged to open.
		const seat = await readSecret(secrets, 'seat');
		if (!seat) return;
		await departures.add(seat.token);
		if (notebooks.notebook) await ownSeat.giveUp();
		await new SeatFiles(files, seat.memberId).remove();
		await writeSecret(secrets, 'seat', undefined);
	}

	return {
		async refresh() {
			const connection = await ownSeat.current();
			await Promise.all([
				departures.flush(),
				connection?.refresh(),
				relativeSeats.connection?.refresh(),
			]);
		},
		leave,
		async leaveAll() {
			await leave();
			for (const seat of await relativeSeats.all()) {
				await departures.add(seat.token);
				await relativeSeats.forget(seat);
			}
		},
	};
}
