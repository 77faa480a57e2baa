import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { showToast } from '@/src/components/ui/toast';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { eraseEverything } from '@/src/store/erase';

import { SettingsRow } from './settings-row';

export function DataRows(): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<SettingsRow
				icon={Archive}
				tone="saving"
				title={t('backup.title')}
				onPress={() => router.navigate('/backup')}
			/>
			<SettingsRow
				icon={FileDown}
				tone="income"
				title={t('import.title')}
				onPress={() => router.navigate('/import')}
			/>
			<SettingsRow
				icon={FileUp}
				tone="brand"
				title={t('export.title')}
				onPress={() => router.navigate('/export')}
			/>
			<EraseRow />
		</>
	);
}

function EraseRow(): ReactNode {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const erase = useSingleFlight(async () => {
		const role = runtime.store.notebook?.membership?.role;
		const paragraphs = [t('backup.erase.message'), role && t(`backup.erase.${role}`)];
		const agreed = await confirm({
			title: t('backup.erase.question'),
			message: paragraphs.filter(Boolean).join('\n\n'),
			action: t('backup.erase.title'),
			destructive: true,
		});
		if (!agreed) return;
		await eraseEverything(runtime).then(
			() =>
				showToast({
					text: t('backup.erase.done'),
					detail: role && t('backup.erase.leaving'),
				}),
			() =>
				showToast({
					text: t('common.crash.title'),
					detail: t('common.tryAgain'),
					failed: true,
				})
		);
	});
	return (
		<SettingsRow icon={Trash} tone="danger" title={t('backup.erase.title')} onPress={erase} />
	);
}
