import { clsx } from 'clsx';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySheet } from '@/src/components/categories/category-sheet';
import {
	CategoryChoice,
	Tile,
	TILE_DISC_SIZE,
	TileStrip,
} from '@/src/components/categories/category-tile';
import { Disc } from '@/src/components/ui/icon';
import { useCrampedScreen } from '@/src/components/ui/screen-height';
import { useSheets } from '@/src/components/ui/use-sheets';
import { categoriesByUse } from '@/src/domain/entries/habits';
import type { Id } from '@/src/domain/ids';
import { useNewCategory } from '@/src/hooks/use-new-category';
import { useNotebook, useNotebookAsOpened } from '@/src/hooks/use-runtime';

import type { EntryFieldsProps } from './use-entry-fields';

const IN_STRIP = 8;
const SMALL_DISC_SIZE = 32;

export function EntryCategories({ fields, onChange }: EntryFieldsProps): ReactNode {
	const { t } = useTranslation();
	const sheets = useSheets<'all'>();
	const cramped = useCrampedScreen();
	const discSize = cramped ? SMALL_DISC_SIZE : TILE_DISC_SIZE;
	// The order is that of the moment the form opened, so nothing moves under a finger.
	const opened = useNotebookAsOpened();
	const categories = useNotebook((notebook) => notebook.categories);

	// A category chosen anywhere but in the strip moves to its start, where it can be seen.
	const [tappedId, setTappedId] = useState<Id>();
	const [firstId, setFirstId] = useState(fields.categoryId);
	if (fields.categoryId !== firstId && fields.categoryId !== tappedId)
		setFirstId(fields.categoryId);
	const offered = categoriesByUse({ entries: opened.entries, categories }, fields.type);
	const strip = [categories.get(firstId), ...offered.filter(({ id }) => id !== firstId)]
		.filter((category) => category !== undefined)
		.slice(0, IN_STRIP);

	const choose = (categoryId: Id): void => onChange({ categoryId });
	const createCategory = useNewCategory(choose);

	return (
		<View className={clsx('flex-row justify-center pe-3.5', !cramped && 'pb-1')}>
			<TileStrip key={firstId}>
				<View role="radiogroup" aria-label={t('common.category')} className="flex-row">
					{strip.map((category) => (
						<CategoryChoice
							key={category.id}
							category={category}
							discSize={discSize}
							chosen={category.id === fields.categoryId}
							onPress={() => {
								setTappedId(category.id);
								choose(category.id);
							}}
						/>
					))}
				</View>
			</TileStrip>
			<Tile
				className="ms-2 min-w-17.5"
				discSize={discSize}
				label={t('entry.allCategories')}
				onPress={() => sheets.show('all')}
			>
				<Disc glyph={Ellipsis} tone="soft" size={discSize} />
			</Tile>
			<CategorySheet
				{...sheets.props('all')}
				categories={offered}
				value={fields.categoryId}
				onChoose={choose}
				onCreate={() => createCategory(fields.type)}
			/>
		</View>
	);
}
