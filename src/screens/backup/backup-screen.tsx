import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import type { KeptBackup } from '@/src/db/kept-backups';
import { isUnused } from '@/src/domain/notebook/new-notebook';
import { useNotebook, useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { backUpIfDue } from '@/src/store/backups/daily';

import { BackupRows } from './backup-rows';
import { LeadIn } from './lead-in';
import { useKeptBackups } from './use-kept-backups';
import { usePickBackup } from './use-pick-backup';

export function BackupScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const backups = useKeptBackups();
	const lastFileAt = useNotebook((notebook) => notebook.backupInfo.lastFileAt);
	const pickBackup = usePickBackup();
	return (
		<Screen
			header={<BackHeader title={t('backup.title')} />}
			footer={
				<Button
					icon={FileLock}
					label={t('backup.protect.action')}
					onPress={() => router.navigate('/backup/protect')}
				/>
			}
		>
			<DailyStatus latest={backups?.find(({ kind }) => kind === 'daily')} />
			<View className="border-t border-line">
				<Row
					chevron
					title={t('backup.restore.fromFile')}
					leading={<Disc glyph={ArchiveRestore} size={40} />}
					onPress={pickBackup}
				/>
			</View>
			<BackupRows backups={backups} />
			{lastFileAt !== undefined && (
				<Text variant="caption" tone="soft" align="center" className="mt-auto px-5 pt-4">
					{t('backup.lastFile', { when: formats.instant(new Date(lastFileAt)) })}
				</Text>
			)}
		</Screen>
	);
}

function DailyStatus({ latest }: { latest?: KeptBackup }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const runtime = useRuntime();
	const { files } = runtime.services;
	const unused = useNotebook(isUnused);
	const [failed, setFailed] = useState(false);
	const [lasting, setLasting] = useState(true);

	useEffect(() => {
		if (!failed && !unused) backUpIfDue(runtime).catch(() => setFailed(true));
	}, [runtime, failed, unused]);
	useEffect(() => void files.persist?.().then(setLasting), [files]);

	const where = t(files.persist ? 'backup.inBrowser' : 'backup.onPhone');
	return (
		<View className="gap-3 px-5 pb-5">
			{latest ? (
				<LeadIn
					icon={ShieldCheck}
					tone={failed ? 'soft' : 'income'}
					eyebrow={t('backup.last')}
					title={formats.instant(new Date(latest.madeAt))}
					message={where}
				/>
			) : (
				<LeadIn
					icon={Shield}
					tone="soft"
					title={t(unused || failed ? 'backup.none' : 'common.loading')}
					message={unused ? t('backup.nothingToKeep') : where}
				/>
			)}
			{failed && (
				<Notice tone="danger" text={t('backup.dailyFailed')}>
					<Button
						kind="quiet"
						label={t('common.tryAgain')}
						onPress={() => setFailed(false)}
						className="-me-3 max-w-[50%]"
					/>
				</Notice>
			)}
			{!lasting && <Notice tone="caution" text={t('backup.mayBeCleared')} />}
		</View>
	);
}
