import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AboveKeyboardProps } from './above-keyboard';

/** A browser makes room for its keyboard by itself. */
export function AboveKeyboard({ inset: _inset, ...props }: AboveKeyboardProps): ReactNode {
	return <View {...props} />;
}
