import { Redirect, router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, Loading } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { Reply } from '@/src/protocol/calls';
import { APP_PATHS } from '@/src/protocol/links';
import type { FamilyResult } from '@/src/store/family-store';

import { Unreachable } from '../family/seat-status';

export type InvitationPreview = Reply<'previewInvitation'>;

type Props = {
	token: string;
	invited: InvitationPreview['role'];
	header?: ReactNode;
	children: (preview: InvitationPreview) => ReactNode;
};

/** Finds out whose family a link opens, or says why it opens none. */
export function InvitationGate({ token, invited, header, children }: Props): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const [result, setResult] = useState<FamilyResult<InvitationPreview>>();
	useEffect(() => {
		if (!result) void family.run('previewInvitation', token).then(setResult);
	}, [family, token, result]);

	if (!result) {
		return (
			<Screen header={header}>
				<Loading label={t('common.loading')} />
			</Screen>
		);
	}
	if (result.ok) {
		const { role } = result.value;
		if (role === invited) return children(result.value);
		return <Redirect href={{ pathname: `${APP_PATHS[role]}/[token]`, params: { token } }} />;
	}
	return (
		<Screen header={header}>
			{result.failure === 'expired' || result.failure === 'invalid' ? (
				<EmptyState
					icon={Unlink}
					tone="caution"
					title={t('relative.expired.title')}
					message={t('relative.expired.message')}
				>
					<Button
						kind="quiet"
						label={t('common.notFound.action')}
						onPress={() => router.dismissTo('/')}
					/>
				</EmptyState>
			) : (
				<Unreachable failure={result.failure} onRetry={() => setResult(undefined)} />
			)}
		</Screen>
	);
}
