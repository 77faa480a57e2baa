import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { failureText } from '@/src/components/family/failure-text';
import { Button, IconButton } from '@/src/components/ui/button';
import { EmptyState, Loading, Notice } from '@/src/components/ui/states';
import { useFamily } from '@/src/hooks/use-family';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import type { GrownUp } from '@/src/sync/commands/grown-up';
import type { FamilyFailure } from '@/src/sync/failure';
import type { SeatState } from '@/src/sync/state';

export function useSeat(as: GrownUp): SeatState {
	return useFamily((state) => (as === 'parent' ? state.seat : state.relativeSeat));
}

type UnreachableProps = { failure: FamilyFailure; onRetry: () => unknown };

export function Unreachable({ failure, onRetry }: UnreachableProps): ReactNode {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={CloudOff}
			tone="soft"
			title={t('common.loadFailed.title')}
			message={failureText(t, failure)}
		>
			<Button label={t('common.tryAgain')} onPress={onRetry} />
		</EmptyState>
	);
}

/** Fills a screen until a first copy has come from the server. */
export function AwaitingCopy({ as }: { as: GrownUp }): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	if (useSeat(as).connection !== 'offline') return <Loading label={t('common.loading')} />;
	return <Unreachable failure="offline" onRetry={() => family.run('refresh')} />;
}

/** Says so when the screen shows an old copy, or when the server turned a change down. */
export function SeatNotices({ as }: { as: GrownUp }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { family } = useRuntime();
	const { connection, readAt, unsent, refused } = useSeat(as);
	return (
		<>
			{connection === 'offline' && readAt !== undefined && (
				<Notice
					icon={CloudOff}
					text={t(unsent.length > 0 ? 'parent.offlineUnsent' : 'parent.offline', {
						time: formats.instant(new Date(readAt)),
					})}
					className="mx-5 mb-3"
				/>
			)}
			{refused && (
				<Notice
					tone="danger"
					text={t(`parent.refused.${refused.call}`, {
						reason: failureText(t, refused.failure),
					})}
					className="mx-5 mb-3"
				>
					<IconButton
						label={t('common.close')}
						icon={X}
						className="-me-3"
						onPress={() => family.run('dismissRefusal', as)}
					/>
				</Notice>
			)}
		</>
	);
}
