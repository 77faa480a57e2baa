import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './row';
import { Touchable } from './touchable';

/** The mark of a radio button or, squared, of a checkbox. Its row carries the role. */
export function Tick({
	checked,
	square = false,
}: {
	checked: boolean;
	square?: boolean;
}): ReactNode {
	return (
		<View
			className={clsx(
				'size-6.5 items-center justify-center',
				square ? 'rounded-sm' : 'rounded-full',
				checked ? 'bg-brand' : 'border-2 border-soft'
			)}
		>
			{checked && <Icon glyph={Check} tone="canvas" size={16} />}
		</View>
	);
}

type Props = { title: string; detail?: string; checked: boolean; onPress: () => void };

/** One of a few weighty options. Put them in a view with the `radiogroup` role. */
export function ChoiceCard({ title, detail, checked, onPress }: Props): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-checked={checked}
			onPress={onPress}
			className={clsx(
				'rounded-card',
				checked ? 'border-2 border-brand bg-brand/5 p-[13px]' : 'border border-line p-3.5'
			)}
		>
			<Row plain title={title} detail={detail} trailing={<Tick checked={checked} />} />
		</Touchable>
	);
}
