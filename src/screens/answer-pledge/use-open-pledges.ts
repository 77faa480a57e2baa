import { openPledges } from '@/src/domain/family/pledges';
import { useFamily } from '@/src/hooks/use-family';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import type { Pledge } from '@/src/protocol/family-view';

export type OpenPledge = Pledge & { postponed: boolean };

/** None for a parent, whose view holds the pledges that they made themselves. */
export function useOpenPledges(): OpenPledge[] {
	const isChild = useNotebook(({ sharing }) => sharing !== null);
	const answers = useNotebook(({ pledgeAnswers }) => pledgeAnswers);
	const pledges = useFamily(({ seat }) => seat.view?.pledges);
	const today = useToday();
	return isChild && pledges ? openPledges(answers, pledges, today) : [];
}
