import { useIsFocused, useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';

import { firstDayOf, isDay } from '@/src/domain/calendar';
import { justAdded } from '@/src/domain/entries/just-added';
import { findEntries, type EntryFilter } from '@/src/domain/entries/search';
import type { Id } from '@/src/domain/ids';
import { Ledger } from '@/src/domain/notebook/ledger';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { useNotebook } from '@/src/hooks/use-runtime';

type Link = { month?: unknown; type?: unknown; category?: unknown };

function filterFrom({ month, type, category }: Link = {}, { categories }: Notebook): EntryFilter {
	return {
		month: typeof month === 'string' && isDay(firstDayOf(month)) ? month : undefined,
		type: type === 'spend' || type === 'income' ? type : undefined,
		categoryId: typeof category === 'string' && categories.has(category) ? category : undefined,
	};
}

export type ListView = {
	notebook: Notebook;
	filter: EntryFilter;
	onFilter: (filter: EntryFilter) => void;
	revealId?: Id;
};

/** What the list shows. A link sets its filter, and a filter that would hide a new entry gives way. */
export function useListView(): ListView {
	const latest = useNotebook();
	const focused = useIsFocused();
	// Each navigation makes a new object, so following the same link again applies it again.
	const { params } = useRoute();
	const [link, setLink] = useState(params);
	const [notebook, setNotebook] = useState(latest);
	const [filter, onFilter] = useState(() => filterFrom(params, latest));
	const [revealId, setRevealId] = useState<Id>();

	// Behind another screen the list stands still, so that saving there doesn't pay for it.
	if (focused && notebook !== latest) {
		const added = justAdded(notebook, latest);
		const hidesNew = findEntries(Ledger.of(added), filter).length < added.length;
		const lostCategory = filter.categoryId && !latest.categories.has(filter.categoryId);
		if (hidesNew || lostCategory) onFilter({});
		setRevealId(added[0]?.id);
		setNotebook(latest);
	}
	if (link !== params) {
		setLink(params);
		onFilter(filterFrom(params, latest));
	}
	return { notebook, filter, onFilter, revealId };
}
