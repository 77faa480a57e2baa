import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirm } from '@/src/components/ui/confirm';
import { Card, SectionLabel } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { showToast } from '@/src/components/ui/toast';
import { isUnused } from '@/src/domain/notebook/new-notebook';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { useRuntime } from '@/src/hooks/use-runtime';
import { showSaveFailed } from '@/src/hooks/use-save';
import { createFormats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import type { Restorable } from '@/src/store/backups/jobs';
import { runChores } from '@/src/store/chores';

import { JobButton } from './job-button';
import { LeadIn } from './lead-in';
import { RestoreFrame } from './restore-frame';
import { useBackupJob } from './use-backup-job';

/** What is in the backup, beside what it would replace. */
export function ReviewStep({ backup }: { backup: Restorable }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const runtime = useRuntime();
	const navigation = useNavigation();
	const { share, start } = useBackupJob();
	const [current] = useState(runtime.store.notebook);
	const replaces = current !== undefined && !isUnused(current);

	const restore = async (): Promise<void> => {
		const question = {
			title: t('backup.restore.question'),
			message: replaces ? t('backup.restore.keepsCopy') : undefined,
			action: t('backup.restore.replace'),
		};
		if (runtime.store.notebook && !(await confirm(question))) return;
		start(
			async (jobs, pause) => {
				await jobs.restore(runtime, backup, pause);
				runChores(runtime).catch(() => undefined);
				runtime.services.device.feel('success');
				showToast({ text: t('backup.restore.done') });
				// The screens behind this one were about the old notebook, so none of them stays.
				navigation.dispatch(CommonActions.reset({ routes: [{ name: '(notebook)' }] }));
			},
			() => showSaveFailed(t)
		);
	};

	return (
		<RestoreFrame
			footer={
				<JobButton label={t('backup.restore.action')} share={share} onPress={restore} />
			}
		>
			<LeadIn
				icon={ArchiveRestore}
				title={backup.notebook.profile.displayName || t('backup.restore.bringBack')}
				message={t('backup.restore.madeAt', {
					when: formats.instant(new Date(backup.madeAt)),
				})}
			/>
			<View className="flex-row flex-wrap gap-3">
				<Contents title={t('backup.restore.thisBackup')} notebook={backup.notebook} />
				{replaces && <Contents title={t('backup.restore.now')} notebook={current} faded />}
			</View>
			{replaces && <Notice icon={Undo2} text={t('backup.restore.keepsCopy')} />}
			{current?.sharing && <Notice icon={Users} text={t('backup.restore.family')} />}
		</RestoreFrame>
	);
}

type ContentsProps = { title: string; notebook: Notebook; faded?: boolean };

function Contents({ title, notebook, faded }: ContentsProps): ReactNode {
	const { t } = useTranslation();
	const { locale, today } = useFormats();
	const { entries, goals, profile } = notebook;
	const { money, number } = createFormats(locale, profile.currency, today);
	const figures = [
		[t('home.balance'), money(entries.balanceMinor)],
		[t('common.tabs.transactions'), number(entries.size)],
		[t('common.tabs.goals'), number(goals.size)],
		[t('backup.restore.photos'), number(goals.all().filter(({ photoId }) => photoId).length)],
	];
	return (
		<Card className="min-w-[45%] max-w-full grow gap-2.5">
			<SectionLabel>{title}</SectionLabel>
			{figures.map(([label, figure]) => (
				<View key={label} accessible>
					<Text variant="caption" tone="soft">
						{label}
					</Text>
					<Text weight={faded ? 'regular' : 'semibold'} tone={faded ? 'soft' : 'ink'}>
						{figure}
					</Text>
				</View>
			))}
		</Card>
	);
}
