import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { countMoney } from '@/src/domain/entries/counts';
import { LIMITS } from '@/src/domain/limits';
import { balanceOn } from '@/src/domain/overview';
import { useDeleteEntry } from '@/src/hooks/use-delete-entry';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useKeypad } from '@/src/hooks/use-keypad';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

import { KeypadScreen } from '../keypad/keypad-screen';
import { NotFoundScreen } from '../shell/lost-screens';

/** "Count my money", or with `?id=` the correction of an earlier count. */
export function CountScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const askToDelete = useDeleteEntry();
	const params = useLocalSearchParams<{ id?: string }>();
	const [notebook] = useState(useNotebook());
	const { entries } = notebook;
	const stored = entries.counts.find((count) => count.id === params.id);
	const id = useDraftId(stored?.id);
	const amount = useKeypad(stored?.countedMinor, {
		maxMinor: LIMITS.amountMinor,
		allowZero: true,
	});
	const leave = useLeaveGuard(false);

	const hint = (): string => {
		if (stored) return t('entry.count.countedOn', { date: formats.day(stored.date) });
		if (amount.minor === undefined || entries.size === 0) return t('entry.count.question');
		const difference = amount.minor - balanceOn(entries, formats.today);
		if (difference === 0) return t('entry.count.matches');
		return t(difference > 0 ? 'entry.count.more' : 'entry.count.less', {
			amount: formats.money(Math.abs(difference)),
		});
	};

	if (params.id !== undefined && !stored) return <NotFoundScreen />;
	return (
		<KeypadScreen
			header={
				<BackHeader title={t('entry.count.title')}>
					{stored && (
						<IconButton
							label={t('common.delete')}
							icon={Trash}
							onPress={async () => (await askToDelete(id)) && leave()}
						/>
					)}
				</BackHeader>
			}
			amount={amount}
			hint={
				<Text variant="small" tone="soft" align="center">
					{hint()}
				</Text>
			}
			action={t('common.save')}
			onSubmit={async (minor) =>
				(await save(countMoney(id, minor), { done: t('entry.count.saved') })) && leave()
			}
		>
			<Notice text={t('entry.count.explanation')} className="mx-5" />
		</KeypadScreen>
	);
}
