import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { Member } from '@/src/protocol/family-view';

export function useRemoveMember(): (member: Member) => Promise<void> {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	return async ({ id, role, displayName: name }) => {
		const agreed = await confirm({
			title: t('parent.remove.question', { name }),
			message: t(`parent.remove.${role}`),
			action: t('parent.remove.confirm'),
			destructive: true,
		});
		if (agreed) report(await family.run('removeMember', id), t('parent.remove.done'));
	};
}
