import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/src/components/ui/add-button';
import { Button, IconButton } from '@/src/components/ui/button';
import { Chip } from '@/src/components/ui/chip';
import { useColumnWidth } from '@/src/components/ui/column';
import { TabHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';

import { OwnEntries } from './own-entries';
import { useListView } from './use-list-view';

const ROOM_FOR_CHIP = 360;

const addEntry = (): void => router.navigate('/entry');

export function TransactionsScreen(): ReactNode {
	const { t } = useTranslation();
	const view = useListView();
	const empty = view.notebook.entries.size === 0;
	const narrow = useColumnWidth() < ROOM_FOR_CHIP;
	const importing = {
		icon: FileDown,
		label: t('transactions.import'),
		onPress: () => router.navigate('/import'),
	};
	return (
		<Screen
			tab
			scroll={empty}
			header={
				<TabHeader title={t('common.tabs.transactions')}>
					{narrow ? (
						<IconButton {...importing} className="bg-band" />
					) : (
						<Chip {...importing} />
					)}
				</TabHeader>
			}
		>
			{empty ? (
				<EmptyState
					icon={ReceiptText}
					title={t('home.empty.title')}
					message={t('transactions.empty')}
				>
					<Button label={t('entry.add')} onPress={addEntry} />
				</EmptyState>
			) : (
				<>
					<OwnEntries {...view} />
					<AddButton label={t('entry.add')} onPress={addEntry} />
				</>
			)}
		</Screen>
	);
}
