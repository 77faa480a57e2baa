import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { DOUBLE_TAP_MS } from '@/src/components/ui/double-tap';
import { answerPledge } from '@/src/domain/family/pledges';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import type { Pledge } from '@/src/protocol/family-view';

import { PledgeCard } from './pledge-card';
import { useOpenPledges } from './use-open-pledges';

/** The gifts that a teen has been promised and has yet to answer. */
export function Pledges(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const pledges = useOpenPledges();

	// The next card moves up under the thumb, and an answer can't be taken back.
	const [justAnswered, setJustAnswered] = useState(false);
	useEffect(() => {
		if (!justAnswered) return undefined;
		const timer = setTimeout(() => setJustAnswered(false), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [justAnswered]);

	const receive = async (pledge: Pledge): Promise<void> => {
		setJustAnswered(true);
		const amount = formats.money(pledge.amountMinor, { short: true });
		await save(answerPledge(pledge, 'received'), {
			done: t('teen.pledge.received', { amount }),
			undoable: false,
		});
	};
	const decline = async (pledge: Pledge): Promise<void> => {
		const agreed = await confirm({
			title: t('teen.pledge.declineQuestion'),
			message: t('teen.pledge.declineMessage', { name: pledge.from.displayName }),
			action: t('teen.pledge.decline'),
			destructive: true,
		});
		if (!agreed) return;
		await save(answerPledge(pledge, 'declined'), {
			done: t('teen.pledge.declined'),
			undoable: false,
		});
	};

	return pledges.map((pledge) => (
		<PledgeCard
			key={pledge.id}
			pledge={pledge}
			locked={justAnswered}
			onReceive={() => receive(pledge)}
			onPostpone={() => save(answerPledge(pledge, 'postponed'))}
			onDecline={() => decline(pledge)}
		/>
	));
}
