import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress';
import { EmptyState, Loading } from '@/src/components/ui/states';
import { BACKUP_LIMITS, problemOf } from '@/src/formats/backup/problem';
import { useNotebookStatus, useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import type { PickedDocument } from '@/src/services/documents';
import { loadBackupJobs } from '@/src/store/backups/daily';
import type { LockedFile, Restorable } from '@/src/store/backups/jobs';
import type { Runtime } from '@/src/store/runtime';
import { pacer, type Pause } from '@/src/work/pace';

import { BackupRows } from './backup-rows';
import { LeadIn } from './lead-in';
import { RestoreFrame } from './restore-frame';
import { ReviewStep } from './review-step';
import { UnlockStep } from './unlock-step';
import { useKeptBackups } from './use-kept-backups';
import { forgetPickedBackup, usePickBackup, usePickedBackup } from './use-pick-backup';

/** The name of an automatic backup, or a protected file. */
type Source = string | PickedDocument;

type Step =
	| { at: 'opening'; share?: number }
	| { at: 'missing' }
	| { at: 'locked'; file: LockedFile }
	| { at: 'review'; backup: Restorable }
	| { at: 'refused'; error: unknown };

/** It needs no notebook, since a new or damaged one is the usual reason to be here. */
export function RestoreScreen(): ReactNode {
	const { copy } = useLocalSearchParams<{ copy?: string }>();
	const { file, serial } = usePickedBackup();
	const status = useNotebookStatus();
	const [statusAtFirst] = useState(status);
	useEffect(() => forgetPickedBackup, []);

	const erasedElsewhere = status === 'empty' && statusAtFirst !== 'empty';
	if (erasedElsewhere || status === 'newer') return <Redirect href="/" />;
	const source = typeof copy === 'string' ? copy : file;
	return source ? <Restoring key={`${copy} ${serial}`} source={source} /> : <Choosing />;
}

async function open(runtime: Runtime, source: Source, pause: Pause): Promise<Step> {
	try {
		const jobs = await loadBackupJobs();
		if (typeof source !== 'string') {
			return { at: 'locked', file: await jobs.openFile(runtime, source, pause) };
		}
		const backup = await jobs.openKept(runtime, source, pause);
		return backup ? { at: 'review', backup } : { at: 'missing' };
	} catch (error) {
		return { at: 'refused', error };
	}
}

function Restoring({ source }: { source: Source }): ReactNode {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [step, setStep] = useState<Step>({ at: 'opening' });

	useEffect(() => {
		const leaving = new AbortController();
		const pause = pacer(leaving.signal, (share) => setStep({ at: 'opening', share }));
		void open(runtime, source, pause).then((next) => leaving.signal.aborted || setStep(next));
		return () => leaving.abort();
	}, [runtime, source]);

	if (step.at === 'missing') return <Choosing />;
	if (step.at === 'review') return <ReviewStep backup={step.backup} />;
	if (step.at === 'refused') return <Refused error={step.error} />;
	if (step.at === 'locked') {
		return (
			<UnlockStep
				file={step.file}
				onUnlocked={(backup) => setStep({ at: 'review', backup })}
				onRefused={(error) => setStep({ at: 'refused', error })}
			/>
		);
	}
	const label = t('common.loading');
	return (
		<RestoreFrame
			footer={
				step.share ? (
					<ProgressBar tone="brand" percent={step.share * 100} label={label} />
				) : null
			}
		>
			<Loading label={label} />
		</RestoreFrame>
	);
}

function ChooseFile(): ReactNode {
	const { t } = useTranslation();
	const pick = usePickBackup(() => router.setParams({ copy: undefined }));
	return <Button label={t('backup.restore.chooseFile')} onPress={pick} />;
}

function Choosing(): ReactNode {
	const { t } = useTranslation();
	const backups = useKeptBackups();
	return (
		<RestoreFrame footer={<ChooseFile />}>
			<LeadIn
				icon={ArchiveRestore}
				title={t('backup.restore.bringBack')}
				message={backups?.length === 0 ? t('backup.refused.foreign.message') : undefined}
			/>
			<View className="-mx-5">
				<BackupRows backups={backups} />
			</View>
		</RestoreFrame>
	);
}

function Refused({ error }: { error: unknown }): ReactNode {
	const { t } = useTranslation();
	const megabytes = useFormats().number(BACKUP_LIMITS.bytes / 1_000_000);
	const problem = problemOf(error);
	const words =
		problem === undefined || problem === 'wrongPassword'
			? 'common.loadFailed'
			: (`backup.refused.${problem}` as const);
	return (
		<RestoreFrame footer={<ChooseFile />}>
			<EmptyState
				icon={FileX}
				tone="caution"
				title={t(`${words}.title`)}
				message={t(`${words}.message`, { megabytes })}
			/>
		</RestoreFrame>
	);
}
