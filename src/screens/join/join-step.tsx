import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { failureText } from '@/src/components/family/failure-text';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import type { FamilyFailure } from '@/src/sync/failure';

export type StepControls = {
	onNext: () => void;
	onBack?: () => void;
	/** Whether going on is what joins the family. */
	last?: boolean;
	busy?: boolean;
	failure?: FamilyFailure;
};

type Props = StepControls & { title: string; intro: string; children: ReactNode };

/** One question of joining, with the way on under the thumb. */
export function JoinStep({
	title,
	intro,
	onNext,
	onBack,
	last,
	busy,
	failure,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	useAnnouncement(title);
	return (
		<Screen
			header={<BackHeader onBack={onBack} />}
			footer={
				<>
					{failure && <Notice tone="danger" text={failureText(t, failure)} />}
					<Button
						label={t(last ? 'teen.join.action' : 'common.continue')}
						busy={busy}
						onPress={onNext}
					/>
				</>
			}
		>
			<View className="gap-1.5 px-5 pb-5">
				<Text role="heading" variant="title">
					{title}
				</Text>
				<Text tone="soft">{intro}</Text>
			</View>
			{children}
		</Screen>
	);
}
