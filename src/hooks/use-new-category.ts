import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { isOffered } from '@/src/domain/categories';
import type { Id } from '@/src/domain/ids';
import type { EntryType } from '@/src/domain/records';

import { useNotebook, useNotebookReader } from './use-runtime';

/** Returns the way to the form for a new category. One that is made there is chosen on coming back. */
export function useNewCategory(onChoose: (id: Id) => unknown): (type: EntryType) => void {
	const readNotebook = useNotebookReader();
	const categories = useNotebook((notebook) => notebook.categories);
	const focused = useIsFocused();
	const asked = useRef<{ type: EntryType; stamp: number }>(undefined);

	const chooseMade = useEffectEvent(() => {
		const request = asked.current;
		if (!request) return;
		const made = categories
			.all()
			.find((each) => each.createdAt > request.stamp && isOffered(each, request.type));
		if (!made) return;
		asked.current = undefined;
		onChoose(made.id);
	});
	useEffect(() => {
		if (focused) chooseMade();
	}, [focused, categories]);

	return (type) => {
		asked.current = { type, stamp: readNotebook().stamp };
		router.push({ pathname: '/categories/edit', params: { kind: type } });
	};
}
