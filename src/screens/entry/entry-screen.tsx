import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useNotebook } from '@/src/hooks/use-runtime';

import { NotFoundScreen } from '../shell/lost-screens';
import { EntryForm } from './entry-form';

/** A new entry, perhaps in `?category=`, or with `?id=` an earlier one. */
export function EntryScreen(): ReactNode {
	const { id, category } = useLocalSearchParams<{ id?: string; category?: string }>();
	// As it was on opening, so that the form stays on screen while it closes after a delete.
	const [stored] = useState(
		useNotebook(({ entries }) => (id === undefined ? undefined : entries.get(id)))
	);

	if (id !== undefined && !stored) return <NotFoundScreen />;
	if (stored?.source === 'adjustment')
		return <Redirect href={{ pathname: '/count', params: { id } }} />;
	return <EntryForm stored={stored} categoryId={category} />;
}
