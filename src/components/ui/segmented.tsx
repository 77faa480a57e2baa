import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value extends string> = {
	/** Names the choice for screen readers. */
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({
	label,
	options,
	value,
	onChange,
}: Props<Value>): ReactNode {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap rounded-[22px] bg-band"
		>
			{options.map((option) => {
				const chosen = option.value === value;
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						className="min-h-11 max-w-full grow p-1"
					>
						<View
							className={clsx(
								'grow justify-center rounded-full px-2',
								chosen && 'bg-ink'
							)}
						>
							<Text weight="medium" tone={chosen ? 'canvas' : 'soft'} align="center">
								{option.label}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
