import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children'> & {
	label: string;
	icon?: Glyph;
	iconColour?: string;
	/** Filled, because it holds a choice. */
	active?: boolean;
	/** Shows that it opens a picker. */
	dropdown?: boolean;
};

export function Chip({
	label,
	icon,
	iconColour,
	active = false,
	dropdown = false,
	className,
	...props
}: Props): ReactNode {
	const tone = active ? 'canvas' : 'ink';
	return (
		<Touchable
			className={clsx(
				'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
				active ? 'bg-ink' : 'bg-band',
				className
			)}
			{...props}
		>
			{icon && <Icon glyph={icon} tone={tone} colour={iconColour} size={16} />}
			<Text variant="small" weight="medium" tone={tone} className="shrink">
				{label}
			</Text>
			{dropdown && <Icon glyph={ChevronDown} tone={tone} size={16} />}
		</Touchable>
	);
}

/** One of several, in a view with the `radiogroup` role. */
export function RadioChip(props: Props & { active: boolean }): ReactNode {
	return <Chip role="radio" aria-checked={props.active} {...props} />;
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="shrink-0 grow-0"
			contentContainerClassName="gap-2 px-5"
		>
			{children}
		</ScrollView>
	);
}
