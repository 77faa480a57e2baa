import Eye from 'lucide-react-native/icons/eye';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppleButton } from '@/src/components/sign-in/apple-button';
import { GoogleButton } from '@/src/components/sign-in/google-button';
import { BackHeader } from '@/src/components/ui/header';
import { Disc, Icon } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { useCrampedScreen } from '@/src/components/ui/screen-height';
import { Loading, Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { Provider } from '@/src/protocol/calls';

import { enterFamily, signInProblem, signInWith, type SignInOutcome } from './sign-in-steps';

const POINTS = [
	['scan', QrCode],
	['pocketMoney', Wallet],
	['follow', Eye],
] as const;

type Props = {
	title: string;
	/** The token of a second parent's link. */
	invitation?: string;
	/** What came of the attempt that a browser has just returned from. */
	earlier?: SignInOutcome;
};

export function SignInPage({ title, invitation, earlier }: Props): ReactNode {
	const { t } = useTranslation();
	const cramped = useCrampedScreen();
	const runtime = useRuntime();
	const [state, setState] = useState<SignInOutcome | 'asking' | undefined>(earlier);
	const busy = state === 'asking' || state === 'signedIn';
	const problem = state && !busy ? signInProblem(t, state) : undefined;

	const signIn = useSingleFlight(async (provider: Provider) => {
		setState('asking');
		const outcome = await signInWith(runtime, provider, invitation);
		setState(outcome);
		if (outcome === 'signedIn') enterFamily();
	});

	return (
		<Screen
			header={<BackHeader />}
			className="justify-center gap-6 px-5"
			footer={
				busy ? (
					<Loading label={t('parent.signIn.busy')} />
				) : (
					<>
						{problem !== undefined && <Notice tone="danger" text={problem} />}
						<AppleButton onPress={() => signIn('apple')} />
						<GoogleButton onPress={() => signIn('google')} />
					</>
				)
			}
		>
			<View className="items-center gap-2">
				{!cramped && <Disc glyph={Users} tone="income" size={104} />}
				<Text role="heading" variant="title" align="center" className="mt-2 max-w-full">
					{title}
				</Text>
				{invitation === undefined && (
					<Text tone="soft" align="center">
						{t('parent.signIn.returning')}
					</Text>
				)}
			</View>
			<View className="gap-4 rounded-card bg-band p-5">
				{POINTS.map(([point, glyph]) => (
					<View key={point} className="flex-row items-center gap-3.5">
						<Icon glyph={glyph} tone="income" size={22} />
						<Text className="flex-1">{t(`parent.signIn.points.${point}`)}</Text>
					</View>
				))}
			</View>
		</Screen>
	);
}
