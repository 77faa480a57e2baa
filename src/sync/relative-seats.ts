import type { Seat } from '@/src/protocol/calls';

import { AdultConnection } from './adult-connection';
import { FamilyError } from './failure';
import { readSecret, writeSecret, type RelativeSeat } from './keyring';
import { SeatFiles } from './seat-files';
import type { SyncContext } from './state';

/**
 * The seats that this device holds as a relative, of which one is open at a time. They need no
 * notebook, and a grandparent can be in several families while being a parent in another.
 */
export class RelativeSeats {
	connection: AdultConnection | undefined;

	constructor(private readonly context: SyncContext) {}

	get opened(): AdultConnection {
		if (!this.connection) throw new FamilyError('signedOut');
		return this.connection;
	}

	async all(): Promise<RelativeSeat[]> {
		return (await readSecret(this.context.secrets, 'relativeSeats')) ?? [];
	}

	/** Resolves to false if this device hasn't joined through the link. */
	async open(link: string): Promise<boolean> {
		const seat = (await this.all()).find((other) => other.link === link);
		if (seat && seat.token === this.connection?.seat.token) return true;
		void this.connection?.stop();
		this.connection =
			seat &&
			new AdultConnection(this.context, {
				seat,
				slot: 'relativeSeat',
				onEnded: () => this.forget(seat),
			});
		await this.connection?.start();
		return seat !== undefined;
	}

	/** A renewed link leads to the same seat, and takes the old link's place. */
	async add(seat: RelativeSeat): Promise<void> {
		await this.save([...(await this.othersThan(seat)), seat]);
		await this.open(seat.link);
	}

	async forget(seat: Seat): Promise<void> {
		await this.save(await this.othersThan(seat));
		const { connection } = this;
		if (connection?.seat.memberId !== seat.memberId) {
			return new SeatFiles(this.context.files, seat.memberId).remove();
		}
		this.connection = undefined;
		await connection.forget();
	}

	private async othersThan({ memberId }: Seat): Promise<RelativeSeat[]> {
		return (await this.all()).filter((seat) => seat.memberId !== memberId);
	}

	private async save(seats: RelativeSeat[]): Promise<void> {
		await writeSecret(
			this.context.secrets,
			'relativeSeats',
			seats.length > 0 ? seats : undefined
		);
		this.context.state.setState({ relativeLinks: seats.map(({ link }) => link) });
	}
}
