import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { useFamily } from '@/src/hooks/use-family';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';

import { SettingsRow } from './settings-row';

const WAYS_OUT = [
	{ command: 'signOut', icon: LogOut, tone: 'income' },
	{ command: 'leave', icon: UserX, tone: 'danger' },
	{ command: 'deleteFamily', icon: Trash, tone: 'danger' },
] as const;

export function ParentRows(): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const otherParent = useFamily(({ seat: { view } }) =>
		view?.members.some(({ id, role }) => role === 'parent' && id !== view.me.id)
	);

	const ask = async (command: (typeof WAYS_OUT)[number]['command']): Promise<void> => {
		const endsFamily = command === 'leave' && !otherParent;
		const agreed = await confirm({
			title: t(`parent.${command}.question`),
			message: t(endsFamily ? 'parent.leave.lastParent' : `parent.${command}.message`),
			action: t(command === 'signOut' ? 'parent.signOut.title' : 'common.delete'),
			destructive: command !== 'signOut',
		});
		if (agreed) report(await family.run(command), t(`parent.${command}.done`));
	};

	return WAYS_OUT.map(({ command, ...row }) => (
		<SettingsRow
			key={command}
			{...row}
			title={t(`parent.${command}.title`)}
			onPress={() => ask(command)}
		/>
	));
}
