import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/button';
import { confirm } from '@/src/components/ui/confirm';
import { goBack } from '@/src/components/ui/go-back';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { useSheets } from '@/src/components/ui/use-sheets';
import { archiveGoal, deleteGoal } from '@/src/domain/goals/actions';
import type { GoalWithProgress } from '@/src/domain/goals/progress';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

type Props = { goal: GoalWithProgress; onDeleting: () => void };

export function GoalMenu({
	goal: { id, name, archived, savedMinor },
	onDeleting,
}: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const sheets = useSheets<'menu'>();

	const askToDelete = async (): Promise<void> => {
		const agreed = await confirm({
			title: t('goals.deleteQuestion'),
			message: t('goals.deleteMessage'),
			action: t('common.delete'),
			destructive: true,
		});
		if (!agreed) return;
		onDeleting();
		if (await save(deleteGoal(id), { done: t('goals.wasDeleted') })) goBack();
	};

	return (
		<>
			<IconButton
				label={t('common.more')}
				icon={Ellipsis}
				onPress={() => sheets.show('menu')}
			/>
			<MenuSheet
				{...sheets.props('menu')}
				title={name}
				items={[
					{
						label: t('common.edit'),
						icon: Pencil,
						onPress: () => router.navigate({ pathname: '/goals/edit', params: { id } }),
					},
					!archived && {
						label: t('goals.buy.title'),
						icon: ShoppingBag,
						onPress: () =>
							router.navigate({ pathname: '/goals/bought', params: { goal: id } }),
					},
					!archived && {
						label: t('goals.archive'),
						detail:
							savedMinor > 0
								? t('goals.released', {
										amount: formats.money(savedMinor, { short: true }),
									})
								: undefined,
						icon: Archive,
						onPress: () => save(archiveGoal(id), { done: t('goals.wasArchived') }),
					},
					{
						label: t('common.delete'),
						icon: Trash,
						destructive: true,
						onPress: askToDelete,
					},
				]}
			/>
		</>
	);
}
