import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { inListOrder } from '@/src/domain/categories';
import type { EntryFilter } from '@/src/domain/entries/search';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { CategorySheet } from '../categories/category-sheet';
import { SearchField } from '../fields/search-field';
import { Chip, ChipStrip, RadioChip } from '../ui/chip';
import { OptionSheet } from '../ui/option-sheet';
import { Sheet } from '../ui/sheet';
import { useSheets } from '../ui/use-sheets';
import type { EntryBook } from './entry-row';
import { MonthGrid } from './month-grid';

export type FilterProps = {
	book: EntryBook;
	filter: EntryFilter;
	onFilter: (filter: EntryFilter) => void;
};

type Facet = 'month' | 'categoryId' | 'type';

export function EntryFilters({ book, filter, onFilter }: FilterProps): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const sheets = useSheets<Facet>();
	const { month, categoryId, type, query = '' } = filter;
	const change = (part: EntryFilter): void => onFilter({ ...filter, ...part });
	const choose = (facet: Facet, value?: string): void => {
		sheets.props(facet).onClose();
		change({ [facet]: value });
	};

	const chip = (facet: Facet, name: string, choice: string | undefined): ReactNode => (
		<Chip
			dropdown
			label={choice ?? name}
			aria-label={choice && `${name}: ${choice}`}
			active={choice !== undefined}
			onPress={() => sheets.show(facet)}
		/>
	);

	return (
		<View className="gap-2.5 pb-3">
			<View className="px-5">
				<SearchField
					label={t('transactions.search')}
					value={query}
					// A new search looks in every month. Choosing one afterwards narrows it.
					onChange={(typed) => change({ query: typed, month: query ? month : undefined })}
				/>
			</View>
			<ChipStrip>
				{chip('month', t('transactions.month'), month && formats.month(month))}
				{chip(
					'categoryId',
					t('common.category'),
					categoryId && categoryName(t, book.categories.get(categoryId))
				)}
				{chip('type', t('common.type'), type && t(`common.types.${type}`))}
			</ChipStrip>
			<Sheet {...sheets.props('month')} title={t('transactions.month')}>
				<AllChip
					label={t('transactions.allMonths')}
					active={month === undefined}
					onPress={() => choose('month')}
				/>
				<MonthGrid
					entries={book.entries}
					value={month}
					onChoose={(chosen) => choose('month', chosen)}
				/>
			</Sheet>
			<CategorySheet
				{...sheets.props('categoryId')}
				categories={inListOrder(book.categories.all())}
				value={categoryId}
				onChoose={(chosen) => change({ categoryId: chosen })}
			>
				<AllChip
					label={t('transactions.allCategories')}
					active={categoryId === undefined}
					onPress={() => choose('categoryId')}
				/>
			</CategorySheet>
			<OptionSheet
				{...sheets.props('type')}
				title={t('common.type')}
				options={[
					{ value: undefined, label: t('transactions.allTypes') },
					{ value: 'spend', label: t('common.types.spend') },
					{ value: 'income', label: t('common.types.income') },
				]}
				value={type}
				onChoose={(chosen) => change({ type: chosen })}
			/>
		</View>
	);
}

function AllChip(chip: { label: string; active: boolean; onPress: () => void }): ReactNode {
	return <RadioChip {...chip} className="mx-5 mb-2 justify-center" />;
}
