import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { monthOf, type Day } from '@/src/domain/calendar';
import { groupByDay } from '@/src/domain/entries/search';
import type { SharedNotebook } from '@/src/domain/family/shared-notebook';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';
import type { Tone } from '@/src/theme/colours';

import { EntryRow } from '../entries/entry-row';
import { Button } from '../ui/button';
import { Band } from '../ui/section';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';

const LATEST = 6;

type Props = {
	shared: SharedNotebook;
	from: Day | undefined;
	onSeeAll: () => void;
	children?: ReactNode;
};

/** This month's totals, then the children, then the latest entries. */
export function SharedOverview({ shared, from, onSeeAll, children }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { entries } = shared;
	const month = formats.month(monthOf(formats.today));
	const { incomeMinor = 0, spendMinor = 0 } = entries.page(monthOf(formats.today)) ?? {};
	const { rows } = groupByDay(entries.all().slice(0, LATEST));
	return (
		<>
			<View className="gap-2 px-5 pb-4">
				<View className="flex-row flex-wrap gap-x-4 gap-y-2">
					<Total
						label={t('home.monthIn', { month })}
						value={formats.money(incomeMinor, { signed: true })}
						tone="income"
					/>
					<Total
						label={t('home.monthOut', { month })}
						value={formats.money(-spendMinor)}
					/>
				</View>
				<View>
					<Text variant="caption" tone="soft">
						{t('parent.child.sharedOnly')}
					</Text>
					{from && (
						<Text variant="caption" tone="soft">
							{t('parent.child.sharedFrom', { date: formats.day(from) })}
						</Text>
					)}
				</View>
			</View>
			{children}
			{rows.map((row) =>
				'id' in row ? (
					<EntryRow key={row.id} accessible book={shared} entry={row} />
				) : (
					<Band key={row.day} title={dayName(t, formats, row.day, 'weekdayLong')} />
				)
			)}
			{entries.size > LATEST && (
				<Button kind="quiet" label={t('home.seeAll')} onPress={onSeeAll} className="mt-2" />
			)}
			{entries.size === 0 && <NoSharedEntries />}
		</>
	);
}

export function NoSharedEntries(): ReactNode {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={NotebookPen}
			tone="soft"
			title={t('parent.child.noEntries.title')}
			message={t('parent.child.noEntries.message')}
		/>
	);
}

function Total({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
	return (
		<View accessible className="max-w-full grow">
			<Text variant="caption" tone="soft">
				{label}
			</Text>
			<Text variant="key" weight="bold" tone={tone}>
				{value}
			</Text>
		</View>
	);
}
