import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/ui/screen';
import { Loading } from '@/src/components/ui/states';
import { useFamily } from '@/src/hooks/use-family';
import { useRuntime } from '@/src/hooks/use-runtime';
import { CurrencyScope, useFormats } from '@/src/i18n/formats-context';
import type { FamilyResult } from '@/src/store/family-store';

import { AwaitingCopy, Unreachable, useSeat } from '../family/seat-status';
import { PledgeForm, type PledgeParams } from '../make-pledge/pledge-form';
import { InvitationGate } from '../sign-in/invitation-gate';
import { RelativeGoals, type RelativeProps } from './relative-goals';
import { RelativeHeader } from './relative-header';
import { RelativeJoin } from './relative-join';

export function RelativeScreen(): ReactNode {
	const { token } = useLocalSearchParams<{ token: string }>();
	return <RelativeSeat key={token} token={token} show={RelativeGoals} />;
}

export function RelativePledgeScreen(): ReactNode {
	const { token } = useLocalSearchParams<{ token: string }>();
	return <RelativeSeat key={token} token={token} show={RelativePledgeForm} />;
}

function RelativePledgeForm({ view }: RelativeProps): ReactNode {
	const { id } = useLocalSearchParams<PledgeParams>();
	const formats = useFormats();
	const { currency } = view.goals.find(({ childId }) => childId === id) ?? formats;
	return (
		<CurrencyScope currency={currency}>
			<PledgeForm as="relative" view={view} />
		</CurrencyScope>
	);
}

type Props = { token: string; show: ComponentType<RelativeProps> };

/** Opens the seat behind a link, and has someone who has none join first. */
function RelativeSeat({ token, show: Shown }: Props): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const { view } = useSeat('relative');
	const joined = useFamily(({ relativeLinks }) => relativeLinks.includes(token));
	const focused = useIsFocused();
	const [opened, setOpened] = useState<FamilyResult<boolean>>();
	// One seat is open at a time, and another family's link may have been opened over this one.
	useEffect(() => {
		if (focused) void family.run('openRelativeSeat', token).then(setOpened);
	}, [family, token, focused]);

	if (opened?.ok && !joined) {
		return (
			<InvitationGate token={token} invited="relative" header={<RelativeHeader />}>
				{(preview) => <RelativeJoin token={token} {...preview} />}
			</InvitationGate>
		);
	}
	if (opened?.ok && view) return <Shown token={token} view={view} />;
	return (
		<Screen>
			{!opened && <Loading label={t('common.loading')} />}
			{opened?.ok && <AwaitingCopy as="relative" />}
			{opened?.ok === false && (
				<Unreachable
					failure={opened.failure}
					onRetry={() => family.run('openRelativeSeat', token).then(setOpened)}
				/>
			)}
		</Screen>
	);
}
