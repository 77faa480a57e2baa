import { giveUpSeat } from '@/src/domain/family/membership';
import type { Membership } from '@/src/domain/family/records';
import type { Action } from '@/src/domain/notebook/action';
import type { Seat } from '@/src/protocol/calls';

import { ChildConnection } from './child-connection';
import type { Connection } from './connection';
import type { Departures } from './departures';
import { FamilyError } from './failure';
import { readSecret, writeSecret } from './keyring';
import { ParentConnection } from './parent-connection';
import { RetryLoop } from './retry-loop';
import { SeatFiles } from './seat-files';
import type { Locale, SyncContext } from './state';

/** Keeps a connection open to whichever seat the notebook has, as a parent or as a child. */
export class OwnSeat {
	private connection: Connection | undefined;
	private readonly following = new RetryLoop(() => this.followMembership());

	constructor(
		private readonly context: SyncContext,
		private readonly departures: Departures
	) {
		this.following.nudge();
	}

	notebookChanged(): void {
		const { connection } = this;
		if (this.membership?.memberId !== connection?.seat.memberId) this.following.nudge();
		else if (connection instanceof ChildConnection) connection.notebookChanged();
	}

	/** Undefined outside a family. */
	async current(): Promise<Connection | undefined> {
		await this.following.run();
		return this.connection;
	}

	async as<Kind extends Connection>(kind: new (...args: never[]) => Kind): Promise<Kind> {
		const connection = await this.current();
		if (connection instanceof kind) return connection;
		throw new FamilyError(connection ? 'forbidden' : 'signedOut');
	}

	/**
	 * Asks the server for a seat and records it. A notebook has one seat at most. A device without a
	 * notebook gets one only with the seat, so that whoever is refused is still at Welcome.
	 */
	async take<Granted extends Seat>(
		role: Membership['role'],
		request: (locale: Locale) => Promise<Granted>,
		record: (granted: Granted) => Action
	): Promise<void> {
		const { notebooks, secrets, locale } = this.context;
		if (await this.current()) throw new FamilyError('inAnotherFamily');
		const granted = await request(notebooks.notebook?.profile ?? locale());
		await notebooks.create(locale());
		const { token, familyId, memberId } = granted;
		if ((await readSecret(secrets, 'seat'))?.memberId !== memberId) await this.releaseStray();
		const profileId = notebooks.notebook?.profile.id;
		await writeSecret(secrets, 'seat', { token, familyId, memberId, role, profileId });
		await notebooks.commit(record(granted));
		await this.following.run();
	}

	/** Takes effect at once. The server is told when it can be. */
	async leave(): Promise<void> {
		const connection = await this.current();
		if (!connection) return this.releaseStray();
		await this.departures.add(connection.seat.token);
		await this.giveUp();
	}

	async giveUp(): Promise<void> {
		await this.context.notebooks.commit(giveUpSeat('left'));
		await this.following.run();
	}

	async stop(): Promise<void> {
		await this.following.stop();
		await this.connection?.stop();
	}

	private get membership(): Membership | undefined {
		return this.context.notebooks.notebook?.membership ?? undefined;
	}

	/** Lets go of a seat whose notebook is gone. A parent's stays in its family, for their next sign-in. */
	private async releaseStray(): Promise<void> {
		const { secrets, files } = this.context;
		const stray = await readSecret(secrets, 'seat');
		if (!stray) return;
		if (stray.role === 'child') await this.departures.add(stray.token);
		await new SeatFiles(files, stray.memberId).remove();
		await writeSecret(secrets, 'seat', undefined);
	}

	private async followMembership(): Promise<void> {
		const { context, membership } = this;
		if (membership?.memberId === this.connection?.seat.memberId) return;
		await this.disconnect();
		if (!membership) return;

		const { memberId, role } = membership;
		const onEnded = (): Promise<unknown> =>
			context.notebooks.commit((notebook, moment) =>
				notebook.membership?.memberId === memberId
					? giveUpSeat('lost')(notebook, moment)
					: {}
			);
		const seat = await readSecret(context.secrets, 'seat');
		if (seat?.memberId === memberId) {
			const Kind = role === 'parent' ? ParentConnection : ChildConnection;
			this.connection = new Kind(context, { seat, slot: 'seat', onEnded });
			await this.connection.start();
		} else {
			// The system's backup brought the files to a new phone, and tokens don't travel.
			await new SeatFiles(context.files, memberId).remove();
			await onEnded();
		}
	}

	private async disconnect(): Promise<void> {
		const { connection, context } = this;
		this.connection = undefined;
		if (!connection) return;
		// A notebook that can't be read hasn't left its family, so its token is kept.
		if (!context.notebooks.notebook) return void connection.stop();
		await connection.forget();
		const kept = await readSecret(context.secrets, 'seat');
		if (kept?.token === connection.seat.token)
			await writeSecret(context.secrets, 'seat', undefined);
	}
}
