import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShownSheetProps } from '@/src/components/ui/sheet';
import { showToast } from '@/src/components/ui/toast';

import { fetchOnDemand, useOnDemand } from './use-on-demand';

export function LazySheet(props: ShownSheetProps): ReactNode {
	const { t } = useTranslation();
	const { parts } = useOnDemand();
	const giveUp = useEffectEvent(() => {
		showToast({
			text: t('common.loadFailed.title'),
			detail: t('common.loadFailed.message'),
			failed: true,
		});
		props.onClose();
		props.onGone();
	});
	useEffect(() => void fetchOnDemand().then((fetched) => fetched || giveUp()), []);
	return parts && <parts.SlidingSheet {...props} />;
}
