import type { Reply } from '@/src/protocol/calls';

import type { Parts } from './parts';

export type RelativeCommands = {
	/** Shows the link's seat in `relativeSeat`. False if this device hasn't joined through it. */
	openRelativeSeat(linkToken: string): Promise<boolean>;
	/** Whose family a relative's or a second parent's link opens. It creates nobody. */
	previewInvitation(linkToken: string): Promise<Reply<'previewInvitation'>>;
	/** Joins, and opens the seat. A seat that is already taken keeps its name. */
	joinAsRelative(linkToken: string, displayName: string): Promise<void>;
	/** Deletes the open seat and its pledges from the server. */
	leaveAsRelative(): Promise<void>;
};

export function relativeCommands({ visitor, relativeSeats, departures }: Parts): RelativeCommands {
	return {
		openRelativeSeat: (token) => relativeSeats.open(token),
		previewInvitation: (token) => visitor.call('previewInvitation', { token }),
		async joinAsRelative(token, displayName) {
			const seat = await visitor.call('joinAsRelative', { token, displayName });
			await relativeSeats.add({ ...seat, link: token });
		},
		async leaveAsRelative() {
			const { seat } = relativeSeats.opened;
			await departures.add(seat.token);
			await relativeSeats.forget(seat);
		},
	};
}
