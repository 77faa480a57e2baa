import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/ui/screen';
import { Loading } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { Runtime } from '@/src/store/runtime';

import { InvitationGate } from './invitation-gate';
import { SignInPage } from './sign-in-page';
import { finishSignIn, type SignInOutcome } from './sign-in-steps';
import { WithoutSeat } from './without-seat';

/** A browser's Back brings a parent here again after signing in. */
export function CreateFamilyScreen(): ReactNode {
	const [seatOnArrival] = useState(useRuntime().store.notebook?.membership);
	return seatOnArrival?.role === 'parent' ? <Redirect href="/family" /> : <ParentSignIn />;
}

export function InvitedParentScreen(): ReactNode {
	const { token } = useLocalSearchParams<{ token: string }>();
	return <ParentSignIn key={token} invitation={token} />;
}

type Return = { invitation?: string; earlier?: SignInOutcome };

async function finishReturn(runtime: Runtime): Promise<Return> {
	const answered = runtime.services.signIn.takeAnswer?.();
	if (!answered) return {};
	return { invitation: answered.invitation, earlier: await finishSignIn(runtime, answered) };
}

/** Where a browser comes back to from Apple or Google. */
export function SignedInScreen(): ReactNode {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [finished, setFinished] = useState<Return>();
	useEffect(() => void finishReturn(runtime).then(setFinished), [runtime]);

	if (!finished) {
		return (
			<Screen>
				<Loading label={t('parent.signIn.busy')} />
			</Screen>
		);
	}
	if (finished.earlier === undefined) return <Redirect href="/" />;
	if (finished.earlier === 'signedIn') return <Redirect href="/family" />;
	return <ParentSignIn {...finished} />;
}

function ParentSignIn(props: Return): ReactNode {
	const { t } = useTranslation();
	return (
		<WithoutSeat>
			{props.invitation === undefined ? (
				<SignInPage title={t('parent.signIn.title')} {...props} />
			) : (
				<InvitationGate token={props.invitation} invited="parent">
					{({ parents: [name = ''] }) => (
						<SignInPage title={t('parent.signIn.invited', { name })} {...props} />
					)}
				</InvitationGate>
			)}
		</WithoutSeat>
	);
}
