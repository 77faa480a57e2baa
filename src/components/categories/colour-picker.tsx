import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_COLOURS, type CategoryColourName } from '@/src/domain/category-colours';
import { useLook } from '@/src/theme/look';

import { Field } from '../fields/field';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const NAMES = Object.keys(CATEGORY_COLOURS) as CategoryColourName[];

type Props = { value: string; onChange: (colour: string) => void };

export function ColourPicker({ value, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const { scheme } = useLook();
	return (
		<Field label={t('categories.colour')}>
			<View
				role="radiogroup"
				aria-label={t('categories.colour')}
				className="-mx-2 flex-row flex-wrap"
			>
				{NAMES.map((name) => {
					const pair = CATEGORY_COLOURS[name];
					return (
						<Touchable
							key={name}
							role="radio"
							aria-label={t(`categories.colours.${name}`)}
							aria-checked={pair.light === value}
							onPress={() => onChange(pair.light)}
							className="h-12 w-[14.28%] min-w-11 items-center justify-center"
						>
							<View
								className="size-9 items-center justify-center rounded-full"
								style={{ backgroundColor: pair[scheme] }}
							>
								{pair.light === value && <Icon glyph={Check} tone="canvas" />}
							</View>
						</Touchable>
					);
				})}
			</View>
		</Field>
	);
}
