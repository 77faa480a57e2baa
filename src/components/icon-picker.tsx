import { clsx } from 'clsx';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fold } from '@/src/domain/text';

import { SearchField } from './fields/search-field';
import { glyphNamed, ICON_NAMES, type IconName } from './named-icons';
import { Disc } from './ui/icon';
import { Sheet, type SheetProps } from './ui/sheet';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const FIRST_SCREENFUL = 30;

type GridProps = { value: string; colour: string; onChoose: (icon: IconName) => unknown };

/** A sheet that picks an icon for a category or a goal, and closes. */
export function IconPicker({
	open,
	onClose,
	onChoose,
	...grid
}: GridProps & Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
	const { t } = useTranslation();
	const choose = (icon: IconName): void => {
		onClose();
		onChoose(icon);
	};
	return (
		<Sheet tall open={open} onClose={onClose} title={t('categories.icon')}>
			<IconGrid {...grid} onChoose={choose} />
		</Sheet>
	);
}

function IconGrid({ value, colour, onChoose }: GridProps): ReactNode {
	const { t } = useTranslation();
	const [query, setQuery] = useState('');
	const wanted = fold(query.trim());
	const matches = ICON_NAMES.filter((icon) =>
		fold(`${t(`common.icons.${icon}`)} ${icon}`).includes(wanted)
	);
	const shown = useDeferredValue(Infinity, FIRST_SCREENFUL);
	return (
		<View className="gap-2 px-5">
			<SearchField label={t('common.search')} value={query} onChange={setQuery} />
			<View
				role="radiogroup"
				aria-label={t('categories.icon')}
				className="-mx-2 flex-row flex-wrap"
			>
				{matches.slice(0, shown).map((icon) => (
					<Touchable
						key={icon}
						role="radio"
						aria-label={t(`common.icons.${icon}`)}
						aria-checked={icon === value}
						onPress={() => onChoose(icon)}
						className="w-1/5 items-center py-1"
					>
						<View
							className={clsx(
								'rounded-full border-2 p-0.5',
								icon === value ? 'border-ink' : 'border-transparent'
							)}
						>
							<Disc glyph={glyphNamed(icon)} colour={colour} size={50} />
						</View>
					</Touchable>
				))}
			</View>
			{matches.length === 0 && (
				<Text tone="soft" align="center" className="py-6">
					{t('common.nothingFound')}
				</Text>
			)}
		</View>
	);
}
