import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui/states';
import { useFamily } from '@/src/hooks/use-family';
import { useTimePassed } from '@/src/hooks/use-time-passed';

/** Online, the server hears of a departure well within this, and the notice would only flicker. */
const GRACE_MS = 800;

type Props = { className: string };

export function LeavingNotice(props: Props): ReactNode {
	return useFamily(({ leaving }) => leaving) && <StillVisible {...props} />;
}

function StillVisible({ className }: Props): ReactNode {
	const { t } = useTranslation();
	const overdue = useTimePassed(GRACE_MS);
	return (
		overdue && (
			<Notice
				tone="caution"
				icon={CloudOff}
				text={t('teen.notices.leaving')}
				className={className}
			/>
		)
	);
}
