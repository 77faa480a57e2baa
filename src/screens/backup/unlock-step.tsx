import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/src/formats/backup/problem';
import { useServices } from '@/src/hooks/use-runtime';
import type { LockedFile, Restorable } from '@/src/store/backups/jobs';

import { JobButton } from './job-button';
import { LeadIn } from './lead-in';
import { PasswordField } from './password-field';
import { RestoreFrame } from './restore-frame';
import { useBackupJob } from './use-backup-job';

type Props = {
	file: LockedFile;
	onUnlocked: (backup: Restorable) => void;
	onRefused: (error: unknown) => void;
};

export function UnlockStep({ file, onUnlocked, onRefused }: Props): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const { share, start } = useBackupJob();
	const [password, setPassword] = useState('');
	const [wrong, setWrong] = useState<string>();

	const unlock = (): void =>
		start(
			async (_jobs, pause) => onUnlocked(await file.unlock(password, pause)),
			(error) => {
				device.feel('error');
				if (problemOf(error) === 'wrongPassword') setWrong(password);
				else onRefused(error);
			}
		);

	return (
		<RestoreFrame
			footer={<JobButton label={t('common.continue')} share={share} onPress={unlock} />}
		>
			<LeadIn icon={FileLock} title={t('backup.restore.enterPassword')} message={file.name} />
			<PasswordField
				label={t('backup.password.label')}
				error={password === wrong ? t('backup.password.wrong') : undefined}
				value={password}
				onChange={setPassword}
				autoFocus
				autoComplete="current-password"
				returnKeyType="go"
				submitBehavior="submit"
				onSubmitEditing={unlock}
			/>
		</RestoreFrame>
	);
}
