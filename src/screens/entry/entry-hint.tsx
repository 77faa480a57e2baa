import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeToSpend } from '@/src/components/keypad/free-to-spend';
import { Text } from '@/src/components/ui/text';
import { monthOf } from '@/src/domain/calendar';
import { saveEntry, type EntryDraft } from '@/src/domain/entries/actions';
import { imagine } from '@/src/domain/notebook/settle';
import { freeToSpend, spendingByCategory } from '@/src/domain/overview';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

type Props = { draft: Omit<EntryDraft, 'amountMinor'>; amountMinor: number | undefined };

/** What would be left after saving: free to spend, and of the category's limit. */
export function EntryHint({ draft, amountMinor }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const notebook = useNotebook();
	const today = useToday();
	const after =
		amountMinor === undefined
			? notebook
			: imagine(notebook, saveEntry({ ...draft, amountMinor }), today);

	const category = notebook.categories.get(draft.categoryId);
	const limitMinor = draft.type === 'spend' ? category?.limitMinor : undefined;
	const spentMinor =
		spendingByCategory(after.entries.page(monthOf(draft.date))).get(draft.categoryId) ?? 0;

	return (
		<>
			<FreeToSpend minor={freeToSpend(after)} afterThis={amountMinor !== undefined} />
			{limitMinor !== undefined && (
				<Text
					variant="caption"
					tone={spentMinor > limitMinor ? 'caution' : 'soft'}
					align="center"
				>
					{t(spentMinor > limitMinor ? 'entry.limitOver' : 'entry.limitLeft', {
						amount: formats.money(Math.abs(limitMinor - spentMinor)),
						category: categoryName(t, category),
					})}
				</Text>
			)}
		</>
	);
}
