import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotebook } from '@/src/hooks/use-runtime';

import { STACK_OPTIONS } from '../shell/stack-options';

/** These screens are a child's. If the seat ends while one is open, Home says why. */
export function SharingLayout(): ReactNode {
	const isChild = useNotebook(({ sharing }) => sharing !== null);
	return isChild ? <Stack screenOptions={STACK_OPTIONS} /> : <Redirect href="/" />;
}
