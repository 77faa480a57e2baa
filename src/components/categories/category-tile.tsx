import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Category } from '@/src/domain/records';
import { categoryName } from '@/src/i18n/names';

import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';
import { CategoryDisc } from './category-disc';

export const TILE_DISC_SIZE = 52;

type TileProps = TouchableProps & { label: string; caption?: ReactNode };

/** A disc with its name below. It widens for a long name rather than breaking it. */
export function Tile({
	label,
	caption,
	children,
	className = 'min-w-17.5',
	...props
}: TileProps): ReactNode {
	return (
		<Touchable className={clsx('items-center px-1', className)} {...props}>
			<View
				className={clsx(
					'size-15 items-center justify-center rounded-full border-2',
					props['aria-checked'] ? 'border-brand' : 'border-transparent'
				)}
			>
				{children}
			</View>
			<Text variant="micro" align="center" className="max-w-full">
				{label}
			</Text>
			{caption}
		</Touchable>
	);
}

type ChoiceProps = { category: Category; chosen: boolean; onPress: () => void; className?: string };

export function CategoryChoice({ category, chosen, ...props }: ChoiceProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Tile role="radio" aria-checked={chosen} label={categoryName(t, category)} {...props}>
			<CategoryDisc category={category} size={TILE_DISC_SIZE} />
		</Tile>
	);
}

export function TileStrip({ children }: { children: ReactNode }): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="grow-0"
			contentContainerClassName="px-3.5"
		>
			{children}
		</ScrollView>
	);
}
