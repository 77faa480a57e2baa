import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EntryType } from '@/src/domain/records';

type Props = { type: EntryType; size?: number; children: ReactNode };

/** Puts the colour and shape of income's or spending's bars before some text. */
export function FlowKey({ type, size = 9, children }: Props): ReactNode {
	return (
		<View className="max-w-full flex-row items-center" style={{ gap: size * 0.7 }}>
			<View
				className={type === 'income' ? 'rounded-full bg-income' : 'bg-brand'}
				style={{ width: size, height: size }}
			/>
			{children}
		</View>
	);
}
