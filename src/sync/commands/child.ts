import { localDay } from '@/src/domain/calendar';
import { chooseHistory, showOnlyGoals, takeSeat } from '@/src/domain/family/membership';
import type { History } from '@/src/domain/family/records';
import type { RestoreChoice } from '@/src/domain/family/restore';
import { scopeFor } from '@/src/domain/family/scope';
import type { Id } from '@/src/domain/ids';
import { sequence, type Action } from '@/src/domain/notebook/action';
import { updateProfile } from '@/src/domain/profile';
import type { Reply } from '@/src/protocol/calls';
import type { JoinCode } from '@/src/protocol/links';

import { ChildConnection } from '../child-connection';
import { readSecret, writeSecret } from '../keyring';
import type { Parts } from './parts';

export type JoinChoices = { displayName: string; history: History; visibleGoalIds: readonly Id[] };

export type ChildCommands = {
	/** Whose family a code opens, and whose old seat if it is a new phone's code. */
	previewJoin(code: JoinCode): Promise<Reply<'previewJoin'>>;
	/** An old seat keeps the history and goals that it had, and is reviewed like a restore. */
	join(code: JoinCode, choices: JoinChoices): Promise<void>;
	/** Answers `restoreReview`. */
	finishRestore(choice: RestoreChoice): Promise<void>;
};

function recordJoining(granted: Reply<'join'>, choices: JoinChoices): Action {
	const { familyId, memberId, oldSeat, scope, lastBatchId: accepted } = granted;
	const phase = oldSeat ? 'restored' : 'resetting';
	return sequence(
		updateProfile({ displayName: choices.displayName.trim() }),
		takeSeat(
			{ familyId, memberId, role: 'child' },
			{ scope, phase, accepted, unanswered: [], knownAdults: [] }
		),
		...(oldSeat ? [] : [chooseHistory(choices.history), showOnlyGoals(choices.visibleGoalIds)])
	);
}

export function childCommands(parts: Parts): ChildCommands {
	const { visitor, ownSeat, departures, secrets, now, newId } = parts;
	return {
		previewJoin: (code) => visitor.call('previewJoin', code),

		async join(code, choices) {
			await departures.flush();
			const deviceId = (await readSecret(secrets, 'deviceId')) ?? newId();
			await writeSecret(secrets, 'deviceId', deviceId);

			const { displayName, history } = choices;
			const scope = scopeFor(history, { today: localDay(now()), stamp: now().getTime() });
			await ownSeat.take(
				'child',
				({ currency }) =>
					visitor.call('join', { ...code, deviceId, displayName, currency, scope }),
				(granted) => recordJoining(granted, choices)
			);
			await writeSecret(secrets, 'deviceId', undefined);
		},

		finishRestore: async (choice) => (await ownSeat.as(ChildConnection)).finishRestore(choice),
	};
}
