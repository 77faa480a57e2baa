import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import type { Sharing } from '@/src/domain/family/records';
import { useFamily } from '@/src/hooks/use-family';
import { useReport } from '@/src/hooks/use-report';
import { useNotebook, useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { LeavingNotice } from '../family-notices/leaving-notice';
import { scopeName } from '../sharing/scope-name';
import { ParentRows } from './parent-rows';
import { RelativeRow } from './relative-row';
import { SettingsRow } from './settings-row';

export function FamilyRows(): ReactNode {
	return (
		<>
			<OwnSeatRows />
			<RelativeRow />
		</>
	);
}

function OwnSeatRows(): ReactNode {
	const { t } = useTranslation();
	const sharing = useNotebook((notebook) => notebook.sharing);
	const alone = useNotebook(({ membership }) => membership === null);
	if (!alone) return sharing ? <ChildRows sharing={sharing} /> : <ParentRows />;
	return (
		<>
			<LeavingNotice className="mx-5 mt-3" />
			<SettingsRow
				icon={ScanLine}
				tone="saving"
				title={t('teen.join.title')}
				detail={t('teen.join.detail')}
				onPress={() => router.navigate('/join')}
			/>
			<SettingsRow
				icon={Users}
				tone="income"
				title={t('parent.create.title')}
				detail={t('parent.create.detail')}
				onPress={() => router.navigate('/create-family')}
			/>
		</>
	);
}

function ChildRows({ sharing }: { sharing: Sharing }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { family } = useRuntime();
	const report = useReport();
	const members = useFamily(({ seat }) => seat.view?.members);

	const leave = async (): Promise<void> => {
		const agreed = await confirm({
			title: t('teen.leave.question'),
			message: t('teen.leave.message'),
			action: t('teen.leave.title'),
			destructive: true,
		});
		if (agreed) report(await family.run('leave'), t('teen.leave.done'));
	};

	return (
		<>
			<SettingsRow
				icon={Eye}
				tone="saving"
				title={t('teen.preview.title')}
				onPress={() => router.navigate('/sharing/preview')}
			/>
			<SettingsRow
				icon={SlidersHorizontal}
				tone="saving"
				title={t('teen.sharing')}
				value={
					sharing.phase === 'restored'
						? t('teen.paused')
						: scopeName(t, formats, sharing.scope)
				}
				onPress={() => router.navigate('/sharing')}
			/>
			<SettingsRow
				icon={Users}
				tone="saving"
				title={t('teen.members.title')}
				value={members && formats.number(members.length)}
				onPress={() => router.navigate('/sharing/members')}
			/>
			<SettingsRow
				icon={LogOut}
				tone="danger"
				title={t('teen.leave.title')}
				onPress={leave}
			/>
		</>
	);
}
