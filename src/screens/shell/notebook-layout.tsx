import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotebookStatus } from '@/src/hooks/use-runtime';

import { lazyScreen } from './lazy-screen';
import { STACK_OPTIONS } from './stack-options';

const RecoveryScreen = lazyScreen('RecoveryScreen');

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
