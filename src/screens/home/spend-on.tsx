import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { Tile, TILE_DISC_SIZE, TileStrip } from '@/src/components/categories/category-tile';
import { ProgressRing } from '@/src/components/ui/progress';
import { SectionLabel } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { monthOf } from '@/src/domain/calendar';
import { categoriesByUse } from '@/src/domain/entries/habits';
import { spendingByCategory } from '@/src/domain/overview';
import type { Category } from '@/src/domain/records';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';
import { categoryColour } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

/** Past these, only categories with a limit show. The rest are behind the "+". */
const MOST_USED = 12;
/** The tiles beyond a phone's edge follow once Home is up. */
const FIRST_SCREENFUL = 6;

/** The first of the two taps that log a spend. */
export function SpendOn(): ReactNode {
	const { t } = useTranslation();
	const notebook = useNotebook();
	const today = useToday();
	const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);
	const spent = spendingByCategory(notebook.entries.page(monthOf(today)));
	const shown = categoriesByUse(notebook, 'spend').filter(
		({ limitMinor }, rank) => rank < MOST_USED || limitMinor
	);
	// When a far tile moves to the front, the strip starts over. `scrollTo` isn't mirrored on Android.
	const front = shown.slice(0, FIRST_SCREENFUL).map(({ id }) => id);
	return (
		<View className="gap-1">
			<SectionLabel className="px-5">{t('home.spendOn')}</SectionLabel>
			<TileStrip key={front.sort().join()}>
				{shown.slice(0, drawn).map((category) => (
					<SpendTile
						key={category.id}
						category={category}
						spentMinor={spent.get(category.id) ?? 0}
					/>
				))}
			</TileStrip>
		</View>
	);
}

const SpendTile = memo(function SpendTile({
	category,
	spentMinor,
}: {
	category: Category;
	spentMinor: number;
}): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme, colours } = useLook();
	const { id, limitMinor, colour } = category;
	const tile = {
		label: categoryName(t, category),
		onPress: () => router.navigate({ pathname: '/entry', params: { category: id } }),
	};

	if (limitMinor === undefined) {
		return (
			<Tile {...tile}>
				<CategoryDisc category={category} size={TILE_DISC_SIZE} />
			</Tile>
		);
	}
	const over = spentMinor > limitMinor;
	const amount = formats.money(Math.abs(limitMinor - spentMinor), { short: true });
	return (
		<Tile
			{...tile}
			caption={
				<Text variant="micro" tone={over ? 'danger' : 'soft'} align="center">
					{t(over ? 'home.over' : 'home.left', { amount })}
				</Text>
			}
		>
			<ProgressRing
				size={TILE_DISC_SIZE + 4}
				thickness={3}
				percent={(spentMinor * 100) / limitMinor}
				colour={over ? colours.danger : categoryColour(colour, scheme)}
			>
				<CategoryDisc category={category} size={TILE_DISC_SIZE - 6} />
			</ProgressRing>
		</Tile>
	);
});
