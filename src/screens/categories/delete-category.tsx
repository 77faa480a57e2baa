import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from '@/src/components/categories/category-sheet';
import { IconButton } from '@/src/components/ui/button';
import { confirm } from '@/src/components/ui/confirm';
import { categoryUses, deleteCategory } from '@/src/domain/categories';
import { replacementsFor } from '@/src/domain/category-edits';
import type { Id } from '@/src/domain/ids';
import type { Category } from '@/src/domain/records';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

type Props = { category: Category; onDeleted: () => void };

/** The delete button. For a category in use, it first asks which one takes the entries. */
export function DeleteCategory({ category, onDeleted }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const notebook = useNotebook();
	const [choosing, setChoosing] = useState(false);
	const count = categoryUses(notebook, category.id).length;

	const remove = async (replacementId?: Id): Promise<void> => {
		const agreed = await confirm({
			title: t('categories.deleteQuestion', { name: categoryName(t, category) }),
			message: replacementId
				? t('categories.moves', {
						count,
						number: formats.number(count),
						replacement: categoryName(t, notebook.categories.get(replacementId)),
					})
				: t('categories.unused'),
			action: t(replacementId ? 'categories.moveAndDelete' : 'common.delete'),
			destructive: true,
		});
		const done = t('categories.deleted');
		if (agreed && (await save(deleteCategory(category.id, replacementId), { done })))
			onDeleted();
	};

	return (
		<>
			<IconButton
				label={t('common.delete')}
				icon={Trash}
				onPress={() => (count > 0 ? setChoosing(true) : remove())}
			/>
			<CategorySheet
				open={choosing}
				onClose={() => setChoosing(false)}
				title={t('categories.replacement')}
				categories={replacementsFor(notebook, category.id)}
				onChoose={remove}
			/>
		</>
	);
}
