import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, type RowProps } from './row';

type Props = Pick<RowProps, 'title' | 'detail' | 'leading' | 'plain'> & {
	value: boolean;
	onChange: (value: boolean) => unknown;
};

/** The whole row is the switch, so it is one target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
	return (
		<Row
			{...row}
			role="switch"
			aria-checked={value}
			onPress={() => onChange(!value)}
			trailing={
				<View
					className={clsx(
						'w-12.5 rounded-full p-1',
						value ? 'items-end bg-brand' : 'items-start bg-line'
					)}
				>
					<View
						className={clsx('size-5.5 rounded-full', value ? 'bg-canvas' : 'bg-soft')}
					/>
				</View>
			}
		/>
	);
}
