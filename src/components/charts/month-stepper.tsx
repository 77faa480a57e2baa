import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftMonth, type Month } from '@/src/domain/calendar';
import { useFormats } from '@/src/i18n/formats-context';

import { IconButton } from '../ui/button';
import { Text } from '../ui/text';

type Props = { month: Month; first: Month; last: Month; onChange: (month: Month) => void };

export function MonthStepper({ month, first, last, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<View className="flex-row items-center px-2.5">
			<IconButton
				label={t('charts.previousMonth')}
				icon={ChevronLeft}
				directional
				repeatable
				disabled={month <= first}
				onPress={() => onChange(shiftMonth(month, -1))}
			/>
			<Text
				role="heading"
				aria-level={2}
				aria-live="polite"
				weight="semibold"
				align="center"
				className="flex-1"
			>
				{formats.month(month, 'long', { year: 'always' })}
			</Text>
			<IconButton
				label={t('charts.nextMonth')}
				icon={ChevronRight}
				directional
				repeatable
				disabled={month >= last}
				onPress={() => onChange(shiftMonth(month, 1))}
			/>
		</View>
	);
}
