import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotebook } from '@/src/hooks/use-runtime';

import { ScreenStack } from '../shell/screen-stack';

/** These screens are a child's. If the seat ends while one is open, Home says why. */
export function SharingLayout(): ReactNode {
	const isChild = useNotebook(({ sharing }) => sharing !== null);
	return isChild ? <ScreenStack /> : <Redirect href="/" />;
}
