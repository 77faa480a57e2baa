import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { MenuSheet, type MenuItem } from '@/src/components/ui/menu-sheet';
import { Row } from '@/src/components/ui/row';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { sequence } from '@/src/domain/notebook/action';
import { signedAmount } from '@/src/domain/notebook/ledger';
import type { Repeat } from '@/src/domain/records';
import { postDue } from '@/src/domain/schedules/post-due';
import { setRepeatPaused, stopRepeat, yearlyAmount } from '@/src/domain/schedules/repeats';
import { nextDue } from '@/src/domain/schedules/schedule';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName, dayName } from '@/src/i18n/names';

export function RepeatRow({ repeat }: { repeat: Repeat }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const sheets = useSheets<'menu'>();
	const items = useMenuItems(repeat);
	const category = useNotebook(({ categories }) => categories.get(repeat.categoryId));
	const name = repeat.note ?? categoryName(t, category);
	const next = repeat.paused ? undefined : nextDue(repeat, formats.today);

	return (
		<>
			<Row
				title={name}
				titleLines={2}
				detail={
					next
						? t('planning.repeats.next', {
								date: dayName(t, formats, next, 'weekdayShort'),
							})
						: t(`common.periods.${repeat.period}`)
				}
				leading={<CategoryDisc category={category} />}
				value={
					<View className="ms-auto max-w-full">
						<Text
							weight="semibold"
							align="end"
							tone={
								repeat.paused ? 'soft' : repeat.type === 'income' ? 'income' : 'ink'
							}
						>
							{formats.money(signedAmount(repeat), { signed: true })}
						</Text>
						{repeat.period !== 'yearly' && (
							<Text variant="caption" tone="soft" align="end">
								{t('planning.repeats.yearly', {
									amount: formats.money(yearlyAmount(repeat), { short: true }),
								})}
							</Text>
						)}
					</View>
				}
				onPress={() => sheets.show('menu')}
			/>
			<MenuSheet {...sheets.props('menu')} title={name} items={items} />
		</>
	);
}

function useMenuItems({ id, paused }: Repeat): MenuItem[] {
	const { t } = useTranslation();
	const save = useSave();
	return [
		{
			label: t('common.edit'),
			icon: Pencil,
			onPress: () => router.navigate({ pathname: '/repeats/edit', params: { id } }),
		},
		paused
			? {
					label: t('planning.repeats.resume'),
					icon: Play,
					onPress: () =>
						save(sequence(setRepeatPaused(id, false), postDue), {
							done: t('planning.repeats.resumed'),
						}),
				}
			: {
					label: t('planning.repeats.pause'),
					detail: t('planning.repeats.pauseHint'),
					icon: Pause,
					onPress: () =>
						save(setRepeatPaused(id, true), { done: t('planning.repeats.paused') }),
				},
		{
			label: t('planning.repeats.stop'),
			detail: t('planning.repeats.stopHint'),
			icon: CircleStop,
			destructive: true,
			onPress: () => save(stopRepeat(id), { done: t('planning.repeats.stopped') }),
		},
	];
}
