import FileLock from 'lucide-react-native/icons/file-lock';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { showToast } from '@/src/components/ui/toast';
import { problemOf, SHORTEST_PASSWORD } from '@/src/formats/backup/problem';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook, useRuntime } from '@/src/hooks/use-runtime';
import { showSaveFailed } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

import { JobButton } from './job-button';
import { LeadIn } from './lead-in';
import { PasswordField } from './password-field';
import { useBackupJob } from './use-backup-job';

export function ProtectScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const runtime = useRuntime();
	const notebook = useNotebook();
	const { share, start } = useBackupJob();
	const [password, setPassword] = useState('');
	const [again, setAgain] = useState('');
	const [refusals, setRefusals] = useState(0);
	const againBox = useRef<TextInput>(null);
	const leave = useLeaveGuard(password !== '');

	const { feel } = runtime.services.device;
	const tried = refusals > 0;
	const tooShort = Array.from(password).length < SHORTEST_PASSWORD;
	const lengthRule = t('backup.password.length', { number: formats.number(SHORTEST_PASSWORD) });

	const showFailure = (error: unknown): void => {
		const problem = problemOf(error);
		feel('error');
		if (!problem) return showSaveFailed(t);
		const text = t(
			problem === 'tooLarge' ? 'backup.refused.tooLarge.title' : 'common.damaged.title'
		);
		showToast({ text, failed: true });
	};
	const create = (): void => {
		if (tooShort || again !== password) {
			setRefusals(refusals + 1);
			return feel('error');
		}
		start(async (jobs, pause) => {
			await jobs.shareProtectedFile(runtime, notebook, password, pause);
			feel('success');
			showToast({ text: t('backup.protect.done') });
			leave();
		}, showFailure);
	};

	return (
		<Screen
			refusals={refusals}
			className="gap-4 px-5"
			header={<BackHeader title={t('backup.title')} />}
			footer={<JobButton label={t('backup.protect.action')} share={share} onPress={create} />}
		>
			<LeadIn
				icon={FileLock}
				title={t('backup.protect.title')}
				message={t('backup.protect.about')}
			/>
			<PasswordField
				label={t('backup.password.label')}
				hint={lengthRule}
				error={tried && tooShort ? lengthRule : undefined}
				value={password}
				onChange={setPassword}
				readOnly={share !== undefined}
				autoComplete="new-password"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => againBox.current?.focus()}
			/>
			<PasswordField
				ref={againBox}
				label={t('backup.password.again')}
				error={tried && again !== password ? t('backup.password.different') : undefined}
				value={again}
				onChange={setAgain}
				readOnly={share !== undefined}
				autoComplete="new-password"
				returnKeyType="done"
				onSubmitEditing={create}
			/>
			<Notice text={t('backup.protect.noReset')} />
		</Screen>
	);
}
