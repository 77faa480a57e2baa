import { useStore } from 'zustand';

import type { FamilyState } from '@/src/sync/state';

import { useRuntime } from './use-runtime';

/** Reads what is known of the family. Commands go through `useRuntime().family.run`. */
export function useFamily<Part>(select: (state: FamilyState) => Part): Part {
	return useStore(useRuntime().family.state, select);
}
