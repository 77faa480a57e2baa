import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { findEntries, groupByDay, isFiltered } from '@/src/domain/entries/search';
import type { Id } from '@/src/domain/ids';
import type { Entry } from '@/src/domain/records';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { DayList } from './day-list';
import { EntryFilters, type FilterProps } from './entry-filters';
import { EntryRow } from './entry-row';

type Props = FilterProps & {
	/** Without it the rows are read-only. */
	renderEntry?: (entry: Entry) => ReactElement;
	revealId?: Id;
};

/** Search, filters, their total and the list by day. It fills its parent and scrolls by itself. */
export function EntryBrowser({ book, filter, onFilter, renderEntry, revealId }: Props): ReactNode {
	const { t } = useTranslation();

	const names = [
		...book.goals.all(),
		...book.categories.all().map((each) => ({ id: each.id, name: categoryName(t, each) })),
	];
	const found = findEntries(book.entries, filter, names);
	const { rows, ...totals } = groupByDay(found);
	const readOnly = (entry: Entry): ReactElement => (
		<EntryRow accessible book={book} entry={entry} />
	);
	const showAll = { label: t('transactions.showAll'), onPress: () => onFilter({}) };

	return (
		<View className="flex-1">
			<EntryFilters book={book} filter={filter} onFilter={onFilter} />
			{found.length > 0 && isFiltered(filter) && (
				<View className="flex-row items-center border-t border-line pe-1 ps-5">
					<Totals count={found.length} {...totals} />
					<Button kind="quiet" {...showAll} className="max-w-[45%]" />
				</View>
			)}
			{found.length > 0 ? (
				<DayList
					rows={rows}
					renderEntry={renderEntry ?? readOnly}
					subject={filter}
					revealId={revealId}
				/>
			) : (
				<ScrollView keyboardShouldPersistTaps="handled">
					<EmptyState
						icon={SearchX}
						tone="soft"
						title={t('common.nothingFound')}
						message={t(
							filter.query ? 'transactions.noMatch' : 'transactions.noneInFilter'
						)}
					>
						<Button kind="secondary" {...showAll} />
					</EmptyState>
				</ScrollView>
			)}
		</View>
	);
}

type TotalsProps = { count: number; incomeMinor: number; spendMinor: number };

function Totals({ count, incomeMinor, spendMinor }: TotalsProps): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<View accessible aria-live="polite" testID="filtered-total" className="flex-1 py-2">
			<Text variant="caption" tone="soft">
				{t('transactions.found', { count, number: formats.number(count) })}
			</Text>
			<View className="flex-row flex-wrap gap-x-3">
				{incomeMinor > 0 && (
					<Text variant="subheading" tone="income">
						{formats.money(incomeMinor, { signed: true })}
					</Text>
				)}
				{spendMinor > 0 && <Text variant="subheading">{formats.money(-spendMinor)}</Text>}
			</View>
		</View>
	);
}
