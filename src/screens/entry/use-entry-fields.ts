import { useState } from 'react';

import { isOffered, presetCategory } from '@/src/domain/categories';
import type { EntryDraft } from '@/src/domain/entries/actions';
import { categoriesByUse } from '@/src/domain/entries/habits';
import type { Id } from '@/src/domain/ids';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Entry, EntryType, Repeat } from '@/src/domain/records';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useNotebook, useNotebookAsOpened, useToday } from '@/src/hooks/use-runtime';

/** All of the form but the amount, which the keypad holds. */
export type EntryFields = Omit<EntryDraft, 'amountMinor' | 'note'> & {
	note: string;
	repeat?: Repeat['period'];
};

export type EntryFieldsProps = {
	fields: EntryFields;
	onChange: (fields: Partial<EntryFields>) => void;
};

/** The wanted category if it suits the type, and otherwise the one most used for that type. */
function suitableCategory(notebook: Notebook, type: EntryType, wantedId: Id = ''): Id {
	const wanted = notebook.categories.get(wantedId);
	if (wanted && isOffered(wanted, type)) return wanted.id;
	return (categoriesByUse(notebook, type)[0] ?? presetCategory(notebook, 'other')).id;
}

export function useEntryFields(
	stored: Entry | undefined,
	categoryId: Id | undefined
): EntryFieldsProps & { initial: EntryFields } {
	// Only the categories are followed, so that saving doesn't redraw the form as it closes.
	const opened = useNotebookAsOpened();
	const categories = useNotebook((latest) => latest.categories);
	const notebook = { ...opened, categories };
	const today = useToday();
	const id = useDraftId(stored?.id);
	const [initial] = useState((): EntryFields => ({
		id,
		type: stored?.type ?? 'spend',
		categoryId: stored?.categoryId ?? suitableCategory(notebook, 'spend', categoryId),
		date: stored?.date ?? today,
		note: stored?.note ?? '',
		goalId: stored?.goalId,
		shared: stored?.shared ?? true,
	}));
	const [fields, setFields] = useState(initial);

	const onChange = (changes: Partial<EntryFields>): void =>
		setFields((current) => {
			const next = { ...current, ...changes };
			return next.type === current.type
				? next
				: {
						...next,
						categoryId: suitableCategory(notebook, next.type, initial.categoryId),
					};
		});
	return { fields, initial, onChange };
}
