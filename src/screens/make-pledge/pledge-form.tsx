import { useLocalSearchParams } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import type { Id } from '@/src/domain/ids';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { FamilyView } from '@/src/protocol/family-view';
import type { GrownUp } from '@/src/sync/commands/grown-up';

import { GiftForm } from './gift-form';
import { useCancelPledge } from './use-cancel-pledge';

/** The route's parameters: the child, their goal, and the pledge to change, if any. */
export type PledgeParams = { id: Id; goal: Id; pledge?: Id };

export function PledgeForm({ as, view }: { as: GrownUp; view: FamilyView }): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const cancel = useCancelPledge(as);
	const { id: childId, goal: goalId, pledge: pledgeId } = useLocalSearchParams<PledgeParams>();
	const [stored] = useState(view.pledges.find((pledge) => pledge.id === pledgeId));
	const id = useDraftId(stored?.id);
	const goal = view.goals.find((open) => open.id === goalId && open.childId === childId);

	if (!goal) {
		return (
			<Screen header={<BackHeader />}>
				<EmptyState icon={Target} tone="soft" title={t('relative.promise.goalGone')} />
			</Screen>
		);
	}
	return (
		<GiftForm
			title={t(stored ? 'relative.promise.change' : 'relative.promise.make')}
			hint={t('relative.promise.towards', { name: goal.childName, goal: goal.name })}
			action={t(stored ? 'common.save' : 'relative.promise.send')}
			stored={stored}
			onSubmit={async (gift) =>
				report(
					await family.run('pledge', as, { ...gift, id, childId, goalId }),
					t('relative.promise.made')
				)
			}
			undo={stored && { label: t('relative.promise.cancel'), onPress: () => cancel(stored) }}
		/>
	);
}
