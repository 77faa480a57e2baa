import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/ui/button';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Card } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { allowanceOf } from '@/src/domain/family/allowance';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import type { ParentRule } from '@/src/protocol/family-view';

import { AllowanceLine } from '../family/allowance-line';
import type { ChildProps } from './with-child';

export function AllowanceCard({ child: { id, displayName }, view }: ChildProps): ReactNode {
	const { t } = useTranslation();
	const allowance = allowanceOf(view.rules, id, useFormats().today);
	return (
		<Card className="mx-5 mb-4 gap-3">
			<Row
				plain
				chevron
				title={t('common.categories.pocketMoney')}
				detail={<AllowanceLine {...allowance} />}
				leading={<Disc glyph={Wallet} tone="income" />}
				onPress={() =>
					router.navigate({ pathname: '/child/[id]/pocket-money', params: { id } })
				}
			/>
			{allowance.dueCount > 0 && (
				<Notice
					icon={Clock}
					text={t('parent.pocketMoney.due', {
						count: allowance.dueCount,
						name: displayName,
					})}
				/>
			)}
			{allowance.extras.map((extra) => (
				<DueExtra key={extra.id} extra={extra} />
			))}
			<Button
				kind="secondary"
				icon={Gift}
				label={t('parent.extra.give')}
				onPress={() => router.navigate({ pathname: '/child/[id]/extra', params: { id } })}
			/>
		</Card>
	);
}

function DueExtra({ extra }: { extra: ParentRule }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { family } = useRuntime();
	const report = useReport();
	const amount = formats.money(extra.amountMinor, { short: true });
	const due = t('parent.extra.due', { amount, date: formats.day(extra.startDate, 'short') });
	return (
		<Notice icon={Clock} text={extra.note ? `${due}\n${extra.note}` : due}>
			<IconButton
				label={t('parent.extra.cancel', { amount })}
				icon={X}
				tone="soft"
				className="-me-3"
				onPress={async () =>
					report(await family.run('cancelExtra', extra), t('parent.extra.cancelled'))
				}
			/>
		</Notice>
	);
}
