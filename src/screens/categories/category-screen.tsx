import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CATEGORY_KINDS } from '@/src/domain/category-edits';
import { useNotebook } from '@/src/hooks/use-runtime';

import { NotFoundScreen } from '../shell/lost-screens';
import { CategoryForm } from './category-form';

/** A new category, perhaps for an entry of `?kind=`, or with `?id=` an earlier one. */
export function CategoryScreen(): ReactNode {
	const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
	const [stored] = useState(useNotebook(({ categories }) => categories.get(id ?? '')));
	if (id !== undefined && !stored) return <NotFoundScreen />;
	return (
		<CategoryForm stored={stored} entryKind={CATEGORY_KINDS.find((known) => known === kind)} />
	);
}
