import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Card } from '@/src/components/ui/section';
import { useFormats } from '@/src/i18n/formats-context';

import { useKeptBackups } from './use-kept-backups';
import { usePickBackup } from './use-pick-backup';

/** For a device with automatic backups and no notebook to open, such as a new Android phone. */
export function FoundBackup(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const [latest, ...others] = useKeptBackups() ?? [];
	if (!latest) return null;
	const params = others.length === 0 ? { copy: latest.name } : {};
	return (
		<Card className="bg-band" onPress={() => router.navigate({ pathname: '/restore', params })}>
			<Row
				plain
				chevron
				title={t('backup.restore.bringBack')}
				detail={t('backup.restore.madeAt', {
					when: formats.instant(new Date(latest.madeAt)),
				})}
				leading={<Disc glyph={ArchiveRestore} tone="income" size={46} />}
			/>
		</Card>
	);
}

export function RestoreFromFile(): ReactNode {
	const { t } = useTranslation();
	return <Button kind="quiet" label={t('backup.restore.fromFile')} onPress={usePickBackup()} />;
}
