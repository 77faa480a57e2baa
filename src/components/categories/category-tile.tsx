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
/** Around the disc, for the ring that marks the chosen one. */
const RING_ROOM = 8;

type TileProps = TouchableProps & { label: string; discSize?: number; caption?: ReactNode };

/** A disc with its name below. It widens for a long name rather than breaking it. */
export function Tile({
	label,
	discSize = TILE_DISC_SIZE,
	caption,
	children,
	className = 'min-w-17.5',
	...props
}: TileProps): ReactNode {
	return (
		<Touchable className={clsx('items-center px-1', className)} {...props}>
			<View
				className={clsx(
					'items-center justify-center rounded-full border-2',
					props['aria-checked'] ? 'border-brand' : 'border-transparent'
				)}
				style={{ width: discSize + RING_ROOM, height: discSize + RING_ROOM }}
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

type ChoiceProps = Pick<TileProps, 'onPress' | 'discSize' | 'className'> & {
	category: Category;
	chosen: boolean;
};

export function CategoryChoice({ category, chosen, ...props }: ChoiceProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Tile role="radio" aria-checked={chosen} label={categoryName(t, category)} {...props}>
			<CategoryDisc category={category} size={props.discSize ?? TILE_DISC_SIZE} />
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
