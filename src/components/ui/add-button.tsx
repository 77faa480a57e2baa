import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { keepToastsAside } from './toast';
import { Touchable } from './touchable';

/** What a list leaves free at its end, so that the "+" covers no row. */
export const ADD_BUTTON_CLEARANCE = 88;

export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
	useFocusEffect(keepToastsAside);
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			className="absolute bottom-3.5 end-4.5 size-15 items-center justify-center rounded-full bg-brand"
			style={{ boxShadow: '0 6px 16px rgba(191, 68, 23, 0.3)' }}
		>
			<Icon glyph={Plus} tone="canvas" size={28} />
		</Touchable>
	);
}
