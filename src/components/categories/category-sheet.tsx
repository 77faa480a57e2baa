import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Id } from '@/src/domain/ids';
import type { Category } from '@/src/domain/records';

import { Button } from '../ui/button';
import { Sheet, type SheetProps } from '../ui/sheet';
import { CategoryChoice } from './category-tile';

type Props = Pick<SheetProps, 'open' | 'onClose'> & {
	title?: string;
	categories: readonly Category[];
	value?: Id;
	onChoose: (id: Id) => unknown;
	onCreate?: () => void;
	/** Goes above the categories. */
	children?: ReactNode;
};

/** Picks a category and closes. */
export function CategorySheet({
	open,
	onClose,
	title,
	categories,
	value,
	onChoose,
	onCreate,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	const closeThen = (next: () => unknown) => (): void => {
		onClose();
		next();
	};
	return (
		<Sheet open={open} onClose={onClose} title={title ?? t('common.category')}>
			{children}
			{/* On a phone, a tile's 25% would count the grid's own padding, and only three would fit. */}
			<View className="px-3 py-2">
				<View
					role="radiogroup"
					aria-label={t('common.category')}
					className="flex-row flex-wrap gap-y-3"
				>
					{categories.map((category) => (
						<CategoryChoice
							key={category.id}
							category={category}
							chosen={category.id === value}
							className="max-w-full min-w-[25%]"
							onPress={closeThen(() => onChoose(category.id))}
						/>
					))}
				</View>
			</View>
			{onCreate && (
				<Button
					kind="quiet"
					icon={Plus}
					label={t('common.newCategory')}
					onPress={closeThen(onCreate)}
					className="mx-5 mt-2"
				/>
			)}
		</Sheet>
	);
}
