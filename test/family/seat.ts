import { takeSeat } from '@/src/domain/family/membership';
import type { History } from '@/src/domain/family/records';
import { scopeFor } from '@/src/domain/family/scope';
import type { Action } from '@/src/domain/notebook/action';

/** Makes a notebook a child's, in a family that no server knows of. */
export function seatAsChild(history: History): Action {
	return (notebook, moment) => {
		const { newId } = moment;
		return takeSeat(
			{ familyId: newId(), memberId: newId(), role: 'child' },
			{
				scope: scopeFor(history, moment),
				phase: 'live',
				accepted: newId(),
				unanswered: [],
				knownAdults: [],
			}
		)(notebook, moment);
	};
}
