import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { DOUBLE_TAP_MS } from '@/src/components/ui/double-tap';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import { useTimePassed } from '@/src/hooks/use-time-passed';

export type StepControls = {
	onNext: () => void;
	/** Whether going on is what joins the family. */
	last?: boolean;
	busy?: boolean;
	/** Shown beside the button, where it can't be scrolled out of sight. */
	problem?: string;
};

type Props = StepControls & { title: string; intro: string; children: ReactNode };

/** One question of joining, with the way on under the thumb. */
export function JoinStep({
	title,
	intro,
	onNext,
	last,
	busy,
	problem,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	useAnnouncement(title);
	return (
		<Screen
			header={<BackHeader />}
			footer={
				<>
					{problem && <Notice tone="danger" text={problem} />}
					{last ? (
						<JoinButton busy={busy} onNext={onNext} />
					) : (
						<Button label={t('common.continue')} busy={busy} onPress={onNext} />
					)}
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

/** It appears where Continue was, and a double tap on that must not join. */
function JoinButton({ busy, onNext }: StepControls): ReactNode {
	const { t } = useTranslation();
	const ready = useTimePassed(DOUBLE_TAP_MS);
	return <Button label={t('teen.join.action')} busy={busy} disabled={!ready} onPress={onNext} />;
}
