import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';

export function RestoreFrame(props: { footer: ReactNode; children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen
			className="gap-4 px-5"
			header={<BackHeader title={t('backup.restore.action')} />}
			{...props}
		/>
	);
}
