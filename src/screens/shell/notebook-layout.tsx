import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotebookStatus } from '@/src/hooks/use-runtime';

import { lazyScreen } from './lazy-screen';
import { ScreenStack } from './screen-stack';

const RecoveryScreen = lazyScreen('RecoveryScreen');

/** Lets the screens inside count on an open notebook. */
export function NotebookLayout(): ReactNode {
	const status = useNotebookStatus();
	if (status === 'empty') return <Redirect href="/welcome" />;
	if (status !== 'ready') return <RecoveryScreen />;
	return (
		<ScreenStack>
			<Stack.Screen name="(tabs)" />
			{/* A card that slides up, because a native modal would cover our sheets and toasts. */}
			<Stack.Screen
				name="entry"
				options={{ animation: 'slide_from_bottom', animationDuration: 200 }}
			/>
		</ScreenStack>
	);
}
