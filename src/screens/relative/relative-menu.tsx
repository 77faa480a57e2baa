import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/src/components/fields/name-sheet';
import { IconButton } from '@/src/components/ui/button';
import { confirm } from '@/src/components/ui/confirm';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { useSheets } from '@/src/components/ui/use-sheets';
import { useFamily } from '@/src/hooks/use-family';
import { useReport } from '@/src/hooks/use-report';
import { useNotebookStatus, useRuntime } from '@/src/hooks/use-runtime';

export function RelativeMenu({ token, name }: { token: string; name: string }): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const sheets = useSheets<'menu' | 'name'>();
	const noNotebook = useNotebookStatus() === 'empty';
	const links = useFamily(({ relativeLinks }) => relativeLinks);
	const next = links[(links.indexOf(token) + 1) % links.length] ?? token;

	const leave = async (): Promise<void> => {
		const agreed = await confirm({
			title: t('parent.leave.question'),
			message: t('relative.leaveMessage'),
			action: t('common.delete'),
			destructive: true,
		});
		// It needs the network now: a relative who has left may never open Kelumo again to finish it.
		if (!agreed || !report(await family.run('refresh'))) return;
		if (report(await family.run('leaveAsRelative'), t('parent.leave.done')))
			router.dismissTo('/');
	};

	return (
		<>
			<IconButton
				label={t('common.more')}
				icon={Ellipsis}
				className="bg-band"
				onPress={() => sheets.show('menu')}
			/>
			<MenuSheet
				{...sheets.props('menu')}
				title={name}
				items={[
					next !== token && {
						label: t('relative.nextFamily'),
						icon: Users,
						onPress: () =>
							router.replace({ pathname: '/r/[token]', params: { token: next } }),
					},
					{
						label: t('relative.changeName'),
						icon: User,
						onPress: () => sheets.show('name'),
					},
					{
						label: t('relative.ownNotebook'),
						icon: NotebookPen,
						onPress: () =>
							noNotebook
								? router.navigate('/welcome?own=notebook')
								: router.dismissTo('/'),
					},
					{
						label: t('parent.leave.title'),
						icon: UserX,
						destructive: true,
						onPress: leave,
					},
				]}
			/>
			<NameSheet
				{...sheets.props('name')}
				required
				value={name}
				onSave={async (typed) =>
					report(await family.run('rename', 'relative', typed), t('common.saved'))
				}
			/>
		</>
	);
}
