import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChildView } from '@/src/components/child-view/child-view';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import type { Id } from '@/src/domain/ids';
import { useFamily } from '@/src/hooks/use-family';
import { useFormats } from '@/src/i18n/formats-context';

import { AwaitingCopy, SeatNotices, useSeat } from '../family/seat-status';
import { GoalPledges, OtherPledges } from '../make-pledge/own-pledges';
import { AllowanceCard } from './allowance-card';
import { ChildMenu } from './child-menu';
import { WithChild, type ChildProps } from './with-child';

export function ChildScreen(): ReactNode {
	return <WithChild show={ChildNotebook} />;
}

function ChildNotebook({ child, view }: ChildProps): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { pictures } = useSeat('parent');
	const shared = useFamily(({ children }) => children[child.id]);
	const allowance = <AllowanceCard child={child} view={view} />;

	const pledgesTo = (goalId: Id): ReactNode => {
		const goal = view.goals.find(({ id, childId }) => id === goalId && childId === child.id);
		return (
			goal && (
				<GoalPledges
					as="parent"
					goal={goal}
					onOpen={(params) =>
						router.navigate({ pathname: '/child/[id]/promise', params })
					}
				/>
			)
		);
	};

	return (
		<Screen
			scroll={false}
			header={
				<BackHeader title={child.displayName}>
					<ChildMenu child={child} />
				</BackHeader>
			}
		>
			{/* With large text these would leave no room for the notebook, so they scroll. */}
			<ScrollView className="-mt-1.5 max-h-[25%] shrink-0 grow-0">
				<Text variant="caption" tone="soft" className="mb-2 me-5 ms-14">
					{t('parent.child.lastHeard', {
						time: formats.instant(new Date(child.lastHeardAt)),
					})}
				</Text>
				<SeatNotices as="parent" />
			</ScrollView>
			{shared ? (
				<ChildView
					shared={shared}
					from={child.scope.from}
					pictures={pictures}
					inOverview={allowance}
					goalActions={pledgesTo}
					underGoals={<OtherPledges as="parent" childId={child.id} />}
				/>
			) : (
				<>
					{allowance}
					<AwaitingCopy as="parent" />
				</>
			)}
		</Screen>
	);
}
