import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useChecks } from '@/src/components/fields/use-checks';
import { useEdits } from '@/src/components/fields/use-edits';
import type { CategoryDraft } from '@/src/domain/categories';
import { leastUsedColour, nameToStore, twinOf } from '@/src/domain/category-edits';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import type { Category } from '@/src/domain/records';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { useIconSuggestion } from './use-icon-suggestion';

type Fields = Pick<Category, 'icon' | 'colour' | 'kind'> & { name: string; limit: string };

type CategoryFields = {
	fields: Fields;
	onChange: (fields: Partial<Fields>) => void;
	edited: boolean;
	refusals: number;
	errors: { name?: string; limit?: string };
	/** What to save. Without it, `errors` now say why. */
	require: () => CategoryDraft | undefined;
};

export function useCategoryFields(
	stored: Category | undefined,
	newKind: Category['kind'],
	nameBox: RefObject<TextInput | null>
): CategoryFields {
	const { t } = useTranslation();
	const { decimalMark } = useFormats();
	const checks = useChecks();
	const categories = useNotebook((notebook) => notebook.categories.all());
	const id = useDraftId(stored?.id);
	const iconFor = useIconSuggestion();
	const nameOf = (category: Pick<Category, 'name' | 'preset'>): string =>
		categoryName(t, category);
	const [initial] = useState(() => ({
		name: stored ? nameOf(stored) : '',
		colour: stored?.colour ?? leastUsedColour(categories),
		kind: stored?.kind ?? newKind,
		limit: stored?.limitMinor ? typedText(stored.limitMinor, decimalMark) : '',
	}));
	const { fields, onChange, edited, refusals, submit } = useEdits<Fields>((edits) => ({
		...initial,
		icon: stored?.icon ?? iconFor(edits.name) ?? 'star',
	}));
	const { name, icon, colour, kind, limit } = fields;

	const twin = twinOf(categories, { id, name, kind }, nameOf);
	const nameError =
		checks.text(name, { maxLength: LIMITS.categoryNameLength, required: true }) ??
		(twin && t(twin.archived ? 'categories.nameArchived' : 'categories.nameTaken'));
	const limited = kind !== 'income' && limit.trim() !== '';
	const amount = limited ? checks.amount(limit, { maxMinor: LIMITS.amountMinor }) : undefined;

	return {
		fields,
		onChange,
		edited,
		refusals,
		errors: refusals > 0 ? { name: nameError, limit: amount?.error } : {},
		require: () => {
			if (nameError) nameBox.current?.focus();
			if (nameError ?? amount?.error) return submit(undefined);
			return submit({
				id,
				icon,
				colour,
				kind,
				name: nameToStore(name, stored, nameOf),
				limitMinor: amount?.minor,
			});
		},
	};
}
