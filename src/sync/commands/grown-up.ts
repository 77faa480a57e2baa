import { optionalText } from '@/src/domain/text';
import type { Input } from '@/src/protocol/calls';

import type { AdultConnection } from '../adult-connection';
import { ParentConnection } from '../parent-connection';
import { stampAfter, type Parts } from './parts';

/** Which seat acts: the notebook's own, or the open relative's. */
export type GrownUp = 'parent' | 'relative';

/** A form picks the id when it opens. The id of a pledge already made changes that one. */
export type PledgeDraft = Omit<Input<'pledge'>, 'state' | 'updatedAt'>;

export type GrownUpCommands = {
	/** Like `cancelPledge`, it shows in the seat's view at once, and waits for a network if it must. */
	pledge(as: GrownUp, draft: PledgeDraft): Promise<void>;
	cancelPledge(as: GrownUp, pledge: PledgeDraft): Promise<void>;
	/** Clears the seat's `refused`. */
	dismissRefusal(as: GrownUp): Promise<void>;
	/** Changes the name that the family sees. It needs the network. */
	rename(as: GrownUp, displayName: string): Promise<void>;
};

export function grownUpCommands({ ownSeat, relativeSeats, state, now }: Parts): GrownUpCommands {
	const seatOf = async (as: GrownUp): Promise<AdultConnection> =>
		as === 'parent' ? ownSeat.as(ParentConnection) : relativeSeats.opened;

	async function send(
		as: GrownUp,
		draft: PledgeDraft,
		wish: Input<'pledge'>['state']
	): Promise<void> {
		const connection = await seatOf(as);
		const { id, childId, goalId, amountMinor } = draft;
		const { view } = state.getState()[as === 'parent' ? 'seat' : 'relativeSeat'];
		const edited = view?.pledges.find((pledge) => pledge.id === id);
		const pledge = { id, childId, goalId, amountMinor, note: optionalText(draft.note) };
		const input = { ...pledge, state: wish, updatedAt: stampAfter(now(), edited) };
		await connection.send({ call: 'pledge', input });
	}

	return {
		pledge: (as, draft) => send(as, draft, 'promised'),
		cancelPledge: (as, pledge) => send(as, pledge, 'cancelled'),
		dismissRefusal: async (as) => (await seatOf(as)).show({ refused: undefined }),
		async rename(as, displayName) {
			const connection = await seatOf(as);
			await connection.api.call('rename', { displayName });
			await connection.refresh();
		},
	};
}
