import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { deleteEntry } from '@/src/domain/entries/actions';
import type { Id } from '@/src/domain/ids';

import { useSave } from './use-save';

/** Asks first, and resolves to whether the entry is gone. */
export function useDeleteEntry(): (id: Id) => Promise<boolean> {
	const { t } = useTranslation();
	const save = useSave();
	return async (id) => {
		const agreed = await confirm({
			title: t('entry.deleteQuestion'),
			action: t('common.delete'),
			destructive: true,
		});
		return agreed && (await save(deleteEntry(id), { done: t('entry.deleted') })) !== undefined;
	};
}
