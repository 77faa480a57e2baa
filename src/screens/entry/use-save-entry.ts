import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { saveEntry, type EntryDraft } from '@/src/domain/entries/actions';
import { importedAlike, moveAlike } from '@/src/domain/imports/shop-entries';
import { sequence, type Action } from '@/src/domain/notebook/action';
import type { Entry, Repeat } from '@/src/domain/records';
import { postDue } from '@/src/domain/schedules/post-due';
import { repeatEntry } from '@/src/domain/schedules/repeats';
import { useNotebook, useNotebookReader } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

type SaveEntry = (entry: EntryDraft, repeat: Repeat['period'] | undefined) => Promise<boolean>;

/** Saves the form with all that follows from it, as one change for one Undo. */
export function useSaveEntry(stored: Entry | undefined): SaveEntry {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const readNotebook = useNotebookReader();
	const categories = useNotebook((notebook) => notebook.categories);

	async function offerToShop({ type, categoryId }: EntryDraft): Promise<Action[]> {
		if (stored?.type !== type || stored.categoryId === categoryId) return [];
		const count = importedAlike(readNotebook().entries, stored).length;
		if (count === 0) return [];
		const agreed = await confirm({
			title: t('import.preview.sameShopTitle', {
				category: categoryName(t, categories.get(categoryId)),
			}),
			message: t('entry.sameShop', {
				count,
				category: categoryName(t, categories.get(stored.categoryId)),
			}),
			action: t('import.preview.changeAll'),
			cancel: t('import.preview.onlyThis'),
		});
		return agreed ? [moveAlike(stored, categoryId)] : [];
	}

	return async (entry, repeat) => {
		const repeating = repeat ? [repeatEntry(entry, repeat), postDue] : [];
		const action = sequence(saveEntry(entry), ...repeating, ...(await offerToShop(entry)));
		// Naming the category and the amount shows a slip of the finger while Undo is at hand.
		const name = categoryName(t, categories.get(entry.categoryId));
		const amount = formats.money(entry.amountMinor, { signed: entry.type === 'income' });
		const label = formats.line([name, amount], ' ');
		const done = stored ? t('common.saved') : t('home.added', { entry: label });
		return (await save(action, { done })) !== undefined;
	};
}
