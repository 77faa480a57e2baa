import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { Pledge } from '@/src/protocol/family-view';
import type { GrownUp } from '@/src/sync/commands/grown-up';

/** Asks first, and resolves to whether the pledge is cancelled. */
export function useCancelPledge(as: GrownUp): (pledge: Pledge) => Promise<boolean> {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	return async (pledge) => {
		const agreed = await confirm({
			title: t('relative.promise.cancelQuestion'),
			action: t('relative.promise.cancel'),
			cancel: t('relative.promise.keep'),
			destructive: true,
		});
		if (!agreed) return false;
		return report(
			await family.run('cancelPledge', as, pledge),
			t('relative.promise.cancelled')
		);
	};
}
