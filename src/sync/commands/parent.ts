import { takeSeat } from '@/src/domain/family/membership';
import type { Id } from '@/src/domain/ids';
import type { Identity, Input, IssuedLink, Reply } from '@/src/protocol/calls';
import type { Code } from '@/src/protocol/family-view';

import type { Api } from '../api';
import { ParentConnection } from '../parent-connection';
import type { Parts } from './parts';

/** Mail is in the parent's language, unless the invitee's is given. */
type Invitee = Pick<Input<'invite'>, 'role' | 'label' | 'email'> & { language?: string };

/** These need the network, and resolve once the seat's view shows what they did. */
export type ParentCommands = {
	/** A nonce for a native sign-in sheet, and the address that starts the browser flow. */
	beginSignIn(input: Input<'beginSignIn'>): Promise<Reply<'beginSignIn'>>;
	/** Creates the account's family, brings it back or, given a second parent's link, joins it. */
	signIn(identity: Omit<Identity, 'language'>, linkToken?: string): Promise<void>;
	signOut(): Promise<void>;
	deleteFamily(): Promise<void>;
	renewCode(): Promise<Code>;
	/** A code that gives a child's new phone the old seat. */
	issueSeatCode(childId: Id): Promise<Code>;
	/** The link can be had only from this reply, or by renewing it. */
	invite(invitee: Invitee): Promise<IssuedLink>;
	renewInvitation(invitationId: Id, email?: string): Promise<IssuedLink>;
	revokeInvitation(invitationId: Id): Promise<unknown>;
	removeMember(memberId: Id): Promise<unknown>;
};

export function parentCommands({
	visitor,
	ownSeat,
	departures,
	notebooks,
	locale,
}: Parts): ParentCommands {
	const language = (): string => (notebooks.notebook?.profile ?? locale()).language;

	async function manage<Result>(
		call: (api: Api, familyId: Id) => Promise<Result>
	): Promise<Result> {
		const connection = await ownSeat.as(ParentConnection);
		const result = await call(connection.api, connection.seat.familyId);
		// The command has succeeded even if this reading fails, and then the connection retries it.
		await connection.refresh().catch(() => undefined);
		return result;
	}

	async function end(call: (api: Api, familyId: Id) => Promise<unknown>): Promise<void> {
		const { api, seat } = await ownSeat.as(ParentConnection);
		await call(api, seat.familyId);
		await ownSeat.giveUp();
	}

	return {
		beginSignIn: (input) => visitor.call('beginSignIn', input),
		async signIn(identity, token) {
			await departures.flush();
			const input = { ...identity, language: language() };
			await ownSeat.take(
				'parent',
				() =>
					token
						? visitor.call('joinAsParent', { ...input, token })
						: visitor.call('createFamily', input),
				({ familyId, memberId }) => takeSeat({ familyId, memberId, role: 'parent' }, null)
			);
			await manage(() => Promise.resolve());
		},
		async signOut() {
			// The seat's files go with it, and with them any pledge or rule that is still waiting.
			await (await ownSeat.as(ParentConnection)).refresh();
			await end((api) => api.call('signOut', {}));
		},
		deleteFamily: () => end((api, familyId) => api.call('deleteFamily', { familyId })),
		renewCode: () =>
			manage((api, familyId) => api.call('renewCode', { familyId, language: language() })),
		issueSeatCode: (childId) =>
			manage((api) => api.call('issueSeatCode', { childId, language: language() })),
		invite: (invitee) =>
			manage((api, familyId) =>
				api.call('invite', {
					...invitee,
					familyId,
					language: invitee.language ?? language(),
				})
			),
		renewInvitation: (invitationId, email) =>
			manage((api) =>
				api.call('renewInvitation', { invitationId, email, language: language() })
			),
		revokeInvitation: (invitationId) =>
			manage((api) => api.call('revokeInvitation', { invitationId })),
		removeMember: (memberId) => manage((api) => api.call('removeMember', { memberId })),
	};
}
