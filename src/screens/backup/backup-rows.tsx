import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Band } from '@/src/components/ui/section';
import type { KeptBackup } from '@/src/db/kept-backups';
import { useFormats } from '@/src/i18n/formats-context';

/** The automatic backups, each leading to its restore. */
export function BackupRows({ backups = [] }: { backups?: KeptBackup[] }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	if (backups.length === 0) return null;
	return (
		<>
			<Band title={t('backup.copies')} />
			{backups.map(({ name, madeAt, kind, entries }) => {
				const when = formats.instant(new Date(madeAt));
				const size = t('backup.entries', {
					count: entries,
					number: formats.number(entries),
				});
				const daily = kind === 'daily';
				return (
					<Row
						key={name}
						chevron
						title={when}
						detail={daily ? size : `${t('backup.beforeRestore')} · ${size}`}
						leading={
							<Disc
								glyph={daily ? CalendarCheck : Undo2}
								tone={daily ? 'soft' : 'saving'}
								size={40}
							/>
						}
						onPress={() =>
							router.push({ pathname: '/restore', params: { copy: name } })
						}
					/>
				);
			})}
		</>
	);
}
