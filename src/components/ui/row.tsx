import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { Tone } from '@/src/theme/colours';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type RowProps = AccessibilityProps & {
	title: string;
	titleTone?: Tone;
	/** Cuts a title of the user's own short. Ours always show whole. */
	titleLines?: number;
	/** Of a title that isn't in the app's language: for its letter shapes and a screen reader's voice. */
	titleLanguage?: string;
	/** Text, or something built. */
	detail?: ReactNode;
	leading?: ReactNode;
	/** Text at the end, which drops below the title when they don't fit side by side. */
	value?: ReactNode;
	trailing?: ReactNode;
	chevron?: boolean;
	/** For a row inside a form or card: no hairline and no side margins. */
	plain?: boolean;
	onPress?: () => unknown;
	onLongPress?: () => void;
};

/** A full-width row under a hairline. */
export function Row({
	title,
	titleTone,
	titleLines,
	titleLanguage,
	detail,
	leading,
	value,
	trailing,
	chevron,
	plain,
	onPress,
	onLongPress,
	...access
}: RowProps): ReactNode {
	const className = clsx(
		'flex-row items-center gap-3',
		plain ? 'min-h-11' : 'min-h-16 border-b border-line bg-canvas px-5 py-2'
	);
	// A setting's name keeps its line, so that its value never squeezes it until a word breaks.
	const onOneLine = typeof value === 'string' && !detail && !titleLines;
	const content = (
		<>
			{leading}
			<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
				{/* With `shrink` as well, a phone would drop the basis and never wrap the value. */}
				<View className={clsx('max-w-full grow', !onOneLine && 'basis-1/2')}>
					<Text
						weight="medium"
						tone={titleTone}
						numberOfLines={titleLines}
						lang={titleLanguage}
					>
						{title}
					</Text>
					{typeof detail === 'string' ? (
						<Text variant="caption" tone="soft">
							{detail}
						</Text>
					) : (
						detail
					)}
				</View>
				{typeof value === 'string' ? (
					<Text variant="small" tone="soft" className="shrink">
						{value}
					</Text>
				) : (
					value
				)}
			</View>
			{trailing}
			{chevron && <Icon glyph={ChevronRight} tone="soft" size={18} directional />}
		</>
	);
	return onPress ? (
		<Touchable className={className} onPress={onPress} onLongPress={onLongPress} {...access}>
			{content}
		</Touchable>
	) : (
		<View className={className} {...access}>
			{content}
		</View>
	);
}
