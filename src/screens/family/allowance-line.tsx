import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/ui/text';
import type { Allowance } from '@/src/domain/family/allowance';
import { useFormats } from '@/src/i18n/formats-context';
import type { ParentRule } from '@/src/protocol/family-view';

export function AllowanceLine({ rule, paying, next }: Allowance<ParentRule>): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<Text variant="caption" tone={paying ? 'soft' : 'brand'}>
			{rule && paying
				? t(`parent.pocketMoney.${rule.mode === 'oneOff' ? rule.mode : rule.period}`, {
						amount: formats.money(rule.amountMinor, { short: true }),
						date: formats.day(next ?? rule.startDate, 'weekdayShort'),
					})
				: t('parent.pocketMoney.set')}
		</Text>
	);
}
