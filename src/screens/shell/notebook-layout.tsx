import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { lazyScreen } from '@/src/components/ui/lazy-screen';
import { useNotebookStatus } from '@/src/hooks/use-runtime';

import { STACK_OPTIONS } from './stack-options';

const RecoveryScreen = lazyScreen(
	async () => (await import('../recovery/recovery-screen')).RecoveryScreen
);

/** Lets the screens inside count on an open notebook. */
export function NotebookLayout(): ReactNode {
	const status = useNotebookStatus();
	if (status === 'empty') return <Redirect href="/welcome" />;
	if (status !== 'ready') return <RecoveryScreen />;
	return (
		<Stack screenOptions={STACK_OPTIONS}>
			<Stack.Screen name="(tabs)" />
			{/* A card that slides up, because a native modal would cover our sheets and toasts. */}
			<Stack.Screen
				name="entry"
				options={{ animation: 'slide_from_bottom', animationDuration: 200 }}
			/>
		</Stack>
	);
}
