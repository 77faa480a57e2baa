import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { isSecondTap } from './double-tap';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPress'> & {
	children: ReactNode;
	onPress: () => unknown;
	/** For keys and steppers, where each quick tap counts. Elsewhere a double tap is one press. */
	repeatable?: boolean;
};

/** The base of everything that can be pressed. Its text names it; without text, give it `aria-label`. */
export function Touchable({
	role = 'button',
	className,
	onPress,
	disabled,
	repeatable = false,
	...props
}: TouchableProps): ReactNode {
	// react-native-web presses only buttons with the space bar, but people expect it of every control.
	const keyboard = role !== 'button' && {
		onKeyDown(event: KeyboardEvent): void {
			if (event.key !== ' ' || disabled) return;
			event.preventDefault();
			onPress();
		},
	};
	return (
		<Pressable
			role={role}
			disabled={disabled}
			onPress={(event) => isSecondTap(event, repeatable) || onPress()}
			className={clsx('active:opacity-60', disabled && 'opacity-50', className)}
			{...keyboard}
			{...props}
		/>
	);
}
