import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/chip';
import { confirm } from '@/src/components/ui/confirm';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Band } from '@/src/components/ui/section';
import type { Id } from '@/src/domain/ids';
import { entriesOfImport, undoImport } from '@/src/domain/imports/actions';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';

export function PastImports(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const notebook = useNotebook();
	const batches = [...notebook.importBatches.all()].sort((a, b) => b.createdAt - a.createdAt);

	async function undo(id: Id): Promise<void> {
		const agreed = await confirm({
			title: t('import.past.undoTitle'),
			message: t('import.past.undoMessage', { count: entriesOfImport(notebook, id).length }),
			action: t('import.past.undoAction'),
			destructive: true,
		});
		if (agreed) await save(undoImport(id), { done: t('import.past.undone') });
	}

	if (batches.length === 0) return null;
	return (
		<View className="mt-5">
			<Band title={t('import.past.title')} />
			{batches.map(({ id, fileName, date, importedCount }) => (
				<Row
					key={id}
					leading={<Disc glyph={FileText} tone="soft" />}
					title={fileName}
					titleLines={1}
					detail={[
						dayName(t, formats, date, 'short'),
						t('import.past.entries', { count: importedCount }),
					].join(' · ')}
					trailing={
						<Chip
							label={t('common.undo')}
							aria-label={t('import.past.undoLabel', { name: fileName })}
							onPress={() => undo(id)}
						/>
					}
				/>
			))}
		</View>
	);
}
