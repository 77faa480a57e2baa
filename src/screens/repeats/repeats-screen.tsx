import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { EmptyState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import type { EntryType, Repeat } from '@/src/domain/records';
import { REPEAT_PERIODS, soonestFirst, yearlyTotal } from '@/src/domain/schedules/repeats';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { RepeatRow } from './repeat-row';

export function RepeatsScreen(): ReactNode {
	const { t } = useTranslation();
	const repeats = soonestFirst(
		useNotebook((notebook) => notebook.repeats.all()),
		useToday()
	);
	const groups = [
		...REPEAT_PERIODS.map((period) => ({
			title: t(`common.periods.${period}`),
			rows: repeats.filter((repeat) => repeat.period === period && !repeat.paused),
		})),
		{ title: t('planning.repeats.paused'), rows: repeats.filter(({ paused }) => paused) },
	].filter(({ rows }) => rows.length > 0);

	return (
		<Screen header={<BackHeader title={t('planning.repeats.title')} />}>
			<View className="flex-row flex-wrap gap-x-8 px-5">
				<YearlyTotal repeats={repeats} type="spend" />
				<YearlyTotal repeats={repeats} type="income" />
			</View>
			{groups.map(({ title, rows }, place) => (
				<Fragment key={place}>
					<Band title={title} />
					{rows.map((repeat) => (
						<RepeatRow key={repeat.id} repeat={repeat} />
					))}
				</Fragment>
			))}
			{repeats.length === 0 && (
				<EmptyState
					icon={RepeatIcon}
					title={t('planning.repeats.empty.title')}
					message={t('planning.repeats.empty.message')}
				>
					<Button
						label={t('entry.add')}
						icon={Plus}
						onPress={() => router.navigate('/entry')}
					/>
				</EmptyState>
			)}
		</Screen>
	);
}

function YearlyTotal({ repeats, type }: { repeats: Repeat[]; type: EntryType }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const totalMinor = yearlyTotal(repeats, type);
	if (totalMinor === 0) return null;
	return (
		<View testID={`yearly-${type}`} accessible className="max-w-full pb-4 pt-1">
			<Text variant="caption" tone="soft">
				{t(type === 'spend' ? 'planning.repeats.yearOut' : 'planning.repeats.yearIn')}
			</Text>
			<Text variant="title" tone={type === 'spend' ? 'ink' : 'income'}>
				{formats.money(totalMinor, { short: true })}
			</Text>
		</View>
	);
}
