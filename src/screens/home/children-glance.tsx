import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { SectionLabel } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { monthOf } from '@/src/domain/calendar';
import type { Id } from '@/src/domain/ids';
import { useFamily } from '@/src/hooks/use-family';
import { useFormats } from '@/src/i18n/formats-context';

import { ChildRows } from '../family/child-rows';

/** For a parent: each child's pocket money, and the spending that they have shared this month. */
export function ChildrenGlance(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const view = useFamily(({ seat }) => (seat.view?.me.role === 'parent' ? seat.view : undefined));
	if (!view) return null;
	if (view.children.length === 0) {
		return (
			<View className="-mt-4">
				<Row
					chevron
					title={t('common.tabs.family')}
					detail={t('parent.signIn.points.scan')}
					leading={<Disc glyph={QrCode} tone="income" />}
					onPress={() => router.navigate('/family')}
				/>
			</View>
		);
	}
	return (
		<View>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5">
				<SectionLabel className="shrink">{t('family.children')}</SectionLabel>
				<Text variant="caption" tone="soft" className="shrink">
					{t('home.monthOut', { month: formats.month(monthOf(formats.today)) })}
				</Text>
			</View>
			<ChildRows view={view} figure={MonthSpending} />
			<Text variant="caption" tone="soft" className="px-5 py-2">
				{t('parent.child.sharedOnly')}
			</Text>
		</View>
	);
}

function MonthSpending({ childId }: { childId: Id }): ReactNode {
	const formats = useFormats();
	const entries = useFamily(({ children }) => children[childId]?.entries);
	if (!entries) return null;
	const { spendMinor = 0 } = entries.page(monthOf(formats.today)) ?? {};
	return <Text weight="semibold">{formats.money(-spendMinor)}</Text>;
}
