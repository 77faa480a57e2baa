import { router, useLocalSearchParams } from 'expo-router';

export const PARTS = ['overview', 'transactions', 'goals', 'charts'] as const;

type Part = (typeof PARTS)[number];

/** The open part is kept in the address, so that a reload returns to it. */
export function usePart(): [Part, (part: Part) => void] {
	const { part: named } = useLocalSearchParams<{ part?: string }>();
	return [
		PARTS.find((part) => part === named) ?? 'overview',
		(part) => router.setParams({ part }),
	];
}
