import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryBrowser } from '@/src/components/entries/entry-browser';
import { EntryRow, entryTitle } from '@/src/components/entries/entry-row';
import { SwipeToDelete } from '@/src/components/entries/swipe-to-delete';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { deleteEntry } from '@/src/domain/entries/actions';
import { addAgain } from '@/src/domain/entries/habits';
import type { Id } from '@/src/domain/ids';
import type { Entry } from '@/src/domain/records';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

import type { ListView } from './use-list-view';

function edit({ id, source }: Entry): void {
	router.navigate({ pathname: source === 'adjustment' ? '/count' : '/entry', params: { id } });
}

/** The list with rows that open, swipe away, and have a menu behind a long press. */
export function OwnEntries({ notebook, ...view }: ListView): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const [menu, setMenu] = useState<{ entry: Entry; open: boolean }>();

	const remove = async (id: Id): Promise<boolean> =>
		(await save(deleteEntry(id), { done: t('entry.deleted') })) !== undefined;
	const repeat = ({ type, amountMinor, categoryId, note, shared }: Entry): unknown =>
		save(addAgain({ type, amountMinor, categoryId, note, shared }), {
			done: t('common.saved'),
		});

	const spokenActions = [{ name: 'delete', label: t('common.delete') }];
	const renderEntry = (entry: Entry): ReactElement => (
		<SwipeToDelete id={entry.id} onDelete={remove}>
			{(swiping) => (
				<EntryRow
					book={notebook}
					entry={entry}
					marksPrivate={notebook.membership?.role === 'child'}
					// A browser sends a click when the mouse lets go of a row that it dragged.
					onPress={() => swiping || edit(entry)}
					onLongPress={() => setMenu({ entry, open: !swiping })}
					accessibilityActions={spokenActions}
					onAccessibilityAction={({ nativeEvent }) => {
						if (nativeEvent.actionName === 'delete') void remove(entry.id);
					}}
				/>
			)}
		</SwipeToDelete>
	);

	return (
		<>
			<EntryBrowser {...view} book={notebook} renderEntry={renderEntry} />
			{menu && (
				<MenuSheet
					open={menu.open}
					onClose={() => setMenu({ ...menu, open: false })}
					title={entryTitle(t, formats, notebook, menu.entry)}
					items={[
						{ label: t('common.edit'), icon: Pencil, onPress: () => edit(menu.entry) },
						menu.entry.source !== 'adjustment' && {
							label: t('transactions.addAgain'),
							icon: CopyPlus,
							onPress: () => repeat(menu.entry),
						},
						{
							label: t('common.delete'),
							icon: Trash,
							destructive: true,
							onPress: () => remove(menu.entry.id),
						},
					]}
				/>
			)}
		</>
	);
}
