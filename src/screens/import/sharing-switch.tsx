import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/src/components/ui/switch-row';
import { inScope } from '@/src/domain/family/scope';
import { stampsBeforeCounts } from '@/src/domain/imports/actions';
import type { ReviewRow } from '@/src/domain/imports/review';
import { useNotebook } from '@/src/hooks/use-runtime';

type Props = { rows: readonly ReviewRow[]; shared: boolean; onShare: (shared: boolean) => void };

/** Tells a child in a family how many of the rows parents will see, and can keep them all back. */
export function SharingSwitch({ rows, shared, onShare }: Props): ReactNode {
	const { t } = useTranslation();
	const scope = useNotebook((notebook) => notebook.sharing?.scope);
	const beforeCount = stampsBeforeCounts(useNotebook(({ entries }) => entries));
	if (!scope) return null;
	const count = rows.filter(
		({ ticked, payment }) =>
			shared &&
			ticked &&
			!payment.isAdjustment &&
			inScope(
				{ date: payment.date, createdAt: beforeCount.get(payment.date) ?? Infinity },
				scope
			)
	).length;
	return (
		<SwitchRow
			plain
			title={t('import.preview.private')}
			detail={
				count > 0
					? t('import.preview.parentsSee', { count })
					: t('import.preview.parentsSeeNone')
			}
			value={!shared}
			onChange={(isPrivate) => onShare(!isPrivate)}
		/>
	);
}
